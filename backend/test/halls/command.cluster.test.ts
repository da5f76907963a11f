import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {runSteka} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();
const halls = (...args: string[]) =>
  runSteka(['halls', ...args], server.environment);
const listed = async () => (await server.guest.call('halls')).items.length;
const overpass = fileURLToPath(new URL('files/overpass.json', import.meta.url));

test('the operator adds samples, previews, imports and exports beside a running server', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'steka-halls-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const file = join(folder, 'halls.csv');

  expect(await listed()).toBe(0);
  await halls('samples');
  const preview = await halls('import', overpass, '--dry-run');
  expect(preview.stdout).toMatch(
    /\+ Test Cue \(patras\)[^]+ODbL[^]+nothing was changed/,
  );
  expect(await listed()).toBe(137);

  expect(await halls('import', overpass)).toMatchObject({code: 0});
  expect(await listed()).toBe(2);

  const {stdout: csv} = await halls('export');
  await writeFile(file, `${csv};Νέα;Ατλαντίδα;;;38;23\r\n`);
  expect(await halls('import', file, '--language', 'el')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Γραμμή 4, Πόλη "Ατλαντίδα": .+\nΔεν έγινε εισαγωγή/,
    ),
  });

  const log = await (await server.moderator()).call('auditLog');
  expect(log.items).toMatchObject([
    {action: 'hallsImported', moderator: null, reason: 'overpass.json'},
  ]);
});
