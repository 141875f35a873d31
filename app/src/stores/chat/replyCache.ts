import type { Message, ReplyAction, ReplyEvent, ReplyRequest, ReplyState } from '@keel/core';
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { updateCachedUser } from '../../api/account';
import { storeCachedConversation } from '../../api/conversations';
import { applyMessageChanges, getCachedMessages } from '../../api/messages';
import { queryClient } from '../../api/queryClient';

export type StartedEvent = Extract<ReplyEvent, { type: 'started' }>;

/** Mirrors in the query cache what the server stored when it accepted `request`. */
export function cacheStartedReply(request: ReplyRequest, event: StartedEvent): void {
  const { conversation, message, userMessage } = event;
  applyMessageChanges({
    conversation,
    messages: userMessage ? [userMessage, message] : [message],
    removedIds: getDiscardedReplyIds(conversation.id, request.action),
  });
  storeCachedConversation(conversation);
  updateCachedUser({ credits: event.credits });
}

/** Mirrors a reply that has stopped streaming. Once done, it replaces its earlier attempts. */
export function cacheFinishedReply({ conversation, message, credits }: ReplyState): void {
  updateCachedUser({ credits });
  const wasConversationDeleted = getCachedMessages(conversation.id).length === 0;
  if (wasConversationDeleted) return;
  const isDone = message.status === 'done';
  applyMessageChanges({
    conversation,
    messages: [message],
    removedIds: isDone ? getSiblingReplyIds(message) : [],
  });
  storeCachedConversation(conversation);
  if (!isDone || conversation.private) return;
  void queryClient.invalidateQueries({ queryKey: ['memoryItems'] });
  if (message.media) void queryClient.invalidateQueries({ queryKey: ['mediaAssets'] });
}

function isReply({ role }: Message): boolean {
  return role === 'assistant';
}

function getDiscardedReplyIds(conversationId: string, action: ReplyAction): string[] {
  const messages = getCachedMessages(conversationId);
  if (action.type === 'edit') return takeWhile(messages, isReply).map(({ id }) => id);
  if (action.type !== 'regenerate') return [];
  const target = messages.find(({ id }) => id === action.messageId);
  return target?.status === 'failed' ? [target.id] : [];
}

/** Returns the other replies to the user message that `reply` answers. */
function getSiblingReplyIds(reply: Message): string[] {
  const messages = getCachedMessages(reply.conversationId);
  const index = messages.findIndex(({ id }) => id === reply.id);
  if (index === -1) return [];
  return [
    ...takeRightWhile(messages.slice(0, index), isReply),
    ...takeWhile(messages.slice(index + 1), isReply),
  ].map(({ id }) => id);
}
