import type {Locator, Page} from '@playwright/test';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  test,
  text,
} from './support/index.ts';
import {stopClock} from './support/phone.ts';

test('a name saved on one device outlives a category saved on another', async ({
  server,
  open,
}) => {
  const player = await server.player({category: 'C'});
  const phone = await open(player, '/settings/profile');
  const laptop = await open(player, '/settings/profile');
  await radio(laptop, 'A').click();

  await phone.getByLabel('Display name').fill('Nikos Neos');
  await button(phone, 'Save').click();
  await expect(text(phone, 'Profile saved')).toBeVisible();
  await button(laptop, 'Save').click();
  await expect(text(laptop, 'Profile saved')).toBeVisible();

  expect(await player.call('me', {})).toMatchObject({
    displayName: 'Nikos Neos',
    category: 'A',
  });
});

/** Taps twice, 300 ms apart by the phone's clock, with the first tap answered in between. */
async function doubleTap(page: Page, control: Locator): Promise<string[]> {
  const writes: string[] = [];
  page.on('request', request => {
    if (request.method() !== 'GET' && !request.url().includes('push')) {
      writes.push(request.method());
    }
  });
  await control.click({trial: true});
  const {x, y, width, height} = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await stopClock(page);
  await tap();
  for (let step = 0; step < 6; step += 1) {
    await page.waitForTimeout(100);
    await page.clock.runFor(50);
  }
  await tap();
  await page.clock.resume();
  return writes;
}

test('a double tap turns a switch on, and not off again', async ({
  server,
  open,
}) => {
  const player = await server.player();
  const rival = await server.player();
  await player.call('createSlot', {
    weekday: 4,
    time: '21:00',
    template: {
      game: '9ball',
      targetKind: 'race',
      targetValue: 5,
      mode: 'pick',
      hallId: sampleHallId,
    },
  });
  const page = await open(player, '/settings');
  for (const [path, before, after] of [
    [`/hall/${sampleHallId}`, 'Star', 'Remove star'],
    [`/player/${rival.id}`, 'Follow', 'Unfollow'],
    ['/slots', 'Pause', 'Resume'],
    ['/', 'Save search', 'Saved'],
  ] as const) {
    await page.goto(path);
    const writes = await doubleTap(
      page,
      page.getByLabel(before, {exact: true}),
    );
    await expect
      .soft(page.getByLabel(after, {exact: true}))
      .toBeEnabled({timeout: 5000});
    expect.soft(writes, before).toHaveLength(1);
  }
});

test('a double tap does not answer the question that its first tap asks', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const page = await open(host, `/match/${(await post(host)).id}`);
  const writes = await doubleTap(page, button(page, 'Cancel game'));
  await button(page, 'Yes, cancel').click({trial: true, timeout: 5000});
  expect(writes).toEqual([]);
});

test('a double tap that closes a scene or a sheet presses nothing beneath it', async ({
  server,
  open,
  post,
}) => {
  const host = await server.player();
  const {id} = await post(host);
  const page = await open(host);
  await button(page, /9-Ball · Race to/).tap();
  await button(page, 'Cancel game').tap();
  // Edit lies beneath the one, and Rankings beneath the other.
  await doubleTap(page, button(page, 'Keep it'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(`/match/${id}`);
  await doubleTap(page, button(page, 'Back'));
  await expect(page.getByRole('heading', {name: 'Discover'})).toBeVisible();
});

/** The page moves down between the touch and its click, as when something arrives at its top. */
async function tapAsItDrops(control: Locator, drop: number) {
  await control.evaluate(
    (touched, by) =>
      touched.addEventListener('touchend', () => {
        document.body.style.marginTop = `${by}px`;
      }),
    drop,
  );
  await control.tap();
}

test('a tap goes to the card or field that the finger came down on, though another takes its place', async ({
  server,
  open,
  post,
  at,
}) => {
  const {id} = await post(await server.player());
  await post(await server.player(), {game: '8ball', startAt: at(0, '19:00')});
  const page = await open(await server.player());
  await tapAsItDrops(button(page, /9-Ball · Race to/), 140);
  await expect(page).toHaveURL(`/match/${id}`);

  await page.goto('/settings/password');
  const field = page.getByRole('textbox', {name: 'New password'});
  await tapAsItDrops(field, 84);
  await expect(field).toBeFocused();
});

test('a script that a release has removed costs one reload, and then only its own part', async ({
  open,
}) => {
  const page = await open(null, '/venues');
  await expect(tab(page, 'Map')).toBeVisible();
  let loads = 0;
  let goneUntilLoad = 1;
  page.on(
    'request',
    request => (loads += Number(request.isNavigationRequest())),
  );
  await page.route('**/assets/Surface*.js', route =>
    loads < goneUntilLoad ? route.fulfill({status: 404}) : route.fallback(),
  );

  await tab(page, 'Map').click();
  await expect(text(page, 'Natural Earth')).toBeVisible();
  expect(loads).toBe(1);

  goneUntilLoad = 3;
  await page.reload();
  await expect(text(page, 'That didn’t load')).toBeVisible();
  await expect(tab(page, 'Discover')).toBeVisible();
  await expect(tab(page, 'List')).toBeVisible();
  expect(loads).toBe(2);

  await button(page, 'Try again').click();
  await expect(text(page, 'Natural Earth')).toBeVisible();
});
