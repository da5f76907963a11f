import './data/noEval.ts';
import './styles/tokens.css';
import './styles/frame.css';
import './styles/controls.css';
import './styles/content.css';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {Provider} from 'react-redux';
import {createBrowserRouter, RouterProvider} from 'react-router';
import {store} from './data/store.ts';
import {Console} from './frame/Console.tsx';

const router = createBrowserRouter([{path: '*', Component: Console}], {
  basename: '/staff',
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Provider store={store}>
      <RouterProvider router={router} />
    </Provider>
  </StrictMode>,
);
