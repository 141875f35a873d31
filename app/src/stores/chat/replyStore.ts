import type { Attachment, ReplyRequest } from '@keel/core';
import { omit } from 'es-toolkit/object/omit';
import { create } from 'zustand';

/** A request that the server has not acknowledged yet. */
export interface PendingRequest {
  request: ReplyRequest;
  attachments: Attachment[];
}

/** The reply that is being requested, streamed or recovered in one conversation. */
export interface ActiveReply {
  messageId: string;
  pendingRequest: PendingRequest | null;
  /** Epoch milliseconds. */
  startTime: number;
  canStop: boolean;
  isReconnecting: boolean;
  isStopping: boolean;
  text: string;
  reasoning: string;
}

/** Active replies by conversation id. */
const useReplyStore = create<Record<string, ActiveReply>>(() => ({}));

export function useActiveReply<Value>(
  conversationId: string,
  selector: (reply: ActiveReply) => Value,
): Value | undefined {
  return useReplyStore((replies) => {
    const reply = replies[conversationId];
    return reply && selector(reply);
  });
}

export function getActiveReply(conversationId: string): ActiveReply | undefined {
  return useReplyStore.getState()[conversationId];
}

export function addActiveReply(
  conversationId: string,
  fields: Pick<ActiveReply, 'messageId' | 'canStop'> & Partial<ActiveReply>,
): void {
  useReplyStore.setState({
    [conversationId]: {
      pendingRequest: null,
      startTime: Date.now(),
      isReconnecting: false,
      isStopping: false,
      text: '',
      reasoning: '',
      ...fields,
    },
  });
}

export function updateActiveReply(conversationId: string, changes: Partial<ActiveReply>): void {
  const reply = getActiveReply(conversationId);
  if (reply) useReplyStore.setState({ [conversationId]: { ...reply, ...changes } });
}

export function removeActiveReply(conversationId: string): void {
  useReplyStore.setState((replies) => omit(replies, [conversationId]), true);
}

export function resetReplies(): void {
  useReplyStore.setState({}, true);
}
