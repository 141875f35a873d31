import type { ListedMemoryItem } from '@keel/core';
import { useDebounce } from 'use-debounce';
import { useMemoryItems, useMemorySearch, type MemoryQuery } from '../../api/memory';
import { matchesSearch } from '../../formatting/matchesSearch';
import { useIsOnline } from '../../hooks/useIsOnline';

const SEARCH_DEBOUNCE_MS = 250;

interface FilteredMemoryItems {
  query: MemoryQuery;
  items: ListedMemoryItem[];
}

/** Online, the server searches all items. Offline, the cached ones are filtered. */
export function useFilteredMemoryItems(searchText: string): FilteredMemoryItems {
  const isOnline = useIsOnline();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const serverSearchText = isOnline && searchText !== '' ? debouncedText : '';
  const listQuery = useMemoryItems();
  const searchQuery = useMemorySearch(serverSearchText);

  if (serverSearchText !== '') return { query: searchQuery, items: searchQuery.items };
  const { items } = listQuery;
  return {
    query: listQuery,
    items: isOnline ? items : items.filter(({ text }) => matchesSearch(text, searchText)),
  };
}
