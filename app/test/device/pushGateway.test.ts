import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {hearTaps} from 'services/notificationTaps';
import {pushGateway} from 'services/pushGateway';
import type {PushMessage} from 'services/types';
import {phone, stored} from '../support/phone';

const android = Platform.OS === 'android';
const native = phone.NotifeeApiModule;
const broken = new Error('The native side failed');
const message: PushMessage = {
  id: 'stillOn:m1',
  kind: 'stillOn',
  title: 'Ισχύει ο αγώνας;',
  body: '9-Ball',
  locale: 'el',
  path: '/match/m1',
};
const later = Date.now() + 3_600_000;

const setStatus = (
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) => {
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  });
  native.requestPermission.mockResolvedValue({authorizationStatus});
};

beforeEach(() => {
  stored.clear();
  setStatus(AuthorizationStatus.AUTHORIZED);
});

describe('permission', () => {
  test('is undecided until asked, and then denied or granted', async () => {
    setStatus(
      android ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED,
    );
    expect(await pushGateway.permission()).toBe('undecided');
    setStatus(AuthorizationStatus.DENIED);
    expect(await pushGateway.requestPermission()).toBe('denied');
    expect(await pushGateway.permission()).toBe('denied');
    setStatus(AuthorizationStatus.AUTHORIZED);
    expect(await pushGateway.permission()).toBe('granted');
  });

  test('counts as denied when the phone cannot say', async () => {
    native.getNotificationSettings.mockRejectedValueOnce(broken);
    native.requestPermission.mockRejectedValueOnce(broken);
    expect(await pushGateway.permission()).toBe('denied');
    expect(await pushGateway.requestPermission()).toBe('denied');
  });

  test('without it nothing is shown or scheduled', async () => {
    setStatus(AuthorizationStatus.DENIED);
    expect(await pushGateway.receiveMessage(message)).toBe('denied');
    expect(await pushGateway.schedule(message, later)).toBe('denied');
    expect(native.displayNotification).not.toHaveBeenCalled();
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });
});

test('the phone keeps one token', async () => {
  const token = await pushGateway.registerToken();
  expect(token).toMatch(/^local:[\w-]{21}$/);
  expect(await pushGateway.registerToken()).toBe(token);
});

test('a message is shown with its match, on Android in a channel named in its language', async () => {
  expect(
    await pushGateway.receiveMessage({...message, kind: 'postAtStarredHall'}),
  ).toBe('done');
  expect(native.displayNotification.mock.calls[0]?.[0]).toMatchObject({
    id: message.id,
    title: message.title,
    data: {path: '/match/m1'},
    ...(android && {
      android: {
        channelId: 'newGames',
        pressAction: {launchActivity: 'default'},
      },
    }),
  });
  expect(native.createChannel.mock.calls.flat()).toMatchObject(
    android ? [{id: 'newGames', name: 'Νέα παιχνίδια'}] : [],
  );
});

test('a player’s name is never read as markup', async () => {
  await pushGateway.receiveMessage({...message, title: '<b>A&B'});
  expect(native.displayNotification.mock.calls[0]?.[0]).toMatchObject({
    title: android ? '&lt;b>A&amp;B' : '<b>A&B',
  });
});

test('where Android forbids exact alarms, an inexact one is set and the setting can be opened', async () => {
  setStatus(
    AuthorizationStatus.AUTHORIZED,
    AndroidNotificationSetting.DISABLED,
  );
  expect(await pushGateway.isPunctual()).toBe(!android);
  await pushGateway.schedule(message, later);
  expect(native.createTriggerNotification.mock.calls[0]?.[1]).toMatchObject(
    android
      ? {alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}}
      : {timestamp: later},
  );
  expect(await pushGateway.askForPunctuality()).toBe('done');
  expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(
    android ? 1 : 0,
  );
});

