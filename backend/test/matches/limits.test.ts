import {days, hours, limits, minutes} from '@steka/core';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {notices} from '../../src/tables/index.ts';
import {gamesOn, raceToFive, win} from '../support/games.ts';
import type {Player} from '../support/index.ts';
import {told} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true, now: '2027-02-01T08:00:00Z'});
const {card, logWin, pair, players, post, postOpen, seat, terms} =
  gamesOn(server);

const refused = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toThrow(`"code":"${code}"`);
const playNow = {live: true, startAt: undefined};
const challengeOf = ({id}: Player) =>
  ({mode: 'direct', challengedId: id}) as const;
const unread = async (player: Player) =>
  (await player.call('mySummary')).unreadNotices;

async function repeat(times: number, act: (turn: number) => Promise<unknown>) {
  for (let turn = 0; turn < times; turn++) {
    await act(turn);
  }
}

test('a host has one live table, however they come by a second', async () => {
  const [host] = await pair();
  const {id} = await post(host, playNow);
  await refused(post(host, playNow), 'alreadyLive');
  const later = await post(host);
  const goLive = async () =>
    host.call('editMatch', {id: later.id, ...(await terms(playNow))});
  await refused(goLive(), 'alreadyLive');
  await host.call('editMatch', {
    id,
    ...(await terms({...playNow, note: 'Table 4'})),
  });
  await host.call('cancelMatch', {id});
  expect((await goLive()).live).toBe(true);
});

test('five open posts start on one day of the hall’s calendar', async () => {
  const [host] = await pair();
  await repeat(5, () => post(host, {startAt: '2027-02-10T10:00:00Z'}));
  const lateThatDay = {startAt: '2027-02-10T21:59:00Z'};
  await refused(post(host, lateThatDay), 'tooManyPostsThatDay');
  const {id} = await post(host, {startAt: '2027-02-10T22:00:00Z'});
  await refused(
    host.call('editMatch', {id, ...(await terms(lateThatDay))}),
    'tooManyPostsThatDay',
  );
});

test('challenging and cancelling stops after ten, and a block leaves none of it unread', async () => {
  const [pest, victim, other] = await players(3);
  await repeat(10, async () =>
    pest.call('cancelMatch', {id: (await post(pest, challengeOf(victim))).id}),
  );
  await refused(post(pest, challengeOf(victim)), 'tooManyChallenges');
  await post(pest, challengeOf(other));
  await server.advance(days(1));
  await post(pest, challengeOf(victim));
  await post(other, challengeOf(victim));
  expect(await unread(victim)).toBe(22);
  await victim.call('block', {id: pest.id});
  expect(await unread(victim)).toBe(1);
});

test('editing a challenge again and again stops too', async () => {
  const [pest, victim] = await pair();
  const {id} = await post(pest, challengeOf(victim));
  const edit = async (turn: number) =>
    pest.call('editMatch', {
      id,
      ...(await terms({...challengeOf(victim), note: `Take ${turn}`})),
    });
  await repeat(limits.nudgesPerPairPerDay, edit);
  await refused(edit(-1), 'tooManyNudges');
});

test('messages, proposals, new targets and corrections to one player share a limit, whatever the match', async () => {
  const [pest, victim, other] = await players(3);
  const asked = await post(pest, {startAt: server.in(days(3))});
  await victim.call('askToJoin', {id: asked.id});
  const {id} = await seat(victim, pest);
  const log = await pest.call('logGame', {
    ...raceToFive,
    ...win(pest),
    hallId: asked.hallId,
    startAt: server.in(-hours(1)),
    opponentId: victim.id,
  });
  const nudges = [
    async (turn: number) =>
      pest.call('editMatch', {
        id: asked.id,
        ...(await terms({
          startAt: asked.startAt,
          targetValue: turn % 2 ? 5 : 7,
        })),
      }),
    (turn: number) =>
      pest.call('proposeMove', {id, startAt: server.in(days(5 + turn))}),
    (turn: number) =>
      pest.call('reportResult', {id: log.id, ...win(pest, 5, turn % 2)}),
    () => pest.call('sendMessage', {id, code: 'cantMake'}),
  ];
  for (const nudge of nudges) {
    await repeat(4, nudge);
  }
  await repeat(limits.nudgesPerPairPerDay - 16, nudges[0]!);
  for (const nudge of nudges) {
    await refused(nudge(4), 'tooManyNudges');
  }

  // The way out, the other direction and other players stay open.
  await victim.call('sendMessage', {id, code: 'cantMake'});
  await pest.call('cancelMatch', {id});
  await pest.call('sendMessage', {
    id: (await seat(other, pest)).id,
    code: 'cantMake',
  });
});

