import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {button, expect, radio, tab, test, text} from './support/index.ts';
import {panel} from './support/scoreboard.ts';

/** What the releases stored, all of the same made-up player. Never edit one: phones hold its like. */
const folder = join(import.meta.dirname, 'storedStates');
const savedAt = '2027-03-15T08:00:00Z';

async function restoreOffline(page: Page, file: string) {
  await page.evaluate(
    stored => Object.assign(localStorage, JSON.parse(stored)),
    readFileSync(join(folder, file), 'utf8'),
  );
  await page.clock.setSystemTime(savedAt);
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/**', () => {});
}

for (const file of readdirSync(folder)) {
  test(`what a phone stored as ${file} opens whole, with no server`, async ({
    open,
  }) => {
    const page = await open(null, '/favicon.svg', {firstRun: true});
    await restoreOffline(page, file);
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
    await expect(button(page, /Τρίσποντο · 40.*21:00.*Ελένη/)).toBeVisible();
    await tab(page, 'Οι αγώνες μου').tap();
    await expect(button(page, /9-Ball.*20:00.*Νίκος/)).toBeVisible();
    await tab(page, 'Αίθουσες').tap();
    await button(page, /αίθουσας 2/).tap();
    await expect(text(page, /αίθουσας 2/).first()).toBeVisible();
    await page.goto('/post');
    await expect(radio(page, '40')).toBeChecked();
    await expect(radio(page, '21:00')).toBeChecked();
    await expect(button(page, /^Αίθουσα:.* 2/)).toBeVisible();
  });
}

test('a game that an earlier release kept on the scoreboard goes on', async ({
  open,
}) => {
  const page = await open(null, '/favicon.svg', {firstRun: true});
  await restoreOffline(page, 'version2-midGame.json');
  await page.goto('/matches');
  await button(page, /Παιχνίδι σε εξέλιξη 1–2/).tap();
  await expect(panel(page, 'Νίκος: 2 από 5. Σπάει')).toBeVisible();
  await panel(page, 'Ελένη: 1 από 5').tap();
  await expect(panel(page, 'Ελένη: 2 από 5')).toBeVisible();
});
