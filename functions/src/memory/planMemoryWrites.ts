import { randomUUID } from 'node:crypto';
import type { MemoryContent, Message } from '@keel/core';
import type { MemoryAttribute } from './extractionRequest';
import { buildTextFields, createFingerprint, type StoredMemoryItem } from './records';

/** An item that the model extracted, with the stored item that it repeats or replaces. */
export interface MemoryCandidate extends MemoryContent {
  attribute: MemoryAttribute | null;
  relation: 'new' | 'repeats' | 'replaces';
  relatedItemId: string | null;
}

type SourceMessage = Pick<Message, 'id' | 'conversationId' | 'createdAt'>;

/** Returns the items to create or overwrite so that `storedItems` reflect `candidates`. */
export function planMemoryWrites(
  candidates: readonly MemoryCandidate[],
  storedItems: readonly StoredMemoryItem[],
  message: SourceMessage,
): StoredMemoryItem[] {
  const writes = new Map<string, StoredMemoryItem>();
  for (const candidate of candidates) {
    const item = planMemoryWrite(candidate, storedItems, message);
    if (!item) continue;
    // When two candidates relate to one stored item, the second is kept as an item of its own.
    const isConflict = writes.has(item.id) && writes.get(item.id)?.text !== item.text;
    const write = isConflict ? buildExtractedItem(candidate, message) : item;
    writes.set(write.id, write);
  }
  return [...writes.values()];
}

function planMemoryWrite(
  candidate: MemoryCandidate,
  storedItems: readonly StoredMemoryItem[],
  message: SourceMessage,
): StoredMemoryItem | null {
  const fingerprint = createFingerprint(candidate.text);
  const equalItem = storedItems.find((item) => item.fingerprint === fingerprint);
  const relatedItem = storedItems.find(({ id }) => id === candidate.relatedItemId);
  const attributeItem = storedItems.find(
    ({ attribute }) => attribute !== null && attribute === candidate.attribute,
  );
  const target = equalItem ?? relatedItem ?? attributeItem;
  if (!target) return buildExtractedItem(candidate, message);
  // Jobs can run out of order, and an earlier statement must not undo a later one.
  if (target.updatedAt > message.createdAt) return null;

  const isRepeat =
    target === equalItem || (target === relatedItem && candidate.relation === 'repeats');
  if (isRepeat) return { ...target, updatedAt: message.createdAt };
  const item = buildExtractedItem(candidate, message);
  return target.origin === 'extracted' ? { ...item, id: target.id, pinned: target.pinned } : item;
}

function buildExtractedItem(
  { kind, text, attribute }: MemoryCandidate,
  message: SourceMessage,
): StoredMemoryItem {
  return {
    id: randomUUID(),
    kind,
    ...buildTextFields(text),
    attribute,
    pinned: false,
    origin: 'extracted',
    sourceMessageId: message.id,
    sourceConversationId: message.conversationId,
    updatedAt: message.createdAt,
  };
}
