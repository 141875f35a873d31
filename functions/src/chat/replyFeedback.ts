import { ApiError, type Message, type Proposal, type ReportReason } from '@keel/core';
import { runOptimisticWrite } from '../database/optimisticWrite';
import type { Services } from '../services/services';
import { getReportCollection, requireReply } from './records';
import type { ReplyTarget } from './settleReply';

/** Records whether the user accepted a proposal. The app makes the changes through goal sync. */
export function setProposalStatus(
  services: Services,
  { userId, messageId }: ReplyTarget,
  status: Proposal['status'],
): Promise<Message> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const { record, reference } = (await requireReply(services, userId, messageId)).reply;
    if (!record.proposal) {
      throw new ApiError('not_found', `messageId: reply ${messageId} has no proposal`);
    }
    const proposal = { ...record.proposal, status };
    batch.update(reference, { proposal });
    return { ...record, proposal };
  });
}

/** Stores a copy of a reply for the operator. Reporting it again replaces the reason. */
export function reportReply(
  services: Services,
  { userId, messageId }: ReplyTarget,
  reason: ReportReason,
): Promise<void> {
  const { firestore, clock } = services;
  return runOptimisticWrite(firestore, async (batch) => {
    const { reply, conversation } = await requireReply(services, userId, messageId);
    const createdAt = clock.now().toISOString();
    // The update fails if the reply is gone, so no report appears after a deletion.
    batch.update(reply.reference, { reportedAt: createdAt });
    batch.set(getReportCollection(firestore, userId).doc(messageId), {
      id: messageId,
      conversationId: conversation.id,
      private: conversation.private,
      reason,
      persona: reply.record.persona,
      text: reply.record.text,
      mediaAssetId: reply.record.media?.id ?? null,
      artifactId: reply.record.artifact?.id ?? null,
      createdAt,
    });
  });
}
