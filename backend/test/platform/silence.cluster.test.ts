import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../../src/platform/settings.ts';
import {startServer} from '../../src/server.ts';
import {Client} from '../support/client.ts';
import {newDatabase, until} from '../support/index.ts';

test('a database that stops passing bytes gives 503, and serves again once it speaks', async () => {
  const {environment, remove} = await newDatabase();
  const url = new URL(environment.DATABASE_URL);
  const {port, hostname} = url;
  let passing = true;
  const line = createServer(near => {
    const far = connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', bytes => passing && to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(line, 'listening');
  url.host = `127.0.0.1:${line.address().port}`;
  const server = await startServer({
    settings: readSettings({PORT: '0', DATABASE_URL: url.href}),
  });
  onTestFinished(async () => {
    await server.close();
    line.close();
    await remove();
  });
  const guest = new Client(server.url);
  await guest.call('feed');

  passing = false;
  expect(await guest.refusal('feed')).toMatchObject({
    status: 503,
    code: 'unavailable',
  });
  passing = true;
  await until(async () => (await guest.attempt('feed')).status === 200);
});
