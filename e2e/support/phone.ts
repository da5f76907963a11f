import type {Browser, BrowserContext, Page} from '@playwright/test';
import type {Locale} from '@steka/core';
import type {Player, TestServer} from '../../backend/test/support/index.ts';
import {addTray, type Permission} from './notifications.ts';

export interface PhoneOptions {
  /** The player's own, or English for a guest. */
  locale?: Locale;
  theme?: 'dark' | 'light';
  /** 2 is twice the ordinary text size. */
  textScale?: number;
  width?: number;
  notifications?: Permission;
  /** Where the phone is. Without it, location is denied. */
  position?: {lat: number; lng: number};
  /** Nothing is stored on the phone, so it opens on Welcome. */
  firstRun?: boolean;
  /** With the real service worker and the browser's own notifications. Requests then pass by `page.route`. */
  serviceWorker?: boolean;
}

/** What the app keeps on a device once this player has signed in there. */
function storageOf(player: Player | null, locale: Locale) {
  const slices = {
    _persist: {version: 1, rehydrated: true},
    settings: {locale, theme: 'system', discipline: 'pool'},
    account: {me: player?.me ?? null, lastPost: null, recentHallIds: []},
  };
  const stored = Object.fromEntries(
    Object.entries(slices).map(([name, slice]) => [
      name,
      JSON.stringify(slice),
    ]),
  );
  return [
    {name: 'persist:steka', value: JSON.stringify(stored)},
    ...(player ? [{name: 'steka.token', value: player.token}] : []),
  ];
}

/** The browser logs these itself: a refusal by the server, and a connection that a test has cut. */
const expectedNoise =
  /status of 4\d\d|ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+|SOCKET_NOT_CONNECTED|FAILED|EMPTY_RESPONSE)/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', error => errors.push(String(error.error().stack)));
  context.on('console', message => {
    if (message.type() === 'error' && !expectedNoise.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export async function newPhone(
  browser: Browser,
  server: TestServer,
  player: Player | null,
  options: PhoneOptions,
): Promise<Page> {
  const {locale = player?.me.locale ?? 'en', position, textScale} = options;
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: {width: options.width ?? 390, height: 800},
    hasTouch: true,
    locale: locale === 'el' ? 'el-GR' : 'en-GB',
    // Far from Greece, so that a time shown in the phone's zone stands out.
    timezoneId: 'America/New_York',
    colorScheme: options.theme ?? 'dark',
    geolocation: position && {latitude: position.lat, longitude: position.lng},
    permissions: position ? ['geolocation'] : [],
    storageState: {
      cookies: [],
      origins: options.firstRun
        ? []
        : [{origin: server.url, localStorage: storageOf(player, locale)}],
    },
  });
  await context.clock.install({time: server.now()});
  if (options.serviceWorker) {
    await context.grantPermissions(['notifications']);
  } else {
    await addTray(context, options.notifications ?? 'granted');
  }
  const page = await context.newPage();
  if (textScale) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', {
      fontSizes: {standard: 16 * textScale},
    });
  }
  return page;
}

/** The clock runs on while it is read, and cannot be stopped in its own past. */
export async function stopClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}
