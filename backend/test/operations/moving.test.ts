import fs from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../../src/platform/settings.ts';
import {openEngine} from '../../src/platform/store.ts';
import {
  newDatabase,
  runSql,
  runSteka,
  startTestServer,
  temporaryFolder,
} from '../support/index.ts';
import {contentsOf} from './contents.ts';

const [fixture] = fs.globSync(
  join(import.meta.dirname, '../fixtures/release-*'),
);

function scratch() {
  const folder = temporaryFolder();
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}

async function emptyPostgres() {
  const {environment, remove} = await newDatabase({empty: true});
  onTestFinished(remove);
  return environment;
}

async function steka(environment: Record<string, string>, ...args: string[]) {
  expect(await runSteka(args, environment)).toMatchObject({
    code: 0,
    stderr: '',
  });
}

async function contentsAt(environment: Record<string, string>) {
  const engine = await openEngine(readSettings(environment));
  return contentsOf(engine.db).finally(() => engine.close());
}

test('the commands move an embedded database to PostgreSQL', async () => {
  const folder = scratch();
  const file = join(folder, 'move.jsonl.gz');
  const embedded = {DATA_DIR: join(folder, 'data')};
  const postgres = await emptyPostgres();

  await steka(embedded, 'restore', fixture!);
  await steka(embedded, 'backup', file);
  await steka(postgres, 'restore', file);

  const moved = await contentsAt(postgres);
  expect(moved.matches!.length).toBeGreaterThan(20);
  expect(moved).toEqual(await contentsAt(embedded));
});

test('a backup taken during writes is of one moment', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const file = join(scratch(), 'live.jsonl.gz');

  // Each of these makes a player and a session in one transaction.
  let writing = true;
  const writer = (async () => {
    for (let count = 0; writing && count < 500; count++) {
      await server.player();
    }
  })();
  await server.player();
  await steka(server.environment, 'backup', file).finally(
    () => (writing = false),
  );
  await writer;

  const copy = await emptyPostgres();
  await steka(copy, 'restore', file);
  const [{players, sessions}] = await runSql(
    copy.DATABASE_URL!,
    'select (select count(*)::int from players) as players, (select count(*)::int from sessions) as sessions',
  );
  expect(players).toBeGreaterThan(0);
  expect(sessions).toBe(players);

  expect(
    await runSteka(['restore', '--replace', file], server.environment),
  ).toMatchObject({code: 1, stderr: expect.stringContaining('Stop it first')});
});

test('a wrong path is named, and no data folder is made for it', async () => {
  const DATA_DIR = join(scratch(), 'typo');
  const backup = await runSteka(['backup'], {DATA_DIR});
  const restore = await runSteka(['restore', 'missing.gz'], {DATA_DIR});
  expect(backup).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(DATA_DIR),
  });
  expect(restore).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missing.gz'),
  });
  expect(fs.existsSync(DATA_DIR)).toBe(false);
});
