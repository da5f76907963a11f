import {linkRoots} from '../contract/links.ts';
import type {Notice} from '../contract/notices.ts';
import {skippedSlotKinds} from '../terms/notices.ts';

/** The address in the app to which a notice leads, from the inbox and from the tray alike. */
export function noticePath({kind, matchId, actor, detail}: Notice): string {
  if (kind === 'inviteUsed' && actor) {
    return `/player/${actor.id}`;
  }
  if (kind === 'hallListed' && detail) {
    return `/${linkRoots.hall}/${detail}`;
  }
  if (skippedSlotKinds.some(skipped => skipped === kind)) {
    return '/slots';
  }
  return matchId ? `/${linkRoots.match}/${matchId}` : '/profile';
}
