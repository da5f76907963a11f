// RTK Query decides when to fetch. What comes back goes into the cache, not into RTK Query's own entries.
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Page, Refusal} from '@steka/core';
import {forgotten, moreAnswered, notFound} from './cache.ts';
import {keyOf, type Call, type Outcome, type ReadName} from './calls.ts';
import type {Dispatch, Thunk} from './state.ts';
import {thisMoment} from './moments.ts';
import {readAnswered, request} from './request.ts';
import {isSaved} from './saving.ts';

type MaybePage = Partial<Page<unknown>> | undefined;

const keptPage =
  (call: Call): Thunk<MaybePage> =>
  (_, getState) =>
    getState().cache.answers[keyOf(call)]?.answer as MaybePage;

const pageAt = (call: Call, cursor: string): Call => ({
  ...call,
  input: {...call.input, cursor},
});

/** A list is fetched as far as it had been scrolled, and shown only then, so that it does not jump. */
const fetchAsFar =
  (call: Call): Thunk<Promise<Outcome>> =>
  async dispatch => {
    const outcome = await dispatch(request(call));
    let page = outcome.data as MaybePage;
    while (
      page?.next &&
      page.items &&
      page.items.length < (dispatch(keptPage(call))?.items?.length ?? 0)
    ) {
      const more = await dispatch(request(pageAt(call, page.next)));
      if (more.error) {
        return more;
      }
      const {items, next} = more.data as Page<unknown>;
      page = {...page, items: [...page.items, ...items], next};
    }
    return page ? {data: page} : outcome;
  };

const fetchRead =
  (call: Call): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    const askedAt = thisMoment();
    const {data: answer, error} = await dispatch(fetchAsFar(call));
    if (getState().session.token !== token) {
      // One player's answer must not land in another's cache.
      return dispatch(fetchRead(call));
    }
    if (!error) {
      dispatch(readAnswered({call, answer, askedAt}));
    } else if (error.code === 'notFound') {
      dispatch(notFound({call, askedAt}));
    }
    return error;
  };

export const fetchMore =
  (call: Call): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const cursor = dispatch(keptPage(call))?.next;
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
