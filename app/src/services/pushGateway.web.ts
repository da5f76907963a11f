import {attempt, orElse} from './attempt';
import {localPushToken} from './localPushToken';
import type {
  GuardedOutcome,
  PushGateway,
  PushMessage,
  PushPermission,
  PushTarget,
} from './types';

/** A timer set for longer than this fires at once. */
const longestTimer = 2 ** 31 - 1;

const timers = new Map<string, number>();

function ask(
  read: () => NotificationPermission | Promise<NotificationPermission>,
): Promise<PushPermission> {
  return orElse<PushPermission>('denied', async () => {
    const state = await read();
    return state === 'default' ? 'undecided' : state;
  });
}

const permission = (): Promise<PushPermission> =>
  ask(() => Notification.permission);

async function ifGranted(action: () => unknown): Promise<GuardedOutcome> {
  return (await permission()) === 'granted' ? attempt(action) : 'denied';
}

function unschedule(id: string): void {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
}

/** Closes the one with this id, or all. */
async function close(tag?: string): Promise<void> {
  const worker = await navigator.serviceWorker.getRegistration();
  const shown = await worker?.getNotifications({tag});
  shown?.forEach(notification => notification.close());
}

/** Through the service worker, since Android lets no page make a notification itself. */
async function show({
  id,
  title,
  body,
  locale,
  path,
}: PushMessage): Promise<void> {
  unschedule(id);
  const worker = await navigator.serviceWorker.ready;
  const data: PushTarget = {path};
  await worker.showNotification(title, {
    body,
    data,
    tag: id,
    lang: locale,
    icon: '/icon-192.png',
    badge: '/notification-badge.png',
  });
}

function showAt(message: PushMessage, at: number): void {
  unschedule(message.id);
  const wait = at - Date.now();
  const next = (): unknown =>
    wait > longestTimer ? showAt(message, at) : attempt(() => show(message));
  timers.set(message.id, window.setTimeout(next, Math.min(wait, longestTimer)));
}

/** A page shows notifications only while it is open. */
export const pushGateway: PushGateway = {
  permission,
  requestPermission: () => ask(() => Notification.requestPermission()),
  registerToken: localPushToken,
  receiveMessage: message => ifGranted(() => show(message)),
  schedule: (message, at) => ifGranted(() => showAt(message, at)),
  isPunctual: async () => true,
  askForPunctuality: async () => 'done',
  scheduledIds: async () => [...timers.keys()],
  cancel: id => {
    unschedule(id);
    return attempt(() => close(id));
  },
  cancelAll: () => {
    [...timers.keys()].forEach(unschedule);
    return attempt(() => close());
  },
  onOpenTarget: listener => {
    const hear = ({data}: MessageEvent<PushTarget>): void => listener(data);
    attempt(() => navigator.serviceWorker.addEventListener('message', hear));
    return () => {
      attempt(() =>
        navigator.serviceWorker.removeEventListener('message', hear),
      );
    };
  },
};
