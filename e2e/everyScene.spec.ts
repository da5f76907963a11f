import type {Page} from '@playwright/test';
import type {Player} from '../backend/test/support/index.ts';
import {axeFindings, layoutFaults, nextFrame} from './support/access.ts';
import {awkwardWorld} from './support/awkwardWorld.ts';
import {deskWidth, signInToConsole} from './support/console.ts';
import {button, expect, test as base, text} from './support/index.ts';
import {ownServer} from './support/ownServer.ts';
import {
  consoleViews,
  guestViews,
  playerViews,
  type View,
} from './support/views.ts';

const test = base.extend({server: ownServer});

const smallPhone = {width: 320, height: 640};
/** axe judges the contrast only of what is in the window. */
const tallEnough = 2400;

/** Goes to a view without loading the page again. */
async function visit(page: Page, [path, shows, ...taps]: View) {
  await page.keyboard.press('Escape');
  await page.evaluate(address => {
    history.replaceState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await nextFrame(page);
  const discard = button(page, 'Σβήσ’ τα');
  if (await discard.isVisible()) {
    await discard.click();
  }
  for (const tap of taps) {
    const name = new RegExp(`^${tap}`);
    await button(page, name)
      .or(page.getByRole('radio', {name}))
      .or(page.getByRole('tab', {name}))
      .first()
      .dispatchEvent('click');
  }
  await expect(text(page, shows).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByTestId('tapGuard')).toHaveCount(0);
  await nextFrame(page);
}

type Pair = readonly [roomy: Page, tight: Page];

async function openPair(
  open,
  player: Player | null,
  path: string,
  width: number,
): Promise<Pair> {
  const roomy = await open(player, path, {locale: 'el'});
  await roomy.setViewportSize({width, height: tallEnough});
  const tight = await open(player, path, {locale: 'el', textScale: 2});
  await tight.setViewportSize(smallPhone);
  return [roomy, tight];
}

async function inspect(
  [roomy, tight]: Pair,
  views: View[],
  {smallestTarget, tolerated}: {smallestTarget: number; tolerated: string[]},
) {
  for (const view of views) {
    await test.step(view.join(' · '), async () => {
      const [findings, faults] = await Promise.all([
        visit(roomy, view).then(() => axeFindings(roomy)),
        visit(tight, view).then(() => layoutFaults(tight, smallestTarget)),
      ]);
      const grave = findings.filter(({impact}) => !tolerated.includes(impact!));
      expect.soft([...grave, ...faults], view.join(' · ')).toEqual([]);
    });
  }
}

async function inspectPhone(open, world, player: Player | null, views: View[]) {
  const phones = await openPair(open, player, '/rankings', 390);
  for (const phone of phones) {
    await expect(text(phone, world.rival.displayName)).toBeVisible();
  }
  const forThumbs = {smallestTarget: 44, tolerated: ['minor', 'moderate']};
  await inspect(phones, views, forThumbs);
}

test.describe('passes axe in both themes, and fits 320 px in Greek with text at 200%:', () => {
  test.describe.configure({timeout: 300_000});

  for (const half of [0, 1]) {
    test(`a player's scenes, half ${half + 1}`, async ({server, open}) => {
      const world = await awkwardWorld(server);
      const scenes = Object.values<View[]>(playerViews(world));
      const views = scenes.filter((_, index) => index % 2 === half).flat();
      await inspectPhone(open, world, world.me, views);
    });
  }

  test('a guest’s scenes and every console page', async ({server, open}) => {
    const world = await awkwardWorld(server);
    const views = Object.values<View[]>(guestViews).flat();
    await inspectPhone(open, world, null, views);

    const forMice = {smallestTarget: 0, tolerated: []};
    const desks = await openPair(open, null, '/staff', deskWidth);
    await inspect(desks, [['/staff', 'Κωδικός']], forMice);
    for (const desk of desks) {
      await signInToConsole(desk, world.moderator);
      await expect(desk.getByRole('table')).toBeVisible();
    }
    await inspect(desks, consoleViews(world), forMice);
  });
});
