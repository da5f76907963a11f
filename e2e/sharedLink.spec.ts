import {gamesOn} from '../backend/test/support/games.ts';
import {button, expect, radio, test, text} from './support/index.ts';

const scriptBudget = 450_000;

test('a shared link shows its match with at most 450 KB of script, and loads the feed only on going back', async ({
  server,
  open,
  post,
}) => {
  const {id} = await post(await server.player());
  const page = await open(null, `/match/${id}`, {firstRun: true});
  await expect(button(page, 'Ask to join')).toBeVisible();
  await expect(text(page, 'Sample Hall 1, Athens')).toBeVisible();
  const scripts = (await page.requests()).filter(
    request => request.resourceType() === 'script',
  );
  const sizes = await Promise.all(scripts.map(request => request.sizes()));
  const total = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(total).toBeGreaterThan(0);
  expect(total).toBeLessThanOrEqual(scriptBudget);

  const asked = (await page.requests()).map(request => request.url());
  expect(asked.filter(url => /\/(feed|halls)(\?|$)/.test(url))).toEqual([]);
  await button(page, 'Back').tap();
  await expect(button(page, /9-Ball · Race to 5/)).toBeVisible();
});

test('a newcomer reads the game and taps its button before any script has come, and signs up into it', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const hall = await server.hall({name: 'Red Ball', cityId: 'patras'});
  const {id} = await post(host, {hallId: hall.id});
  const page = await open(null, '/favicon.svg', {firstRun: true});
  const scripts = Promise.withResolvers<void>();
  await page.route('**/assets/*', route =>
    scripts.promise.then(() => route.continue()),
  );
  await page.goto(`/match/${id}`, {waitUntil: 'commit'});
  await expect(text(page, 'Red Ball, Patras')).toBeVisible();
  // Being in the page is not enough: a style sheet that is still on its way could keep it from being painted.
  await page.evaluate(
    () =>
      new Promise(painted =>
        new PerformanceObserver(() => painted(true)).observe({
          type: 'paint',
          buffered: true,
        }),
      ),
  );
  await expect(text(page, 'Steka finds you a game')).toBeVisible();
  await page.getByRole('link', {name: 'Ελληνικά'}).tap();
  await page.getByRole('link', {name: 'Στείλε αίτημα'}).tap();

  scripts.resolve();
  await expect(button(page, /Πάτρα/)).toBeVisible();
  await button(page, 'Πίσω').tap();
  await expect(text(page, 'Με το Steka βρίσκεις παιχνίδι')).toBeVisible();
  await button(page, 'English').tap();
  await expect(text(page, 'Steka finds you a game')).toBeVisible();
  await button(page, 'Ask to join').tap();

  const field = (name: string) => page.getByRole('textbox', {name});
  await field('Email').fill('newcomer@example.com');
  await field('Password').fill('a made-up password');
  await field('Display name').fill('Nora New');
  await radio(page, 'C').tap();
  await expect(button(page, /^Home city.*Patras/)).toBeVisible();
  await button(page, 'Create account').tap();
  await expect(text(page, 'Request sent')).toBeVisible();
  await expect(text(page, 'Steka finds you a game')).toBeHidden();
  expect(await host.call('match', {id})).toMatchObject({pendingRequests: 1});
});

test('an address cannot put a player in a seat, and a finished match is shared with its score', async ({
  server,
  open,
  post,
}) => {
  const anna = await server.player({displayName: 'Anna'});
  const babis = await server.player({displayName: 'Babis'});
  const {id} = await post(babis, {mode: 'open'});
  const page = await open(anna, `/match/${id}#go`);
  await expect(button(page, 'Claim the seat')).toBeEnabled();

  const played = await gamesOn(server).logWin(anna, babis);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/match/${played.id}`);
  await button(page, /^Share/).tap();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Anna 5–3 Babis · 9-Ball · Race to 5 · .+ http/);
  expect((await babis.call('match', {id})).state).toBe('open');
});
