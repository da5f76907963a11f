import type {SQLWrapper} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import {dialectOptions, type Db} from './engine.ts';

const dialect = new PgDialect(dialectOptions);

/** PostgreSQL cuts longer names, which would make two statements one. */
const longestName = 63;

/** For hot paths: the SQL is built once, and rows come as the driver gives them. */
export function prepared<Params extends object, Row>(
  name: string,
  statement: SQLWrapper,
): (db: Db, params: Params) => Promise<Row[]> {
  if (name.length > longestName) {
    throw new Error(`The statement name ${name} is too long`);
  }
  const query = dialect.sqlToQuery(statement.getSQL());
  return async (db, params) => {
    const result = await db._.session
      .prepareQuery(query, undefined, name, false)
      .execute(params as Record<string, unknown>);
    return (result as {rows: Row[]}).rows;
  };
}
