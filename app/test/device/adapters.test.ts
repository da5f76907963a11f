import {describe, expect, jest, test} from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import {openAppSettings} from 'services/appSettings';
import {buildInfo} from 'services/buildInfo';
import {buildSettings} from 'services/buildSettings';
import {addToCalendar} from 'services/calendar';
import {startCall} from 'services/calls';
import {copyText} from 'services/clipboard';
import {crashReports} from 'services/crashReports';
import {deviceLocale} from 'services/deviceLocale';
import {openDirections} from 'services/directions';
import {haptic} from 'services/haptics';
import {keepAwake} from 'services/keepAwake';
import {watchNetwork} from 'services/network';
import {randomId} from 'services/randomId';
import {saveFile} from 'services/saveFile';
import {shareLink} from 'services/share';
import {storage} from 'services/storage';
import {tokenStore} from 'services/tokenStore';
import {openWebLink} from 'services/webLinks';
import {phone, stored} from '../support/phone';

const android = Platform.OS === 'android';
const broken = new Error('The native side failed');
const fail = () => {
  throw broken;
};

describe('the token', () => {
  const keychain = phone.RNKeychainManager;

  test('is kept in the keychain, and nowhere else, until it is cleared', async () => {
    expect(await tokenStore.read()).toBeNull();
    expect(await tokenStore.save('secret')).toBe('done');
    expect(await tokenStore.read()).toBe('secret');
    expect([...stored.values()]).not.toContain('secret');
    expect(await tokenStore.clear()).toBe('done');
    expect(await tokenStore.read()).toBeNull();
  });

  test('a broken keychain reads as signed out, and says that it saved nothing', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(broken);
    keychain.setGenericPasswordForOptions.mockRejectedValueOnce(broken);
    keychain.resetGenericPasswordForOptions.mockRejectedValueOnce(broken);
    expect(await tokenStore.read()).toBeNull();
    expect(await tokenStore.save('secret')).toBe('failed');
    expect(await tokenStore.clear()).toBe('failed');
  });
});

describe('the calendar', () => {
  const calendar = phone.RNCalendarEvents;
  const entry = {
    title: '9-Ball',
    startAt: Date.parse('2027-03-11T18:00Z'),
    endAt: Date.parse('2027-03-11T20:00Z'),
    location: 'Sample Hall 1',
    url: 'https://steka.example/match/1',
    revision: 3,
  };

  test('moves the entry that it has for the match, and adds no second one', async () => {
    calendar[
      android ? 'findAllEvents' : 'fetchAllEvents'
    ].mockResolvedValueOnce([
      {id: '8', description: 'Dentist'},
      {id: '9', [android ? 'description' : 'url']: entry.url},
    ]);
    expect(await addToCalendar(entry)).toBe('done');
    expect(calendar.saveEvent.mock.calls[0]?.[1]).toMatchObject({id: '9'});
  });

  test('takes the match, on Android in the main calendar that can be written to', async () => {
    expect(await addToCalendar(entry)).toBe('done');
    expect(calendar.saveEvent.mock.calls[0]?.slice(0, 2)).toEqual([
      '9-Ball',
      {
        startDate: '2027-03-11T18:00:00.000Z',
        endDate: '2027-03-11T20:00:00.000Z',
        location: 'Sample Hall 1',
        ...(android
          ? {calendarId: '7', description: entry.url}
          : {url: entry.url}),
      },
    ]);
  });

  test.each(['denied', 'restricted'])(
    'saves nothing when access is %s',
    async answer => {
      calendar.requestPermissions.mockResolvedValueOnce(answer);
      expect(await addToCalendar(entry)).toBe('denied');
      expect(calendar.saveEvent).not.toHaveBeenCalled();
    },
  );

  test('reports a failed save', async () => {
    calendar.saveEvent.mockRejectedValueOnce(broken);
    expect(await addToCalendar(entry)).toBe('failed');
  });

  test('needs a list of calendars on Android only, since iOS may not read it', async () => {
    calendar.findCalendars.mockResolvedValueOnce([]);
    expect(await addToCalendar(entry)).toBe(android ? 'failed' : 'done');
  });
});

test('sharing tells a sent link from a closed sheet and from a failure', async () => {
  const link = {message: 'Play?', url: 'https://steka.example/match/1'};
  expect(await shareLink(link)).toBe('shared');
  expect(phone.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining(
      android ? link : {message: link.message, urls: [link.url]},
    ),
  );
  phone.RNShare.open.mockResolvedValueOnce({success: false});
  expect(await shareLink(link)).toBe('dismissed');
  phone.RNShare.open.mockRejectedValueOnce(broken);
  expect(await shareLink(link)).toBe('failed');
});

