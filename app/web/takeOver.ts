import {leaveEarlyTap} from 'services/earlyTap';
import {tokenStore} from 'services/tokenStore';
import type {LinkPage} from './linkPage';
import {serveGuest} from './serveGuest';
import {servePlayer} from './servePlayer';

/** A link's page comes with its subject written in. This makes its button work, until the app can stand in its place. */
export async function takeOver(link: LinkPage): Promise<void> {
  const {pathname} = location;
  const token = await tokenStore.read();
  const tap = await (token ? servePlayer(link, token) : serveGuest(link));
  link.page.remove();
  history.replaceState(history.state, '', location.pathname + location.search);
  if (tap) {
    leaveEarlyTap(pathname, tap);
  }
}
