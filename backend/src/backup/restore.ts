import {sql} from 'drizzle-orm';
import type {Engine} from '../platform/database/engine.ts';
import {rootCause} from '../platform/database/errors.ts';
import {knownMigrations, migrate} from '../platform/database/migrate.ts';
import type {Db} from '../platform/index.ts';
import {OperatorError} from '../platform/operatorError.ts';
import {listForeignKeys, listTables, type Table} from './catalog.ts';
import {batchSize, marker, type Ending} from './format.ts';
import {damaged, linesOf, parseLine, readHeader} from './read.ts';

const {identifier} = sql;

async function refuseWhileServed(db: Db, self: string): Promise<void> {
  const {rows} = await db.execute(
    sql`select from pg_stat_activity
      where datname = current_database() and application_name like 'steka-%' and application_name <> ${self}`,
  );
  if (rows.length > 0) {
    throw new OperatorError(
      'A Steka server is using this database. Stop it first.',
    );
  }
}

async function makeRoom(db: Db, replace: boolean): Promise<void> {
  if ((await listTables(db)).length > 0) {
    if (!replace) {
      throw new OperatorError(
        'The database already holds data. Restore into a new one, or add --replace to delete all that is in this one.',
      );
    }
    await db.execute(sql`drop schema if exists public, migrations cascade`);
    await db.execute(sql`create schema public`);
  }
}

async function insertRows(db: Db, table: Table, rows: string[]): Promise<void> {
  const names = table.columns.map(({name}) => identifier(name));
  const values = table.columns.map(({type}, at) =>
    sql.raw(`(value->>${at})::${type}`),
  );
  await db.execute(
    sql`insert into ${identifier(table.name)} (${sql.join(names, sql`, `)}) overriding system value
      select ${sql.join(values, sql`, `)} from jsonb_array_elements(${`[${rows.join()}]`}::text::jsonb)`,
  );
}

/** Names from the file are looked up in the catalog, never trusted. */
function findTable(tables: Table[], name: string, columns: string[]): Table {
  const known = tables.find(table => table.name === name)?.columns;
  return {
    name,
    columns: columns.map(columnName => {
      const column = known?.find(each => each.name === columnName);
      if (!column) {
        throw new OperatorError(
          `The backup has a column that this version does not know: ${name}.${columnName}.`,
        );
      }
      return column;
    }),
  };
}

async function loadRows(db: Db, lines: AsyncIterable<string>): Promise<Ending> {
  const tables = await listTables(db);
  const batch: string[] = [];
  let table: Table | undefined;
  let ending: Ending | undefined;
  let loaded = 0;
  for await (const line of lines) {
    const isRow = line.startsWith('[');
    if (isRow) {
      batch.push(line);
    }
    if (table && batch.length >= (isRow ? batchSize : 1)) {
      loaded += batch.length;
      await insertRows(db, table, batch.splice(0));
    }
    if (!isRow) {
      const next = parseLine(line, marker);
      if ('table' in next) {
        table = findTable(tables, next.table, next.columns);
        // A migration may have put rows in, which the backup has too.
        await db.execute(sql`truncate ${identifier(table.name)}`);
      } else {
        ending = next;
      }
    }
  }
  if (ending?.rows !== loaded) {
    throw damaged();
  }
  return ending;
}

/** Foreign keys are set aside and checked once at the end, so tables load in any order. */
async function load(db: Db, lines: AsyncIterable<string>): Promise<number> {
  const keys = await listForeignKeys(db);
  for (const {table, name} of keys) {
    await db.execute(
      sql`alter table ${identifier(table)} drop constraint ${identifier(name)}`,
    );
  }
  const {rows, sequences} = await loadRows(db, lines);
  for (const {name, value} of sequences) {
    await db.execute(
      sql`select setval(quote_ident(${name}), ${value}::text::bigint)`,
    );
  }
  for (const {table, name, definition} of keys) {
    await db.execute(
      sql`alter table ${identifier(table)} add constraint ${identifier(name)} ${sql.raw(definition)}`,
    );
  }
  return rows;
}

/** In one transaction: builds the schema as the backup knew it, loads the rows, then runs the later migrations. */
export async function restoreBackup(
  engine: Engine,
  file: string,
  {replace = false, migrations = knownMigrations()} = {},
): Promise<{rows: number; createdAt: string}> {
  const lines = linesOf(file);
  try {
    const {level, createdAt} = await readHeader(lines, migrations.length);
    return await engine.transaction(async db => {
      await refuseWhileServed(db, engine.processName);
      await makeRoom(db, replace);
      await migrate(db, migrations.slice(0, level));
      const rows = await load(db, lines);
      await migrate(db, migrations);
      for (const {name} of await listTables(db)) {
        await db.execute(sql`analyze ${identifier(name)}`);
      }
      return {rows, createdAt};
    });
  } catch (error) {
    throw new OperatorError(
      `Nothing was restored. ${rootCause(error).message}`,
    );
  } finally {
    await lines.return(undefined);
  }
}
