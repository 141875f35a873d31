import { chatEndpoints, mediaKindSchema, type Tool } from '@keel/core';
import { callApi } from '../../api/client';
import { getActiveReply, updateActiveReply } from './replyStore';

export function isStoppable(tool: Tool): boolean {
  return !mediaKindSchema.safeParse(tool).success;
}

/**
 * Asks the server to stop the active reply, which then finishes as usual. The server does not know
 * an unacknowledged request, so `requestReply` repeats this call after the acknowledgement.
 */
export async function stopReply(conversationId: string): Promise<void> {
  const reply = getActiveReply(conversationId);
  if (!reply) return;
  updateActiveReply(conversationId, { isStopping: true });
  if (reply.pendingRequest) return;
  try {
    await callApi(chatEndpoints.stopReply, { messageId: reply.messageId });
  } catch (error) {
    updateActiveReply(conversationId, { isStopping: false });
    throw error;
  }
}
