import {fitsFeed, minutes, type FeedFilter} from '@steka/core';
import {expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {ids, told} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

// Saturday, 23:30 in hall time, on the night that the clocks go forward.
const server = useServer({now: '2027-03-27T21:30:00Z', frozen: true});
const {pair, post, seat, terms} = gamesOn(server);

test('the feed narrows by hall day and by a range of categories, as a client does', async () => {
  const postBy = async (
    category: 'A' | 'B' | 'C' | 'E',
    startAt: string,
    live = false,
  ) => post(await server.player({category}), {startAt, live});
  const posts = {
    liveSaturday: await postBy('A', server.in(0), true),
    liveSunday: await postBy('B', server.in(minutes(45)), true),
    saturday: await postBy('C', '2027-03-27T21:59:00Z'),
    sundayFirst: await postBy('E', '2027-03-27T22:00:00Z'),
    sundayLast: await postBy('C', '2027-03-28T20:59:00Z'),
    monday: await postBy('B', '2027-03-28T21:00:00Z'),
  };
  const cases: [FeedFilter, (keyof typeof posts)[]][] = [
    [{date: '2027-03-26'}, []],
    [{date: '2027-03-27'}, ['liveSaturday', 'saturday']],
    [{date: '2027-03-28'}, ['liveSunday', 'sundayFirst', 'sundayLast']],
    [{date: '2027-03-29'}, ['monday']],
    [{date: '9999-12-31'}, []],
    [
      {catMin: 'C', catMax: 'B'},
      ['liveSunday', 'saturday', 'sundayLast', 'monday'],
    ],
    [{catMin: 'D'}, ['sundayFirst']],
    [{catMax: 'A'}, ['liveSaturday']],
    [
      {
        catMin: 'B',
        catMax: 'C',
        category: 'C',
        date: '2027-03-28',
        cityId: 'athens',
        discipline: 'pool',
      },
      ['sundayLast'],
    ],
  ];
  for (const [filter, names] of cases) {
    const expected = names.map(name => posts[name].id);
    expect(ids(await server.guest.call('feed', filter))).toEqual(expected);
    const items = Object.values(posts).filter(match => fitsFeed(match, filter));
    expect(ids({items})).toEqual(expected);
  }
  expect(
    await server.guest.refusal('feed', {date: '2027-02-30'}),
  ).toMatchObject({field: 'date'});
});

test('a post says who pays and whom it welcomes, and an asker hears if the payer changes', async () => {
  const [host, asker] = await pair();
  const said = {tablePayer: 'host', beginnersWelcome: true} as const;
  const input = await terms(said);
  const {id} = await host.call('postMatch', input);
  expect((await server.guest.call('feed')).items).toContainEqual(
    expect.objectContaining({id, ...said}),
  );
  await asker.call('askToJoin', {id});
  await host.call('editMatch', {...input, id, note: 'Table 4'});
  await host.call('editMatch', {...input, id, tablePayer: 'loser'});
  expect(await told(asker, id)).toEqual(['payerChanged']);
  expect(await asker.call('match', {id})).toMatchObject({
    tablePayer: 'loser',
    asked: true,
  });
});

test('the longer delays and their answer are presets', async () => {
  const [host, joiner] = await pair();
  const {id} = await seat(host, joiner);
  await joiner.call('sendMessage', {id, code: 'running20'});
  await joiner.call('sendMessage', {id, code: 'running30'});
  const {messages} = await host.call('sendMessage', {id, code: 'willWait'});
  expect(messages.map(({code}) => code)).toEqual([
    'running20',
    'running30',
    'willWait',
  ]);
});
