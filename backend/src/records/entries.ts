import {toIso, type Page, type RecordEntry} from '@steka/core';
import {and, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import {unionAll} from 'drizzle-orm/pg-core';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import type {Db} from '../platform/index.ts';
import {
  halls,
  lateCancels,
  matchSides,
  noShowReports,
} from '../tables/index.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';

type Outcome = RecordEntry['outcome'];

const labelled = (outcome: Outcome): SQL.Aliased<Outcome> =>
  sql<Outcome>`${outcome}::text`.as('outcome');

/** Every entry behind a player's reliability record, newest first. */
export async function loadEntries(
  db: Db,
  playerId: string,
  cursor: string | undefined,
): Promise<Page<RecordEntry>> {
  const {matchId, startAt, hallId} = matchSides;
  const played = timeKeyset('newest', [startAt, matchId], cursor);
  const side = {
    id: sql<string>`${matchId}`.as('entry_id'),
    matchId,
    startAt,
    hallId,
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
          played.beyond,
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
        outcome: labelled('lateCancel'),
      })
      .from(lateCancels)
      .where(eq(lateCancels.playerId, playerId)),
  ).as('entry');
  const all = timeKeyset('newest', [entries.startAt, entries.id], cursor);
  const rows = await db
    .select({
      id: entries.id,
      matchId: entries.matchId,
      outcome: entries.outcome,
      at: entries.startAt,
      hall: hallSummaryColumns,
    })
    .from(entries)
    .innerJoin(halls, eq(halls.id, entries.hallId))
    .where(all.beyond)
    .orderBy(...all.order)
    .limit(all.limit);
  return toTimePage(
    rows.map(({at, hall, ...entry}) => ({
      ...entry,
      startAt: toIso(at),
      hall: toHallSummary(hall),
    })),
    entry => entry.startAt,
  );
}
