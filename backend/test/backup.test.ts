import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {noHandicap, recordRulesVersion} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {restoreBackup} from '../src/backup/restore.ts';
import {writeBackup} from '../src/backup/write.ts';
import type {Engine} from '../src/platform/database/engine.ts';
import {knownMigrations} from '../src/platform/database/migrate.ts';
import {readSettings} from '../src/platform/settings.ts';
import {openEngine} from '../src/platform/store.ts';
import {startServer} from '../src/server.ts';
import {matches, notices, records} from '../src/tables/index.ts';
import {contentsOf} from './operations/contents.ts';
import {Client, newDatabase, temporaryFolder} from './support/index.ts';

const fixtures = join(import.meta.dirname, 'fixtures');
const releases = fs.globSync('release-*.jsonl.gz', {cwd: fixtures}).sort();
const folder = temporaryFolder();
let database: Awaited<ReturnType<typeof newDatabase>>;
const settings = () => readSettings({PORT: '0', ...database.environment});

beforeAll(async () => {
  database = await newDatabase();
});
afterAll(async () => {
  await database.remove();
  fs.rmSync(folder, {recursive: true});
});

test.each(releases)('the data of %s opens and can be played on', async name => {
  const engine = await openEngine(settings());
  const {createdAt} = await restoreBackup(engine, join(fixtures, name), {
    replace: true,
  }).finally(() => engine.close());
  const server = await startServer({
    settings: settings(),
    clock: () => Date.parse(createdAt),
  });
  try {
    const {token, player} = await new Client(server.url).call('signIn', {
      email: 'nikos@demo.example',
      password: 'made-up-world',
    });
    const nikos = new Client(server.url, token);
    const played = async () =>
      (await nikos.call('player', {id: player.id})).reliability.completed;
    const before = await played();
    expect(before).toBeGreaterThan(0);

    await server.runDueWork();
    expect(
      await server.store.db
        .selectDistinct({version: records.rulesVersion})
        .from(records),
    ).toEqual([{version: recordRulesVersion}]);
    expect(await played()).toBe(before);

    const {awaiting} = await nikos.call('mySummary');
    const {id, result} = awaiting.find(match => match.result)!;
    await nikos.call('confirmResult', {id, version: result!.version});
    expect(await played()).toBe(before + 1);
    const {items} = await nikos.call('feed');
    expect(items[0]).toMatchObject({live: true});
    // A target in words stays words, even where it reads like a handicap.
    expect(
      items.find(({targetText}) => targetText === 'Race to 9, I give 3'),
    ).toMatchObject({targetKind: 'custom', ...noHandicap});
  } finally {
    await server.close();
  }
});

test('posts at halls that were retired under 0.1.0 end, and their players are told', async () => {
  const file = join(temporaryFolder(), 'retired.jsonl.gz');
  onTestFinished(() => fs.rmSync(dirname(file), {recursive: true}));
  const released = fs.readFileSync(join(fixtures, 'release-0.1.0.jsonl.gz'));
  fs.writeFileSync(
    file,
    gzipSync(
      gunzipSync(released)
        .toString()
        .replaceAll('"sample","false"]', '"sample","true"]'),
    ),
  );
  const engine = await openEngine(settings());
  const {createdAt} = await restoreBackup(engine, file, {replace: true});
  const posts = await engine.db.$count(matches, eq(matches.state, 'open'));
  await engine.close();
  const server = await startServer({
    settings: settings(),
    clock: () => Date.parse(createdAt),
  });
  onTestFinished(() => server.close());
  await server.runDueWork();

  const {db} = server.store;
  expect(posts).toBeGreaterThan(0);
  expect(await db.$count(matches, eq(matches.ending, 'hallRetired'))).toBe(
    posts,
  );
  expect(
    await db.$count(notices, eq(notices.kind, 'postHallRetired')),
  ).toBeGreaterThanOrEqual(posts);
  expect(
    await db.$count(notices, eq(notices.kind, 'matchHallRetired')),
  ).toBeGreaterThan(0);
});

