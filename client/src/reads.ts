// RTK Query decides when to fetch. What comes back goes into the cache, not into RTK Query's own entries.
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Page, Refusal} from '@steka/core';
import {forgotten, moreAnswered, notFound} from './cache.ts';
import {keyOf, type Call, type ReadName} from './calls.ts';
import type {ClientState, Dispatch, KeptAnswer, Thunk} from './state.ts';
import {thisMoment} from './moments.ts';
import {readAnswered, request, type Answered} from './request.ts';
import {isSaved} from './saving.ts';

const keptFor =
  (call: Call): Thunk<KeptAnswer | undefined> =>
  (_, getState) =>
    getState().cache.answers[keyOf(call)];

const nextOf = (answer: unknown): string | null | undefined =>
  (answer as Partial<Page<unknown>> | undefined)?.next;

const pageAt = (call: Call, cursor: string): Call => ({
  ...call,
  input: {...call.input, cursor},
});

/** An answer never overwrites one that was asked for after it. */
export const takeRead =
  (answered: Answered): Thunk<void> =>
  dispatch => {
    if (answered.askedAt > (dispatch(keptFor(answered.call))?.askedAt ?? 0)) {
      dispatch(readAnswered(answered));
    }
  };

/** A list is fetched as far as it had been scrolled, and shown only then, so that it does not jump. */
const fetchRead =
  (call: Call): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    const askedAt = thisMoment();
    let {data: answer, error} = await dispatch(request(call));
    let pages = 1;
    while (nextOf(answer) && pages < (dispatch(keptFor(call))?.pages ?? 0)) {
      const {items, next} = answer as Page<unknown>;
      const more = await dispatch(request(pageAt(call, next ?? '')));
      const page = more.data as Page<unknown> | undefined;
      answer = page && {...page, items: [...items, ...page.items]};
      error = more.error;
      pages++;
    }
    if (getState().session.token !== token) {
      // One player's answer must not land in another's cache.
      return dispatch(fetchRead(call));
    }
    if (!error) {
      dispatch(takeRead({call, answer, askedAt, pages}));
    } else if (error.code === 'notFound') {
      dispatch(notFound({call, askedAt}));
    }
    return error;
  };

export const fetchMore =
  (call: Call): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const cursor = nextOf(dispatch(keptFor(call))?.answer);
    if (!cursor) {
      return undefined;
    }
    const {token} = getState().session;
    const askedAt = thisMoment();
    const more = pageAt(call, cursor);
    const {data: answer, error} = await dispatch(request(more));
    if (!error && getState().session.token === token) {
      dispatch(moreAnswered({call: more, answer, askedAt}));
    }
    return error;
  };

export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Refusal>(),
  tagTypes: ['read', 'directory'],
  keepUnusedDataFor: 300,
  // Otherwise one slow read would hold up every other. One that is under way is fetched again when it ends.
  invalidationBehavior: 'immediately',
  endpoints: build => ({
    read: build.query<null, Call<ReadName>>({
      async queryFn(call, {dispatch}) {
        const error = await (dispatch as Dispatch)(fetchRead(call));
        return error ? {error} : {data: null};
      },
      providesTags: (_answer, _error, {name}) => [
        {type: isDirectory(name) ? 'directory' : 'read', id: name},
      ],
      async onCacheEntryAdded(call, {cacheEntryRemoved, dispatch}) {
        await cacheEntryRemoved;
        if (!isSaved(call)) {
          dispatch(forgotten(call));
        }
      },
    }),
  }),
});

const queriesIn = (state: ClientState) =>
  Object.values(state.reads.queries).flatMap(query => query ?? []);

/** Whether every read left within the last so many milliseconds. */
export const askedWithin = (ms: number, state: ClientState): boolean =>
  queriesIn(state).every(
    ({startedTimeStamp = 0}) => Math.abs(Date.now() - startedTimeStamp) < ms,
  );

export const timedOutReads = (state: ClientState): ReadName[] =>
  queriesIn(state).flatMap(({status, error, originalArgs}) =>
    status === 'rejected' && (error as Refusal).code === 'timedOut'
      ? (originalArgs as Call<ReadName>).name
      : [],
  );

/** For a client with no socket, where what was fetched earlier may be stale without anyone saying so. */
export function forgetUnshownAnswers(): void {
  reads.enhanceEndpoints({endpoints: {read: {keepUnusedDataFor: 0}}});
}

/** The directory is large and changes rarely, and the server says when it does. */
export function isDirectory(name: ReadName): boolean {
  return name === 'cities' || name === 'halls';
}

/** Fetches these reads again where a screen shows them. `all` leaves out the directory. */
export function refetch(
  names: ReadName[] | 'all',
): ReturnType<typeof reads.util.invalidateTags> {
  return reads.util.invalidateTags(
    names === 'all'
      ? ['read']
      : names.map(id => ({type: isDirectory(id) ? 'directory' : 'read', id})),
  );
}

export const refetchEverything = reads.util.invalidateTags([
  'read',
  'directory',
]);
