import type { ReplyGenerator } from '../chat/replyGenerator';
import { getTextOutcome } from '../chat/textOutcome';
import { MODEL_BUDGET } from '../config/modelBudget';
import { selectSources } from './selectSources';

/** Generates a reply from a web search. It fails without a source, since it may then be invented. */
export const generateWebReply: ReplyGenerator = async (context) => {
  const { services, modelMessages, signal, onText } = context;
  const result = await services.modelProvider.streamText({
    capability: 'web',
    messages: modelMessages,
    maxOutputTokens: MODEL_BUDGET.textOutputTokenCount,
    signal,
    onText,
  });

  const sources = selectSources(result.sources);
  const outcome = getTextOutcome(result, { sources });
  // Sources arrive with the last event, so a stopped reply has none.
  if (outcome.status === 'done' && sources.length === 0 && result.finishReason !== 'aborted') {
    return { status: 'failed', failure: 'no_sources', content: { text: '' } };
  }
  return outcome;
};
