import {
  fillPlaceholders,
  sql,
  type Query,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type {Db} from './engine.ts';

/** PostgreSQL cuts longer names, which would make two statements one. */
const longestName = 63;

/** Keeps a value from the planner. Seeing none, it settles on one plan for all callers instead of planning each call. */
export const unseen = (value: SQLWrapper, type: string): SQL =>
  sql`(select ${value}::${sql.raw(type)})`;

export const idList = (placeholder: string): SQL =>
  sql`${unseen(sql.placeholder(placeholder), 'uuid[]')}::uuid[]`;

/** For a hot query of Drizzle's own, which takes longer to build than to run: it is built once for each connection. */
export function builtOnce<Built>(build: (db: Db) => Built): (db: Db) => Built {
  const built = new WeakMap<Db, Built>();
  return db => built.get(db) ?? (built.set(db, build(db)).get(db) as Built);
}

/** For hot paths: the SQL is built once, and rows come as the driver gives them. */
export function prepared<Params extends object, Row>(
  name: string,
  statement: SQLWrapper | ((db: Db) => SQLWrapper),
  {quick = false} = {},
): (db: Db, params: Params) => Promise<Row[]> {
  if (name.length > longestName) {
    throw new Error(`The statement name ${name} is too long`);
  }
  let query: Query | undefined;
  return async (db, params) => {
    // Drizzle runs nothing until it is awaited.
    query ??= db
      .execute(typeof statement === 'function' ? statement(db) : statement)
      .getQuery();
    const values = fillPlaceholders(
      query.params,
      params as Record<string, unknown>,
    );
    const {rows} = await db.send({name, text: query.sql, values, quick});
    return rows as Row[];
  };
}
