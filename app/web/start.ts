import {App} from 'App';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {attempt} from 'services/attempt';
import './steadyTaps';

export function start(root: HTMLElement): void {
  // Asked for only now, the fonts come while the app starts, and do not slow its script on the way.
  document.fonts.forEach(font => attempt(() => font.load()));
  createRoot(root).render(createElement(App));

  // Over plain http, as on a home network, a browser has no service workers, and the app works without.
  attempt(() => navigator.serviceWorker.register('/serviceWorker.js'));
}
