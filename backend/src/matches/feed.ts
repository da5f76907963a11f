// The busiest query: which posts a caller sees, through one prepared statement for each mix of filters.
import {
  disciplineOf,
  fields,
  fromHallTime,
  hostCategoriesOf,
  limits,
  liveHeadStart,
  minutes,
  windows,
  type Category,
  type FeedFilter,
  type Instant,
  type Match,
  type Page,
} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {
  decodeCursor,
  prepared,
  toPage,
  unseen,
  type Db,
  type Encoded,
} from '../platform/index.ts';
import {visibleTo} from '../players/visibility.ts';
import {encodeFeedPage, type Listing} from './feedCards.ts';

type FeedRow = Listing & {rank: Instant};

interface Terms extends FeedFilter {
  viewerId?: string | null;
  now?: Instant;
  categories?: Category[];
  dayStart?: Instant;
  dayEnd?: Instant;
  lowestRank?: Instant;
  afterRank?: Instant;
  afterId?: string;
}

const term = (name: keyof Terms, type = 'text'): SQL =>
  unseen(sql.placeholder(name), type);

/** A join would compare each post with every hall. */
const ofHall = (column: string, id: SQL): SQL =>
  sql`(select ${sql.raw(column)} from halls where id = ${id})`;

const conditions = {
  discipline: sql`m.discipline = ${term('discipline')}`,
  game: sql`m.game = ${term('game')}`,
  city: sql`m.city_id = ${term('cityId')}`,
  hall: sql`m.hall_id = ${term('hallId', 'uuid')}`,
  hallCity: sql`${ofHall('city_id', term('hallId', 'uuid'))} = ${term('cityId')}`,
  category: sql`p.category = ${term('category')}`,
  range: sql`${term('categories', 'text[]')} @> array[p.category]`,
  day: sql`m.feed_rank >= ${term('lowestRank', 'bigint')} and m.feed_rank < ${term('dayEnd', 'bigint')}
    and m.start_at >= ${term('dayStart', 'bigint')} and m.start_at < ${term('dayEnd', 'bigint')}`,
  after: sql`(m.feed_rank, m.id) > (${term('afterRank', 'bigint')}, ${term('afterId', 'uuid')})`,
};
type Condition = keyof typeof conditions;

/** A game implies its discipline and a hall its city. Asking the matches for both would lead the planner to the wrong index. */
function conditionsOf({
  discipline,
  game,
  cityId,
  hallId,
  category,
  categories,
  date,
  afterId,
}: Terms): Condition[] {
  const used: Record<Condition, unknown> = {
    discipline: discipline && (!game || disciplineOf(game) !== discipline),
    game,
    city: cityId && !hallId,
    hall: hallId,
    hallCity: cityId && hallId,
    category,
    range: categories,
    day: date,
    after: afterId,
  };
  return (Object.keys(used) as Condition[]).filter(name => used[name]);
}

export function feedQuery(terms: Terms): SQL {
  const viewer = sql.placeholder('viewerId');
  const filters = [
    visibleTo(viewer, sql`m.host_id`),
    // After an outage, the timers that expire posts may be behind.
    sql`coalesce(m.live_until, m.start_at) > ${term('now', 'bigint')}`,
    ...conditionsOf(terms).map(name => conditions[name]),
  ];
  // Not knowing the limit, the planner reads an index in order.
  return sql`select m.id, m.feed_rank as rank, concat_ws(' ', m.xmin, p.xmin, ${ofHall('xmin', sql`m.hall_id`)}) as version,
      m.id = any(array(select match_id from join_requests where player_id = ${viewer} and state = 'pending')) as asked
    from matches m join players p on p.id = m.host_id
    where m.state = 'open' and m.mode <> 'direct' and not m.host_booked and ${sql.join(filters, sql` and `)}
    order by m.feed_rank, m.id limit ${unseen(sql.raw(String(limits.pageSize + 1)), 'int')}`;
}

const statements = new Map<
  string,
  (db: Db, terms: Terms) => Promise<FeedRow[]>
>();

function readRows(db: Db, terms: Terms): Promise<FeedRow[]> {
  const name = `feed_${conditionsOf(terms).join('_')}`;
  const statement =
    statements.get(name) ??
    prepared<Terms, FeedRow>(name, feedQuery(terms), {quick: true});
  statements.set(name, statement);
  return statement(db, terms);
}

/** A day is one stretch of each feed index. Live tables lie before it, so only a day that can have any begins there. */
function dayTerms(date: string, now: Instant): Terms {
  const dayStart = fromHallTime(date, '00:00');
  const mayBeLive = dayStart <= now + windows.latestLiveStart;
  return {
    dayStart,
    dayEnd: fromHallTime(date, '23:59') + minutes(1),
    lowestRank: dayStart - (mayBeLive ? liveHeadStart : 0),
  };
}

/** A sort value and the id that breaks its ties. */
const keyset = z.tuple([z.int(), fields.id]);

export async function loadFeed(
  db: Db,
  now: Instant,
  viewerId: string | null,
  {cursor, ...filter}: FeedFilter & {cursor?: string},
): Promise<Encoded<Page<Match>>> {
  const [afterRank, afterId] = decodeCursor(cursor, keyset) ?? [];
  const rows = await readRows(db, {
    ...filter,
    ...(filter.date && dayTerms(filter.date, now)),
    categories: hostCategoriesOf(filter),
    now,
    viewerId,
    afterRank,
    afterId,
  });
  return encodeFeedPage(
    db,
    toPage(rows, limits.pageSize, row => [row.rank, row.id]),
  );
}
