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
  await page.getByLabel('Search by hall, street or city').fill('ΛΙΜΑΝΙ');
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
  const hall = await server.hall({name: 'Corner Pocket', phone: '2101234567'});
  const page = await open(await server.player(), `/hall/${hall.id}`, {
    position: hall,
  });
  await button(page, 'Star').click();
  await expect(button(page, 'Remove star')).toBeEnabled();
  await button(page, 'Check in').click();
  await expect(text(page, /Checked in: Today, 10:0\d/)).toBeVisible();
  await expect(button(page, 'Check in')).toHaveCount(0);
  await expect(text(page, 'a moderator may see your check-in')).toBeVisible();
  await button(page, 'Undo check-in').click();
  await expect(button(page, 'Check in')).toBeEnabled();
  await expect(button(page, 'Call 210 123 4567')).toBeEnabled();
  await button(page, 'Post a game here').click();
  await expect(button(page, /Corner Pocket/)).toBeVisible();

  await page.goto('/venues');
  await expect(hallCard(page, 'Corner Pocket')).toContainText('Starred');
  await page.getByLabel('Search by hall, street or city').fill('sample 1');
  await hallCard(page, 'Sample Hall 1').click();
  await expect(text(page, 'This hall is made up')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(text(page, 'within 200 m')).toBeVisible();
});

test('Venues shows the nearest first, and narrows by street, carom and opening hours', async ({
  server,
  open,
}) => {
  const here = {lat: 39.36, lng: 22.94};
  const hall = (name: string, north: number, facts: object) =>
    server.hall({
      ...here,
      name,
      cityId: 'volos',
      address: 'Ιάσονος 8',
      lat: here.lat + north,
      ...facts,
    });
  await hall('Alpha', 0.02, {tablesCarom: 2, hours: readHours('24/7')});
  await hall('Beta', 0.01, {tablesCarom: 1});
  await hall('Gamma', 0.003, {hours: readHours('24/7')});
  const page = await open(null, '/venues', {position: here});
  const cards = hallCard(page, '(Alpha|Beta|Gamma)');
  await page.getByLabel('Search by hall, street or city').fill('iasonos');
  await expect(cards).toHaveText([
    /Gamma.*350 m/,
    /Beta.*1\.1 km/,
    /Alpha.*2\.2 km/,
  ]);
  await page.getByRole('checkbox', {name: 'Carom'}).click();
  await expect(cards).toHaveText([/Beta/, /Alpha/]);
  await page.getByRole('checkbox', {name: 'Open now'}).click();
  await expect(cards).toHaveText([/Alpha/]);
  await button(page, 'My hall is missing').click();
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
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
  await expect(
    page.locator('svg text', {hasText: 'Zakynthos'}),
  ).toBeInViewport();
  await pins.click();
  await expect(button(page, 'Check in')).toBeEnabled();
  await expect(text(page, 'cannot see your location')).toHaveCount(0);
  await button(page, 'Check in').click();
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
  await expect(text(page, 'once you have a signal')).toBeVisible();
  await expect(button(page, 'Star')).toBeDisabled();
  await expect(button(page, 'Directions')).toBeEnabled();
});
