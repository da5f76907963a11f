import './reloadAfterRelease';
import {findLinkPage} from './linkPage';
import {callsAnswered} from './servePlayer';
import {takeOver} from './takeOver';

const root = document.getElementById('root') as HTMLElement;
const link = findLinkPage(root);
if (link) {
  takeOver(link);
}

// The app starts in steps, and between them the browser can answer a tap or a key on a link's page.
const steps = [
  () => import('./noEval'),
  () => import('data/server'),
  () => import('data/store'),
  () => import('components/Screen'),
  async () => (await import('./start')).start(root),
];

async function startApp(): Promise<void> {
  for (const step of steps) {
    await callsAnswered();
    await step();
  }
}
startApp();
