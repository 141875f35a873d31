import { chatEndpoints } from '@keel/core';
import { getUserReference } from '@keel/functions/database/collections';
import { describe, expect, it } from 'vitest';
import type { Behavior } from '../../../fakes/model/behavior';
import { startTestServer } from '../../testServer';
import { sendScripted, startHeldReply } from '../chat/chatFixtures';

const server = await startTestServer();

/** Creates a user who is one event below the limit that `field` counts. */
async function createClientBelowLimit(field: 'recentRequestTimes' | 'recentRefundTimes') {
  const client = await server.createSignedInClient();
  const times = Array(29).fill(server.clock.now().toISOString());
  await getUserReference(server.firestore, client.userId).update({ [field]: times });
  return client;
}

describe('30 paid requests a minute', () => {
  it('blocks the 31st, counting a refunded one', async () => {
    const client = await createClientBelowLimit('recentRequestTimes');
    await sendScripted(server, client, { status: 500 });

    await expect(client.sendMessage()).rejects.toMatchObject({ code: 'paid_request_limit' });
  });

  it('admits a request a minute later', async () => {
    const client = await createClientBelowLimit('recentRequestTimes');
    await client.sendMessage();

    server.clock.advance({ minutes: 1 });

    expect((await client.sendMessage()).message.status).toBe('done');
  });
});

describe('30 provoked refunds a day', () => {
  it('pays the 30th and then blocks before the provider is called', async () => {
    const client = await createClientBelowLimit('recentRefundTimes');
    const { text, credits } = await sendScripted(server, client, { refusal: 'No' });

    await expect(client.sendMessage({ text })).rejects.toMatchObject({ code: 'refund_limit' });

    expect(credits).toBe(500);
    expect(await server.model.getRequests('text', text)).toHaveLength(1);
  });

  it.each([
    ['a search without a source', 'web', { sources: [] }, { tool: 'web' }],
    ['reasoning without an answer', 'text', { reasoning: 'It is 42.' }, { tool: 'thinking' }],
    ['a cut-off artifact', 'text', { ending: 'length' }, { tool: 'artifact', kind: 'code' }],
  ] as const)('counts %s', async (_name, kind, behavior, toolRequest) => {
    const client = await createClientBelowLimit('recentRefundTimes');
    const text = crypto.randomUUID();
    await server.model.script(kind, text, behavior as Behavior);
    await client.sendMessage({ text, toolRequest });

    await expect(client.sendMessage()).rejects.toMatchObject({ code: 'refund_limit' });
  });

  it('counts a Stop before any text', async () => {
    const client = await createClientBelowLimit('recentRefundTimes');
    const reply = await startHeldReply(server, client, { replyText: '' });
    await client.call(chatEndpoints.stopReply, { messageId: reply.messageId });
    await reply.waitUntilFinished();

    await expect(client.sendMessage()).rejects.toMatchObject({ code: 'refund_limit' });
  });

  it('does not count a failure of the provider', async () => {
    const client = await createClientBelowLimit('recentRefundTimes');
    await sendScripted(server, client, { status: 500 });

    expect((await client.sendMessage()).message.status).toBe('done');
  });

  it('admits a request 24 hours later', async () => {
    const client = await createClientBelowLimit('recentRefundTimes');
    await sendScripted(server, client, { refusal: 'No' });

    server.clock.advance({ hours: 24 });

    expect((await client.sendMessage()).message.status).toBe('done');
  });
});
