import {randomUUID} from 'node:crypto';
import {days, hours, limits, slotStartAfter, toIso} from '@steka/core';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {halls} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn, raceToFive} from '../support/games.ts';
import {noticesOf} from '../support/reads.ts';

const server = useServer({now: '2027-03-22T10:00:00Z', frozen: true});
const {post, seat} = gamesOn(server);
const friday = {weekday: 5, time: '21:00'};

/** A slot for Friday 21:00, made on a Monday. */
async function newSlot() {
  await server.advanceTo(
    slotStartAfter({weekday: 1, time: '12:00'}, server.now()),
  );
  const [host, {id: hallId}] = [await server.player(), await server.hall()];
  const template = {
    ...raceToFive,
    hallId,
    mode: 'pick',
    note: 'Friday night',
  } as const;
  const {id, nextStartAt} = await host.call('createSlot', {
    ...friday,
    template,
  });
  const posts = async () =>
    (await host.call('myMatches', {section: 'upcoming'})).items;
  const starts = async () => (await posts()).map(match => match.startAt);
  return {
    host,
    hallId,
    template,
    id,
    posts,
    starts,
    start: Date.parse(nextStartAt!),
  };
}

test('posts 24 hours ahead, once for each date, and tells the hall’s fans', async () => {
  const {host, hallId, id, posts, starts, start} = await newSlot();
  const fan = await server.player();
  await fan.call('starHall', {id: hallId});
  await server.advanceTo(start - hours(24) - 1);
  expect(await posts()).toEqual([]);
  await server.advance(1);
  const [match] = await posts();
  expect(match).toMatchObject({
    startAt: '2027-04-02T18:00:00.000Z',
    source: 'recurring',
    note: 'Friday night',
  });
  expect(await noticesOf(fan)).toEqual([['postAtStarredHall', match!.id]]);

  await host.call('cancelMatch', {id: match!.id});
  await host.call('pauseSlot', {id, paused: true});
  await host.call('pauseSlot', {id, paused: false});
  await server.advance(hours(1));
  expect(await posts()).toEqual([]);
  await server.advance(days(7));
  expect(await starts()).toEqual(['2027-04-09T18:00:00.000Z']);
});

test('a paused slot posts nothing, and unpaused within 24 hours posts the following week', async () => {
  const {host, id, starts, start} = await newSlot();
  expect(await host.call('pauseSlot', {id, paused: true})).toMatchObject({
    paused: true,
    nextStartAt: null,
  });
  await server.advanceTo(start - hours(24));
  await host.call('pauseSlot', {id, paused: false});
  await server.advance(hours(1));
  expect(await starts()).toEqual([]);
  await server.advanceTo(start + days(6));
  expect(await starts()).toEqual([toIso(start + days(7))]);
});

test('after an outage of weeks it posts only the coming game', async () => {
  const {starts, start} = await newSlot();
  await server.restart(start + days(14) - hours(5) - server.now());
  expect(await starts()).toEqual([toIso(start + days(14))]);
});

test('a retired hall or a suspension skips the week and no more', async () => {
  const {host, hallId, starts, start} = await newSlot();
  const retire = (retired: boolean) =>
    server.db.update(halls).set({retired}).where(eq(halls.id, hallId));
  await retire(true);
  expect((await host.call('mySlots')).items).toMatchObject([
    {paused: false, nextStartAt: null},
  ]);
  await server.advanceTo(start - hours(24));
  expect(await starts()).toEqual([]);
  expect((await host.call('myNotices')).items).toMatchObject([
    {kind: 'slotHallRetired', detail: toIso(start)},
  ]);
  await retire(false);

  const moderator = await server.moderator();
  await moderator.call('suspendPlayer', {id: host.id, reason: 'Spam'});
  await server.advance(days(7));
  expect(await starts()).toEqual([]);
  await moderator.call('restorePlayer', {id: host.id, reason: 'Appeal'});
  await server.advance(days(7));
  expect(await starts()).toEqual([toIso(start + days(14))]);
});

