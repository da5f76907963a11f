import type {Page} from '@playwright/test';
import {refusalMessage, writtenPage} from '@steka/core';
import {gamesOn} from '../backend/test/support/games.ts';
import {axeFindings} from './support/access.ts';
import {button, expect, radio, test, text} from './support/index.ts';

const scriptBudget = 450_000;
const appScript = '**/assets/start-*.js';

const link = (page: Page, name: string) => page.getByRole('link', {name});
const field = (page: Page, name: string) => page.getByRole('textbox', {name});

/** Keeps these files from the page until the function that it gives is called. */
async function holdBack(page: Page, files: string): Promise<() => void> {
  const {promise, resolve} = Promise.withResolvers<void>();
  await page.route(files, route => promise.then(() => route.continue()));
  return resolve;
}

async function openForm(page: Page, matchId: string): Promise<void> {
  const letAppCome = await holdBack(page, appScript);
  await page.goto(`/match/${matchId}`);
  await link(page, 'Ask to join').tap();
  letAppCome();
}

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

test('a Greek player’s link is never drawn in English', async ({
  server,
  open,
  post,
}) => {
  const {id} = await post(await server.player());
  const page = await open(await server.player({locale: 'el'}), `/match/${id}`);
  await page.addInitScript(() =>
    new MutationObserver(() => {
      if (document.body?.textContent?.includes('Hall details')) {
        console.error('Drawn in English');
      }
    }).observe(document, {childList: true, subtree: true}),
  );
  await page.goto(`/match/${id}`);
  await expect(button(page, 'Η αίθουσα')).toBeVisible();
});

test('a newcomer reads the game and fills in sign-up before the app has come, in Greek, and ends with the request made', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const hall = await server.hall({name: 'Red Ball', cityId: 'patras'});
  const {id} = await post(host, {hallId: hall.id});
  const page = await open(null, '/favicon.svg', {firstRun: true});
  const letScriptsCome = await holdBack(page, '**/assets/*');
  const letAppCome = await holdBack(page, appScript);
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
  await link(page, 'Ελληνικά').tap();
  await link(page, 'Στείλε αίτημα').tap();
  await expect(page.getByLabel('Η πόλη σου')).toHaveValue('patras');
  await field(page, 'Email').fill('eleni@example.com');
  await field(page, 'Κωδικός').fill('a made-up password');
  await field(page, 'Όνομα παίκτη').fill('Ελένη');
  await radio(page, 'C').tap();
  await page.getByRole('checkbox').tap();

  letScriptsCome();
  await expect(button(page, 'Φτιάξε λογαριασμό')).toBeEnabled();
  expect(await axeFindings(page)).toEqual([]);
  await button(page, 'Φτιάξε λογαριασμό').tap();
  letAppCome();
  await expect(text(page, 'Το αίτημα στάλθηκε')).toBeVisible();
  expect(new URL(page.url())).toMatchObject({
    pathname: `/match/${id}`,
    hash: '',
  });
  const {items} = await host.call('matchRequests', {id});
  expect(items).toHaveLength(1);
  const {player} = await server.guest.call('signIn', {
    email: 'eleni@example.com',
    password: 'a made-up password',
  });
  expect(player).toMatchObject({
    displayName: 'Ελένη',
    cityId: 'patras',
    category: 'C',
    locale: 'el',
  });
  await page.goto('/searches');
  await expect(text(page, 'Καμία αποθηκευμένη αναζήτηση')).toBeVisible();
});

test('the app does not take the form from under a newcomer’s fingers, and then points out what is missing', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host, {mode: 'open'});
  const page = await open(null, '/favicon.svg', {firstRun: true});
  const letAppCome = await holdBack(page, appScript);
  await page.goto(`/match/${id}`);
  await link(page, 'Claim the seat').tap();
  await field(page, 'Email').fill('nora@');
  letAppCome();
  await expect(page.locator('#root')).toContainText('Claim the seat');
  await page.keyboard.type('example.com');
  await field(page, 'Password').fill('short');
  await field(page, 'Display name').fill('Nora New');
  await page.keyboard.press('Enter');

  await expect(page.locator(`#${writtenPage.id}`)).toHaveCount(0);
  await expect(text(page, 'Use at least 8 characters')).toBeVisible();
  await expect(text(page, 'Check above: Password, Category')).toBeInViewport();
  await expect(field(page, 'Email')).toHaveValue('nora@example.com');
  await expect(button(page, /^Home city.*Athens/)).toBeVisible();
  await field(page, 'Password').fill('a made-up password');
  await radio(page, 'C').tap();
  await button(page, 'Create account').tap();
  await expect(button(page, 'Cancel my seat')).toBeVisible();
  expect((await host.call('match', {id})).opponent?.displayName).toBe(
    'Nora New',
  );
});

