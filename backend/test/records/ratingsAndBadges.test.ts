import {days, hours} from '@steka/core';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {honoursOf} from '../support/reads.ts';

const server = useServer({frozen: true});
const {decide, pair, play, start} = gamesOn(server);
/** Signed in, since a guest reads no comments. */
const card = (player: Player) => player.call('player', {id: player.id});

describe('ratings and tags', () => {
  test('tags show at once and count each opponent once', async () => {
    const [anna, friend] = await pair();
    for (const rater of [friend, friend, await server.player()]) {
      await rater.call('rateOpponent', {
        id: await play(anna, rater),
        stars: 5,
        tags: ['fairPlay'],
      });
    }
    expect((await card(anna)).tags).toEqual({fairPlay: 2});
  });

  test('stars and comments wait for the other rating or 72 hours, and stars for three opponents', async () => {
    const anna = await server.player();
    async function ratedBy(stars: number, comment: string) {
      const rater = await server.player();
      const id = await play(anna, rater);
      await rater.call('rateOpponent', {id, stars, comment});
      return id;
    }
    const first = await ratedBy(5, 'A fine evening');
    expect((await card(anna)).comments).toEqual([]);
    await anna.call('rateOpponent', {id: first, stars: 3});
    expect(await card(anna)).toMatchObject({
      stars: null,
      comments: ['A fine evening'],
    });

    await ratedBy(4, 'Quick player');
    const last = await ratedBy(4, 'Good safety play');
    expect((await card(anna)).stars).toBeNull();
    await server.advance(hours(72));
    expect(await card(anna)).toMatchObject({
      stars: 4.3,
      comments: ['Good safety play', 'Quick player', 'A fine evening'],
    });

    await decide(await server.moderator(), last, {outcome: 'void'});
    expect(await card(anna)).toMatchObject({
      stars: null,
      comments: ['Quick player', 'A fine evening'],
    });
  });
});

describe('badges', () => {
  test('Giant killer uses the categories that the two had when the seat was taken', async () => {
    const david = await server.player({category: 'D'});
    const giant = await server.player({category: 'B'});
    const id = await start(david, giant);
    await giant.call('editProfile', {category: 'E'});
    const {version} = await david.call('reportResult', {
      id,
      winnerId: david.id,
      scoreHost: 5,
      scoreOpp: 4,
    });
    await giant.call('confirmResult', {id, version});
    expect(await card(david)).toMatchObject({
      badges: ['firstMatch', 'firstWin', 'decider', 'giantKiller'],
      stats: {pool: {byCategory: [{category: 'B', wins: 1}]}},
    });
  });

  test('a void takes a badge back, and earning it again brings no second notice', async () => {
    const [anna, babis] = await pair();
    const id = await play(anna, babis, {scoreOpp: 0});
    await decide(await server.moderator(), id, {outcome: 'void'});
    expect((await card(anna)).badges).toEqual([]);
    expect((await anna.call('myRivals')).items).toEqual([]);
    await play(anna, babis, {scoreOpp: 0});
    expect((await card(anna)).badges).toContain('whitewash');
    expect(await honoursOf(anna)).toEqual([
      'firstMatch',
      'firstWin',
      'whitewash',
    ]);
  });
});

test('a deleted player leaves no card, name or comment, and their opponent’s figures as they were', async () => {
  const anna = await server.player();
  const moderator = await server.moderator();
  const leavers = [
    await server.player({displayName: 'Zenobia One'}),
    await server.player({displayName: 'Zenobia Two'}),
  ];
  for (const leaver of leavers) {
    const id = await play(anna, leaver);
    await leaver.call('rateOpponent', {
      id,
      stars: 5,
      tags: ['helpful'],
      comment: `Zenobia was here, ${leavers.indexOf(leaver)}`,
    });
    await anna.call('rateOpponent', {
      id,
      stars: 5,
      comment: 'Thank you Zenobia',
    });
    const score = {winnerId: anna.id, scoreHost: 5, scoreOpp: 2};
    await decide(
      moderator,
      id,
      {outcome: 'correct', score},
      `${leaver.displayName} agrees`,
    );
    await moderator.call('issueResetLink', {
      id: leaver.id,
      reason: `Asked from ${leaver.email}`,
    });
  }
  const before = await card(anna);
  expect(before.comments).toHaveLength(2);

  for (const leaver of leavers) {
    await leaver.call('deleteAccount', {password: leaver.password});
    expect(await anna.refusal('player', {id: leaver.id})).toMatchObject({
      status: 404,
    });
  }

  expect(await card(anna)).toEqual({...before, comments: []});
  expect((await anna.call('myRivals')).items).toMatchObject(
    Array(2).fill({wins: 1, player: {former: true}}),
  );
  for (const table of ['ratings', 'records', 'staff_actions', 'matches']) {
    const stored = JSON.stringify(
      await server.db.execute(sql`select * from ${sql.identifier(table)}`),
    );
    expect(stored).not.toMatch(
      new RegExp(['Zenobia', ...leavers.map(leaver => leaver.email)].join('|')),
    );
  }
});

test('a record follows a change to a match of long ago, which it had stopped recounting', async () => {
  const [anna, friend] = await pair();
  const id = await play(anna, friend);
  await friend.call('rateOpponent', {id, stars: 5, comment: 'Good game'});
  await server.advance(days(60));
  await play(anna, friend);
  expect(await card(anna)).toMatchObject({
    comments: ['Good game'],
    stats: {pool: {played: 2, streak: 2}},
  });

  const moderator = await server.moderator();
  await moderator.call('removeComment', {
    id,
    raterId: friend.id,
    reason: 'Asked for',
  });
  expect((await card(anna)).comments).toEqual([]);
  await play(anna, friend);
  await decide(moderator, id, {outcome: 'void'});
  expect((await card(anna)).stats.pool).toMatchObject({played: 2, streak: 2});
  expect((await anna.call('myRivals')).items).toMatchObject([{wins: 2}]);
});
