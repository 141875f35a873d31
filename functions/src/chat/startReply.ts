import { ApiError, getRequiredCapability, type ReplyRequest } from '@keel/core';
import { noop, once } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { bindAttachments } from '../attachments/bindAttachments';
import { getUsageEntryReference, reserveCredits } from '../credits/ledger';
import { getUserReference, type StoredUser } from '../database/collections';
import { readVersioned, runOptimisticWrite, type Versioned } from '../database/optimisticWrite';
import { stampCommitTime } from '../database/readChanges';
import { assertToolInput } from '../media/assertToolInput';
import type { Services } from '../services/services';
import { readContextRecords, type ContextRecords } from './context/modelContext';
import { planTurn, requireGoal, type TurnPlan } from './planTurn';
import {
  getConversationCollection,
  getMessageCollection,
  isConversationReadable,
  readReply,
  type StoredConversation,
} from './records';
import { failReplyIfLeaseExpired } from './replyLease';
import { buildTurnRecords, type TurnRecords } from './turnRecords';

export interface StartedReply extends TurnRecords {
  user: StoredUser;
  /** The balance after the reservation. */
  credits: number;
  /** Reads on the first call only. */
  getContextRecords(): Promise<ContextRecords>;
}

/** Reserves the credits and stores the messages of `request` in one commit, or stores nothing. */
export function startReply(
  services: Services,
  userId: string,
  request: ReplyRequest,
): Promise<StartedReply> {
  // Reading the context in parallel with the commit saves a round trip. It is wasted if the commit
  // fails, so only the first attempt does it. `runReply` awaits the promise and handles its error.
  const prefetchContext = once((reply: StartedReply) => void reply.getContextRecords().catch(noop));
  return runOptimisticWrite(services.firestore, async (batch) => {
    const startedReply = await addTurn(services, batch, userId, request);
    prefetchContext(startedReply);
    return startedReply;
  });
}

async function addTurn(
  services: Services,
  batch: WriteBatch,
  userId: string,
  request: ReplyRequest,
): Promise<StartedReply> {
  const { firestore, clock } = services;
  const { requestId, conversationId } = request;
  const messages = getMessageCollection(firestore, userId);
  const conversationReference = getConversationCollection(firestore, userId).doc(conversationId);
  const [user, conversation, plan, isRepeated, existingMessage] = await Promise.all([
    readVersioned(getUserReference(firestore, userId)),
    readConversation(services, userId, request),
    planTurn(services, userId, request),
    isRequestAccepted(services, userId, request),
    messages.doc(requestId).get(),
  ]);
  if (!user || user.record.deletedAt) {
    throw new ApiError('account_deleted', `User ${userId} is missing or being deleted`);
  }
  if (isRepeated || existingMessage.exists) {
    throw new ApiError('conflict', `requestId: ${requestId} is already in use`);
  }
  assertToolAccepts(services, plan);
  if (conversation) assertConversationAccepts(services, conversation.record, plan);
  const activeReplyId = conversation?.record.activeReplyId;
  if (activeReplyId && (await expireActiveReply(services, userId, activeReplyId))) {
    // The refund changed the balance and the conversation, so both are read again.
    return addTurn(services, batch, userId, request);
  }

  const charge = { messageId: requestId, tool: plan.toolRequest.tool, amount: plan.price };
  const { reservation, credits } = reserveCredits(services, batch, user, charge);
  const records = buildTurnRecords({
    request,
    plan,
    conversation: conversation?.record,
    reservation,
    isMemoryPaused: user.record.memoryPaused,
    now: clock.now(),
  });
  const conversationFields = { ...records.conversation, ...stampCommitTime() };
  if (conversation) {
    batch.update(conversationReference, conversationFields, conversation.precondition);
  } else {
    batch.create(conversationReference, conversationFields);
  }
  if (records.userMessage) batch.set(messages.doc(records.userMessage.id), records.userMessage);
  batch.create(messages.doc(requestId), records.reply);
  for (const replyId of plan.obsoleteReplyIds) batch.delete(messages.doc(replyId));
  if (plan.type === 'prompt') bindAttachments(batch, plan.uploads, records.conversation);

  const turn = { ...records, user: user.record };
  return { ...turn, credits, getContextRecords: once(() => readContextRecords(services, turn)) };
}

export async function isRequestAccepted(
  { firestore }: Services,
  userId: string,
  { requestId }: ReplyRequest,
): Promise<boolean> {
  return (await getUsageEntryReference(firestore, userId, requestId).get()).exists;
}

/** Reads the conversation of `request`. If it is new, checks that its attached goal exists. */
async function readConversation(
  services: Services,
  userId: string,
  { conversationId, newConversation }: ReplyRequest,
): Promise<Versioned<StoredConversation> | undefined> {
  const goalId = newConversation?.goalId;
  const [conversation, [goalResult]] = await Promise.all([
    readVersioned(getConversationCollection(services.firestore, userId).doc(conversationId)),
    Promise.allSettled([goalId && requireGoal(services, userId, goalId)]),
  ]);
  if (!conversation && goalResult.status === 'rejected') throw goalResult.reason;
  return conversation;
}

function assertToolAccepts({ modelProvider }: Services, plan: TurnPlan): void {
  const capability = getRequiredCapability(plan.toolRequest);
  if (!modelProvider.availability[capability]) {
    throw new ApiError('tool_unavailable', `No model is configured for ${capability}`);
  }
  if (plan.type === 'prompt') assertToolInput(plan.toolRequest, plan.text, plan.attachments.length);
}

function assertConversationAccepts(
  { clock }: Services,
  conversation: StoredConversation,
  plan: TurnPlan,
): void {
  const { id, lastUserMessageId } = conversation;
  if (!isConversationReadable(conversation, clock.now())) {
    throw new ApiError('not_found', `conversationId: no conversation ${id}`);
  }
  if (plan.type === 'prompt' && plan.isEdit && plan.userMessageId !== lastUserMessageId) {
    throw new ApiError('conflict', 'action.messageId: only the last user message can be edited');
  }
}

/** Fails a streaming reply whose lease has expired and returns true. Throws if its lease is held. */
async function expireActiveReply(
  services: Services,
  userId: string,
  replyId: string,
): Promise<boolean> {
  const reply = (await readReply(services, userId, replyId))?.record;
  if (reply?.status !== 'streaming') return false;
  if (await failReplyIfLeaseExpired(services, userId, reply)) return true;
  throw new ApiError('reply_in_progress', `Reply ${replyId} is streaming`);
}
