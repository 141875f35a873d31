import { hasErrorCode, type Message, type ReplyEvent, type ReplyFailure } from '@keel/core';
import { generateArtifactReply } from '../artifacts/generateArtifactReply';
import { generateMediaReply } from '../media/generateMediaReply';
import { describeError } from '../services/describeError';
import { ModelError } from '../services/model/modelProvider';
import type { Services } from '../services/services';
import { generateWebReply } from '../web/generateWebReply';
import { buildModelMessages } from './context/modelContext';
import type { UserData } from './context/userData';
import { generateTextReply } from './generateTextReply';
import { hasMediaTool, type Intent } from './records';
import type { ReplyContext, ReplyOutcome } from './replyGenerator';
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
      revisedArtifactId: intent.type === 'revise_artifact' ? intent.artifactId : null,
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
    outcome = { status: 'failed', failure: classifyError(error), content: { text } };
  } finally {
    lease.release();
  }
  await settleReply(services, { ...target, dueDrift }, outcome);
}

function classifyError(error: unknown): ReplyFailure {
  if (error instanceof ModelError) return error.failure;
  return hasErrorCode(error, 'storage_unavailable') ? 'storage_failed' : 'interrupted';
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
