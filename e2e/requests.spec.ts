import {readFile} from 'node:fs/promises';
import {hours, limits, minutes} from '@steka/core';
import {
  button,
  expect,
  notifications,
  radio,
  tab,
  tapNotification,
  test,
  text,
} from './support/index.ts';

test('acceptance check 3: accepting a request', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const chosen = await server.player({displayName: 'Dimitris A.'});
  const other = await server.player({displayName: 'Maria S.'});
  const {id} = await post(host);
  const page = await open(host);
  await chosen.call('askToJoin', {id});
  await other.call('askToJoin', {id});
  const others = await open(other, '/matches?section=requests');
  await expect(text(others, 'Request sent')).toBeVisible();

  await tab(page, 'Matches, 2 waiting').tap();
  await expect(button(page, /^Accept /)).toHaveCount(2);
  await button(page, 'Accept Dimitris A.').tap();
  await expect(text(page, 'No requests')).toBeVisible();
  await tab(page, 'Upcoming').tap();
  await expect(button(page, /Confirmed.*Dimitris A\./)).toBeVisible();

  await expect(text(others, 'Request declined')).toBeVisible();
  expect(await other.call('match', {id})).toMatchObject({
    state: 'confirmed',
    opponentId: null,
    myRequest: {state: 'declined'},
  });
  expect(await chosen.call('match', {id})).toMatchObject({
    opponentId: chosen.id,
  });
});

test('acceptance check 4: claim outside category range', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host, {mode: 'open', catMin: 'B', catMax: 'D'});
  const page = await open(await server.player({category: 'A'}));
  await button(page, /Open challenge · B–D.*Outside your range/).tap();
  await expect(text(page, 'First meeting')).toBeVisible();
  await button(page, 'Claim the seat').tap();
  await expect(page.getByRole('alert')).toContainText(
    'This challenge is for categories B–D, and you are A',
  );
  await expect(button(page, 'Find another game')).toBeVisible();
  await expect(button(page, 'Claim the seat')).toBeHidden();
  expect(await host.call('match', {id})).toMatchObject({state: 'open'});
});

test('acceptance check 5: still-on timeout', async ({
  server,
  open,
  post,
  advance,
}) => {
  const [host, joiner] = [await server.player(), await server.player()];
  const {id} = await post(host, {mode: 'open'});
  const hosts = await open(host);
  const page = await open(joiner, `/match/${id}`);
  await button(page, 'Claim the seat').tap();
  await expect(button(page, 'Cancel my seat')).toBeVisible();

  await advance(hours(8));
  await expect(
    text(page, 'Answer by 19:00, or you lose the seat'),
  ).toBeVisible();
  await expect(button(page, 'Cancel my seat')).toBeHidden();
  // The phone's own prompt and the server's are one notification.
  await expect
    .poll(() => notifications(page))
    .toEqual(['Still on? Answer to keep your seat']);

  await advance(minutes(60));
  await expect(button(page, 'Claim the seat')).toBeVisible();
  await expect(text(page, 'You did not answer in time')).toBeVisible();
  await expect(button(hosts, 'Inbox, 2 new')).toBeVisible();
  await tapNotification(hosts);
  await expect(text(hosts, 'Your opponent did not confirm')).toBeVisible();
  expect((await host.call('myNotices')).items[0]).toMatchObject({
    kind: 'seatReleased',
    matchId: id,
  });

  // Looking at a match reads its notices, and no others.
  await post(await server.player(), {mode: 'direct', challengedId: host.id});
  await button(hosts, 'Back').tap();
  await expect(button(hosts, 'Inbox, 1 new')).toBeVisible();
});

test('the phone asks "Still on?" with no connection, but not for a cancelled match', async ({
  server,
  open,
  post,
  advance,
  at,
}) => {
  const [host, joiner] = [await server.player(), await server.player()];
  const dropped = await post(host, {mode: 'open', startAt: at(0, '15:00')});
  const kept = await post(host, {mode: 'open', game: '8ball'});
  await joiner.call('claimMatch', {id: dropped.id});
  await joiner.call('claimMatch', {id: kept.id});
  const page = await open(joiner, '/matches');
  await expect(text(page, 'Confirmed')).toHaveCount(2);
  await joiner.call('cancelMatch', {id: dropped.id});
  await expect(text(page, 'Confirmed')).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await advance(hours(8));
  await expect
    .poll(() => notifications(page))
    .toEqual(['Still on? Answer to keep your seat']);

  await page.context().setOffline(false);
  await expect(button(page, 'Yes, I’m coming')).toBeVisible();
  await tab(page, 'Discover').tap();
  await button(page, 'Yes, I’m coming').tap();
  await tab(page, 'Matches').tap();
  await button(page, /8-Ball.*Confirmed/).tap();
  await expect(text(page, 'You have confirmed: still on')).toBeVisible();
});

