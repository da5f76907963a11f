import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {attempt, orElse} from './attempt';
import {localPushToken} from './localPushToken';
import {onOpenTarget} from './notificationTaps';
import {channelFor} from './pushChannels';
import {randomId} from './randomId';
import {storage} from './storage';
import type {
  GuardedOutcome,
  PushGateway,
  PushMessage,
  PushPermission,
} from './types';

const askedKey = 'steka.pushAsked';

async function readPermission({
  authorizationStatus,
}: NotificationSettings): Promise<PushPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android says "denied" before it has ever asked.
  const unasked =
    Platform.OS === 'android' && !(await storage.getItem(askedKey));
  return unasked ? 'undecided' : 'denied';
}

const isPunctual = (): Promise<boolean> =>
  orElse(false, async () => {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  });

/** Android reads a notification's text as HTML, and it holds players' names. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function deliver(
  {id, kind, locale, title, body, path}: PushMessage,
  send: (notification: Notification) => Promise<string>,
): Promise<GuardedOutcome> {
  return orElse<GuardedOutcome>('failed', async () => {
    const settings = await notifee.getNotificationSettings();
    if ((await readPermission(settings)) !== 'granted') {
      return 'denied';
    }
    const channel = channelFor(kind, locale);
    await notifee.createChannel(channel);
    await send({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: {stamp: randomId(), path},
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    });
    return 'done';
  });
}

export const pushGateway: PushGateway = {
  permission: () =>
    orElse('denied', async () =>
      readPermission(await notifee.getNotificationSettings()),
    ),
  requestPermission: () =>
    orElse('denied', async () => {
      await storage.setItem(askedKey, 'yes');
      return readPermission(await notifee.requestPermission());
    }),
  registerToken: localPushToken,
  receiveMessage: message =>
    deliver(message, notification => notifee.displayNotification(notification)),
  schedule: (message, at) =>
    deliver(message, async notification =>
      notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: {
          // notifee drops an exact alarm that is not allowed, and reports success.
          type: (await isPunctual())
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      }),
    ),
  isPunctual,
  askForPunctuality: () => attempt(() => notifee.openAlarmPermissionSettings()),
  scheduledIds: () => orElse([], () => notifee.getTriggerNotificationIds()),
  cancel: id => attempt(() => notifee.cancelNotification(id)),
  cancelAll: () => attempt(() => notifee.cancelAllNotifications()),
  onOpenTarget,
};
