import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {
  api,
  apiBase,
  errorBody,
  refusalStatus,
  toHttpRequest,
  type AnswerOf,
  type Api,
  type InputOf,
  type Page,
  type Refusal,
} from '@steka/core';
import axios, {type AxiosError} from 'axios';
import {preferences, type Preferences} from './preferences.ts';

export type Name = keyof Api;
export type Input<N extends Name> = InputOf<Api[N]>;
export type Answer<N extends Name> = AnswerOf<Api[N]>;
export type ReadName = {
  [N in Name]: Api[N]['method'] extends 'GET' ? N : never;
}[Name];
export type WriteName = Exclude<Name, ReadName>;

interface Call {
  name: Name;
  input: object;
}

/** Long enough for the import of a large hall file. */
const timeout = 60_000;

const request: BaseQueryFn<Call, unknown, Refusal> = async (
  {name, input},
  {getState, dispatch},
) => {
  const {token, locale} = (getState() as {preferences: Preferences})
    .preferences;
  try {
    const {data} = await axios.request({
      ...toHttpRequest(api[name], input),
      baseURL: apiBase,
      timeout,
      headers: {
        'Accept-Language': locale,
        Authorization: token && `Bearer ${token}`,
      },
    });
    return {data: data || {}};
  } catch (failure) {
    const refusal = errorBody.safeParse((failure as AxiosError).response?.data)
      .data ?? {code: 'unavailable'};
    if (refusal.code === 'signInNeeded' && token) {
      dispatch(preferences.actions.chosen({token: null}));
    }
    return {error: refusal};
  }
};

/** Three generic endpoints carry all of core's API table. A write, or a lost race, makes every read stale. */
export const server = createApi({
  baseQuery: request,
  tagTypes: ['read'],
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    read: build.query<unknown, Call>({
      query: call => call,
      providesTags: ['read'],
    }),
    pages: build.infiniteQuery<Page<unknown>, Call, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      query: ({queryArg, pageParam}) => ({
        ...queryArg,
        input: {...queryArg.input, cursor: pageParam || undefined},
      }),
      providesTags: ['read'],
    }),
    write: build.mutation<unknown, Call>({
      query: call => call,
      invalidatesTags: (_, refusal) =>
        !refusal || refusalStatus(refusal.code) === 409 ? ['read'] : [],
    }),
  }),
});
