import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, globSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import pg from 'pg';
import {until} from './until.ts';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await new Promise(done => server.close(done));
  return port;
}

export function postgresProgram(name: string) {
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...globSync('/usr/lib/postgresql/*/bin').sort().reverse(),
  ].find(candidate => existsSync(join(candidate, name)));
  if (!folder) {
    throw new Error('Install PostgreSQL, or set TEST_DATABASE_URL.');
  }
  return join(folder, name);
}

export async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A PostgreSQL server of its own, on loopback, that `remove` deletes. Only a `durable` one syncs to disk. */
export async function startPostgres({durable = false} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'steka-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? {uid: 65534, gid: 65534} : undefined;
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const options = {...user, cwd: folder};
  execFileSync(
    postgresProgram('initdb'),
    [
      '-D',
      folder,
      '-U',
      'steka',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C',
      '--no-sync',
    ],
    options,
  );
  const port = await freePort();
  const url = `postgres://steka@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: durable,
  };
  let child: ChildProcess;

  async function start() {
    child = spawn(
      postgresProgram('postgres'),
      [
        '-D',
        folder,
        ...Object.entries(settings).map(
          ([name, value]) => `--${name}=${value}`,
        ),
      ],
      {...options, stdio: 'ignore'},
    );
    await until(
      () => runSql(url, 'select 1').catch(() => null),
      'PostgreSQL to start',
    );
  }

  /** As in a crash: no checkpoint, and every connection is cut. */
  async function stop() {
    if (child.kill('SIGQUIT')) {
      await once(child, 'exit');
    }
  }

  await start();
  return {
    url,
    start,
    stop,
    async remove() {
      await stop();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
