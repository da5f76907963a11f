import {days, hours} from '@steka/core';
import {gamesOn} from '../backend/test/support/games.ts';
import {isFollowing} from '../backend/test/support/reads.ts';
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

test('acceptance check 2: hall star notification', async ({
  server,
  open,
  post,
}) => {
  const fan = await server.player();
  const hall = await server.hall({name: 'Side Pocket'});
  const page = await open(fan, `/hall/${hall.id}`);
  await button(page, /^Star/).tap();
  await expect
    .poll(async () => (await fan.call('hall', {id: hall.id})).starred)
    .toBe(true);

  const {id} = await post(await server.player(), {hallId: hall.id});
  await tapNotification(page);
  await expect(page).toHaveURL(`/match/${id}`);
  await expect(button(page, 'Ask to join')).toBeVisible();
});

test('acceptance check 11: paused recurring slot', async ({
  server,
  open,
  advance,
  at,
}) => {
  const host = await server.player();
  const starts = async () =>
    (await host.call('myMatches')).items.map(match => match.startAt);
  const nextWeek = at(11, '21:00');
  const page = await open(host, '/profile');
  await button(page, 'Weekly slots').tap();
  await button(page, 'New slot').tap();
  await radio(page, 'Friday').tap();
  await button(page, 'Save slot').tap();
  await expect(text(page, 'Hall: Fill this in')).toBeVisible();
  await button(page, /^Hall:/).tap();
  await radio(page, /^Sample Hall 1 /).tap();
  await button(page, 'Save slot').tap();
  await expect(text(page, 'Friday 21:00')).toBeVisible();
  await button(page, 'Pause').tap();
  await expect(text(page, 'Paused')).toBeVisible();

  await advance(days(3) + hours(11));
  expect(await starts()).toEqual([]);
  await button(page, 'Resume').tap();
  await expect(button(page, 'Pause')).toBeVisible();
  await advance(days(7));
  expect(await starts()).toEqual([nextWeek]);

  await button(page, 'Delete').tap();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).tap();
  await expect(text(page, 'No weekly slots')).toBeVisible();
});

test('acceptance check 12: blocking', async ({server, open, post}) => {
  const anna = await server.player({displayName: 'Anna Blocker'});
  const boris = await server.player({displayName: 'Boris Blocked'});
  await post(anna);
  await post(boris);
  const [annas, boriss] = [await open(anna), await open(boris)];
  await expect(text(boriss, 'Anna Blocker')).toBeVisible();
  await button(annas, /Boris Blocked/).tap();
  await button(annas, 'Options for Boris Blocked').tap();
  await button(annas, 'Block').tap();
  await expect(text(annas, 'Block Boris Blocked?')).toBeVisible();
  await button(annas, 'Block').tap();
  await expect(text(annas, 'Boris Blocked is blocked')).toBeVisible();
  await expect(annas).toHaveURL('/');
  await expect(text(boriss, 'Anna Blocker')).toBeHidden();

  for (const [page, own, other] of [
    [annas, anna, boris],
    [boriss, boris, anna],
  ] as const) {
    await page.goto('/');
    await expect(text(page, own.displayName)).toBeVisible();
    await expect(text(page, other.displayName)).toBeHidden();
    await button(page, 'Find a player').tap();
    await page
      .getByRole('searchbox', {name: 'Search by name'})
      .fill(other.displayName);
    await expect(text(page, 'Nobody by that name')).toBeVisible();
  }

  await annas.goto('/blocked');
  await button(annas, 'Unblock Boris Blocked').tap();
  await expect(text(annas, 'You have blocked nobody')).toBeVisible();
  await expect(button(boriss, /Anna Blocker/)).toBeVisible();
});

test('following and reporting from a player’s card', async ({server, open}) => {
  const [me, other] = [
    await server.player(),
    await server.player({displayName: 'Rude Rhea'}),
  ];
  const page = await open(me, `/player/${other.id}`);
  await button(page, 'Options for Rude Rhea').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Follow/})
    .tap();
  await expect(text(page, 'You follow Rude Rhea')).toBeVisible();
  expect(await isFollowing(me, other)).toBe(true);

  await button(page, 'Options for Rude Rhea').tap();
  await button(page, /^Report/).tap();
  await page.getByRole('textbox', {name: 'Details'}).fill('Moved the cue ball');
  await button(page, 'Send report').tap();
  await expect(text(page, 'Fill this in')).toBeVisible();
  await radio(page, 'Cheating').tap();
  await button(page, 'Send report').tap();
  await expect(text(page, 'A moderator will look at it')).toBeVisible();
  const {items} = await (await server.moderator()).call('staffReports');
  expect(items).toContainEqual(
    expect.objectContaining({
      reason: 'cheating',
      text: 'Moved the cue ball',
      appVersion: expect.stringMatching(/\d/),
    }),
  );
});

