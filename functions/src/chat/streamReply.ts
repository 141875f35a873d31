import { hasErrorCode, type ReplyRequest, type ReplyState } from '@keel/core';
import type { Response } from 'express';
import type { Services } from '../services/services';
import { streamEvents } from './eventStream';
import { requireMessage } from './records';
import { readBalance, readReplyState, refreshReplyState } from './replyState';
import { runReply } from './runReply';
import { startReply, type StartedReply } from './startReply';

/** Answers `request` with server-sent events. A blocked request throws before the first one. */
export async function streamReply(
  services: Services,
  userId: string,
  request: ReplyRequest,
  response: Response,
): Promise<void> {
  const startedReply = await startReply(services, userId, request);
  if (!startedReply) return replayReply(services, userId, request, response);
  const { conversation, reply, userMessage, credits } = startedReply;
  await streamEvents(response, async (sendEvent) => {
    sendEvent({ type: 'started', conversation, message: reply, userMessage, credits });
    await runReply(services, startedReply, sendEvent);
    sendEvent({ type: 'finished', ...(await readFinalState(services, userId, startedReply)) });
  });
}

/** Answers a repeated request id from the stored reply. */
async function replayReply(
  services: Services,
  userId: string,
  { requestId, conversationId, action }: ReplyRequest,
  response: Response,
): Promise<void> {
  const location = { userId, conversationId };
  const { turn } = await requireMessage(services, location, requestId);
  const [state, userMessage] = await Promise.all([
    refreshReplyState(services, { userId, messageId: requestId }),
    action.type === 'regenerate' ? null : requireMessage(services, location, turn.userMessageId),
  ]);
  await streamEvents(response, async (sendEvent) => {
    sendEvent({ type: 'started', ...state, userMessage });
    sendEvent({ type: 'finished', ...state });
  });
}

async function readFinalState(
  services: Services,
  userId: string,
  { conversation, reply }: StartedReply,
): Promise<ReplyState> {
  try {
    return await readReplyState(services, { userId, messageId: reply.id });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    // The conversation was deleted during the reply, which fails and refunds it.
    return {
      conversation: { ...conversation, deletedAt: services.clock.now().toISOString() },
      message: { ...reply, status: 'failed', failure: 'stopped', creditsCharged: 0 },
      credits: await readBalance(services, userId),
    };
  }
}
