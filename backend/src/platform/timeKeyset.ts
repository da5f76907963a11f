import {limits, type Page} from '@steka/core';
import {asc, desc, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import * as z from 'zod';
import {decodeCursor, toPage} from './paging.ts';

interface Keyset {
  /** Undefined on the first page. */
  beyond: SQL | undefined;
  order: SQL[];
  limit: number;
}

/** The clauses for one page of rows in the order of a time and an id. `rankOf` gives what orders ids within one time. */
export function timeKeyset(
  first: 'oldest' | 'newest',
  [at, id]: [SQLWrapper, SQLWrapper],
  cursor: string | undefined,
  rankOf?: (id: SQLWrapper | string) => SQL,
): Keyset {
  const last = decodeCursor(cursor, z.tuple([z.int(), z.guid()]));
  const past = first === 'oldest' ? sql`>` : sql`<`;
  const keys = (time: SQLWrapper | number, row: SQLWrapper | string): SQL[] => [
    sql`${time}`,
    ...(rankOf ? [rankOf(row)] : []),
    sql`${row}`,
  ];
  return {
    beyond: last && sql`${keys(at, id)} ${past} ${keys(...last)}`,
    order: keys(at, id).map(first === 'oldest' ? asc : desc),
    limit: limits.pageSize + 1,
  };
}

/** The page that such clauses gave. `timeOf` gives the time as the API shows it. */
export function toTimePage<Item extends {id: string}>(
  items: Item[],
  timeOf: (item: Item) => string,
): Page<Item> {
  return toPage(items, limits.pageSize, item => [
    Date.parse(timeOf(item)),
    item.id,
  ]);
}
