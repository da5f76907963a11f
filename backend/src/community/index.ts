import {eq} from 'drizzle-orm';
import {
  deleteRowsOf,
  type Feature,
  type Transaction,
} from '../platform/index.ts';
import {
  blocks,
  follows,
  invites,
  savedSearches,
  slots,
} from '../tables/index.ts';
import {announce} from './announce.ts';
import {blockRoutes} from './blocks.ts';
import {followRoutes} from './follows.ts';
import {inviteRoutes} from './invites.ts';
import {rankingsRoute} from './rankings.ts';
import {eraseReports, reportRoutes} from './reports.ts';
import {searchRoutes} from './searches.ts';
import {postFromSlot} from './slotPosting.ts';
import {deleteSlots, slotRoutes} from './slots.ts';
import {suggestionsRoute} from './suggestions.ts';

async function erase(tx: Transaction, playerId: string): Promise<void> {
  await eraseReports(tx, playerId);
  await deleteSlots(tx, eq(slots.playerId, playerId));
  await deleteRowsOf(tx, playerId, blocks.blockerId, blocks.blockedId);
  await deleteRowsOf(tx, playerId, follows.followerId, follows.followedId);
  await deleteRowsOf(tx, playerId, invites.inviterId, invites.usedBy);
  await deleteRowsOf(tx, playerId, savedSearches.playerId);
}

export const communityFeature: Feature = {
  routes: [
    ...blockRoutes,
    ...followRoutes,
    suggestionsRoute,
    ...reportRoutes,
    ...searchRoutes,
    ...slotRoutes,
    ...inviteRoutes,
    rankingsRoute,
  ],
  timers: {announce, slot: postFromSlot},
  erase,
};
