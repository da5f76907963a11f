import type {Page} from '@playwright/test';
import {button} from './index.ts';

/** A player's half of the board, by the start of what a screen reader says of it. */
export const panel = (page: Page, start: string) =>
  page.getByLabel(new RegExp(`^${start}`)).filter({visible: true});

/** Types each run on the board's own keys, in Greek. */
export async function typeRuns(page: Page, ...runs: number[]) {
  for (const run of runs) {
    await button(page, 'Γράψε σερί').tap();
    for (const digit of String(run)) {
      await button(page, digit).tap();
    }
    await button(page, 'Πέρασε το σερί').tap();
  }
}
