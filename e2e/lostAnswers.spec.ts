import {days} from '@steka/core';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  text,
} from './support/index.ts';
import {box, test} from './support/matches.ts';
import {loseAnswerTo, reloadOffline, untilSaved} from './support/signal.ts';

test('a dispute and a rating whose answers are lost finish by themselves, once', async ({
  anna,
  babis,
  open,
  reported,
  completed,
}) => {
  const id = await reported();
  const page = await open(babis, `/match/${id}/dispute`);
  await box(page, 'What is wrong?').fill('I won the last frame');
  let giveSignalBack = await loseAnswerTo(page, '/dispute');
  await button(page, 'Send dispute').tap();
  await expect(text(page, 'Offline').first()).toBeVisible();
  const disputed = await anna.call('match', {id});
  await giveSignalBack();
  await expect(button(page, 'Send dispute')).toHaveCount(0);
  expect(await anna.call('match', {id})).toEqual(disputed);

  await page.goto(`/match/${await completed()}/rate`);
  await radio(page, '4 stars').tap();
  giveSignalBack = await loseAnswerTo(page, '/rating');
  await button(page, 'Send').tap();
  await expect(text(page, 'Offline').first()).toBeVisible();
  await giveSignalBack();
  await expect(radio(page, '4 stars')).toHaveCount(0);
});

test('offline, the profile and the inbox open as last seen', async ({
  anna,
  open,
  completed,
}) => {
  await completed();
  const page = await open(anna, '/profile');
  await expect(text(page, 'Statistics')).toBeVisible();
  await untilSaved(page, '"name":"player"');
  await page.goto('/inbox');
  await untilSaved(page, '"name":"myNotices"');
  await reloadOffline(page, '/inbox');
  await expect(text(page, 'New badge: First win')).toBeVisible();
  await page.goto('/profile');
  await expect(text(page, 'Statistics')).toBeVisible();
});

test('a long list whose next page was lost goes on once the signal is back', async ({
  anna,
  babis,
  open,
  post,
  server,
}) => {
  for (let day = 1; day <= 21; day++) {
    await post(day % 2 ? anna : babis, {
      startAt: server.in(days(day / 3)),
      game: day === 21 ? '10ball' : '9ball',
    });
  }
  const page = await open(null, '/venues');
  await page.route('**/feed?*cursor=*', route => route.abort(), {times: 1});
  let lost = 0;
  page.on('requestfailed', () => lost++);
  await tab(page, 'Discover').tap();
  await button(page, /Race to/)
    .first()
    .hover();
  async function scrolledToLast() {
    await page.mouse.wheel(0, 900);
    return button(page, /10-Ball · Race/).count();
  }
  await expect.poll(scrolledToLast, {intervals: [100]}).toBe(1);
  expect(lost).toBe(1);
});

test('the sheet of a proposal whose answer is lost closes once the proposal shows', async ({
  anna,
  babis,
  open,
  post,
}) => {
  const {id} = await post(anna, {mode: 'open'});
  await babis.call('claimMatch', {id});
  const page = await open(anna, `/match/${id}`);
  await button(page, 'Change the time').tap();
  await radio(page, '21:30').tap();
  const giveSignalBack = await loseAnswerTo(page, '/proposal');
  await button(page, 'Propose 21:30').tap();
  await expect(text(page, 'Offline').first()).toBeVisible();
  await giveSignalBack();
  await expect(text(page, 'You proposed: Today, 21:30')).toBeVisible();
  await expect(button(page, 'Propose 21:30')).toHaveCount(0);
});

test('a post whose answer is lost is told of after a restart, once, and is changed and not posted again', async ({
  anna,
  open,
  at,
}) => {
  const page = await open(anna, `/post?hallId=${sampleHallId}`);
  const giveSignalBack = await loseAnswerTo(page, '/matches');
  await button(page, 'Post').tap();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.goto('about:blank');
  await giveSignalBack();
  // A phone's app starts again with no address.
  await page.goto('/');
  await expect(text(page, 'Your earlier game was posted')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Today, 20:00');
  await button(page, 'Show it').tap();
  await expect(page).toHaveURL(/\/match\//);
  const address = page.url();

  const upcoming = page.waitForResponse('**/me/matches?*');
  await page.goto(`/post?hallId=${sampleHallId}`);
  await upcoming;
  await button(page, 'Post').tap();
  await expect(text(page, 'You have already posted this game')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto(address);
  await button(page, 'Edit').tap();
  await radio(page, '21:00').tap();
  await button(page, 'Save').tap();
  await expect(page).toHaveURL(address);
  expect((await anna.call('myMatches')).items).toMatchObject([
    {startAt: at(0, '21:00')},
  ]);
});

test('a post that is on its way as the page reloads is told of, and one that was answered is not', async ({
  anna,
  open,
}) => {
  const form = `/post?hallId=${sampleHallId}`;
  const page = await open(anna, form);
  const arrived = Promise.withResolvers();
  await page.route(
    '**/api/v1/matches',
    route => arrived.resolve(route.fetch()),
    {times: 1},
  );
  await button(page, 'Post').tap();
  await arrived.promise;
  await page.reload();
  await expect(text(page, 'Your earlier game was posted')).toBeVisible();
  await page.keyboard.press('Escape');

  await radio(page, '21:00').tap();
  await button(page, 'Post').tap();
  await expect(page).toHaveURL(/\/match\//);
  await page.goto(form);
  await radio(page, '22:00').tap();
  await button(page, 'Post').tap();
  await expect(page).toHaveURL(/\/match\//);
  expect((await anna.call('myMatches')).items).toHaveLength(3);
});

test('a slot whose form is left without an answer is told of once the signal is back', async ({
  server,
  open,
}) => {
  const page = await open(await server.player({locale: 'el'}), '/slots/new');
  await button(page, /^Αίθουσα:/).tap();
  await page.getByRole('dialog').getByRole('radio').first().tap();
  const giveSignalBack = await loseAnswerTo(page, '/slots');
  await button(page, /^Αποθήκευση/).tap();
  await expect(text(page, 'Δεν υπάρχει σύνδεση')).toBeVisible();
  await button(page, 'Πίσω').tap();
  await giveSignalBack();
  await expect(text(page, 'ραντεβού σου αποθηκεύτηκε')).toBeVisible();
  await button(page, 'Δες το').tap();
  await expect(text(page, 'Παρασκευή 21:00')).toHaveCount(1);
});

test('leaving a logged game that had no answer says that it may have arrived, and then leads to that game', async ({
  anna,
  babis,
  open,
  completed,
}) => {
  await completed();
  const page = await open(anna, `/log-game?opponentId=${babis.id}`);
  await expect(button(page, /Sample Hall 1/)).toBeVisible();
  await radio(page, /^3-Cushion/).tap();
  await radio(page, 'Draw').tap();
  await box(page, 'Your score').fill('30');
  await box(page, 'Their score').fill('30');
  const giveSignalBack = await loseAnswerTo(page, '/logged-games');
  await button(page, 'Send result').tap();
  await expect(text(page, 'No connection')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByRole('dialog')).toContainText('may have arrived');
  await button(page, 'Discard').tap();
  await giveSignalBack();
  await expect(page.getByRole('dialog')).toContainText('3-Cushion');
  await button(page, 'Show it').tap();
  const {items} = await anna.call('myMatches', {
    section: 'history',
    discipline: 'carom',
  });
  await expect(page).toHaveURL(`/match/${items[0]!.id}`);
});
