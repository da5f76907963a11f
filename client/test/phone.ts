import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {api} from '@steka/core';
import {
  clientMiddleware,
  clientReducers,
  goLive,
  restoreCache,
  saveCache,
  saveWrites,
  type Call,
  type ReadName,
} from '../src/index.ts';
import {reads} from '../src/reads.ts';
import {shownFor} from '../src/shown.ts';

/** A client as the app sets it up, without screens. `stored` is what `stop` gave. */
export function startPhone(
  serverUrl: string,
  token: string | null,
  stored = '{"cache": []}',
) {
  const host = {serverUrl, endpoints: api, timeout: 0, localeOf: () => 'en'};
  const {cache, writes} = JSON.parse(stored);
  const store = configureStore({
    reducer: clientReducers,
    preloadedState: {
      session: {token},
      cache: restoreCache(cache, api),
      writes,
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: host},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(clientMiddleware),
    enhancers: defaults => defaults({autoBatch: false}),
  });
  const live = store.dispatch(goLive);
  return {
    ...store,
    open: (call: Call<ReadName>) =>
      store.dispatch(reads.endpoints.read.initiate(call, {forceRefetch: true})),
    shown: (call: Call) =>
      shownFor(call, store.getState().cache, store.getState().connection),
    stop() {
      live.stop();
      return JSON.stringify({
        cache: saveCache(store.getState().cache, () => false),
        writes: saveWrites(store.getState().writes),
      });
    },
  };
}