describe('a backup', () => {
  const file = join(folder, 'whole.jsonl.gz');
  let engine: Engine;
  let contents: Record<string, string[]>;

  beforeAll(async () => {
    engine = await openEngine(settings());
    await restoreBackup(engine, join(fixtures, releases.at(-1)!), {
      replace: true,
    });
    const awkward = 'Ωμέγα 🎱 "\'\\ \n\r\t \u2028\u2029 $1 null';
    await engine.db.execute(
      sql`update halls set address = ${awkward}, price_text = '', lat = 0.1::float8 + 0.2, links = 'null'`,
    );
    await engine.db.execute(
      sql`insert into rate_counts select 'key' || n, n, 9007199254740993 from generate_series(1, 2500) n`,
    );
    contents = await contentsOf(engine.db);
    await writeBackup(engine, file, 0);
  });
  afterAll(() => engine.close());

  test('restores every value exactly', async () => {
    await engine.db.execute(`update players set display_name = 'Changed'`);
    await restoreBackup(engine, file, {replace: true});
    expect(await contentsOf(engine.db)).toEqual(contents);
  });

  test('is for its owner alone, and never takes the place of a file', async () => {
    expect(fs.statSync(file).mode & 0o777).toBe(0o600);
    await expect(writeBackup(engine, file, 0)).rejects.toThrow(
      'already exists',
    );
    await expect(
      writeBackup(engine, join(folder, 'no/such'), 0),
    ).rejects.toThrow('No backup was made');
    expect(fs.readdirSync(folder)).toEqual(['whole.jsonl.gz']);
  });

  test('does not overwrite data unasked', async () => {
    await expect(restoreBackup(engine, file)).rejects.toThrow('--replace');
    expect(await contentsOf(engine.db)).toEqual(contents);
  });

  const edited = (from: RegExp, to: string) => (bytes: Buffer) =>
    gzipSync(gunzipSync(bytes).toString().replace(from, to));

  test.each([
    [
      'cut in half',
      (bytes: Buffer) => bytes.subarray(0, bytes.length / 2),
      'cut off',
    ],
    [
      'without its last byte',
      (bytes: Buffer) => bytes.subarray(0, -1),
      'cut off',
    ],
    ['emptied', () => '', 'cut off'],
    ['of something else', () => 'name,city\n', 'not a Steka backup'],
    ['without its ending', edited(/\{"rows".*\n$/, ''), 'cut off'],
    ['with a row missing', edited(/\["key7",.*\n/, ''), 'damaged'],
    [
      'in a newer format',
      edited(/"version":1/, '"version":2'),
      'newer version',
    ],
    [
      'of a newer schema',
      edited(/"level":\d+/, '"level":999'),
      'newer version',
    ],
    [
      'with a strange column',
      edited(/"name_el"/, '"name_fr"'),
      'cities.name_fr',
    ],
    [
      'with a broken reference',
      edited(/\["athens",/, '["atlantis",'),
      'foreign key',
    ],
  ])('%s is refused, and changes nothing', async (_, spoil, message) => {
    const spoilt = join(folder, 'spoilt');
    fs.writeFileSync(spoilt, spoil(fs.readFileSync(file)));
    await expect(
      restoreBackup(engine, spoilt, {replace: true}),
    ).rejects.toThrow(message);
    expect(await contentsOf(engine.db)).toEqual(contents);
  });

  test('goes through the migrations that came after it', async () => {
    const later = {
      sql: [
        'alter table cities rename column name_en to english_name',
        'update cities set english_name = upper(english_name)',
      ],
      folderMillis: Number.MAX_SAFE_INTEGER,
      hash: '',
      bps: true,
    };
    const migrations = [...knownMigrations(), later];
    await restoreBackup(engine, file, {replace: true, migrations});
    const {rows} = await engine.db.execute(
      `select english_name from cities where id = 'athens'`,
    );
    expect(rows).toEqual([{english_name: 'ATHENS'}]);
  });
});
