import {minutes} from '@steka/core';
import {nextFrame} from './support/access.ts';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  test,
  text,
} from './support/index.ts';
import {stopClock} from './support/phone.ts';
import {reloadUntilHearing, untilSaved} from './support/signal.ts';

test('offline, the feed stays in its place and actions wait; the app then recovers by itself', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  await post(host);
  const page = await open(await server.player());
  const cards = button(page, /Race to/);
  await expect(cards).toHaveCount(1);
  await nextFrame(page);
  const place = await cards.boundingBox();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  expect(await cards.boundingBox()).toEqual(place);
  await expect(button(page, 'Post game')).toBeDisabled();
  // The list does not show through the faded button.
  await expect(button(page, 'Post game').locator('..')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
  await post(host, {game: '8ball'});
  await expect(cards).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(cards).toHaveCount(2);
  await expect(button(page, 'Post game')).toBeEnabled();
});

test('a hall with no games still says so when the signal drops', async ({
  open,
}) => {
  const page = await open(null, `/hall/${sampleHallId}`);
  const noGames = text(page, 'No open games here yet');
  await expect(noGames).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(noGames).toBeVisible();
});

test('with the server out of reach, a cold start shows the saved feed and halls', async ({
  server,
  open,
  post,
}) => {
  await post(await server.player());
  const page = await open(await server.player());
  await expect(button(page, /9-Ball · Race to 5/)).toBeVisible();
  await untilSaved(page, '9ball', 'Sample Hall 22');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, /9-Ball · Race to 5/)).toBeVisible();
  await tab(page, 'Venues').tap();
  await expect(button(page, /Sample Hall/).first()).toBeVisible();

  await page.unrouteAll();
  await expect(text(page, 'Offline')).toHaveCount(0);
});

test('a read that takes 15 seconds gives up, and can be tried again', async ({
  server,
  open,
  post,
}) => {
  await post(await server.player());
  const page = await open(null, '/venues');
  await reloadUntilHearing(page);
  // A browser times its requests by the real clock, so the test shortens the wait that the app sets.
  await page.evaluate(() => {
    const {send} = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === 15_000 && document.title === 'slow') {
        this.timeout = 200;
      }
      send.call(this, body);
    };
    document.title = 'slow';
  });
  await page.route('**/api/v1/feed*', () => {});
  // Time all but stands still, or the app would try again by itself before the button is tapped.
  await stopClock(page);
  await Promise.all([
    page.waitForEvent('requestfailed', read => read.url().includes('=pool')),
    tab(page, 'Discover').tap(),
  ]);
  await page.clock.runFor(100);
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(text(page, 'Offline')).toBeHidden();

  await page.unrouteAll();
  await page.evaluate(() => (document.title = 'Steka'));
  await Promise.all([
    page.waitForResponse('**/api/v1/feed*'),
    button(page, 'Try again').tap(),
  ]);
  await page.clock.resume();
  await expect(button(page, /9-Ball · Race to 5/)).toBeVisible();
});

test('a change of language that the server fails to take is sent again', async ({
  server,
  open,
  advance,
}) => {
  const player = await server.player();
  const page = await open(player, '/settings');
  await page.route('**/api/v1/me', route =>
    route.request().method() === 'GET'
      ? route.continue()
      : route.fulfill({status: 408}),
  );
  await Promise.all([
    page.waitForResponse(response => response.status() === 408),
    radio(page, 'Ελληνικά').tap(),
  ]);
  await page.unrouteAll({behavior: 'wait'});
  await advance(minutes(1));
  await expect.poll(() => player.call('me', {})).toMatchObject({locale: 'el'});
});

test('after a restart of the server the socket returns and catches up', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const page = await open(await server.player());
  await expect(text(page, 'No pool games yet')).toBeVisible();
  await server.restart();
  await post(host);
  await expect(button(page, /9-Ball · Race to 5/)).toBeVisible();
});

test('a double tap on Decline turns down one asker, not the next too', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host);
  for (const displayName of ['Anna T.', 'Lena T.']) {
    await (await server.player({displayName})).call('askToJoin', {id});
  }
  const page = await open(host, `/match/${id}`);
  await expect(button(page, /^Decline /)).toHaveCount(2);
  // Time stands still between the two taps, however slow the machine.
  await page.clock.pauseAt(server.now() + minutes(1));
  await button(page, /^Decline /)
    .first()
    .tap();
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(button(page, /^Decline /)).toHaveCount(1, {timeout: 100});
  }).toPass();
  await expect(button(page, /^Decline /)).toBeDisabled();
  await page.clock.resume();
  await expect(button(page, /^Decline /)).toBeEnabled();
});

test('a sign-in lasts, though the app is closed at once', async ({
  server,
  open,
}) => {
  const {email, password} = await server.player();
  const page = await open(null, '/sign-in');
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  // From here on no timer that repeats ever fires, as in an app that is closed first.
  await page.evaluate(() => Object.assign(window, {setInterval: () => 1}));
  await button(page, 'Sign in').tap();
  await page.waitForFunction(() => localStorage['steka.token']);
  await page.goto('/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
});
