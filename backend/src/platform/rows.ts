import {eq, or} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Transaction} from './store.ts';

export const idsOf = (rows: {id: string}[]): string[] => rows.map(({id}) => id);

/** Deletes the rows of one table in which any of these columns names the player. */
export async function deleteRowsOf(
  {db}: Transaction,
  playerId: string,
  ...columns: [PgColumn, ...PgColumn[]]
): Promise<void> {
  await db
    .delete(columns[0].table)
    .where(or(...columns.map(column => eq(column, playerId))));
}
