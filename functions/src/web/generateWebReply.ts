import type { ReplyGenerator } from '../chat/replyGenerator';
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

  const { finishReason } = result;
  const text = result.text.trim() && result.text;
  if (finishReason === 'refused')
    return { status: 'failed', failure: 'refused', content: { text } };
  if (finishReason === 'aborted') {
    return text
      ? { status: 'done', content: { text, truncation: 'stopped' } }
      : { status: 'failed', failure: 'stopped', content: {} };
  }
  if (!text) return { status: 'failed', failure: 'interrupted', content: {} };
  const sources = selectSources(result.sources);
  if (sources.length === 0)
    return { status: 'failed', failure: 'no_sources', content: { text: '' } };
  const truncation = finishReason === 'length' ? 'length' : null;
  return { status: 'done', content: { text, sources, truncation } };
};
