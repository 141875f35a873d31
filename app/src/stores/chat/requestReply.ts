import {
  ApiError,
  hasErrorCode,
  type Attachment,
  type Message,
  type ReplyRequest,
  type ReplyState,
  type Tool,
} from '@keel/core';
import { noop } from 'es-toolkit/function/noop';
import { retry } from 'es-toolkit/function/retry';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { delay } from 'es-toolkit/promise/delay';
import { randomUUID } from 'expo-crypto';
import { userQuery } from '../../api/account';
import { getAccountSignal } from '../../api/cancellation';
import { isTransientError } from '../../api/client';
import { refreshConversations, refreshTitles } from '../../api/conversations';
import { getCachedMessages, refreshMessages } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { getUnsyncedEditCount } from '../goals/goalStore';
import { syncGoals } from '../goals/goalSync';
import { pollStreamingReply, resumeReply } from './pollReply';
import { receiveReply } from './receiveReply';
import { cacheFinishedReply, cacheStartedReply, type StartedEvent } from './replyCache';
import { addActiveReply, getActiveReply, removeActiveReply, updateActiveReply } from './replyStore';
import { isStoppable, stopReply } from './stopReply';

const RESEND_COUNT = 3;
const RESEND_DELAY_MS = 1_500;

/** A background job generates the title, so it is looked for after each of these delays. */
const TITLE_REFRESH_DELAYS_MS = [1_500, 4_000, 15_000];

export type ReplyInput = Omit<ReplyRequest, 'requestId'>;

export interface ReplyOptions {
  /** Shown with the user's message until the server acknowledges it. */
  attachments?: Attachment[];
  onAccepted?(): void;
}

/** Requests that the server may have accepted although no attempt got an answer. */
const unansweredRequests = new Map<string, ReplyRequest>();

export function forgetUnansweredRequests(): void {
  unansweredRequests.clear();
}

/**
 * Requests a reply and follows it, independently of any screen. Resolves with the reply once it is
 * done, failed or handed to a media job. Rejects with an `ApiError` if the request is not accepted.
 */
export async function requestReply(
  input: ReplyInput,
  { attachments = [], onAccepted }: ReplyOptions = {},
): Promise<Message> {
  const { conversationId } = input;
  if (getActiveReply(conversationId)) {
    throw new ApiError('reply_in_progress', `Conversation ${conversationId} has an active reply`);
  }
  const signal = getAccountSignal();
  const request = createRequest(input);
  addActiveReply(conversationId, {
    messageId: request.requestId,
    pendingRequest: { request, attachments },
    canStop: isStoppable(getRequestedTool(request)),
  });

  function handleStarted(event: StartedEvent): void {
    cacheStartedReply(request, event);
    updateActiveReply(conversationId, { pendingRequest: null, isReconnecting: false });
    onAccepted?.();
    // After a failure the Stop button is enabled again.
    if (getActiveReply(conversationId)?.isStopping) stopReply(conversationId).catch(noop);
  }

  try {
    // The model reads goals and tasks from the server.
    if (getUnsyncedEditCount() > 0) await syncGoals();
    let state = await sendRequest(request, signal, handleStarted);
    if (state.message.status === 'streaming') {
      state = await pollStreamingReply(state.message, signal);
    }
    cacheFinishedReply(state);
    resumeReply(state.message);
    if (request.newConversation?.private === false) refreshGeneratedTitle(signal).catch(noop);
    return state.message;
  } finally {
    removeActiveReply(conversationId);
  }
}

/** Reuses the id of an unanswered request with the same content, so that it is charged once. */
function createRequest(input: ReplyInput): ReplyRequest {
  const unansweredRequest = unansweredRequests.get(input.conversationId);
  unansweredRequests.delete(input.conversationId);
  const isRepeated = unansweredRequest && isEqual(unansweredRequest.action, input.action);
  return { ...input, requestId: isRepeated ? unansweredRequest.requestId : randomUUID() };
}

function getRequestedTool({ conversationId, action }: ReplyRequest): Tool {
  if (action.type === 'send') return action.toolRequest.tool;
  if (action.type !== 'regenerate' && action.type !== 'edit') return 'none';
  const messages = getCachedMessages(conversationId);
  return messages.find(({ id }) => id === action.messageId)?.tool ?? 'none';
}

async function sendRequest(
  request: ReplyRequest,
  signal: AbortSignal,
  onStarted: (event: StartedEvent) => void,
): Promise<ReplyState> {
  try {
    return await retry(() => receiveReply(request, { signal, onStarted }), {
      signal,
      retries: RESEND_COUNT,
      delay: RESEND_DELAY_MS,
      shouldRetry(error) {
        const willResend = isTransientError(error) && !signal.aborted;
        updateActiveReply(request.conversationId, { isReconnecting: willResend });
        return willResend;
      },
    });
  } catch (error) {
    if (!signal.aborted) handleRejection(request, error);
    throw error;
  }
}

/** Refreshes the cached records that `error` shows to be out of date. */
function handleRejection(request: ReplyRequest, error: unknown): void {
  if (isTransientError(error)) unansweredRequests.set(request.conversationId, request);
  if (hasErrorCode(error, 'insufficient_credits')) {
    void queryClient.invalidateQueries(userQuery);
  } else {
    refreshMessages(request.conversationId);
    void refreshConversations();
  }
}

async function refreshGeneratedTitle(signal: AbortSignal): Promise<void> {
  for (const delayMs of TITLE_REFRESH_DELAYS_MS) {
    await delay(delayMs, { signal });
    await refreshTitles();
  }
}
