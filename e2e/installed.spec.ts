import {
  cpSync,
  globSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {paths} from '../backend/src/paths.ts';
import {temporaryFolder} from '../backend/test/support/index.ts';
import {test as base, button, expect, tab, text} from './support/index.ts';
import {ownServer} from './support/ownServer.ts';

const controlled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return all.flat().map(({url}) => new URL(url).pathname);
  });

base(
  'the browser build can be installed, notifies through its worker, and leaves the server its own pages',
  async ({server, open, post}) => {
    const host = await server.player();
    const {id} = await post(host);
    const page = await open(host, '/', {serviceWorker: true});
    await controlled(page);
    const devtools = await page.context().newCDPSession(page);
    const {installabilityErrors} = await devtools.send(
      'Page.getInstallabilityErrors',
    );
    // A test's browser is always a private window.
    expect(installabilityErrors.map(({errorId}) => errorId)).toEqual([
      'in-incognito',
    ]);

    const asker = await server.player({displayName: 'Babis'});
    await expect(text(page, '9-Ball · Race to 5')).toBeVisible();
    await asker.call('askToJoin', {id});
    const [worker] = page.context().serviceWorkers();
    const shown = 'registration.getNotifications()';
    await expect
      .poll(() =>
        worker!.evaluate(
          `${shown}.then(all => all.map(each => each.title + each.body))`,
        ),
      )
      .toEqual([expect.stringContaining('Babis')]);
    await worker!.evaluate(`${shown}.then(([notification]) =>
    dispatchEvent(Object.assign(new Event('notificationclick'), {notification, waitUntil: done => done.catch(() => {})})))`);
    await expect(button(page, 'Accept Babis')).toBeVisible();

    const visit = async (path: string) => (await page.goto(path))!;
    expect(await (await visit(`/match/${id}`)).text()).toContain('og:title');
    await visit('/reset/a-mailed-token');
    await expect(page.getByText('This link is used or too old')).toBeVisible();
    for (const path of ['/staff', '/staff/cases', '/api/v1/health']) {
      expect((await visit(path)).fromServiceWorker(), path).toBe(false);
    }
    for (const path of await keptPaths(page)) {
      expect(path).toMatch(
        /^\/(assets\/.+|index\.html|favicon\.svg|manifest\.webmanifest)$/,
      );
    }
  },
);

base('the app’s scripts hold its own routes and none of the staff’s', () => {
  const scripts = globSync(join(paths.app, 'assets/*.js'))
    .map(file => readFileSync(file, 'utf8'))
    .join();
  const routes = ['/me/summary', '/staff/queues', '/staff/hall-export'];
  expect(routes.filter(route => scripts.includes(route))).toEqual([
    '/me/summary',
  ]);
});

const test = base.extend<{site: string}>({
  // eslint-disable-next-line no-empty-pattern
  async site({}, use) {
    const [built, copy] = [paths.app, temporaryFolder()];
    cpSync(built, copy, {
      recursive: true,
      filter: name => !/\.(br|gz)$/.test(name),
    });
    paths.app = copy;
    await use(copy);
    paths.app = built;
    rmSync(copy, {recursive: true});
  },
  // The server finds its files as it starts, so the copy comes first.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  server: ({site}, use) => ownServer({}, use),
});

/** Gives the style sheet another name, as a release that changed it would. */
function release(site: string, sheet: string, renamed: string) {
  renameSync(join(site, sheet), join(site, renamed));
  for (const name of ['index.html', 'serviceWorker.js']) {
    const file = join(site, name);
    const changed = readFileSync(file, 'utf8')
      .replace(sheet.slice(1), renamed.slice(1))
      .replaceAll('"revision":"', '"revision":"next');
    writeFileSync(file, changed);
  }
}

test('a release replaces what the worker keeps, and the app then opens offline', async ({
  site,
  server,
  open,
  post,
}) => {
  const player = await server.player();
  await post(await server.player());
  const page = await open(player, '/', {serviceWorker: true});
  await controlled(page);
  const sheets = async () =>
    (await keptPaths(page)).filter(path => path.endsWith('.css'));
  const [sheet] = await sheets();
  const linked = page.locator('link[rel=stylesheet]');

  release(site, sheet!, '/assets/next.css');
  await page.reload();
  await expect(linked).toHaveAttribute('href', '/assets/next.css');
  await expect.poll(sheets).toEqual(['/assets/next.css']);
  await expect(text(page, '9-Ball · Race to 5')).toBeVisible();
  await page.waitForFunction(() =>
    localStorage['persist:steka'].includes('9ball'),
  );

  await page.context().setOffline(true);
  await page.goto('/venues');
  await expect(linked).toHaveAttribute('href', '/assets/next.css');
  await expect(text(page, /Offline/).first()).toBeVisible();
  await tab(page, 'Discover').tap();
  await expect(text(page, '9-Ball · Race to 5')).toBeVisible();
});
