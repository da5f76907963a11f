// Stand-ins for the native half of the device libraries. Their JavaScript half runs for real.
import {jest} from '@jest/globals';
import {scheduler} from './scheduler';

const resolves = (value?: unknown) =>
  jest.fn(async (..._args: unknown[]) => value);
const emitter = {addListener: jest.fn(), removeListeners: jest.fn()};

const secrets = new Map<string, object>();
export const stored = new Map<string, string>();

type Service = {service: string};

export const phone = {
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(
      async ({service}: Service, username: string, password: string) => {
        secrets.set(service, {username, password});
        return {service};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}: Service) => secrets.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: jest.fn(async ({service}: Service) =>
      secrets.delete(service),
    ),
    getConstants: () => ({}),
  },
  RNAsyncStorage: {
    getValues: jest.fn(async (_database: string, keys: string[]) =>
      keys.map(key => ({key, value: stored.get(key) ?? null})),
    ),
    setValues: async (
      _database: string,
      entries: {key: string; value: string}[],
    ) => entries.forEach(({key, value}) => stored.set(key, value)),
    removeValues: async (_database: string, keys: string[]) =>
      keys.forEach(key => stored.delete(key)),
  },
  NotifeeApiModule: {
    ...emitter,
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: resolves({
      authorizationStatus: 1,
      android: {alarm: 1},
    }),
    openAlarmPermissionSettings: resolves(),
    requestPermission: resolves({authorizationStatus: 1}),
    createChannel: resolves(),
    displayNotification: resolves(),
    createTriggerNotification: resolves(),
    getTriggerNotificationIds: resolves([]),
    cancelNotification: resolves(),
    cancelAllNotificationsWithIds: resolves(),
    cancelAllNotifications: resolves(),
    getInitialNotification: resolves(null),
  },
  RNBackgroundFetch: {...emitter, ...scheduler.native},
  RNCGeolocation: {
    ...emitter,
    setConfiguration: jest.fn(),
    getCurrentPosition:
      jest.fn<
        (
          options: object,
          found: (fix: object) => void,
          failed: (error: object) => void,
        ) => void
      >(),
  },
  RNCalendarEvents: {
    requestPermissions: resolves('authorized'),
    findCalendars: resolves([
      {id: '1', allowsModifications: false, isPrimary: true},
      {id: '4', allowsModifications: true, isPrimary: false},
      {id: '7', allowsModifications: true, isPrimary: true},
    ]),
    findAllEvents: resolves([] as object[]),
    fetchAllEvents: resolves([] as object[]),
    saveEvent: resolves('event'),
  },
  RNCNetInfo: {
    ...emitter,
    configure: jest.fn(),
    getCurrentState: resolves({type: 'wifi', isConnected: true}),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [
      {languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB'},
    ]),
  },
  RNDeviceInfo: {...emitter, appVersion: '1.2.3', buildNumber: '45'},
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url: string) => url.startsWith('data:'),
    open: resolves({success: true}),
  },
  PermissionsAndroid: {checkPermission: resolves(false)},
  RNCClipboard: {...emitter, setString: jest.fn()},
  RNHapticFeedback: {trigger: jest.fn()},
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNCDatePicker: {open: resolves()},
  RNCTimePicker: {open: resolves()},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
