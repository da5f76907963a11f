import {limits, type HeadToHead, type Page, type Rival} from '@steka/core';
import {and, desc, eq, sql, type Placeholder, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {decodeCursor, toPage, type Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {players, rivalries} from '../tables/index.ts';

export const neverMet: HeadToHead = {
  wins: 0,
  draws: 0,
  losses: 0,
  averages: [],
};

export const headToHeadColumns = {
  wins: rivalries.wins,
  draws: rivalries.draws,
  losses: rivalries.losses,
  averages: rivalries.averages,
};

/** Joins `players` to their head-to-head from this player's side. */
export const rivalOf = (playerId: string | Placeholder): SQL | undefined =>
  and(eq(rivalries.playerId, playerId), eq(rivalries.opponentId, players.id));

/** Each former player keeps an id, and so a row of their own. */
export async function loadRivals(
  db: Db,
  playerId: string,
  cursor: string | undefined,
): Promise<Page<Rival>> {
  const {played, opponentId} = rivalries;
  const after = decodeCursor(cursor, z.tuple([z.int32(), z.guid()]));
  const rows = await db
    .select({...headToHeadColumns, player: summaryColumns(players)})
    .from(rivalries)
    .innerJoin(players, eq(players.id, opponentId))
    .where(
      and(
        eq(rivalries.playerId, playerId),
        visibleTo(playerId, opponentId),
        after && sql`(${played}, ${opponentId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(played), desc(opponentId))
    .limit(limits.pageSize + 1);
  return toPage(
    rows.map(row => ({...row, player: toPlayerSummary(row.player)})),
    limits.pageSize,
    rival => [rival.wins + rival.draws + rival.losses, rival.player.id],
  );
}
