import type {Page} from '@playwright/test';
import {hours} from '@steka/core';
import {button, expect, radio, tab, test, text} from './support/index.ts';

async function fillSignIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
}

async function signUp(page: Page, name: string) {
  await button(page, 'Create account').tap();
  await fillSignIn(
    page,
    `${name}-${Math.random()}@example.com`,
    'made-up words',
  );
  await page.getByRole('textbox', {name: 'Display name'}).fill(name);
  await button(page, /^Home city:/).tap();
  await radio(page, 'Athens').tap();
  await radio(page, 'C').tap();
  await button(page, 'Create account').tap();
  await expect(page.getByRole('heading', {name: 'Discover'})).toBeVisible();
}

test('the main job: two new players post, ask, accept, report and confirm', async ({
  open,
  advance,
}) => {
  const host = await open(null, '/', {firstRun: true});
  await signUp(host, 'Nikos');
  await button(host, 'Post game').tap();
  await radio(host, '5').tap();
  await button(host, /^Hall:/).tap();
  await radio(host, /^Sample Hall 1 /).tap();
  await host.getByLabel('Other time').fill('11:00');
  await button(host, 'Post').tap();

  const joiner = await open(null, '/', {firstRun: true});
  await signUp(joiner, 'Eleni');
  await button(joiner, /8-Ball · Race to 5.*Nikos/).tap();
  await button(joiner, 'Ask to join').tap();
  await button(host, 'Accept Eleni').tap();
  await expect(text(joiner, 'You play Nikos')).toBeVisible();

  await advance(hours(2));
  await button(host, 'Report result').tap();
  await radio(host, 'I won').tap();
  await host.getByRole('textbox', {name: 'Their score'}).fill('3');
  await button(host, 'Send result').tap();
  await button(joiner, 'Confirm').tap();
  await expect(button(joiner, 'Not now')).toBeVisible();

  for (const [page, outcome] of [
    [host, 'Won'],
    [joiner, 'Lost'],
  ] as const) {
    await page.goto('/matches?section=history');
    await expect(text(page, outcome)).toBeVisible();
  }
});

test('acceptance check 10: guest limits', async ({server, open, post}) => {
  const host = await server.player({displayName: 'Nikos P.'});
  const player = await server.player();
  const {id} = await post(host, {note: 'Table booked'});
  const page = await open(null, `/match/${id}`, {firstRun: true});
  await expect(text(page, '9-Ball · Race to 5').last()).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  await button(page, 'Ask to join').tap();
  await button(page, 'I already have an account').tap();
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  expect(await host.call('match', {id})).toMatchObject({pendingRequests: 0});

  await fillSignIn(page, player.email, 'not the password');
  await button(page, 'Sign in').tap();
  await expect(text(page, 'The email or the password is wrong')).toBeVisible();
  await fillSignIn(page, player.email, player.password);
  await button(page, 'Sign in').tap();
  await expect(text(page, 'Request sent')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(tab(page, 'Discover')).toBeVisible();
});

test('the language chosen on Welcome is kept', async ({open}) => {
  const page = await open(null, '/', {firstRun: true});
  await tab(page, 'Ελληνικά').tap();
  await button(page, 'Ρίξε πρώτα μια ματιά').tap();
  await expect(tab(page, 'Αίθουσες')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Νέο παιχνίδι')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'el');
});

test('a session that the server ends leads to sign-in, and the typed note survives', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const page = await open(player, '/post');
  const note = page.getByRole('textbox', {name: 'Note'});
  await note.fill('Bring chalk');
  await player.call('signOut');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        secrets =>
          secrets.filter(secret =>
            JSON.stringify(localStorage).includes(secret),
          ),
        [player.token, player.email],
      ),
    )
    .toEqual([]);

  await fillSignIn(page, player.email, player.password);
  await button(page, 'Sign in').tap();
  await expect(note).toHaveValue('Bring chalk');

  // Another player on the same phone is not shown it.
  const elsewhere = await player.signInAgain();
  await elsewhere.call('changePassword', {
    password: player.password,
    newPassword: 'other made-up words',
  });
  const other = await server.player();
  await fillSignIn(page, other.email, other.password);
  await button(page, 'Sign in').tap();
  await expect(note).toHaveValue('');
});

test('signing out ends the session on the server, and a late answer brings nothing back', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const page = await open(player, '/settings');
  const signOut = button(page, 'Sign out');
  await expect(signOut).toBeEnabled();
  await page.context().setOffline(true);
  await expect(signOut).toBeDisabled();
  await page.context().setOffline(false);

  const held = Promise.withResolvers<() => Promise<void>>();
  await page.route('**/api/v1/me', async route => {
    if (route.request().method() === 'GET') {
      return route.continue();
    }
    const response = await route.fetch();
    held.resolve(() => route.fulfill({response}));
  });
  await radio(page, 'Ελληνικά').tap();
  const answer = await held.promise;
  await button(page, 'Αποσύνδεση').tap();
  await expect(tab(page, 'Οι αγώνες μου')).toBeVisible();
  expect(await player.refusal('me')).toMatchObject({status: 401});
  await answer();
  await tab(page, 'Οι αγώνες μου').tap();
  await expect(button(page, 'Σύνδεση')).toBeVisible();
});
