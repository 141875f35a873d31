import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { getOwnerId } from '../database/collections';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { markConversationDeleted } from './deleteConversation';
import { isConversationReadable, type StoredConversation, type StoredReply } from './records';
import { failReplyIfLeaseExpired } from './replyLease';

function failRepliesWithExpiredLeases(services: Services): Promise<void> {
  const query = services.firestore
    .collectionGroup('messages')
    .where('leaseExpiresAt', '<=', services.clock.now().toISOString());
  return processDocuments(services, query as Query<StoredReply>, (reply) =>
    failReplyIfLeaseExpired(services, getOwnerId(reply.ref), reply.data()),
  );
}

function deleteExpiredConversations(services: Services): Promise<void> {
  const query = services.firestore
    .collectionGroup('conversations')
    .where('expiresAt', '<=', services.clock.now().toISOString());
  return processDocuments(services, query as Query<StoredConversation>, ({ ref }) =>
    deleteConversationIfExpired(services, ref),
  );
}

function deleteConversationIfExpired(
  services: Services,
  reference: DocumentReference<StoredConversation>,
): Promise<void> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const conversation = await readVersioned(reference);
    if (!conversation || isConversationReadable(conversation.record, services.clock.now())) return;
    markConversationDeleted(services, batch, conversation);
  });
}

export const chatMaintenanceTasks: MaintenanceTask[] = [
  failRepliesWithExpiredLeases,
  deleteExpiredConversations,
];
