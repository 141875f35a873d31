import { LIMITS, type Message, type ReplyFailure } from '@keel/core';
import { retry } from 'es-toolkit';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { refundCredits } from '../credits/ledger';
import { getUserReference } from '../database/collections';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { enqueueJob } from '../jobs/job';
import type { Services } from '../services/services';
import { truncateText } from '../truncateText';
import { createMessagePreview } from './preview';
import {
  getConversationCollection,
  getMessageCollection,
  isConversationReadable,
  isRunning,
  readReply,
  readTurnReplies,
  type StoredConversation,
  type StoredReply,
} from './records';
import type { ReplyContent, ReplyOutcome } from './replyGenerator';

export interface ReplyTarget {
  userId: string;
  messageId: string;
}

interface Settlement extends ReplyTarget {
  /** Drift that the reply raises if it completes. Defaults to the stored value. */
  dueDrift?: Message['driftingGoals'];
  /** Checked against the reply as the commit finds it. By default any running reply is settled. */
  shouldSettle?(reply: StoredReply): boolean;
}

/** Failures that a user can cause at will, each of which costs the operator a provider call. */
const PROVOKED_FAILURES: ReplyFailure[] = [
  'refused',
  'no_sources',
  'artifact_incomplete',
  'no_tasks_found',
  'stopped',
];

/** Transient errors of a commit that the Firestore client does not retry by itself. */
const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.UNKNOWN,
];
const TRANSIENT_RETRY_COUNT = 4;
const TRANSIENT_RETRY_DELAY_MS = 500;

/**
 * Stores the outcome of a `streaming` or `pending` reply together with its refund and follow-up
 * jobs. Returns false, and writes nothing, if the reply is already settled or cannot be delivered.
 */
export function settleReply(
  services: Services,
  settlement: Settlement,
  outcome: ReplyOutcome,
): Promise<boolean> {
  // The outcome exists only in memory, so giving up would discard what the provider generated.
  return retry(() => commitOutcome(services, settlement, outcome), {
    retries: TRANSIENT_RETRY_COUNT,
    delay: TRANSIENT_RETRY_DELAY_MS,
    shouldRetry: (error) => TRANSIENT_STATUSES.includes((error as { code?: unknown }).code),
  });
}

function commitOutcome(
  services: Services,
  { userId, messageId, dueDrift, shouldSettle = isRunning }: Settlement,
  outcome: ReplyOutcome,
): Promise<boolean> {
  const { firestore } = services;
  return runOptimisticWrite(firestore, async (batch) => {
    const reply = await readReply(services, userId, messageId);
    if (!reply || !shouldSettle(reply.record)) return false;
    const { conversationId, replacesMessageId, turn, tool, reservation } = reply.record;
    const [user, conversation, turnReplies] = await Promise.all([
      readVersioned(getUserReference(firestore, userId)),
      readVersioned(getConversationCollection(firestore, userId).doc(conversationId)),
      replacesMessageId && outcome.status === 'done'
        ? readTurnReplies(services, userId, turn.userMessageId)
        : [],
    ]);
    if (!user || user.record.deletedAt || !conversation) return false;
    // The deletion of the conversation fails and refunds the reply.
    const isReadable = isConversationReadable(conversation.record, services.clock.now());
    if (!isReadable && outcome.status !== 'failed') return false;

    const settledReply = applyOutcome(
      { ...reply.record, dueDrift: dueDrift ?? reply.record.dueDrift },
      outcome,
      conversation.record,
    );
    batch.update(reply.reference, { ...settledReply }, reply.precondition);
    batch.update(
      conversation.reference,
      getConversationChanges(conversation.record, settledReply),
      conversation.precondition,
    );
    outcome.writeRecords?.(batch);

    const amount = reservation.amount - settledReply.creditsCharged;
    if (amount > 0) {
      const isProvoked =
        outcome.status === 'failed' &&
        (outcome.isProvoked ?? PROVOKED_FAILURES.includes(outcome.failure));
      refundCredits(services, batch, user, { messageId, tool, amount, reservation, isProvoked });
    }
    for (const replacedReply of turnReplies.filter((message) => !isRunning(message))) {
      batch.delete(getMessageCollection(firestore, userId).doc(replacedReply.id));
    }
    enqueueFollowUpJobs(services, batch, userId, conversation.record, settledReply);
    return true;
  });
}

/** Whether the reply to `userMessageId` may raise the drift of `goalId`. */
export function canRaiseDrift(
  { raisedDrift }: Pick<StoredConversation, 'raisedDrift'>,
  goalId: string,
  userMessageId: string,
): boolean {
  // A regenerated reply raises the same drift again, because the card goes with the old reply.
  return (raisedDrift[goalId] ?? userMessageId) === userMessageId;
}

/** Keeps a Message below Firestore's 1 MiB limit if a provider ignores the output token cap. */
export function limitContent(content: ReplyContent): ReplyContent {
  const { text, reasoning } = content;
  return {
    ...content,
    ...(text && { text: truncateText(text, LIMITS.messageLength) }),
    ...(reasoning && {
      reasoning: { ...reasoning, text: truncateText(reasoning.text, LIMITS.messageLength) },
    }),
  };
}

function applyOutcome(
  reply: StoredReply,
  outcome: ReplyOutcome,
  conversation: StoredConversation,
): StoredReply {
  const { status, content } = outcome;
  const settledReply = { ...reply, ...limitContent(content), status, leaseExpiresAt: null };
  switch (outcome.status) {
    case 'pending':
      return settledReply;
    case 'failed':
      return { ...settledReply, failure: outcome.failure, creditsCharged: 0 };
    case 'done':
      return {
        ...settledReply,
        creditsCharged: Math.min(outcome.cost ?? reply.price, reply.price),
        replacesMessageId: null,
        driftingGoals: reply.dueDrift.filter(({ goalId }) =>
          canRaiseDrift(conversation, goalId, reply.turn.userMessageId),
        ),
      };
  }
}

function getConversationChanges(
  conversation: StoredConversation,
  reply: StoredReply,
): Pick<StoredConversation, 'activeReplyId' | 'raisedDrift' | 'preview'> {
  const { userMessageId } = reply.turn;
  const raisedDrift = Object.fromEntries(
    reply.driftingGoals.map(({ goalId }) => [goalId, userMessageId]),
  );
  const isPreviewed =
    reply.status === 'done' &&
    conversation.lastUserMessageId === userMessageId &&
    !conversation.private;
  return {
    activeReplyId: conversation.activeReplyId === reply.id ? null : conversation.activeReplyId,
    raisedDrift: { ...conversation.raisedDrift, ...raisedDrift },
    preview: (isPreviewed && createMessagePreview(reply)) || conversation.preview,
  };
}

function enqueueFollowUpJobs(
  services: Services,
  batch: WriteBatch,
  userId: string,
  conversation: StoredConversation,
  reply: StoredReply,
): void {
  if (reply.status !== 'done' || conversation.private) return;
  const target = { userId, recordId: reply.turn.userMessageId };
  if (reply.shouldExtractMemory) enqueueJob(services, batch, { ...target, type: 'extract_memory' });
  if (conversation.titleSource === 'provisional') {
    enqueueJob(services, batch, { ...target, type: 'generate_title' });
  }
}
