import type {Db} from '../../src/platform/index.ts';

/** Every row, sequence and constraint, read without the backup's own code. */
export async function contentsOf(db: Db) {
  const query = async (text: string) =>
    (await db.execute<{line: string}>(text)).rows.map(row => row.line).sort();
  const contents: Record<string, string[]> = {
    sequences: await query(
      `select sequencename || last_value as line from pg_sequences where last_value is not null`,
    ),
    constraints: await query(
      `select conname as line from pg_constraint
       where connamespace = 'public'::regnamespace and contype <> 'n'`,
    ),
  };
  for (const table of await query(
    `select tablename as line from pg_tables where schemaname = 'public'`,
  )) {
    contents[table] = await query(`select t::text as line from ${table} t`);
  }
  return contents;
}