test('only its owner pauses or deletes it, and a deleted slot posts nothing', async () => {
  const {host, id, starts, start} = await newSlot();
  const other = await server.player();
  expect(await other.refusal('pauseSlot', {id, paused: true})).toMatchObject({
    status: 404,
  });
  expect(await other.refusal('deleteSlot', {id})).toMatchObject({status: 404});
  await host.call('deleteSlot', {id});
  await server.advanceTo(start - hours(1));
  expect(await starts()).toEqual([]);
});

test('a bad template, or one slot too many, is refused and saves nothing', async () => {
  const {host, template} = await newSlot();
  for (const [change, code, field] of [
    [{note: 'ela re malaka'}, 'rephrase', 'note'],
    [{mode: 'direct', challengedId: randomUUID()}, 'slotNotPublic', 'mode'],
    [{hallId: randomUUID()}, 'unknownHall', 'hallId'],
    [{targetValue: 4}, 'unlistedTarget', 'targetValue'],
  ] as const) {
    expect(
      await host.refusal('createSlot', {
        ...friday,
        template: {...template, ...change},
      }),
    ).toMatchObject({code, field: `template.${field}`});
  }
  for (let held = 1; held < limits.slots; held++) {
    await host.call('createSlot', {
      weekday: 2,
      time: `20:${10 + held}`,
      template,
    });
  }
  expect(
    await host.refusal('createSlot', {...friday, weekday: 3, template}),
  ).toMatchObject({code: 'tooManySlots'});
});

test('a slot shows the game that it has posted until that is over, paused or not', async () => {
  const {host, id, posts, start} = await newSlot();
  await server.advanceTo(start - hours(5));
  const [tonight] = await posts();
  expect(await host.call('pauseSlot', {id, paused: true})).toMatchObject({
    posted: {id: tonight!.id, startAt: toIso(start), state: 'open'},
  });
  await host.call('cancelMatch', {id: tonight!.id});
  expect((await host.call('mySlots')).items).toMatchObject([{posted: null}]);
});

test('the owner is told of a week that a limit skips, and of a post that a clash puts on hold', async () => {
  const {host, posts, start} = await newSlot();
  for (let hour = 1; hour <= limits.openPostsPerDay; hour++) {
    await post(host, {startAt: toIso(start - hours(hour))});
  }
  await server.advanceTo(start - hours(24));
  expect(await noticesOf(host)).toEqual([['slotOverLimit', null]]);

  await server.advanceTo(start + days(1));
  const startAt = toIso(start + days(7) - hours(1));
  await seat(await server.player(), host, {startAt});
  await server.advanceTo(start + days(6));
  const onHold = (await posts()).find(({hostBooked}) => hostBooked);
  expect((await noticesOf(host))[0]).toEqual(['slotClashes', onHold!.id]);
});

test('the same slot is refused, as a new one and as an edit', async () => {
  const {host, template} = await newSlot();
  const same = {...friday, template: {...template, note: 'Other words'}};
  const {id} = await host.call('createSlot', {...same, weekday: 2});
  const refused = {status: 409, code: 'slotExists'};
  expect(await host.refusal('createSlot', same)).toMatchObject(refused);
  expect(await host.refusal('editSlot', {...same, id})).toMatchObject(refused);
});

test('an edit counts from the next post, and no date is posted twice', async () => {
  const {host, id, template, posts, start} = await newSlot();
  await server.advanceTo(start - hours(24));
  await host.call('editSlot', {
    id,
    weekday: 5,
    time: '23:00',
    template: {...template, tablePayer: 'loser'},
  });
  await server.advance(hours(3));
  expect(await posts()).toMatchObject([
    {startAt: toIso(start), tablePayer: null},
  ]);
  await server.advance(days(7));
  expect(await posts()).toMatchObject([
    {startAt: toIso(start + days(7) + hours(2)), tablePayer: 'loser'},
  ]);
});
