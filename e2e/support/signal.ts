import {expect, type Page} from '@playwright/test';

/** The phone saves a moment after it draws. */
export async function untilSaved(page: Page, ...words: string[]) {
  const missing = async () => {
    const stored = await page.evaluate(() => localStorage['persist:steka']);
    const saved: string = JSON.parse(stored).cache ?? '';
    return words.filter(word => !saved.includes(word));
  };
  await expect.poll(missing).toEqual([]);
}

/** Starts the app afresh with no way to the server. */
export async function reloadOffline(page: Page, path = '/') {
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/**', () => {});
  await page.goto(path);
}

/** The next such write reaches the server, but its answer and all after it are lost, until the signal is given back. */
export async function loseAnswerTo(page: Page, path: string) {
  let lost = false;
  await page.route('**/api/v1/**', async route => {
    const request = route.request();
    if (!lost && request.method() !== 'GET' && request.url().endsWith(path)) {
      lost = true;
      await route.fetch();
    }
    await (lost ? route.abort() : route.continue());
  });
  return () => page.unrouteAll({behavior: 'ignoreErrors'});
}

/** Starts the app afresh and waits for its socket, which alone brings it a notification. */
export async function reloadUntilHearing(page: Page) {
  const ready = new Promise(heard =>
    page.on('websocket', socket => socket.once('framereceived', heard)),
  );
  await page.reload();
  await ready;
}
