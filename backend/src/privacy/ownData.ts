import {otherPlayer, toIso, type Instant} from '@steka/core';
import {getTableColumns, inArray, is, sql, type SQL} from 'drizzle-orm';
import {PgBigInt53} from 'drizzle-orm/pg-core';
import {identity, mapValues} from 'es-toolkit';
import {loadVisibleMatches, type LoadedMatch} from '../matches/load.ts';
import {allMatchIdsOf} from '../matches/sides.ts';
import {toMatchDetail} from '../matches/views.ts';
import {selectInbox, toNotice} from '../notices/queries.ts';
import {jsonOfColumns} from '../platform/database/rowJson.ts';
import {prepared, type Db} from '../platform/index.ts';
import {loadCard} from '../records/card.ts';
import {halls} from '../tables/index.ts';
import {copiedRows, type OwnRows, type Row} from './ownTables.ts';

const noLimit = Number.MAX_SAFE_INTEGER;

function selectRows({owner, without = []}: OwnRows): SQL {
  const columns = Object.fromEntries(
    Object.entries(getTableColumns(owner.table)).filter(
      ([, column]) => !without.includes(column),
    ),
  );
  return sql`(select coalesce(json_agg(${jsonOfColumns(columns)}), '[]') from ${owner.table} where ${owner} = ${sql.placeholder('playerId')})`;
}

// One statement for all the tables: one for each took most of the download's time.
const loadCopied = prepared<{playerId: string}, Record<string, Row[]>>(
  'own_rows',
  sql`select ${sql.join(
    Object.entries(copiedRows).map(
      ([name, own]) => sql`${selectRows(own)} as ${sql.identifier(name)}`,
    ),
    sql`, `,
  )}`,
);

function readable(row: Row, {owner, redact = identity}: OwnRows): Row {
  const columns = getTableColumns(owner.table);
  const isTime = (name: string): boolean =>
    is(columns[name], PgBigInt53) && !name.endsWith('Serial');
  return mapValues(redact(row), (value, name) =>
    typeof value === 'number' && isTime(name) ? toIso(value) : value,
  );
}

/** A match's page shows it only while the dispute is open, but it stays stored. */
function ownDisputeReason(
  {match, result}: LoadedMatch,
  playerId: string,
): string | null {
  const disputed = [result, match.decision?.claims].find(
    said =>
      said?.disputeReason && otherPlayer(match, said.reporterId) === playerId,
  );
  return disputed?.disputeReason ?? null;
}

async function matchesOf(
  db: Db,
  playerId: string,
  now: Instant,
): Promise<Row[]> {
  const ids = await allMatchIdsOf(db, playerId);
  const loaded = await loadVisibleMatches(db, ids, playerId);
  return loaded
    .sort((one, other) => one.match.startAt - other.match.startAt)
    .map(whole => ({
      ...toMatchDetail(whole, playerId, now),
      myDisputeReason: ownDisputeReason(whole, playerId),
    }));
}

export async function loadOwnData(
  db: Db,
  playerId: string,
  now: Instant,
): Promise<Row> {
  const [[stored], inbox, card, played] = await Promise.all([
    loadCopied(db, {playerId}),
    selectInbox(db, {playerId, before: noLimit, limit: noLimit}),
    loadCard(db, playerId, playerId, now),
    matchesOf(db, playerId, now),
  ]);
  const copied = mapValues(copiedRows, (own, name) =>
    (stored?.[name] ?? []).map(row => readable(row, own)),
  );
  const hallIds = Object.values(copied)
    .flat()
    .flatMap(({hallId}) => (typeof hallId === 'string' ? [hallId] : []));
  return {
    exportedAt: toIso(now),
    ...copied,
    account: copied.account?.[0],
    card,
    matches: played,
    notices: inbox.map(toNotice),
    halls: await db
      .select({id: halls.id, name: halls.name})
      .from(halls)
      .where(inArray(halls.id, [...new Set(hallIds)])),
  };
}
