import {days, hours, minutes} from '@steka/core';
import {beforeEach, expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn, win} from '../support/games.ts';
import {ids, told} from '../support/reads.ts';

const server = useServer({frozen: true});
let games, ana, ben, cleo;

beforeEach(async () => {
  games = gamesOn(server);
  [ana, ben, cleo] = await games.players(3);
});

test('the host sees the askers’ cards, accepts one, and the other is declined', async () => {
  const {id} = await games.post(ana);
  const request = await ben.call('askToJoin', {id});
  await server.advance(1000);
  await cleo.call('askToJoin', {id});
  expect((await ana.call('myRequests')).incoming).toMatchObject([
    {
      match: {id, pendingRequests: 2},
      requests: [{player: {id: ben.id}}, {player: {id: cleo.id}}],
    },
  ]);
  expect((await ana.call('mySummary')).requests).toBe(2);
  expect(ids(await ben.call('matchRequests', {id}))).toEqual([request.id]);

  expect((await cleo.refusal('acceptRequest', request)).status).toBe(404);
  expect((await ben.refusal('acceptRequest', request)).status).toBe(403);
  expect((await ana.refusal('withdrawRequest', request)).status).toBe(403);
  await ana.call('acceptRequest', request);

  expect(
    (await ana.call('matchRequests', {id})).items.map(({state}) => state),
  ).toEqual(['accepted', 'declined']);
  expect([
    ids(await ben.call('myMatches')),
    ids(await cleo.call('myMatches')),
  ]).toEqual([[id], []]);
  expect((await cleo.call('myRequests')).outgoing).toMatchObject([
    {id, myRequest: {ending: 'seatFilled'}},
  ]);
  expect((await ben.call('myRequests')).outgoing).toEqual([]);
});

test('a claim outside the range names it, in the caller’s language', async () => {
  const {id} = await games.post(ana, {mode: 'open', catMin: 'A', catMax: 'B'});
  const refusal = await ben.refusal(
    'claimMatch',
    {id},
    {'Accept-Language': 'el'},
  );
  expect(refusal).toMatchObject({
    status: 409,
    code: 'outsideRange',
    message: expect.stringContaining('κατηγορίες A–B'),
  });
});

test('a seat withdraws the requests that now clash, and only those', async () => {
  const near = await games.post(cleo, {
    startAt: server.in(days(1) + minutes(119)),
  });
  const far = await games.post(cleo, {
    startAt: server.in(days(1) + minutes(120)),
  });
  await ben.call('askToJoin', near);
  const farRequest = await ben.call('askToJoin', far);
  await games.seat(ana, ben);
  expect((await ben.call('match', near)).myRequest).toMatchObject({
    state: 'withdrawn',
    ending: 'clash',
  });
  expect((await cleo.call('acceptRequest', farRequest)).state).toBe('accepted');
});

test('a host is told that the asker is not free, but not where or when', async () => {
  await games.seat(ana, ben);
  const request = await ben.call('askToJoin', await games.post(cleo));
  expect(await cleo.refusal('acceptRequest', request)).toEqual({
    status: 409,
    code: 'opponentClash',
    message: expect.not.stringMatching(/\d|Hall/),
  });
});

test('a rematch can follow a reported result, even if that result is then withdrawn', async () => {
  const {id} = await games.started(ana, ben);
  const rematch = await games.post(ana, {
    mode: 'direct',
    challengedId: ben.id,
    live: true,
    startAt: null,
  });
  expect((await ben.refusal('claimMatch', rematch)).code).toBe('clash');
  await ana.call('reportResult', {id, ...win(ana)});
  await ben.call('claimMatch', rematch);
  expect((await ana.call('withdrawResult', {id})).result).toBeNull();
});

