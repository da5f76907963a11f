import {sql} from 'drizzle-orm';
import {reachServer} from '../../src/platform/database/embedded/relay.ts';
import {
  newDatabase,
  runSql,
  startPostgres,
  testEngine,
} from '../support/index.ts';

export interface FaultyDatabase {
  environment: Record<string, string>;
  processCount: number;
  /** Throws while the database is away. */
  query(text: string): ReturnType<typeof runSql>;
  /** Missing where the database dies with each process. */
  server?: {stop(): Promise<void>; start(): Promise<void>};
  remove(): Promise<void>;
}

/** A database of the engine under test, which may be crashed. */
export async function openFaultyDatabase(): Promise<FaultyDatabase> {
  if (testEngine() === 'postgres') {
    const server = await startPostgres();
    return {
      environment: {DATABASE_URL: server.url},
      processCount: 2,
      query: text => runSql(server.url, text),
      server,
      remove: server.remove,
    };
  }
  const {environment, remove} = await newDatabase();
  return {
    environment,
    processCount: 1,
    async query(text) {
      const {db} = await reachServer(environment.DATA_DIR!);
      return (await db.execute(sql.raw(text))).rows;
    },
    remove,
  };
}
