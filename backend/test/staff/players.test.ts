import {days, minutes} from '@steka/core';
import {beforeAll, describe, expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {allPages} from '../support/reads.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {arrange, pair, play} = gamesOn(server);
/** Signed in, since a guest reads no comments. */
const card = (player: Player) => player.call('player', {id: player.id});
let moderator: Player;
beforeAll(async () => void (moderator = await server.moderator()));

const reason = 'A made-up reason';
const report = (reporter: Player, {id}: Player) =>
  reporter.call('reportPlayer', {
    id,
    reason: 'abuse',
    context: 'card',
    text: 'Rude at the table',
    appVersion: '1.0.0',
  });
const openOn = async (target: Player, reader = moderator) =>
  (await allPages(cursor => reader.call('staffReports', {cursor}))).filter(
    entry => entry.target.id === target.id,
  );

describe('reports', () => {
  test('they wait oldest first, and a closed one stays on the player’s page', async () => {
    const [anna, babis] = await pair();
    const target = await server.player();
    await report(anna, target);
    await server.advance(minutes(1));
    await report(babis, target);
    const waiting = await openOn(target);
    expect(waiting.map(entry => entry.reporter.id)).toEqual([
      anna.id,
      babis.id,
    ]);
    expect(waiting[0]).toMatchObject({
      text: 'Rude at the table',
      appVersion: '1.0.0',
    });

    const closing = {id: waiting[0]!.id, reason};
    await moderator.call('closeReport', closing);
    expect(await moderator.refusal('closeReport', closing)).toMatchObject({
      code: 'alreadyDone',
    });
    expect(await openOn(target)).toHaveLength(1);
    expect(await moderator.call('staffPlayer', {id: target.id})).toMatchObject({
      reports: [{open: true}, {open: false}],
      log: [{action: 'reportClosed', reason}],
    });
  });

  test('a moderator never learns of a report on them', async () => {
    const reported = await server.moderator();
    const before = await reported.call('staffQueues');
    await report(await server.player(), reported);
    const [{id}] = (await openOn(reported)) as [
      Awaited<ReturnType<typeof openOn>>[number],
    ];
    expect(await openOn(reported, reported)).toEqual([]);
    expect(await reported.call('staffQueues')).toEqual(before);
    expect(await reported.refusal('closeReport', {id, reason})).toMatchObject({
      status: 404,
    });
    expect(
      await reported.refusal('staffPlayer', {id: reported.id}),
    ).toMatchObject({code: 'ownCase'});

    await moderator.call('closeReport', {id, reason});
    const concerned = async (reader: Player) =>
      (await reader.call('auditLog')).items.map(entry => entry.player?.id);
    expect(await concerned(moderator)).toContain(reported.id);
    expect(await concerned(reported)).not.toContain(reported.id);
  });

  test('a moderator cannot act on their own report', async () => {
    const [target, opponent] = await pair();
    const upcoming = await arrange(target, opponent, {
      startAt: server.in(days(1)),
    });
    await report(moderator, target);
    const [own] = await openOn(target);
    expect(own?.own).toBe(true);
    expect(
      await moderator.refusal('closeReport', {id: own?.id, reason}),
    ).toMatchObject({code: 'ownCase'});
    expect(
      await moderator.refusal('suspendPlayer', {id: target.id, reason}),
    ).toMatchObject({code: 'ownCase'});
    expect((await opponent.call('match', {id: upcoming})).state).toBe(
      'confirmed',
    );
  });
});

test('a suspension ends upcoming matches, closes the reports and stops writes at once, until it is lifted', async () => {
  const [target, opponent] = await pair();
  const upcoming = await arrange(target, opponent, {
    startAt: server.in(days(1)),
  });
  await report(opponent, target);
  const order = {id: target.id, reason};

  await moderator.call('suspendPlayer', order);
  expect(await moderator.refusal('suspendPlayer', order)).toMatchObject({
    code: 'alreadyDone',
  });
  expect((await opponent.call('match', {id: upcoming})).state).toBe(
    'cancelled',
  );
  expect(await openOn(target)).toEqual([]);
  expect(await target.refusal('follow', {id: opponent.id})).toMatchObject({
    code: 'suspended',
  });

  await server.advance(minutes(1));
  await moderator.call('restorePlayer', order);
  await target.call('follow', {id: opponent.id});
  expect(
    (await moderator.call('staffPlayer', {id: target.id})).log,
  ).toMatchObject([{action: 'restored'}, {action: 'suspended'}]);
});

test('a player is found by name in either script, by email or by id, suspended or not', async () => {
  const {id, email} = await server.player({displayName: 'Χρήστος Λάμπρου'});
  await server.player({displayName: 'Χρήστος Νικολάου'});
  await moderator.call('suspendPlayer', {id, reason});
  const find = async (q: string) =>
    (await moderator.call('staffPlayers', {q})).items;
  for (const q of ['λαμπ', 'xristos lamprou', email.toUpperCase(), id]) {
    expect(await find(q)).toMatchObject([{id, email, suspended: true}]);
  }
  expect(await find('ΧΡΗΣ')).toHaveLength(2);
  expect(await find('%_(')).toEqual([]);
});

test('a removed comment leaves the card, and its tags stay', async () => {
  const [anna, babis] = await pair();
  const id = await play(anna, babis);
  await babis.call('rateOpponent', {
    id,
    stars: 1,
    tags: ['punctual'],
    comment: 'Lives at 12 Made-up Street',
  });
  await anna.call('rateOpponent', {id, stars: 5});
  expect((await card(anna)).comments).toHaveLength(1);
  expect(
    (await moderator.call('staffPlayer', {id: anna.id})).comments,
  ).toMatchObject([{matchId: id, rater: {id: babis.id}}]);

  const order = {id, raterId: babis.id, reason};
  await moderator.call('removeComment', order);
  expect(await moderator.refusal('removeComment', order)).toMatchObject({
    code: 'alreadyDone',
  });
  expect(await card(anna)).toMatchObject({comments: [], tags: {punctual: 1}});
  expect(await moderator.call('staffPlayer', {id: babis.id})).toMatchObject({
    comments: [],
    log: [{action: 'commentRemoved'}],
  });
});

test('a reset link lets a player back in, and stays out of the log', async () => {
  const player = await server.player();
  const {link} = await moderator.call('issueResetLink', {
    id: player.id,
    reason,
  });
  const token = link.split('/').at(-1)!;
  await server.guest.call('resetPassword', {
    token,
    newPassword: 'another made-up one',
  });
  expect((await player.signInAgain('another made-up one')).id).toBe(player.id);
  const {log} = await moderator.call('staffPlayer', {id: player.id});
  expect(log).toMatchObject([{action: 'resetLinkIssued'}]);
  expect(JSON.stringify(log)).not.toContain(token);
});

test.for(['issueResetLink', 'suspendPlayer'] as const)(
  '%s is refused for any moderator’s account',
  async name => {
    for (const {id} of [moderator, await server.moderator()]) {
      expect(await moderator.refusal(name, {id, reason})).toMatchObject({
        code: 'moderatorAccount',
      });
    }
  },
);

test('the log pages without a gap, even among entries of the same moment', async () => {
  const {id} = await server.player();
  for (let count = 0; count < 22; count++) {
    await moderator.call('issueResetLink', {id, reason: `Call ${count}`});
  }
  const entries = await allPages(cursor =>
    moderator.call('auditLog', {cursor}),
  );
  const reasons = entries
    .filter(entry => entry.player?.id === id)
    .map(entry => entry.reason);
  expect([reasons.length, new Set(reasons).size]).toEqual([22, 22]);
});
