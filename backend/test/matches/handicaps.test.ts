import {days, hours} from '@steka/core';
import {expect, test} from 'vitest';
import {gamesOn, handicap, sheet, win} from '../support/games.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {card, hallId, pair, play, post, start, terms} = gamesOn(server);

test('a handicap is posted, and one that is half given is refused', async () => {
  const [anna, babis] = await pair();
  const {id} = await post(anna, handicap);
  expect(await babis.call('match', {id})).toMatchObject({
    ...handicap,
    targetValue: null,
    targetText: null,
  });
  for (const [change, field] of [
    [{distanceOpp: null}, 'distanceOpp'],
    [{distanceHost: 0}, 'distanceHost'],
    [{inningsLimit: 1000}, 'inningsLimit'],
    [{game: '9ball'}, 'inningsLimit'],
  ] as const) {
    expect(
      await anna.refusal('postMatch', await terms({...handicap, ...change})),
    ).toMatchObject({field});
  }
});

test('nobody is held to a handicap that they have not seen', async () => {
  const [anna, babis] = await pair();
  const seen = await post(anna, handicap);
  const {id, startAt} = seen;
  await babis.call('askToJoin', {id, seen});
  await anna.call('editMatch', {
    id,
    ...(await terms({...handicap, startAt, distanceOpp: 50})),
  });
  expect((await babis.call('match', {id})).myRequest?.ending).toBe(
    'postChanged',
  );
  expect(await babis.refusal('askToJoin', {id, seen})).toMatchObject({
    code: 'postChanged',
  });
});

test('a weekly slot posts its handicap', async () => {
  const host = await server.player();
  const {nextStartAt} = await host.call('createSlot', {
    weekday: 5,
    time: '21:00',
    template: {...handicap, hallId: await hallId(), mode: 'pick'},
  });
  await server.advanceTo(Date.parse(nextStartAt!) - hours(23));
  const {items} = await host.call('myMatches', {section: 'upcoming'});
  expect(items).toMatchObject([handicap]);
});

test('a sheet gives the innings and high runs, and reaches the opponent and a moderator', async () => {
  const [anna, babis] = await pair();
  const id = await start(anna, babis, handicap);
  const report = {id, ...win(babis, 5, 4), sheet};
  for (const [change, code] of [
    [{scoreHost: 4}, 'sheetDiffers'],
    [{winnerId: anna.id}, 'largerShareWins'],
    [{sheet: {host: [5], opp: [1, 2, 1]}}, 'sheetUneven'],
    [{sheet: {...sheet, host: [2, 3], opener: 'host'}}, 'sheetUneven'],
    [{sheet: {host: Array(1000).fill(0), opp: []}}, 'tooLarge'],
  ] as const) {
    expect(
      await anna.refusal('reportResult', {
        ...report,
        ...change,
      } as typeof report),
    ).toMatchObject({code});
  }
  const {version} = await anna.call('reportResult', report);
  expect((await babis.call('match', {id})).result).toMatchObject({
    sheet,
    innings: 3,
    highRunHost: 3,
    highRunOpp: 2,
    averageHost: '1.666',
  });

  const dispute = {id, version, reason: 'I made one more'};
  expect(
    await babis.refusal('disputeResult', {...dispute, counter: report}),
  ).toMatchObject({code: 'sameScore'});
  const other = {...sheet, opp: [1, 2, 2], opener: 'opp' as const};
  await babis.call('disputeResult', {
    ...dispute,
    counter: {...win(babis, 5, 5), sheet: other},
  });
  const moderator = await server.moderator();
  expect(await moderator.call('staffCase', {id})).toMatchObject({
    ...handicap,
    result: {sheet, dispute: {counter: {sheet: other, innings: 3}}},
  });
});

test('the same totals, typed by the opponent, confirm a result and keep its sheet', async () => {
  const [anna, babis] = await pair();
  const id = await start(anna, babis, handicap);
  await anna.call('reportResult', {id, ...win(babis, 5, 4), sheet});
  expect(
    await babis.call('reportResult', {id, ...win(babis, 5, 4), innings: 3}),
  ).toMatchObject({state: 'confirmed', sheet});
});

test('a logged handicap counts in both averages of the head-to-head', async () => {
  const [anna, babis] = await pair();
  const {id, result} = await anna.call('logGame', {
    ...handicap,
    ...win(babis, 5, 4),
    sheet,
    hallId: await hallId(),
    opponentId: babis.id,
    startAt: server.in(-hours(1)),
  });
  await babis.call('confirmResult', {id, version: result!.version});
  expect((await anna.call('player', {id: babis.id})).headToHead).toEqual({
    wins: 0,
    draws: 0,
    losses: 1,
    averages: [{game: '3cushion', mine: '1.666', theirs: '1.333'}],
  });
  expect((await babis.call('myRivals')).items).toMatchObject([
    {averages: [{mine: '1.333', theirs: '1.666'}]},
  ]);
});

test('a season ends without any new match', async () => {
  const nextYear = new Date(server.now()).getUTCFullYear() + 1;
  await server.advanceTo(`${nextYear}-08-30T12:00Z`);
  const [anna, babis] = await pair();
  await play(anna, babis, {...win(babis, 5, 4), sheet}, handicap);
  const figures = async () => (await card(anna)).stats.carom.averages;
  expect(await figures()).toMatchObject([{season: {average: '1.666'}}]);
  await server.advance(days(2));
  expect(await figures()).toMatchObject([
    {season: null, generalAverage: '1.666'},
  ]);
});
