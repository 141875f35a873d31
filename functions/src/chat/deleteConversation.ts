import { ApiError } from '@keel/core';
import type { WriteBatch } from 'firebase-admin/firestore';
import { getOwnerId } from '../database/collections';
import { readVersioned, runOptimisticWrite, type Versioned } from '../database/optimisticWrite';
import { stampCommitTime } from '../database/readChanges';
import { enqueueJob } from '../jobs/job';
import type { Services } from '../services/services';
import {
  getConversationCollection,
  getMessageCollection,
  type MessageLocation,
  type StoredConversation,
} from './records';
import { settleReply } from './settleReply';

/** Makes a conversation unreadable and enqueues the removal of its content. Idempotent. */
export async function deleteConversation(
  services: Services,
  { userId, conversationId }: MessageLocation,
): Promise<void> {
  const reference = getConversationCollection(services.firestore, userId).doc(conversationId);
  await runOptimisticWrite(services.firestore, async (batch) => {
    const conversation = await readVersioned(reference);
    if (!conversation) {
      throw new ApiError('not_found', `conversationId: no conversation ${conversationId}`);
    }
    if (!conversation.record.deletedAt) markConversationDeleted(services, batch, conversation);
  });
  await failRunningReplies(services, { userId, conversationId });
}

/** Leaves a tombstone without content, from which other devices learn of the deletion. */
export function markConversationDeleted(
  services: Services,
  batch: WriteBatch,
  { reference, precondition }: Versioned<StoredConversation>,
): void {
  const deletedAt = services.clock.now().toISOString();
  batch.update(
    reference,
    { deletedAt, title: '', preview: '', expiresAt: null, ...stampCommitTime() },
    precondition,
  );
  enqueueJob(services, batch, {
    type: 'delete_conversation',
    userId: getOwnerId(reference),
    recordId: reference.id,
  });
}

/** Refunds the replies of a deleted conversation that are still running: nobody can read them. */
export async function failRunningReplies(
  services: Services,
  { userId, conversationId }: MessageLocation,
): Promise<void> {
  const { docs } = await getMessageCollection(services.firestore, userId)
    .where('conversationId', '==', conversationId)
    .where('status', 'in', ['streaming', 'pending'])
    .select()
    .get();
  for (const { id } of docs) {
    await settleReply(
      services,
      { userId, messageId: id },
      { status: 'failed', failure: 'stopped', content: {} },
    );
  }
}
