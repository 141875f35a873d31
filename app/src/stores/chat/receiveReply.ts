import type { ReplyRequest, ReplyState } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { throwNetworkError } from '../../api/client';
import { streamReply } from '../../api/replyStream';
import { createDeltaBuffer } from './deltaBuffer';
import type { StartedEvent } from './replyCache';

interface ReceiveOptions {
  signal: AbortSignal;
  onStarted(event: StartedEvent): void;
}

/**
 * Streams one attempt of `request` into the active reply. Returns the last state that the server
 * sent, which is still `streaming` if the connection was lost. Rejects if there was none.
 */
export async function receiveReply(
  request: ReplyRequest,
  { signal, onStarted }: ReceiveOptions,
): Promise<ReplyState> {
  if (signal.aborted) throwNetworkError('Request was aborted before it was sent');
  const deltas = createDeltaBuffer(request.conversationId);
  const connection = new AbortController();
  const disconnect = (): void => connection.abort();
  // A suspended or offline socket stays silent instead of failing, so it is closed at once.
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'background' && latestState) disconnect();
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (!isOnline) disconnect();
  });

  let latestState: ReplyState | undefined;
  let streamError: unknown;
  await streamReply(request, {
    signals: [signal, connection.signal],
    onEvent(event) {
      if ('delta' in event) return deltas.append(event.type, event.delta);
      latestState = event;
      if (event.type === 'started') onStarted(event);
    },
  }).catch((error: unknown) => (streamError = error));

  deltas.flush();
  appStateSubscription.remove();
  unsubscribeFromNetwork();
  if (!latestState || signal.aborted) throw streamError;
  return latestState;
}