test('a saved search brings a notice, and can be deleted', async ({
  server,
  open,
  post,
}) => {
  const page = await open(await server.player());
  await button(page, 'Save search').tap();
  await expect(text(page, 'Search saved')).toBeVisible();
  const {id} = await post(await server.player());
  await tapNotification(page);
  await expect(page).toHaveURL(`/match/${id}`);

  await page.goto('/searches');
  await button(page, 'Delete Pool, Athens').tap();
  await expect(text(page, 'No saved searches')).toBeVisible();
});

test('a guest accepts an invite by signing up, and the two follow each other', async ({
  server,
  open,
}) => {
  const inviter = await server.player({displayName: 'Iris Inviter'});
  const inviters = await open(inviter, '/my-invite');
  await inviters
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(
    inviters.getByRole('img', {name: 'QR code of your invite'}),
  ).toBeVisible();
  const shownLink = text(inviters, /\/invite\//);
  async function copy() {
    const shown = await shownLink.innerText();
    await button(inviters, 'Copy link').tap();
    await expect(shownLink).not.toHaveText(shown);
    expect(await inviters.evaluate(() => navigator.clipboard.readText())).toBe(
      shown,
    );
    return shown;
  }
  const [link, secondLink] = [await copy(), await copy()];
  await expect(text(inviters, 'Link copied')).toBeVisible();

  const page = await open(null, link, {firstRun: true});
  await expect(text(page, 'Iris Inviter invites you to play')).toBeVisible();
  await button(page, 'Accept invite').tap();
  await page.getByRole('textbox', {name: 'Email'}).fill('invited@example.com');
  await page
    .getByRole('textbox', {name: 'Password'})
    .fill('a made-up password');
  await page.getByRole('textbox', {name: 'Display name'}).fill('Ivan Invited');
  await button(page, /^Home city/).tap();
  await radio(page, 'Athens').tap();
  await radio(page, 'C').tap();
  await button(page, 'Create account').tap();
  await expect(
    text(page, 'You and Iris Inviter now follow each other'),
  ).toBeVisible();
  await expect(page).toHaveURL(`/player/${inviter.id}`);
  expect((await inviter.call('searchPlayers')).items).toMatchObject([
    {displayName: 'Ivan Invited', following: true},
  ]);

  // The second friend's link still works, and is then taken from under them.
  const friend = await open(await server.player(), secondLink);
  await expect(button(friend, 'Accept invite')).toBeVisible();
  const quicker = await server.player();
  await quicker.call('acceptInvite', {code: secondLink.split('/').at(-1)!});
  await button(friend, 'Accept invite').tap();
  await expect(button(friend, 'Follow')).toBeVisible();
  await friend.goto(link);
  await button(friend, 'Follow').tap();
  await expect(button(friend, 'Unfollow')).toBeVisible();
  await expect(friend).toHaveURL(`/player/${inviter.id}`);

  const scanned = await shownLink.innerText();
  await quicker.call('acceptInvite', {code: scanned.split('/').at(-1)!});
  await expect(shownLink).not.toHaveText(scanned);
});

test('a guest sees the rankings of players and halls', async ({
  server,
  open,
}) => {
  const [winner, loser] = [
    await server.player({displayName: 'Busy Bea'}),
    await server.player(),
  ];
  await gamesOn(server).logWin(winner, loser, sampleHallId);
  await gamesOn(server).logWin(winner, await server.player(), sampleHallId);
  const page = await open(null);
  await button(page, 'Rankings').tap();
  await expect(text(page, 'Busy Bea')).toBeVisible();
  const counts = text(page, /^match(es)?$/).locator('..');
  await expect(counts).toHaveText([/^2/, /^1/, /^1/]);
  await tab(page, 'Halls').tap();
  await expect(counts).toHaveText([/^2/]);
  await button(page, /^Sample Hall 1/).tap();
  await expect(page).toHaveURL(`/hall/${sampleHallId}`);
});

test('a suspended player is told at once, and no longer once restored', async ({
  server,
  open,
}) => {
  const [player, staff] = [await server.player(), await server.moderator()];
  const page = await open(player);
  const order = {id: player.id, reason: 'Insults'};
  await expect(button(page, 'Post game')).toBeVisible();
  await staff.call('suspendPlayer', order);
  await expect(text(page, 'has suspended this account')).toBeVisible();
  await staff.call('restorePlayer', order);
  await expect(text(page, 'has suspended this account')).toBeHidden();
});

test('a link to no hall says so, and offers no retry', async ({open}) => {
  const page = await open(null, '/hall/nonsense');
  await expect(text(page, 'Not found')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
});
