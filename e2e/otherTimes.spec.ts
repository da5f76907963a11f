import {readFile} from 'node:fs/promises';
import {button, expect, radio, tab, test, text} from './support/index.ts';

test('another time is asked for in 3 taps, and the host accepts it in one', async ({
  server,
  open,
  post,
  at,
}) => {
  const host = await server.player();
  const asker = await server.player({displayName: 'Maria S.'});
  const {id} = await post(host, {mode: 'open', startAt: at(0, '19:00')});
  const page = await open(asker, `/match/${id}`);
  const hosts = await open(host, `/match/${id}`);

  const taps = [
    button(page, 'Ask for another time'),
    radio(page, '20:00'),
    button(page, 'Ask for 20:00'),
  ];
  for (const tap of taps) {
    await tap.tap();
  }
  await expect(text(page, 'You asked for 20:00')).toBeVisible();
  await expect(text(hosts, 'Asks for 20:00')).toBeVisible();
  await button(hosts, 'Accept for 20:00 Maria S.').tap();
  await expect(text(page, /, 20:00$/).first()).toBeVisible();
  expect(await asker.call('match', {id})).toMatchObject({
    state: 'confirmed',
    startAt: at(0, '20:00'),
  });
});

test('"Can’t make it" leads to a move in 3 more taps, and the calendar follows', async ({
  server,
  open,
  post,
  at,
}) => {
  const [host, joiner] = [await server.player(), await server.player()];
  const {id} = await post(host, {mode: 'open'});
  await joiner.call('claimMatch', {id});
  const page = await open(joiner, `/match/${id}`);
  const hosts = await open(host, '/matches');
  const calendarAfter = async (label: string) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, label).tap(),
    ]);
    return readFile(await download.path(), 'utf8');
  };
  const first = await calendarAfter('Add to calendar');

  await button(page, 'Can’t make it').tap();
  const taps = [
    button(page, 'Propose another time'),
    radio(page, '21:30'),
    button(page, 'Propose 21:30'),
  ];
  for (const tap of taps) {
    await tap.tap();
  }
  await expect(text(page, 'You proposed: Today, 21:30')).toBeVisible();
  await button(hosts, 'Accept for 21:30').tap();
  await expect(button(hosts, /Today, 21:30.*Confirmed/)).toBeVisible();

  await expect(
    text(page, 'Your calendar still has the old time: Today, 20:00'),
  ).toBeVisible();
  const second = await calendarAfter('Update calendar');
  expect(second).toContain(
    `DTSTART:${at(0, '21:30').replace(/[-:]|\.000/g, '')}`,
  );
  expect(second.match(/^UID:.*/m)?.[0]).toBe(first.match(/^UID:.*/m)?.[0]);
  await expect(text(page, 'Your calendar still has')).toBeHidden();
  expect((await joiner.call('player', joiner)).reliability.lateCancels).toBe(0);
});

test('a booked host’s post leaves the feed and comes back, and Requests says where things stand', async ({
  server,
  open,
  post,
}) => {
  const [host, rival] = [await server.player(), await server.player()];
  const me = await server.player();
  const {id} = await post(host, {note: 'Table four'});
  await post(host, {
    mode: 'direct',
    challengedId: me.id,
    note: 'Loser buys coffee',
  });
  await me.call('askToJoin', {id});
  const page = await open(me);
  await expect(text(page, 'Table four')).toBeVisible();

  const elsewhere = await post(rival, {mode: 'open'});
  await host.call('claimMatch', {id: elsewhere.id});
  await expect(text(page, 'Table four')).toBeHidden();
  const hosts = await open(host, `/match/${id}`);
  await expect(text(hosts, 'On hold: you have another match')).toBeVisible();
  await expect(text(hosts, /Your other match: Today, \d\d:\d\d/)).toBeVisible();
  await button(hosts, 'Edit').tap();
  await expect(
    text(hosts, 'You have another match within 2 hours (Today, 20:00)'),
  ).toBeVisible();
  await host.call('cancelMatch', {id: elsewhere.id});
  await expect(text(page, 'Table four')).toBeVisible();

  await tab(page, 'Matches').tap();
  await tab(page, 'Requests').tap();
  await expect(text(page, 'Loser buys coffee')).toBeVisible();
  const request = await rival.call('askToJoin', {id});
  await host.call('acceptRequest', {id: request.id});
  await expect(text(page, 'Not free at this time')).toBeVisible();
  await expect(button(page, 'Accept')).toBeHidden();
  await rival.call('cancelMatch', {id});
  await expect(text(page, 'The seat is free: ask again')).toBeVisible();
});

test('the post form follows the hall’s hours, and warns of a closed hall and a missing table', async ({
  server,
  open,
}) => {
  const {id} = await server.hall({
    tablesCarom: 0,
    hours: [{day: 6, open: '12:00', close: '02:00'}],
  });
  const page = await open(await server.player(), `/post?hallId=${id}`);
  await expect(text(page, 'The hall is listed as closed then')).toBeVisible();
  await radio(page, /^Sat /).tap();
  await radio(page, '14:00').tap();
  await expect(text(page, 'The hall is listed as closed then')).toBeHidden();
  await radio(page, /3-Cushion/).tap();
  await expect(text(page, 'This hall lists no carom table')).toBeVisible();
});
