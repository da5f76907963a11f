import {
  inCurrentSeason,
  orRefuse,
  type DisciplineStats,
  type Instant,
  type PlayerCard,
  type Statistics,
} from '@steka/core';
import {and, eq, not, sql} from 'drizzle-orm';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {builtOnce, type Db} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {follows, halls, players, records, rivalries} from '../tables/index.ts';
import {currentRecord, storedRecordColumns} from './refresh.ts';
import {headToHeadColumns, neverMet, rivalOf} from './rivals.ts';

async function withVenue(db: Db, stats: Statistics): Promise<DisciplineStats> {
  if (!stats.bestVenue) {
    return {...stats, bestVenue: null};
  }
  const {hallId, ...tally} = stats.bestVenue;
  const [hall] = await db
    .select(hallSummaryColumns)
    .from(halls)
    .where(eq(halls.id, hallId));
  return {
    ...stats,
    bestVenue: {...tally, hall: toHallSummary(orRefuse(hall, 'serverError'))},
  };
}

const [shown, viewer] = [sql.placeholder('id'), sql.placeholder('viewerId')];
const selectCard = builtOnce(db =>
  db
    .select({
      player: summaryColumns(players),
      cityId: players.cityId,
      stored: storedRecordColumns,
      headToHead: headToHeadColumns,
      followerId: follows.followerId,
    })
    .from(players)
    .leftJoin(records, eq(records.playerId, players.id))
    .leftJoin(rivalries, rivalOf(viewer))
    .leftJoin(
      follows,
      and(eq(follows.followerId, viewer), eq(follows.followedId, shown)),
    )
    .where(
      and(
        eq(players.id, shown),
        not(players.deleted),
        visibleTo(viewer, players.id),
      ),
    )
    .prepare('selectCard'),
);

/** Reads stored counts, however many matches lie behind them. */
export async function loadCard(
  db: Db,
  id: string,
  viewerId: string | null,
  now: Instant,
): Promise<PlayerCard> {
  const [found] = await selectCard(db).execute({id, viewerId});
  const row = orRefuse(found, 'notFound');
  const {stats, ...record} = await currentRecord(db, row.stored);
  const averages = stats.carom.averages.map(figures =>
    inCurrentSeason(figures, now),
  );
  const [pool, carom] = await Promise.all([
    withVenue(db, stats.pool),
    withVenue(db, {...stats.carom, averages}),
  ]);
  const couldMeet = viewerId !== null && viewerId !== row.player.id;
  return {
    ...toPlayerSummary(row.player),
    ...record,
    comments: viewerId ? record.comments : [],
    cityId: row.cityId ?? '',
    stats: {pool, carom},
    headToHead: couldMeet ? (row.headToHead ?? neverMet) : null,
    following: row.followerId !== null,
  };
}
