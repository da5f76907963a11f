import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  clientMiddleware,
  clientReducers,
  restoreCache,
  saveCache,
  saveWrites,
  type Cache,
  type Call,
  type Host,
  type SavedAnswer,
} from '@steka/client';
import {appApi} from '@steka/core';
import {
  createMigrate,
  createTransform,
  FLUSH,
  persistReducer,
  persistStore,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {storage} from 'services/storage';
import {feedChoices} from './feedChoices';
import {keptGames} from './keptGames/slice';
import {listen, listeners} from './listeners';
import {migrations, storedVersion} from './migrations';
import {server} from './server';
import {followSession, restoreSession} from './session';
import {localeOf} from './settings';
import {account, cityOnShow, pushes, settings} from './state';

const reducer = combineSlices(
  clientReducers,
  settings,
  account,
  pushes,
  feedChoices,
  {
    // Under a key of its own, so that saving a tap does not mean writing out the offline copy.
    keptGames: persistReducer(
      {key: 'steka.games', storage, timeout: 0},
      keptGames.reducer,
    ),
  },
);

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result> = ThunkAction<
  Result,
  AppState,
  Host,
  UnknownAction
>;

const host: Host = {
  ...server,
  localeOf,
};

/** What the app opens on: the feeds of the home city and of the chosen one, and the player's own card and upcoming matches. */
function isOpenedOn({name, input}: Call, state: AppState): boolean {
  if (name === 'player') {
    return input.id === state.account.me?.id;
  }
  const cities = [
    state.account.me?.cityId,
    cityOnShow(state.account) ?? undefined,
  ];
  const {cityId, discipline, section, ...narrowing} = input;
  const whole = Object.values(narrowing).every(term => term === undefined);
  return name === 'feed'
    ? whole && Boolean(discipline) && cities.some(id => id === cityId)
    : section === 'upcoming';
}

const savedCache = createTransform<Cache, SavedAnswer[], AppState>(
  (cache, _, state) => saveCache(cache, call => isOpenedOn(call, state)),
  saved => restoreCache(saved, appApi),
  {whitelist: ['cache']},
);

const savedWrites = createTransform(saveWrites, null, {whitelist: ['writes']});

function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

export const store = configureStore({
  reducer: persistReducer<AppState>(
    {
      key: 'steka',
      version: storedVersion,
      storage,
      whitelist: [settings.name, account.name, 'cache', 'writes'],
      transforms: [savedCache, savedWrites],
      timeout: 0,
      migrate: createMigrate(migrations),
      stateReconciler: autoMergeLevel2,
    },
    reducer,
  ),
  middleware: defaults =>
    defaults({
      serializableCheck: false,
      immutableCheck: false,
      thunk: {extraArgument: host},
    })
      .prepend(listeners.middleware)
      .concat(clientMiddleware),
  enhancers: defaults =>
    defaults({autoBatch: {type: 'callback', queueNotification: afterPaint}}),
});

export type AppDispatch = typeof store.dispatch;

// The store is saved a moment after it changes, in which a crash or a reload would lose a tap on the scoreboard,
// or all knowledge of a post that is on its way.
listen({
  predicate: (_, now, before) =>
    now.keptGames.games !== before.keptGames.games ||
    now.writes.unseen !== before.writes.unseen,
  effect({meta}) {
    store.dispatch({type: FLUSH, result() {}, meta});
  },
});

/** Settles once what was stored on the device is back in the store. */
export const storeReady: Promise<void> = new Promise<void>(resolve => {
  followSession(persistStore(store, null, resolve).flush);
}).then(() => store.dispatch(restoreSession));
