import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {attempt, orElse} from './attempt';
import {storage} from './storage';
import type {PushGateway, PushTarget} from './types';

const openedKey = 'steka.openedTaps';
const tapsKept = 50;

let openTarget: ((target: PushTarget) => void) | null = null;
let waitingTap: Notification | null = null;
/** Android tells of one tap as an event, as the initial notification, and again whenever its activity is rebuilt. */
const opened = new Set<string>();

/** An id is used again by the message that replaces it, so each showing has a stamp of its own. */
const stampOf = ({data, id}: Notification): string => String(data?.stamp ?? id);

const openedEarlier = (): Promise<string[]> =>
  orElse([], async () =>
    JSON.parse((await storage.getItem(openedKey)) ?? '[]'),
  );

function open(notification: Notification): void {
  const stamp = stampOf(notification);
  if (opened.has(stamp)) {
    return;
  }
  waitingTap = openTarget ? null : notification;
  if (openTarget) {
    const path = notification.data?.path;
    opened.add(stamp);
    openTarget({path: typeof path === 'string' ? path : '/'});
    attempt(async () => {
      const all = new Set([...(await openedEarlier()), ...opened]);
      await storage.setItem(
        openedKey,
        JSON.stringify([...all].slice(-tapsKept)),
      );
    });
  }
}

async function hearEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    open(detail.notification);
  }
}

/** A tap can arrive before any screen exists, so the bundle calls this as it starts. */
export function hearTaps(): void {
  notifee.onBackgroundEvent(hearEvent);
  notifee.onForegroundEvent(hearEvent);
}

/** Android keeps the tap that started the app; iOS sends it as an ordinary event. */
async function openEarlierTap(): Promise<void> {
  const launch =
    Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  const tap = waitingTap ?? launch?.notification;
  if (tap && !(await openedEarlier()).includes(stampOf(tap))) {
    open(tap);
  }
}

export const onOpenTarget: PushGateway['onOpenTarget'] = listener => {
  openTarget = listener;
  attempt(openEarlierTap);
  return () => {
    openTarget = null;
  };
};
