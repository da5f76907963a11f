import type {Page} from '@playwright/test';
import {readHours} from '@steka/core';
import {button, expect, radio, tab, test, text} from './support/index.ts';

const hallCard = (page: Page, name: string) =>
  page.getByRole('button', {name: new RegExp(`^${name}\\b`)});

test('a guest finds a hall by city and by name, sees its game, and is asked to sign in to star it', async ({
  server,
  open,
  post,
  at,
}) => {
  const {id} = await server.hall({
    name: 'Στέκι του Λιμανιού',
    cityId: 'kos',
    tablesCarom: 0,
    hours: readHours('Su 18:00-11:00')!,
    links: [{kind: 'website', url: 'https://example.org/steki'}],
    source: 'osm',
  });
  await post(await server.player(), {hallId: id, startAt: at(1, '20:00')});
  const page = await open(null, '/venues');

  await button(page, 'All cities').click();
  await page.getByRole('dialog').locator('input').fill('κως');
  await radio(page, 'Kos').click();
  await expect(hallCard(page, 'Sample Hall')).toHaveCount(1);
  await page.getByLabel('Search by hall or city').fill('ΛΙΜΑΝΙ');
  await expect(hallCard(page, 'Sample Hall')).toHaveCount(0);
  await text(page, 'Στέκι του Λιμανιού').click();

  for (const words of [
    'Open now',
    'Tomorrow',
    '9-Ball · Race to 5',
    'Not known',
    'None',
    'example.org/steki',
  ]) {
    await expect(text(page, words).first()).toBeVisible();
  }
  await expect(
    page.getByRole('link', {name: /OpenStreetMap.*ODbL/}),
  ).toBeVisible();
  await button(page, 'Star').click();
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('a player stars a hall, checks in there but not across town, and posts a game there', async ({
  server,
  open,
}) => {
  const hall = await server.hall({name: 'Corner Pocket'});
  const page = await open(await server.player(), `/hall/${hall.id}`, {
    position: hall,
  });
  await button(page, 'Star').click();
  await expect(button(page, 'Remove star')).toBeEnabled();
  await button(page, 'Check in').click();
  await expect(text(page, /Checked in: Today, 10:0\d/)).toBeVisible();
  await button(page, 'Post a game here').click();
  await expect(button(page, /Corner Pocket/)).toBeVisible();

  await page.goto('/venues');
  await expect(hallCard(page, 'Corner Pocket')).toContainText('Starred');
  await hallCard(page, 'Sample Hall 1').click();
  await expect(text(page, 'This hall is made up')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(text(page, 'within 200 m')).toBeVisible();
});

test('with location denied, the map centres on the home city and check-in is off', async ({
  server,
  open,
}) => {
  const page = await open(
    await server.player({cityId: 'zakynthos'}),
    '/venues',
  );
  await tab(page, 'Map').click();
  const pins = page
    .getByRole('group', {name: 'Map of halls'})
    .getByRole('button', {name: /hall/i});
  await expect(pins).toHaveCount(1);
  await pins.click();
  await expect(text(page, /^Zakynthos$/)).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();
  await expect(text(page, 'cannot see your location')).toBeVisible();
});

test('a retired hall says so in Greek, and takes no game', async ({
  server,
  open,
}) => {
  const {id} = await server.hall({retired: true});
  const page = await open(null, `/hall/${id}`, {locale: 'el'});
  await expect(text(page, 'δεν είναι πια στον κατάλογο')).toBeVisible();
  await expect(button(page, /Δημοσίευσε|check-in/)).toHaveCount(0);
});

test('offline, a hall that was never opened still shows, with its actions off', async ({
  server,
  open,
}) => {
  const page = await open(await server.player(), '/venues');
  await expect(hallCard(page, 'Sample Hall 2')).toBeVisible();
  await page.context().setOffline(true);
  await hallCard(page, 'Sample Hall 2').click();
  await expect(text(page, '17:00–03:00').first()).toBeVisible();
  await expect(button(page, 'Star')).toBeDisabled();
  await expect(button(page, 'Directions')).toBeEnabled();
});