test('the still-on check and its release survive restarts', async () => {
  const {id} = await games.seat(ana, ben, {startAt: server.in(hours(3))});
  await server.restart(hours(1));
  expect((await ben.call('mySummary')).awaiting).toMatchObject([
    {id, awaiting: {kind: 'stillOn', until: server.in(hours(1))}},
  ]);
  await server.advance(hours(1));
  expect(await ana.call('match', {id})).toMatchObject({
    state: 'open',
    opponent: null,
  });
  expect([await told(ben, id), await told(ana, id)]).toEqual([
    ['stillOn', 'seatLost'],
    ['seatClaimed', 'seatReleased'],
  ]);
  expect([
    ids(await ben.call('myMatches')),
    (await ben.call('mySummary')).awaiting,
  ]).toEqual([[], []]);
  expect((await cleo.call('claimMatch', {id})).state).toBe('confirmed');
});

test('the host’s reminders go once each', async () => {
  const {id} = await games.post(ana);
  await ben.call('askToJoin', {id});
  for (const period of [hours(1), hours(1), hours(4), hours(6)]) {
    await server.advance(period);
  }
  expect(await told(ana, id)).toEqual([
    'requestReceived',
    'requestReminder',
    'requestReminder',
  ]);
});

test('a late cancel is counted apart from the reliability figure', async () => {
  const {id} = await games.seat(ana, ben, {startAt: server.in(hours(3))});
  await server.advance(minutes(90));
  await ben.call('answerStillOn', {id, on: true});
  await ben.call('cancelMatch', {id});
  expect((await ana.call('player', ben)).reliability).toEqual({
    percent: null,
    completed: 0,
    noShows: 0,
    lateCancels: 1,
  });
});

test('messages and the story are for the two players', async () => {
  const {id} = await games.seat(ana, ben);
  await ben.call('sendMessage', {id, code: 'running10'});
  expect((await ana.call('match', {id})).messages).toMatchObject([
    {senderId: ben.id, code: 'running10'},
  ]);
  expect(await cleo.call('match', {id})).toMatchObject({
    messages: [],
    story: [],
    actions: [],
  });
  expect(
    (await cleo.refusal('sendMessage', {id, code: 'arrived'})).status,
  ).toBe(403);
});

test('sockets hear of their own matches and their city’s feed, but nothing of a blocked host', async () => {
  await cleo.call('block', ana);
  const [hosts, guests, blockers] = await Promise.all(
    [ana, server.guest, cleo].map(client => client.socket()),
  );
  const about = matchId => event => event.matchId === matchId;
  await Promise.all([guests.watch('athens'), blockers.watch(null)]);
  const {id} = await games.post(ana, {mode: 'open'});
  await games.post(ana, {
    mode: 'direct',
    challengedId: ben.id,
    startAt: server.in(days(2)),
  });
  expect((await guests.next('match', about(id))).match).toEqual(
    await server.guest.call('match', {id}),
  );

  await ben.call('claimMatch', {id});
  expect((await guests.next('match', about(id))).match).toEqual(
    await server.guest.call('match', {id}),
  );
  expect((await hosts.next('notice')).notice).toMatchObject({
    kind: 'seatClaimed',
    matchId: id,
  });
  await server.settle();
  await Promise.all([hosts, guests, blockers].map(socket => socket.flush()));
  expect(hosts.events.filter(about(id))).toMatchObject([
    {concernsReader: true, match: {state: 'open'}},
    {concernsReader: true, match: await ana.call('match', {id})},
  ]);
  const byAna = event => event.match.hostId === ana.id;
  expect([...guests.events, ...blockers.events].filter(byAna)).toEqual([]);
  [hosts, guests, blockers].forEach(socket => socket.close());
});

test.each([
  ['pick', 'askToJoin'],
  ['open', 'claimMatch'],
])(
  'nobody joins a %s game that has changed since they saw it',
  async (mode, join) => {
    const seen = await games.post(ana, {mode});
    const {id} = seen;
    const moved = await ana.call('editMatch', {
      ...seen,
      startAt: server.in(days(9)),
    });
    expect(await ben.refusal(join, {id, seen})).toMatchObject({
      status: 409,
      code: 'postChanged',
    });
    await ana.call('editMatch', {...moved, note: 'Bring chalk'});
    expect((await ben.attempt(join, {id, seen: moved})).status).toBe(200);
  },
);
