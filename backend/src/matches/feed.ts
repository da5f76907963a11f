// The busiest query. It reads flat rows through one prepared statement for each mix of filters.
import {
  disciplineOf,
  fields,
  limits,
  toIso,
  type FeedFilter,
  type Instant,
  type Match,
  type MatchEntry,
  type Page,
} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {toHallSummary, type HallSummaryRow} from '../halls/summary.ts';
import {decodeCursor, prepared, toPage, type Db} from '../platform/index.ts';
import {toPlayerSummary, type SummaryRow} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';

type PostField =
  | 'id'
  | 'hostId'
  | 'game'
  | 'targetKind'
  | 'targetValue'
  | 'targetText'
  | 'hallId'
  | 'cityId'
  | 'startAt'
  | 'note'
  | 'mode'
  | 'catMin'
  | 'catMax'
  | 'source'
  | 'createdAt';

interface FeedRow
  extends Pick<MatchEntry, PostField>, Omit<SummaryRow, 'id' | 'deleted'> {
  rank: Instant;
  hallName: string;
  hallSource: HallSummaryRow['source'];
  asked: boolean;
}

interface Terms extends FeedFilter {
  viewerId: string | null;
  afterRank?: Instant;
  afterId?: string;
}

const viewer = sql.placeholder('viewerId');

const conditions = {
  discipline: sql`m.discipline = ${sql.placeholder('discipline')}`,
  game: sql`m.game = ${sql.placeholder('game')}`,
  cityId: sql`m.city_id = ${sql.placeholder('cityId')}`,
  hallId: sql`m.hall_id = ${sql.placeholder('hallId')}`,
  category: sql`p.category = ${sql.placeholder('category')}`,
  afterId: sql`(m.feed_rank, m.id) > (${sql.placeholder('afterRank')}, ${sql.placeholder('afterId')})`,
} satisfies Partial<Record<keyof Terms, SQL>>;
const conditionNames = Object.keys(conditions) as (keyof typeof conditions)[];

const conditionsIn = (terms: Partial<Terms>) =>
  conditionNames.filter(name => terms[name] !== undefined);

export function feedQuery(terms: Partial<Terms>): SQL {
  const used = conditionsIn(terms);
  return sql`select m.id, m.host_id as "hostId", m.game, m.target_kind as "targetKind", m.target_value as "targetValue",
      m.target_text as "targetText", m.hall_id as "hallId", m.city_id as "cityId", m.start_at as "startAt", m.note, m.mode,
      m.cat_min as "catMin", m.cat_max as "catMax", m.source, m.created_at as "createdAt", m.feed_rank as rank,
      h.name as "hallName", h.source as "hallSource", p.display_name as "displayName", p.category,
      p.completed_count as "completedCount", p.no_show_count as "noShowCount", p.late_cancel_count as "lateCancelCount",
      m.id = any(array(select match_id from join_requests where player_id = ${viewer} and state = 'pending')) as asked
    from matches m join players p on p.id = m.host_id join halls h on h.id = m.hall_id
    where m.state = 'open' and m.mode <> 'direct'
      and ${sql.join([visibleTo(viewer, sql`m.host_id`), ...used.map(name => conditions[name])], sql` and `)}
    order by m.feed_rank, m.id limit ${sql.raw(String(limits.pageSize + 1))}`;
}

const statements = new Map<
  string,
  (db: Db, terms: Terms) => Promise<FeedRow[]>
>();

function readRows(db: Db, terms: Terms): Promise<FeedRow[]> {
  const name = `feed_${conditionsIn(terms).join('_')}`;
  const statement =
    statements.get(name) ?? prepared<Terms, FeedRow>(name, feedQuery(terms));
  statements.set(name, statement);
  return statement(db, terms);
}

function toFeedMatch(row: FeedRow): Match {
  const {
    hostId,
    hallId,
    displayName,
    category,
    completedCount,
    noShowCount,
    lateCancelCount,
  } = row;
  return {
    id: row.id,
    hostId,
    opponentId: null,
    discipline: disciplineOf(row.game),
    game: row.game,
    targetKind: row.targetKind,
    targetValue: row.targetValue,
    targetText: row.targetText,
    hallId,
    startAt: toIso(row.startAt),
    note: row.note,
    mode: row.mode,
    catMin: row.catMin,
    catMax: row.catMax,
    live: row.rank < 0,
    state: 'open',
    source: row.source,
    createdAt: toIso(row.createdAt),
    hall: toHallSummary({
      id: hallId,
      name: row.hallName,
      cityId: row.cityId,
      source: row.hallSource,
    }),
    host: toPlayerSummary({
      id: hostId,
      displayName,
      category,
      completedCount,
      noShowCount,
      lateCancelCount,
      deleted: false,
    }),
    opponent: null,
    result: null,
    asked: row.asked,
  };
}

/** A game implies its discipline. Naming both would make the planner expect too few rows, and sort them all. */
export function narrowed(filter: FeedFilter): FeedFilter {
  const implied =
    filter.game && disciplineOf(filter.game) === filter.discipline;
  return implied ? {...filter, discipline: undefined} : filter;
}

/** A sort value and the id that breaks its ties. */
export const keyset = z.tuple([z.int(), fields.id]);

export async function loadFeed(
  db: Db,
  viewerId: string | null,
  {cursor, ...filter}: FeedFilter & {cursor?: string},
): Promise<Page<Match>> {
  const [afterRank, afterId] = cursor ? decodeCursor(cursor, keyset) : [];
  const rows = await readRows(db, {
    ...narrowed(filter),
    viewerId,
    afterRank,
    afterId,
  });
  const {items, next} = toPage(rows, limits.pageSize, row => [
    row.rank,
    row.id,
  ]);
  return {items: items.map(toFeedMatch), next};
}
