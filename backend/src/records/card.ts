import {
  orRefuse,
  recordOf,
  type DisciplineStats,
  type HeadToHead,
  type PlayerCard,
  type PlayerRecord,
  type Statistics,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {
  hallSummaryColumns,
  toHallSummary,
  type HallSummaryRow,
} from '../halls/summary.ts';
import {jsonOfFields} from '../matches/rowJson.ts';
import {prepared, type Db} from '../platform/index.ts';
import {
  summaryColumns,
  toPlayerSummary,
  type SummaryRow,
} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {players} from '../tables/index.ts';
import {headToHeadOf, neverMet} from './rivals.ts';

interface CardRow {
  player: SummaryRow;
  cityId: string;
  record: PlayerRecord | null;
  venues: HallSummaryRow[] | null;
  headToHead: HeadToHead | null;
  following: boolean;
}

const viewer = sql.placeholder('viewerId');
const blankRecord = recordOf({matches: [], ratings: []});

const selectCard = prepared<{id: string; viewerId: string | null}, CardRow>(
  'player_card',
  sql`select ${jsonOfFields('p', Object.keys(summaryColumns(players)))} as player, p.city_id as "cityId", r.record,
    (select json_agg(${jsonOfFields('h', Object.keys(hallSummaryColumns))}) from halls h where h.id in (
      (r.record #>> '{stats,pool,bestVenue,hallId}')::uuid,
      (r.record #>> '{stats,carom,bestVenue,hallId}')::uuid)) as venues,
    ${headToHeadOf(viewer, sql`p.id`)} as "headToHead",
    exists (select from follows where follower_id = ${viewer} and followed_id = p.id) as following
  from players p left join records r on r.player_id = p.id
  where p.id = ${sql.placeholder('id')} and not p.deleted and ${visibleTo(viewer, sql`p.id`)}`,
);

function toStats(stats: Statistics, row: CardRow): DisciplineStats {
  if (!stats.bestVenue) {
    return {...stats, bestVenue: null};
  }
  const {hallId, ...tally} = stats.bestVenue;
  const hall = orRefuse(
    row.venues?.find(({id}) => id === hallId),
    'serverError',
  );
  return {...stats, bestVenue: {...tally, hall: toHallSummary(hall)}};
}

/** One statement over stored counts, however many matches lie behind them. */
export async function loadCard(
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<PlayerCard> {
  const row = orRefuse((await selectCard(db, {id, viewerId}))[0], 'notFound');
  const {stats, ...record} = row.record ?? blankRecord;
  const couldMeet = viewerId !== null && viewerId !== row.player.id;
  return {
    ...toPlayerSummary(row.player),
    ...record,
    cityId: row.cityId,
    stats: {pool: toStats(stats.pool, row), carom: toStats(stats.carom, row)},
    headToHead: couldMeet ? (row.headToHead ?? neverMet) : null,
    following: row.following,
  };
}
