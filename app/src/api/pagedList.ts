import type { Page } from '@keel/core';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';

type ListPage = Page<{ id: string }>;
type Item<TPage extends ListPage> = TPage['items'][number];

type PagedData<TPage> = InfiniteData<TPage, string | null>;

/**
 * A newest-first list. Unlike an infinite query, which requests every loaded page again, a refetch
 * requests the first page and joins it to the cached older items.
 */
export interface PagedList<TPage extends ListPage> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal?: AbortSignal): Promise<TPage>;
  /** Omitted when the pages do not share one order. A refetch then drops the older pages. */
  getSortKey?(item: Item<TPage>): string;
}

/** The part of an infinite query's result that lists use. */
export interface PagedQuery<TPage extends ListPage> extends Pick<
  UseQueryResult<PagedData<TPage>>,
  'data' | 'fetchStatus' | 'refetch'
> {
  /** The items of all loaded pages. */
  items: Item<TPage>[];
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): void;
}

export function getPagedData<TPage extends ListPage>(
  list: PagedList<TPage>,
): PagedData<TPage> | undefined {
  return queryClient.getQueryData(list.queryKey);
}

/** Replaces the cached pages. A fetch in flight restarts, since its response may predate them. */
export function setPages<TPage extends ListPage>(list: PagedList<TPage>, pages: TPage[]): void {
  const { queryKey } = list;
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, createPagedData(pages), { updatedAt: state?.dataUpdatedAt });
  if (state?.fetchStatus === 'fetching') {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
  } else if (state?.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** Applies `transform` to the items of each cached page. */
export function updateItems<TPage extends ListPage>(
  list: PagedList<TPage>,
  transform: (items: Item<TPage>[], pageIndex: number) => Item<TPage>[],
): void {
  const pages = getPagedData(list)?.pages;
  if (!pages) return;
  setPages(
    list,
    pages.map((page, pageIndex) => ({ ...page, items: transform(page.items, pageIndex) })),
  );
}

/** Returns the items of all cached pages. */
export function getCachedItems<TPage extends ListPage>(list: PagedList<TPage>): Item<TPage>[] {
  return flattenPages(getPagedData(list));
}

export function removeItems<TPage extends ListPage>(
  list: PagedList<TPage>,
  shouldRemove: (item: Item<TPage>) => boolean,
): void {
  updateItems(list, (items) => items.filter((item) => !shouldRemove(item)));
}

/** Merges `changes` into the cached item that has the same id. */
export function updateItem<TPage extends ListPage>(
  list: PagedList<TPage>,
  changes: { id: string } & Partial<Item<TPage>>,
): void {
  updateItems(list, (items) =>
    items.map((item) => (item.id === changes.id ? { ...item, ...changes } : item)),
  );
}

export function usePagedList<TPage extends ListPage>(
  list: PagedList<TPage>,
  options?: Pick<UseQueryOptions<PagedData<TPage>>, 'enabled' | 'gcTime' | 'placeholderData'>,
): PagedQuery<TPage> {
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: list.queryKey,
    async queryFn({ signal }) {
      const firstPage = await list.fetchPage(undefined, signal);
      return createPagedData([firstPage, ...selectOlderPages(list, firstPage)]);
    },
    ...options,
  });
  const nextPage = useMutation({ mutationFn: (cursor: string) => appendPage(list, cursor) });
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;
  // A refetch or another `list` can replace the cursor whose request failed.
  const nextPageError = nextPage.variables === nextCursor ? nextPage.error : null;
  return {
    data,
    items: flattenPages(data),
    error: error ?? nextPageError,
    fetchStatus,
    refetch,
    hasNextPage: nextCursor !== null,
    isFetchingNextPage: nextPage.isPending,
    isFetchNextPageError: nextPageError !== null,
    fetchNextPage() {
      if (nextCursor !== null && !nextPage.isPending) nextPage.mutate(nextCursor);
    },
  };
}

function flattenPages<TPage extends ListPage>(data: PagedData<TPage> | undefined): Item<TPage>[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function createPagedData<TPage extends ListPage>(pages: TPage[]): PagedData<TPage> {
  const cursors = pages.slice(0, -1).map((page) => page.nextCursor);
  return { pages, pageParams: [null, ...cursors] };
}

/** Returns the cached items that follow `firstPage`, or none if there may be a gap between them. */
function selectOlderPages<TPage extends ListPage>(
  list: PagedList<TPage>,
  firstPage: TPage,
): TPage[] {
  const { queryKey, getSortKey } = list;
  const lastItem = firstPage.items.at(-1);
  if (!lastItem || !getSortKey || firstPage.nextCursor === null) return [];
  // Pages restored from storage are replaced, or items deleted elsewhere would stay for good.
  if (queryClient.getQueryState(queryKey)?.dataUpdateCount === 0) return [];
  const cachedPages = getPagedData(list)?.pages ?? [];
  const firstPageIds = new Set(firstPage.items.map(({ id }) => id));
  const isLastItem = (item: Item<TPage>): boolean =>
    item.id === lastItem.id && getSortKey(item) === getSortKey(lastItem);
  const pageIndex = cachedPages.findIndex((page) => page.items.some(isLastItem));
  if (pageIndex === -1) return [];
  return cachedPages
    .slice(pageIndex)
    .map((page) => {
      const followingItems = page.items.slice(page.items.findIndex(isLastItem) + 1);
      return { ...page, items: followingItems.filter(({ id }) => !firstPageIds.has(id)) };
    })
    .filter((page) => page.items.length > 0);
}

async function appendPage<TPage extends ListPage>(
  list: PagedList<TPage>,
  cursor: string,
): Promise<void> {
  const page = await list.fetchPage(cursor);
  const pages = getPagedData(list)?.pages ?? [];
  if (pages.at(-1)?.nextCursor !== cursor) return;
  const cachedIds = new Set(getCachedItems(list).map(({ id }) => id));
  setPages(list, [...pages, { ...page, items: page.items.filter(({ id }) => !cachedIds.has(id)) }]);
}
