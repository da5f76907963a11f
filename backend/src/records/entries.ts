import {toIso, type Page, type RecordEntry} from '@steka/core';
import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {hallSummaryColumns, toHallSummary} from '../halls/summary.ts';
import type {Db} from '../platform/index.ts';
import {halls, lateCancels, matchSides} from '../tables/index.ts';
import {timeKeyset, toTimePage} from './timeKeyset.ts';

/** Every entry behind a player's reliability record, newest first. */
export async function loadEntries(
  db: Db,
  playerId: string,
  cursor: string | undefined,
): Promise<Page<RecordEntry>> {
  const {matchId, startAt, hallId} = matchSides;
  const played = timeKeyset('newest', [startAt, matchId], cursor);
  const all = timeKeyset('newest', [sql`entry.at`, sql`entry.id`], cursor);
  // Only completed matches can be many, so they alone are cut to a page before the merge.
  const completed = db
    .select({id: matchId, matchId, startAt, hallId, outcome: sql`'completed'`})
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
    .limit(played.limit);
  const rows = await db
    .select({
      id: sql<string>`entry.id`,
      matchId: sql<string>`entry.match_id`,
      outcome: sql<RecordEntry['outcome']>`entry.outcome`,
      at: sql`entry.at`.mapWith(Number),
      hall: hallSummaryColumns,
    })
    .from(
      sql`(${completed}
        union all select m.id, m.id, m.start_at, m.hall_id, 'noShow' from no_show_reports n
          join matches m on m.id = n.match_id where n.accused_id = ${playerId} and n.state = 'upheld'
        union all select id, match_id, start_at, hall_id, 'lateCancel' from ${lateCancels} where player_id = ${playerId}
      ) entry (id, match_id, at, hall_id, outcome)`,
    )
    .innerJoin(halls, sql`${halls.id} = entry.hall_id`)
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
