import fs from 'node:fs';
import {join} from 'node:path';
import {days, minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {afterEach, expect, test, vi} from 'vitest';
import {backUpIfDue} from '../../src/backup/nightly.ts';
import {openEmbedded} from '../../src/platform/database/embedded/open.ts';
import {reachServer} from '../../src/platform/database/embedded/relay.ts';
import {isDatabaseAway, rootCause} from '../../src/platform/database/errors.ts';
import {gamesOn} from '../support/games.ts';
import {runSteka, testPassword, until} from '../support/index.ts';
import {temporaryFolder} from '../support/databases.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({settings: {TRUST_PROXY: '1'}});
const games = gamesOn(server);
const from = (address: string) => ({'X-Forwarded-For': address});
const fillDisk = () =>
  vi.spyOn(fs, 'statfsSync').mockReturnValue({bavail: 100, bsize: 4096});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test('on a full disk, writes and health say so, reads go on, and it recovers by itself', async () => {
  const host = await server.player();
  const terms = await games.terms();
  const full = fillDisk();
  const refusal = {status: 503, code: 'diskFull'};
  expect(await host.refusal('postMatch', terms)).toMatchObject(refusal);
  expect(await server.guest.refusal('health')).toMatchObject(refusal);
  expect((await host.call('myMatches')).items).toEqual([]);
  const folder = temporaryFolder();
  await expect(openEmbedded(folder)).rejects.toThrow(`${folder} is full`);
  fs.rmSync(folder, {recursive: true});

  full.mockRestore();
  expect(await server.guest.call('health')).toEqual({status: 'ok'});
  expect(await host.call('postMatch', terms)).toMatchObject({state: 'open'});
});

test('a statement that never ends freezes nothing else, and the database is restarted with its data', async () => {
  const host = await server.player();
  const {id} = await games.post(host);
  const timeouts = vi.spyOn(globalThis, 'setTimeout');
  let watchdog: (() => void) | undefined;
  const stuck = server.store.transaction(async ({db}) => {
    timeouts.mockClear();
    const looping = db.execute(sql`do $$ begin loop end loop; end $$`).then();
    [watchdog] = await until(() =>
      timeouts.mock.calls.find(([run]) =>
        String(run).includes('stream.destroy'),
      ),
    );
    await looping;
  });
  const failure = stuck.catch(isDatabaseAway);
  await until(() => watchdog);
  expect((await server.guest.call('cities')).items).not.toEqual([]);
  watchdog();
  expect(await failure).toBe(true);
  expect(await host.call('match', {id})).toMatchObject({state: 'open'});
});

test('the operator’s commands work beside the running server, which hears of their changes', async () => {
  const {environment} = server;
  const inData = (name: string) => join(environment.DATA_DIR, name);
  expect(fs.statSync(inData('commands.sock')).mode & 0o777).toBe(0o600);
  const player = await server.player();
  expect((await player.refusal('staffQueues')).status).toBe(403);
  fs.writeFileSync(
    inData('halls.csv'),
    'name,city,lat,lng\nImported Hall,Kos,36.89,27.29\n',
  );
  const run = (...args: string[]) => runSteka(args, environment);
  const ran = await Promise.all([
    run('staff', 'add', player.email),
    run('halls', 'import', inData('halls.csv')),
    run('backup', inData('now.gz')),
  ]);
  expect(ran).toMatchObject(Array(3).fill({code: 0, stderr: ''}));
  expect((await player.attempt('staffQueues')).status).toBe(200);
  expect((await player.call('halls', {cityId: 'kos'})).items).toMatchObject([
    {name: 'Imported Hall'},
  ]);
  expect(await run('restore', '--replace', inData('now.gz'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Stop it first'),
  });
});

test('a backup is taken once a day, and the last seven are kept', async () => {
  const folder = join(server.environment.DATA_DIR, 'backups');
  const taken = new Set<string>();
  for (let halfDays = 0; halfDays < 17; halfDays++) {
    await backUpIfDue(server.store);
    fs.readdirSync(folder).forEach(name => taken.add(name));
    server.jump(days(0.5));
  }
  expect(taken.size).toBe(9);
  expect(fs.readdirSync(folder)).toEqual([...taken].slice(-7));
});

test('a guest who loops a read is refused, and nobody else is', async () => {
  server.jump(minutes(1));
  const loop = from('203.0.113.7');
  const statuses = [];
  for (let tries = 0; tries < 601; tries++) {
    statuses.push(
      (await server.guest.attempt('halls', {cityId: 'kos'}, loop)).status,
    );
  }
  expect(statuses.slice(-2)).toEqual([200, 429]);
  expect((await server.guest.attempt('feed')).status).toBe(200);
  server.jump(minutes(1));
  expect((await server.guest.attempt('halls', {}, loop)).status).toBe(200);
});

test('strangers’ guesses from many addresses do not lock the owner out where they signed in before', async () => {
  const {email} = await server.player();
  const signIn = (password: string, address: string) =>
    server.guest.attempt('signIn', {email, password}, from(address));
  await signIn(testPassword, '203.0.113.9');
  await Promise.all(
    Array.from({length: 100}, (_, network) =>
      signIn('a wrong guess', `2001:db8:1:${network}::1`),
    ),
  );
  expect((await signIn(testPassword, '2001:db8:1:999::1')).status).toBe(429);
  expect((await signIn(testPassword, '203.0.113.9')).status).toBe(200);
});

test('the feed lists nothing that is past, though the timers are behind', async () => {
  const {hallId} = await games.post(await server.player());
  const full = fillDisk();
  server.jump(days(2));
  expect((await server.guest.call('feed', {hallId})).items).toEqual([]);
  full.mockRestore();
});

test('statements that are sent together are answered in turn, though one fails, also through the server', async () => {
  const relayed = await reachServer(server.environment.DATA_DIR);
  for (const engine of [server.store.engine, relayed]) {
    let answers;
    const transaction = engine.transaction(async db => {
      answers = await Promise.all(
        ['select 1 as n', 'select 2 as n', 'select 1 / 0', 'select 4'].map(
          text =>
            db.execute(sql.raw(text)).then(
              ({rows}) => rows[0]!.n,
              error => rootCause(error).code,
            ),
        ),
      );
    });
    await expect(transaction).rejects.toThrow();
    expect(answers).toEqual([1, 2, '22012', '25P02']);
    expect((await engine.db.execute(sql`select 5 as n`)).rows).toEqual([
      {n: 5},
    ]);
  }
});
