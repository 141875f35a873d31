import type { Message, ReplyEvent } from '@keel/core';
import { generateArtifactReply } from '../artifacts/generateArtifactReply';
import { generateMediaReply } from '../media/generateMediaReply';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { generateWebReply } from '../web/generateWebReply';
import { buildModelMessages } from './context/modelContext';
import type { UserData } from './context/userData';
import { generateTextReply } from './generateTextReply';
import { hasMediaTool, isStreaming, type Intent } from './records';
import { getReplyFailure, type ReplyContext, type ReplyOutcome } from './replyGenerator';
import { holdLease } from './replyLease';
import { settleReply } from './settleReply';
import type { StartedReply } from './startReply';

/** Generates a started reply under its lease, and settles it whatever the outcome. */
export async function runReply(
  services: Services,
  { user, conversation, reply, getContextRecords }: StartedReply,
  sendEvent: (event: ReplyEvent) => void,
): Promise<void> {
  const { toolRequest, intent } = reply.turn;
  const target = { userId: user.authId, messageId: reply.id };
  let text = '';
  let dueDrift: Message['driftingGoals'] = [];
  let outcome: ReplyOutcome;

  const lease = holdLease(services, target, () => ({ text }));
  try {
    const records = await getContextRecords();
    dueDrift = records.userData.dueDrift;
    const context: ReplyContext = {
      services,
      userId: target.userId,
      conversation,
      message: reply,
      prompt: records.userMessage.text,
      toolRequest,
      revisedArtifact: records.revisedArtifact,
      modelMessages: hasMediaTool(reply)
        ? []
        : await buildModelMessages(services, user, reply, records),
      signal: lease.signal,
      onText(delta) {
        text += delta;
        sendEvent({ type: 'text', delta });
      },
      onReasoning: (delta) => sendEvent({ type: 'reasoning', delta }),
    };
    outcome = await generateReply(context, intent, records.userData);
  } catch (error) {
    services.logger.error('Reply generation failed', { ...target, ...describeError(error) });
    outcome = { status: 'failed', failure: getReplyFailure(error), content: { text } };
  } finally {
    lease.release();
  }
  // A repeated commit must not queue the media job of a `pending` reply a second time.
  await settleReply(services, { ...target, dueDrift, shouldSettle: isStreaming }, outcome);
}

function generateReply(
  context: ReplyContext,
  intent: Intent,
  userData: UserData,
): Promise<ReplyOutcome> {
  switch (context.toolRequest.tool) {
    case 'none':
    case 'thinking':
      return generateTextReply(context, { messageId: context.message.id, intent, userData });
    case 'web':
      return generateWebReply(context);
    case 'artifact':
      return generateArtifactReply(context);
    case 'image':
    case 'video':
    case 'audio':
      return generateMediaReply(context);
  }
}
