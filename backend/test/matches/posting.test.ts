import {days, hours, limits, minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {ids, told} from '../support/reads.ts';

const server = useServer({frozen: true});
let games, ana, ben;

beforeEach(async () => {
  games = gamesOn(server);
  [ana, ben] = await games.players(2);
});

const feed = async (viewer, filter = {}) =>
  viewer.call('feed', {hallId: await games.hallId(), ...filter});

test('the feed shows the same card as the match, to guests too, and no email', async () => {
  const {id} = await games.post(ana, {
    note: '  Table 4 ',
    mode: 'open',
    catMin: 'D',
    catMax: 'B',
  });
  const {items} = await feed(server.guest);
  const detail = await server.guest.call('match', {id});
  expect(items).toMatchObject([
    {id, note: 'Table 4', catMin: 'B', catMax: 'D', host: {id: ana.id}},
  ]);
  expect(detail).toMatchObject({...items[0], actions: ['askForTime', 'claim']});
  expect(JSON.stringify(detail)).not.toContain(ana.email);
});

test('live tables lead the feed, and paging loses and repeats nothing', async () => {
  const later = [];
  const hosts = await games.players(5);
  for (let count = 0; count < 22; count++) {
    later.push(
      await games.post(hosts[count % 5], {
        startAt: server.in(minutes(20 + (count % 3))),
      }),
    );
  }
  const live = await games.post(ben, {
    live: true,
    startAt: server.in(minutes(50)),
  });
  const first = await feed(ben);
  const second = await feed(ben, {cursor: first.next});
  const expected = later.sort((one, other) =>
    (one.startAt + one.id).localeCompare(other.startAt + other.id),
  );
  expect([...ids(first), ...ids(second)]).toEqual([
    live.id,
    ...ids({items: expected}),
  ]);
  expect([first.items[0].live, first.items[1].live, second.next]).toEqual([
    true,
    false,
    null,
  ]);
  expect(await ben.refusal('feed', {cursor: 'forged'})).toMatchObject({
    status: 422,
    field: 'cursor',
  });
});

test('each filter narrows the feed, and category means the host’s', async () => {
  const pro = await server.player({category: 'Pro'});
  const pool = await games.post(ana);
  const carom = await games.post(pro, {
    game: '3cushion',
    targetKind: 'points',
    targetValue: 30,
  });
  expect(ids(await feed(ben, {discipline: 'carom'}))).toEqual([carom.id]);
  expect(ids(await feed(ben, {game: '9ball', cityId: 'athens'}))).toEqual([
    pool.id,
  ]);
  expect(ids(await feed(ben, {category: 'Pro'}))).toEqual([carom.id]);
  expect(ids(await feed(ben, {cityId: 'patras'}))).toEqual([]);
  expect(ids(await feed(ben, {game: '9ball', discipline: 'carom'}))).toEqual(
    [],
  );
});

test('a card that has been shown follows every change to its post, host and hall', async () => {
  const {id} = await games.post(ana);
  const card = async () => (await feed(ben)).items[0];
  await card();
  await ana.call('editMatch', {id, ...(await games.terms({note: 'Table 2'}))});
  expect((await card()).note).toBe('Table 2');
  await ana.call('editProfile', {displayName: 'Renamed'});
  expect((await card()).host.displayName).toBe('Renamed');
  await server.db.execute(
    sql`update halls set name = 'New sign' where id = ${await games.hallId()}`,
  );
  expect((await card()).hall.name).toBe('New sign');
  await ana.call('block', ben);
  expect(await card()).toBeUndefined();
});

test('a card says whether the caller has asked', async () => {
  const {id} = await games.post(ana);
  await ben.call('askToJoin', {id});
  expect([
    (await feed(ben)).items[0].asked,
    (await feed(ana)).items[0].asked,
  ]).toEqual([true, false]);
});

test('a direct challenge is seen by its two players only', async () => {
  const [stranger] = await games.players(1);
  await stranger.call('starHall', {id: await games.hallId()});
  const {id} = await games.post(ana, {mode: 'direct', challengedId: ben.id});
  await server.settle();
  expect([
    ids(await feed(ana)),
    await told(stranger, id),
    await told(ben, id),
  ]).toEqual([[], [], ['challengeReceived']]);
  for (const [outsider, call] of [
    [server.guest, 'match'],
    [stranger, 'match'],
    [stranger, 'claimMatch'],
    [stranger, 'cancelMatch'],
  ]) {
    expect((await outsider.refusal(call, {id})).status).toBe(404);
  }
  expect(await ben.call('myRequests')).toMatchObject({
    challenges: [{id, actions: ['cancel', 'askForTime', 'claim']}],
    outgoing: [],
  });
  expect(await ana.call('myRequests')).toMatchObject({
    challenges: [],
    outgoing: [{id, challenged: {id: ben.id}}],
  });
  expect((await ben.call('mySummary')).requests).toBe(1);
  expect(await ben.call('claimMatch', {id})).toMatchObject({
    state: 'confirmed',
    opponentId: ben.id,
  });
});

test.each([
  [
    {note: 'ela re malaka'},
    {code: 'rephrase', message: 'Please rephrase', field: 'note'},
  ],
  [
    {targetKind: 'custom', targetText: 'γαμημένη στέκα'},
    {code: 'rephrase', field: 'targetText'},
  ],
  [{hallId: crypto.randomUUID()}, {code: 'unknownHall', field: 'hallId'}],
  [{startAt: '2020-01-01T10:00:00Z'}, {code: 'startTooSoon', field: 'startAt'}],
  [{mode: 'direct', challengedId: crypto.randomUUID()}, {status: 404}],
])(
  'a post with %o is refused and nothing is saved',
  async (change, refusal) => {
    expect(
      await ana.refusal('postMatch', await games.terms(change)),
    ).toMatchObject(refusal);
    expect(ids(await ana.call('myMatches'))).toEqual([]);
  },
);

test('an edit moves the post to its new hall’s city and moves its expiry', async () => {
  const patras = await server.hall({cityId: 'patras'});
  const {id} = await games.post(ana, {startAt: server.in(hours(1))});
  await ana.call('editMatch', {
    id,
    ...(await games.terms({hallId: patras.id, startAt: server.in(hours(3))})),
  });
  await server.advance(hours(2));
  expect(ids(await ben.call('feed', {cityId: 'patras'}))).toEqual([id]);
  await server.advance(hours(1));
  expect([
    (await ben.call('match', {id})).state,
    ids(await ana.call('myMatches')),
  ]).toEqual(['expired', []]);
});

test('a repeated post with one idempotency key makes one match', async () => {
  const send = async () =>
    ana.call('postMatch', await games.terms(), {
      'Idempotency-Key': 'one-post-only-0001',
    });
  const [first, second] = await Promise.all([send(), send()]);
  expect([second.id, ids(await feed(ana))]).toEqual([first.id, [first.id]]);
});

test('open posts are limited', async () => {
  for (let count = 0; count < limits.openPosts; count++) {
    await games.post(ana, {startAt: server.in(days(2 + count))});
  }
  expect(await ana.refusal('postMatch', await games.terms())).toMatchObject({
    status: 429,
    code: 'tooManyPosts',
  });
});
