import {days, hours, limits, minutes} from '@steka/core';
import {expect, test} from 'vitest';
import {caromTo30, gamesOn, raceToFive, win} from '../support/games.ts';
import type {Player} from '../support/index.ts';
import {allPages, ids} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const games = gamesOn(server);

/** Unless changed, the logger won 5-3 an hour ago. */
const gameOf = async (logger: Player, opponent: Player, changes = {}) => ({
  ...raceToFive,
  ...win(logger),
  hallId: await games.hallId(),
  opponentId: opponent.id,
  startAt: server.in(-hours(1)),
  ...changes,
});
const log = async (logger: Player, opponent: Player, changes = {}) =>
  logger.call('logGame', await gameOf(logger, opponent, changes));
const refused = async (logger: Player, opponent: Player, changes = {}) =>
  (await logger.refusal('logGame', await gameOf(logger, opponent, changes)))
    .code;
const another = {another: true};

test('a game that both players log counts once, with the details that either gave', async () => {
  const [ana, ben] = await games.pair();
  const first = await log(ana, ben, {...caromTo30, ...win(ana, 30, 21)});
  const bens = {...caromTo30, ...win(ana, 21, 30), innings: 25, highRunHost: 4};
  const tooFar = await log(ben, ana, {
    ...bens,
    startAt: server.in(-hours(3) - 1),
  });
  expect(tooFar.id).not.toBe(first.id);
  expect(
    await log(ben, ana, {...bens, startAt: server.in(-hours(3))}),
  ).toMatchObject({
    id: first.id,
    result: {state: 'confirmed', scoreHost: 30, innings: 25, highRunOpp: 4},
  });
  expect((await games.card(ana)).stats.carom).toMatchObject({
    played: 1,
    wins: 1,
  });
});

test('a log that repeats a standing match is stored only as another game', async () => {
  const [ana, ben] = await games.pair();
  const {id} = await games.started(ana, ben);
  expect(await refused(ben, ana)).toBe('postedGameWaits');
  await ana.call('reportResult', {id, ...win(ana)});
  await ben.call('confirmResult', {id, version: 1});
  expect(await refused(ben, ana, win(ana, 3, 5))).toBe('sameGame');
  expect(await refused(ana, ben)).toBe('sameGame');
  expect((await log(ana, ben, another)).id).not.toBe(id);

  const other = await log(ana, ben, win(ana, 5, 4));
  expect(await refused(ana, ben, win(ana, 5, 4))).toBe('sameGame');
  await ana.call('withdrawResult', other);
  await log(ana, ben, win(ana, 5, 4));
  await log(ana, ben, {game: '8ball'});
});

test('a posted game that was played early is not logged beside its post unasked', async () => {
  const [ana, ben] = await games.pair();
  await games.arrange(ana, ben);
  expect(await refused(ben, ana)).toBe('postedGameWaits');
});

test('games logged with one time stand in the order of entry, across pages and in the streak', async () => {
  const [ana, ...rivals] = await games.players(4);
  const logged = [];
  for (let game = 0; game < 22; game++) {
    const rival = rivals[game % 3];
    const {id} = await log(ana, rival, {
      ...another,
      ...(game === 18 && win(rival, 1, 5)),
    });
    logged.unshift({id, rival});
  }
  for (const {id, rival} of logged) {
    await rival.call('confirmResult', {id, version: 1});
  }
  const newestFirst = ids({items: logged});
  expect(
    ids({
      items: await allPages(cursor =>
        ana.call('myMatches', {section: 'history', cursor}),
      ),
    }),
  ).toEqual(newestFirst);
  expect(
    ids({items: await allPages(cursor => ana.call('myRecord', {cursor}))}),
  ).toEqual(newestFirst);
  expect((await games.card(ana)).stats.pool.streak).toBe(3);
});

test('a log takes the categories of its day', async () => {
  const ana = await server.player({category: 'B'});
  const ben = await server.player({category: 'B'});
  await server.advance(days(2));
  await ana.call('editProfile', {category: 'E'});
  await ben.call('editProfile', {category: 'A'});
  await server.advance(days(1));
  await ben.call('editProfile', {category: 'Pro'});
  const confirmed = async (age: number) => {
    const {id} = await log(ana, ben, {startAt: server.in(-age)});
    await ben.call('confirmResult', {id, version: 1});
    const {badges, stats} = await games.card(ana);
    return [
      badges.includes('giantKiller'),
      stats.pool.byCategory.map(({category}) => category),
    ];
  };
  expect(await confirmed(days(2))).toEqual([false, ['B']]);
  expect(await confirmed(hours(5))).toEqual([true, ['A', 'B']]);
});

test('a pair has 8 standing logs a day, and those withdrawn or rejected are not among them', async () => {
  const [ana, ben] = await games.pair();
  await ana.call('withdrawResult', await log(ana, ben));
  await ana.call('withdrawResult', await log(ana, ben));
  await ben.call('cancelMatch', await log(ana, ben));
  for (let game = 0; game < 4; game++) {
    await log(ana, ben, another);
    await log(ben, ana, another);
  }
  expect(await refused(ana, ben, another)).toBe('tooManyLogged');
  expect((await log(ben, ana, win(ana, 3, 5))).result?.state).toBe('confirmed');
  await server.advance(days(1) + minutes(1));
  await log(ana, ben);
});

test('logging and withdrawing cannot go on for ever, and a block ends a waiting log', async () => {
  const [pest, ben] = await games.pair();
  for (let game = 1; game < limits.logsSentPerPairPerDay; game++) {
    await pest.call('withdrawResult', await log(pest, ben));
  }
  const {id} = await log(pest, ben);
  expect(await refused(pest, ben, another)).toBe('tooManyLogsSent');
  await ben.call('block', pest);
  expect(
    (await pest.refusal('reportResult', {id, ...win(pest, 5, 0)})).code,
  ).toBe('matchOver');
});

test('each entry of the record names the opponent, also once the seat has gone to another', async () => {
  const [ana, ben, cleo] = await games.players(3);
  await games.logWin(ana, cleo);
  const {id} = await games.seat(ben, ana, {startAt: server.in(hours(3))});
  await ana.call('answerStillOn', {id, on: true});
  await server.advance(hours(2));
  await ana.call('cancelMatch', {id});
  await cleo.call('claimMatch', {id});
  await cleo.call('block', ana);
  const {items} = await ana.call('myRecord');
  expect(items).toMatchObject([
    {
      outcome: 'lateCancel',
      opponent: {id: ben.id, former: false},
      cancelledAt: server.in(0),
    },
    {outcome: 'completed', opponent: {former: true}, cancelledAt: null},
  ]);
  for (const entry of items) {
    expect(await ana.call('myRecordEntry', entry)).toEqual(entry);
  }
  expect((await ben.refusal('myRecordEntry', items[0])).code).toBe('notFound');
});
