import {randomUUID} from 'node:crypto';
import {socketClose} from '@steka/core';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {sendNotices} from '../../src/notices/send.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {openStore, type Store} from '../../src/platform/store.ts';
import {
  newProfile,
  runSql,
  runSteka,
  startPostgres,
  startProcess,
  until,
  type ServerProcess,
} from '../support/index.ts';

// A database server of its own, since one test stops it.
const postgres = await startPostgres();
const environment = {DATABASE_URL: postgres.url};
const started: ServerProcess[] = [];
let one: ServerProcess;
let two: ServerProcess;
let store: Store;

async function start() {
  const running = await startProcess(environment);
  started.push(running);
  return running;
}

beforeAll(async () => {
  [one, two, store] = await Promise.all([
    start(),
    start(),
    openStore(readSettings(environment), []),
  ]);
});
afterAll(async () => {
  await Promise.all([...started.map(({stop}) => stop()), store?.close()]);
  await postgres.remove();
});

test('processes that start at once on an empty database migrate it once, with no sample halls', async () => {
  expect((await one.guest.call('cities')).items).toHaveLength(50);
  expect((await two.guest.call('halls')).items).toEqual([]);
});

test('a notice and a signal far over the size of one NOTIFY reach the other processes', async () => {
  const ana = await one.player();
  const sockets = [await ana.socket(), await ana.at(two.url).socket()];
  await store.transaction(async tx => {
    tx.publish({
      kind: 'refresh',
      playerIds: [...Array.from({length: 2000}, () => randomUUID()), ana.id],
    });
    sendNotices(tx, [
      {
        playerId: ana.id,
        kind: 'verifiedEarned',
        matchId: null,
        actorId: null,
        detail: null,
      },
    ]);
  });
  for (const socket of sockets) {
    await socket.next('refresh');
    expect((await socket.next('notice')).notice.kind).toBe('verifiedEarned');
  }
});

test('a promotion, its end and a sign-out count in the other process too', async () => {
  const ana = (await one.player()).at(two.url);
  const socket = await ana.socket();
  expect((await ana.refusal('staffQueues')).status).toBe(403);
  await runSteka(['staff', 'add', ana.email], environment);
  await until(async () => (await ana.attempt('staffQueues')).status === 200);

  await runSteka(['staff', 'remove', ana.email], environment);
  await until(async () => (await ana.attempt('staffQueues')).status === 403);

  await ana.at(one.url).call('signOut');
  expect(await socket.closed()).toBe(socketClose.signedOut);
  expect((await ana.refusal('myNotices')).status).toBe(401);
});

test('an Idempotency-Key and the limit on guesses hold across processes', async () => {
  const profile = newProfile();
  const [first, second] = await Promise.all(
    [one, two].map(({guest}) =>
      guest.call('signUp', profile, {'Idempotency-Key': 'k'}),
    ),
  );
  expect(second).toEqual(first);

  const guesses = await Promise.all(
    Array.from({length: 14}, (_, at) =>
      (at % 2 ? one : two).guest.refusal('signIn', {
        email: profile.email,
        password: 'guess',
      }),
    ),
  );
  expect(guesses.filter(({status}) => status === 429)).toHaveLength(4);
});

test('the limit on sockets holds across processes, and a killed one’s places come free', async () => {
  const doomed = await start();
  const ana = await one.player();
  await Promise.all(
    Array.from({length: 20}, () => ana.at(doomed.url).socket()),
  );
  await expect(ana.socket()).rejects.toThrow(String(socketClose.overLimit));
  await doomed.stop('SIGKILL');
  await until(() => ana.socket().catch(() => null));
});

test('with the database away the API answers 503, then recovers and catches up', async () => {
  const [ana, ben] = [await one.player(), await one.player()];
  const [staying, leaving] = [await ana.socket(), await ben.socket()];
  // No signal tells of this, as if it had been sent while the process was not listening.
  await runSql(
    postgres.url,
    `delete from sessions where player_id = '${ben.id}'`,
  );

  await postgres.stop();
  for (let round = 0; round < 15; round++) {
    const answers = [
      await one.guest.refusal('health'),
      await ana.refusal('feed'),
      await ana.refusal('editProfile'),
      await two.guest.refusal('signUp', newProfile()),
    ];
    expect(answers.map(({status}) => status)).toEqual([503, 503, 503, 503]);
  }

  await postgres.start();
  await staying.next('refresh');
  expect(await leaving.closed()).toBe(socketClose.signedOut);
  expect((await ben.refusal('myNotices')).status).toBe(401);
  expect(
    (await ana.at(two.url).call('editProfile', {category: 'A'})).category,
  ).toBe('A');
  expect(one.output.stderr + two.output.stderr).not.toContain('"level":50');
});
