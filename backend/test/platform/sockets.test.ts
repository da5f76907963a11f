import {setTimeout as wait} from 'node:timers/promises';
import {socketClose} from '@steka/core';
import {expect, test, vi} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {openSocket, until, type Client} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();

const refresh = (playerIds: string[]) =>
  server.store.transaction(async tx =>
    tx.publish({kind: 'refresh', playerIds}),
  );

async function helloFrom({token}: Pick<Client, 'token'>) {
  const socket = await openSocket(server.url);
  socket.send({type: 'hello', token});
  return socket;
}

test('a client may send hello and watch without waiting between them', async () => {
  const [ana, hall] = [await server.player(), await server.hall()];
  const socket = await helloFrom(server.guest);
  socket.send({type: 'watch', topics: ['city:athens']});
  await socket.next('ready');
  await socket.flush();
  const {id} = await ana.call('postMatch', {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    mode: 'pick',
    hallId: hall.id,
    live: true,
  });
  expect((await socket.next('match')).matchId).toBe(id);
});

test('ready tells how long it is since anything concerned its player', async () => {
  const [ana, ben, idle] = await gamesOn(server).players(3);
  const {id} = await gamesOn(server).post(ana);
  await wait(50);
  const askedAt = performance.now();
  await ben.call('askToJoin', {id});
  await server.settle();
  const quietFor = async (player: Client) =>
    (await (await helloFrom(player)).next('ready')).quietFor;
  expect(await quietFor(ana)).toBeLessThanOrEqual(performance.now() - askedAt);
  const sinceAsking = performance.now() - askedAt;
  expect(await quietFor(idle)).toBeGreaterThan(sinceAsking);
});

test.each([
  [
    'a watch before hello',
    ['{"type":"watch","topics":[]}'],
    socketClose.badMessage,
  ],
  [
    'a second hello',
    ['{"type":"hello"}', '{"type":"hello"}'],
    socketClose.badMessage,
  ],
  ['text that is no JSON', ['hello'], socketClose.badMessage],
  ['deep nesting', ['['.repeat(500) + ']'.repeat(500)], socketClose.badMessage],
  [
    'over 40 topics',
    [
      '{"type":"hello"}',
      JSON.stringify({type: 'watch', topics: Array(41).fill('posts')}),
    ],
    socketClose.badMessage,
  ],
  [
    'an unknown token',
    ['{"type":"hello","token":"\\u0000\\ud800"}'],
    socketClose.signedOut,
  ],
  ['a message over 4 KB', [' '.repeat(5000)], 1009],
  [
    'a flood',
    ['{"type":"hello"}', ...Array(150).fill('{"type":"watch","topics":[]}')],
    socketClose.overLimit,
  ],
])('%s closes the socket', async (_, messages, code) => {
  const socket = await openSocket(server.url);
  messages.forEach(message => socket.raw.send(message));
  expect(await socket.closed()).toBe(code);
});

test('signing out closes that session’s sockets alone', async () => {
  const phone = await server.player();
  const [leaving, staying] = [
    await phone.socket(),
    await (await phone.signInAgain()).socket(),
  ];
  await phone.call('signOut');
  expect(await leaving.closed()).toBe(socketClose.signedOut);
  await refresh([phone.id]);
  expect(await staying.next('refresh')).toEqual({type: 'refresh'});
});

test('a player holds at most 20 sockets, and a closed one frees its place', async () => {
  const ana = await server.player();
  const sockets = await Promise.all(
    Array.from({length: 20}, () => ana.socket()),
  );
  expect(await (await helloFrom(ana)).closed()).toBe(socketClose.overLimit);
  sockets[0]!.close();
  await until(() => ana.socket().catch(() => null));
});

test('a socket that stops reading is dropped before it fills the server’s memory', async () => {
  const ana = await server.player();
  const socket = await ana.socket();
  socket.raw.pause();
  // Megabytes of events: more than the operating system holds for a socket.
  await refresh(Array(700_000).fill(ana.id));
  socket.raw.resume();
  expect(await socket.closed()).toBe(1006);
  expect(socket.events.length).toBeLessThan(700_000);
});

test('a socket that misses a heartbeat is dropped, and a stop tells the rest to come back', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  await server.restart();
  const [silent, alive] = [
    await server.guest.socket(),
    await server.guest.socket(),
  ];
  silent.raw.pause();
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(30_000);
    await alive.flush();
    await alive.flush();
  }
  vi.useRealTimers();
  silent.raw.resume();
  expect(await silent.closed()).toBe(1006);
  await server.restart();
  expect(await alive.closed()).toBe(1001);
});
