import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {storage} from 'services/storage';
import {spreadAnswers} from './answers';
import {api} from './api';
import {listeners} from './listeners';
import {followSession, restoreSession} from './session';
import {account, connection, justTapped, saved, settings, token} from './state';

const reducer = combineSlices(
  api,
  settings,
  token,
  account,
  connection,
  justTapped,
  saved,
);

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result> = ThunkAction<
  Result,
  AppState,
  unknown,
  UnknownAction
>;

/** Raise it when the shape of a persisted slice changes: what another version stored is dropped. */
const version = 1;

export const store = configureStore({
  reducer: persistReducer<AppState>(
    {
      key: 'steka',
      version,
      storage,
      whitelist: [settings.name, account.name, saved.name],
      timeout: 0,
      migrate: async stored =>
        stored?._persist.version === version ? stored : undefined,
    },
    reducer,
  ),
  middleware: defaults =>
    defaults({serializableCheck: false, immutableCheck: false})
      .prepend(listeners.middleware, spreadAnswers)
      .concat(api.middleware),
});

export type AppDispatch = typeof store.dispatch;

followSession();

/** Settles once what was stored on the device is back in the store. */
export const storeReady: Promise<void> = new Promise<void>(resolve => {
  persistStore(store, null, resolve);
}).then(() => store.dispatch(restoreSession));
