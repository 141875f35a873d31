import {
  DEFAULT_MESSAGE_FIELDS,
  deriveUserMessageId,
  type Message,
  type ReplyRequest,
} from '@keel/core';
import type { PendingRequest } from '../../../stores/chat/replyStore';

function createPlaceholder(request: ReplyRequest, fields: Partial<Message>): Message {
  return {
    ...DEFAULT_MESSAGE_FIELDS,
    id: request.requestId,
    conversationId: request.conversationId,
    role: 'assistant',
    text: '',
    tool: request.action.type === 'send' ? request.action.toolRequest.tool : 'none',
    persona: request.persona,
    status: 'streaming',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function addPlaceholders(messages: Message[], { request, attachments }: PendingRequest): Message[] {
  const { action, requestId } = request;
  if (action.type === 'edit' || messages.some(({ id }) => id === requestId)) return messages;
  if (action.type === 'regenerate') {
    return messages.map((message) =>
      message.id === action.messageId
        ? createPlaceholder(request, { tool: message.tool })
        : message,
    );
  }
  const reply = createPlaceholder(request, {});
  if (action.type !== 'send') return [...messages, reply];
  const userMessage = createPlaceholder(request, {
    id: deriveUserMessageId(requestId),
    role: 'user',
    status: 'pending',
    text: action.text,
    attachments,
  });
  return [...messages, userMessage, reply];
}

/**
 * Returns the messages to show, oldest first: an unacknowledged request appears as placeholders,
 * and a reply is hidden while its replacement runs.
 */
export function buildThread(
  messagesNewestFirst: Message[],
  pendingRequest: PendingRequest | null | undefined,
): Message[] {
  const replacedIds = new Set(
    messagesNewestFirst
      .filter(({ status }) => status !== 'failed')
      .map(({ replacesMessageId }) => replacesMessageId),
  );
  const messages = messagesNewestFirst.filter(({ id }) => !replacedIds.has(id)).reverse();
  return pendingRequest ? addPlaceholders(messages, pendingRequest) : messages;
}
