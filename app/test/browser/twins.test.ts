// The browser's twins, on the paths that a test browser will not take by itself.
import {afterEach, describe, expect, jest, test} from '@jest/globals';
import {gatherPins} from 'components/HallMap/clusters';
import {deviceLocale} from 'services/deviceLocale.web';
import {keepAwake} from 'services/keepAwake.web';
import {currentPosition} from 'services/location.web';
import {pushGateway} from 'services/pushGateway.web';
import {shareLink} from 'services/share.web';
import {tokenStore} from 'services/tokenStore.web';
import type {PushMessage} from 'services/types';

jest.mock('../../src/services/clipboard', () =>
  jest.requireActual('../../src/services/clipboard.web'),
);
jest.mock('../../src/services/storage', () =>
  jest.requireActual('../../src/services/storage.web'),
);

const inBrowser = (globals: object) =>
  Object.entries(globals).forEach(([name, value]) =>
    Object.defineProperty(globalThis, name, {value, configurable: true}),
  );

afterEach(() => {
  jest.useRealTimers();
});

test('a browser that offers nothing gives outcomes, never errors', async () => {
  inBrowser({navigator: {}, localStorage: undefined, Notification: undefined});
  expect(await tokenStore.read()).toBeNull();
  expect(await tokenStore.save('secret')).toBe('failed');
  expect(await currentPosition()).toEqual({status: 'failed'});
  expect(await shareLink({message: 'Play?', url: 'link'})).toBe('failed');
  expect(await pushGateway.requestPermission()).toBe('denied');
  expect(await pushGateway.registerToken()).toMatch(/^local:/);
});

test('a link is shared, or copied where there is no share sheet', async () => {
  const link = {message: 'Play?', url: 'https://steka.example/match/1'};
  const writeText = jest.fn();
  inBrowser({navigator: {clipboard: {writeText}}});
  expect(await shareLink(link)).toBe('copied');
  expect(writeText).toHaveBeenCalledWith(link.url);
  inBrowser({navigator: {share: async () => {}}});
  expect(await shareLink(link)).toBe('shared');
  inBrowser({
    navigator: {
      share: () => Promise.reject(new DOMException('', 'AbortError')),
    },
  });
  expect(await shareLink(link)).toBe('dismissed');
});

test('the first language that the app speaks is chosen', () => {
  inBrowser({
    navigator: {languages: ['de', 'el-GR', 'en']},
    location: {search: ''},
  });
  expect(deviceLocale()).toBe('el');
  inBrowser({navigator: {languages: ['de']}});
  expect(deviceLocale()).toBe('en');
  inBrowser({location: {search: '?lang=el'}});
  expect(deviceLocale()).toBe('el');
});

test('the wake lock is taken again when the page comes back, until it is let go', async () => {
  const release = jest.fn();
  const request = jest.fn(async () => ({release}));
  const page = Object.assign(new EventTarget(), {visibilityState: 'visible'});
  inBrowser({navigator: {wakeLock: {request}}, document: page});
  const letGo = keepAwake();
  page.dispatchEvent(new Event('visibilitychange'));
  letGo();
  page.dispatchEvent(new Event('visibilitychange'));
  await new Promise(resolve => setTimeout(resolve));
  expect(request).toHaveBeenCalledTimes(2);
  expect(release).toHaveBeenCalledTimes(1);
});

describe('notifications', () => {
  const day = 86_400_000;
  const message: PushMessage = {
    id: 'n1',
    kind: 'stillOn',
    title: 'Still on?',
    body: '',
    locale: 'en',
    path: '/match/m1',
  };

  function withPermission(permission: NotificationPermission) {
    jest.useFakeTimers();
    const worker = {
      showNotification: jest.fn(),
      getNotifications: async () => [],
    };
    const serviceWorker = {ready: worker, getRegistration: async () => worker};
    inBrowser({
      Notification: {permission},
      navigator: {serviceWorker},
      window: {setTimeout, clearTimeout},
    });
    return worker.showNotification;
  }

  test('need permission', async () => {
    const shown = withPermission('default');
    expect(await pushGateway.permission()).toBe('undecided');
    expect(await pushGateway.receiveMessage(message)).toBe('denied');
    expect(shown).not.toHaveBeenCalled();
  });

  test('one for two months ahead waits until then', async () => {
    const shown = withPermission('granted');
    await pushGateway.schedule(message, Date.now() + 60 * day);
    await jest.advanceTimersByTimeAsync(60 * day - 1);
    expect(shown).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(shown).toHaveBeenCalledWith(
      'Still on?',
      expect.objectContaining({tag: 'n1', data: {path: '/match/m1'}}),
    );
  });

  test('a cancelled one never shows', async () => {
    const shown = withPermission('granted');
    await pushGateway.schedule(message, Date.now() + day);
    expect(await pushGateway.scheduledIds()).toEqual(['n1']);
    await pushGateway.cancelAll();
    await jest.runAllTimersAsync();
    expect(shown).not.toHaveBeenCalled();
    expect(await pushGateway.scheduledIds()).toEqual([]);
  });
});

test('map pins whose touch areas would overlap become one', () => {
  const pins = [0, 43, 44, 200].map(lng => ({
    id: `${lng}`,
    name: '',
    lat: 0,
    lng,
  }));
  const clusters = gatherPins(pins, ({lat, lng}) => [lng, lat], 44);
  expect(clusters.map(cluster => cluster.pins.map(pin => pin.id))).toEqual([
    ['0', '43'],
    ['44'],
    ['200'],
  ]);
});
