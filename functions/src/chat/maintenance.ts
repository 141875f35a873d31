import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { getOwnerId } from '../database/collections';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { markConversationDeleted } from './deleteConversation';
import { isConversationReadable, type StoredConversation, type StoredReply } from './records';
import { failReplyIfLeaseExpired } from './replyLease';

const BATCH_SIZE = 200;

async function failRepliesWithExpiredLeases(services: Services): Promise<void> {
  const replies: Query = services.firestore.collectionGroup('messages');
  const { docs } = await (replies as Query<StoredReply>)
    .where('leaseExpiresAt', '<=', services.clock.now().toISOString())
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(
    docs.map((reply) => failReplyIfLeaseExpired(services, getOwnerId(reply.ref), reply.data())),
  );
}

async function deleteExpiredConversations(services: Services): Promise<void> {
  const conversations: Query = services.firestore.collectionGroup('conversations');
  const { docs } = await (conversations as Query<StoredConversation>)
    .where('expiresAt', '<=', services.clock.now().toISOString())
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(docs.map(({ ref }) => deleteConversationIfExpired(services, ref)));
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
