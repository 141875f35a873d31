import type { ReplyEvent } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { encodeEvent, stubReplyStreams } from '../../testing/replyStreams';
import { streamReply } from './replyStream';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStream() {
  const streams = stubReplyStreams();
  const events: ReplyEvent[] = [];
  const outcome = streamReply(
    {
      requestId: randomUUID(),
      conversationId: randomUUID(),
      persona: 'companion',
      action: { type: 'send', text: 'Hi', toolRequest: { tool: 'none' }, attachmentIds: [] },
    },
    { signals: [], onEvent: (event) => events.push(event) },
  ).then(
    () => 'finished',
    (error) => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { stream: streams[0], events, outcome };
}

it('decodes multi-byte characters that arrive one byte per chunk', async () => {
  const { stream, events, outcome } = await openStream();
  stream.start();

  for (const byte of encodeEvent({ type: 'text', delta: '目标🎯' })) {
    stream.writeBytes(Uint8Array.of(byte));
  }
  stream.finish();
  await outcome;

  expect(events[1]).toEqual({ type: 'text', delta: '目标🎯' });
});

it('rejects with the error code of a blocked request', async () => {
  const { stream, outcome } = await openStream();

  stream.reject('insufficient_credits');

  expect(await outcome).toBe('insufficient_credits');
});

it('rejects when the response ends without a finished event', async () => {
  const { stream, outcome } = await openStream();
  stream.start();

  stream.close();

  expect(await outcome).toBe('network_unreachable');
});

it('rejects after 15 seconds without data', async () => {
  const { stream, outcome } = await openStream();
  stream.start();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('network_unreachable');
});

it('restarts the idle timeout on a heartbeat', async () => {
  const { stream, outcome } = await openStream();
  stream.start();
  await jest.advanceTimersByTimeAsync(10_000);

  stream.writeBytes(new TextEncoder().encode(': heartbeat\n\n'));
  await jest.advanceTimersByTimeAsync(10_000);
  stream.finish();

  expect(await outcome).toBe('finished');
});

it('rejects an event that is not JSON', async () => {
  const { stream, outcome } = await openStream();
  stream.start();

  stream.writeBytes(new TextEncoder().encode('data: <html>\n\n'));

  expect(await outcome).toBe('service_unavailable');
});
