import {days, hours, minutes} from '@steka/core';
import {expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {ids, told} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true, now: '2027-03-10T10:00:00Z'});
const games = gamesOn(server);
const tomorrow = (hour: number) => server.in(days(1) + hours(hour));

async function listed({id}: {id: string}) {
  const {hallId} = await server.guest.call('match', {id});
  return ids(await server.guest.call('feed', {hallId})).includes(id);
}

test('a request for another time seats the player then, and clashes go by the times that were asked for', async () => {
  const [host, asker, second, third] = await games.players(4);
  const wanted = await games.post(host, {startAt: tomorrow(0)});
  const nearPost = await games.post(second, {startAt: tomorrow(4)});
  const farPost = await games.post(third, {startAt: tomorrow(9)});
  const request = await asker.call('askToJoin', {
    id: wanted.id,
    startAt: tomorrow(4),
  });
  await asker.call('askToJoin', {id: nearPost.id, startAt: tomorrow(7)});
  await asker.call('askToJoin', {id: farPost.id, startAt: tomorrow(5)});
  expect((await host.call('matchRequests', wanted)).items[0].startAt).toBe(
    tomorrow(4),
  );

  await host.call('acceptRequest', {id: request.id});
  const seen = await Promise.all(
    [wanted, nearPost, farPost].map(({id}) => asker.call('match', {id})),
  );
  expect(seen[0]).toMatchObject({state: 'confirmed', startAt: tomorrow(4)});
  expect(seen.map(match => match.myRequest?.state)).toEqual([
    'accepted',
    'pending',
    'withdrawn',
  ]);
});

test('a move frees the old time, books the new one, and takes the timers along', async () => {
  const [host, joiner, other] = await games.players(3);
  const [old, next] = [server.in(hours(3)), server.in(hours(8))];
  const {id} = await games.seat(host, joiner, {startAt: old});
  const atOld = await games.post(joiner, {startAt: old});
  const atNext = await games.post(joiner, {startAt: next, mode: 'open'});
  await joiner.call('proposeMove', {id, startAt: next});
  expect((await host.call('mySummary')).awaiting).toMatchObject([
    {id, proposal: {byId: joiner.id, startAt: next}},
  ]);
  expect((await other.call('match', {id})).proposal).toBe(null);
  expect([await listed(atOld), await listed(atNext)]).toEqual([false, true]);

  expect(await host.call('acceptMove', {id, startAt: next})).toMatchObject({
    startAt: next,
    proposal: null,
  });
  expect([await listed(atOld), await listed(atNext)]).toEqual([true, false]);
  expect((await other.attempt('claimMatch', {id: atNext.id})).body.code).toBe(
    'opponentClash',
  );
  await server.advance(hours(6) - 1);
  expect(await told(joiner, id)).toEqual(['matchMoved']);
  await server.advance(1);
  expect(await told(joiner, id)).toEqual(['matchMoved', 'stillOn']);
});

test('a post leaves the feed while its host is booked within 2 hours of it', async () => {
  const [host, rival] = await games.pair();
  const near = await games.post(host, {
    startAt: server.in(days(1) + minutes(119)),
  });
  const clear = await games.post(host, {startAt: tomorrow(2)});
  const match = await games.seat(rival, host, {startAt: tomorrow(0)});
  const postedSince = await games.post(host, {startAt: tomorrow(-1)});
  expect(await Promise.all([near, clear, postedSince].map(listed))).toEqual([
    false,
    true,
    false,
  ]);
  const hidden = await host.call('match', near);
  expect([
    hidden.hostBooked,
    postedSince.hostBooked,
    hidden.revision > near.revision,
  ]).toEqual([true, true, true]);

  await host.call('editMatch', {
    id: postedSince.id,
    ...(await games.terms({startAt: tomorrow(-2)})),
  });
  expect(await listed(postedSince)).toBe(true);
  await rival.call('cancelMatch', match);
  expect(await listed(near)).toBe(true);
});

test('a live table leaves the feed once a seat at it would clash', async () => {
  const [host, rival] = await games.pair();
  const table = await games.post(host, {live: true, startAt: null});
  await games.seat(rival, host, {startAt: server.in(minutes(160))});
  await server.advance(minutes(25));
  expect(await listed(table)).toBe(true);
  await server.advance(1);
  expect(await listed(table)).toBe(false);
});

test('a challenge whose sender is now booked: the sender is told, and the other can answer with a time', async () => {
  const [sender, challenged, rival] = await games.players(3);
  const {id} = await games.post(sender, {
    mode: 'direct',
    challengedId: challenged.id,
  });
  await games.seat(rival, sender);
  const {body} = await challenged.attempt('claimMatch', {id});
  expect(body.message).toContain('Agree on another time');
  expect(await told(sender, id)).toEqual(['challengeClashes']);

  const request = await challenged.call('askToJoin', {
    id,
    startAt: tomorrow(2),
  });
  expect((await sender.call('myRequests')).incoming).toMatchObject([
    {requests: [{id: request.id}]},
  ]);
  await sender.call('acceptRequest', {id: request.id});
  expect(await challenged.call('match', {id})).toMatchObject({
    state: 'confirmed',
    hostBooked: false,
  });
});

test('a notice keeps the time and hall that it was about', async () => {
  const [host, asker] = await games.pair();
  const {id, startAt, hallId} = await games.post(host);
  await asker.call('askToJoin', {id});
  const moved = await games.terms({
    startAt: tomorrow(3),
    hallId: (await server.hall()).id,
  });
  await host.call('editMatch', {id, ...moved});
  const about = async player => (await player.call('myNotices')).items[0].match;
  expect(await about(host)).toMatchObject({startAt, hall: {id: hallId}});
  expect(await about(asker)).toMatchObject({
    startAt: moved.startAt,
    hall: {id: moved.hallId},
  });
});

test('retiring a hall ends its posts and warns its matches, which the moderator can count first', async () => {
  const [host, asker, rival, joiner] = await games.players(4);
  const moderator = await server.moderator();
  const {id: hallId} = await server.hall();
  const post = await games.post(host, {hallId});
  await asker.call('askToJoin', {id: post.id});
  const challenge = await games.post(host, {
    hallId,
    mode: 'direct',
    challengedId: asker.id,
  });
  const match = await games.seat(rival, joiner, {hallId});
  expect(await moderator.call('hallGamesAhead', {id: hallId})).toEqual({
    posts: 2,
    matches: 1,
  });

  const {hall} = await moderator.call('hallPoster', {id: hallId});
  const file = Buffer.from(
    `id,name,city,lat,lng,retired\n${hallId},${hall.name},${hall.cityId},${hall.lat},${hall.lng},true\n`,
  ).toString('base64');
  expect(
    (await moderator.call('previewHallImport', {file})).gamesAhead,
  ).toEqual({posts: 2, matches: 1});
  await moderator.call('editHall', {
    ...hall,
    retired: true,
    reason: 'Closed down',
  });
  expect(await host.call('match', post)).toMatchObject({
    state: 'cancelled',
    ending: 'hallRetired',
  });
  for (const player of [host, asker]) {
    expect((await told(player, post.id)).at(-1)).toBe('postHallRetired');
    expect((await told(player, challenge.id)).at(-1)).toBe('postHallRetired');
  }
  for (const player of [rival, joiner]) {
    expect((await told(player, match.id)).at(-1)).toBe('matchHallRetired');
    expect(await player.call('match', match)).toMatchObject({
      state: 'confirmed',
      hallRetired: true,
    });
  }
  // A seat that is given back there does not open the game again.
  expect((await joiner.call('cancelMatch', match)).state).toBe('cancelled');
});
