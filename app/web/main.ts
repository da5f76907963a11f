import './reloadAfterRelease';
import {findLinkPage} from './linkPage';
import {takeOver} from './takeOver';

const root = document.getElementById('root') as HTMLElement;
const link = findLinkPage(root);
if (link) {
  takeOver(link);
}

// The app starts in steps, and between them the browser can answer a tap or a key on a link's page.
async function startApp(): Promise<void> {
  await import('./noEval');
  await import('data/server');
  await import('data/store');
  await import('components/Screen');
  (await import('./start')).start(root);
}
startApp();
