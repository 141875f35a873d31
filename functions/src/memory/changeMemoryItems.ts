import { ApiError, LIMITS, type MemoryContent, type MemoryItem } from '@keel/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getUserReference } from '../database/collections';
import type { Services } from '../services/services';
import { buildTextFields, getMemoryItemCollection, type StoredMemoryItem } from './records';

type ContentInput = MemoryContent & { itemId: string };

export async function createMemoryItem(
  { firestore, clock }: Services,
  userId: string,
  { itemId, kind, text }: ContentInput,
): Promise<MemoryItem> {
  const item: StoredMemoryItem = {
    id: itemId,
    kind,
    ...buildTextFields(text),
    attribute: null,
    pinned: false,
    origin: 'added',
    sourceMessageId: null,
    sourceConversationId: null,
    updatedAt: clock.now().toISOString(),
  };
  await getMemoryItemCollection(firestore, userId).doc(itemId).set(item);
  return item;
}

export function updateMemoryItem(
  { firestore, clock }: Services,
  userId: string,
  { itemId, kind, text }: ContentInput,
): Promise<MemoryItem> {
  const reference = getMemoryItemCollection(firestore, userId).doc(itemId);
  return firestore.runTransaction(async (transaction) => {
    const previousItem = requireMemoryItem(await transaction.get(reference));
    const item: StoredMemoryItem = {
      ...previousItem,
      kind,
      ...buildTextFields(text),
      attribute: null,
      origin: previousItem.origin === 'added' ? 'added' : 'edited',
      updatedAt: clock.now().toISOString(),
    };
    transaction.set(reference, item);
    return item;
  });
}

export function setMemoryItemPinned(
  { firestore }: Services,
  userId: string,
  { itemId, pinned }: { itemId: string; pinned: boolean },
): Promise<MemoryItem> {
  const collection = getMemoryItemCollection(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const item = requireMemoryItem(await transaction.get(collection.doc(itemId)));
    if (pinned && !item.pinned) {
      const { size } = await transaction.get(collection.where('pinned', '==', true).select());
      if (size >= LIMITS.pinnedMemoryItems) {
        throw new ApiError('pinned_memory_limit', `pinned: ${size} items are already pinned`);
      }
    }
    transaction.update(collection.doc(itemId), { pinned });
    return { ...item, pinned };
  });
}

export async function deleteMemoryItem(
  services: Services,
  userId: string,
  itemId: string,
): Promise<void> {
  const reference = getMemoryItemCollection(services.firestore, userId).doc(itemId);
  requireMemoryItem(await reference.get());
  await blockPendingExtractions(services, userId);
  await reference.delete();
}

export async function deleteAllMemoryItems(services: Services, userId: string): Promise<void> {
  await blockPendingExtractions(services, userId);
  await services.firestore.recursiveDelete(getMemoryItemCollection(services.firestore, userId));
}

/** Excludes every message sent so far from extraction, which could restore a deleted item. */
async function blockPendingExtractions(
  { firestore, clock }: Services,
  userId: string,
): Promise<void> {
  await getUserReference(firestore, userId).update({ memoryDeletedAt: clock.now().toISOString() });
}

function requireMemoryItem(snapshot: DocumentSnapshot<StoredMemoryItem>): StoredMemoryItem {
  const item = snapshot.data();
  if (!item) throw new ApiError('not_found', `itemId: no memory item ${snapshot.id}`);
  return item;
}
