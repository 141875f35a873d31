import {
  LIMITS,
  memoryEndpoints,
  type ListedMemoryItem,
  type MemoryContent,
  type MemoryItem,
} from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { updateInfiniteLists, useInfiniteList, type InfiniteListResult } from './infiniteList';
import { queryClient } from './queryClient';

const LIST_KEY = ['memoryItems'];
/** A name of its own keeps search results out of the persisted cache. */
const SEARCH_KEY = ['memorySearch'];

type ContentInput = MemoryContent & { itemId: string };
type PinInput = { itemId: string; pinned: boolean };

export function useMemoryItems(): InfiniteListResult<ListedMemoryItem> {
  return useInfiniteList({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) => callApi(memoryEndpoints.listMemoryItems, { cursor }, { signal }),
  });
}

/** Searches all of the user's items on the server. It is idle while `searchText` is empty. */
export function useMemorySearch(searchText: string): InfiniteListResult<ListedMemoryItem> {
  const query = searchText.slice(0, LIMITS.memoryTextLength);
  return useInfiniteList({
    queryKey: [...SEARCH_KEY, query],
    fetchPage: (cursor, signal) =>
      callApi(memoryEndpoints.searchMemoryItems, { query, cursor }, { signal }),
    enabled: query !== '',
  });
}

export function refreshMemoryItems(): void {
  for (const queryKey of [LIST_KEY, SEARCH_KEY]) {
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
    onSuccess: updateCachedItem,
  });
}

export function useDeleteMemoryItem(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (itemId: string) =>
      callApi(memoryEndpoints.deleteMemoryItem, { itemId }).catch(ignoreNotFound),
    onSuccess: (_result, itemId) =>
      updateCachedItems((items) => items.filter(({ id }) => id !== itemId)),
  });
}

export function useDeleteAllMemoryItems(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi(memoryEndpoints.deleteAllMemoryItems, {}, { timeoutMs: 120_000 }),
    onSuccess: () => updateCachedItems(() => []),
  });
}

function updateCachedItem(changedItem: MemoryItem): void {
  updateCachedItems((items) =>
    items.map((item) => (item.id === changedItem.id ? { ...item, ...changedItem } : item)),
  );
}

function updateCachedItems(transform: (items: ListedMemoryItem[]) => ListedMemoryItem[]): void {
  for (const queryKey of [LIST_KEY, SEARCH_KEY]) updateInfiniteLists(queryKey, transform);
}
