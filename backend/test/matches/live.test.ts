import {topics} from '@steka/core';
import {expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();
const games = gamesOn(server);

test('a write is found to be done, or is called off for good', async () => {
  const [host, stranger] = await games.pair();
  const terms = await games.terms();
  await host.call('postMatch', terms, {'Idempotency-Key': 'first'});
  const close = (key: string) => host.call('closeWrite', {key});
  expect(await close('first')).toEqual({done: true});
  expect(await stranger.call('closeWrite', {key: 'first'})).toEqual({
    done: false,
  });

  expect([await close('late'), await close('late')]).toEqual([
    {done: false},
    {done: false},
  ]);
  expect(
    await host.refusal('postMatch', terms, {'Idempotency-Key': 'late'}),
  ).toMatchObject({status: 409, code: 'keyClosed'});
  expect((await host.call('myMatches')).items).toHaveLength(1);
});

test('a change just before a watch begins is told, unless a block came between', async () => {
  const [host, reader] = await games.pair();
  const socket = await reader.socket();
  const {id} = await games.postOpen(host);
  socket.send({type: 'watch', topics: [topics.match(id)]});
  expect(await socket.next('match')).toMatchObject({
    match: await reader.call('match', {id}),
    concernsReader: false,
  });

  await reader.call('block', host);
  await socket.next('refresh');
  await socket.watch('athens');
  await host.call('cancelMatch', {id});
  await server.settle();
  await socket.flush();
  expect(socket.events).toEqual([]);
  socket.close();
});

test('what is told again to a new watcher never brings an old name back', async () => {
  const [host, rival] = await games.pair();
  const {id} = await games.seat(host, rival);
  await host.call('cancelMatch', {id});
  const watch = {type: 'watch' as const, topics: [topics.match(id)]};
  const before = await rival.socket();
  before.send(watch);
  await before.next('match');
  await host.call('editProfile', {displayName: 'Zenovia'});
  await before.next('refresh');
  const after = await rival.socket();
  after.send(watch);
  await after.flush();
  expect(JSON.stringify(after.events)).not.toContain(host.me.displayName);
  [before, after].forEach(socket => socket.close());
});

test('a new name reaches those who watch a post, and past opponents', async () => {
  const [host, rival] = await games.pair();
  await games.logWin(host, rival);
  const {id} = await games.postOpen(host);
  const [guests, rivals] = [await server.guest.socket(), await rival.socket()];
  await guests.watch('athens');
  await host.call('editProfile', {displayName: 'Anna T.'});
  const renamed = await guests.next(
    'match',
    ({match}) => match.host.displayName === 'Anna T.',
  );
  expect(renamed.matchId).toBe(id);
  expect(await rivals.next('refresh')).toEqual({type: 'refresh'});
  [guests, rivals].forEach(socket => socket.close());
});

test('a request is told to the host and not to the city, which hears when the seat goes', async () => {
  const [host, asker] = await games.pair();
  const [city, hosts] = [await server.guest.socket(), await host.socket()];
  await city.watch('athens');
  const {id} = await games.post(host);
  await server.settle();
  const request = await asker.call('askToJoin', {id});
  await server.settle();
  await host.call('acceptRequest', {id: request.id});
  await server.settle();
  const revisionsOn = async (socket: typeof city) => {
    await socket.flush();
    socket.close();
    return socket.events.flatMap(event =>
      event.type === 'match' && event.matchId === id ? event.revision : [],
    );
  };
  const [ownRevisions, cityRevisions] = [
    await revisionsOn(hosts),
    await revisionsOn(city),
  ];
  expect(ownRevisions).toHaveLength(3);
  expect(cityRevisions).toEqual([ownRevisions[0], ownRevisions[2]]);
});
