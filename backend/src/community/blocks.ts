import {api, limits} from '@steka/core';
import {and, asc, eq, gt, not, notInArray, or} from 'drizzle-orm';
import * as z from 'zod';
import {endMatchesBetween} from '../matches/service.ts';
import {
  decodeCursor,
  read,
  toPage,
  write,
  type Transaction,
} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {
  blocks,
  follows,
  matchSides,
  notices,
  players,
} from '../tables/index.ts';
import {followOf} from './follows.ts';
import {lockMembers} from './members.ts';

const position = z.tuple([z.guid()]);

/** A block hides most notices, but not cancellations. Of these, only a match that waits for an answer stays unread. */
async function markNoticesRead(
  {db}: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const waiting = db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(
      and(eq(matchSides.playerId, blockerId), eq(matchSides.awaiting, true)),
    );
  await db
    .update(notices)
    .set({read: true})
    .where(
      and(
        eq(notices.playerId, blockerId),
        not(notices.read),
        eq(notices.actorId, blockedId),
        notInArray(notices.matchId, waiting),
      ),
    );
}

export const blockRoutes = [
  write(api.block, async ({tx, caller, params}) => {
    const [blockerId, blockedId] = [caller.id, params.id];
    await lockMembers(tx, blockerId, blockedId);
    await endMatchesBetween(tx, blockerId, blockedId);
    await markNoticesRead(tx, blockerId, blockedId);
    await tx.db
      .insert(blocks)
      .values({blockerId, blockedId, createdAt: tx.now})
      .onConflictDoNothing();
    await tx.db
      .delete(follows)
      .where(
        or(followOf(blockerId, blockedId), followOf(blockedId, blockerId)),
      );
    tx.publish({kind: 'refresh', playerIds: [blockerId, blockedId]});
  }),

  write(api.unblock, async ({tx, caller, params}) => {
    const lifted = await tx.db
      .delete(blocks)
      .where(
        and(eq(blocks.blockerId, caller.id), eq(blocks.blockedId, params.id)),
      )
      .returning();
    if (lifted.length > 0) {
      tx.publish({kind: 'refresh', playerIds: [caller.id, params.id]});
    }
  }),

  read(api.myBlocks, async ({db, caller, query}) => {
    const [after] = decodeCursor(query.cursor, position) ?? [];
    const rows = await db
      .select(summaryColumns(players))
      .from(blocks)
      .innerJoin(players, eq(players.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, caller.id),
          after ? gt(blocks.blockedId, after) : undefined,
        ),
      )
      .orderBy(asc(blocks.blockedId))
      .limit(limits.pageSize + 1);
    return toPage(
      rows.map(row => toPlayerSummary(row)),
      limits.pageSize,
      player => [player.id],
    );
  }),
];
