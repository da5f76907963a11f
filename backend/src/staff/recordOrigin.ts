import {limits, toIso, type RecordOrigin} from '@steka/core';
import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  isNotNull,
  ne,
  notExists,
  sql,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {matches, matchSides, players} from '../tables/index.ts';

const elsewhere = alias(matchSides, 'elsewhere');

/** Read from the matches and not the stored records, so that an opponent who has deleted their account still shows. */
export async function loadRecordOrigin(
  db: Db,
  playerId: string,
): Promise<RecordOrigin> {
  const counted = and(
    eq(matchSides.playerId, playerId),
    isNotNull(matchSides.outcome),
  );
  const [{all = 0, logged = 0, opponents = 0} = {}] = await db
    .select({
      all: count(),
      logged: count(sql`case when ${eq(matches.source, 'logged')} then 1 end`),
      opponents: countDistinct(matchSides.opponentId),
    })
    .from(matchSides)
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(counted);
  const againstOthers = db
    .select({matchId: elsewhere.matchId})
    .from(elsewhere)
    .where(
      and(
        eq(elsewhere.playerId, players.id),
        ne(elsewhere.opponentId, playerId),
        isNotNull(elsewhere.outcome),
      ),
    );
  const sole = await db
    .select({
      player: summaryColumns(players),
      createdAt: players.createdAt,
      matches: count(),
    })
    .from(matchSides)
    .innerJoin(players, eq(players.id, matchSides.opponentId))
    .where(and(counted, notExists(againstOthers)))
    .groupBy(players.id)
    .orderBy(desc(count()), players.id)
    .limit(limits.fakesAtOnce);
  return {
    posted: all - logged,
    logged,
    opponents,
    soleOpponents: sole.map(row => ({
      ...row,
      player: toPlayerSummary(row.player),
      createdAt: toIso(row.createdAt),
    })),
  };
}
