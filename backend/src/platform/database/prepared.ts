import {fillPlaceholders, type Query, type SQLWrapper} from 'drizzle-orm';
import type {Db} from './engine.ts';

/** PostgreSQL cuts longer names, which would make two statements one. */
const longestName = 63;

/** For hot paths: the SQL is built once, and rows come as the driver gives them. */
export function prepared<Params extends object, Row>(
  name: string,
  statement: SQLWrapper | ((db: Db) => SQLWrapper),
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
    const {rows} = await db.send({name, text: query.sql, values});
    return rows as Row[];
  };
}
