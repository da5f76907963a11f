import type {Page} from '@playwright/test';
import {days, hours} from '@steka/core';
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

const card = (page: Page, game: string) => button(page, new RegExp(game));

for (const kind of ['post', 'challenge']) {
  test(`a ${kind} whose answer is lost, changed and sent again, is one game with the new values`, async ({
    anna,
    babis,
    open,
  }) => {
    const challenge = kind === 'challenge' ? `&challengedId=${babis.id}` : '';
    const page = await open(anna, `/post?hallId=${sampleHallId}${challenge}`);
    const send = button(page, challenge ? 'Send challenge' : 'Post');
    await box(page, 'Note').fill('Bring chalk');
    const giveSignalBack = await loseAnswerTo(page, '/matches');
    await send.tap();
    await expect(page.getByRole('alert')).toContainText('No connection');
    await giveSignalBack();
    await expect(page.getByRole('alert')).toContainText('did arrive');

    await box(page, 'Note').fill('Bring chalk and a cue');
    await radio(page, '21:00').tap();
    await send.dblclick();
    await expect(text(page, 'Your match')).toBeVisible();
    expect((await anna.call('myMatches')).items).toMatchObject([
      {
        note: 'Bring chalk and a cue',
        startAt: expect.stringMatching(/T1[89]:00/),
      },
    ]);
  });
}

test('asking again after a lost answer and a withdrawal makes a request', async ({
  anna,
  babis,
  open,
  post,
}) => {
  const {id} = await post(anna);
  const page = await open(babis, `/match/${id}`);
  await expect(button(page, 'Ask to join')).toBeEnabled();
  const giveSignalBack = await loseAnswerTo(page, '/requests');
  await button(page, 'Ask to join').tap();
  await expect(text(page, 'Offline')).toBeVisible();
  await giveSignalBack();
  await button(page, 'Withdraw request').tap();
  await button(page, 'Ask to join').tap();
  await expect(button(page, 'Withdraw request')).toBeVisible();
  expect(await anna.call('match', {id})).toMatchObject({pendingRequests: 1});
});

test('a slow feed answer undoes no news, and the saved feed is the one last seen', async ({
  anna,
  babis,
  open,
  post,
  server,
}) => {
  const cancelled = await post(anna);
  const page = await open(babis);
  await expect(card(page, '9-Ball')).toBeVisible();

  const slow = Promise.withResolvers<void>();
  const [fetched, delivered] = [0, 1].map(() => Promise.withResolvers<void>());
  await page.route('**/feed?*discipline=pool*', async route => {
    const response = await route.fetch();
    fetched.resolve();
    await slow.promise;
    await route.fulfill({response});
    delivered.resolve();
  });
  await babis.call('block', await server.player());
  await fetched.promise;
  await anna.call('cancelMatch', cancelled);
  await post(anna, {game: '8ball', live: true, startAt: null});
  await expect(card(page, '8-Ball')).toBeVisible();
  slow.resolve();
  await delivered.promise;
  await post(anna, {game: '10ball'});
  await expect(button(page, /Race to/)).toHaveText([/8-Ball/, /10-Ball/]);

  await untilSaved(page, '10ball');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await reloadOffline(page);
  await expect(button(page, /Race to/)).toHaveText([/8-Ball/, /10-Ball/]);
});

