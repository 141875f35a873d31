import { chatEndpoints, titleIndexEntrySchema, type TitleIndexEntry } from '@keel/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { noop } from 'es-toolkit/function/noop';
import { callApi } from '../../api/client';
import {
  getCachedConversation,
  removeCachedConversation,
  TITLE_INDEX_QUERY_KEY,
  updateCachedConversation,
} from '../../api/conversations';
import { removeCachedMessages } from '../../api/messages';
import { matchesSearch } from '../../formatting/matchesSearch';
import { accountStorage } from '../../storage/accountStorage';
import { ChunkedStorage, saveChunkedStorages } from '../../storage/chunkedStorage';
import { deleteDraft } from './draftStore';

const CURSOR_KEY = 'titleIndexCursor';

interface TitleIndex {
  storage: ChunkedStorage<TitleIndexEntry>;
  titles: Map<string, TitleIndexEntry>;
  cursor: string | undefined;
}

/** Loaded on first use, so that its size never delays the start of the app. */
let titleIndex: Promise<TitleIndex> | undefined;

export function resetTitleIndex(): void {
  titleIndex = undefined;
}

async function loadTitleIndex(): Promise<TitleIndex> {
  const storage = new ChunkedStorage({
    name: 'titleIndex',
    bucketCount: 16,
    deserialize: (line) => titleIndexEntrySchema.parse(JSON.parse(line)),
  });
  const [entries, cursor] = await Promise.all([storage.load(), accountStorage.getItem(CURSOR_KEY)]);
  const titles = new Map(entries.map((entry) => [entry.id, entry]));
  return { storage, titles, cursor: cursor && !storage.hasUnreadableItems ? cursor : undefined };
}

function getTitleIndex(): Promise<TitleIndex> {
  titleIndex ??= loadTitleIndex();
  return titleIndex;
}

function applyChange({ storage, titles }: TitleIndex, entry: TitleIndexEntry): void {
  const { id, title } = entry;
  const cachedConversation = getCachedConversation(id);
  if (entry.deletedAt) {
    storage.delete(id);
    titles.delete(id);
    deleteDraft(id);
    if (cachedConversation) removeCachedConversation(id);
    else removeCachedMessages(id);
    return;
  }
  storage.set(entry);
  titles.set(id, entry);
  if (cachedConversation && cachedConversation.title !== title) {
    updateCachedConversation({ id, title });
  }
}

/** Applies the title changes after the stored cursor, and returns the new cursor. */
async function syncTitleIndex(signal: AbortSignal): Promise<string | null> {
  const index = await getTitleIndex();
  for (;;) {
    const { items, cursor, hasMore } = await callApi(
      chatEndpoints.listTitleChanges,
      { cursor: index.cursor },
      { signal },
    );
    if (cursor && items.length > 0) {
      for (const entry of items) applyChange(index, entry);
      index.cursor = cursor;
      // After a failed write, the next launch continues from the previous cursor.
      await saveChunkedStorages([index.storage], [[CURSOR_KEY, cursor]]).catch(noop);
    }
    if (!hasMore) return index.cursor ?? null;
  }
}

async function searchTitles(searchText: string): Promise<TitleIndexEntry[]> {
  const { titles } = await getTitleIndex();
  const entries = [...titles.values()].filter(({ title }) => matchesSearch(title, searchText));
  return orderBy(entries, ['lastMessageAt'], ['desc']);
}

interface TitleSearch {
  /** Newest first; undefined without a search text, and until the first result. */
  entries: TitleIndexEntry[] | undefined;
  sync: UseQueryResult<unknown>;
}

/** Keeps the index in sync, and finds the titles that hold every word of `searchText`. */
export function useTitleSearch(searchText: string): TitleSearch {
  const sync = useQuery({
    queryKey: TITLE_INDEX_QUERY_KEY,
    queryFn: ({ signal }) => syncTitleIndex(signal),
  });
  const { data: entries } = useQuery({
    queryKey: ['titleSearch', searchText, sync.data],
    queryFn: () => searchTitles(searchText),
    enabled: searchText !== '',
    networkMode: 'always',
    gcTime: 0,
    placeholderData: (previousEntries) => previousEntries,
  });
  return { entries: searchText === '' ? undefined : entries, sync };
}
