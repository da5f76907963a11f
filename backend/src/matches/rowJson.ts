// Moves rows to and from JSON under their TypeScript names, so that a whole match takes one statement to read.
import {getTableColumns, getTableName, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';
import {prepared, type Db} from '../platform/index.ts';

function fieldsOf(table: PgTable): {name: string; type: string}[] {
  return Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([name, column]) => ({name, type: column.getSQLType()}));
}

export function jsonOfFields(alias: string, names: string[]): SQL {
  return sql.raw(
    `json_build_object(${names.map(name => `'${name}', ${alias}.${toSnakeCase(name)}`).join(', ')})`,
  );
}

export function jsonOfRow(alias: string, table: PgTable): SQL {
  return jsonOfFields(
    alias,
    fieldsOf(table).map(({name}) => name),
  );
}

/** Inserts the rows, or overwrites those whose `keys` are taken. */
export function upserter<Table extends PgTable>(
  table: Table,
  keys: (keyof Table['$inferSelect'] & string)[],
): (db: Db, rows: Table['$inferInsert'][]) => Promise<void> {
  const fields = fieldsOf(table);
  const columns = fields.map(({name}) => toSnakeCase(name));
  const keyColumns = keys.map(toSnakeCase);
  const shape = fields.map(({name, type}) => `"${name}" ${type}`);
  const updates = columns
    .filter(column => !keyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  const upsert = prepared<{rows: string}, never>(
    `upsert_${getTableName(table)}`,
    sql`insert into ${table} (${sql.raw(columns.join())})
      select * from jsonb_to_recordset(${sql.placeholder('rows')}::text::jsonb) as given(${sql.raw(shape.join())})
      on conflict (${sql.raw(keyColumns.join())}) do update set ${sql.raw(updates.join())}`,
  );
  return async (db, rows) => {
    if (rows.length > 0) {
      await upsert(db, {rows: JSON.stringify(rows)});
    }
  };
}
