import type {Page} from '@playwright/test';
import {gamesOn} from '../backend/test/support/games.ts';
import {deskWidth, signInToConsole} from './support/console.ts';
import {test as base, button, expect, radio, text} from './support/index.ts';

const link = (page: Page, name: string | RegExp) =>
  page.getByRole('link', {name});
const row = (page: Page, words: string) =>
  page.getByRole('row').filter({hasText: words});

const test = base.extend<{desk: Page; games: ReturnType<typeof gamesOn>}>({
  async desk({server, open}, use) {
    const page = await open(null, '/staff', {width: deskWidth});
    await signInToConsole(page, await server.moderator());
    await expect(page.getByRole('heading', {name: 'Cases'})).toBeVisible();
    await use(page);
  },
  games: ({server}, use) => use(gamesOn(server)),
});

async function giveReason(desk: Page, action: string, reason: string) {
  await button(desk, action).click();
  await desk.getByRole('dialog').getByLabel('Reason').fill(reason);
  await desk.getByRole('dialog').getByRole('button', {name: action}).click();
}

test('a dispute is corrected in the console, and both the reason and the score reach the players', async ({
  server,
  games,
  desk,
  open,
}) => {
  const host = await server.player({displayName: 'Orestis'});
  const opponent = await server.player({displayName: 'Ismini'});
  const id = await games.dispute(host, opponent);
  const phone = await open(host, `/match/${id}`);
  await expect(
    text(phone, 'A moderator is looking at this match'),
  ).toBeVisible();

  await desk.reload();
  await expect(text(desk, 'This server sends no email')).toBeVisible();
  await row(desk, 'Orestis')
    .getByRole('link', {name: /9-Ball/})
    .click();
  await expect(text(desk, 'Orestis won')).toBeVisible();
  await expect(text(desk, 'I won the last frame')).toBeVisible();
  await desk.getByRole('radio', {name: /Correct the result/}).check();
  await desk.getByLabel('Score: Orestis').fill('2');
  await desk.getByLabel('Score: Ismini').fill('4');
  await desk.getByLabel('Reason').fill('The hall’s sheet says 2-5');
  await button(desk, 'Send decision').click();
  await expect(desk.getByLabel('Score: Ismini')).toHaveAccessibleDescription(
    'Winner must reach 5',
  );

  await link(desk, /Audit log/).click();
  await button(desk, 'Stay').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await desk.getByLabel('Score: Ismini').fill('5');
  await button(desk, 'Send decision').click();
  await expect(link(desk, 'Back to the queue')).toBeFocused();

  await expect(text(phone, 'A moderator corrected the result')).toBeVisible();
  await expect(text(phone, 'The hall’s sheet says 2-5')).toBeVisible();
  expect((await opponent.call('match', {id})).result).toMatchObject({
    winnerId: opponent.id,
    scoreHost: 2,
    scoreOpp: 5,
  });
  await link(desk, /Audit log/).click();
  await expect(row(desk, 'The hall’s sheet says 2-5')).toContainText(
    'Result corrected',
  );
});

test('a contested no-show is overturned, though the case changes while it is being read', async ({
  server,
  games,
  desk,
  open,
}) => {
  const host = await server.player({displayName: 'Fotis'});
  const accused = await server.player({displayName: 'Zoi'});
  const id = await games.accuse(host, accused);
  await accused.call('checkIn', {
    id: await games.hallId(),
    lat: 37.98,
    lng: 23.73,
  });
  const phone = await open(accused, `/match/${id}`);
  await button(phone, 'Contest').click();
  await phone
    .getByRole('textbox', {name: /What happened/})
    .fill('I waited at table 3');
  await button(phone, 'Send to a moderator').click();
  await expect(text(phone, 'You contested the report')).toBeVisible();

  await desk.reload();
  await expect(row(desk, 'Fotis')).toContainText('Contested no-show');
  await row(desk, 'Fotis')
    .getByRole('link', {name: /9-Ball/})
    .click();
  await expect(text(desk, 'I waited at table 3')).toBeVisible();
  await expect(text(desk, 'Zoi · Checked in at the hall')).toBeVisible();
  await desk.getByRole('radio', {name: /Overturn/}).check();
  await desk.getByLabel('Reason').fill('The check-in shows that she came');

  await accused.call('reportNoShow', {id});
  await button(desk, 'Send decision').click();
  await expect(desk.getByRole('alert')).toHaveText(
    'The case has changed. Read it again',
  );
  await expect(text(desk, 'Says that Fotis did not come')).toBeVisible();
  await button(desk, 'Send decision').click();
  await link(desk, 'Back to the queue').click();
  await expect(desk.getByRole('heading', {name: 'Cases'})).toBeVisible();
  await expect(row(desk, 'Fotis')).toBeHidden();

  await expect(text(phone, 'There is no mark on your record')).toBeVisible();
  await expect(text(phone, 'The check-in shows that she came')).toBeVisible();
  expect((await games.card(accused)).reliability.noShows).toBe(0);
});

