import type { Page } from '@keel/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';

export type InfiniteListResult<Item> = UseInfiniteQueryResult<Item[]>;

interface InfiniteListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
}

/**
 * An infinite query over a paged endpoint. Its `data` holds the items of all loaded pages, and
 * keeps them while a new `queryKey` loads.
 */
export function useInfiniteList<Item>({
  fetchPage,
  ...options
}: InfiniteListOptions<Item>): InfiniteListResult<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

/** Applies a change that the server has accepted to the lists under `queryKey`, then refetches. */
export function updateInfiniteLists<Item>(
  queryKey: QueryKey,
  transform: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>({ queryKey }, (data) => {
    if (!data) return data;
    const pages = data.pages.map((page) => ({ ...page, items: transform(page.items) }));
    return { ...data, pages };
  });
  void queryClient.invalidateQueries({ queryKey });
}
