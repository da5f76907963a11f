import {days, hours, minutes, toHallTime} from '@steka/core';
import {eq} from 'drizzle-orm';
import {halls} from '../backend/src/tables/index.ts';
import {gamesOn, raceToFive} from '../backend/test/support/games.ts';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  tapNotification,
  test,
  text,
} from './support/index.ts';
import {reloadUntilHearing} from './support/signal.ts';

test('a day and a range of categories find the game, and a saved search leads back to it', async ({
  server,
  open,
  post,
  at,
}) => {
  const tomorrow = {startAt: at(1, '20:00')};
  await post(await server.player({category: 'C'}));
  await post(await server.player({category: 'C'}), {
    ...tomorrow,
    game: '8ball',
  });
  await post(await server.player({category: 'E'}), {
    ...tomorrow,
    game: '10ball',
  });
  const player = await server.player();
  const {id: hallId} = await server.hall({name: 'Closed Down'});
  await player.call('saveSearch', {discipline: 'carom', hallId});
  await server.db
    .update(halls)
    .set({retired: true})
    .where(eq(halls.id, hallId));
  const page = await open(player);
  const cards = button(page, /Race to/);

  await button(page, 'Day').tap();
  await radio(page, 'Tomorrow').tap();
  await expect(cards).toHaveCount(2);
  await button(page, 'Category').tap();
  for (const name of ['D', 'B']) {
    await page.getByRole('checkbox', {name, exact: true}).tap();
  }
  await button(page, 'Show games').tap();
  await expect(cards).toHaveText([/8-Ball/]);
  await button(page, 'Save search').tap();
  await expect(button(page, 'Saved')).toBeVisible();

  await page.goto('/searches');
  await expect(text(page, 'This hall is no longer listed')).toBeVisible();
  await button(page, /^Pool.*B–D/).tap();
  await expect(button(page, 'Category B–D')).toBeVisible();
  await expect(cards).toHaveText([/9-Ball/, /8-Ball/]);
});

test('the chosen city is shared with Venues and lasts, and every Greek chip is whole', async ({
  server,
  open,
}) => {
  const page = await open(await server.player(), '/', {
    locale: 'el',
    width: 390,
  });
  await button(page, 'Αθήνα').tap();
  await radio(page, 'Θεσσαλονίκη').tap();
  await tab(page, 'Αίθουσες').tap();
  await expect(button(page, 'Θεσσαλονίκη')).toBeVisible();

  await page.goto('/');
  const chips = page.getByRole('group', {name: 'Φίλτρα'}).getByRole('button');
  await expect(chips).toHaveText([
    /Θεσσαλονίκη/,
    /Ημέρα/,
    /Παιχνίδι/,
    /Αίθουσα/,
    /Κατηγορία/,
    /Αποθήκευση/,
  ]);
  for (const chip of await chips.all()) {
    await expect(chip).toBeInViewport({ratio: 1});
  }
});

test('a guest who signs in to save a search saves the one on show', async ({
  server,
  open,
}) => {
  const player = await server.player({cityId: 'volos'});
  const page = await open(null);
  await button(page, 'Save search').tap();
  await page.getByLabel('Email').fill(player.email);
  await page.getByLabel('Password', {exact: true}).fill(player.password);
  await button(page, 'Sign in').tap();
  await expect(button(page, 'Saved')).toBeVisible();
  await expect(button(page, 'Volos')).toBeVisible();
  expect((await player.call('mySearches')).items).toMatchObject([
    {cityId: 'volos'},
  ]);
});

test('a Saturday afternoon is one tap, and who pays stands beside the price', async ({
  server,
  open,
  at,
}) => {
  const {id: hallId} = await server.hall({
    priceText: '8 € an hour',
    hours: [{day: 6, open: '12:00', close: '02:00'}],
  });
  const host = await server.player();
  const page = await open(host, `/post?hallId=${hallId}`);
  await radio(page, /^Sat/).tap();
  await expect(radio(page, '11:00')).toHaveCount(0);
  await radio(page, '14:00').tap();
  await page.getByRole('checkbox', {name: 'The loser'}).tap();
  await page.getByRole('switch', {name: 'Beginners welcome'}).tap();
  await button(page, 'Post').tap();
  await expect(text(page, 'Table: 8 € an hour').locator('..')).toContainText(
    /Loser pays.*Beginners welcome/,
  );
  expect((await host.call('myMatches')).items).toMatchObject([
    {startAt: at(5, '14:00')},
  ]);
});

