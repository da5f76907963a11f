import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {
  button,
  expect,
  sampleHallId,
  tab,
  test,
  text,
} from './support/index.ts';

const scriptBudget = 450_000;

async function expectAccessible(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const found = violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 120)}`),
  );
  expect.soft(found, page.url()).toEqual([]);
}

test('the scenes for finding a game pass axe', async ({server, open, post}) => {
  const [host, other] = [await server.player(), await server.player()];
  const {id} = await post(host);
  await other.call('askToJoin', {id});
  const page = await open(host, '/', {theme: 'light'});
  for (const name of ['Discover', 'Matches', 'Venues']) {
    await tab(page, name).tap();
    await expectAccessible(page);
  }
  for (const path of [
    '/post',
    `/match/${id}`,
    '/inbox',
    '/sign-up',
    `/hall/${sampleHallId}`,
  ]) {
    await page.goto(path);
    await expectAccessible(page);
  }
});

test('a shared link shows its match with at most 450 KB of script', async ({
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
});
