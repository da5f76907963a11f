import {hours, limits} from '@steka/core';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  test,
  text,
} from './support/index.ts';

test('acceptance check 1: posting a carom game', async ({server, open, at}) => {
  const host = await server.player();
  const page = await open(host);
  await button(page, 'Post game').tap();
  await radio(page, '3-Cushion').tap();
  await expect(radio(page, '30')).toBeChecked();
  await button(page, /^Hall:/).tap();
  await radio(page, /^Sample Hall 1 /).tap();
  await radio(page, 'Tomorrow').tap();
  await radio(page, '20:00').tap();
  await expect(text(page, /· Tomorrow, 20:00$/)).toBeVisible();
  await button(page, 'Post').tap();
  await expect(text(page, 'No requests yet')).toBeVisible();

  await button(page, 'Back').tap();
  await tab(page, 'Carom').tap();
  await expect(page.getByRole('heading', {name: 'Tomorrow'})).toBeVisible();
  await expect(button(page, /3-Cushion · 30 points.*20:00/)).toBeVisible();
  await tab(page, 'Pool').tap();
  await expect(text(page, 'No pool games yet')).toBeVisible();
  expect((await host.call('myMatches')).items).toMatchObject([
    {startAt: at(1, '20:00'), hallId: sampleHallId},
  ]);
});

test('acceptance check 9: screening', async ({server, open}) => {
  const host = await server.player();
  const page = await open(host, `/post?hallId=${sampleHallId}`);
  const note = page.getByRole('textbox', {name: 'Note'});
  await note.fill('ela re malaka na paiksoume');
  await button(page, 'Post').tap();
  await expect(text(page, 'Please rephrase')).toBeVisible();
  await expect(note).toHaveValue('ela re malaka na paiksoume');
  expect((await host.call('myMatches')).items).toEqual([]);

  await note.fill('ela na paiksoume');
  await button(page, 'Post').tap();
  await expect(text(page, 'No requests yet')).toBeVisible();
});

test('the form names each wrong field, and asks before typed text is lost', async ({
  server,
  open,
}) => {
  const page = await open(await server.player(), '/post');

  await radio(page, 'Direct challenge').tap();
  await page.getByLabel('Other time').fill('10:05');
  await page.getByRole('textbox', {name: 'Note'}).fill('x'.repeat(141));
  await button(page, 'Send challenge').tap();
  await expect(text(page, 'Check: Hall, When, Opponent, Note')).toBeVisible();
  await expect(text(page, 'Start at least 15 minutes from now')).toBeVisible();
  await expect(text(page, 'Use at most 140 characters')).toBeVisible();

  const asked = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await button(page, 'Back').tap();
  await button(page, 'Keep writing').tap();
  await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(/^x+$/);
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(page.getByRole('heading', {name: 'Discover'})).toBeVisible();
});

test('a returning host posts in two taps, and a joiner asks in two', async ({
  server,
  open,
  at,
  advance,
}) => {
  const host = await server.player();
  const page = await open(host, `/post?hallId=${sampleHallId}`);
  await radio(page, '10-Ball').tap();
  await radio(page, '7').tap();
  await radio(page, '19:00').tap();
  await button(page, 'Post').tap();
  await expect(text(page, 'No requests yet')).toBeVisible();
  await advance(hours(24));

  await page.goto('/');
  const hostTaps = ['Post game', 'Post'];
  for (const name of hostTaps) {
    await button(page, name).tap();
  }
  await expect(text(page, 'No requests yet')).toBeVisible();
  expect((await host.call('myMatches')).items).toMatchObject([
    {
      game: '10ball',
      targetValue: 7,
      hallId: sampleHallId,
      startAt: at(0, '19:00'),
    },
  ]);

  const joiner = await open(await server.player());
  const joinerTaps = [/10-Ball · Race to 7/, 'Ask to join'];
  for (const name of joinerTaps) {
    await button(joiner, name).tap();
  }
  await expect(text(joiner, 'Request sent')).toBeVisible();
  await button(joiner, 'Back').tap();
  await expect(text(joiner, 'You asked')).toBeVisible();
  const {incoming} = await host.call('myRequests');
  await host.call('declineRequest', {id: incoming[0]!.requests[0]!.id});
  await expect(text(joiner, 'You asked')).toBeHidden();

  // From the carom feed the form opens on a carom game, and keeps the rest.
  await button(page, 'Back').tap();
  await tab(page, 'Carom').tap();
  await button(page, 'Post game').tap();
  await expect(
    text(page, '3-Cushion · 30 points · Today, 19:00'),
  ).toBeVisible();
});

