import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { EndpointName, Home, Page } from '@wlc/domain';
import { useEffect, useMemo, useRef } from 'react';
import { call, type Arguments, type Reply } from '../services/api/call.ts';
import { cachedHome } from '../services/cache/home.ts';
import {
  hasEarlierPages,
  keyFor,
  queryClient,
  type ItemOf,
  type ListName,
} from '../services/cache/queryClient.ts';
import { isForbiddenOrNotFound } from '../services/failures.ts';

// These hooks refetch whenever their screen comes into focus, and rest while it is covered.

export interface Loaded<Data> {
  /** Cached data stays through a failure, unless that is a 403 or 404. */
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export interface Paged<Item> extends Loaded<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface Options {
  enabled?: boolean;
  everyMs?: number;
}

export function useRecord<Name extends EndpointName>(
  name: Name,
  args?: Arguments<Name>,
  { enabled, everyMs }: Options = {},
): Loaded<Reply<Name>> & { updatedAt: number } {
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: keyFor(name, args),
    queryFn: () => call(name, args),
    subscribed: useIsFocused(),
    refetchInterval: everyMs,
    enabled,
  });
  return {
    data: isForbiddenOrNotFound(error) ? undefined : data,
    error,
    refetch,
    updatedAt: dataUpdatedAt,
  };
}

/** Acts on each new reply, and not on the cached one that the screen opened with. */
export function useWhenFetched<Data>(
  data: Data | undefined,
  updatedAt: number,
  act: (data: Data) => void,
): void {
  const handled = useRef(updatedAt);
  useEffect(() => {
    if (data !== undefined && updatedAt !== handled.current) {
      handled.current = updatedAt;
      act(data);
    }
  });
}

type AnyPage = Page<{ id: string } | { userId: string }> & { previousCursor?: string | null };

export interface Pages<Name extends ListName> extends Paged<ItemOf<Name>> {
  firstPage: Reply<Name> | undefined;
  updatedAt: number;
  /** Null at the top of the list. */
  loadEarlier: (() => unknown) | null;
}

// A poll refetches every page that is loaded, so a long list is polled less often.
const PAGES_PER_POLL = 3;

export function usePages<Name extends ListName>(
  name: Name,
  args: Arguments<Name> = {},
  { enabled, everyMs, laterPages }: Options & { laterPages?: { limit: number } } = {},
): Pages<Name> {
  const queryKey = keyFor(name, args);
  const listId = hashKey(queryKey);
  // A list that was paged upwards would otherwise open there the next time, not at its own start.
  useEffect(
    () => () =>
      queryClient.removeQueries({
        predicate: ({ queryHash, state }) => queryHash === listId && hasEarlierPages(state.data),
      }),
    [listId],
  );
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      call(name, {
        ...args,
        query: { ...args.query, ...(pageParam && { cursor: pageParam, ...laterPages }) },
      } as Arguments<Name>) as Promise<AnyPage>,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    getPreviousPageParam: page => page.previousCursor,
    subscribed: isFocused,
    refetchInterval: ({ state }) =>
      everyMs !== undefined &&
      everyMs * Math.ceil((state.data?.pages.length ?? 1) / PAGES_PER_POLL),
    enabled,
  });
  const pages = isForbiddenOrNotFound(query.error) ? undefined : query.data?.pages;
  // The server sends an empty page, and a cursor, after passing over many blocked or hidden rows.
  const endsOnEmptyPage = query.hasNextPage && pages?.at(-1)?.items.length === 0;
  useEffect(() => {
    if (endsOnEmptyPage && isFocused && enabled !== false && !query.isFetching && !query.error) {
      void query.fetchNextPage();
    }
  });
  const data = useMemo(() => {
    const items = pages?.flatMap(page => page.items);
    // A row that moved between two page loads would otherwise show twice.
    return (
      items && [
        ...new Map(items.map(item => ['id' in item ? item.id : item.userId, item])).values(),
      ]
    );
  }, [pages]);
  return {
    data: endsOnEmptyPage && data?.length === 0 ? undefined : (data as ItemOf<Name>[] | undefined),
    firstPage: pages?.[0] as Reply<Name> | undefined,
    updatedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()),
    loadEarlier: query.hasPreviousPage ? query.fetchPreviousPage : null,
  };
}

/** While a list cannot be fetched, adds what a newer copy of Home says that I have joined. */
export function withItemsFromHome<Item extends { id: string }>(
  list: Paged<Item> & { updatedAt: number },
  itemsOf: (home: Home) => Item[],
): Paged<Item> {
  const { home, updatedAt } = cachedHome();
  const joined = list.error && home && updatedAt > list.updatedAt ? itemsOf(home) : [];
  const byId = new Map([...(list.data ?? []), ...joined].map(item => [item.id, item]));
  return joined.length === 0 ? list : { ...list, data: [...byId.values()] };
}

/** For a list that must be whole to be sorted or summed. */
export function useAllPages<Name extends ListName>(name: Name, args: Arguments<Name>): Pages<Name> {
  const pages = usePages(name, args);
  useEffect(() => (pages.error ? undefined : pages.loadMore()));
  return pages;
}
