import {sql} from 'drizzle-orm';
import {OperatorError} from '../operatorError.ts';
import {broadcast, listen} from './channel.ts';
import {newProcessName, type Engine} from './engine.ts';
import {rootCause} from './errors.ts';
import {openPool} from './pool.ts';

const poolSize = 10;
const longestWait = 10_000;

export async function openPostgres(connectionString: string): Promise<Engine> {
  const processName = newProcessName();
  const config = {
    connectionString,
    application_name: processName,
    connectionTimeoutMillis: longestWait,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A frozen process must not keep its locks for ever.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling takes longer than any query here.
    options: '-c jit=off',
  };
  const pool = openPool({...config, max: poolSize});
  try {
    const {rows} = await pool.db.execute(sql`show server_encoding`);
    if (rows[0]?.server_encoding !== 'UTF8') {
      throw new Error('it must be created with the encoding UTF8');
    }
  } catch (error) {
    await pool.close();
    const {message, code} = rootCause(error);
    throw new OperatorError(
      `Cannot use the database at DATABASE_URL: ${message || code}`,
    );
  }

  let stopListening: (() => Promise<void>) | undefined;
  return {
    name: 'postgres',
    processName,
    db: pool.db,
    transaction: pool.transaction,
    broadcast: (transaction, message) =>
      broadcast(transaction, processName, message),
    async listen(listener) {
      pool.limitWaits(longestWait);
      stopListening = await listen(config, processName, listener);
    },
    async close() {
      await stopListening?.();
      await pool.close();
    },
  };
}
