// Moves rows to and from JSON under their TypeScript names, so that a whole match takes one statement to read.
import {
  getTableColumns,
  getTableName,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import {alias, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';
import {mapValues, omit, pick} from 'es-toolkit';
import type {Db} from './engine.ts';
import {prepared} from './prepared.ts';

function storedColumns(table: PgTable): Record<string, PgColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([, {generated}]) => !generated,
    ),
  );
}

export function jsonOfColumns(columns: Record<string, Column>): SQL {
  const pairs = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

export const jsonOfRow = (table: PgTable): SQL =>
  jsonOfColumns(storedColumns(table));

/** What an insert sets where a row with the same `keys` is stored already. */
export function newValuesOf(
  table: PgTable,
  keys: string[],
): Record<string, SQL> {
  return mapValues(
    omit(storedColumns(alias(table, 'excluded')), keys),
    column => sql`${column}`,
  );
}

/** Inserts the rows, or overwrites those whose `keys` are taken. As JSON, any number of rows fits one prepared statement. */
export function upserter<Table extends PgTable>(
  table: Table,
  keys: (keyof Table['$inferSelect'] & string)[],
): (db: Db, rows: Table['$inferInsert'][]) => Promise<void> {
  const columns = storedColumns(table);
  const shape = Object.entries(columns).map(
    ([name, column]) => `"${name}" ${column.getSQLType()}`,
  );
  const upsert = prepared<{rows: string}, never>(
    `upsert_${getTableName(table)}`,
    db =>
      db
        .insert<PgTable>(table)
        .select(
          sql`select * from jsonb_to_recordset(${sql.placeholder('rows')}::text::jsonb) as given(${sql.raw(shape.join())})`,
        )
        .onConflictDoUpdate({
          target: Object.values<PgColumn>(pick(columns, keys)),
          set: newValuesOf(table, keys),
        }),
  );
  return async (db, rows) => {
    if (rows.length > 0) {
      await upsert(db, {rows: JSON.stringify(rows)});
    }
  };
}