test('today’s match says Today, a delay can be answered, and an empty result is no error', async ({
  server,
  open,
  at,
  advance,
}) => {
  const [host, joiner] = await gamesOn(server).pair();
  const {id} = await gamesOn(server).seat(host, joiner, {
    hallId: sampleHallId,
    startAt: at(0, '20:00'),
  });
  const page = await open(host, `/match/${id}`);
  await expect(text(page, 'Today, 20:00').first()).toBeVisible();
  await expect(button(page, 'Running 30 minutes late')).toBeVisible();
  await expect(button(page, 'OK, I’ll wait')).toHaveCount(0);
  await joiner.call('sendMessage', {id, code: 'running20'});
  await button(page, 'OK, I’ll wait').tap();
  await expect(page.getByRole('log')).toContainText('OK, I’ll wait');

  await advance(hours(11));
  await page.goto(`/match/${id}/result`);
  await expect(button(page, 'Send result')).toBeDisabled();
  const plain = await page
    .getByRole('heading', {name: 'Report result'})
    .evaluate(title => getComputedStyle(title).color);
  await expect(page.getByRole('status').filter({hasText: /\w/})).toHaveCSS(
    'color',
    plain,
  );
});

test('a paused slot offers to cancel tonight’s game, and can be edited', async ({
  server,
  open,
  advance,
}) => {
  const host = await server.player();
  await host.call('createSlot', {
    weekday: 3,
    time: '21:00',
    template: {
      ...raceToFive,
      hallId: sampleHallId,
      mode: 'open',
      catMin: 'B',
      note: 'Bring chalk',
    },
  });
  await advance(days(2) + hours(2));
  const page = await open(host, '/slots');
  await expect(button(page, /^Today, 21:00/)).toBeVisible();
  await expect(text(page, 'Open challenge · B–E')).toBeVisible();
  await button(page, 'Pause').tap();
  await button(page, 'Cancel this game').tap();
  await button(page, 'Yes, cancel').tap();
  await expect(button(page, /^Today, 21:00/)).toHaveCount(0);
  expect((await host.call('myMatches')).items).toEqual([]);

  await button(page, 'Edit').tap();
  await radio(page, 'Thursday').tap();
  await button(page, 'Save slot').tap();
  await expect(text(page, 'Thursday 21:00')).toBeVisible();
  await expect(text(page, 'Bring chalk')).toBeVisible();
});

test('the notification of a skipped week opens Weekly slots', async ({
  server,
  open,
  advance,
}) => {
  const host = await server.player();
  const {id: hallId} = await server.hall();
  await host.call('createSlot', {
    weekday: 2,
    time: '11:00',
    template: {...raceToFive, hallId, mode: 'pick'},
  });
  await server.db
    .update(halls)
    .set({retired: true})
    .where(eq(halls.id, hallId));
  const page = await open(host);
  await reloadUntilHearing(page);
  await advance(minutes(61));
  await tapNotification(page);
  await expect(text(page, 'Tuesday 11:00')).toBeVisible();
  await expect(page).toHaveURL('/slots');
});

test('the chosen city’s games open offline, however many other feeds were seen since', async ({
  server,
  open,
  post,
}) => {
  const {id: hallId} = await server.hall({
    name: 'Pier Hall',
    cityId: 'thessaloniki',
    lat: 40.63,
    lng: 22.94,
  });
  await post(await server.player(), {hallId});
  const page = await open(await server.player());
  const card = button(page, /Pier Hall/);
  await button(page, 'Athens').tap();
  await radio(page, 'Thessaloniki').tap();
  await expect(card).toBeVisible();

  // Each day fetches two feeds, and eight are kept.
  for (const day of ['Tomorrow', 'Wed', 'Thu', 'Fri', 'Sat']) {
    await page
      .getByRole('group', {name: 'Filters'})
      .getByRole('button')
      .nth(1)
      .tap();
    await radio(page, new RegExp(`^${day}`)).tap();
    await expect(button(page, 'Clear filters')).toBeVisible();
  }
  const {date} = toHallTime(server.now() + days(5));
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:steka')))
    .toContain(date);

  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/**', () => {});
  await page.reload();
  await expect(button(page, 'Thessaloniki')).toBeVisible();
  await expect(card).toBeVisible();
});
