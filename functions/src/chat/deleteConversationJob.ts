import { getUserCollection, type UserCollectionName } from '../database/collections';
import { iteratePages } from '../database/iteratePages';
import type { JobHandler } from '../jobs/job';
import { enqueueFileDeletion } from '../media/files';
import type { Services } from '../services/services';
import { failRunningReplies } from './deleteConversation';
import { getConversationCollection, type MessageLocation } from './records';

const CONTENT_COLLECTION_NAMES = ['messages', 'mediaAssets', 'artifacts', 'attachments'] as const;
const PAGE_SIZE = 100;

/** Removes the content of a deleted conversation. A private one leaves no record at all. */
export const deleteConversationJob: JobHandler = {
  maxAttempts: Infinity,
  async run(services, { userId, recordId: conversationId }) {
    const location = { userId, conversationId };
    const reference = getConversationCollection(services.firestore, userId).doc(conversationId);
    const conversation = (await reference.get()).data();
    if (!conversation?.deletedAt) return;

    await failRunningReplies(services, location);
    for (const collectionName of CONTENT_COLLECTION_NAMES) {
      await deleteRecords(services, location, collectionName);
    }
    if (conversation.private) {
      await deleteRecords(services, location, 'reports');
      await reference.delete();
    }
  },
};

/** A file gets a job of its own, so that a storage outage keeps no content in Firestore. */
async function deleteRecords(
  services: Services,
  { userId, conversationId }: MessageLocation,
  collectionName: UserCollectionName,
): Promise<void> {
  const { firestore } = services;
  const query = getUserCollection(firestore, userId, collectionName)
    .where('conversationId', '==', conversationId)
    .select('storageKey');
  for await (const documents of iteratePages(query, PAGE_SIZE)) {
    // One commit a record: the size of deleted documents counts toward a commit's 10 MiB limit.
    await Promise.all(
      documents.map((document) => {
        const batch = firestore.batch().delete(document.ref);
        const storageKey = document.get('storageKey') as string | null | undefined;
        if (storageKey) enqueueFileDeletion(services, batch, userId, storageKey);
        return batch.commit();
      }),
    );
  }
}
