import type {Page} from '@playwright/test';
import {issueResetLink} from '../backend/src/accounts/resetLinks.ts';
import {button, expect, radio, tab, test, text} from './support/index.ts';
import {loseAnswerTo} from './support/signal.ts';

const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});
const newPassword = 'another made-up password';

test('a guest’s language and theme are kept', async ({open}) => {
  const page = await open(null, '/settings', {firstRun: true});
  await expect(text(page, 'OpenStreetMap')).toBeVisible();
  await radio(page, 'Light').tap();
  await radio(page, 'Ελληνικά').tap();
  await expect(page.getByRole('heading', {name: 'Ρυθμίσεις'})).toHaveCSS(
    'color',
    'rgb(21, 22, 27)',
  );
  await page.waitForFunction(() =>
    localStorage.getItem('persist:steka')?.includes('\\"el\\"'),
  );
  await page.reload();
  await expect(radio(page, 'Φωτεινό')).toBeChecked();
});

test('editing the profile screens the name', async ({server, open}) => {
  const player = await server.player();
  const page = await open(player, '/profile');
  await button(page, 'Settings').tap();
  await button(page, 'Edit profile').tap();
  await field(page, 'Display name').fill('Nikos Malakas');
  await button(page, /^Home city/).tap();
  await radio(page, 'Thessaloniki').tap();
  await radio(page, 'A').tap();
  await button(page, 'Save').tap();
  await expect(text(page, 'Please rephrase')).toBeVisible();
  await field(page, 'Display name').fill('Nikos Malakasis');
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(text(page, 'Nikos Malakasis')).toBeVisible();
  expect(await player.call('me')).toMatchObject({
    cityId: 'thessaloniki',
    category: 'A',
  });
});

test('changing the password, and signing out', async ({server, open}) => {
  const player = await server.player();
  const page = await open(player, '/settings');
  await button(page, 'Change password').tap();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(newPassword);
  await button(page, 'Save').tap();
  await expect(text(page, 'The password is wrong')).toBeVisible();
  await field(page, 'Current password').fill(player.password);
  await button(page, 'Save').tap();
  await expect(text(page, 'Password changed')).toBeVisible();
  await player.signInAgain(newPassword);

  await button(page, 'Sign out').tap();
  await tab(page, 'Matches').tap();
  await expect(text(page, 'Sign in to play')).toBeVisible();
});

test('a forgotten password is reset with a moderator’s link, which works once', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const page = await open(null, '/sign-in');
  await field(page, 'Email').fill('mistyped@example.com');
  await button(page, 'Forgot your password?').tap();
  await expect(button(page, 'Send link')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('mistyped@example.com');
  await field(page, 'Email').fill(player.email);
  await button(page, 'Send link').tap();
  await expect(text(page, 'Ask a moderator')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(field(page, 'Email')).toHaveValue(player.email);

  const otherPhone = await open(player, '/settings/password');
  await expect(field(otherPhone, 'Current password')).toBeVisible();
  const link = await server.store.transaction(tx =>
    issueResetLink(tx, player.id),
  );
  await page.goto(link);
  await field(page, 'New password').fill(newPassword);
  await button(page, 'Set password').tap();
  await field(page, 'Email').fill(player.email);
  await field(page, 'Password').fill(newPassword);
  await button(page, 'Sign in').tap();
  await expect(button(page, 'Post game')).toBeVisible();

  await expect(text(otherPhone, 'You were signed out')).toBeVisible();
  await button(otherPhone, 'Back').tap();
  await expect(text(otherPhone, 'Sign in to play')).toBeVisible();
  await expect(field(otherPhone, 'Current password')).toBeHidden();

  await page.goto(link);
  await expect(text(page, 'This link is used or too old')).toBeVisible();
  await expect(field(page, 'New password')).toBeHidden();
  await expect(button(page, 'Ask for a new link')).toBeVisible();
});

test('deleting the account leaves a guest in Discover', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const page = await open(player, '/settings');
  await button(page, 'Delete account').tap();
  await field(page, 'Password').fill(player.password);
  await button(page, 'Delete my account').tap();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await tab(page, 'Matches').tap();
  await expect(text(page, 'Sign in to play')).toBeVisible();
  expect(await player.refusal('me')).toMatchObject({status: 401});
});

test('a deletion whose answer is lost is told once the signal is back', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const page = await open(player, '/settings/delete');
  await field(page, 'Password').fill(player.password);
  const giveSignalBack = await loseAnswerTo(page, '/me');
  await button(page, 'Delete my account').tap();
  await expect(page.getByRole('alert').first()).toBeVisible();
  expect(await player.refusal('me')).toMatchObject({status: 401});
  await giveSignalBack();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Post game')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeHidden();
});

test('a report names the player, also one who is blocked', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const {id} = await server.player({displayName: 'Orestis'});
  const page = await open(player, `/player/${id}/report`);
  await expect(text(page, 'You are reporting Orestis')).toBeVisible();
  await player.call('block', {id});
  await page.goto('/blocked');
  await button(page, 'Report').tap();
  await expect(text(page, 'You are reporting Orestis')).toBeVisible();
});
