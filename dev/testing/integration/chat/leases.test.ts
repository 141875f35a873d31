import { chatEndpoints } from '@keel/core';
import { getMessageCollection } from '@keel/functions/chat/records';
import { addSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import { buildReplyRequest } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';
import { listMessages, sendScripted, startHeldReply, storeAbandonedReply } from './chatFixtures';

const server = await startTestServer();
const POLL_OPTIONS = { timeout: 20_000, interval: 200 };

async function getReply(client: SignedInClient, messageId: string) {
  return (await client.call(chatEndpoints.getReply, { messageId })).message;
}

describe('Stop', () => {
  it('keeps the text so far and the charge', async () => {
    const client = await server.createSignedInClient();
    const { messageId, waitUntilFinished } = await startHeldReply(server, client);

    await client.call(chatEndpoints.stopReply, { messageId });

    expect(await waitUntilFinished()).toMatchObject({
      message: { status: 'done', text: 'First', truncation: 'stopped' },
      credits: 499,
    });
  });

  it('refunds a reply that has no text yet', async () => {
    const client = await server.createSignedInClient();
    const reply = await startHeldReply(server, client, { replyText: '' });

    await client.call(chatEndpoints.stopReply, { messageId: reply.messageId });

    expect(await reply.waitUntilFinished()).toMatchObject({
      message: { status: 'failed', failure: 'stopped' },
      credits: 500,
    });
  });

  it('leaves a finished reply unchanged', async () => {
    const client = await server.createSignedInClient();
    const { message } = await sendScripted(server, client, { text: 'Whole' });

    await client.call(chatEndpoints.stopReply, { messageId: message.id });

    expect(await getReply(client, message.id)).toEqual(message);
  });
});

describe('a streaming reply', () => {
  it('is stored whole after the client disconnects', async () => {
    const client = await server.createSignedInClient();
    const { messageId, disconnect, release } = await startHeldReply(server, client);

    disconnect();
    // The stored partial text shows that the function has outlived the connection.
    await expect
      .poll(() => getReply(client, messageId), POLL_OPTIONS)
      .toMatchObject({ text: 'First' });
    await release();

    await expect
      .poll(() => getReply(client, messageId), POLL_OPTIONS)
      .toMatchObject({ status: 'done', text: 'First and last' });
  });

  it('renews its lease and stores its partial text', async () => {
    const client = await server.createSignedInClient();
    const { messageId, release, waitUntilFinished } = await startHeldReply(server, client);
    const reference = getMessageCollection(server.firestore, client.userId).doc(messageId);

    server.clock.advance({ seconds: 20 });

    const leaseExpiresAt = addSeconds(server.clock.now(), 30).toISOString();
    await expect
      .poll(async () => (await reference.get()).data(), POLL_OPTIONS)
      .toMatchObject({ status: 'streaming', text: 'First', leaseExpiresAt });
    await release();
    await waitUntilFinished();
  });

  it('is returned as streaming to a repeated request id', async () => {
    const client = await server.createSignedInClient();
    const { messageId, conversationId, text, ...reply } = await startHeldReply(server, client);

    const { message } = await client.sendMessage(
      buildReplyRequest({ requestId: messageId, conversationId, text }),
    );

    expect(message.status).toBe('streaming');
    await reply.release();
    await reply.waitUntilFinished();
  });
});

describe('a reply whose function was killed', () => {
  const FAILED = { status: 'failed', failure: 'interrupted', creditsCharged: 0 };

  async function arrangeExpiredLease() {
    const client = await server.createSignedInClient();
    const request = await storeAbandonedReply(server, client);
    server.clock.advance({ seconds: 30 });
    return { client, ...request };
  }

  it('stays streaming until its lease expires', async () => {
    const client = await server.createSignedInClient();
    const { requestId } = await storeAbandonedReply(server, client);

    server.clock.advance({ seconds: 29 });

    expect((await getReply(client, requestId)).status).toBe('streaming');
  });

  it('is failed and refunded by getReply', async () => {
    const { client, requestId } = await arrangeExpiredLease();

    const state = await client.call(chatEndpoints.getReply, { messageId: requestId });

    expect(state).toMatchObject({ message: FAILED, credits: 500 });
  });

  it('is failed by listMessages', async () => {
    const { client, conversationId } = await arrangeExpiredLease();

    expect((await listMessages(client, conversationId)).at(-1)).toMatchObject(FAILED);
  });

  it('is refunded by maintenance', async () => {
    const { client } = await arrangeExpiredLease();

    await server.runMaintenance();

    expect(await client.getBalance()).toBe(500);
  });

  it('does not block the next message', async () => {
    const { client, conversationId } = await arrangeExpiredLease();

    const state = await client.sendMessage({ conversationId });

    expect(state).toMatchObject({ message: { status: 'done' }, credits: 499 });
  });

  it('pays for the next message with its refund', async () => {
    const client = await server.createSignedInClient({ credits: 1 });
    const { conversationId } = await storeAbandonedReply(server, client);
    server.clock.advance({ seconds: 30 });

    expect((await client.sendMessage({ conversationId })).message.status).toBe('done');
  });

  it('is refunded once by parallel reads', async () => {
    const { client, requestId } = await arrangeExpiredLease();

    await Promise.all([1, 2, 3, 4].map(() => getReply(client, requestId)));

    expect(await client.getBalance()).toBe(500);
  });
});
