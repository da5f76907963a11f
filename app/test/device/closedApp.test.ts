// The bundle's entry file against a real server, in a process that the phone has started only for its background task.
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  jest,
  test,
} from '@jest/globals';
import {
  hours,
  toIso,
  type MatchDetail,
  type Notice,
  type Session,
} from '@steka/core';
import {Platform} from 'react-native';
import * as standIns from '../support/phone';
import {scheduler} from '../support/scheduler';
import {startServer} from '../support/server';
import {scratchFolder} from '../support/tools';

const android = Platform.OS === 'android';
const {NotifeeApiModule: notifee, RNKeychainManager: keychain} = standIns.phone;
const hallId = '5a3b1e00-0000-4000-8000-000000000001';
const folder = scratchFolder();
let server: Awaited<ReturnType<typeof startServer>>;
let players = 0;

type Shown = {id: string; title: string};
const triggers = new Map<string, {title: string; at: number}>();
const shown = () =>
  notifee.displayNotification.mock.calls.map(([one]) => (one as Shown).title);

async function call<Answer>(
  method: string,
  path: string,
  by?: Session,
  body?: object,
) {
  const response = await fetch(`${server.url}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(by && {Authorization: `Bearer ${by.token}`}),
    },
    body: JSON.stringify(body ?? {}),
  });
  expect(response.ok).toBe(true);
  return (await response.json()) as Answer;
}

const signUp = (displayName: string) =>
  call<Session>('POST', '/accounts', undefined, {
    email: `player${(players += 1)}@example.com`,
    password: 'a long enough password',
    displayName,
    cityId: 'athens',
    category: 'C',
  });

const post = (host: Session) =>
  call<MatchDetail>('POST', '/matches', host, {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    mode: 'pick',
    hallId,
    startAt: toIso(Date.now() + hours(30)),
  });

const ask = (asker: Session, {id}: MatchDetail) =>
  call<{id: string}>('POST', `/matches/${id}/requests`, asker);

/** Runs the bundle afresh, over the same phone. */
function launch() {
  jest.resetModules();
  jest.doMock('../support/phone', () => standIns);
  // As with Metro, which loads the app only when a screen is asked for.
  jest.doMock('../../src/App', () => ({}));
  jest.requireActual('../support/setUpPhone');
  const load = <Module>(name: string) => jest.requireActual<Module>(name);
  load<typeof import('services/buildInfo')>(
    '../../src/services/buildInfo',
  ).buildInfo.serverUrl = server.url;
  load('../../index');
  const {AppRegistry, DeviceEventEmitter} =
    load<typeof import('react-native')>('react-native');
  return {
    emit: (event: object) => DeviceEventEmitter.emit('fetch', event),
    startHeadlessTask: (event: object) =>
      AppRegistry.startHeadlessTask(1, 'BackgroundFetch', event),
    ...load<typeof import('data/lookout')>('../../src/data/lookout'),
    ...load<typeof import('data/pushes')>('../../src/data/pushes'),
    ...load<typeof import('services/tokenStore')>(
      '../../src/services/tokenStore',
    ),
  };
}

async function openAs({token, player}: Session, locale: 'en' | 'el' = 'en') {
  const app = launch();
  scheduler.attach(app);
  await app.tokenStore.save(token);
  return {
    ...app,
    started: await app.startLookout({playerId: player.id, locale}),
  };
}

function wakeAfterRestart() {
  scheduler.restart();
  return scheduler.wake(launch);
}

beforeAll(async () => {
  server = await startServer(folder);
  const remove = async (ids: unknown) =>
    [ids].flat().forEach(id => triggers.delete(id as string));
  notifee.cancelNotification.mockImplementation(remove);
  notifee.cancelAllNotificationsWithIds.mockImplementation(remove);
  notifee.cancelAllNotifications.mockImplementation(async () =>
    triggers.clear(),
  );
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...triggers.keys(),
  ]);
  notifee.createTriggerNotification.mockImplementation(async (one, trigger) => {
    const {id, title} = one as Shown;
    triggers.set(id, {title, at: (trigger as {timestamp: number}).timestamp});
  });
});
afterAll(() => server.stop());
beforeEach(() => {
  standIns.stored.clear();
  triggers.clear();
  scheduler.restart();
});

test('a host hears of each request once and in their language, with the app in the background or after a restart', async () => {
  const host = await signUp('Host');
  const match = await post(host);
  await openAs(host, 'el');
  expect(
    keychain.setGenericPasswordForOptions.mock.calls[0]?.[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });

  await ask(await signUp('Maria'), match);
  expect(await scheduler.wake(launch)).toBe('finished');
  await ask(await signUp('Nikos'), match);
  expect(await wakeAfterRestart()).toBe('finished');
  expect(await wakeAfterRestart()).toBe('finished');
  expect(shown()).toEqual([
    'Maria θέλει να παίξει μαζί σου',
    'Nikos θέλει να παίξει μαζί σου',
  ]);
});

test('however many requests came between two looks, each is shown', async () => {
  const host = await signUp('Host');
  const match = await post(host);
  await openAs(host);
  const names = ['Anna', 'Babis', 'Cleo', 'Dora', 'Eleni', 'Fotis'];
  for (const name of names) {
    await ask(await signUp(name), match);
  }
  await wakeAfterRestart();
  expect(shown()).toEqual(names.map(name => `${name} asks to join your game`));
});

test('the reminder to look gives way to “Still on?”, which goes with the match', async () => {
  const [host, joiner] = [await signUp('Host'), await signUp('Joiner')];
  const match = await post(host);
  const at = Date.parse(match.startAt) - hours(2);
  const request = await ask(joiner, match);
  await openAs(joiner);

  await wakeAfterRestart();
  expect([...triggers.values()]).toEqual([
    {title: 'Did you get the seat? Check your request', at},
  ]);
  await call('POST', `/requests/${request.id}/accept`, host);
  await wakeAfterRestart();
  expect([...triggers.values()]).toEqual([
    {title: expect.stringContaining('Still on?'), at},
  ]);
  await call('POST', `/matches/${match.id}/cancel`, host);
  await wakeAfterRestart();
  expect(triggers.size).toBe(0);
  expect(shown()).toEqual([
    expect.stringContaining('accepted'),
    expect.stringContaining('cancelled'),
  ]);
});

test('the server’s “Still on?” is shown only if the phone’s own has not come', async () => {
  const joiner = await signUp('Joiner');
  const app = await openAs(joiner);
  const posted = await post(await signUp('Host'));
  for (const came of [true, false]) {
    const stillOnAt = toIso(Date.now() + hours(1));
    const match = {
      ...posted,
      id: `${came}`,
      opponentId: joiner.player.id,
      stillOnAt,
    };
    await app.scheduleReminders([match], {
      playerId: joiner.player.id,
      locale: 'en',
    });
    if (came) {
      triggers.clear();
    }
    const notice: Notice = {
      id: `n${came}`,
      kind: 'stillOn',
      matchId: match.id,
      match,
      createdAt: stillOnAt,
      read: false,
      detail: null,
      actor: match.host,
    };
    await Promise.all([
      app.showNotice(notice, 'en'),
      app.showNotice(notice, 'en'),
    ]);
    expect([shown().length, triggers.size]).toEqual([came ? 0 : 1, 0]);
  }
});

test('it outlasts a keychain that cannot be read and a lack of time, and ends with the session', async () => {
  const player = await signUp('Player');
  await openAs(player);
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  expect(await wakeAfterRestart()).toBe('finished');

  keychain.getGenericPasswordForOptions.mockImplementationOnce(
    () => new Promise<false>(() => scheduler.runOutOfTime()),
  );
  expect(await wakeAfterRestart()).toBe('finished');

  await call('DELETE', '/sessions/current', player);
  triggers.set('stillOn:m1', {title: '', at: 0});
  expect(await wakeAfterRestart()).toBe('finished');
  await new Promise(setImmediate);
  expect([await wakeAfterRestart(), triggers.size]).toEqual([
    'not scheduled',
    0,
  ]);
});

test('signing out ends it, and shows nothing that was already on its way', async () => {
  const host = await signUp('Host');
  await ask(await signUp('Maria'), await post(host));
  const app = await openAs(host);
  const looking = app.lookForNews();
  await app.endLookout();
  await looking;
  expect(shown()).toEqual([]);

  launch();
  await new Promise(setImmediate);
  expect(await wakeAfterRestart()).toBe('not scheduled');
});

test('an iPhone that allows no background refresh says so', async () => {
  scheduler.allowed = false;
  const {started} = await openAs(await signUp('Player'));
  expect(started).toBe(android ? 'done' : 'failed');
});
