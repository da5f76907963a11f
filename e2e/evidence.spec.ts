import {hours} from '@steka/core';
import {gamesOn, handicap, sheet, win} from '../backend/test/support/games.ts';
import {deskWidth, signInToConsole} from './support/console.ts';
import {button, expect, test, text} from './support/index.ts';

test('a reported comment reaches a moderator, who finds a made-up record behind it and undoes it', async ({
  server,
  open,
}) => {
  const games = gamesOn(server);
  const [subject, cheat, ...fakes] = await Promise.all(
    ['Myrto', 'Stavros', 'Ghost One', 'Ghost Two'].map(displayName =>
      server.player({displayName}),
    ),
  );
  const moderator = await server.moderator();
  const disputed = await games.dispute(subject, cheat);
  await games.decide(moderator, disputed, {outcome: 'keep'});
  await games.play(subject, await server.player());
  for (const fake of fakes) {
    await games.logWin(cheat, fake);
  }
  await cheat.call('rateOpponent', {
    id: disputed,
    stars: 1,
    comment: 'Never pays for the table',
  });
  await server.advance(hours(72));

  const phone = await open(subject, '/profile');
  await button(phone, /^Report the comment/).click();
  await button(phone, 'Report').click();
  await expect(text(phone, 'A moderator will look at it')).toBeVisible();
  await phone.goto(`/match/${disputed}`);
  await button(phone, /^Rate/).click();
  await expect(text(phone, 'You cannot leave a comment')).toBeVisible();

  const desk = await open(null, '/staff/reports', {width: deskWidth});
  await signInToConsole(desk, moderator);
  const report = desk
    .getByRole('article')
    .filter({hasText: 'Never pays for the table'});
  await report.getByRole('link', {name: 'Review player'}).click();
  await expect(desk.getByRole('checkbox')).toHaveCount(2);
  await button(desk, 'Tick all').click();
  await button(desk, 'Remove 2 fake accounts').click();
  await desk
    .getByLabel('Reason')
    .fill('Both joined a minute before their game');
  await desk
    .getByRole('dialog')
    .getByRole('button', {name: /^Remove/})
    .click();
  await expect(desk.getByRole('checkbox')).toHaveCount(0);
  expect((await games.card(cheat)).reliability.completed).toBe(1);

  await games.decide(moderator, disputed, {
    outcome: 'correct',
    score: win(subject, 5, 4),
  });
  await desk.goto(`/staff/cases/${disputed}`);
  await expect(text(desk, 'Reported result')).toBeVisible();
  await expect(text(desk, 'Stavros won')).toBeVisible();
  await expect(text(desk, 'I won the last frame')).toBeVisible();

  await moderator.call('suspendPlayer', {
    id: cheat.id,
    reason: 'Made-up opponents',
  });
  await expect(
    text(await open(cheat), 'reason: Made-up opponents'),
  ).toBeVisible();
});

test('a guest reads only that the seat is taken', async ({
  server,
  open,
  post,
}) => {
  const joiner = await server.player({displayName: 'Xenophon'});
  const {id} = await post(await server.player(), {mode: 'open'});
  const page = await open(null, `/match/${id}`);
  await expect(text(page, 'Race to 5').first()).toBeVisible();
  await joiner.call('claimMatch', {id});
  await expect(text(page, 'Seat taken')).toBeVisible();
  await expect(page.getByText('Xenophon')).toHaveCount(0);
});

test('a moderator sees a disputed scoresheet inning by inning, and as a race', async ({
  server,
  open,
}) => {
  const games = gamesOn(server);
  const [host, guest] = await games.pair();
  const id = await games.start(host, guest, handicap);
  const {version} = await host.call('reportResult', {
    id,
    ...win(guest, 5, 4),
    sheet,
  });
  await guest.call('disputeResult', {id, version, reason: 'I made one more'});

  const desk = await open(null, `/staff/cases/${id}`, {width: deskWidth});
  await signInToConsole(desk, await server.moderator());
  // A row has room for ten innings, then the total.
  const unplayed = Array(7).fill('');
  await expect(
    desk.getByRole('group', {name: 'Scoresheet'}).getByRole('cell'),
  ).toHaveText([
    '2',
    '0',
    '3',
    ...unplayed,
    '5',
    '1',
    '2',
    '1',
    ...unplayed,
    '4',
  ]);
  await expect(desk.getByRole('img', {name: /race/i})).toBeVisible();
});
