import {days, toIso} from '@steka/core';
import {sql} from 'drizzle-orm';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {addSampleHalls} from '../../src/halls/seed.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {openStore} from '../../src/platform/store.ts';
import {features} from '../../src/features.ts';
import {newDatabase, startProcess} from '../support/index.ts';

const {environment, remove} = await newDatabase();
afterAll(remove);

const open = () => openStore(readSettings(environment), features);

async function start() {
  const running = await startProcess(environment);
  onTestFinished(async () => void (await running.stop()));
  return running;
}

test('after kill -9 during writes, every acknowledged write is there', async () => {
  const store = await open();
  await addSampleHalls(store.db);
  await store.close();
  const first = await start();
  const hallId = (await first.guest.call('halls')).items[0]!.id;
  const post = {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    mode: 'pick',
    hallId,
    startAt: toIso(Date.now() + days(3)),
  } as const;
  const hosts = await Promise.all([1, 2, 3, 4].map(() => first.player()));
  const acknowledged: string[] = [];
  await Promise.allSettled(
    hosts.map(async host => {
      for (let day = 4; ; day++) {
        const startAt = toIso(Date.now() + days(day));
        const {id} = await host.call('postMatch', {...post, startAt});
        if (acknowledged.push(id) === 30) {
          first.stop('SIGKILL');
        }
      }
    }),
  );
  await first.stop();

  const second = await start();
  const host = hosts[0]!.at(second.url);
  expect(acknowledged.length).toBeGreaterThanOrEqual(30);
  for (const id of acknowledged) {
    expect((await host.call('match', {id})).state).toBe('open');
  }
  await host.call('postMatch', post);
  expect(await second.stop('SIGTERM')).toMatchObject({code: 0, stderr: ''});
});

test('an older server refuses a newer database', async () => {
  const store = await open();
  await store.db.execute(
    sql`insert into migrations.applied values (${Number.MAX_SAFE_INTEGER})`,
  );
  await store.close();
  await expect(open()).rejects.toThrow('newer version of Steka');
});
