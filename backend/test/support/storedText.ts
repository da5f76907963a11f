import {sql} from 'drizzle-orm';
import type {Db} from '../../src/platform/index.ts';

/** The names of the tables in which this text stands anywhere. */
export async function tablesHolding(db: Db, text: string) {
  const {rows: tables} = await db.execute<{name: string}>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const {name} of tables) {
    const {rows} = await db.execute(
      sql`select 1 from ${sql.identifier(name)} as entry where strpos(lower(entry::text), lower(${text})) > 0`,
    );
    if (rows.length > 0) {
      holding.push(name);
    }
  }
  return holding;
}
