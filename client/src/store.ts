import {cacheReducer} from './cache.ts';
import {reads} from './reads.ts';
import {connection, session} from './session.ts';
import {refetchWhatIsStale} from './staleness.ts';
import {writes} from './writes.ts';

/** For the store of the app or the console, whose thunks take a `Host` as their extra argument. */
export const clientReducers = {
  session: session.reducer,
  connection: connection.reducer,
  writes: writes.reducer,
  reads: reads.reducer,
  cache: cacheReducer,
};

export const clientMiddleware = [reads.middleware, refetchWhatIsStale] as const;
