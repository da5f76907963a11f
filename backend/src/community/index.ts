import {eq, or} from 'drizzle-orm';
import type {Feature, Transaction} from '../platform/index.ts';
import {
  blocks,
  follows,
  invites,
  playerReports,
  savedSearches,
  slots,
} from '../tables/index.ts';
import {announce} from './announce.ts';
import {blockRoutes} from './blocks.ts';
import {followRoutes} from './follows.ts';
import {inviteRoutes} from './invites.ts';
import {rankingsRoute} from './rankings.ts';
import {reportRoute} from './reports.ts';
import {searchRoutes} from './searches.ts';
import {deleteSlots, postFromSlot, slotRoutes} from './slots.ts';
import {suggestionsRoute} from './suggestions.ts';

/** Reports about the player go too, since their text may name them. */
async function erase(tx: Transaction, playerId: string): Promise<void> {
  await deleteSlots(tx, eq(slots.playerId, playerId));
  for (const columns of [
    [blocks.blockerId, blocks.blockedId],
    [follows.followerId, follows.followedId],
    [playerReports.reporterId, playerReports.targetId],
    [invites.inviterId, invites.usedBy],
    [savedSearches.playerId],
  ] as const) {
    await tx.db
      .delete(columns[0].table)
      .where(or(...columns.map(column => eq(column, playerId))));
  }
}

export const communityFeature: Feature = {
  routes: [
    ...blockRoutes,
    ...followRoutes,
    suggestionsRoute,
    reportRoute,
    ...searchRoutes,
    ...slotRoutes,
    ...inviteRoutes,
    rankingsRoute,
  ],
  timers: {announce, slot: postFromSlot},
  erase,
};
