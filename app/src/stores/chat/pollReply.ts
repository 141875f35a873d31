import { chatEndpoints, hasErrorCode, type Message, type ReplyState } from '@keel/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { getAccountSignal } from '../../api/cancellation';
import { callApi } from '../../api/client';
import { refreshMessages, updateCachedMessage } from '../../api/messages';
import { cacheFinishedReply } from './replyCache';
import { addActiveReply, getActiveReply, removeActiveReply, updateActiveReply } from './replyStore';
import { isStoppable } from './stopReply';

const STREAMING_POLL_INTERVAL_MS = 1_500;
const IMAGE_POLL_INTERVAL_MS = 2_000;
const MEDIA_POLL_INTERVAL_MS = 5_000;

const polledMediaReplyIds = new Set<string>();

/** Returns the stored reply, or undefined if it cannot be fetched now. Rejects if it is gone. */
async function fetchReply(reply: Message, signal: AbortSignal): Promise<ReplyState | undefined> {
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return undefined;
  try {
    return await callApi(chatEndpoints.getReply, { messageId: reply.id }, { signal });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) return undefined;
    refreshMessages(reply.conversationId);
    throw error;
  }
}

/** Polls the active `reply`, whose stream is unavailable, until it has stopped streaming. */
export async function pollStreamingReply(reply: Message, signal: AbortSignal): Promise<ReplyState> {
  const { conversationId } = reply;
  updateActiveReply(conversationId, { isReconnecting: true });
  for (;;) {
    const state = await fetchReply(reply, signal);
    if (state && state.message.status !== 'streaming') return state;
    const storedText = state?.message.text ?? '';
    const visibleText = getActiveReply(conversationId)?.text ?? '';
    if (storedText.length > visibleText.length) {
      updateActiveReply(conversationId, { text: storedText });
    }
    await delay(STREAMING_POLL_INTERVAL_MS, { signal });
  }
}

async function pollMediaReply(reply: Message, signal: AbortSignal): Promise<void> {
  const intervalMs = reply.tool === 'image' ? IMAGE_POLL_INTERVAL_MS : MEDIA_POLL_INTERVAL_MS;
  polledMediaReplyIds.add(reply.id);
  try {
    for (;;) {
      await delay(intervalMs, { signal });
      const state = await fetchReply(reply, signal);
      if (!state) continue;
      if (state.message.status !== 'pending') return cacheFinishedReply(state);
      updateCachedMessage(state.message);
    }
  } finally {
    polledMediaReplyIds.delete(reply.id);
  }
}

async function recoverStreamingReply(reply: Message, signal: AbortSignal): Promise<void> {
  addActiveReply(reply.conversationId, {
    messageId: reply.id,
    canStop: isStoppable(reply.tool),
    text: reply.text,
  });
  try {
    const state = await pollStreamingReply(reply, signal);
    cacheFinishedReply(state);
    if (state.message.status === 'pending') resumeReply(state.message);
  } finally {
    removeActiveReply(reply.conversationId);
  }
}

/**
 * Polls `reply` until it is done or failed, unless it is settled or followed already. A poll rejects
 * only on sign-out or when the reply has been deleted, and neither leaves anything to report.
 */
export function resumeReply(reply: Message): void {
  if (reply.status === 'streaming' && !getActiveReply(reply.conversationId)) {
    recoverStreamingReply(reply, getAccountSignal()).catch(noop);
  } else if (reply.status === 'pending' && !polledMediaReplyIds.has(reply.id)) {
    pollMediaReply(reply, getAccountSignal()).catch(noop);
  }
}
