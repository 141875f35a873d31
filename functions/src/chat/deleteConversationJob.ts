import type { Query } from 'firebase-admin/firestore';
import type { JobHandler } from '../jobs/job';
import { deleteConversationFiles } from '../media/deleteConversationFiles';
import { failRunningReplies } from './deleteConversation';
import { getConversationCollection, getMessageCollection, getReportCollection } from './records';

const DELETE_BATCH_SIZE = 400;

/** Removes the content of a deleted conversation. A private one leaves no record at all. */
export const deleteConversationJob: JobHandler = {
  maxAttempts: Infinity,
  async run(services, { userId, recordId: conversationId }) {
    const { firestore } = services;
    const reference = getConversationCollection(firestore, userId).doc(conversationId);
    const conversation = (await reference.get()).data();
    if (!conversation?.deletedAt) return;

    await failRunningReplies(services, { userId, conversationId });
    await deleteConversationRecords(getMessageCollection(firestore, userId), conversationId);
    if (conversation.private) {
      await deleteConversationRecords(getReportCollection(firestore, userId), conversationId);
    }
    await deleteConversationFiles(services, userId, conversationId);
    if (conversation.private) await reference.delete();
  },
};

async function deleteConversationRecords(collection: Query, conversationId: string): Promise<void> {
  const query = collection.where('conversationId', '==', conversationId);
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  const batch = collection.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === DELETE_BATCH_SIZE) {
    await deleteConversationRecords(collection, conversationId);
  }
}
