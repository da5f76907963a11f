import {randomUUID} from 'node:crypto';
import {api, hours, minutes, type Api} from '@steka/core';
import {beforeAll, describe, expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {allPages} from '../support/reads.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {accuse, arrange, card, decide, dispute, hallId, pair, play} =
  gamesOn(server);
let moderator: Player;
beforeAll(async () => void (moderator = await server.moderator()));

const queue = () => allPages(cursor => moderator.call('staffCases', {cursor}));

describe('staff routes', () => {
  const names = (Object.keys(api) as (keyof Api)[]).filter(
    name => api[name].access === 'staff' || api[name].path.startsWith('/staff'),
  );
  let player: Player;
  beforeAll(async () => void (player = await server.player()));

  test.for(names)('%s refuses guests and players', async name => {
    const input = {id: randomUUID()};
    expect(await server.guest.refusal(name, input)).toMatchObject({
      status: 401,
    });
    expect(await player.refusal(name, input)).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  test.for(
    names.filter(
      name => api[name].path.includes(':id') && name !== 'staffPlayerMatches',
    ),
  )('%s tells a moderator of an unknown id or a missing field', async name => {
    const input = {
      id: randomUUID(),
      raterId: randomUUID(),
      version: 0,
      outcome: 'void',
      reason: 'A reason',
    };
    expect([404, 422]).toContain((await moderator.refusal(name, input)).status);
  });
});

test('the queue holds every kind of case, oldest first, across pages, until each is decided', async () => {
  const [anna, babis] = await pair();
  const contest = (id: string) =>
    babis.call('contestNoShow', {id, contestText: 'I came'});
  const appeal = await accuse(anna, babis);
  await server.advance(hours(72));
  const contested = await accuse(anna, babis);
  await contest(contested);
  const conflict = await accuse(anna, babis);
  await babis.call('reportNoShow', {id: conflict});
  await server.advance(minutes(1));
  await contest(appeal);
  const expected = [
    [contested, 'noShow'],
    [conflict, 'conflict'],
    [appeal, 'appeal'],
  ];
  while (expected.length < 22) {
    expected.push([await dispute(anna, babis), 'dispute']);
  }
  expect(
    (await queue()).map(match => [match.id, match.openCase?.kind]),
  ).toEqual(expected);
  expect((await moderator.call('staffQueues')).cases).toBe(22);

  await decide(moderator, conflict, {outcome: 'uphold', absentIds: [anna.id]});
  expect((await queue()).map(match => match.id)).not.toContain(conflict);
  expect((await card(anna)).reliability.noShows).toBe(1);
});

test('a case shows both sides, the messages, the still-on answer and the check-ins round the start', async () => {
  const [anna, babis] = await pair();
  const checkIn = async () =>
    babis.call('checkIn', {id: await hallId(), lat: 37.98, lng: 23.73});
  await checkIn();
  const id = await arrange(anna, babis, {startAt: server.in(hours(10))});
  await server.advance(hours(8));
  await babis.call('answerStillOn', {id, on: true});
  await babis.call('sendMessage', {id, code: 'running10'});
  await server.advance(hours(2) + minutes(16));
  await checkIn();
  await anna.call('reportNoShow', {id});
  await babis.call('contestNoShow', {id, contestText: 'I was parking'});

  expect(await moderator.call('staffCase', {id})).toMatchObject({
    host: {id: anna.id},
    opponent: {id: babis.id, reliability: {noShows: 0}},
    outcomes: ['uphold', 'overturn'],
    noShows: [{accusedId: babis.id, contestText: 'I was parking'}],
    messages: [{senderId: babis.id, code: 'running10'}],
    stillOn: {confirmedAt: expect.any(String)},
    checkIns: [{playerId: babis.id, at: server.in(0)}],
  });
});

test('a decision reaches both players and the log, and cannot be sent twice or on an old reading', async () => {
  const [anna, babis] = await pair();
  const id = await dispute(anna, babis);
  const {version, result} = await moderator.call('staffCase', {id});
  expect(result?.dispute).toMatchObject({
    reason: 'I won the last frame',
    counter: {scoreOpp: 5},
  });
  const score = {winnerId: babis.id, scoreHost: 4, scoreOpp: 5};
  const decision = {
    id,
    version,
    outcome: 'correct',
    score,
    reason: 'The hall’s sheet says 4-5',
  } as const;

  expect(
    await moderator.refusal('decideCase', {...decision, reason: ' '}),
  ).toMatchObject({field: 'reason'});
  expect(
    await moderator.refusal('decideCase', {
      ...decision,
      score: {...score, scoreOpp: 4},
    }),
  ).toMatchObject({code: 'winnerShort'});
  await moderator.call('decideCase', decision);
  expect(await moderator.refusal('decideCase', decision)).toMatchObject({
    code: 'caseChanged',
  });

  for (const player of [anna, babis]) {
    expect((await player.call('match', {id})).decision?.reason).toBe(
      decision.reason,
    );
  }
  const entry = {
    action: 'correct',
    matchId: id,
    at: server.in(0),
    reason: decision.reason,
    moderator: {id: moderator.id},
  };
  expect((await moderator.call('staffCase', {id})).log).toMatchObject([entry]);
  expect((await moderator.call('auditLog')).items[0]).toMatchObject(entry);
});

test('a confirmed result is found through its player, and can be corrected or voided', async () => {
  const [anna, babis] = await pair();
  const id = await play(anna, babis);
  expect(
    (await moderator.call('staffPlayerMatches', {id: babis.id})).items,
  ).toMatchObject([{id, openCase: null}]);
  expect((await moderator.call('staffCase', {id})).outcomes).toEqual([
    'correct',
    'void',
  ]);
  await decide(moderator, id, {
    outcome: 'correct',
    score: {winnerId: babis.id, scoreHost: 1, scoreOpp: 5},
  });
  expect((await card(babis)).stats.pool).toMatchObject({wins: 1, streak: 1});
  await decide(moderator, id, {outcome: 'void'});
  expect((await card(babis)).stats.pool.played).toBe(0);
});

test('a moderator can neither read nor decide their own case, nor suspend its other player', async () => {
  const rival = await server.player();
  const id = await dispute(moderator, rival);
  const {version} = await (await server.moderator()).call('staffCase', {id});
  const reason = 'Because I say so';
  expect((await queue()).find(match => match.id === id)).toMatchObject({
    own: true,
    result: null,
  });
  for (const refusal of [
    await moderator.refusal('staffCase', {id}),
    await moderator.refusal('decideCase', {
      id,
      version,
      outcome: 'keep',
      reason,
    }),
    await moderator.refusal('suspendPlayer', {id: rival.id, reason}),
  ]) {
    expect(refusal).toMatchObject({status: 403, code: 'ownCase'});
  }
});
