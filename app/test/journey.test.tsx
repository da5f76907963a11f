import {afterAll, beforeAll, expect, jest, test} from '@jest/globals';
import {EventType} from '@notifee/react-native';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {newGame} from 'data/keptGames/opening';
import {keptGames} from 'data/keptGames/slice';
import {root} from 'navigation/root';
import {usualChoice} from 'parts/GamePicker';
import {Appearance, AppRegistry, DeviceEventEmitter} from 'react-native';
import {buildInfo} from 'services/buildInfo';
import {tokenStore} from 'services/tokenStore';
import {stackRoutes} from 'shell/linking';
import {phone, stored} from './support/phone';
import {scheduler} from './support/scheduler';
import {startServer} from './support/server';
import {scratchFolder} from './support/tools';

configure({asyncUtilTimeout: 30_000});

let server: Awaited<ReturnType<typeof startServer>>;
const timers: number[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _, args) {
    const timer = Reflect.apply(startTimer, globalThis, args);
    timers.push(timer);
    return timer;
  },
});

afterAll(async () => {
  // The app never shuts down by itself: its cache and socket timers would keep Jest alive.
  timers.forEach(clearTimeout);
  jest.useFakeTimers();
  await server.stop();
});
const dataFolder = scratchFolder();
beforeAll(async () => {
  server = await startServer(dataFolder);
  buildInfo.serverUrl = server.url;
});

const user = userEvent.setup();
const press = async (role: 'button' | 'radio' | 'tab', name: string | RegExp) =>
  user.press(await screen.findByRole(role, {name, disabled: false}));
const fill = async (label: string, text: string) =>
  user.paste(await screen.findByLabelText(label), text);

test('on a phone, a new player signs up, posts a game, finds it in the feed, opens it from a notification and visits each screen', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const setTheme = jest.spyOn(Appearance, 'setColorScheme');
  jest.requireActual('../index');
  const [name, provideApp] = register.mock.calls[0]!;
  expect(name).toBe('Steka');
  const App = provideApp();
  await render(<App />);

  await press('button', 'Create account');
  await fill('Email', 'nikos@example.com');
  await fill('Password', 'a long enough password');
  await fill('Display name', 'Nikos P.');
  await press('button', /^Home city/);
  await press('radio', 'Athens');
  await press('radio', 'C');
  await press('button', 'Create account');

  await press('button', 'Post game');
  await press('button', /^Hall:/);
  await press('radio', /^Sample Hall 1\b/);
  await press('radio', 'Tomorrow');
  await press('radio', '20:00');
  await fill('Note', 'Τραπέζι κλεισμένο');
  await press('button', 'Post');
  await screen.findByText('No requests yet');

  await press('button', 'Back');
  await screen.findByText('Your post');
  expect(screen.getByText('Τραπέζι κλεισμένο')).toBeTruthy();

  const feed = await (
    await fetch(`${server.url}/api/v1/feed?discipline=pool`)
  ).json();
  expect(feed.items).toMatchObject([
    {note: 'Τραπέζι κλεισμένο', host: {displayName: 'Nikos P.'}},
  ]);

  expect(screen.queryByText('No requests yet')).toBeNull();
  await act(() =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: {notification: {data: {path: `/match/${feed.items[0].id}`}}},
    }),
  );
  await screen.findByText('No requests yet');

  expect(scheduler.isScheduled()).toBe(true);
  const token = await tokenStore.read();
  expect(token).toEqual(expect.any(String));
  expect([...stored.values()].join()).toContain('Nikos P.');
  expect([...stored.values()].join()).not.toContain(token);

  // A phone refuses some things that a browser draws, such as text outside a Text.
  const [{id, hallId, hostId}] = feed.items;
  const ids: Record<string, string> = {
    Hall: hallId,
    SuggestCorrection: hallId,
    Player: hostId,
    ReportPlayer: hostId,
  };
  const drawn = () =>
    waitFor(() =>
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
    );
  await press('button', 'Back');
  for (const tab of [/^Matches/, 'Venues', 'Profile']) {
    await press('tab', tab);
    await drawn();
  }
  for (const route of stackRoutes.filter(other => other !== 'Scan')) {
    const params = {id: ids[route] ?? id, token: 'unknown', code: 'unknown'};
    await act(() => root.reset({routes: [{name: route, params}]}));
    await drawn();
  }

  await act(() => root.reset({routes: [{name: 'Settings'}]}));
  expect(setTheme).toHaveBeenLastCalledWith('auto');
  await press('radio', 'Light');
  expect(setTheme).toHaveBeenLastCalledWith('light');

  // The store takes the server's address as it loads, so it cannot be imported above.
  const {store} = jest.requireActual<typeof import('data/store')>('data/store');
  const game = newGame({
    ownerId: hostId,
    rival: {id, name: 'Eleni'},
    hallId,
    terms: usualChoice('3cushion'),
  });
  await act(() => {
    store.dispatch(keptGames.actions.opened(game));
    root.reset({routes: [{name: 'Scoreboard', params: {id: game.id}}]});
  });
  await press('button', /^Nikos: 0 of 30/);
  await press('button', 'Type run');
  await press('button', '7');
  await press('button', 'Enter run');
  await screen.findByRole('button', {name: /^Nikos: 7 of 30/});
  expect(phone.ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(stored.get('persist:steka.games')).toMatch(/points\W+7/),
  );

  // A real server answers when it likes, which React's test mode remarks on.
  expect(
    errors.mock.calls.filter(([text]) => !/not wrapped in act/.test(text)),
  ).toEqual([]);
});
