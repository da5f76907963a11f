import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {inApp} from './tools';

/** The real server as a process of its own, with none of the machine's settings. */
export async function startServer(dataFolder: string) {
  const server = spawn(
    process.execPath,
    [inApp('../backend/src/cli.ts'), 'serve'],
    {
      env: {
        PORT: '0',
        DATA_DIR: dataFolder,
        LOG_LEVEL: 'silent',
      } as NodeJS.ProcessEnv,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(server, 'close');
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) {
      server.stdout.resume();
      return {
        url,
        stop: () => {
          server.kill('SIGKILL');
          return ended;
        },
      };
    }
  }
  throw new Error('The server ended before it listened');
}
