import './noEval';
import './reloadAfterRelease';
import {App} from 'App';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

createRoot(document.getElementById('root') as HTMLElement).render(
  createElement(App),
);