test('a player asks for or claims one match three times', async () => {
  const [host, pest, other] = await players(3);
  const {id} = await post(host);
  await repeat(3, async () =>
    pest.call('withdrawRequest', {id: (await pest.call('askToJoin', {id})).id}),
  );
  await refused(pest.call('askToJoin', {id}), 'tooManyTries');
  await other.call('askToJoin', {id});

  const open = {id: (await post(host, {mode: 'open'})).id};
  await repeat(3, async () => {
    await pest.call('claimMatch', open);
    await pest.call('cancelMatch', open);
  });
  await refused(pest.call('claimMatch', open), 'tooManyTries');
  expect(await told(host, open.id)).toHaveLength(6);
  expect((await other.call('claimMatch', open)).opponentId).toBe(other.id);
});

test('a newcomer holds five seats until their first completed match', async () => {
  const [host, newcomer] = await pair();
  const onDay = (day: number) => ({startAt: server.in(days(day))});
  await repeat(5, turn => seat(host, newcomer, onDay(turn + 1)));
  await refused(seat(host, newcomer, onDay(6)), 'newcomerSeats');
  const request = await newcomer.call('askToJoin', {
    id: (await post(host, onDay(7))).id,
  });
  await refused(
    host.call('acceptRequest', {id: request.id}),
    'askerHasEnoughSeats',
  );
  await seat(host, newcomer, {...onDay(8), ...challengeOf(newcomer)});
  await seat(newcomer, host, onDay(9));

  await logWin(newcomer, host);
  expect((await host.call('acceptRequest', {id: request.id})).state).toBe(
    'accepted',
  );
});

test('ten of a host’s posts a day are announced', async () => {
  const [host, searcher] = await pair();
  const hall = await server.hall();
  await searcher.call('saveSearch', {discipline: 'pool', hallId: hall.id});
  const postOn = (turn: number) =>
    postOpen(host, {hallId: hall.id, startAt: server.in(days(turn + 2))});
  const heard = () =>
    server.db.$count(notices, eq(notices.playerId, searcher.id));
  await repeat(14, postOn);
  expect(await heard()).toBe(10);
  await server.advance(days(1));
  await postOn(0);
  expect(await heard()).toBe(11);
});

test('a keen newcomer’s week, 14 games with four rivals, meets no limit', async () => {
  const [keen, fan, ...rivals] = await players(6);
  const hall = await server.hall();
  await fan.call('starHall', {id: hall.id});
  const at = (lead: number) => ({hallId: hall.id, startAt: server.in(lead)});
  const rivalOn = (day: number) => rivals[day % 4];
  async function finish(id: string, host: Player, opponent: Player) {
    const {version} = await host.call('reportResult', {id, ...win(host)});
    await opponent.call('confirmResult', {id, version});
  }

  // The whole week is planned on its first morning: four seats in rivals' posts, and three posts of their own.
  const planned = [];
  for (let day = 0; day < 7; day++) {
    const [host, opponent] =
      day % 2 ? [keen, rivalOn(day)] : [rivalOn(day), keen];
    const {id} = await postOpen(host, at(days(day) + hours(1)));
    await opponent.call('claimMatch', {id});
    planned.push({id, host, opponent});
  }
  for (const [day, {id, host, opponent}] of planned.entries()) {
    const morning = server.now();
    await server.advance(hours(1.5));
    await finish(id, host, opponent);
    const rival = rivalOn(day);
    if (day % 3 === 0) {
      await server.advance(hours(4));
      await logWin(rival, keen, hall.id);
    } else {
      const again = await postOpen(keen, {
        ...at(minutes(20)),
        ...(day % 3 === 1 ? playNow : challengeOf(rival)),
      });
      await rival.call('claimMatch', {id: again.id});
      await server.advance(hours(1));
      await finish(again.id, keen, rival);
    }
    const next = planned[day + 1];
    if (next) {
      await server.advanceTo(morning + hours(23));
      await next.opponent.call('answerStillOn', {id: next.id, on: true});
      await server.advance(hours(1));
    }
  }
  expect(await card(keen)).toMatchObject({
    opponents: 4,
    reliability: {completed: 14},
  });
  expect(await unread(fan)).toBe(9);
});
