import type { ReplyState } from '@keel/core';
import { getUserReference } from '../database/collections';
import { advanceMediaJob } from '../media/advanceMediaJob';
import type { Services } from '../services/services';
import { requireReply, type StoredReply } from './records';
import { failReplyIfLeaseExpired } from './replyLease';
import type { ReplyTarget } from './settleReply';

export async function readBalance({ firestore }: Services, userId: string): Promise<number> {
  return (await getUserReference(firestore, userId).get()).data()?.credits ?? 0;
}

export async function readReplyState(
  services: Services,
  { userId, messageId }: ReplyTarget,
): Promise<ReplyState & { message: StoredReply }> {
  const { reply, conversation } = await requireReply(services, userId, messageId);
  // The balance is read after the reply, so that it includes the refund of a failed one.
  return { conversation, message: reply.record, credits: await readBalance(services, userId) };
}

/** Reads the state of a reply after expiring its lease or advancing its media job. */
export async function refreshReplyState(
  services: Services,
  target: ReplyTarget,
): Promise<ReplyState> {
  const state = await readReplyState(services, target);
  const { message } = state;
  if (message.status === 'pending') {
    await advanceMediaJob(services, target.userId, message.id);
    return readReplyState(services, target);
  }
  const hasExpired = await failReplyIfLeaseExpired(services, target.userId, message);
  return hasExpired ? readReplyState(services, target) : state;
}
