import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {button, expect, test} from './support/index.ts';

async function follow(page: Page, name: string) {
  const opened = page.context().waitForEvent('page');
  await button(page, name).tap();
  return opened;
}

test('a suspended player writes to the operator, reads the notice and takes their data', async ({
  server,
  open,
}) => {
  const player = await server.player({displayName: 'Χρήστος'});
  const staff = await server.moderator();
  await staff.call('suspendPlayer', {id: player.id, reason: 'Insults'});
  const page = await open(player, '/', {serviceWorker: true});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const contact = await follow(page, 'Write to us');
  await expect(contact.getByRole('heading', {name: 'Contact'})).toBeVisible();
  // With a slow server, the worker would put the app in the page's place.
  expect((await contact.reload())?.fromServiceWorker()).toBe(false);
  await contact.close();

  await page.goto('/settings');
  const notice = await follow(page, 'Privacy notice');
  await notice.getByRole('link', {name: 'Ελληνικά'}).tap();
  await expect(notice).toHaveTitle('Πολιτική απορρήτου · Steka');
  await notice.close();

  const saved = page.waitForEvent('download');
  await button(page, /^Download my data/).tap();
  const file = await saved;
  expect(file.suggestedFilename()).toMatch(/^steka-.*\.json$/);
  expect(JSON.parse(await readFile(await file.path(), 'utf8'))).toMatchObject({
    account: {displayName: 'Χρήστος', suspensionReason: 'Insults'},
  });
});

test('a guest reads the rules from sign-up, and finds the way to delete an account', async ({
  open,
}) => {
  const page = await open(null, '/sign-up', {theme: 'light'});
  const rules = await follow(page, 'Community rules');
  await rules.getByRole('link', {name: 'Delete your account'}).tap();
  await rules.getByRole('link', {name: 'Sign in and delete'}).tap();
  await expect(button(rules, 'Sign in').first()).toBeVisible();
});
