import {days, hours, minutes} from '@steka/core';
import {gamesOn, win} from '../backend/test/support/games.ts';
import {deskWidth, signInToConsole} from './support/console.ts';
import {button, expect, radio, sampleHallId, text} from './support/index.ts';
import {box, figure, test} from './support/matches.ts';

test('an early Yes keeps the seat, a No to either question costs nothing, and a late cancel is explained', async ({
  open,
  post,
  advance,
  at,
  anna,
  babis,
}) => {
  const {id} = await post(anna, {mode: 'open', startAt: at(0, '23:00')});
  const forgotten = await post(babis, {mode: 'open', startAt: at(0, '13:00')});
  await babis.call('claimMatch', {id});
  const his = await open(babis, `/match/${id}`);
  await expect(
    text(his, /confirm here ahead of that, from: Today, 11:00/),
  ).toBeVisible();
  await advance(hours(1) + minutes(30));
  await button(his, 'I’ll be there').tap();
  await expect(text(his, 'so the seat is yours')).toBeVisible();

  await anna.call('claimMatch', {id: forgotten.id});
  await his.goto('/matches');
  await expect(text(his, 'Still coming?').first()).toBeVisible();
  await button(his, 'No').tap();
  await expect(text(his, 'Cancel this match?')).toBeVisible();
  await expect(text(his, 'late cancel')).toHaveCount(0);
  await button(his, 'Yes, cancel').tap();
  await expect(text(his, 'Match cancelled')).toBeVisible();

  const asked = await post(anna, {mode: 'open', startAt: at(0, '16:00')});
  await babis.call('claimMatch', asked);
  await advance(hours(3));
  await button(his, 'No').tap();
  await expect(button(his, 'Give it back')).toBeVisible();
  await expect(text(his, 'late cancel')).toHaveCount(0);
  await button(his, 'Give it back').tap();
  await expect(button(his, 'No')).toBeHidden();

  await advance(hours(8));
  await babis.call('cancelMatch', {id});
  await his.goto('/record');
  await button(his, /^Late cancel Against Anna/).tap();
  await expect(text(his, /You cancelled: Today, 22:30/)).toBeVisible();
  await his.goto('/profile');
  await button(his, 'All badges').tap();
  await expect(text(his, 'Giant killer')).toBeVisible();
});

test('a dispute is corrected and withdrawn, and what silence then confirms is appealed to the console', async ({
  server,
  open,
  advance,
  anna,
  babis,
  reported,
}) => {
  const id = await reported();
  await babis.call('disputeResult', {
    id,
    version: 1,
    reason: 'I won 5-1',
    counter: win(babis, 1, 5),
  });
  const his = await open(babis, `/match/${id}`);
  await expect(button(his, 'Change')).toBeVisible();
  // Once, among the match's small buttons, and not pinned as the next step.
  const another = await button(his, 'Another one').boundingBox();
  expect(another?.y).toBeLessThan(400);
  await button(his, 'Change').tap();
  await expect(box(his, 'What is wrong?')).toHaveValue('I won 5-1');
  await box(his, 'Their score').fill('4');
  await button(his, 'Send dispute').tap();
  await expect(figure(his, 'Anna 4')).toBeVisible();
  await button(his, 'Withdraw').tap();
  await his.getByRole('dialog').getByRole('button', {name: 'Withdraw'}).tap();
  await expect(text(his, 'Anna reported this result.')).toBeVisible();

  await advance(hours(72));
  await expect(text(his, 'because you did not answer in time')).toBeVisible();
  await button(his, 'Appeal').tap();
  await box(his, 'What happened?').fill('I was in hospital');
  await button(his, 'Send to a moderator').tap();
  await expect(text(his, 'You appealed. The result stands')).toBeVisible();

  const desk = await open(null, '/staff', {width: deskWidth});
  await signInToConsole(desk, await server.moderator());
  await desk
    .getByRole('row')
    .filter({hasText: 'Result appeal'})
    .getByRole('link', {name: /9-Ball/})
    .click();
  await expect(text(desk, 'I was in hospital')).toBeVisible();
  await desk.getByRole('radio', {name: /Void the match/}).check();
  await desk.getByLabel('Reason').fill('Nobody checked in');
  await button(desk, 'Send decision').click();
  await expect(text(his, 'A moderator voided the match')).toBeVisible();
  expect((await gamesOn(server).card(anna)).reliability.completed).toBe(0);
});

test('a player whose opponent never said Yes reads that, and why no absence can be reported', async ({
  server,
  open,
  post,
  advance,
  anna,
  babis,
}) => {
  const {id} = await post(anna, {mode: 'open', live: true, startAt: undefined});
  await advance(hours(1));
  await babis.call('claimMatch', {id});
  await advance(minutes(35));
  const his = await open(babis, `/match/${id}`);
  await expect(text(his, 'No answer yet')).toBeVisible();
  await button(his, 'We didn’t play').tap();
  await expect(text(his, 'They never confirmed')).toBeVisible();

  // The server would refuse a suspended player's score.
  const moderator = await server.moderator();
  await his.reload();
  await expect(button(his, 'Keep score')).toBeVisible();
  await moderator.call('suspendPlayer', {id: babis.id, reason: 'Insults'});
  await expect(button(his, 'Keep score')).toHaveCount(0);
});

test('an accuser is told that calling it off withdraws the report', async ({
  open,
  advance,
  anna,
  babis,
  started,
}) => {
  const id = await started();
  await anna.call('reportNoShow', {id});
  await babis.call('reportNotPlayed', {id});
  const hers = await open(anna, `/match/${id}`);
  await button(hers, 'Confirm').tap();
  await expect(text(hers, 'withdraws your no-show report')).toBeVisible();
  await button(hers, 'We called it off').tap();
  await expect(text(hers, 'You withdrew your report.')).toBeVisible();
  await advance(days(4));
  expect((await babis.call('player', babis)).reliability.noShows).toBe(0);
});

test('the log form asks about an uneven draw, and about a game that the pair already has', async ({
  server,
  open,
  anna,
  babis,
}) => {
  const first = await anna.call('logGame', {
    game: '3cushion',
    targetKind: 'custom',
    targetValue: null,
    targetText: 'One hour',
    hallId: sampleHallId,
    opponentId: babis.id,
    startAt: server.in(-hours(1)),
    winnerId: null,
    scoreHost: 30,
    scoreOpp: 10,
  });
  const hers = await open(anna, `/log-game?opponentId=${babis.id}`);
  await radio(hers, 'Draw').tap();
  await box(hers, 'Your score').fill('30');
  await box(hers, 'Their score').fill('10');
  await button(hers, 'Send result').tap();
  await expect(text(hers, 'Draw, with different scores')).toBeVisible();
  await button(hers, 'Yes, send it').tap();
  await expect(text(hers, 'Is this another game?')).toBeVisible();
  await button(hers, 'Yes, another game').tap();
  await expect(text(hers, 'Waiting for Babis to confirm.')).toBeVisible();
  expect((await babis.call('mySummary')).awaiting).toHaveLength(2);

  const his = await open(babis, `/match/${first.id}`);
  await expect(text(his, 'Draw, with different scores')).toBeVisible();
});
