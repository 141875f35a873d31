import { REPLY_HEARTBEAT_INTERVAL_MS, replyEventSchema, type ReplyEvent } from '@keel/core';
import type { Response } from 'express';

/** Responds with the server-sent events that `produceEvents` sends, and heartbeats until it ends. */
export async function streamEvents(
  response: Response,
  produceEvents: (sendEvent: (event: ReplyEvent) => void) => Promise<void>,
): Promise<void> {
  response.writeHead(200, { 'Content-Type': 'text/event-stream; charset=utf-8' });
  const heartbeatTimer = setInterval(
    () => response.write(': heartbeat\n\n'),
    REPLY_HEARTBEAT_INTERVAL_MS,
  );
  try {
    await produceEvents((event) => {
      // Parsing removes the fields of stored records that only the server may read.
      response.write(`data: ${JSON.stringify(replyEventSchema.parse(event))}\n\n`);
    });
  } finally {
    clearInterval(heartbeatTimer);
  }
  response.end();
}
