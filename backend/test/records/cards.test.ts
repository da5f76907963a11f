import {randomUUID} from 'node:crypto';
import {days, hours} from '@steka/core';
import {describe, expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {caromTo30, gamesOn} from '../support/games.ts';
import {allPages, honoursOf} from '../support/reads.ts';

const server = useServer({frozen: true});
const {accuse, arrange, card, decide, hallId, pair, play, start} =
  gamesOn(server);

describe('the card', () => {
  test('a new player reads as new, to a guest too', async () => {
    expect(await card(await server.player())).toMatchObject({
      reliability: {percent: null, completed: 0, noShows: 0, lateCancels: 0},
      verified: false,
      titleIdx: 0,
      badges: [],
      tags: {},
      stars: null,
      headToHead: null,
      stats: {pool: {played: 0, winRate: null}, carom: {played: 0}},
    });
  });

  test('it counts a result only once it is confirmed, and pool apart from carom', async () => {
    const [anna, babis] = await pair();
    await play(anna, babis);
    await play(anna, babis);
    await play(babis, anna, {winnerId: anna.id, scoreHost: 2, scoreOpp: 5});
    const level = {
      winnerId: null,
      scoreHost: 30,
      scoreOpp: 30,
      innings: 26,
      highRunHost: 4,
      highRunOpp: 6,
    };
    await play(babis, anna, level, caromTo30);
    const pending = await start(anna, babis);
    await anna.call('reportResult', {
      id: pending,
      winnerId: anna.id,
      scoreHost: 5,
      scoreOpp: 0,
    });

    expect(await babis.call('player', {id: anna.id})).toMatchObject({
      opponents: 1,
      reliability: {percent: 100, completed: 4},
      headToHead: {wins: 0, draws: 1, losses: 3},
      stats: {
        pool: {
          played: 3,
          wins: 3,
          streak: 3,
          bestVenue: {played: 3, hall: {id: await hallId()}},
        },
        carom: {
          played: 1,
          draws: 1,
          streak: 0,
          averages: [{generalAverage: '1.153', highRun: 6}],
        },
      },
    });
    expect((await anna.call('player', {id: anna.id})).headToHead).toBeNull();
  });

  test('a game logged later takes its place in the streak by its start', async () => {
    const [anna, babis] = await pair();
    await play(anna, babis);
    const {id, result} = await babis.call('logGame', {
      game: '8ball',
      targetKind: 'race',
      targetValue: 3,
      hallId: await hallId(),
      opponentId: anna.id,
      startAt: server.in(-days(2)),
      winnerId: babis.id,
      scoreHost: 3,
      scoreOpp: 1,
    });
    await anna.call('confirmResult', {id, version: result!.version});
    expect((await card(anna)).stats.pool).toMatchObject({played: 2, streak: 1});
  });

  test('a block hides the card and the rival both ways, and changes no count', async () => {
    const [anna, babis] = await pair();
    await play(anna, babis);
    await anna.call('block', {id: babis.id});
    for (const [viewer, hidden] of [
      [anna, babis],
      [babis, anna],
    ] as const) {
      expect(await viewer.refusal('player', {id: hidden.id})).toMatchObject({
        status: 404,
      });
      expect((await viewer.call('myRivals')).items).toEqual([]);
      expect((await card(viewer)).reliability.completed).toBe(1);
    }
    expect(await anna.refusal('player', {id: randomUUID()})).toMatchObject({
      status: 404,
    });
  });

  test('a host sees each asker’s tags, average and head-to-head', async () => {
    const [anna, babis] = await pair();
    const stranger = await server.player();
    const played = await play(
      anna,
      babis,
      {scoreHost: 30, scoreOpp: 24, innings: 26},
      caromTo30,
    );
    await anna.call('rateOpponent', {id: played, stars: 5, tags: ['punctual']});
    const {id} = await anna.call('postMatch', {
      ...caromTo30,
      hallId: await hallId(),
      startAt: server.in(days(1)),
      mode: 'pick',
    });
    await babis.call('askToJoin', {id});
    await stranger.call('askToJoin', {id});
    const {items} = await anna.call('matchRequests', {id});
    expect(items.find(item => item.playerId === babis.id)).toMatchObject({
      tags: {punctual: 1},
      average: '0.923',
      headToHead: {wins: 1, losses: 0},
    });
    expect(items.find(item => item.playerId === stranger.id)).toMatchObject({
      tags: {},
      average: null,
      headToHead: {wins: 0, losses: 0},
    });
  });
});

describe('the reliability record', () => {
  test('the mark comes with the fifth match, goes with an upheld no-show and returns on appeal, and is announced once', async () => {
    const [anna, babis] = await pair();
    for (let count = 0; count < 4; count++) {
      await play(anna, babis);
    }
    expect((await card(babis)).verified).toBe(false);
    await play(anna, babis);
    expect(await card(babis)).toMatchObject({verified: true, titleIdx: 1});

    const id = await accuse(anna, babis);
    expect((await card(babis)).reliability.noShows).toBe(0);
    await server.advance(hours(72));
    await babis.call('contestNoShow', {id, contestText: 'I was in hospital'});
    expect(await card(babis)).toMatchObject({
      verified: false,
      reliability: {percent: 83, completed: 5, noShows: 1},
    });
    expect((await card(anna)).stats.pool.wins).toBe(5);

    await decide(await server.moderator(), id, {outcome: 'overturn'});
    expect(await card(babis)).toMatchObject({
      verified: true,
      reliability: {percent: 100, noShows: 0},
    });
    expect(await honoursOf(babis)).toEqual([
      'amateur',
      'firstMatch',
      'rivalry',
      'verifiedEarned',
    ]);
  });

  test('its owner sees every entry, newest first, across pages; a late cancel leaves the figure alone', async () => {
    const [anna, babis] = await pair();
    const expected = [[await accuse(anna, babis), 'noShow']];
    await server.advance(hours(72));
    for (let count = 0; count < 20; count++) {
      expected.unshift([await play(anna, babis), 'completed']);
    }
    const cancelled = await arrange(babis, anna, {
      startAt: server.in(hours(3)),
    });
    await server.advance(hours(1.5));
    await babis.call('cancelMatch', {id: cancelled});
    expected.unshift([cancelled, 'lateCancel']);

    const entries = await allPages(cursor => babis.call('myRecord', {cursor}));
    expect(entries.map(entry => [entry.matchId, entry.outcome])).toEqual(
      expected,
    );
    expect((await card(babis)).reliability).toEqual({
      percent: 95,
      completed: 20,
      noShows: 1,
      lateCancels: 1,
    });
    expect(await babis.refusal('myRecord', {cursor: 'made-up'})).toMatchObject({
      field: 'cursor',
    });
  });

  test('rivals come most played first, across pages', async () => {
    const [anna, regular] = await pair();
    await play(anna, regular);
    await play(regular, anna);
    for (let count = 0; count < 21; count++) {
      await play(anna, await server.player());
    }
    const rivals = await allPages(cursor => anna.call('myRivals', {cursor}));
    expect(rivals[0]).toMatchObject({
      wins: 1,
      losses: 1,
      player: {id: regular.id},
    });
    expect(rivals).toHaveLength(22);
    expect(new Set(rivals.map(rival => rival.player.id)).size).toBe(22);
  });
});