test('a guest who leaves the page’s form finds what they typed in the app’s, and one who signs in is not seated in a game that has changed', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id, hallId} = await post(host);
  const page = await open(null, '/favicon.svg', {firstRun: true});
  await openForm(page, id);
  await field(page, 'Display name').fill('Nora New');
  await link(page, 'Back').tap();
  await button(page, 'Ελληνικά').tap();
  await expect(text(page, 'Με το Steka βρίσκεις παιχνίδι')).toBeVisible();
  await button(page, 'Στείλε αίτημα').tap();
  await expect(field(page, 'Όνομα παίκτη')).toHaveValue('Nora New');

  const player = await server.player();
  const other = await open(null, '/favicon.svg', {firstRun: true});
  await openForm(other, id);
  await field(other, 'Password').fill(player.password);
  await host.call('editMatch', {
    id,
    ...(await gamesOn(server).terms({hallId})),
  });
  await link(other, 'I already have an account').tap();
  await expect(text(other, 'Welcome back')).toBeVisible();
  await field(other, 'Email').fill(player.email);
  await field(other, 'Password').fill(player.password);
  await button(other, 'Sign in').tap();
  await expect(
    text(other, refusalMessage({code: 'postChanged'}, 'en')),
  ).toBeVisible();
  await button(other, 'Ask to join').tap();
  await expect(text(other, 'Request sent')).toBeVisible();

  // The password that was typed on the page does not wait for the next person.
  await other.evaluate(() => {
    history.pushState(null, '', '/sign-up');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(field(other, 'Display name')).toBeVisible();
  await expect(field(other, 'Password')).toHaveValue('');
});

test('a page whose scripts do not come sends no password, says so, and keeps the rest for another try', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host);
  const page = await open(null, '/favicon.svg', {firstRun: true});
  const letScriptsCome = await holdBack(page, '**/assets/*');
  const letAppCome = await holdBack(page, appScript);
  await page.goto(`/match/${id}`, {waitUntil: 'commit'});
  await link(page, 'Ask to join').tap();
  const formUrl = page.url();
  await field(page, 'Email').fill(host.email);
  await radio(page, 'C').tap();
  await field(page, 'Display name').fill('Nora New');
  await field(page, 'Password').fill('a made-up password');
  await page.keyboard.press('Enter');
  letScriptsCome();
  await expect(button(page, 'Create account')).toBeEnabled();
  expect(page.url()).toBe(formUrl);
  expect((await page.requests()).filter(one => one.postData())).toEqual([]);

  await expect(link(page, 'slow to load')).toBeHidden();
  await page.evaluate(() => document.getAnimations().map(one => one.finish()));
  await link(page, 'slow to load').tap();
  await link(page, 'Ask to join').tap();
  await expect(field(page, 'Display name')).toHaveValue('Nora New');
  await expect(field(page, 'Password')).toHaveValue('');

  // Its address, passed on, shows the game and not a form that leads into it unseen.
  const friend = await open(null, formUrl, {firstRun: true});
  await expect(button(friend, 'Ask to join')).toBeVisible();

  await field(page, 'Password').fill('a made-up password');
  await button(page, 'Create account').dblclick();
  letAppCome();
  await expect(
    text(page, refusalMessage({code: 'emailTaken'}, 'en')),
  ).toBeInViewport();
  await expect(radio(page, 'C')).toBeChecked();
});

test('a player’s tap is sent before the app has come, a refusal is told, and the page leaves where it is not for them', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const player = await server.player();
  const page = await open(player, '/favicon.svg');
  async function follow(matchId: string): Promise<() => void> {
    const letAppCome = await holdBack(page, appScript);
    const checked = page.waitForResponse(`**/matches/${matchId}`);
    await page.goto(`/match/${matchId}`);
    await checked;
    return letAppCome;
  }

  const {id} = await post(host);
  let letAppCome = await follow(id);
  await link(page, 'Ask to join').dblclick();
  await expect(link(page, 'Request sent')).toBeVisible();
  expect(await host.call('match', {id})).toMatchObject({pendingRequests: 1});
  letAppCome();
  await expect(button(page, 'Withdraw request')).toBeVisible();

  letAppCome = await follow(id);
  await expect(page.locator(`#${writtenPage.id}`)).toHaveCount(0);
  letAppCome();

  // The line fails under the tap, and the app sends it again.
  const lost = await post(await server.player());
  letAppCome = await follow(lost.id);
  await page.route('**/requests', route => route.abort(), {times: 1});
  await link(page, 'Ask to join').tap();
  letAppCome();
  await expect(button(page, 'Withdraw request')).toBeVisible();

  const wanted = await post(await server.player(), {mode: 'open'});
  letAppCome = await follow(wanted.id);
  await (await server.player()).call('claimMatch', {id: wanted.id});
  await link(page, 'Claim the seat').tap();
  letAppCome();
  await expect(
    text(page, refusalMessage({code: 'seatTaken'}, 'en')),
  ).toBeVisible();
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
