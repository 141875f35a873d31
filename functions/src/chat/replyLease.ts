import { ApiError } from '@keel/core';
import { addSeconds } from 'date-fns';
import { delay, noop } from 'es-toolkit';
import { runOptimisticWrite } from '../database/optimisticWrite';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import {
  getMessageCollection,
  hasMediaTool,
  isRunning,
  isStreaming,
  readReply,
  requireReply,
  type StoredMessage,
  type StoredReply,
} from './records';
import type { ReplyContent } from './replyGenerator';
import { limitContent, settleReply, type ReplyTarget } from './settleReply';

const LEASE_DURATION_SEC = 30;
const RENEWAL_INTERVAL_MS = 3_000;

export interface Lease {
  /** Fires when the user stops the reply, or when another request settles or deletes it. */
  signal: AbortSignal;
  release(): void;
}

export function getLeaseExpiry(now: Date): string {
  return addSeconds(now, LEASE_DURATION_SEC).toISOString();
}

/** Renews the lease of a streaming reply, storing its partial content, and watches it for Stop. */
export function holdLease(
  services: Services,
  target: ReplyTarget,
  getPartialContent: () => ReplyContent,
): Lease {
  const stopController = new AbortController();
  const releaseController = new AbortController();
  const abortIfEnded = (reply: StoredMessage | undefined): void => {
    const isGenerating = reply?.role === 'assistant' && isStreaming(reply);
    if (!isGenerating || reply.isStopRequested) stopController.abort();
  };
  const logError = (error: unknown): void => {
    services.logger.warn('Reply lease update failed', { ...target, ...describeError(error) });
  };
  // One renewal runs at a time: overlapping ones would fail each other's precondition.
  async function renewUntilReleased(): Promise<void> {
    for (;;) {
      await delay(RENEWAL_INTERVAL_MS, { signal: releaseController.signal });
      await renewLease(services, target, getPartialContent).then(abortIfEnded, logError);
    }
  }

  // Stop can arrive at any instance, so it travels through the stored Message.
  const unsubscribe = getMessageCollection(services.firestore, target.userId)
    .doc(target.messageId)
    .onSnapshot((snapshot) => abortIfEnded(snapshot.data()), logError);
  renewUntilReleased().catch(noop);
  return {
    signal: stopController.signal,
    release() {
      releaseController.abort();
      unsubscribe();
    },
  };
}

/** Asks the function that generates the reply to stop. A finished reply is left as it is. */
export function requestStop(services: Services, { userId, messageId }: ReplyTarget): Promise<void> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const { record, reference } = (await requireReply(services, userId, messageId)).reply;
    if (isRunning(record) && hasMediaTool(record)) {
      throw new ApiError('conflict', `A reply with tool ${record.tool} cannot be stopped`);
    }
    if (isStreaming(record)) batch.update(reference, { isStopRequested: true });
  });
}

/** Fails and refunds `reply` if its function has stopped renewing. Returns whether to reread it. */
export async function failReplyIfLeaseExpired(
  services: Services,
  userId: string,
  reply: StoredReply,
): Promise<boolean> {
  const isLeaseExpired = ({ leaseExpiresAt }: StoredReply): boolean =>
    leaseExpiresAt !== null && leaseExpiresAt <= services.clock.now().toISOString();
  if (!isLeaseExpired(reply)) return false;
  await settleReply(
    services,
    // The function may have renewed the lease, or queued a media job, since `reply` was read.
    { userId, messageId: reply.id, shouldSettle: isLeaseExpired },
    { status: 'failed', failure: 'interrupted', content: {} },
  );
  return true;
}

function renewLease(
  services: Services,
  { userId, messageId }: ReplyTarget,
  getPartialContent: () => ReplyContent,
): Promise<StoredReply | undefined> {
  return runOptimisticWrite(services.firestore, async (batch) => {
    const reply = await readReply(services, userId, messageId);
    if (reply?.record.status === 'streaming') {
      const leaseExpiresAt = getLeaseExpiry(services.clock.now());
      const changes = { ...limitContent(getPartialContent()), leaseExpiresAt };
      batch.update(reply.reference, changes, reply.precondition);
    }
    return reply?.record;
  });
}
