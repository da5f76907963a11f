// Plain JavaScript that runs on Node 20, because it is what gets the project onto Node 24.
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, rmSync, writeFileSync} from 'node:fs';
import {constants} from 'node:os';
import {delimiter, dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

const nodeMajor = 24;
const parentCheckMs = 250;
const parent = process.ppid;
/** @type {NodeJS.Timeout | undefined} */
let parentWatch;

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** @param {string} folder */
export function putFirstOnPath(folder) {
  process.env.PATH = `${folder}${delimiter}${process.env.PATH}`;
}

/**
 * Installs a conda-forge package under .runtime/, once, and returns its bin folder.
 * @param {string} name
 * @param {string} version
 * @param {string} advice The one line to show when it cannot be installed.
 */
export function fromCondaForge(name, version, advice) {
  const prefix = join(root, '.runtime', `${name}-${version}`);
  const finished = join(prefix, '.finished');
  if (!existsSync(finished)) {
    if (spawnSync('micromamba', ['--version']).error) {
      fail(advice);
    }
    console.error(`Taking ${name} ${version} from conda-forge into ${prefix}`);
    rmSync(prefix, {recursive: true, force: true});
    const options = '--yes --quiet --override-channels --channel conda-forge';
    const {status} = spawnSync(
      'micromamba',
      ['create', ...options.split(' '), '-p', prefix, `${name}=${version}`],
      {stdio: ['ignore', 2, 2]},
    );
    if (status !== 0) {
      fail(advice);
    }
    writeFileSync(finished, '');
  }
  return join(prefix, 'bin');
}

/** SIGKILL cannot be passed on, so a process whose launcher is gone stops by itself. */
export function stopWithParent() {
  parentWatch ??= setInterval(() => {
    if (process.ppid !== parent) {
      clearInterval(parentWatch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, parentCheckMs).unref();
}

/** Returns only on a Node that is new enough. On an older one, runs this same command on Node 24 and exits as it does. */
export async function requireCurrentNode() {
  if (parseInt(process.versions.node, 10) >= nodeMajor) {
    if (process.env.STEKA_RELAUNCHED) {
      delete process.env.STEKA_RELAUNCHED;
      stopWithParent();
    }
    putFirstOnPath(dirname(process.execPath));
    return;
  }
  const bin = fromCondaForge(
    'nodejs',
    String(nodeMajor),
    `Steka needs Node ${nodeMajor} and this is ${process.version}: install it from https://nodejs.org, or install micromamba and run this again.`,
  );
  const child = spawn(join(bin, 'node'), process.argv.slice(1), {
    stdio: 'inherit',
    env: {...process.env, STEKA_RELAUNCHED: '1'},
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  const [code, signal] = /** @type {[number | null, NodeJS.Signals]} */ (
    await once(child, 'exit')
  );
  process.exit(code ?? 128 + constants.signals[signal]);
}

/** Left alone, V8 lets the heap grow with the machine's memory, to several times what the server needs. */
const smallHeap = ['--max-semi-space-size=4', '--heap-growing-percent=30'];

/**
 * Turns this process into the bundled `steka`, with the same arguments. Nothing that it had loaded stays in memory.
 * Under a supervisor such as pm2 it returns instead, as their channel would be cut, and with it a cluster's shared port.
 */
export function becomeServer() {
  if (process.channel) {
    return;
  }
  const {execPath, argv, env} = process;
  const steka = join(root, 'scripts/steka.js');
  process.execve?.(
    execPath,
    [execPath, ...smallHeap, steka, ...argv.slice(2)],
    {
      // Otherwise glibc keeps, for each thread, the large blocks that hashing a password has freed.
      MALLOC_MMAP_THRESHOLD_: '1048576',
      ...env,
      ...(parentWatch && {STEKA_RELAUNCHED: '1'}),
    },
  );
}
