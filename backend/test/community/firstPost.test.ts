import {days, limits} from '@steka/core';
import {expect, test} from 'vitest';
import {caromTo30, gamesOn} from '../support/games.ts';
import {noticesOf} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();
const {hallId, logWin, pair, players, post, postOpen, seat, terms} =
  gamesOn(server);

test('a follower hears of a post once, whatever else fits and however it is edited, and never of a challenge', async () => {
  const [host, friend] = await pair();
  const [keen, stranger] = await pair();
  await friend.call('follow', {id: host.id});
  await keen.call('follow', {id: host.id});
  await keen.call('saveSearch', {discipline: 'pool', hallId: await hallId()});
  await host.call('follow', {id: stranger.id});

  const {id} = await postOpen(host);
  await host.call('editMatch', {
    id,
    ...(await terms({mode: 'open', startAt: server.in(days(2))})),
  });
  expect(await noticesOf(stranger)).toEqual([]);
  await postOpen(host, {mode: 'direct', challengedId: stranger.id});
  expect(await noticesOf(friend)).toEqual([['postByFollowed', id]]);
  expect(await noticesOf(keen)).toEqual([['postByFollowed', id]]);
});

test('nobody hears of an open challenge whose range leaves them out', async () => {
  const hall = await server.hall();
  const host = await server.player();
  const told = [];
  for (const category of ['A', 'B', 'C', 'D'] as const) {
    const player = await server.player({category});
    await player.call('follow', {id: host.id});
    await player.call('starHall', {id: hall.id});
    await player.call('saveSearch', {discipline: 'pool', hallId: hall.id});
    told.push(player);
  }
  await postOpen(host, {hallId: hall.id, catMin: 'B', catMax: 'C'});
  const inboxes = await Promise.all(told.map(noticesOf));
  expect(inboxes.map(inbox => inbox.length)).toEqual([0, 1, 1, 0]);
});

test('a player who asks at sign-up hears of pool and carom in their own city', async () => {
  const [kos, athens] = [
    await server.hall({cityId: 'kos'}),
    await server.hall(),
  ];
  const keen = await server.player({cityId: 'kos', hearOfGames: true});
  const quiet = await server.player({cityId: 'kos'});
  const host = await server.player();
  await postOpen(host, {hallId: athens.id});
  const pool = await postOpen(host, {hallId: kos.id});
  const carom = await postOpen(host, {hallId: kos.id, ...caromTo30});
  expect(await noticesOf(keen)).toEqual([
    ['postForSavedSearch', carom.id],
    ['postForSavedSearch', pool.id],
  ]);
  expect(await noticesOf(quiet)).toEqual([]);
});

test('the players to challenge are local opponents, followed players and recent hosts, in that order', async () => {
  const cityId = 'volos';
  const hall = await server.hall({cityId});
  const local = () => server.player({cityId});
  const [me, rival, friend, blocker, challenger, lapsed] = [
    await local(),
    await local(),
    await local(),
    await local(),
    await local(),
    await local(),
  ];
  const [visitor, faraway] = await pair();
  const suggested = async () =>
    (await me.call('suggestedPlayers', {cityId, discipline: 'pool'})).items.map(
      ({id, reason}) => [id, reason],
    );
  expect(await suggested()).toEqual([]);

  await post(lapsed, {hallId: hall.id});
  await server.advance(days(31));
  await logWin(me, rival);
  for (const {id} of [rival, friend, faraway]) {
    await me.call('follow', {id});
  }
  for (const host of [me, blocker, visitor]) {
    await post(host, {hallId: hall.id});
  }
  await post(challenger, {
    hallId: hall.id,
    mode: 'direct',
    challengedId: friend.id,
  });
  await blocker.call('block', {id: me.id});
  expect(await suggested()).toEqual([
    [rival.id, 'opponent'],
    [friend.id, 'followed'],
    [visitor.id, 'host'],
  ]);

  for (const host of await players(limits.suggestedPlayers)) {
    await post(host, {hallId: hall.id});
  }
  expect(await suggested()).toHaveLength(limits.suggestedPlayers);
});

test('a waking phone is given only notices that are unread, fresh and still true', async () => {
  const [host, asker] = await pair();
  const news = async () =>
    (await host.call('myNews')).items.map(({kind}) => kind);
  const {id} = await post(host);
  const request = await asker.call('askToJoin', {id});
  expect(await news()).toEqual(['requestReceived']);
  await asker.call('withdrawRequest', {id: request.id});
  expect(await news()).toEqual([]);
  await host.call('cancelMatch', {id});

  const match = await seat(host, asker, {startAt: server.in(days(5))});
  await asker.call('sendMessage', {id: match.id, code: 'onMyWay'});
  expect(await news()).toEqual(['message', 'seatClaimed']);
  await asker.call('cancelMatch', {id: match.id});
  expect(await news()).toEqual(['seatGivenBack']);
  await server.advance(days(3));
  expect(await news()).toEqual([]);

  await post(host, {mode: 'direct', challengedId: asker.id});
  const [challenge] = (await asker.call('myNews')).items;
  expect(challenge?.kind).toBe('challengeReceived');
  await asker.call('readNotices', {upToId: challenge!.id});
  expect((await asker.call('myNews')).items).toEqual([]);
});

test('new games do not crowd a request out of what a waking phone is given', async () => {
  const [host, asker] = await pair();
  const posters = await players(3);
  const {id} = await post(host);
  await asker.call('askToJoin', {id});
  for (const poster of posters) {
    await host.call('follow', {id: poster.id});
    for (let day = 1; day <= 7; day++) {
      await post(poster, {startAt: server.in(days(day))});
    }
  }
  await server.settle();
  expect((await host.call('myNews')).items.map(({kind}) => kind)).toEqual([
    ...Array(limits.newGamesShownAtOnce).fill('postByFollowed'),
    'requestReceived',
  ]);
});

test('a suspended player, who could not join, hears of no new game', async () => {
  const [host, fan] = await pair();
  await fan.call('follow', {id: host.id});
  const moderator = await server.moderator();
  await moderator.call('suspendPlayer', {id: fan.id, reason: 'Made-up reason'});
  await postOpen(host);
  expect(await noticesOf(fan)).toEqual([]);
});
