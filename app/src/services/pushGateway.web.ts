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
const shown = new Map<string, Notification>();
let openTarget: ((target: PushTarget) => void) | null = null;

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

async function ifGranted(action: () => void): Promise<GuardedOutcome> {
  return (await permission()) === 'granted' ? attempt(action) : 'denied';
}

function forget(id: string): void {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
  shown.get(id)?.close();
  shown.delete(id);
}

function show({id, title, body, locale, matchId}: PushMessage): void {
  forget(id);
  const notification = new Notification(title, {body, tag: id, lang: locale});
  notification.onclick = () => {
    window.focus();
    forget(id);
    openTarget?.({matchId});
  };
  shown.set(id, notification);
}

function showAt(message: PushMessage, at: number): void {
  forget(message.id);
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
  cancel: id => attempt(() => forget(id)),
  cancelAll: () =>
    attempt(() => [...timers.keys(), ...shown.keys()].forEach(forget)),
  onOpenTarget: listener => {
    openTarget = listener;
    return () => {
      openTarget = null;
    };
  },
};
