import { differenceInSeconds } from 'date-fns';
import { MODEL_BUDGET } from '../config/modelBudget';
import {
  buildProposal,
  introduceProposal,
  PROPOSE_CHANGES_FUNCTION,
  type ProposalContext,
} from './proposals';
import type { ReplyContext, ReplyOutcome } from './replyGenerator';
import { getTextOutcome } from './textOutcome';

/** Generates a reply with no tool or with intense thinking. Either can carry a proposal. */
export async function generateTextReply(
  { services, toolRequest, modelMessages, signal, onText, onReasoning }: ReplyContext,
  proposalContext: ProposalContext,
): Promise<ReplyOutcome> {
  const { intent } = proposalContext;
  const isThinking = toolRequest.tool === 'thinking';
  const requiresProposal = intent.type === 'extract_tasks' || intent.type === 'split_task';
  const startTime = services.clock.now();
  let firstTextTime: Date | undefined;

  const result = await services.modelProvider.streamText({
    capability: isThinking ? 'thinking' : 'text',
    messages: modelMessages,
    maxOutputTokens: isThinking
      ? MODEL_BUDGET.thinkingOutputTokenCount
      : MODEL_BUDGET.textOutputTokenCount,
    functions: [PROPOSE_CHANGES_FUNCTION],
    requiredFunctionName: requiresProposal ? PROPOSE_CHANGES_FUNCTION.name : undefined,
    signal,
    onText(delta) {
      firstTextTime ??= services.clock.now();
      onText(delta);
    },
    onReasoning: isThinking ? onReasoning : undefined,
  });

  const { finishReason } = result;
  const durationSec = differenceInSeconds(firstTextTime ?? services.clock.now(), startTime);
  const reasoning = isThinking
    ? { text: result.reasoning, durationSec: Math.max(1, durationSec) }
    : null;
  if (finishReason === 'refused' || finishReason === 'aborted') {
    return getTextOutcome(result, { reasoning });
  }

  const proposal = buildProposal(result.functionCalls, proposalContext);
  if (proposal) {
    const text = result.text.trim() ? result.text : introduceProposal(proposal, intent);
    return getTextOutcome({ finishReason, text }, { reasoning, proposal });
  }
  if (requiresProposal) return { status: 'failed', failure: 'no_tasks_found', content: {} };
  return getTextOutcome(result, { reasoning });
}
