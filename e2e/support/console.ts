import type {Page} from '@playwright/test';
import type {Player} from '../../backend/test/support/index.ts';

export const deskWidth = 1366;

/** Fills in the console's sign-in form, in either language. */
export async function signInToConsole(page: Page, player: Player) {
  await page.locator('[autocomplete=username]').fill(player.email);
  await page.locator('[autocomplete=current-password]').fill(player.password);
  await page.keyboard.press('Enter');
}
