import {spawn, spawnSync} from 'node:child_process';
import cluster from 'node:cluster';
import {once} from 'node:events';
import fs from 'node:fs';
import {join} from 'node:path';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {
  Client,
  temporaryFolder,
  until,
} from '../../backend/test/support/index.ts';
import manifest from '../../package.json' with {type: 'json'};
import {emailOf, password} from '../demo/cast.ts';
import {root} from '../runtime.js';
import {bundleServer} from '../setup/bundle.ts';

const folder = temporaryFolder();
afterAll(() => fs.rmSync(folder, {recursive: true}));

const steka = (args: string[], input = '') =>
  spawnSync('npm', ['--prefix', root, 'run', '-s', 'steka', '--', ...args], {
    cwd: folder,
    env: {...process.env, DATA_DIR: join(folder, 'data')},
    encoding: 'utf8',
    input,
  });

/** Gives the process, what it has printed, and the address that it serves. */
async function serve([program, ...args]: string[], env: object) {
  const child = spawn(program!, args, {
    cwd: root,
    env: {...process.env, PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  let printed = '';
  child.stdout.on('data', text => (printed += text));
  await until(
    () => child.exitCode !== null || printed.includes('http:'),
    'the address',
    110_000,
  );
  return {
    child,
    printed,
    output: () => printed,
    url: /http:\S+/.exec(printed)![0],
  };
}

test('standard input and output belong to the command', () => {
  expect(steka(['screen'], 'good game\nmalakas\n')).toMatchObject({
    status: 0,
    stdout: 'ok\nrefused\n',
  });
});

test("file names are the caller's, and the exit code is the command's", () => {
  expect(steka(['halls', 'export', 'halls.csv']).status).toBe(0);
  expect(fs.readFileSync(join(folder, 'halls.csv'), 'utf8')).toContain(
    'Sample Hall',
  );
  expect(steka(['restore', 'missing.gz']).status).toBe(1);
});

test('`npm start` serves the data folder, and stops once npm is killed', async () => {
  const {child, url} = await serve(['npm', 'start', '-s'], {
    DATA_DIR: join(folder, 'data'),
  });
  expect((await new Client(url).call('halls')).items).toHaveLength(137);
  child.kill('SIGKILL');
  await once(child.stdout, 'close');
  await expect(fetch(url)).rejects.toThrow('fetch failed');
});

test.each([['scripts/launch.js', 'steka'], [manifest.bin.steka]])(
  "as a cluster's worker, %s serves on the shared port, and exits once stopped or unable to start",
  async (script, ...args) => {
    cluster.setupPrimary({
      exec: join(root, script),
      args: [...args, 'serve'],
      execArgv: [],
      silent: true,
    });
    const start = (PORT: string) => {
      const worker = cluster.fork({PORT, DATA_DIR: join(folder, 'data')});
      onTestFinished(() => void worker.process.kill('SIGKILL'));
      return worker;
    };
    const worker = start('0');
    let port = 0;
    worker.on('listening', address => (port = address.port));
    await until(() => port > 0, 'the shared port', 110_000);
    expect((await fetch(`http://127.0.0.1:${port}`)).status).toBe(200);
    worker.process.kill('SIGTERM');
    expect(await once(worker, 'exit')).toEqual([0, null]);
    expect(await once(start('no port'), 'exit')).toEqual([1, null]);
  },
);

test('the demo is lively, leaves real data alone, and is gone once npm is killed', async () => {
  const [TMPDIR, DATA_DIR] = [join(folder, 'tmp'), join(folder, 'real')];
  fs.mkdirSync(TMPDIR);
  const {child, printed, output, url} = await serve(
    ['npm', 'run', '-s', 'demo'],
    {
      TMPDIR,
      DATA_DIR,
      DATABASE_URL: 'postgres://127.0.0.1:1/real',
    },
  );
  const signIn = async (name: string) => {
    expect(printed).toContain(emailOf(name));
    const {token} = await new Client(url).call('signIn', {
      email: emailOf(name),
      password,
    });
    return new Client(url, token);
  };
  const {items} = await new Client(url).call('feed');
  expect(items[0]!.live).toBe(true);
  expect(
    items.filter(({host}) => !host.displayName.endsWith('(demo)')),
  ).toEqual([]);
  expect(await (await signIn('nikos')).call('mySummary')).toMatchObject({
    requests: 4,
    awaiting: [{awaiting: {kind: 'result'}}, {awaiting: {kind: 'report'}}],
  });
  expect(await (await signIn('moderator')).call('staffQueues')).toEqual({
    cases: 2,
    reports: 1,
    corrections: 1,
  });

  const [, mailbox] = await until(() => /mail lands at (\S+)/.exec(output()));
  const read = async (path: string) => (await fetch(mailbox + path)).text();
  const [, link] = await until(async () =>
    /href="([^"]+)"><small>[^<]+ to alex@[^<]+<.small><b>Verify/.exec(
      await read('/'),
    ),
  );
  const [, token] = /\/verify\/([\w-]+)/.exec(await read(link!))!;
  await new Client(url).call('verifyEmail', {token: token!});

  child.kill('SIGKILL');
  await once(child.stdout, 'close');
  expect(fs.globSync('steka-*', {cwd: TMPDIR})).toEqual([]);
  expect(fs.existsSync(DATA_DIR)).toBe(false);
});

test('the packed files serve the API and both pages with only the listed dependencies', async () => {
  const modules = join(folder, 'node_modules');
  const installed = join(modules, 'steka');
  for (const path of fs.globSync(
    [...manifest.files, manifest.bin.steka, 'package.json'],
    {cwd: root},
  )) {
    fs.cpSync(join(root, path), join(installed, path), {recursive: true});
  }
  await bundleServer(join(installed, 'backend/dist'));
  for (const name of Object.keys(manifest.dependencies)) {
    fs.mkdirSync(join(modules, name, '..'), {recursive: true});
    fs.symlinkSync(join(root, 'node_modules', name), join(modules, name));
  }

  const {child, url} = await serve(
    [join(installed, manifest.bin.steka), 'serve'],
    {
      DATA_DIR: join(folder, 'data'),
    },
  );
  expect((await new Client(url).call('halls')).items).toHaveLength(137);
  for (const page of ['/', '/staff']) {
    const script = /<script[^>]+src="([^"]+)"/.exec(
      await (await fetch(url + page)).text(),
    )![1]!;
    expect((await fetch(url + script)).headers.get('Content-Type')).toContain(
      'javascript',
    );
  }
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});
