import {randomUUID} from 'node:crypto';
import {limits} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {announce} from '../../src/community/announce.ts';
import {halls, notices} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {noticesOf} from '../support/reads.ts';

const server = useServer();
const {pair, postOpen, seat, terms: postTerms} = gamesOn(server);

test('one post sends one notice, and none to its host or across a block', async () => {
  const {id: hallId} = await server.hall();
  const [host, fan] = await pair();
  const blocked = await server.player();
  await host.call('block', {id: blocked.id});
  for (const player of [host, fan, blocked]) {
    await player.call('starHall', {id: hallId});
    for (const terms of [{hallId}, {cityId: 'athens'}, {}]) {
      await player.call('saveSearch', {discipline: 'pool', ...terms});
    }
  }
  const {id} = await postOpen(host, {hallId});
  expect(await noticesOf(fan)).toEqual([['postAtStarredHall', id]]);
  expect(await noticesOf(host)).toEqual([]);
  expect(await noticesOf(blocked)).toEqual([]);
});

test('a direct challenge and a post that is no longer open are told to nobody', async () => {
  const {id: hallId} = await server.hall();
  const [host, rival] = await pair();
  const cancelled = await postOpen(host, {hallId});
  await host.call('cancelMatch', {id: cancelled.id});
  const fan = await server.player();
  await fan.call('starHall', {id: hallId});
  await postOpen(host, {hallId, mode: 'direct', challengedId: rival.id});
  await server.store.transaction(tx => announce(tx, cancelled.id));
  expect(await noticesOf(fan)).toEqual([]);
});

test('a saved search matches by discipline, game, place and the host’s category', async () => {
  const [hall, otherHall] = [await server.hall(), await server.hall()];
  const cases = [
    [true, {}],
    [false, {discipline: 'carom'}],
    [true, {games: ['8ball', '9ball']}],
    [false, {games: ['10ball']}],
    [true, {cityId: 'athens'}],
    [false, {cityId: 'thessaloniki'}],
    [true, {hallId: hall.id}],
    [false, {hallId: otherHall.id, cityId: 'athens'}],
    [true, {catMin: 'E', catMax: 'C'}],
    [true, {catMin: 'C', catMax: 'C'}],
    [false, {catMin: 'Pro', catMax: 'B'}],
    [false, {catMin: 'D'}],
  ] as const;
  const searchers = await Promise.all(cases.map(() => server.player()));
  for (const [index, [, terms]] of cases.entries()) {
    await searchers[index]!.attempt('saveSearch', {
      discipline: 'pool',
      ...terms,
    });
    expect((await searchers[index]!.call('mySearches')).items).toHaveLength(1);
  }
  const {id} = await postOpen(await server.player({category: 'C'}), {
    hallId: hall.id,
  });
  expect(await Promise.all(searchers.map(noticesOf))).toEqual(
    cases.map(([fits]) => (fits ? [['postForSavedSearch', id]] : [])),
  );
});

test('a search saved twice is kept once, and only its owner deletes it', async () => {
  const [owner, other] = await pair();
  const saved = await owner.call('saveSearch', {
    discipline: 'pool',
    games: ['9ball', '8ball'],
    catMin: 'D',
    catMax: 'B',
  });
  await owner.call('saveSearch', {
    discipline: 'pool',
    games: ['8ball', '9ball'],
    catMin: 'B',
    catMax: 'D',
  });
  expect(await other.refusal('deleteSearch', {id: saved.id})).toMatchObject({
    status: 404,
  });
  expect((await owner.call('mySearches')).items).toEqual([saved]);
  await owner.call('deleteSearch', {id: saved.id});
  expect((await owner.call('mySearches')).items).toEqual([]);
});

test('a search that could never match, or one too many, is refused', async () => {
  const me = await server.player();
  for (const [field, value] of Object.entries({
    games: ['9ball'],
    cityId: 'atlantis',
    hallId: randomUUID(),
  })) {
    expect(
      await me.refusal('saveSearch', {discipline: 'carom', [field]: value}),
    ).toMatchObject({status: 422, field});
  }
  for (const {id} of (await me.call('cities')).items.slice(
    0,
    limits.savedSearches,
  )) {
    await me.call('saveSearch', {discipline: 'carom', cityId: id});
  }
  expect(await me.refusal('saveSearch', {discipline: 'carom'})).toMatchObject({
    code: 'tooManySearches',
  });
});

test('everyone is told in a hall with 2,000 stars', async () => {
  const {id: hallId} = await server.hall();
  await server.db.execute(sql`with fans as (
      insert into players (id, display_name, category, locale, created_at)
      select gen_random_uuid(), 'Fan', 'C', 'en', 0 from generate_series(1, 2000) returning id)
    insert into hall_stars select ${hallId}, id from fans`);
  const {id} = await postOpen(await server.player(), {hallId});
  const told = sql`${eq(notices.matchId, id)} and kind = 'postAtStarredHall'`;
  expect(await server.db.$count(notices, told)).toBe(2000);
});

test('an edit tells those whom the post now fits, once, and a range keeps out those who could not claim', async () => {
  const [hall, otherHall] = [await server.hall(), await server.hall()];
  const [host, fan] = await pair();
  const [otherFan, searcher] = await pair();
  const outsider = await server.player({category: 'C'});
  await fan.call('starHall', {id: hall.id});
  await otherFan.call('starHall', {id: otherHall.id});
  const search = {discipline: 'pool', hallId: hall.id} as const;
  await searcher.call('saveSearch', {...search, games: ['10ball']});
  await outsider.call('saveSearch', search);
  const first = await postTerms({
    hallId: hall.id,
    mode: 'open',
    catMin: 'Pro',
    catMax: 'A',
  });
  const {id} = await postOpen(host, first);
  expect(await noticesOf(outsider)).toEqual([]);

  for (const change of [
    {catMax: 'E'},
    {catMax: 'E', game: '10ball'},
    {mode: 'pick', hallId: otherHall.id},
    {mode: 'pick', game: '10ball'},
  ] as const) {
    await host.call('editMatch', {...first, ...change, id});
    await server.settle();
  }
  expect(
    await Promise.all([fan, otherFan, searcher, outsider].map(noticesOf)),
  ).toEqual([
    [['postAtStarredHall', id]],
    [['postAtStarredHall', id]],
    [['postForSavedSearch', id]],
    [['postForSavedSearch', id]],
  ]);
});

test('a post that was on hold from the start is announced when its host is freed', async () => {
  const {id: hallId} = await server.hall();
  const [host, fan] = await pair();
  await fan.call('starHall', {id: hallId});
  const booking = await seat(await server.player(), host);
  const {id} = await postOpen(host, {hallId});
  expect(await noticesOf(fan)).toEqual([]);
  await host.call('cancelMatch', {id: booking.id});
  await server.settle();
  expect(await noticesOf(fan)).toEqual([['postAtStarredHall', id]]);
});

test('a search on a retired hall says so', async () => {
  const [me, {id: hallId}] = [await server.player(), await server.hall()];
  const saved = await me.call('saveSearch', {discipline: 'pool', hallId});
  await server.db
    .update(halls)
    .set({retired: true})
    .where(eq(halls.id, hallId));
  expect(saved.hallRetired).toBe(false);
  expect((await me.call('mySearches')).items).toEqual([
    {...saved, hallRetired: true},
  ]);
});
