import {once} from 'node:events';
import {createServer, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {apiBase, days} from '@steka/core';
import {sql} from 'drizzle-orm';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../../src/platform/settings.ts';
import {openStore, type Store} from '../../src/platform/store.ts';
import {
  newDatabase,
  newProfile,
  runSteka,
  startProcess,
  until,
} from '../support/index.ts';

const {environment, remove} = await newDatabase();
afterAll(remove);

async function start(more = {}) {
  const running = await startProcess({...environment, ...more});
  onTestFinished(async () => void (await running.stop()));
  return running;
}

async function inDatabase(run: (store: Store) => Promise<unknown>) {
  const store = await openStore(readSettings(environment), []);
  await run(store).finally(() => store.close());
}

test('after kill -9 during writes, every acknowledged write is there', async () => {
  await runSteka(['halls', 'samples'], environment);
  const first = await start();
  const hallId = (await first.guest.call('halls')).items[0]!.id;
  const post = {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    mode: 'pick',
    hallId,
    startAt: new Date(Date.now() + days(3)).toISOString(),
  } as const;
  const hosts = await Promise.all([1, 2, 3, 4].map(() => first.player()));
  const acknowledged: string[] = [];
  await Promise.allSettled(
    hosts.map(async host => {
      for (;;) {
        if (acknowledged.push((await host.call('postMatch', post)).id) === 30) {
          first.stop('SIGKILL');
        }
      }
    }),
  );
  await first.stop();

  const second = await start();
  expect(acknowledged.length).toBeGreaterThanOrEqual(30);
  for (const id of acknowledged) {
    expect((await hosts[0]!.at(second.url).call('match', {id})).state).toBe(
      'open',
    );
  }
});

test('SIGTERM finishes a request in flight, and the log holds nothing personal', async () => {
  const server = await start({LOG_LEVEL: 'debug'});
  const socket = await server.guest.socket();
  const profile = newProfile();
  const signUp = request(`${server.url}${apiBase}/accounts`, {
    method: 'POST',
    headers: {Expect: '100-continue'},
  });
  await once(signUp, 'continue');
  const ended = server.stop('SIGTERM');
  expect(await socket.closed()).toBe(1001);

  const [response] = await once(
    signUp.end(JSON.stringify(profile)),
    'response',
  );
  const {token} = JSON.parse(await text(response));
  const {code, stderr} = await ended;
  expect([response.statusCode, code]).toEqual([200, 0]);
  expect(stderr).toContain('/accounts');
  expect(
    [token, profile.email, profile.password].filter(secret =>
      stderr.includes(secret),
    ),
  ).toEqual([]);
});

test('a fault is logged and sent to Sentry without the player’s data', async () => {
  const reports: string[] = [];
  const sentry = createServer(async (report, response) => {
    reports.push(await text(report));
    response.end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void sentry.close());
  await once(sentry, 'listening');
  await inDatabase(({db}) =>
    db.execute(
      sql`alter table players add constraint made_up_fault check (display_name <> 'Faulty')`,
    ),
  );
  const server = await start({
    SENTRY_DSN: `http://key@127.0.0.1:${(sentry.address() as AddressInfo).port}/1`,
  });

  const profile = newProfile({displayName: 'Faulty'});
  expect(await server.guest.refusal('signUp', profile)).toMatchObject({
    status: 500,
    code: 'serverError',
  });
  const report = await until(() =>
    reports.find(one => one.includes('made_up_fault')),
  );
  const {stderr} = await server.stop('SIGTERM');
  expect(stderr).toContain('made_up_fault');
  expect(report + stderr).not.toMatch(/Faulty|@example|argon2/);
});

test('`staff add` makes a moderator whom players cannot find, or promotes a player', async () => {
  const add = (email: string, input: string) =>
    runSteka(['staff', 'add', email], environment, input);
  expect(await add('chief@example.com', 'short\n')).toMatchObject({
    code: 1,
    stderr: 'Password: Use at least 8 characters.\n',
  });
  expect((await add('Chief@example.com', 'a long password\n')).code).toBe(0);
  expect(
    (await add('chief@example.com', 'not the password\n')).stdout,
  ).toContain('The password is unchanged');

  const server = await start();
  const {player} = await server.guest.call('signIn', {
    email: 'chief@example.com',
    password: 'a long password',
  });
  expect(player.role).toBe('moderator');
  expect(
    (
      await (
        await server.player()
      ).call('searchPlayers', {q: player.displayName})
    ).items,
  ).toEqual([]);
});

test('a port in use stops the start with a message that names PORT', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  const PORT = String((holder.address() as AddressInfo).port);
  expect(await runSteka(['serve'], {...environment, PORT})).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`^PORT ${PORT} is in use`),
  });
});

test('an older server refuses a newer database', async () => {
  await inDatabase(({db}) =>
    db.execute(
      sql`insert into migrations.applied values (${Number.MAX_SAFE_INTEGER})`,
    ),
  );
  await expect(inDatabase(async () => {})).rejects.toThrow(
    'newer version of Steka',
  );
});
