import { ApiError, DEFAULT_MESSAGE_FIELDS, type ReplyRequest } from '@keel/core';
import { addHours, addMilliseconds, max } from 'date-fns';
import type { Reservation } from '../credits/ledger';
import type { PromptPlan, TurnPlan } from './planTurn';
import { createMessagePreview } from './preview';
import type { ConversationState, StoredReply, StoredUserMessage, Turn } from './records';
import { getLeaseExpiry } from './replyLease';

const PRIVATE_TITLE = 'Private chat';
const PRIVATE_LIFETIME_HOURS = 24;
const PROVISIONAL_TITLE_LENGTH = 60;

/** The records that an accepted request writes. `userMessage` is null for a repeated turn. */
export interface TurnRecords {
  conversation: ConversationState;
  userMessage: StoredUserMessage | null;
  reply: StoredReply;
}

interface TurnInput {
  request: ReplyRequest;
  plan: TurnPlan;
  /** Undefined for the first message of a conversation. */
  conversation: ConversationState | undefined;
  reservation: Reservation;
  isMemoryPaused: boolean;
  now: Date;
}

export function buildTurnRecords(input: TurnInput): TurnRecords {
  const { request, plan, now } = input;
  // Messages are ordered by `createdAt`, so it must increase even if the servers' clocks differ.
  const startTime = input.conversation
    ? max([now, addMilliseconds(input.conversation.lastMessageAt, 1)])
    : now;
  const userMessage = plan.type === 'prompt' ? buildUserMessage(request, plan, startTime) : null;
  const conversation = input.conversation ?? buildConversation(request, userMessage);
  const reply = buildReply(input, conversation, startTime);
  return {
    userMessage,
    reply,
    conversation: {
      ...conversation,
      persona: request.persona,
      activeReplyId: reply.id,
      lastMessageAt: addMilliseconds(startTime, 1).toISOString(),
      lastUserMessageId: userMessage?.id ?? conversation.lastUserMessageId,
      preview:
        userMessage && !conversation.private
          ? createMessagePreview(userMessage)
          : conversation.preview,
      expiresAt: conversation.private ? addHours(now, PRIVATE_LIFETIME_HOURS).toISOString() : null,
    },
  };
}

function buildConversation(
  { conversationId, persona, newConversation }: ReplyRequest,
  firstMessage: StoredUserMessage | null,
): ConversationState {
  if (!newConversation || !firstMessage) {
    throw new ApiError('not_found', `conversationId: no conversation ${conversationId}`);
  }
  return {
    id: conversationId,
    title: newConversation.private
      ? PRIVATE_TITLE
      : createMessagePreview(firstMessage, PROVISIONAL_TITLE_LENGTH),
    titleSource: 'provisional',
    preview: '',
    persona,
    private: newConversation.private,
    goalId: newConversation.goalId,
    createdAt: firstMessage.createdAt,
    lastMessageAt: firstMessage.createdAt,
    expiresAt: null,
    deletedAt: null,
    activeReplyId: null,
    lastUserMessageId: firstMessage.id,
    raisedDrift: {},
  };
}

function buildTurn({ userMessageId, toolRequest, intent }: PromptPlan, startTime: Date): Turn {
  return { userMessageId, toolRequest, intent, startedAt: startTime.toISOString() };
}

function buildUserMessage(
  { conversationId, persona }: ReplyRequest,
  plan: PromptPlan,
  startTime: Date,
): StoredUserMessage {
  return {
    ...DEFAULT_MESSAGE_FIELDS,
    id: plan.userMessageId,
    conversationId,
    role: 'user',
    text: plan.text,
    attachments: plan.attachments,
    tool: plan.toolRequest.tool,
    persona,
    status: 'done',
    createdAt: startTime.toISOString(),
    turn: buildTurn(plan, startTime),
  };
}

function buildReply(
  { request, plan, reservation, isMemoryPaused, now }: TurnInput,
  conversation: ConversationState,
  startTime: Date,
): StoredReply {
  const previousReply = plan.type === 'repeat' ? plan.previousReply : null;
  const turn = plan.type === 'repeat' ? plan.previousReply.turn : buildTurn(plan, startTime);
  const isPreviousDone = previousReply?.status === 'done';
  // A Retry extracts only if its first attempt would have, so text sent during a pause stays out.
  const isUnextracted = previousReply ? !isPreviousDone && previousReply.shouldExtractMemory : true;
  return {
    ...DEFAULT_MESSAGE_FIELDS,
    id: request.requestId,
    conversationId: conversation.id,
    role: 'assistant',
    text: '',
    tool: turn.toolRequest.tool,
    persona: request.persona,
    status: 'streaming',
    price: plan.price,
    creditsCharged: plan.price,
    replacesMessageId: isPreviousDone
      ? previousReply.id
      : (previousReply?.replacesMessageId ?? null),
    createdAt: addMilliseconds(previousReply?.createdAt ?? startTime, 1).toISOString(),
    turn,
    reservation,
    leaseExpiresAt: getLeaseExpiry(now),
    isStopRequested: false,
    shouldExtractMemory:
      isUnextracted && turn.intent.type === 'chat' && !conversation.private && !isMemoryPaused,
    dueDrift: [],
  };
}