test('a report leads to a suspension, which a moderator then lifts', async ({
  server,
  desk,
  open,
  post,
}) => {
  const reporter = await server.player();
  const rude = await server.player({displayName: 'Lambros'});
  const phone = await open(reporter, `/player/${rude.id}`);
  await button(phone, 'Options for Lambros').click();
  await button(phone, /^Report/).click();
  await radio(phone, 'Abuse or harassment').click();
  await phone
    .getByRole('textbox', {name: /Details/})
    .fill('<b>Threw</b> a cue');
  await button(phone, 'Send report').click();
  await expect(text(phone, 'A moderator will look at it')).toBeVisible();

  await link(desk, /^Reports/).click();
  const report = desk
    .getByRole('article')
    .filter({hasText: '<b>Threw</b> a cue'});
  await report.getByRole('link', {name: 'Review player'}).click();
  await giveReason(desk, 'Suspend', 'The hall confirms it');
  await expect(desk.getByText('Suspended', {exact: true})).toBeVisible();
  await expect(report).toContainText('Closed');
  await expect(post(rude)).rejects.toThrow('suspended');

  await giveReason(desk, 'Restore', 'He has apologised');
  await expect(row(desk, 'He has apologised')).toContainText('Player restored');
  expect((await post(rude)).state).toBe('open');
});

test('a moderator finds a player, removes a comment and issues a reset link', async ({
  server,
  games,
  desk,
}) => {
  const writer = await server.player({displayName: 'Ξενοφών'});
  const id = await games.play(writer, await server.player());
  await writer.call('rateOpponent', {
    id,
    stars: 1,
    comment: 'Ring him on 210 000 0000',
  });

  await link(desk, /^Players/).click();
  await desk.getByRole('searchbox').fill('xenof');
  await desk.keyboard.press('Enter');
  await link(desk, 'Ξενοφών').click();
  await giveReason(desk, 'Remove comment', 'A phone number');
  await expect(text(desk, 'No comments.')).toBeVisible();
  await giveReason(desk, 'Issue reset link', 'Asked from his own address');
  await expect(desk.getByRole('textbox', {name: 'Reset link'})).toHaveValue(
    /\/reset\/[\w-]+$/,
  );
});

test('a player is turned away from the console', async ({server, open}) => {
  const page = await open(null, '/staff/log');
  await signInToConsole(page, await server.player());
  await expect(page.getByRole('alert')).toContainText('not a moderator’s');
  await expect(page.getByRole('navigation')).toBeHidden();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('on a phone the page comes first, and a sign-out with no network says that it failed', async ({
  desk,
}) => {
  await expect(button(desk, /^Menu/)).toBeHidden();
  await desk.setViewportSize({width: 390, height: 700});
  await expect(desk.getByRole('navigation')).toBeHidden();
  await button(desk, /^Menu/).click();
  await link(desk, 'Players').click();
  await expect(desk.getByRole('navigation')).toBeHidden();
  const title = desk.getByRole('heading', {name: 'Players'});
  expect((await title.boundingBox())!.y).toBeLessThan(250);

  await button(desk, /^Menu/).click();
  await desk.route('**/api/**', route => route.abort());
  await button(desk, 'Sign out').click();
  await expect(desk.getByRole('alert')).toContainText('Could not sign you out');
  await expect(title).toBeVisible();
  await desk.unrouteAll();
  await button(desk, 'Sign out').click();
  await expect(button(desk, 'Sign in')).toBeVisible();
});
