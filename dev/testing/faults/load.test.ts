import { setTimeout as delay } from 'node:timers/promises';
import { createModelProvider } from '@keel/functions/services/model/openAiModelProvider';
import { mapAsync, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { getFakeModelVariables } from '../../fakes/model/fakeModelClient';
import { startHeldReply } from '../integration/chat/chatFixtures';
import { startTestServer } from '../testServer';

const STREAM_COUNT = Number(process.env.KEEL_LOAD_STREAMS ?? 0);
const STREAMS_PER_USER = 4;
/** Longer than a lease, so that the replies survive only if their renewals keep up. */
const HOLD_DURATION_MS = 35_000;
const TIMEOUT_MS = 300_000;

const server = await startTestServer({
  getServiceOverrides: (_services, fakesUrl) => ({
    clock: { now: () => new Date() },
    // A held stream sends nothing, which must not count as a stall.
    modelProvider: createModelProvider(getFakeModelVariables(fakesUrl), {
      stallTimeoutMs: TIMEOUT_MS,
    }),
  }),
});

it.runIf(STREAM_COUNT > 0)(
  'holds KEEL_LOAD_STREAMS concurrent streams with no error',
  async () => {
    const clients = await mapAsync(range(0, STREAM_COUNT, STREAMS_PER_USER), () =>
      server.createSignedInClient(),
    );
    const replies = await Promise.all(
      clients
        .flatMap((client) => range(STREAMS_PER_USER).map(() => client))
        .slice(0, STREAM_COUNT)
        .map((client) => startHeldReply(server, client)),
    );

    await delay(HOLD_DURATION_MS);
    await server.runMaintenance();
    const results = await mapAsync(replies, async ({ release, waitUntilFinished }) => {
      await release();
      const { status, text } = (await waitUntilFinished()).message;
      return { status, text };
    });

    expect(results).toEqual(Array(STREAM_COUNT).fill({ status: 'done', text: 'First and last' }));
    expect(server.logEntries.filter(({ severity }) => severity !== 'info')).toEqual([]);
  },
  TIMEOUT_MS,
);
