import { getActiveReply, updateActiveReply } from './replyStore';

/** Bounds renders to 10 a second, however many events arrive. */
const FLUSH_INTERVAL_MS = 100;

export interface DeltaBuffer {
  append(field: 'text' | 'reasoning', delta: string): void;
  flush(): void;
}

/** Collects the deltas of the active reply of `conversationId` and applies them in batches. */
export function createDeltaBuffer(conversationId: string): DeltaBuffer {
  let deltas = { text: '', reasoning: '' };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    const { text = '', reasoning = '' } = getActiveReply(conversationId) ?? {};
    updateActiveReply(conversationId, {
      text: text + deltas.text,
      reasoning: reasoning + deltas.reasoning,
    });
    deltas = { text: '', reasoning: '' };
  }

  return {
    append(field, delta) {
      deltas[field] += delta;
      timer ??= setTimeout(flush, FLUSH_INTERVAL_MS);
    },
    flush,
  };
}
