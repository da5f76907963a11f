import {randomUUID} from 'node:crypto';
import {days, limits} from '@steka/core';
import {expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {ids, isFollowing, noticesOf} from '../support/reads.ts';

const server = useServer();
const {pair, postOpen} = gamesOn(server);

test('a block hides each from the other in the feed, search, cards and links, until it is lifted', async () => {
  const {id: hallId} = await server.hall();
  const anna = await server.player({displayName: 'Zeta Anna'});
  const boris = await server.player({displayName: 'Zeta Boris'});
  const views = [
    {viewer: anna, other: boris, game: await postOpen(boris, {hallId})},
    {viewer: boris, other: anna, game: await postOpen(anna, {hallId})},
  ];
  async function expectSeen(seen: boolean) {
    for (const {viewer, other, game} of views) {
      expect([
        ids(await viewer.call('feed', {hallId})).includes(game.id),
        ids(await viewer.call('searchPlayers', {q: 'zeta'})).includes(other.id),
        (await viewer.attempt('player', {id: other.id})).status === 200,
        (await viewer.attempt('match', {id: game.id})).status === 200,
        (await viewer.attempt('follow', {id: other.id})).status === 200,
      ]).toEqual(Array(5).fill(seen));
    }
  }

  await anna.call('block', {id: boris.id});
  await anna.call('block', {id: boris.id});
  await boris.call('unblock', {id: anna.id});
  await expectSeen(false);
  expect(ids(await anna.call('myBlocks'))).toEqual([boris.id]);
  expect(ids(await boris.call('myBlocks'))).toEqual([]);

  await anna.call('unblock', {id: boris.id});
  await expectSeen(true);
});

test('a block ends follows and upcoming matches, and the other hears only of the cancellation', async () => {
  const {id: hallId} = await server.hall();
  const [anna, boris] = await pair();
  const {id} = await postOpen(anna, {hallId});
  await boris.call('claimMatch', {id});
  await anna.call('follow', {id: boris.id});
  await boris.call('follow', {id: anna.id});
  const socket = await anna.socket();

  await anna.call('block', {id: boris.id});
  await socket.next('refresh');
  expect((await boris.call('myMatches', {section: 'upcoming'})).items).toEqual(
    [],
  );
  expect((await noticesOf(boris)).map(([kind]) => kind)).toEqual([
    'matchCancelled',
  ]);
  await anna.call('unblock', {id: boris.id});
  expect([
    await isFollowing(anna, boris),
    await isFollowing(boris, anna),
  ]).toEqual([false, false]);
});

test('following goes one way and can be undone', async () => {
  const [anna, boris] = await pair();
  await anna.call('follow', {id: boris.id});
  await anna.call('follow', {id: boris.id});
  expect([
    await isFollowing(anna, boris),
    await isFollowing(boris, anna),
  ]).toEqual([true, false]);
  await anna.call('unfollow', {id: boris.id});
  expect(await isFollowing(anna, boris)).toBe(false);
});

const report = {
  reason: 'abuse',
  context: 'card',
  text: 'He called me μαλάκα',
  appVersion: '1.2.3',
} as const;

test.each(['block', 'follow', 'reportPlayer'] as const)(
  '%s needs another player, who exists',
  async name => {
    const me = await server.player();
    const body = name === 'reportPlayer' ? report : {};
    for (const id of [me.id, me.id.toUpperCase()]) {
      expect(await me.refusal(name, {...body, id})).toMatchObject({
        code: 'notYourself',
      });
    }
    expect(await me.refusal(name, {...body, id: randomUUID()})).toMatchObject({
      status: 404,
    });
  },
);

test('a report reaches moderators unscreened, also across a block, and never the player', async () => {
  const [anna, boris] = await pair();
  await boris.call('block', {id: anna.id});
  await anna.call('reportPlayer', {...report, id: boris.id});
  const moderator = await server.moderator();
  expect((await moderator.call('staffReports')).items).toMatchObject([report]);
  expect(await noticesOf(boris)).toEqual([]);
  expect(await boris.refusal('staffReports')).toMatchObject({status: 403});
});

test('reports have a daily limit', async () => {
  const [anna, {id}] = await pair();
  for (let sent = 0; sent < limits.playerReportsPerDay; sent++) {
    await anna.call('reportPlayer', {...report, id});
  }
  expect(await anna.refusal('reportPlayer', {...report, id})).toMatchObject({
    status: 429,
  });
  await server.advance(days(1));
  await anna.call('reportPlayer', {...report, id});
});
