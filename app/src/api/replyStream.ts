import {
  ApiError,
  chatEndpoints,
  REPLY_HEARTBEAT_INTERVAL_MS,
  type ReplyEvent,
  type ReplyRequest,
} from '@keel/core';
import { createParser } from 'eventsource-parser';
import { getServices } from '../services/services';
import { runAbortable } from './cancellation';
import { getAuthorizationHeaders, parseErrorResponse, throwNetworkError } from './client';

/** Covers a cold start of the function and the upload of a long message. */
const RESPONSE_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 3 * REPLY_HEARTBEAT_INTERVAL_MS;
const DEADLINE_CHECK_INTERVAL_MS = 1_000;

interface StreamOptions {
  signals: AbortSignal[];
  onEvent(event: ReplyEvent): void;
}

/**
 * Sends `request` and reports its events until `finished`. Rejects with the server's `ApiError`, or
 * with `network_unreachable` if the connection breaks, stalls or is aborted before that event.
 */
export function streamReply(
  request: ReplyRequest,
  { signals, onEvent }: StreamOptions,
): Promise<void> {
  return runAbortable(signals, (connection) => readEvents(request, connection, onEvent));
}

async function readEvents(
  request: ReplyRequest,
  connection: AbortController,
  onEvent: StreamOptions['onEvent'],
): Promise<void> {
  // A deadline is cheaper than a new timer for each of up to 100 chunks a second.
  let deadline = Date.now() + RESPONSE_TIMEOUT_MS;
  const timer = setInterval(() => {
    if (Date.now() >= deadline) connection.abort();
  }, DEADLINE_CHECK_INTERVAL_MS);

  let isFinished = false;
  const parser = createParser({
    onEvent({ data }) {
      const event = parseReplyEvent(data);
      isFinished = event.type === 'finished';
      onEvent(event);
    },
  });

  try {
    const reader = await openStream(request, connection.signal);
    const decoder = new TextDecoder();
    while (!isFinished) {
      deadline = Date.now() + IDLE_TIMEOUT_MS;
      const { done, value } = await reader.read().catch(throwNetworkError);
      if (done) throwNetworkError('Reply stream ended without a finished event');
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    clearInterval(timer);
    if (!isFinished) connection.abort();
  }
}

async function openStream(
  request: ReplyRequest,
  signal: AbortSignal,
): Promise<ReadableStreamDefaultReader<Uint8Array>> {
  const { apiUrl, streamingFetch } = getServices();
  const { method, path } = chatEndpoints.createReply;
  const response = await streamingFetch(apiUrl + path, {
    method,
    headers: {
      ...(await getAuthorizationHeaders()),
      Accept: 'text/event-stream',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(request),
    signal,
  }).catch(throwNetworkError);
  if (response.ok && response.body) return response.body.getReader();
  throw parseErrorResponse(response.status, await response.json().catch(() => undefined));
}

function parseReplyEvent(data: string): ReplyEvent {
  try {
    return chatEndpoints.createReply.response.parse(JSON.parse(data));
  } catch {
    throw new ApiError('service_unavailable', 'Reply event violates its schema');
  }
}
