import {createApi} from '@reduxjs/toolkit/query/react';
import {refusalStatus, type Page, type Refusal} from '@steka/core';
import type {Call, PagedName, ReadName, WriteName} from './endpoints';
import {allReads, staleAfter} from './refreshes';
import {request} from './request';

const keepUnusedSeconds = 600;

/** A lost race or a vanished row shows that the screen is stale, just as a success does. */
function tagsAfter(name: WriteName, refusal?: Refusal): ReadName[] {
  if (!refusal) {
    return staleAfter[name];
  }
  return !refusal.field && [404, 409].includes(refusalStatus(refusal.code))
    ? [...staleAfter[name], 'match']
    : [];
}

/** Three generic endpoints carry the whole of core's API table; each read is tagged with its own name. */
export const api = createApi({
  baseQuery: request,
  tagTypes: allReads,
  keepUnusedDataFor: keepUnusedSeconds,
  endpoints: build => ({
    read: build.query<unknown, Call<ReadName>>({
      query: call => call,
      providesTags: (_answer, _error, {name, input}) => [
        {type: name, id: input.id as string | undefined},
      ],
    }),
    pages: build.infiniteQuery<Page<unknown>, Call<PagedName>, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      query: ({queryArg: {name, input}, pageParam}) => ({
        name,
        input: {...input, cursor: pageParam || undefined},
      }),
      providesTags: (_answer, _error, {name}) => [name],
    }),
    write: build.mutation<unknown, Call<WriteName>>({
      query: call => call,
      invalidatesTags: (_answer, refusal, {name}) => tagsAfter(name, refusal),
    }),
  }),
});
