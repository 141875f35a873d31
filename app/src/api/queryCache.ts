import type { Conversation } from '@keel/core';
import {
  dehydrate,
  focusManager,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { noop } from 'es-toolkit/function/noop';
import { throttle } from 'es-toolkit/function/throttle';
import Constants from 'expo-constants';
import { z } from 'zod';
import type { AccountResource } from '../session/accountResource';
import { accountStorage } from '../storage/accountStorage';
import { parseStoredJson } from '../storage/parseStoredJson';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'queries';
const SAVE_INTERVAL_MS = 1_000;

/** Android reads at most 2 MB from one AsyncStorage row, and a character takes up to 3 bytes. */
const MAX_STORED_LENGTH = 600_000;

/** First element of the keys of the queries that are stored on the phone, by priority. */
const PERSISTED_QUERY_NAMES: unknown[] = [
  'user',
  'appConfig',
  'conversations',
  'templates',
  'savedPrompts',
  'mediaAssets',
  'memoryItems',
  'messages',
];

/** Pages of a list that are stored. */
const PERSISTED_PAGE_COUNT = 2;

/** Records that another version of the app has stored may lack a field, so they are discarded. */
const APP_VERSION = Constants.expoConfig?.version ?? '';

const storedCacheSchema = z.object({
  appVersion: z.literal(APP_VERSION),
  queries: z.custom<DehydratedState['queries']>(Array.isArray),
});

/** A restored query is due for a refetch. `pagedList` recognises it by `dataUpdateCount`. */
const RESTORED_STATE = { status: 'success', error: null, isInvalidated: true, dataUpdateCount: 0 };

function shouldPersistQuery({ queryKey: [name], state: { data } }: Query): boolean {
  if (data === undefined || !PERSISTED_QUERY_NAMES.includes(name)) return false;
  if (name !== 'messages') return true;
  const [firstPage] = (data as InfiniteData<{ conversation: Conversation }>).pages;
  return firstPage?.conversation.private === false;
}

function keepFirstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

/** Serialises the persisted queries, by priority and then recency, up to `MAX_STORED_LENGTH`. */
function serializeQueryCache(): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: shouldPersistQuery,
    serializeData: keepFirstPages,
  });
  const sortedQueries = orderBy(
    queries,
    [
      ({ queryKey }) => PERSISTED_QUERY_NAMES.indexOf(queryKey[0]),
      ({ state }) => state.dataUpdatedAt,
    ],
    ['asc', 'desc'],
  );
  const serializedQueries: string[] = [];
  let remainingLength = MAX_STORED_LENGTH;
  for (const query of sortedQueries) {
    const state = { ...query.state, ...RESTORED_STATE };
    const serializedQuery = JSON.stringify({ ...query, state });
    if (serializedQuery.length > remainingLength) continue;
    serializedQueries.push(serializedQuery);
    remainingLength -= serializedQuery.length;
  }
  return `{"appVersion":${JSON.stringify(APP_VERSION)},"queries":[${serializedQueries.join(',')}]}`;
}

/** The server has every record, so a failed write only makes the next launch show older ones. */
const saveQueryCache = throttle(
  () => void accountStorage.setItem(STORAGE_KEY, serializeQueryCache()).catch(noop),
  SAVE_INTERVAL_MS,
);

let unsubscribeCallbacks: (() => void)[] = [];

export const queryCacheResource: AccountResource = {
  async start() {
    const serializedCache = await accountStorage.getItem(STORAGE_KEY).catch(() => null);
    const queries = parseStoredJson(serializedCache, storedCacheSchema)?.queries ?? [];
    hydrate(queryClient, { queries, mutations: [] });
    unsubscribeCallbacks = [
      queryClient.getQueryCache().subscribe((event) => {
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if (hasNewData || event.type === 'removed') saveQueryCache();
      }),
      // Timers stop in the background.
      focusManager.subscribe((isFocused) => isFocused || saveQueryCache.flush()),
    ];
  },
  stop() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    saveQueryCache.cancel();
    queryClient.clear();
  },
};
