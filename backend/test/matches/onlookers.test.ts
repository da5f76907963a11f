import {hours, minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {knownMigrations} from '../../src/platform/database/migrate.ts';
import {ratings} from '../../src/tables/index.ts';
import {gamesOn, win} from '../support/games.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {hallId, pair, play, players, post, start, started} = gamesOn(server);

describe('who took the seat', () => {
  test('is in no answer or event for an onlooker until the result counts, and a block does not give it away', async () => {
    const joiner = await server.player({displayName: 'Xenophon'});
    const [host, passedOver, blocker] = await players(3);
    await blocker.call('block', {id: joiner.id});
    const {id} = await post(host, {startAt: server.in(minutes(30))});
    await passedOver.call('askToJoin', {id});
    const socket = await passedOver.socket();
    const request = await joiner.call('askToJoin', {id});

    async function expectOnlySeatTaken(state: string) {
      const answers = [
        await server.guest.call('rankings'),
        await server.guest.call('feed', {hallId: await hallId()}),
        await passedOver.call('matchRequests', {id}),
        await passedOver.call('myRequests'),
        await passedOver.call('myNotices'),
        await (await fetch(`${server.url}/match/${id}`)).text(),
      ];
      for (const onlooker of [server.guest, passedOver, blocker]) {
        const match = await onlooker.call('match', {id});
        expect(match).toMatchObject({state, opponent: null, result: null});
        answers.push(match as never);
      }
      expect(JSON.stringify(answers)).not.toMatch(
        new RegExp(`${joiner.id}|Xenophon`),
      );
      expect((await host.call('match', {id})).opponentId).toBe(joiner.id);
    }

    await host.call('acceptRequest', {id: request.id});
    const event = await socket.next(
      'match',
      ({match}) => match?.state === 'confirmed',
    );
    expect(JSON.stringify(event)).not.toContain(joiner.id);
    await expectOnlySeatTaken('confirmed');
    expect(await blocker.refusal('askToJoin', {id})).toMatchObject({
      code: 'seatTaken',
    });
    await server.advance(hours(1));
    const {version} = await joiner.call('reportResult', {id, ...win(host)});
    await expectOnlySeatTaken('awaitingResult');

    await host.call('confirmResult', {id, version});
    expect(await server.guest.call('match', {id})).toMatchObject({
      opponent: {displayName: 'Xenophon'},
      result: win(host),
    });
    expect(await blocker.refusal('match', {id})).toMatchObject({status: 404});
    socket.close();
  });

  test('stays hidden for good when the game was not played', async () => {
    const [host, joiner] = await pair();
    const {id} = await started(host, joiner);
    const {version} = await joiner.call('reportNotPlayed', {id});
    await host.call('confirmResult', {id, version});
    expect(
      JSON.stringify(await server.guest.call('match', {id})),
    ).not.toContain(joiner.id);
  });
});

describe('a comment', () => {
  const rating = {
    stars: 1,
    tags: ['punctual' as const],
    comment: 'Slow and rude',
  };
  const commentsOn = async (player: Player) =>
    (await player.call('player', {id: player.id})).comments;

  test('shows to signed-in players only', async () => {
    const [subject, author] = await pair();
    await author.call('rateOpponent', {
      id: await play(subject, author),
      ...rating,
    });
    await server.advance(hours(72));
    expect(await commentsOn(subject)).toEqual([rating.comment]);
    expect(
      (await server.guest.call('player', {id: subject.id})).comments,
    ).toEqual([]);
  });

  test('does not reach a player who neither reported nor confirmed the result', async () => {
    const [reporter, silent] = await pair();
    const id = await start(reporter, silent);
    await reporter.call('reportResult', {id, ...win(reporter)});
    await server.advance(hours(73));
    for (const rater of [reporter, silent]) {
      await rater.call('rateOpponent', {id, ...rating});
    }
    expect(await commentsOn(silent)).toEqual([]);
    expect(await commentsOn(reporter)).toEqual([rating.comment]);
  });

  test('from the first release is withheld by the same rules', async () => {
    const [subject, author, blocked] = await players(3);
    const silent = await start(author, subject);
    await author.call('reportResult', {id: silent, ...win(author)});
    await server.advance(hours(73));
    await author.call('rateOpponent', {id: silent, ...rating});
    await subject.call('rateOpponent', {id: silent, ...rating});
    for (const rater of [author, blocked]) {
      await rater.call('rateOpponent', {
        id: await play(subject, rater),
        ...rating,
      });
    }
    await subject.call('block', {id: blocked.id});
    const stored = () =>
      server.db
        .select()
        .from(ratings)
        .orderBy(ratings.matchId, ratings.raterId);
    const byToday = await stored();
    expect(
      byToday.filter(
        ({rateeId, commentWithheld}) =>
          rateeId === subject.id && commentWithheld,
      ),
    ).toHaveLength(2);

    await server.db.update(ratings).set({commentWithheld: false});
    const backfill = knownMigrations()
      .flatMap(migration => migration.sql)
      .find(statement => statement.includes('set comment_withheld'));
    await server.db.execute(sql.raw(backfill!));
    expect(await stored()).toEqual(byToday);
  });

  test('cannot be sent across a block, in either direction', async () => {
    const [blocker, blocked] = await pair();
    const id = await play(blocker, blocked);
    await blocker.call('block', {id: blocked.id});
    for (const rater of [blocker, blocked]) {
      expect((await rater.call('match', {id})).actions).not.toContain('rate');
      expect(
        await rater.refusal('rateOpponent', {id, ...rating}),
      ).toMatchObject({code: 'nobodyToRate'});
    }
  });

  test('that was waiting when the block came never shows, and one that was showing stays', async () => {
    const [subject, author] = await pair();
    await author.call('rateOpponent', {
      id: await play(subject, author),
      stars: 5,
      comment: 'Good game',
    });
    await server.advance(hours(72));
    await author.call('rateOpponent', {
      id: await play(subject, author),
      ...rating,
    });
    await subject.call('block', {id: author.id});
    await subject.call('unblock', {id: author.id});
    await server.advance(hours(72));
    expect(await commentsOn(subject)).toEqual(['Good game']);
  });
});
