import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {createMigrate, persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {storage} from 'services/storage';
import {spreadAnswers} from './answers';
import {api} from './api';
import {listeners} from './listeners';
import {migrations, storedVersion} from './migrations';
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

export const store = configureStore({
  reducer: persistReducer<AppState>(
    {
      key: 'steka',
      version: storedVersion,
      storage,
      whitelist: [settings.name, account.name, saved.name],
      timeout: 0,
      migrate: createMigrate(migrations),
      stateReconciler: autoMergeLevel2,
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
