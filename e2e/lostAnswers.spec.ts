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

test('a post whose answer is lost opens after a reload, and is not posted again', async ({
  anna,
  open,
}) => {
  const page = await open(anna, `/post?hallId=${sampleHallId}`);
  const giveSignalBack = await loseAnswerTo(page, '/matches');
  await button(page, 'Post').tap();
  const unsettled = () =>
    page.evaluate(() => JSON.parse(localStorage['persist:steka']).writes);
  await expect.poll(unsettled).toContain('null');
  const address = page.url();
  await page.goto('about:blank');
  await giveSignalBack();
  await page.goto(address);
  await expect(page).toHaveURL(/\/match\//);
  await expect.poll(unsettled).not.toContain('null');

  // A phone's app starts again with no address.
  const upcoming = page.waitForResponse('**/me/matches?*');
  await page.goto(`/post?hallId=${sampleHallId}`);
  await upcoming;
  await button(page, 'Post').tap();
  await expect(text(page, 'You have already posted this game')).toBeVisible();
  expect((await anna.call('myMatches')).items).toHaveLength(1);
});
