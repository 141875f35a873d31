import {
  ApiError,
  mediaKindSchema,
  type Conversation,
  type Message,
  type PersonaKey,
  type ReportReason,
  type ToolRequest,
} from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { Reservation } from '../credits/ledger';
import { getUserCollection } from '../database/collections';
import { readVersioned, type Versioned } from '../database/optimisticWrite';
import type { Committed } from '../database/readChanges';
import type { Services } from '../services/services';

export interface ConversationState extends Conversation {
  /** Only a `provisional` title, cut from the first message, is replaced by a generated one. */
  titleSource: 'provisional' | 'generated' | 'user';
  /** The reply whose status is `streaming`. */
  activeReplyId: string | null;
  lastUserMessageId: string;
  /** Maps each goal whose drift was raised to the user message whose reply raised it. */
  raisedDrift: Record<string, string>;
}

export type StoredConversation = ConversationState & Committed;

/** What a user message asks for, beyond its text and tool. */
export type Intent =
  | { type: 'chat' }
  | { type: 'extract_tasks'; sourceMessageId: string; goalId: string | null }
  | { type: 'split_task'; goalId: string; taskId: string | null }
  | { type: 'revise_artifact'; artifactId: string };

/** The request that a user message and each of its replies share. */
export interface Turn {
  userMessageId: string;
  /** `createdAt` of the user message. */
  startedAt: string;
  toolRequest: ToolRequest;
  intent: Intent;
}

export interface StoredUserMessage extends Message {
  role: 'user';
  turn: Turn;
  /** Written by memory extraction. */
  memoryFingerprint?: string;
}

export interface StoredReply extends Message {
  role: 'assistant';
  turn: Turn;
  reservation: Reservation;
  /** Set while the status is `streaming`. Past this time the generating function counts as dead. */
  leaseExpiresAt: string | null;
  isStopRequested: boolean;
  shouldExtractMemory: boolean;
  /** Drift that a `pending` reply raises if it completes. */
  dueDrift: Message['driftingGoals'];
  reportedAt?: string;
}

export type StoredMessage = StoredUserMessage | StoredReply;

/** A reply that the user reported to the operator. Its id is the reply's. */
export interface Report {
  id: string;
  conversationId: string;
  private: boolean;
  reason: ReportReason;
  persona: PersonaKey;
  text: string;
  mediaAssetId: string | null;
  artifactId: string | null;
  createdAt: string;
}

export interface MessageLocation {
  userId: string;
  conversationId: string;
}

export function getConversationCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredConversation> {
  return getUserCollection(firestore, userId, 'conversations');
}

export function getMessageCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredMessage> {
  return getUserCollection(firestore, userId, 'messages');
}

export function getReportCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<Report> {
  return getUserCollection(firestore, userId, 'reports');
}

/** False once `conversation` is deleted or expired, even if its records still exist. */
export function isConversationReadable(conversation: Conversation, now: Date): boolean {
  const { deletedAt, expiresAt } = conversation;
  return deletedAt === null && (expiresAt === null || expiresAt > now.toISOString());
}

/** Reads a readable conversation, or throws `not_found`. */
export async function requireConversation(
  { firestore, clock }: Services,
  userId: string,
  conversationId: string,
): Promise<Versioned<StoredConversation>> {
  const reference = getConversationCollection(firestore, userId).doc(conversationId);
  const conversation = await readVersioned(reference);
  if (!conversation || !isConversationReadable(conversation.record, clock.now())) {
    throw new ApiError('not_found', `conversationId: no conversation ${conversationId}`);
  }
  return conversation;
}

/** Reads a message of the conversation `conversationId`, or throws `not_found`. */
export async function requireMessage(
  { firestore }: Services,
  { userId, conversationId }: MessageLocation,
  messageId: string,
): Promise<StoredMessage> {
  const message = (await getMessageCollection(firestore, userId).doc(messageId).get()).data();
  if (message?.conversationId !== conversationId) {
    throw new ApiError('not_found', `messageId: no message ${messageId} in the conversation`);
  }
  return message;
}

export async function readReply(
  { firestore }: Services,
  userId: string,
  messageId: string,
): Promise<Versioned<StoredReply> | undefined> {
  const message = await readVersioned(getMessageCollection(firestore, userId).doc(messageId));
  return message?.record.role === 'assistant' ? (message as Versioned<StoredReply>) : undefined;
}

/** Reads every reply to the user message `userMessageId`. */
export async function readTurnReplies(
  { firestore }: Services,
  userId: string,
  userMessageId: string,
): Promise<StoredMessage[]> {
  const { docs } = await getMessageCollection(firestore, userId)
    .where('turn.userMessageId', '==', userMessageId)
    .get();
  return docs.map((document) => document.data()).filter(({ role }) => role === 'assistant');
}

/** Reads a reply of a readable conversation, or throws `not_found`. */
export async function requireReply(
  services: Services,
  userId: string,
  messageId: string,
): Promise<{ reply: Versioned<StoredReply>; conversation: StoredConversation }> {
  const reply = await readReply(services, userId, messageId);
  if (!reply) throw new ApiError('not_found', `messageId: no reply ${messageId}`);
  const conversation = await requireConversation(services, userId, reply.record.conversationId);
  return { reply, conversation: conversation.record };
}

/** Whether a media job, which cannot be stopped, generates the output of `message`. */
export function hasMediaTool({ tool }: Message): boolean {
  return mediaKindSchema.safeParse(tool).success;
}

export function isRunning({ status }: Message): boolean {
  return status === 'streaming' || status === 'pending';
}

export function isStreaming({ status }: Message): boolean {
  return status === 'streaming';
}