test('offline, the home feed, its cards and one’s own match open, and past games are gone', async ({
  anna,
  babis,
  open,
  post,
  at,
  server,
}) => {
  await post(anna, {game: '8ball', live: true, startAt: null});
  await post(anna, {note: 'Bring chalk'});
  const own = await post(anna, {
    game: '10ball',
    mode: 'open',
    startAt: at(3, '20:00'),
  });
  await babis.call('claimMatch', {id: own.id});
  const page = await open(babis, `/hall/${sampleHallId}`);
  await expect(card(page, '9-Ball')).toBeVisible();
  await untilSaved(page, `hallId":"${sampleHallId}"}`);
  await page.goto('/');
  let city = 'Athens';
  async function choose(next: string) {
    await button(page, new RegExp(`^(City: )?${city}$`)).tap();
    await page.getByRole('dialog').locator('input').fill(next);
    await radio(page, next).tap();
    city = next;
  }
  for (const next of ['Kos', 'Volos', 'Larissa']) {
    await choose(next);
    await expect(text(page, 'No pool games yet')).toBeVisible();
  }
  await untilSaved(page, 'cityId":"larissa","discipline');
  await page.route('**/api/**', route => route.abort());
  await choose('Athens');

  await reloadOffline(page);
  await expect(text(page, 'Offline')).toBeVisible();
  await card(page, '9-Ball').tap();
  await expect(text(page, 'Bring chalk')).toBeVisible();
  await expect(button(page, 'Ask to join')).toBeDisabled();
  await button(page, 'Back').tap();
  await tab(page, 'Carom').tap();
  await expect(text(page, 'No carom games yet')).toBeVisible();
  await tab(page, 'Pool').tap();
  await tab(page, 'Matches').tap();
  await card(page, '10-Ball').tap();
  await expect(text(page, 'Your match')).toBeVisible();
  await expect(text(page, 'That didn’t load')).toHaveCount(0);
  await expect(text(page, 'We’ll ask “Still on?”')).toBeVisible();

  await page.clock.setSystemTime(server.now() + hours(4));
  await page.goto('/');
  await expect(button(page, /Race to/)).toHaveText([/9-Ball/]);
  await page.goto(`/hall/${sampleHallId}`);
  await expect(button(page, /Race to/)).toHaveText([/9-Ball/]);
  await page.clock.setSystemTime(server.now() + days(1));
  await page.reload();
  await expect(text(page, 'Opening hours')).toBeVisible();
  await expect(button(page, /Race to/)).toHaveCount(0);
  await page.clock.setSystemTime(Date.parse(at(3, '19:00')));
  await page.goto(`/match/${own.id}`);
  await expect(text(page, 'Your match')).toBeVisible();
  await expect(text(page, 'We’ll ask “Still on?”')).toHaveCount(0);
});

test('a hall and a match in another city update, as does the directory', async ({
  anna,
  babis,
  open,
  post,
  server,
}) => {
  const hours24 = [0, 1, 2, 3, 4, 5, 6].map(day => ({
    day,
    open: '08:00',
    close: '23:00',
  }));
  const hall = await server.hall({
    name: 'Far Rail',
    cityId: 'kos',
    hours: hours24,
  });
  const page = await open(babis, `/hall/${hall.id}`);
  await expect(text(page, 'No open games here yet')).toBeVisible();
  const match = await post(anna, {hallId: hall.id});
  await card(page, '9-Ball').tap();
  await anna.call('editMatch', {...match, note: 'Table 4'});
  await expect(text(page, 'Table 4')).toBeVisible();

  const guest = await open(null, '/venues');
  await guest.getByLabel(/^Search/).fill('Far Rail');
  await expect(card(guest, 'Far Rail')).toContainText('Open now');
  const moderator = await server.moderator();
  const change = {...hall, id: hall.id, reason: 'The owner wrote'};
  const evenings = hours24.map(day => ({...day, open: '18:00'}));
  await moderator.call('editHall', {...change, hours: evenings});
  await expect(card(guest, 'Far Rail')).toContainText('Closed now');
  await moderator.call('editHall', {...change, retired: true});
  await expect(card(guest, 'Far Rail')).toHaveCount(0);
});

test('a past opponent who deletes their account becomes a former player at once', async ({
  anna,
  babis,
  open,
  completed,
}) => {
  const page = await open(anna, `/match/${await completed()}`);
  await expect(button(page, 'Rematch')).toBeVisible();
  await babis.call('deleteAccount', {password: babis.password});
  await expect(text(page, 'Former player').first()).toBeVisible();
  await expect(text(page, 'Babis')).toHaveCount(0);
  await expect(button(page, 'Rematch')).toHaveCount(0);
});

test('a quick message costs its reader one request, to mark it read', async ({
  anna,
  babis,
  open,
  post,
  at,
}) => {
  // Within 12 hours of the start, a joiner's first message would also be an early Yes.
  const {id} = await post(anna, {mode: 'open', startAt: at(2, '20:00')});
  await babis.call('claimMatch', {id});
  const page = await open(anna);
  const requests: string[] = [];
  const underWay = new Set<unknown>();
  page.on('request', request => {
    underWay.add(request);
    requests.push(new URL(request.url()).pathname);
  });
  page.on('requestfinished', request => underWay.delete(request));
  async function receive(code: 'onMyWay' | 'arrived' | 'running10') {
    const read = page.waitForResponse(response =>
      response.url().endsWith('/notices/read'),
    );
    await babis.call('sendMessage', {id, code});
    await read;
    await expect.poll(() => underWay.size).toBe(0);
  }
  await tab(page, 'Matches').tap();
  const opened = page.waitForResponse('**/notices/read');
  await card(page, '9-Ball').tap();
  await opened;
  await receive('running10');

  requests.length = 0;
  await receive('onMyWay');
  await expect(page.getByRole('log')).toContainText('On my way');
  expect(requests).toEqual(['/api/v1/me/notices/read']);
});
