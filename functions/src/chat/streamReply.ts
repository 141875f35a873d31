import {
  ApiError,
  chatEndpoints,
  hasErrorCode,
  type ReplyRequest,
  type ReplyState,
} from '@keel/core';
import type { Response } from 'express';
import { authenticateUser, verifyIdToken } from '../http/authenticate';
import { parseInput, type RouteContext } from '../http/route';
import type { Services } from '../services/services';
import { streamEvents } from './eventStream';
import { getConversationCollection, requireMessage } from './records';
import { readBalance, readReplyState, refreshReplyState } from './replyState';
import { runReply } from './runReply';
import { isRequestAccepted, startReply, type StartedReply } from './startReply';

/** Answers `createReply` with server-sent events. A blocked request throws before the first one. */
export async function streamReply({ services, request, response }: RouteContext): Promise<void> {
  // `startReply` checks the User together with its other reads, which saves a round trip.
  const { uid: userId } = await verifyIdToken(services, request);
  const replyRequest = parseInput(chatEndpoints.createReply, request);
  let startedReply: StartedReply;
  try {
    startedReply = await startReply(services, userId, replyRequest);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A missing or deleted User is the cause to report, whichever check failed first.
    await authenticateUser(services, request);
    // The first of two requests with one id can fail the second in any check, the balance included.
    if (!(await isRequestAccepted(services, userId, replyRequest))) throw error;
    return replayReply(services, userId, replyRequest, response);
  }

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
    // Another request deleted the conversation, or failed the reply and replaced it.
    const reference = getConversationCollection(services.firestore, userId).doc(conversation.id);
    const deletedAt = services.clock.now().toISOString();
    return {
      conversation: (await reference.get()).data() ?? { ...conversation, deletedAt },
      message: { ...reply, status: 'failed', failure: 'stopped', creditsCharged: 0 },
      credits: await readBalance(services, userId),
    };
  }
}
