import type {Page} from '@playwright/test';
import {hours, minutes} from '@steka/core';
import {startTestServer, type Player} from '../backend/test/support/index.ts';
import {
  startMailServer,
  tokenIn,
  type MailServer,
} from '../backend/test/support/mailServer.ts';
import {button, expect, test as base, text} from './support/index.ts';

const test = base.extend<{mails: MailServer}>({
  // eslint-disable-next-line no-empty-pattern
  async mails({}, use) {
    const mails = await startMailServer();
    await use(mails);
    await mails.close();
  },
  async server({mails}, use) {
    const server = await startTestServer({
      now: '2027-03-01T08:00:00Z',
      settings: {SMTP_URL: mails.url},
    });
    await use(server);
    await server.close();
  },
});

const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

test('with the app closed whenever it is the other’s move, mail leads both players from the post to the result', async ({
  server,
  mails,
  open,
  post,
}) => {
  test.setTimeout(120_000);
  const host = await server.player({displayName: 'Ana'});
  const joiner = await server.player({displayName: 'Ben'});

  /** Opens a link of the next mail to this address, on a phone that is signed in as `as` or not at all. */
  async function follow(email: string, label: string, as: Player | null) {
    const {html} = await mails.next(email);
    const [, url] = new RegExp(`href="([^"]+)"[^>]*>${label}`).exec(`${html}`)!;
    return open(as, url);
  }
  async function close(page: Page, wait = minutes(2)) {
    await page.close();
    await server.advance(wait);
  }

  for (const {email} of [host, joiner]) {
    const page = await follow(email, 'Verify', null);
    await button(page, 'Verify my email').tap();
    await expect(text(page, 'Your email is verified')).toBeVisible();
    await page.close();
  }

  const {id, startAt} = await post(host);
  await joiner.call('askToJoin', {id});
  await server.advance(minutes(2));
  let page = await follow(host.email, 'Open the game', null);
  await button(page, 'Sign in').tap();
  await field(page, 'Email').fill(host.email);
  await field(page, 'Password').fill(host.password);
  await field(page, 'Password').press('Enter');
  await button(page, /^Accept/).tap();
  await expect(button(page, 'On my way')).toBeVisible();
  await close(page);
  expect((await mails.next(joiner.email)).subject).toContain('accepted');

  await server.advanceTo(Date.parse(startAt) - hours(2));
  page = await follow(joiner.email, 'Yes', null);
  await expect(text(page, 'Will you be there?')).toBeVisible();
  expect((await host.call('match', {id})).stillOn?.confirmedAt).toBeNull();
  await button(page, 'Yes, I’ll be there').tap();
  await expect(text(page, 'The match is on')).toBeVisible();
  await close(page, hours(3));

  await host.call('reportResult', {
    id,
    winnerId: host.id,
    scoreHost: 5,
    scoreOpp: 3,
  });
  await server.advance(minutes(2));
  page = await follow(joiner.email, 'Open the game', joiner);
  await button(page, /^Confirm/).tap();
  await expect
    .poll(async () => (await host.call('match', {id})).state)
    .toBe('completed');
});

test('a player is asked to verify, changes their email, and chooses their mail', async ({
  server,
  mails,
  open,
  post,
}) => {
  const player = await server.player();
  const email = 'moved@example.com';
  const linkIn = async (page: string) =>
    new RegExp(`[^"]+/${page}/[^"]+`).exec(
      `${(await mails.next(email)).html}`,
    )![0];
  await mails.next(player.email);
  const page = await open(player, '/profile');
  await button(page, 'Send the link').tap();
  await mails.next(player.email);

  await button(page, 'Settings').tap();
  await button(page, 'Change email').tap();
  await field(page, 'New email').fill(email);
  await field(page, 'Current password').fill(player.password);
  await field(page, 'Current password').press('Enter');
  await expect(text(page, 'Verify your new email')).toBeVisible();
  // A mail's pages are in the player's language, whatever the browser's.
  const browser = await open(null, await linkIn('verify'), {
    firstRun: true,
    locale: 'el',
  });
  await button(browser, 'Verify my email').tap();
  await expect(text(page, 'Verify your new email')).toHaveCount(0);
  await expect(text(page, email)).toBeVisible();
  await browser.reload();
  await button(browser, 'Verify my email').tap();
  await expect(text(browser, 'This link is used or too old')).toBeVisible();

  await post(await server.player(), {mode: 'direct', challengedId: player.id});
  await server.advance(minutes(2));
  await browser.goto(await linkIn('unsubscribe'));
  await button(browser, 'Stop these emails').tap();
  await expect(text(browser, 'about: Requests and challenges.')).toBeVisible();

  const switchOf = (name: string) => page.getByRole('switch', {name});
  await expect(switchOf('Requests and challenges')).not.toBeChecked();
  await switchOf('Requests and challenges').tap();
  await switchOf('New games').tap();
  await expect
    .poll(async () => (await player.call('me')).mutedGroups)
    .toEqual(['newGames']);
});

test('a waiting post promises mail only once the email is verified', async ({
  server,
  mails,
  open,
  post,
}) => {
  const host = await server.player();
  await mails.next(host.email);
  const page = await open(host, `/match/${(await post(host)).id}`);
  const warning = text(page, 'While Steka is closed nothing will reach you');
  await expect(warning).toBeVisible();

  await button(page, 'Send the verification link').tap();
  const token = tokenIn(await mails.next(host.email), 'verify');
  await server.guest.call('verifyEmail', {token});
  await expect(text(page, `By email to ${host.email}`)).toBeVisible();
  await expect(warning).toBeHidden();
});
