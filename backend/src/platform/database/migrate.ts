import {sql} from 'drizzle-orm';
import {readMigrationFiles, type MigrationMeta} from 'drizzle-orm/migrator';
import {OperatorError} from '../operatorError.ts';
import {paths} from '../../paths.ts';
import type {Db} from './engine.ts';

export const knownMigrations = (
  migrationsFolder = paths.migrations,
): MigrationMeta[] => readMigrationFiles({migrationsFolder});

/**
 * Runs inside the caller's transaction, and holds off every other starting process until it ends.
 * Drizzle's own migrator does neither, and would run on a database newer than itself.
 */
export async function migrate(
  db: Db,
  known = knownMigrations(),
): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('start'), 0)`);
  await db.execute(sql`create schema if not exists migrations`);
  await db.execute(
    sql`create table if not exists migrations.applied (written_at bigint primary key)`,
  );
  const {rows: applied} = await db.execute<{written_at: number}>(
    sql`select written_at from migrations.applied order by written_at`,
  );
  if (applied.some((row, at) => row.written_at !== known[at]?.folderMillis)) {
    throw new OperatorError(
      'The database was written by a newer version of Steka. Upgrade this server, or restore a backup made with this version.',
    );
  }
  for (const migration of known.slice(applied.length)) {
    for (const statement of migration.sql) {
      await db.execute(sql.raw(statement));
    }
    await db.execute(
      sql`insert into migrations.applied values (${migration.folderMillis})`,
    );
  }
}
