import {
  orRefuse,
  toIso,
  toIsoOrNull,
  type Page,
  type RecordEntry,
} from '@steka/core';
import {and, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import {unionAll} from 'drizzle-orm/pg-core';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import type {Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {
  halls,
  lateCancels,
  matchSides,
  noShowReports,
  orderOfEntry,
  players,
} from '../tables/index.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';

type Outcome = RecordEntry['outcome'];

const labelled = (outcome: Outcome): SQL.Aliased<Outcome> =>
  sql<Outcome>`${outcome}::text`.as('outcome');

async function selectEntries(
  db: Db,
  playerId: string,
  {cursor, id}: {cursor?: string; id?: string},
): Promise<RecordEntry[]> {
  const {matchId, startAt, hallId, opponentId} = matchSides;
  const played = timeKeyset('newest', [startAt, matchId], cursor, orderOfEntry);
  const side = {
    id: sql<string>`${matchId}`.as('entry_id'),
    matchId,
    startAt,
    hallId,
    opponentId,
    cancelledAt: sql<number | null>`null::bigint`.as('cancelled_at'),
  };
  // Only completed matches can be many, so they alone are cut to a page before the merge.
  const entries = unionAll(
    db
      .select({...side, outcome: labelled('completed')})
      .from(matchSides)
      .where(
        and(
          eq(matchSides.playerId, playerId),
          eq(matchSides.section, 'history'),
          isNotNull(matchSides.outcome),
          id ? eq(matchId, id) : played.beyond,
        ),
      )
      .orderBy(...played.order)
      .limit(played.limit),
    db
      .select({...side, outcome: labelled('noShow')})
      .from(noShowReports)
      .innerJoin(
        matchSides,
        and(
          eq(matchId, noShowReports.matchId),
          eq(matchSides.playerId, playerId),
        ),
      )
      .where(
        and(
          eq(noShowReports.accusedId, playerId),
          eq(noShowReports.state, 'upheld'),
        ),
      ),
    db
      .select({
        id: lateCancels.id,
        matchId: lateCancels.matchId,
        startAt: lateCancels.startAt,
        hallId: lateCancels.hallId,
        opponentId: lateCancels.opponentId,
        cancelledAt: lateCancels.cancelledAt,
        outcome: labelled('lateCancel'),
      })
      .from(lateCancels)
      .where(eq(lateCancels.playerId, playerId)),
  ).as('entry');
  const all = timeKeyset(
    'newest',
    [entries.startAt, entries.id],
    cursor,
    orderOfEntry,
  );
  const rows = await db
    .select({
      id: entries.id,
      matchId: entries.matchId,
      outcome: entries.outcome,
      at: entries.startAt,
      cancelledAt: entries.cancelledAt,
      hall: hallSummaryColumns,
      opponent: summaryColumns(players),
      visible: sql<boolean>`${visibleTo(playerId, players.id)}`,
    })
    .from(entries)
    .innerJoin(halls, eq(halls.id, entries.hallId))
    .leftJoin(players, eq(players.id, entries.opponentId))
    .where(id ? eq(entries.id, id) : all.beyond)
    .orderBy(...all.order)
    .limit(all.limit);
  return rows.map(({at, hall, opponent, visible, cancelledAt, ...entry}) => ({
    ...entry,
    startAt: toIso(at),
    cancelledAt: toIsoOrNull(cancelledAt),
    hall: toHallSummary(hall),
    opponent: opponent && toPlayerSummary(opponent, !visible),
  }));
}

/** Every entry behind a player's reliability record, newest first. */
export async function loadEntries(
  db: Db,
  playerId: string,
  cursor: string | undefined,
): Promise<Page<RecordEntry>> {
  return toTimePage(
    await selectEntries(db, playerId, {cursor}),
    entry => entry.startAt,
  );
}

export async function loadEntry(
  db: Db,
  playerId: string,
  id: string,
): Promise<RecordEntry> {
  return orRefuse((await selectEntries(db, playerId, {id}))[0], 'notFound');
}
