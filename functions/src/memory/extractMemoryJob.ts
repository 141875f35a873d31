import { LIMITS } from '@keel/core';
import { uniqBy } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import {
  getConversationCollection,
  getMessageCollection,
  type StoredUserMessage,
} from '../chat/records';
import { getUserReference } from '../database/collections';
import type { JobHandler, JobTarget } from '../jobs/job';
import type { Services } from '../services/services';
import { truncateText } from '../truncateText';
import { buildExtractionRequest, MAX_EXTRACTED_ITEM_COUNT } from './extractionRequest';
import { readMemoryContext } from './memoryContext';
import { planMemoryWrites, type MemoryCandidate } from './planMemoryWrites';
import { createFingerprint, getMemoryItemCollection, type StoredMemoryItem } from './records';

type DocumentReader = <Data>(reference: DocumentReference<Data>) => Promise<DocumentSnapshot<Data>>;

/** Extracts MemoryItems from the user message `recordId`. */
export const extractMemoryJob: JobHandler = {
  maxAttempts: 3,
  async run(services, job) {
    const message = await readEligibleMessage(services, job, (reference) => reference.get());
    if (!message) return;
    const candidates = await extractCandidates(services, job.userId, message);
    if (candidates.length === 0) return;

    const { firestore } = services;
    await firestore.runTransaction(async (transaction) => {
      // The user may have paused memory, edited the message or deleted data during the model call.
      const currentMessage = await readEligibleMessage(services, job, (reference) =>
        transaction.get(reference),
      );
      if (currentMessage?.text !== message.text) return;
      const storedItems = await readMatchingItems(services, transaction, job.userId, candidates);
      for (const item of planMemoryWrites(candidates, storedItems, message)) {
        transaction.set(getMemoryItemCollection(firestore, job.userId).doc(item.id), item);
      }
      transaction.update(getMessageCollection(firestore, job.userId).doc(message.id), {
        memoryFingerprint: createFingerprint(message.text),
      });
    });
  },
};

/** Returns the job's message, or null if nothing may be extracted from it. */
async function readEligibleMessage(
  { firestore }: Services,
  { userId, recordId }: JobTarget,
  readDocument: DocumentReader,
): Promise<StoredUserMessage | null> {
  const message = (
    await readDocument(getMessageCollection(firestore, userId).doc(recordId))
  ).data();
  // The server writes the text of a user message with any other intent.
  if (message?.role !== 'user' || message.turn.intent.type !== 'chat') return null;
  if (!message.text || message.memoryFingerprint === createFingerprint(message.text)) return null;

  const [userSnapshot, conversationSnapshot] = await Promise.all([
    readDocument(getUserReference(firestore, userId)),
    readDocument(getConversationCollection(firestore, userId).doc(message.conversationId)),
  ]);
  const user = userSnapshot.data();
  const conversation = conversationSnapshot.data();
  if (!user || user.deletedAt || user.memoryPaused) return null;
  if (user.memoryDeletedAt && message.createdAt <= user.memoryDeletedAt) return null;
  if (!conversation || conversation.deletedAt || conversation.private) return null;
  return message;
}

async function extractCandidates(
  services: Services,
  userId: string,
  message: StoredUserMessage,
): Promise<MemoryCandidate[]> {
  const knownItems = await readMemoryContext(services, userId);
  const request = buildExtractionRequest(message, knownItems);
  const { items } = await services.modelProvider.generateJson(request);
  const candidates = items.map(({ text, knownItemIndex, ...item }) => {
    const isRelated = item.relation !== 'new' && knownItemIndex !== null;
    return {
      ...item,
      text: truncateText(text.trim(), LIMITS.memoryTextLength),
      relatedItemId: (isRelated && knownItems[knownItemIndex]?.id) || null,
    };
  });
  return uniqBy(candidates, ({ text }) => createFingerprint(text))
    .filter(({ text }) => text !== '')
    .slice(0, MAX_EXTRACTED_ITEM_COUNT);
}

/** Reads the items that a candidate could repeat or replace, whatever their age. */
async function readMatchingItems(
  { firestore }: Services,
  transaction: Transaction,
  userId: string,
  candidates: readonly MemoryCandidate[],
): Promise<StoredMemoryItem[]> {
  const collection = getMemoryItemCollection(firestore, userId);
  const filters = candidates.flatMap(({ text, attribute, relatedItemId }) =>
    Object.entries({ fingerprint: createFingerprint(text), attribute, id: relatedItemId }),
  );
  const snapshots = await Promise.all(
    filters
      .filter(([, value]) => value !== null)
      .map(([field, value]) => transaction.get(collection.where(field, '==', value).limit(1))),
  );
  return snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
}
