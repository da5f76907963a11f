import type {Locator, Page} from '@playwright/test';
import type {Player} from '../../backend/test/support/index.ts';
import {button, test as base} from './index.ts';
import {stopClock} from './phone.ts';

export const test = base.extend<{nikos: Player; eleni: Player}>({
  nikos: async ({server}, use) =>
    use(await server.player({displayName: 'Νίκος', locale: 'el'})),
  eleni: async ({server}, use) =>
    use(await server.player({displayName: 'Ελένη', locale: 'el'})),
});

export const send = 'Στείλε το σκορ';
export const keepScore = 'Κράτα σκορ';

/** A player's half of the board, by the start of what a screen reader says of it. */
export const panel = (page: Page, start: string) =>
  page.getByLabel(new RegExp(`^${start}`)).filter({visible: true});

/** Skips the moment in which new keys take no tap. */
const pause = (page: Page) => page.clock.fastForward(600);

/** Taps one spot five times a second by the phone's clock, whatever comes to lie there. */
export async function drum(target: Locator, times: number) {
  const page = target.page();
  await pause(page);
  await target.tap({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  await stopClock(page);
  for (let tap = 0; tap < times; tap++) {
    await page.touchscreen.tap(x + width * 0.6, y + height / 2);
    await page.clock.runFor(200);
  }
  await page.clock.resume();
}

/** Types each run on the board's own keys, in Greek. */
export async function typeRuns(page: Page, ...runs: number[]) {
  for (const run of runs) {
    await pause(page);
    await button(page, 'Γράψε σερί').tap();
    await pause(page);
    for (const digit of String(run)) {
      await button(page, digit).tap();
    }
    await button(page, 'Πέρασε το σερί').tap();
  }
}
