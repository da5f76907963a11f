import {createSelector} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import type {Page, Refusal} from '@steka/core';
import equal from 'fast-deep-equal';
import {useEffect, useMemo, useState} from 'react';
import {
  keyOf,
  type Answer,
  type Call,
  type Input,
  type Item,
  type PagedName,
  type ReadName,
} from './calls.ts';
import type {ClientState} from './state.ts';
import {fetchMore, isDirectory, reads} from './reads.ts';
import {endpointOf} from './request.ts';
import {shownFor} from './shown.ts';
import {
  useClientDispatch,
  useClientSelector,
  useHost,
  useRefusalText,
} from './useClient.ts';

const directoryFreshSeconds = 600;
const noItems: never[] = [];

interface ReadOptions {
  skip?: boolean;
  pollingInterval?: number;
}

export interface Loading {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Why the last fetch failed, in the reader's language. What was fetched before is still given. */
  error: string | undefined;
  refusal: Refusal | undefined;
  /** What is shown may be about to change. */
  fetching?: boolean;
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

function useShown(call: Call | null): unknown {
  const key = call && keyOf(call);
  const select = useMemo(
    () =>
      createSelector(
        (state: ClientState) => state.cache,
        (state: ClientState) => state.connection,
        (cache, connection) =>
          call ? shownFor(call, cache, connection) : undefined,
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [key],
  );
  return useClientSelector(select, equal);
}

/** Reads one answer of the API. A read that needs sign-in is skipped for a guest. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name>,
  {skip, pollingInterval}: ReadOptions = {},
): Read<Answer<Name>> {
  const textOf = useRefusalText();
  const {access} = endpointOf(useHost(), name);
  const guest = useClientSelector(state => state.session.token === null);
  const call = skip || (guest && access !== 'anyone') ? null : {name, input};
  const query = reads.useReadQuery(call ?? skipToken, {
    refetchOnMountOrArgChange: isDirectory(name) ? directoryFreshSeconds : true,
    pollingInterval,
  });
  const data = useShown(call) as Answer<Name> | undefined;
  const [retrying, setRetrying] = useState(false);

  // It was there, and an event has taken it out of sight.
  const gone = query.isSuccess && data === undefined;
  const failure: Refusal | undefined = gone
    ? {code: 'notFound'}
    : (query.error as Refusal | undefined);
  // A timeout stays on show through a refetch that the player did not ask for, or the spinner would go on twice as long.
  const stays = failure?.code === 'timedOut' && !retrying;
  const refusal = !call || (query.isFetching && !stays) ? undefined : failure;
  async function refetch(): Promise<void> {
    if (call) {
      setRetrying(true);
      await query.refetch();
      setRetrying(false);
    }
  }

  return {
    data,
    loading: call !== null && data === undefined && !refusal,
    error: refusal && textOf(refusal),
    refusal,
    fetching: query.isFetching,
    onRetry: refetch,
    onRefresh: refetch,
  };
}

/** Reads a list page by page: as it is scrolled or, with `all`, to its end at once. */
export function usePages<Name extends PagedName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions & {all?: boolean} = {},
): Pages<Item<Name>> {
  const dispatch = useClientDispatch();
  const textOf = useRefusalText();
  const call = {name, input};
  const {data, ...loading} = useRead(name, input, options);
  const page = data as Page<Item<Name>> | undefined;
  const askedAt = useClientSelector(
    state => state.cache.answers[keyOf(call)]?.askedAt,
  );
  const [more, setMore] = useState<{at: string; failure?: Refusal}>();
  // A page that failed is tried again once the list has been fetched afresh.
  const at = [keyOf(call), page?.next, askedAt].join();
  const tried = more?.at === at ? more : undefined;
  const loadingMore = tried !== undefined && !tried.failure;

  async function onMore(): Promise<void> {
    if (!loadingMore) {
      setMore({at});
      const failure = await dispatch(fetchMore(call));
      setMore(failure && {at, failure});
    }
  }
  const wantsMore = (options.all || more?.failure) && page?.next && !tried;
  useEffect(() => {
    if (wantsMore) {
      onMore();
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [wantsMore, at]);

  const refusal = loading.refusal ?? tried?.failure;
  // A list that is known to be empty says so, even where it could not be fetched again.
  const empty = page?.items.length === 0;
  return {
    ...loading,
    refusal,
    error: refusal && !empty ? textOf(refusal) : undefined,
    onRetry: tried?.failure ? onMore : loading.onRetry,
    items: page?.items ?? noItems,
    loadingMore,
    onMore: page?.next ? onMore : undefined,
    complete: Boolean(askedAt) && page?.next === null,
  };
}
