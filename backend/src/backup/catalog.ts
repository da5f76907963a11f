// What the database says it holds, so that no table can be forgotten and an older schema reads as well as today's.
import {sql} from 'drizzle-orm';
import type {Db} from '../platform/index.ts';

export type Table = {
  name: string;
  /** Without the generated ones, which the database works out again. */
  columns: {name: string; type: string}[];
};

export async function listTables(db: Db): Promise<Table[]> {
  const {rows} = await db.execute<Table>(
    sql`select relname as name,
        json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`,
  );
  return rows;
}

export type ForeignKey = {table: string; name: string; definition: string};

export async function listForeignKeys(db: Db): Promise<ForeignKey[]> {
  const {rows} = await db.execute<ForeignKey>(
    sql`select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
      from pg_constraint join pg_class on pg_class.oid = conrelid
      where connamespace = 'public'::regnamespace and contype = 'f'`,
  );
  return rows;
}

export type Sequence = {name: string; value: string};

export async function listUsedSequences(db: Db): Promise<Sequence[]> {
  const {rows} = await db.execute<Sequence>(
    sql`select sequencename as name, last_value::text as value from pg_sequences
      where schemaname = 'public' and last_value is not null order by name`,
  );
  return rows;
}
