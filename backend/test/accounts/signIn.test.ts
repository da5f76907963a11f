import {expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
const server = useServer();
test('signs up', async () => {
  expect(await server.guest.call('health')).toEqual({status: 'ok'});
  const ana = await server.player();
  const s = await ana.socket();
  await (await ana.signInAgain()).call('me');
  await ana.call('myNotices');
  await server.advance(1e9);
  await ana.call('signOut', {}, {'Idempotency-Key': 'a'});
  expect(await s.closed()).toBe(4401);
});
