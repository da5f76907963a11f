import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout as wait} from 'node:timers/promises';
import type {Api} from '@steka/core';
import {expect} from 'vitest';
import {
  Client,
  freePort,
  startProcess,
  until,
  type Player,
  type TestSocket,
} from '../support/index.ts';
import {startMailServer} from '../support/mailServer.ts';
import {openFaultyDatabase, type FaultyDatabase} from './faultyDatabase.ts';

const patience = 120_000;

export const pick = <Item>(items: Item[]) => items[randomInt(items.length)]!;

export interface Caller {
  token?: string;
}

/** Real processes on a database and a mail server of their own, with clients that behave as the app does. */
export async function startFaultyCluster() {
  const database = await openFaultyDatabase();
  const mails = await startMailServer();
  const ports = await Promise.all(
    Array.from({length: database.processCount}, freePort),
  );
  const urls = ports.map(port => `http://127.0.0.1:${port}`);
  // A start fails while the database is away, and pm2 would try again.
  const start = (port: number) =>
    until(
      () =>
        startProcess({
          ...database.environment,
          SMTP_URL: mails.url,
          PORT: `${port}`,
        }).catch(() => null),
      'a process to start',
      patience,
    );
  const processes = await Promise.all(ports.map(start));
  const counts = {kills: 0, restarts: 0, retries: 0};
  const serverErrors: string[] = [];
  let closed = false;

  async function killOverAndOver(at: number, times: number) {
    for (let kill = 0; kill < times; kill++) {
      await wait(randomInt(300, 2500));
      await processes[at]!.stop('SIGKILL');
      counts.kills++;
      processes[at] = await start(ports[at]!);
    }
  }

  async function crashDatabase(
    postgres: NonNullable<FaultyDatabase['server']>,
    kills: number,
  ) {
    const every = Math.min(kills, 10);
    for (let after = every; after < kills * 2; after += every) {
      await until(() => counts.kills >= after, 'the next kill', patience);
      await wait(randomInt(1000));
      await postgres.stop();
      await wait(randomInt(200, 1000));
      await postgres.start();
      counts.restarts++;
    }
  }

  /** Repeats a call with one idempotency key, on any process, until it is done or refused. */
  function call<Name extends keyof Api>(
    caller: Caller,
    name: Name,
    input: object,
  ) {
    const headers = {'Idempotency-Key': randomUUID()};
    return until(
      async () => {
        const answer = await new Client(pick(urls), caller.token)
          .attempt(name, input, headers)
          .catch((error: Error) => {
            // This is how fetch reports a lost connection.
            if (!(error instanceof TypeError)) {
              throw error;
            }
          });
        if (answer && answer.status < 500) {
          return answer;
        }
        if (answer && answer.status !== 503) {
          serverErrors.push(`${name}: ${answer.status}`);
        }
        counts.retries++;
        await wait(30);
      },
      name,
      patience,
    );
  }

  return {
    urls,
    counts,
    serverErrors,
    mails,

    /** Ends with everything running again. */
    breakThings: (kills: number) =>
      Promise.all([
        ...ports.map((_, at) => killOverAndOver(at, kills)),
        database.server && crashDatabase(database.server, kills),
      ]),

    call,

    async mustDo<Name extends keyof Api>(
      caller: Caller,
      name: Name,
      input: object,
    ) {
      const answer = await call(caller, name, input);
      expect(answer, `${name} ${JSON.stringify(answer.body)}`).toMatchObject({
        status: 200,
      });
      return answer;
    },

    /** Repeats a statement until the database has answered it. */
    query: (text: string) =>
      until(() => database.query(text).catch(() => null), text, patience),

    /** Keeps a socket open to one process, and gives what it has heard, or null while it is down. */
    listen(player: Player, url: string) {
      let socket: TestSocket | undefined;
      const isOpen = () => socket?.raw.readyState === WebSocket.OPEN;
      void (async () => {
        while (!closed) {
          if (!isOpen()) {
            socket = await player
              .at(url)
              .socket()
              .catch(() => undefined);
          }
          await wait(200);
        }
      })();
      return () => (isOpen() ? socket!.events : null);
    },

    async close() {
      closed = true;
      await Promise.all(processes.map(each => each.stop()));
      await Promise.all([database.remove(), mails.close()]);
    },
  };
}

export type FaultyCluster = Awaited<ReturnType<typeof startFaultyCluster>>;