test('a file goes to the share sheet whole, under its name', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  const file = {
    name: 'steka.json',
    type: 'application/json',
    text: '"Χρήστος 🎱"',
  };
  expect(await saveFile(file)).toBe('done');
  expect(phone.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: [
        `data:application/json;base64,${Buffer.from(file.text).toString('base64')}`,
      ],
      filenames: ['steka.json'],
      useInternalStorage: true,
    }),
  );
  phone.RNShare.open.mockRejectedValueOnce(broken);
  expect(await saveFile(file)).toBe('failed');
});

test('copying reports success and failure', async () => {
  expect(await copyText('link')).toBe('done');
  expect(phone.RNCClipboard.setString).toHaveBeenCalledWith('link');
  phone.RNCClipboard.setString.mockImplementationOnce(fail);
  expect(await copyText('link')).toBe('failed');
});

test('a confirmation is felt', () => {
  haptic('success');
  expect(phone.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.anything(),
  );
});

test('the screen stays on until it is let go', () => {
  const {activate, deactivate} = phone.ReactNativeKCKeepAwake;
  const letGo = keepAwake();
  expect(activate).toHaveBeenCalledTimes(1);
  expect(deactivate).not.toHaveBeenCalled();
  letGo();
  expect(deactivate).toHaveBeenCalledTimes(1);
});

describe('leaving the app', () => {
  const openUrl = jest.mocked(Linking.openURL);

  test('directions go to the phone’s own maps app, with the name kept as text', async () => {
    const hall = {lat: 37.98, lng: 23.73, name: 'Cue (A&B)'};
    expect(await openDirections(hall)).toBe('done');
    expect(openUrl).toHaveBeenCalledWith(
      android
        ? 'geo:37.98,23.73?q=37.98,23.73(Cue%20A%26B)'
        : 'maps://?daddr=37.98,23.73',
    );
    openUrl.mockRejectedValueOnce(broken);
    expect(await openDirections(hall)).toBe('failed');
  });

  test('a hall’s number goes to the dialler, with the country’s code', async () => {
    expect(await startCall('2101234567')).toBe('done');
    expect(openUrl).toHaveBeenCalledWith('tel:+302101234567');
  });

  test('only http and https links open', async () => {
    for (const url of [
      'tel:123',
      'intent://x',
      'data:text/html,https://x',
      ' https://x',
    ]) {
      expect(await openWebLink(url)).toBe('failed');
    }
    expect(openUrl).not.toHaveBeenCalled();
    expect(await openWebLink('https://hall.example')).toBe('done');
    openUrl.mockRejectedValueOnce(broken);
    expect(await openWebLink('http://hall.example')).toBe('failed');
  });

  test('the app’s settings open', async () => {
    expect(await openAppSettings?.()).toBe('done');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('the network is watched until the listener leaves, with no call to a third party', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue(broken);
  const listener = jest.fn();
  const change = (isConnected: boolean | null) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: 'wifi',
      isConnected,
    });
  const stop = watchNetwork(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenLastCalledWith(true);
  change(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  change(null);
  expect(listener).toHaveBeenLastCalledWith(true);
  stop();
  change(false);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(probe).not.toHaveBeenCalled();
});

test.each([
  [['el-GR', 'en-GB'], 'el'],
  [['de-DE', 'el-CY'], 'el'],
  [['en-US', 'el-GR'], 'en'],
  [['sq-AL'], 'en'],
])('a phone set to %j starts in %s', (tags, locale) => {
  phone.RNLocalize.getLocales.mockReturnValueOnce(
    tags.map(tag => ({
      languageTag: tag,
      languageCode: tag.slice(0, 2),
      countryCode: tag.slice(3),
    })),
  );
  expect(deviceLocale()).toBe(locale);
});

test('storage keeps and removes a value', async () => {
  await storage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');
  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});

test('the version names the platform and the build', () => {
  expect(buildInfo.appVersion).toBe(`${Platform.OS} 1.2.3 (45)`);
});

test('random ids differ without Web Crypto', () => {
  expect(globalThis.crypto).toBeUndefined();
  expect(new Set(Array.from({length: 1000}, randomId)).size).toBe(1000);
});

describe('crash reports', () => {
  test('are off without a DSN', () => {
    buildSettings.sentryDsn = '';
    crashReports.start();
    crashReports.report(broken);
    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  test('carry the fault and nothing about the player', () => {
    buildSettings.sentryDsn = 'https://key@sentry.example/1';
    crashReports.start();
    crashReports.report(broken);
    expect(Sentry.captureException).toHaveBeenCalledWith(broken);
    const options = jest.mocked(Sentry.init).mock.calls[0]?.[0];
    expect(options).toMatchObject({sendDefaultPii: false, maxBreadcrumbs: 0});
    const event = {
      type: undefined,
      exception: {values: [{type: 'TypeError'}]},
      user: {email: 'nikos@example.com'},
      request: {url: '/players?q=Maria'},
      extra: {password: 'secret'},
      breadcrumbs: [{message: 'steka://reset/token'}],
    };
    expect(options?.beforeSend?.(event, {})).toEqual({
      exception: event.exception,
    });
  });
});
