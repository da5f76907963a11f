import {sql} from 'drizzle-orm';
import pg from 'pg';
import {log} from '../log.ts';
import type {Db, Listener} from './engine.ts';
import {prepared} from './prepared.ts';

/** NOTIFY takes under 8,000 bytes. */
const partLength = 7800;
const reconnectAfter = 500;
const pingEvery = 5000;

const notify = prepared<{parts: string[]}, unknown>(
  'notify',
  sql`select pg_notify('steka', part) from unnest(${sql.placeholder('parts')}::text[]) as part`,
);

/** A long message goes in parts. Those of one transaction arrive together and in order. */
export async function broadcast(
  transaction: Db,
  sender: string,
  message: string,
): Promise<void> {
  const count = Math.ceil(message.length / partLength);
  const parts = Array.from(
    {length: count},
    (_, at) =>
      `${sender} ${count - at - 1} ${message.slice(at * partLength, (at + 1) * partLength)}`,
  );
  await notify(transaction, {parts});
}

/** Hears the other processes, through any number of lost connections, until the function it gives is called. */
export async function listen(
  config: pg.ClientConfig,
  self: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const current = new pg.Client({...config, query_timeout: pingEvery});
    client = current;
    let message = '';
    let lost = false;
    const onLost = (): void => {
      if (!lost && !stopped) {
        lost = true;
        listener.onHearing(false);
        current.connection.stream.destroy();
        clearTimeout(timer);
        timer = setTimeout(connect, reconnectAfter);
      }
    };
    current.on('error', () => {
      log.warn('Lost the connection to the database');
      onLost();
    });
    current.on('notification', ({payload = ''}) => {
      const [, sender, partsLeft, part] =
        /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
      if (part !== undefined && sender !== self) {
        message += part;
        if (partsLeft === '0') {
          listener.onMessage(message);
          message = '';
        }
      }
    });
    try {
      await current.connect();
      await current.query('listen steka');
    } catch {
      return onLost();
    }
    if (!lost && !stopped) {
      listener.onHearing(true);
      // A connection that dies without a word would otherwise go unnoticed.
      const ping = setTimeout(
        () => current.query('').then(() => ping.refresh(), onLost),
        pingEvery,
      );
      timer = ping;
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  };
}
