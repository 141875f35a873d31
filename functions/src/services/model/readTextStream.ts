import { once } from 'node:events';
import { toModelError } from './modelErrors';
import { ModelError, type TextRequest, type TextResult } from './modelProvider';

/** What one chunk of either streaming protocol adds to the result. */
export interface TextUpdate {
  text?: string | null;
  reasoning?: string | null;
  refusal?: string | null;
  functionCalls?: { index: number; name?: string; arguments?: string }[];
  sources?: TextResult['sources'];
  finishReason?: 'completed' | 'length' | 'refused';
}

interface ReadOptions extends Pick<TextRequest, 'signal' | 'onText' | 'onReasoning'> {
  /** Longest wait for the first chunk, and between two chunks. */
  stallTimeoutMs: number;
}

/**
 * Accumulates the stream that `openStream` returns. The `openai` client ends a stream without an
 * error when it is aborted or closed early, so only a finish reason proves that it is complete.
 */
export async function readTextStream(
  openStream: (signal: AbortSignal) => AsyncIterable<TextUpdate>,
  { signal, onText, onReasoning, stallTimeoutMs }: ReadOptions,
): Promise<TextResult> {
  const stallController = new AbortController();
  const stallTimer = setTimeout(() => stallController.abort(), stallTimeoutMs);
  const streamSignal = AbortSignal.any([stallController.signal, ...(signal ? [signal] : [])]);
  const updates: TextUpdate[] = [];
  async function readUpdates(): Promise<void> {
    for await (const update of openStream(streamSignal)) {
      if (streamSignal.aborted) return;
      stallTimer.refresh();
      updates.push(update);
      if (update.reasoning) onReasoning?.(update.reasoning);
      if (update.text) onText?.(update.text);
    }
  }

  let streamError = new ModelError('interrupted', 'Model stream ended without a finish reason');
  try {
    // The client ignores an abort while it waits for a `Retry-After` delay, which has no limit.
    await Promise.race([readUpdates(), once(streamSignal, 'abort')]);
  } catch (error) {
    streamError = toModelError(error);
  }
  clearTimeout(stallTimer);
  const hasStalled = stallController.signal.aborted;
  // Node keeps a combined signal in memory for as long as it has a listener and has not fired.
  stallController.abort();

  // The stream is read to its end, past the finish reason, so that its connection can be reused.
  const finishReason = updates.find((update) => update.finishReason)?.finishReason;
  if (finishReason) return mergeUpdates(updates, finishReason);
  if (signal?.aborted) return mergeUpdates(updates, 'aborted');
  if (hasStalled) {
    throw new ModelError('timeout', `Model stream sent nothing for ${stallTimeoutMs} ms`);
  }
  if (streamError.failure !== 'refused') throw streamError;
  return mergeUpdates([{ refusal: streamError.message }], 'refused');
}

function mergeUpdates(updates: TextUpdate[], finishReason: TextResult['finishReason']): TextResult {
  const joinField = (field: 'text' | 'reasoning' | 'refusal') =>
    updates.map((update) => update[field] ?? '').join('');
  const refusal = joinField('refusal');
  if (refusal || finishReason === 'refused') {
    // Text that precedes a content filter's cut is a fragment of a reply, not a refusal.
    return {
      finishReason: 'refused',
      text: refusal,
      reasoning: '',
      functionCalls: [],
      sources: [],
    };
  }
  return {
    finishReason,
    text: joinField('text'),
    reasoning: joinField('reasoning'),
    functionCalls: mergeFunctionCalls(updates),
    sources: updates.flatMap((update) => update.sources ?? []),
  };
}

function mergeFunctionCalls(updates: TextUpdate[]): TextResult['functionCalls'] {
  const callsByIndex = new Map<number, TextResult['functionCalls'][number]>();
  for (const fragment of updates.flatMap((update) => update.functionCalls ?? [])) {
    const call = callsByIndex.get(fragment.index);
    callsByIndex.set(fragment.index, {
      name: call?.name || (fragment.name ?? ''),
      arguments: (call?.arguments ?? '') + (fragment.arguments ?? ''),
    });
  }
  return [...callsByIndex.values()];
}
