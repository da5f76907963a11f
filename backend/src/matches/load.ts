import {orRefuse, maySee, type WholeMatch} from '@steka/core';
import {sql, type SQL} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';
import {
  hallSummaryColumns,
  type HallSummaryRow,
} from '../tables/hallSummary.ts';
import {
  idList,
  prepared,
  type Db,
  type Transaction,
} from '../platform/index.ts';
import {summaryColumns, type SummaryRow} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {
  joinRequests,
  matches,
  noShowReports,
  players,
  ratings,
  results,
} from '../tables/index.ts';
import {jsonOfColumns, jsonOfRow} from '../platform/database/rowJson.ts';

/** A whole match with what it takes to show it to one viewer. */
export interface LoadedMatch extends WholeMatch {
  hall: HallSummaryRow;
  /** Its host, opponent and challenged player. */
  people: SummaryRow[];
  /** Those of them whom a block hides from the viewer. */
  hiddenIds: string[];
  viewerSuspended: boolean;
}

function partsOf(table: PgTable, order: string): SQL {
  return sql`(select coalesce(json_agg(${jsonOfRow(table)} order by ${sql.raw(order)}), '[]')
    from ${table} where match_id = matches.id)`;
}

// Written by hand: every read of a match and every command runs it, and one statement is one round trip.
const load = prepared<{ids: string[]; viewerId: string | null}, LoadedMatch>(
  'load_matches',
  sql`select ${jsonOfRow(matches)} as match,
    ${partsOf(joinRequests, 'created_at, id')} as requests,
    (select ${jsonOfRow(results)} from results where match_id = matches.id) as result,
    ${partsOf(noShowReports, 'reported_at')} as "noShows",
    ${partsOf(ratings, 'rated_at')} as ratings,
    (select ${jsonOfColumns(hallSummaryColumns)} from halls where id = hall_id) as hall,
    (select json_agg(${jsonOfColumns(summaryColumns(players))})
      from players where id in (host_id, opponent_id, challenged_id)) as people,
    (select coalesce(json_agg(person), '[]') from unnest(array[host_id, opponent_id, challenged_id]) person
      where person is not null and not ${visibleTo(sql.placeholder('viewerId'), sql`person`)}) as "hiddenIds",
    exists (select from players where id = ${sql.placeholder('viewerId')} and suspended) as "viewerSuspended"
  from matches where id = any(${idList('ids')})`,
);

/** In the order of `ids`, whether or not the viewer may see them. */
export async function loadMatches(
  db: Db,
  ids: string[],
  viewerId: string | null = null,
): Promise<LoadedMatch[]> {
  if (ids.length === 0) {
    return [];
  }
  const byId = new Map(
    (await load(db, {ids, viewerId})).map(loaded => [loaded.match.id, loaded]),
  );
  return ids.flatMap(id => byId.get(id.toLowerCase()) ?? []);
}

export async function loadVisibleMatches(
  db: Db,
  ids: string[],
  viewerId: string | null,
): Promise<LoadedMatch[]> {
  return (await loadMatches(db, ids, viewerId)).filter(({match, hiddenIds}) =>
    maySee(match, viewerId, hiddenIds),
  );
}

export async function loadVisibleMatch(
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<LoadedMatch> {
  return orRefuse(
    (await loadVisibleMatches(db, [id], viewerId))[0],
    'notFound',
  );
}

// Prepared, since every command runs it.
const lock = prepared<{ids: string[]}, {id: string}>(
  'lock_matches',
  sql`select id from matches where id = any(${idList('ids')}) order by id for no key update`,
);

/** Call it after `lockPlayers`, with all the matches that the transaction is known to need. Later statements wait for it. */
export function lockMatches(tx: Transaction, ids: string[]): void {
  if (ids.length > 0) {
    tx.meanwhile(lock(tx.db, {ids}));
  }
}
