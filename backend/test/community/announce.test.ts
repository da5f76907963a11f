import {randomUUID} from 'node:crypto';
import {limits} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {announce} from '../../src/community/announce.ts';
import {notices} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {noticesOf} from '../support/reads.ts';

const server = useServer();
const {pair, postOpen} = gamesOn(server);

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
