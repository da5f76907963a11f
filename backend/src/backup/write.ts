import {createWriteStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {toIso, type Instant} from '@steka/core';
import {sql} from 'drizzle-orm';
import type {Engine} from '../platform/database/engine.ts';
import {rootCause} from '../platform/database/errors.ts';
import type {Db} from '../platform/index.ts';
import {OperatorError} from '../platform/operatorError.ts';
import {listTables, listUsedSequences, type Table} from './catalog.ts';
import {
  batchSize,
  formatName,
  formatVersion,
  type Header,
  type Marker,
} from './format.ts';

/** JSON allows these two raw, but Node's line reader ends a line at them. */
const lineSeparators = /[\u2028\u2029]/g;

const lineOf = (value: Header | Marker | unknown[]): string =>
  `${JSON.stringify(value).replace(lineSeparators, separator => `\\u${separator.charCodeAt(0).toString(16)}`)}\n`;

async function* batchesOf(db: Db, table: Table): AsyncGenerator<unknown[][]> {
  const values = table.columns.map(
    ({name}) => sql`${sql.identifier(name)}::text`,
  );
  await db.execute(
    sql`declare dump no scroll cursor for
      select to_json(array[${sql.join(values, sql`, `)}]) as values from ${sql.identifier(table.name)}`,
  );
  for (;;) {
    const {rows} = await db.execute<{values: unknown[]}>(
      sql.raw(`fetch ${batchSize} from dump`),
    );
    if (rows.length === 0) {
      break;
    }
    yield rows.map(row => row.values);
  }
  await db.execute(sql`close dump`);
}

async function writeSnapshot(
  db: Db,
  file: string,
  now: Instant,
): Promise<number> {
  await db.execute(
    sql`set transaction isolation level repeatable read, read only`,
  );
  const tables = await listTables(db);
  if (tables.length === 0) {
    throw new OperatorError(
      'The database is empty. Give this command the same DATA_DIR or DATABASE_URL as the server.',
    );
  }
  const {rows: applied} = await db.execute(sql`select from migrations.applied`);

  let rows = 0;
  async function* lines(): AsyncGenerator<string> {
    yield lineOf({
      format: formatName,
      version: formatVersion,
      level: applied.length,
      createdAt: toIso(now),
    });
    for (const table of tables) {
      const columns = table.columns.map(column => column.name);
      yield lineOf({table: table.name, columns});
      for await (const batch of batchesOf(db, table)) {
        rows += batch.length;
        yield batch.map(lineOf).join('');
      }
    }
    yield lineOf({rows, sequences: await listUsedSequences(db)});
  }
  await pipeline(
    lines,
    createGzip(),
    // It holds emails and password hashes.
    createWriteStream(file, {mode: 0o600, flush: true}),
  );
  return rows;
}

/** Writes the database as it is at one moment, while servers go on using it. Gives the number of rows. */
export async function writeBackup(
  engine: Engine,
  file: string,
  now: Instant,
): Promise<number> {
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists. Choose another name.`);
  }
  // Only a whole backup ever has the real name.
  const draft = `${file}.${process.pid}.partial`;
  try {
    const rows = await engine.transaction(db => writeSnapshot(db, draft, now));
    await rename(draft, file);
    return rows;
  } catch (error) {
    await rm(draft, {force: true});
    throw new OperatorError(`No backup was made. ${rootCause(error).message}`);
  }
}
