// Both engines speak PostgreSQL's protocol, so one driver serves both.
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {dialectOptions, type Db, type Engine} from './engine.ts';

// Instants and counts.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The query that was running fails with the same error, and the pool drops the connection. */
const leaveToQuery = (): void => {};

export type Query = (
  statement: pg.QueryConfig,
  values?: unknown[],
) => Promise<pg.QueryResult>;

export const dbOver = (query: Query): Db =>
  Object.assign(
    drizzle({client: {query} as pg.Client, ...dialectOptions}) as unknown as Db,
    {send: statement => query(statement)} satisfies Pick<Db, 'send'>,
  );

export interface Pool extends Pick<Engine, 'db' | 'transaction' | 'close'> {
  /** From now on, a statement that takes longer loses its connection. Migrations and backups come before, and may. */
  limitWaits(ms: number): void;
}

export function openPool(config: pg.PoolConfig): Pool {
  const pool = new pg.Pool({...config, idleTimeoutMillis: 0});
  const handles = new WeakMap<pg.PoolClient, {db: Db; query: Query}>();
  let longestWait: number | undefined;
  pool.on('error', leaveToQuery);
  pool.on('connect', client => client.on('error', leaveToQuery));

  function handleOf(client: pg.PoolClient): {db: Db; query: Query} {
    const query: Query = async (statement, values) => {
      // A database that has fallen silent closes nothing, so the driver would wait for ever.
      const watchdog =
        longestWait &&
        setTimeout(() => client.connection.stream.destroy(), longestWait);
      try {
        return await client.query(statement, values);
      } finally {
        clearTimeout(watchdog);
      }
    };
    const handle = handles.get(client) ?? {db: dbOver(query), query};
    handles.set(client, handle);
    return handle;
  }

  // The pool's own `query` throws the connection away after any error, and Drizzle's keeps it when `begin` fails.
  async function withConnection<Value>(
    run: (handle: {db: Db; query: Query}) => Promise<Value>,
  ): Promise<Value> {
    const client = await pool.connect();
    try {
      return await run(handleOf(client));
    } finally {
      client.release();
    }
  }

  return {
    db: dbOver((statement, values) =>
      withConnection(({query}) => query(statement, values)),
    ),
    transaction: run => withConnection(({db}) => db.transaction(() => run(db))),
    limitWaits: ms => (longestWait = ms),
    close: () => pool.end(),
  };
}
