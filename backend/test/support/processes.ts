import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {Client, signUp, type Profile} from './client.ts';
import {until} from './until.ts';

const cli = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

const compileCache = fileURLToPath(
  new URL('../../../.cache/compiled', import.meta.url),
);

/** The child gets no setting of the machine's, so it can never reach a real database or mail server. */
function spawnSteka(args: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: {
      PATH: process.env.PATH,
      NODE_COMPILE_CACHE: compileCache,
      ...environment,
    },
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...output,
  }));
  return {child, output, ended};
}

/** Runs the operator's command to its end. */
export function runSteka(
  args: string[],
  environment: Record<string, string> = {},
  input = '',
) {
  const {child, ended} = spawnSteka(args, environment);
  child.stdin.end(input);
  return ended;
}

/** `steka serve` as a real process, on the real clock. Give several the `environment` of one database to make a cluster. */
export async function startProcess(environment: Record<string, string>) {
  const {child, output, ended} = spawnSteka(['serve'], {
    PORT: '0',
    ...environment,
  });
  const stop = (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    return ended;
  };
  const url = await until(
    () => {
      if (child.exitCode !== null) {
        throw new Error(`The server ended: ${output.stderr}`);
      }
      return /http:\S+/.exec(output.stdout)?.[0];
    },
    'the server to start',
    90_000,
  ).catch(async error => {
    await stop();
    throw error;
  });
  return {
    url,
    pid: child.pid,
    output,
    guest: new Client(url),
    player: (profile?: Profile) => signUp(url, profile),
    /** With `kill -9`, unless another signal is given. */
    stop,
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
