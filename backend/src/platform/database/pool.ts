// Both engines speak PostgreSQL's protocol, so one driver serves both.
import {Refused} from '@steka/core';
import DataLoader from 'dataloader';
import {drizzle} from 'drizzle-orm/node-postgres';
import PQueue from 'p-queue';
import pg from 'pg';
import {dialectOptions, type Db, type Engine, type Urgency} from './engine.ts';

// Instants and counts.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The query that was running fails with the same error, and the pool drops the connection. */
const leaveToQuery = (): void => {};

export type Query = (
  statement: pg.QueryConfig,
  values?: unknown[],
) => Promise<pg.QueryResult>;

export const dbOver = (query: Query, send: Db['send'] = query): Db =>
  Object.assign(
    drizzle({client: {query} as pg.Client, ...dialectOptions}) as unknown as Db,
    {send},
  );

export interface Pool extends Pick<Engine, 'db' | 'transaction' | 'close'> {
  /** From now on, a statement that takes longer loses its connection. Migrations and backups come before, and may. */
  limitWaits(ms: number): void;
}

interface Handle {
  db: Db;
  query: Query;
}

async function inTransaction<Value>(
  {db, query}: Handle,
  run: (db: Db) => Promise<Value>,
): Promise<Value> {
  // It leaves with the first statements. It fails only if the connection does, and then so do they.
  const begun = query({text: 'begin'});
  begun.catch(leaveToQuery);
  try {
    const value = await run(db);
    await begun;
    const {command} = await query({text: 'commit'});
    if (command !== 'COMMIT') {
      throw new Error('The transaction had failed, and was rolled back');
    }
    return value;
  } catch (error) {
    await query({text: 'rollback'});
    throw error;
  }
}

export function openPool(
  config: pg.PoolConfig & {max: number; connectionTimeoutMillis: number},
): Pool {
  const pool = new pg.Pool({...config, idleTimeoutMillis: 0, pipeline: true});
  const line = new PQueue({concurrency: config.max});
  const handles = new WeakMap<pg.PoolClient, Handle>();
  let longestWait: number | undefined;
  pool.on('error', leaveToQuery);
  pool.on('connect', client => client.on('error', leaveToQuery));

  function newHandle(client: pg.PoolClient): Handle {
    const {stream} = client.connection;
    const query: Query = async (statement, values) => {
      // Statements that are sent with no wait between them leave in one packet.
      stream.cork();
      process.nextTick(() => stream.uncork());
      // A database that has fallen silent closes nothing, so the driver would wait for ever.
      const watchdog =
        longestWait && setTimeout(() => stream.destroy(), longestWait);
      try {
        return await client.query(statement, values);
      } finally {
        clearTimeout(watchdog);
      }
    };
    const handle = {db: dbOver(query), query};
    handles.set(client, handle);
    return handle;
  }

  // The pool's own `query` throws the connection away after any error, and its own line lets nobody go first.
  function withConnection<Value>(
    run: (handle: Handle) => Promise<Value>,
    {urgent = false}: Urgency = {},
  ): Promise<Value> {
    const waiting = new AbortController();
    const giveUp = setTimeout(
      () => waiting.abort(new Refused('unavailable')),
      config.connectionTimeoutMillis,
    );
    return line.add(
      async () => {
        clearTimeout(giveUp);
        const client = await pool.connect();
        try {
          return await run(handles.get(client) ?? newHandle(client));
        } finally {
          client.release();
        }
      },
      {priority: Number(urgent), signal: waiting.signal},
    );
  }

  const alone: Query = (statement, values) =>
    withConnection(({query}) => query(statement, values));
  // Waking the database costs as much as a quick statement, so those of one turn of the event loop share a packet.
  const together = new DataLoader<pg.QueryConfig, pg.QueryResult>(
    statements =>
      withConnection(({query}) =>
        Promise.all(statements.map(one => query(one).catch(error => error))),
      ),
    {cache: false, maxBatchSize: 8, batchScheduleFn: setImmediate},
  );

  return {
    db: dbOver(alone, statement =>
      statement.quick ? together.load(statement) : alone(statement),
    ),
    transaction: (run, urgency) =>
      withConnection(handle => inTransaction(handle, run), urgency),
    limitWaits: ms => (longestWait = ms),
    close: () => pool.end(),
  };
}
