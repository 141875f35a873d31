import {
  hasErrorCode,
  type Artifact,
  type Conversation,
  type Message,
  type ReplyFailure,
  type ToolRequest,
} from '@keel/core';
import type { WriteBatch } from 'firebase-admin/firestore';
import { ModelError, type ModelMessage } from '../services/model/modelProvider';
import type { Services } from '../services/services';

export interface ReplyContext {
  services: Services;
  userId: string;
  conversation: Conversation;
  /** The reply, whose credits are reserved. */
  message: Message;
  /** Text of the user message that the reply answers. */
  prompt: string;
  toolRequest: ToolRequest;
  /** The artifact version that `prompt` revises. */
  revisedArtifact: Artifact | undefined;
  /** System context and history, ending with the user message. Empty for the media tools. */
  modelMessages: ModelMessage[];
  /** Fires when the user stops the reply. */
  signal: AbortSignal;
  onText(delta: string): void;
  onReasoning(delta: string): void;
}

export type ReplyContent = Partial<
  Pick<Message, 'text' | 'truncation' | 'reasoning' | 'sources' | 'media' | 'artifact' | 'proposal'>
>;

interface OutcomeBase {
  content: ReplyContent;
  /** Adds the writes that must commit together with the Message. */
  writeRecords?(batch: WriteBatch): void;
}

export type ReplyOutcome =
  /** `cost` below the reserved price refunds the difference. */
  | (OutcomeBase & { status: 'done'; cost?: number })
  /** A media job owns the reply and settles it later. The conversation accepts new messages. */
  | (OutcomeBase & { status: 'pending' })
  /** `isProvoked` counts the refund as caused by the user, although `failure` usually is not. */
  | (OutcomeBase & { status: 'failed'; failure: ReplyFailure; isProvoked?: true });

/** Produces the reply for one tool. A thrown error fails the reply and refunds it. */
export type ReplyGenerator = (context: ReplyContext) => Promise<ReplyOutcome>;

/** Returns the cause that the user is shown for an error thrown during generation. */
export function getReplyFailure(error: unknown): ReplyFailure {
  if (error instanceof ModelError) return error.failure;
  return hasErrorCode(error, 'storage_unavailable') ? 'storage_failed' : 'interrupted';
}