test('a message is scheduled with an exact alarm, and cancelled by its id', async () => {
  expect(await pushGateway.schedule(message, later)).toBe('done');
  expect(native.createTriggerNotification.mock.calls[0]).toMatchObject([
    {id: message.id},
    {
      timestamp: later,
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  ]);
  native.getTriggerNotificationIds.mockResolvedValueOnce([message.id]);
  expect(await pushGateway.scheduledIds()).toEqual([message.id]);

  expect(await pushGateway.cancel(message.id)).toBe('done');
  const cancel = android
    ? native.cancelAllNotificationsWithIds
    : native.cancelNotification;
  expect(cancel.mock.calls.flat(2)).toContain(message.id);
  expect(await pushGateway.cancelAll()).toBe('done');
  expect(native.cancelAllNotifications).toHaveBeenCalled();
});

test('failures are reported, never thrown', async () => {
  native.displayNotification.mockRejectedValueOnce(broken);
  native.cancelAllNotifications.mockRejectedValueOnce(broken);
  native.getTriggerNotificationIds.mockRejectedValueOnce(broken);
  expect(await pushGateway.receiveMessage(message)).toBe('failed');
  expect(await pushGateway.schedule(message, Date.now() - 1)).toBe('failed');
  expect(await pushGateway.cancelAll()).toBe('failed');
  expect(await pushGateway.scheduledIds()).toEqual([]);
});

describe('a tap', () => {
  let notification: object;
  let press: object;
  hearTaps();

  // The same id each time, as when a message replaces another.
  beforeEach(async () => {
    await pushGateway.receiveMessage(message);
    notification = native.displayNotification.mock.calls[0]?.[0] as object;
    press = {type: EventType.PRESS, detail: {notification}};
    // As on Android, whose activity gives the tap that launched it however often it is asked.
    native.getInitialNotification.mockResolvedValue({notification});
  });
  const inForeground = (event: object) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', event);

  function inBackground(event: object) {
    if (android) {
      AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', event);
    } else {
      DeviceEventEmitter.emit(
        'app.notifee.notification-event-background',
        event,
      );
    }
  }

  async function listen() {
    const listener = jest.fn();
    const stop = pushGateway.onOpenTarget(listener);
    await new Promise(setImmediate);
    return {opened: () => listener.mock.calls.flat(), stop};
  }

  test('opens its match from the foreground and the background, and a swipe opens nothing', async () => {
    native.getInitialNotification.mockResolvedValue(null);
    const {opened, stop} = await listen();
    inForeground({...press, type: EventType.DISMISSED});
    inForeground(press);
    inBackground({...press, detail: {notification: {id: 'n2'}}});
    expect(opened()).toEqual([{path: '/match/m1'}, {path: '/'}]);
    stop();
  });

  test('that came before the screens is opened once', async () => {
    inBackground(press);
    const first = await listen();
    first.stop();
    const second = await listen();
    second.stop();
    expect([first.opened(), second.opened()]).toEqual([
      [{path: '/match/m1'}],
      [],
    ]);
  });

  test('that comes by two routes is opened once', async () => {
    const {opened, stop} = await listen();
    inBackground(press);
    stop();
    expect(opened()).toEqual([{path: '/match/m1'}]);
  });

  test('is not opened again when the process is started afresh', async () => {
    inForeground(press);
    (await listen()).stop();
    const listener = jest.fn();
    await jest.isolateModulesAsync(async () => {
      await import('../support/setUpPhone');
      const afresh = (await import('../support/phone')).phone.NotifeeApiModule;
      const storedAfresh = (await import('../support/phone')).stored;
      stored.forEach((value, key) => storedAfresh.set(key, value));
      afresh.getInitialNotification.mockResolvedValue({notification});
      (await import('services/notificationTaps')).onOpenTarget(listener);
      await new Promise(setImmediate);
      expect(afresh.getInitialNotification).toHaveBeenCalledTimes(
        android ? 1 : 0,
      );
    });
    expect(listener).not.toHaveBeenCalled();
  });

  test('that started the app is asked for on Android, which may send no event', async () => {
    const {opened, stop} = await listen();
    stop();
    expect(opened()).toEqual(android ? [{path: '/match/m1'}] : []);
  });
});