test('Play Now goes live at the top of an open feed, for three hours', async ({
  server,
  open,
  post,
  advance,
}) => {
  await post(await server.player());
  const watcher = await open(await server.player());
  const cards = button(watcher, /Race to/);
  await expect(cards).toHaveCount(1);

  const page = await open(
    await server.player(),
    `/post?hallId=${sampleHallId}`,
  );
  await page.getByRole('switch', {name: 'Play Now'}).tap();
  await button(page, 'Post').tap();
  await expect(cards).toHaveText([/8-Ball.*LIVE.*Now/, /9-Ball.*20:00/]);
  await expect(text(page, 'Starts 15 min after')).toBeVisible();
  await advance(hours(3));
  await expect(cards).toHaveText([/9-Ball/]);
});

test('a form left open still posts "In 15 min", and an edit gives way when the seat is taken', async ({
  server,
  open,
  advance,
}) => {
  const [host, joiner] = [await server.player(), await server.player()];
  const page = await open(host, `/post?hallId=${sampleHallId}`);
  await page.getByRole('switch', {name: 'Play Now'}).tap();
  await radio(page, 'In 15 min').tap();
  await radio(page, 'Open challenge').tap();
  await advance(hours(1));
  await button(page, 'Post').tap();
  await expect(text(page, /Today, 11:1[56]/)).toBeVisible();

  await button(page, 'Edit').tap();
  const {items} = await host.call('myMatches');
  await joiner.call('claimMatch', {id: items[0]!.id});
  await button(page, 'See the match').tap();
  await expect(text(page, 'Confirmed')).toBeVisible();
});

test('the host edits, cancels and posts again', async ({
  server,
  open,
  post,
  at,
}) => {
  const [host, asker] = [await server.player(), await server.player()];
  const {id} = await post(host);
  await asker.call('askToJoin', {id});
  const watching = await open(asker, `/match/${id}`);
  const page = await open(host, `/match/${id}`);

  await button(page, 'Edit').tap();
  await radio(page, '21:00').tap();
  await expect(
    text(page, 'This change ends the waiting requests'),
  ).toBeVisible();
  await button(page, 'Save').tap();
  await expect(text(page, 'Today, 21:00').first()).toBeVisible();
  await expect(text(watching, 'The game has changed')).toBeVisible();
  await expect(button(watching, 'Ask to join')).toBeVisible();

  await button(page, 'Cancel game').tap();
  await button(page, 'Yes, cancel').tap();
  await expect(text(watching, 'This game is off')).toBeVisible();
  await button(page, 'Post again').tap();
  await button(page, 'Post').tap();
  await expect(text(page, 'No requests yet')).toBeVisible();
  expect((await host.call('myMatches')).items).toMatchObject([
    {game: '9ball', state: 'open', startAt: at(0, '21:00')},
  ]);
});

test('filters narrow the feed, and the bookmark saves them', async ({
  server,
  open,
  post,
}) => {
  await post(await server.player({category: 'A'}));
  await post(await server.player({category: 'D'}), {game: '8ball'});
  const player = await server.player();
  const page = await open(player);
  const cards = button(page, /Race to/);
  await expect(cards).toHaveCount(2);

  await button(page, 'Game').tap();
  await radio(page, '8-Ball').tap();
  await expect(cards).toHaveText([/8-Ball/]);
  await button(page, 'Category').tap();
  await page.getByRole('checkbox', {name: 'A', exact: true}).tap();
  await button(page, 'Show games').tap();
  await expect(text(page, 'No games fit these filters')).toBeVisible();

  await button(page, 'Save search').tap();
  await expect(button(page, 'Saved')).toBeVisible();
  expect((await player.call('mySearches')).items).toMatchObject([
    {
      discipline: 'pool',
      games: ['8ball'],
      cityId: 'athens',
      catMin: 'A',
      catMax: 'A',
    },
  ]);
  await button(page, 'Clear filters').tap();
  await expect(cards).toHaveCount(2);
});

test('the feed loads its next page as it is scrolled', async ({
  server,
  open,
  post,
  at,
}) => {
  const host = await server.player();
  for (let day = 0; day <= limits.pageSize; day++) {
    await post(host, {startAt: at(day, '20:00'), note: `Day ${day}.`});
  }
  const page = await open(null);
  await expect(async () => {
    await button(page, /Race to/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(text(page, `Day ${limits.pageSize}.`)).toBeVisible({
      timeout: 200,
    });
  }).toPass();
});

test('with large text, the list of cities scrolls to its end', async ({
  open,
}) => {
  const page = await open(null, '/', {textScale: 2, width: 320});
  await button(page, 'City').tap();
  await radio(page, 'Athens').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(radio(page, 'Zakynthos')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100], timeout: 30_000});
});
