import { LIMITS, type MemoryItem } from '@keel/core';
import type { Services } from '../services/services';
import { getMemoryItemCollection } from './records';

const RECENT_ITEM_COUNT = 30;

export type MemoryContextItem = Pick<MemoryItem, 'id' | 'kind' | 'text' | 'updatedAt'>;

/** Reads the pinned items followed by the 30 latest others, in one parallel round trip. */
export async function readMemoryContext(
  { firestore }: Services,
  userId: string,
): Promise<MemoryContextItem[]> {
  const readItems = async (pinned: boolean, limit: number): Promise<MemoryContextItem[]> => {
    const { docs } = await getMemoryItemCollection(firestore, userId)
      .where('pinned', '==', pinned)
      .orderBy('updatedAt', 'desc')
      .limit(limit)
      .select('id', 'kind', 'text', 'updatedAt')
      .get();
    return docs.map((document) => document.data() as MemoryContextItem);
  };
  const [pinnedItems, recentItems] = await Promise.all([
    readItems(true, LIMITS.pinnedMemoryItems),
    readItems(false, RECENT_ITEM_COUNT),
  ]);
  return [...pinnedItems, ...recentItems];
}
