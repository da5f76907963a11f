import fs from 'node:fs';
import {join} from 'node:path';
import {minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {openEmbedded} from '../../src/platform/database/embedded/open.ts';
import {startPglite} from '../../src/platform/database/embedded/pglite.ts';
import {newDatabase, runSteka, until} from '../support/index.ts';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function open() {
  const {environment, remove} = await newDatabase();
  const engine = await openEmbedded(environment.DATA_DIR!);
  onTestFinished(() => engine.close().finally(remove));
  await engine.db.execute(
    sql`create table scratch as select generate_series(1, 1000) as n`,
  );
  return {db: engine.db, folder: environment.DATA_DIR!, environment};
}

test('a commit ends only once its log is on the disk', async () => {
  const {environment, remove} = await newDatabase();
  const folder = join(environment.DATA_DIR!, 'database');
  const pglite = await startPglite(folder);
  onTestFinished(() => pglite.close().finally(remove));
  await pglite.exec('create table scratch (n int)');
  const logFolder = join(folder, 'pg_wal');
  const logFiles = fs
    .readdirSync(logFolder)
    .map(name => fs.statSync(join(logFolder, name)).ino);
  const synced: number[] = [];
  vi.spyOn(fs, 'fsyncSync').mockImplementation(
    file => void synced.push(fs.fstatSync(file).ino),
  );

  await pglite.transaction(async transaction => {
    await transaction.exec('insert into scratch values (0)');
    expect(synced).toEqual([]);
  });
  expect(synced).toHaveLength(1);
  expect(logFiles).toContain(synced[0]);
});

test('a second server on the same folder is refused, and harms nothing', async () => {
  const {db, folder, environment} = await open();
  const {code, stderr} = await runSteka(['serve'], {...environment, PORT: '0'});
  expect([code, stderr]).toEqual([
    1,
    expect.stringContaining(`already using the data folder ${folder}`),
  ]);
  await expect(openEmbedded(folder)).rejects.toThrow('already using');
  expect(await db.$count(sql`scratch`)).toBe(1000);
});

test('dead rows are vacuumed and the log is checkpointed, unasked', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const {db} = await open();
  const state = async () =>
    (
      await db.execute<{size: number; checkpoint: string}>(
        sql`select pg_relation_size('scratch') as size, checkpoint_lsn::text as checkpoint from pg_control_checkpoint()`,
      )
    ).rows[0]!;
  await db.execute(sql`delete from scratch`);
  const before = await state();
  expect(before.size).toBeGreaterThan(0);

  vi.advanceTimersByTime(minutes(1));
  await until(async () => (await state()).checkpoint !== before.checkpoint);
  expect((await state()).size).toBe(0);
});

test('the database’s thread keeps no answer, and so can give more than its heap holds', async () => {
  const {db} = await open();
  for (let megabytes = 0; megabytes < 160; megabytes += 10) {
    const {rows} = await db.execute(
      sql`select repeat('steka', 2000) from scratch`,
    );
    expect(rows).toHaveLength(1000);
  }
});
