import {test as base, expect, type Locator, type Page} from '@playwright/test';
import {
  addDays,
  days,
  fromHallTime,
  toHallTime,
  toIso,
  writtenPage,
  type MatchDetail,
} from '@steka/core';
import {
  startTestServer,
  type Player,
  type TestServer,
} from '../../backend/test/support/index.ts';
import {gamesOn, type Terms} from '../../backend/test/support/games.ts';
import {collectErrors, newPhone, type PhoneOptions} from './phone.ts';

export {expect};
export {notifications, tapNotification} from './notifications.ts';

/** Sample Hall 1, in Athens. */
export const sampleHallId = '5a3b1e00-0000-4000-8000-000000000001';

/** Longer than any post lies ahead. */
const weeksBetweenTests = 10;

interface Fixtures {
  /** The worker's server. Each test starts on a Monday at 10:00, hall time, when all earlier games are over. */
  server: TestServer;
  /** Opens the app on a phone of its own, signed in as the player or (null) as a guest. */
  open(
    player: Player | null,
    path?: string,
    options?: PhoneOptions,
  ): Promise<Page>;
  /** Moves the clocks of the server and of every open phone. */
  advance(ms: number): Promise<void>;
  /** A hall time, so many days from today, as the API takes it. */
  at(daysAhead: number, time: string): string;
  /** Posts through the API: 9-Ball, race to 5, pick players, at Sample Hall 1 today at 20:00, unless told otherwise. */
  post(host: Player, terms?: Terms): Promise<MatchDetail>;
  phones: Page[];
}

export const test = base.extend<Fixtures, {workerServer: TestServer}>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  async server({workerServer}, use) {
    const {date, weekday} = toHallTime(workerServer.now());
    const monday = addDays(date, 7 * weeksBetweenTests + 1 - weekday);
    await workerServer.advanceTo(fromHallTime(monday, '10:00'));
    await use(workerServer);
  },

  // eslint-disable-next-line no-empty-pattern
  async phones({}, use) {
    const phones: Page[] = [];
    await use(phones);
    await Promise.all(phones.map(page => page.context().close()));
  },

  async open({browser, server, phones}, use) {
    const errors: string[] = [];
    await use(async (player, path = '/', options = {}) => {
      const page = await newPhone(browser, server, player, options);
      phones.push(page);
      collectErrors(page.context(), errors);
      await page.goto(path);
      await page.locator(`#${writtenPage.id}`).waitFor({state: 'detached'});
      return page;
    });
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  async advance({server, phones}, use) {
    await use(async ms => {
      // The last day is run through, so that the phones' own timers fire.
      const run = Math.min(ms, days(1));
      for (const page of phones) {
        await page.clock.setSystemTime(server.now() + ms - run);
        await page.clock.fastForward(run);
      }
      await server.advance(ms);
    });
  },

  async at({server}, use) {
    await use((daysAhead, time) => {
      const {date} = toHallTime(server.now());
      return toIso(fromHallTime(addDays(date, daysAhead), time));
    });
  },

  async post({server, at}, use) {
    await use((host, terms) =>
      gamesOn(server).post(host, {
        hallId: sampleHallId,
        startAt: at(0, '20:00'),
        ...terms,
      }),
    );
  },
});

/** Text that is on show: scenes beneath the present one stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({visible: true});

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', {name, exact: true});

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)});
