import {
  LIMITS,
  memoryEndpoints,
  type ListedMemoryItem,
  type MemoryContent,
  type MemoryItem,
  type Page,
} from '@keel/core';
import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import {
  getPagedData,
  removeItems,
  setPages,
  updateItem,
  usePagedList,
  type PagedList,
  type PagedQuery,
} from './pagedList';
import { queryClient } from './queryClient';

/** A name of its own keeps search results out of the persisted cache. */
const SEARCH_KEY = ['memorySearch'];

type MemoryPage = Page<ListedMemoryItem>;
type ContentInput = MemoryContent & { itemId: string };
type PinInput = { itemId: string; pinned: boolean };

export type MemoryQuery = PagedQuery<MemoryPage>;

const memoryList: PagedList<MemoryPage> = {
  queryKey: ['memoryItems'],
  fetchPage: (cursor, signal) => callApi(memoryEndpoints.listMemoryItems, { cursor }, { signal }),
  getSortKey: (item) => item.updatedAt,
};

function defineSearchList(query: string): PagedList<MemoryPage> {
  return {
    queryKey: [...SEARCH_KEY, query],
    fetchPage: (cursor, signal) =>
      callApi(memoryEndpoints.searchMemoryItems, { query, cursor }, { signal }),
  };
}

/** Returns the full list and each cached search. */
function getCachedLists(): PagedList<MemoryPage>[] {
  const searches = queryClient.getQueriesData({ queryKey: SEARCH_KEY });
  return [memoryList, ...searches.map(([[, query]]) => defineSearchList(String(query)))];
}

export function useMemoryItems(): MemoryQuery {
  return usePagedList(memoryList);
}

/** Searches all of the user's items on the server. It is idle while `searchText` is empty. */
export function useMemorySearch(searchText: string): MemoryQuery {
  const query = searchText.slice(0, LIMITS.memoryTextLength);
  return usePagedList(defineSearchList(query), {
    enabled: query !== '',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function refreshMemoryItems(): void {
  for (const queryKey of [memoryList.queryKey, SEARCH_KEY]) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

export function useSaveMemoryItem(
  isNew: boolean,
): UseMutationResult<MemoryItem, Error, ContentInput> {
  const endpoint = isNew ? memoryEndpoints.createMemoryItem : memoryEndpoints.updateMemoryItem;
  return useMutation({
    mutationFn: (input: ContentInput) => callApi(endpoint, input),
    onSuccess: updateCachedItem,
  });
}

export function usePinMemoryItem(): UseMutationResult<MemoryItem, Error, PinInput> {
  return useMutation({
    mutationFn: (input: PinInput) => callApi(memoryEndpoints.setMemoryItemPinned, input),
    onSuccess(item) {
      // An unpinned item moves to an older page, which a refetch does not request.
      const pages = getPagedData(memoryList)?.pages;
      if (pages && !item.pinned) setPages(memoryList, pages.slice(0, 1));
      updateCachedItem(item);
    },
  });
}

export function useDeleteMemoryItem(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (itemId: string) =>
      callApi(memoryEndpoints.deleteMemoryItem, { itemId }).catch(ignoreNotFound),
    onSuccess(_result, itemId) {
      for (const list of getCachedLists()) removeItems(list, ({ id }) => id === itemId);
    },
  });
}

export function useDeleteAllMemoryItems(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi(memoryEndpoints.deleteAllMemoryItems, {}, { timeoutMs: 120_000 }),
    onSuccess() {
      for (const list of getCachedLists()) setPages(list, [{ items: [], nextCursor: null }]);
    },
  });
}

/** Shows the change at once. The refetch then adds a new item, or moves a changed one. */
function updateCachedItem(item: MemoryItem): void {
  for (const list of getCachedLists()) updateItem(list, item);
  refreshMemoryItems();
}
