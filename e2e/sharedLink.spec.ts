import {button, expect, test, text} from './support/index.ts';

const scriptBudget = 450_000;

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