test('a direct challenge goes from search to Accept', async ({
  server,
  open,
}) => {
  const host = await server.player({displayName: 'Sofia L.'});
  const rival = await server.player({displayName: 'Χρύσανθος Μ.'});
  const rivals = await open(rival, '/matches?section=requests');
  const page = await open(host);
  await button(page, 'Find a player').tap();
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .fill('xrysanth');
  await button(page, /Χρύσανθος Μ\./).tap();
  await button(page, 'Challenge').tap();
  await button(page, /^Hall:/).tap();
  await radio(page, /^Sample Hall 2 /).tap();
  await button(page, 'Send challenge').tap();
  await expect(text(page, 'Challenge sent')).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
  expect((await rival.call('feed')).items).toEqual([]);

  await expect(button(rivals, /You are challenged.*Sofia L\./)).toBeVisible();
  await button(rivals, 'Accept').tap();
  await expect(text(page, 'Confirmed')).toBeVisible();
});

test('quick messages arrive live, each in its reader’s language', async ({
  server,
  open,
  post,
  advance,
}) => {
  const host = await server.player({locale: 'el'});
  const joiner = await server.player();
  const {id} = await post(host, {mode: 'open'});
  await joiner.call('claimMatch', {id});
  await advance(hours(8) + minutes(10));
  const greek = await open(host, `/match/${id}`);
  const english = await open(joiner, `/match/${id}`);

  await button(english, 'On my way').tap();
  await expect(greek.getByRole('log')).toContainText('Έρχομαι');
  await button(greek, 'Θα αργήσω 10 λεπτά').tap();
  await expect(english.getByRole('log')).toContainText(
    'Running 10 minutes late',
  );

  await button(english, 'Can’t make it').tap();
  await button(english.getByRole('dialog'), 'Cancel my seat').tap();
  await expect(
    text(english, 'goes on your record as a late cancel'),
  ).toBeVisible();
  expect(await host.call('match', {id})).toMatchObject({state: 'confirmed'});
  await button(english, 'Give it back').tap();
  await expect(text(greek, 'είναι ξανά ανοιχτό')).toBeVisible();
});

test('a clashing game warns before the request, which can be withdrawn', async ({
  server,
  open,
  post,
  at,
}) => {
  const joiner = await server.player();
  const held = await post(await server.player(), {
    mode: 'open',
    startAt: at(5, '20:00'),
  });
  await joiner.call('claimMatch', {id: held.id});
  // The match that is held lies beyond the first page of the player's own.
  for (let count = 0; count < limits.pageSize; count++) {
    await post(joiner, {startAt: at(count % 5, '12:00')});
  }
  const {id} = await post(await server.player(), {startAt: at(5, '21:59')});
  const page = await open(joiner, `/match/${id}`);
  await expect(
    text(page, /less than 2 hours from this one \(Sat.*, 20:00\)/),
  ).toBeVisible();
  await button(page, 'Ask to join').tap();
  await button(page, 'Withdraw request').tap();
  await expect(button(page, 'Ask to join')).toBeVisible();
  expect(await joiner.call('match', {id})).toMatchObject({
    myRequest: {state: 'withdrawn'},
  });
});

test('with notifications denied, Requests says so and the inbox keeps the news', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host);
  const asker = await server.player({displayName: 'Petros K.'});
  await asker.call('askToJoin', {id});
  const page = await open(host, '/matches?section=requests', {
    notifications: 'denied',
  });
  await expect(text(page, 'Notifications are off')).toBeVisible();

  await tab(page, 'Discover').tap();
  await button(page, 'Inbox, 1 new').tap();
  await button(page, /Petros K\..*9-Ball/).tap();
  await button(page, 'Decline Petros K.').tap();
  await expect(text(page, 'No requests yet')).toBeVisible();
  expect(await host.call('mySummary')).toMatchObject({
    unreadNotices: 0,
    requests: 0,
  });
});

test('a confirmed match is shared, and goes to the calendar, at its hall time', async ({
  server,
  open,
  post,
  at,
}) => {
  const joiner = await server.player();
  const {id} = await post(await server.player(), {mode: 'open'});
  await joiner.call('claimMatch', {id});
  const page = await open(joiner, `/match/${id}`);
  await page.evaluate(() => {
    navigator.share = async data => {
      document.title = `${data?.text} ${data?.url}`;
    };
  });
  await button(page, 'Share').tap();
  await expect(page).toHaveTitle(
    new RegExp(
      `^9-Ball · Race to 5 · Monday .*, 20:00 · Sample Hall 1, Athens ${server.url}/match/${id}$`,
    ),
  );

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').tap();
  const entry = await readFile(await (await download).path(), 'utf8');
  expect(entry).toContain(
    `DTSTART:${at(0, '20:00').replace(/[-:]|\.000/g, '')}`,
  );
  expect(entry).toContain('9-Ball · Race to 5');
});
