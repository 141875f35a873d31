import type { TextResult } from '../services/model/modelProvider';
import type { ReplyContent, ReplyOutcome } from './replyGenerator';

const TRUNCATION_BY_FINISH_REASON = {
  completed: null,
  length: 'length',
  aborted: 'stopped',
} as const;

/**
 * Returns the outcome of a reply that streams the text of `result`. `content` is stored with the
 * text if the reply is done.
 */
export function getTextOutcome(
  { finishReason, text }: Pick<TextResult, 'finishReason' | 'text'>,
  content: ReplyContent,
): ReplyOutcome {
  if (finishReason === 'refused') {
    return { status: 'failed', failure: 'refused', content: { text: text.trim() } };
  }
  if (text.trim() === '') {
    const failure = finishReason === 'aborted' ? 'stopped' : 'interrupted';
    // A user can ask for an empty answer, and still read the reasoning that precedes it.
    return { status: 'failed', failure, isProvoked: true, content: {} };
  }
  const truncation = TRUNCATION_BY_FINISH_REASON[finishReason];
  return { status: 'done', content: { ...content, text, truncation } };
}
