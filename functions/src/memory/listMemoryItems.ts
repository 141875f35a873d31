import { LIMITS, type ListedMemoryItem, type MemoryItem, type Page } from '@keel/core';
import { compact, orderBy, uniq } from 'es-toolkit';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { getConversationCollection } from '../chat/records';
import { readPage } from '../database/readPage';
import { getMemoryItemCollection, type StoredMemoryItem } from './records';
import { parseSearchQuery } from './searchTerms';

const PAGE_SIZE = 30;

export async function listMemoryItems(
  firestore: Firestore,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ListedMemoryItem>> {
  const readItems = (pinned: boolean, pageSize: number): Promise<Page<MemoryItem>> =>
    readPage(getMemoryItemCollection(firestore, userId).where('pinned', '==', pinned), {
      orderBy: 'updatedAt',
      cursor,
      pageSize,
    });
  const [pinnedPage, { items, nextCursor }] = await Promise.all([
    cursor ? { items: [] } : readItems(true, LIMITS.pinnedMemoryItems),
    readItems(false, PAGE_SIZE),
  ]);
  const listedItems = await addSourceTitles(firestore, userId, [...pinnedPage.items, ...items]);
  return { items: listedItems, nextCursor };
}

/**
 * Pages follow document ids, because any other order would need a composite index for each
 * combination of terms. The items of one page are sorted by `updatedAt`.
 */
export async function searchMemoryItems(
  firestore: Firestore,
  userId: string,
  { query, cursor }: { query: string; cursor?: string | undefined },
): Promise<Page<ListedMemoryItem>> {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { items: [], nextCursor: null };

  let matches: Query<StoredMemoryItem> = getMemoryItemCollection(firestore, userId);
  for (const term of terms) matches = matches.where(new FieldPath('searchTerms', term), '==', true);
  if (cursor) matches = matches.orderBy(FieldPath.documentId()).startAfter(cursor);
  const { docs } = await matches.limit(PAGE_SIZE + 1).get();

  const items = docs.slice(0, PAGE_SIZE).map((document) => document.data());
  const lastItem = docs.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items: await addSourceTitles(firestore, userId, orderBy(items, ['updatedAt'], ['desc'])),
    nextCursor: lastItem?.id ?? null,
  };
}

async function addSourceTitles(
  firestore: Firestore,
  userId: string,
  items: readonly MemoryItem[],
): Promise<ListedMemoryItem[]> {
  const conversationIds = uniq(compact(items.map((item) => item.sourceConversationId)));
  const snapshots = await Promise.all(
    conversationIds.map((id) => getConversationCollection(firestore, userId).doc(id).get()),
  );
  const conversations = compact(snapshots.map((snapshot) => snapshot.data()));
  return items.map((item) => {
    const source = conversations.find(({ id }) => id === item.sourceConversationId);
    return { ...item, sourceConversationTitle: source && !source.deletedAt ? source.title : null };
  });
}
