import type {SerializedError} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {appApi, refusalMessage, type Page, type Refusal} from '@steka/core';
import {useEffect, useMemo, useState} from 'react';
import {api} from './api';
import type {Answer, Call, Input, Item, PagedName, ReadName} from './endpoints';
import {useAppSelector} from './hooks';
import {directoryReads} from './refreshes';
import {localeOf} from './settings';
import {isSaved, savedKey} from './state';

const directoryFreshSeconds = 600;

interface ReadOptions {
  skip?: boolean;
}

/** Spreads into StateView and PagedList. */
export interface Loading {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Why the last fetch failed, in the reader's language. What was fetched before is still given. */
  error: string | undefined;
  refusal: Refusal | undefined;
  onRetry: () => void;
  onRefresh: () => Promise<unknown>;
}

export interface Read<Data> extends Loading {
  data: Data | undefined;
}

export interface Pages<Entry> extends Loading {
  items: Entry[];
  /** Absent on the last page. */
  onMore: (() => void) | undefined;
  loadingMore: boolean;
  /** The items are all that the server has. */
  complete: boolean;
}

interface Query {
  error?: Refusal | SerializedError;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

function useSkipped(name: ReadName, {skip}: ReadOptions): boolean {
  const guest = useAppSelector(state => state.token === null);
  return Boolean(skip) || (guest && appApi[name].access !== 'anyone');
}

function useSaved(name: ReadName, input: Call['input']): unknown {
  const key = isSaved(name, input) ? savedKey(name, input) : null;
  return useAppSelector(
    state => state.saved.find(entry => entry.key === key)?.answer,
  );
}

/** What is cached stays on show through a failure, unless the server says that it is gone. */
function useShown<Data>(
  query: Query,
  cached: Data | undefined,
  skipped: boolean,
): Read<Data> {
  const locale = useAppSelector(localeOf);
  const [retrying, setRetrying] = useState(false);
  const failure = skipped ? undefined : (query.error as Refusal | undefined);
  const data = skipped || failure?.code === 'notFound' ? undefined : cached;
  // A timeout stays on show through a refetch that the player did not ask for, or the spinner would go on twice as long.
  const stays = failure?.code === 'timedOut' && !retrying;
  const refusal = query.isFetching && !stays ? undefined : failure;
  async function refetch(): Promise<void> {
    if (!skipped) {
      setRetrying(true);
      await query.refetch();
      setRetrying(false);
    }
  }

  return {
    data,
    loading: !skipped && data === undefined && !refusal,
    error: refusal && refusalMessage(refusal, locale),
    refusal,
    onRetry: refetch,
    onRefresh: refetch,
  };
}

/** Reads one answer of the API. A read that needs sign-in is skipped for a guest. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): Read<Answer<Name>> {
  const skipped = useSkipped(name, options);
  const query = api.useReadQuery(skipped ? skipToken : {name, input}, {
    refetchOnMountOrArgChange: directoryReads.includes(name)
      ? directoryFreshSeconds
      : true,
  });
  const saved = useSaved(name, input);
  const cached = (query.currentData ?? saved) as Answer<Name> | undefined;
  return useShown(query, cached, skipped);
}

/** Reads a list page by page: as it is scrolled or, with `all`, to its end at once. */
export function usePages<Name extends PagedName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions & {all?: boolean} = {},
): Pages<Item<Name>> {
  const skipped = useSkipped(name, options);
  const query = api.usePagesInfiniteQuery(skipped ? skipToken : {name, input}, {
    refetchOnMountOrArgChange: true,
  });
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  const wantsMore = options.all && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) {
      fetchNextPage();
    }
  }, [wantsMore, fetchNextPage, query.currentData]);
  const saved = useSaved(name, input) as Page<unknown> | undefined;
  const pages = query.currentData?.pages;
  const cached = useMemo(
    () => pages?.flatMap(page => page.items) ?? saved?.items,
    [pages, saved],
  );
  const {data, ...shown} = useShown(query, cached, skipped);
  return {
    ...shown,
    items: useMemo(() => (data ?? []) as Item<Name>[], [data]),
    loadingMore: query.isFetchingNextPage,
    onMore: hasNextPage ? fetchNextPage : undefined,
    complete: pages !== undefined && !hasNextPage,
  };
}
