import { delay } from 'es-toolkit';
import type { Response } from 'express';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { streamEvents } from './eventStream';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('writes a heartbeat every 5 seconds until the last event', async () => {
  const response = { writeHead: vi.fn(), write: vi.fn(), end: vi.fn() };

  void streamEvents(response as unknown as Response, async (sendEvent) => {
    await delay(11_000);
    sendEvent({ type: 'text', delta: 'a\n\nb' });
  });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(response.write.mock.calls.flat()).toEqual([
    ': heartbeat\n\n',
    ': heartbeat\n\n',
    'data: {"type":"text","delta":"a\\n\\nb"}\n\n',
  ]);
});
