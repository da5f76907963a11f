import {hours} from '@steka/core';
import {
  button,
  expect,
  notifications,
  radio,
  test,
  text,
} from './support/index.ts';

test('a newcomer hears of a game in their city, asks, and is reminded to look two hours before it', async ({
  server,
  open,
  post,
  advance,
}) => {
  const {id: hallId} = await server.hall({cityId: 'kos'});
  const page = await open(null, '/sign-up');
  await page.getByLabel('Email').fill('newcomer.kos@example.com');
  await page
    .getByLabel('Password', {exact: true})
    .fill('a long enough password');
  await page.getByLabel('Display name').fill('Eleni');
  await button(page, /^Home city/).click();
  await page.getByRole('dialog').locator('input').fill('Kos');
  await radio(page, 'Kos').click();
  await radio(page, 'C').click();
  await expect(
    page.getByRole('switch', {name: 'Tell me of new games in my city'}),
  ).toBeChecked();
  await button(page, 'Create account').click();
  await expect(button(page, 'Post game')).toBeVisible();

  const {id} = await post(await server.player(), {hallId});
  await server.settle();
  await page.goto('/inbox');
  await text(page, 'New game for your saved search').click();
  await expect(page).toHaveURL(new RegExp(id));
  await button(page, 'Ask to join').click();
  await expect(text(page, 'only while this page is open')).toBeVisible();
  await expect(
    text(page, 'While Steka is closed nothing will reach you'),
  ).toBeVisible();

  await advance(hours(8));
  await expect
    .poll(() => notifications(page))
    .toContain('Did you get the seat? Check your request');
});

test('under a waiting post of either mode are the missing step, Share, and a player to challenge for the same evening', async ({
  server,
  open,
  post,
  at,
}) => {
  const host = await server.player();
  const friend = await server.player({displayName: 'Maria Friend'});
  await host.call('follow', {id: friend.id});
  const startAt = at(3, '21:00');
  const picked = await post(host);
  const claimable = await post(host, {mode: 'open', startAt});
  const page = await open(host, `/match/${picked.id}`, {
    notifications: 'default',
  });

  await button(page, 'Turn on notifications').click();
  await expect(text(page, 'only while this page is open')).toBeVisible();
  for (const {id} of [picked, claimable]) {
    await page.goto(`/match/${id}`);
    await expect(button(page, 'Send the link to friends')).toBeVisible();
    await expect(text(page, 'You follow them')).toBeVisible();
  }
  await button(page, 'Challenge: Maria Friend').click();
  await button(page, 'Send challenge').click();
  await expect(text(page, 'Challenge sent')).toBeVisible();
  await expect(text(page, 'How you’ll hear')).toBeVisible();
  expect((await friend.call('myRequests', {})).challenges).toMatchObject([
    {startAt, game: '9ball'},
  ]);
});
