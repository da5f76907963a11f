import {refusalMessage, type Page, type Refusal} from '@steka/core';
import {
  server,
  type Answer,
  type Input,
  type ReadName,
  type WriteName,
} from './server.ts';
import {usePreferences} from './store.ts';

/** Puts a refusal into the reader's language. */
export function useRefusalText(refusal: unknown): string | undefined {
  const {locale} = usePreferences();
  return refusal ? refusalMessage(refusal as Refusal, locale) : undefined;
}

export interface Read<Data> {
  /** Undefined until the first answer. */
  data: Data | undefined;
  error: string | undefined;
  refetch: () => void;
}

export function useRead<N extends ReadName>(
  name: N,
  input: Input<N>,
  options?: {skip?: boolean; pollingInterval?: number},
): Read<Answer<N>> {
  const query = server.useReadQuery({name, input}, options);
  return {
    data: query.currentData as Answer<N> | undefined,
    error: useRefusalText(query.error),
    refetch: query.refetch,
  };
}

export interface Pages<Item> extends Read<Item[]> {
  /** Undefined on the last page. */
  loadMore: (() => void) | undefined;
  busy: boolean;
}

type ItemOf<N extends ReadName> =
  Answer<N> extends Page<infer Item> ? Item : never;

export function usePages<N extends ReadName>(
  name: N,
  input: Input<N>,
): Pages<ItemOf<N>> {
  const query = server.usePagesInfiniteQuery({name, input});
  return {
    data: query.currentData?.pages.flatMap(page => page.items as ItemOf<N>[]),
    error: useRefusalText(query.error),
    refetch: query.refetch,
    loadMore: query.hasNextPage ? () => query.fetchNextPage() : undefined,
    busy: query.isFetching,
  };
}

export interface Write<N extends WriteName> {
  /** Never throws. After a success every read on the page is fetched again. */
  run: (input: Input<N>) => Promise<{data?: Answer<N>; error?: Refusal}>;
  busy: boolean;
  error: string | undefined;
}

export function useWrite<N extends WriteName>(name: N): Write<N> {
  const [send, {isLoading, error}] = server.useWriteMutation();
  return {
    run: async input =>
      (await send({name, input})) as {data?: Answer<N>; error?: Refusal},
    busy: isLoading,
    error: useRefusalText(error),
  };
}
