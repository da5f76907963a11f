import {limits, nameKeysOf, type ListedPlayer, type Page} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {decodeCursor, prepared, toPage, type Db} from '../platform/index.ts';
import {summarySql, toPlayerSummary, type SummaryRow} from './summary.ts';
import {visibleTo} from './visibility.ts';

/** Followed players have rank 0 and the others rank 1; each rank is in the order of its keys. */
const position = z.tuple([
  z.literal([0, 1]),
  z.string().regex(/^[\p{L}\p{N}]*$/u),
  z.guid(),
]);
const beforeAll = '00000000-0000-0000-0000-000000000000';
const recentMatches = 100;

type Row = SummaryRow & {cityId: string; rank: 0 | 1; key: string};
/** Without a viewer it is the moderators' search, which hides nobody. */
type Place = {viewer: string | null; rank: number; key: string; id: string};

const value = sql.placeholder;
const viewer = sql`${value('viewer')}::uuid`;
const size = sql.raw(String(limits.pageSize + 1));
const followed = sql`(select followed_id from follows where follower_id = ${viewer})`;
const listable = sql`not p.deleted and (${viewer} is null
  or (not p.suspended and p.id <> ${viewer} and ${visibleTo(viewer, sql`p.id`)}))`;

/** Takes a query of rank, key and player_id. */
const pageOf = (found: SQL): SQL =>
  sql`select ${summarySql}, p.city_id as "cityId", found.rank, found.key
    from (${found}) as found (rank, key, player_id) join players p on p.id = found.player_id
    where ${listable} and (found.rank, found.key collate "C", p.id)
      > (${value('rank')}::int, ${value('key')}::text, ${value('id')}::uuid)
    order by found.rank, found.key collate "C", p.id limit ${size}`;

const prefixes = sql`${value('prefixes')}::text[]`;
/** A name stands once, at the first of its keys that matches. */
const isMatch = sql`k.all_keys ~ all(${value('patterns')}::text[])
  and k.key = (select min(key collate "C") from string_to_table(k.all_keys, ' ') as key where key ^@ any(${prefixes}))`;

/**
 * Written by hand, since a plain prefix query slows as the players grow in number.
 * The prefixes, sorted, are ranges of the index, read in turn and only as far as a page needs.
 * The limit that is none makes the planner walk the range in order, where it would fetch and sort all of it.
 */
const findByName = prepared<
  Place & {
    prefixes: string[];
    patterns: string[];
    fromKey: string;
    fromId: string;
  },
  Row
>(
  'findPlayersByName',
  pageOf(sql`select 0, k.key, k.player_id from follows f
      join lateral (select * from name_keys where player_id = f.followed_id offset 0) k on ${isMatch}
      where f.follower_id = ${viewer}
    union all (select 1, k.key, k.player_id from unnest(${prefixes}) as prefix, lateral (
        select * from name_keys
        where key collate "C" >= greatest(prefix collate "C", ${value('fromKey')}::text)
          and key collate "C" < prefix || chr(1114111)
          and (key <> ${value('fromKey')}::text or player_id > ${value('fromId')}::uuid)
        order by key collate "C", player_id limit (select null::int)) as k
      where ${isMatch} and k.player_id not in ${followed}
        and (select ${listable} from players p where p.id = k.player_id)
      limit ${size})`),
);

/** Opponents are keyed so that the latest comes first. */
const findFamiliar = prepared<Place, Row>(
  'findFamiliarPlayers',
  pageOf(sql`select 0, coalesce((select min(key collate "C") from name_keys where player_id = followed_id), ''), followed_id
      from follows where follower_id = ${viewer}
    union all select 1, (99999999999999 - max(start_at))::text, opponent_id from (
      select opponent_id, start_at from match_sides where player_id = ${viewer} and section = 'history'
      order by start_at desc limit ${sql.raw(String(recentMatches))}) as recent
      where opponent_id not in ${followed} group by opponent_id`),
);

function findRows(db: Db, place: Place, text: string): Promise<Row[]> {
  if (!text) {
    return findFamiliar(db, place);
  }
  const words = nameKeysOf(text);
  // The longest word has the fewest names to go through.
  const [longest = []] = words.toSorted(
    ([one = ''], [other = '']) => other.length - one.length,
  );
  return findByName(db, {
    ...place,
    prefixes: longest
      .filter(
        key => !longest.some(other => other !== key && key.startsWith(other)),
      )
      .sort(),
    patterns: words.map(keys => ` (${keys.join('|')})`),
    fromKey: place.rank === 1 ? place.key : '',
    fromId: place.id,
  });
}

export async function searchPlayers(
  db: Db,
  viewerId: string | null,
  query: {q?: string; cursor?: string},
): Promise<Page<ListedPlayer>> {
  const [rank, key, id] = decodeCursor(query.cursor, position) ?? [
    0,
    '',
    beforeAll,
  ];
  const rows = await findRows(
    db,
    {viewer: viewerId, rank, key, id},
    query.q ?? '',
  );
  const {items, next} = toPage(rows, limits.pageSize, row => [
    row.rank,
    row.key,
    row.id,
  ]);
  return {
    items: items.map(row => ({
      ...toPlayerSummary(row),
      cityId: row.cityId,
      following: row.rank === 0,
    })),
    next,
  };
}
