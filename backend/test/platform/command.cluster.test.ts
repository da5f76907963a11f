import {once} from 'node:events';
import {createServer, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {apiBase} from '@steka/core';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {
  newDatabase,
  newProfile,
  runSql,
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
  await runSql(
    environment.DATABASE_URL!,
    `alter table players add constraint made_up_fault check (display_name <> 'Faulty')`,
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

test('`staff add` refuses a suspended account, and `staff password` sets only a moderator’s password', async () => {
  const password = 'another made-up password';
  const staff = (action: string, email: string) =>
    runSteka(['staff', action, email], environment, `${password}\n`);
  const server = await start();
  const [chief, pest] = [await server.player(), await server.player()];
  await staff('add', chief.email);
  const session = await chief.signInAgain();
  await session.call('suspendPlayer', {id: pest.id, reason: 'Abuse'});

  const [added, refused, changed] = await Promise.all([
    staff('add', pest.email),
    staff('password', pest.email),
    staff('password', chief.email),
  ]);
  expect([added.code, refused.code, changed.code]).toEqual([1, 1, 0]);
  expect(added.stderr).toContain('is suspended');
  expect(refused.stderr).toContain('is not a moderator');
  expect(await (await pest.signInAgain()).call('me')).toMatchObject({
    role: 'player',
  });
  expect((await chief.signInAgain(password)).id).toBe(chief.id);
  await until(async () => (await session.attempt('me')).status === 401);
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
