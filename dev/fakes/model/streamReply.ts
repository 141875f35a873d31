import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';
import type { Behavior, ReplyContent } from './behavior';
import { dropConnection, type Exchange } from './exchange';

const PACED_CHUNKS_PER_SECOND = 70;
const PACED_FIRST_CHUNK_DELAY_MS = 500;
const MAX_PACED_DURATION_SEC = 6;

type FinishReason = 'stop' | 'length' | 'content_filter';

/** Formats the parts of a reply as the server-sent events of one protocol. */
export interface StreamFormat {
  formatDelta(field: 'text' | 'reasoning' | 'refusal', delta: string): string;
  formatEnding(content: ReplyContent, finishReason: FinishReason): string[];
}

export async function streamReply(
  { response, behavior, released, isPaced }: Exchange,
  content: ReplyContent,
  format: StreamFormat,
): Promise<void> {
  const { chunking, ending } = behavior;
  const formatField = (field: 'text' | 'reasoning' | 'refusal', text = '') =>
    splitText(text, chunking).map((delta) => format.formatDelta(field, delta));
  const events = [
    ...formatField('reasoning', content.reasoning),
    ...formatField('text', content.text),
    ...formatField('refusal', behavior.refusal),
  ];
  const pacedRate = Math.max(PACED_CHUNKS_PER_SECOND, events.length / MAX_PACED_DURATION_SEC);
  const chunksPerSecond = behavior.chunksPerSecond ?? (isPaced ? pacedRate : Infinity);

  async function writeEvents(eventTexts: string[]): Promise<void> {
    const bytes = Buffer.from(eventTexts.join(''));
    const chunks = chunking === 'byte' ? [...bytes].map((byte) => Buffer.of(byte)) : eventTexts;
    const startTime = performance.now();
    for (const [index, chunk] of chunks.entries()) {
      // Each chunk has an absolute due time, so timer drift does not add up over a long reply.
      const waitMs = startTime + (index * 1000) / chunksPerSecond - performance.now();
      await (waitMs > 0 ? delay(waitMs) : yieldToEventLoop());
      if (response.destroyed) return;
      response.write(chunk);
    }
  }

  response.type('text/event-stream').flushHeaders();
  if (isPaced) await delay(PACED_FIRST_CHUNK_DELAY_MS);
  await writeEvents(events);
  await released?.opened;
  await writeEvents(formatField('text', behavior.textAfterHold));
  if (ending === 'stall') return;
  if (ending === 'drop') return dropConnection(response);
  if (ending !== 'none') await writeEvents(format.formatEnding(content, ending ?? 'stop'));
  response.end();
}

function splitText(text: string, chunking: Behavior['chunking']): string[] {
  if (text === '') return [];
  return chunking === 'whole' ? [text] : text.split(/(?<=\s)(?=\S)/);
}
