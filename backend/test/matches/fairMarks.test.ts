import {readFileSync} from 'node:fs';
import {days, hours, minutes} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {matches, players} from '../../src/tables/index.ts';
import {gamesOn, win} from '../support/games.ts';
import {testPassword} from '../support/index.ts';
import {told} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const games = gamesOn(server);
const reason = 'A made-up reason';

test('a forgotten Play Now brings no no-show, and a false result can be appealed and voided', async () => {
  const [host, stranger] = await games.pair();
  const {id} = await games.post(host, {
    mode: 'open',
    live: true,
    startAt: null,
  });
  await server.advance(minutes(170));
  await stranger.call('claimMatch', {id});
  expect(await told(host, id)).toEqual(['stillComing']);
  expect(await host.call('match', {id})).toMatchObject({
    awaiting: {kind: 'stillOn'},
    stillOn: {kind: 'stillComing', playerId: host.id},
  });
  await server.advance(minutes(40));
  expect((await stranger.refusal('reportNoShow', {id})).code).toBe(
    'neverSaidYes',
  );

  await stranger.call('reportResult', {id, ...win(stranger, 0, 5)});
  await server.advance(hours(73));
  await stranger.attempt('rateOpponent', {
    id,
    stars: 1,
    comment: 'Cannot play',
  });
  await server.advance(hours(73));
  expect((await stranger.call('player', host)).comments).toEqual([]);
  expect(await host.call('appealResult', {id, reason})).toMatchObject({
    withModerators: true,
    resultAppeal: {until: null, reason},
  });
  expect((await stranger.call('match', {id})).resultAppeal?.reason).toBeNull();
  expect((await server.guest.call('match', {id})).resultAppeal).toBeNull();
  expect((await games.card(host)).stats.pool.played).toBe(1);

  const moderator = await server.moderator();
  expect(await moderator.call('staffCase', {id})).toMatchObject({
    openCase: {kind: 'resultAppeal'},
    resultAppeal: {reason},
  });
  await games.decide(moderator, id, {outcome: 'void'});
  expect((await games.card(host)).stats.pool.played).toBe(0);
});

test('a moderator decides a no-show whose reporter was suspended or has left', async () => {
  const [accused, suspended, leaver] = await games.players(3);
  const moderator = await server.moderator();
  const ids = [
    await games.accuse(suspended, accused),
    await games.accuse(leaver, accused),
  ];
  await moderator.call('suspendPlayer', {id: suspended.id, reason});
  await leaver.call('deleteAccount', {password: testPassword});
  await server.advance(days(4));
  expect((await games.card(accused)).reliability.noShows).toBe(0);
  for (const id of ids) {
    expect(await moderator.call('staffCase', {id})).toMatchObject({
      openCase: {kind: 'reporterGone'},
      outcomes: ['uphold', 'overturn'],
    });
  }
});

test('a moderator overturns an upheld no-show that nobody appealed', async () => {
  const [reporter, accused] = await games.pair();
  const id = await games.accuse(reporter, accused);
  await server.advance(days(40));
  expect((await games.card(accused)).reliability.noShows).toBe(1);
  await games.decide(await server.moderator(), id, {outcome: 'overturn'});
  expect((await games.card(accused)).reliability.noShows).toBe(0);
});

test('a suspended player is offered, and can give, every answer and nothing else', async () => {
  const [rival, player] = await games.pair();
  const report = async () => {
    const id = await games.start(rival, player);
    await rival.call('reportResult', {id, ...win(rival)});
    return id;
  };
  const unanswered = await report();
  await server.advance(hours(72));
  const id = await report();
  const accused = await games.accuse(rival, player);
  const unreported = await games.start(rival, player);
  await (
    await server.moderator()
  ).call('suspendPlayer', {id: player.id, reason});

  expect((await player.call('match', {id: accused})).actions).toEqual([
    'contestNoShow',
  ]);
  expect(await player.call('match', {id: unreported})).toMatchObject({
    actions: [],
    awaiting: null,
  });
  expect((await player.refusal('reportNoShow', {id: accused})).code).toBe(
    'suspended',
  );
  await player.call('contestNoShow', {id: accused, contestText: reason});
  await player.call('appealResult', {id: unanswered, reason});
  await player.call('disputeResult', {id, version: 1, reason});
  const {result} = await player.call('withdrawDispute', {id});
  expect(
    await player.call('confirmResult', {id, version: result!.version}),
  ).toMatchObject({
    state: 'completed',
    actions: [],
  });
});

test('a no-show that both then call off leaves no mark', async () => {
  const [reporter, accused] = await games.pair();
  const id = await games.accuse(reporter, accused);
  const {version} = await accused.call('reportNotPlayed', {id});
  await reporter.call('confirmResult', {id, version});
  await server.advance(days(4));
  expect((await games.card(accused)).reliability.noShows).toBe(0);
  expect((await accused.call('mySummary')).awaiting).toEqual([]);
});

test('the upgrade brings reports that the first release left running under these rules', async () => {
  const [reporter, suspended, accused] = await games.players(3);
  const calledOff = await games.accuse(reporter, accused);
  const orphan = await games.accuse(suspended, accused);
  await server.db
    .update(matches)
    .set({state: 'cancelled', ending: 'notPlayed'})
    .where(eq(matches.id, calledOff));
  await server.db
    .update(players)
    .set({suspended: true})
    .where(eq(players.id, suspended.id));
  const upgrade = readFileSync(
    new URL('../../migrations/0003_backfill.sql', import.meta.url),
    'utf8',
  );
  for (const statement of upgrade.split('--> statement-breakpoint')) {
    if (statement.includes('update no_show_reports')) {
      await server.db.execute(sql.raw(statement));
    }
  }
  await server.advance(days(4));
  expect((await games.card(accused)).reliability.noShows).toBe(0);
  expect((await accused.call('match', {id: calledOff})).noShows).toMatchObject([
    {state: 'withdrawn'},
  ]);
  expect((await accused.call('match', {id: orphan})).withModerators).toBe(true);
});
