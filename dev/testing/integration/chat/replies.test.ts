import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@keel/core';
import { describe, expect, it } from 'vitest';
import { buildReplyRequest } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';
import { listMessages, scriptReply, sendScripted, startHeldReply } from './chatFixtures';

const server = await startTestServer({
  getVariables: () => ({ MODEL_VIDEO_NAME: '' }),
});

describe('a completed reply', () => {
  it('streams started, the text deltas and one finished event', async () => {
    const client = await server.createSignedInClient();
    const text = await scriptReply(server, { text: 'Ship it' });

    const types = [];
    for await (const event of client.streamReply({ text })) types.push(event.type);

    expect(types).toEqual(['started', 'text', 'text', 'finished']);
  });

  it('is stored after its user message and costs 1 credit', async () => {
    const client = await server.createSignedInClient();

    const { text, conversation, credits } = await sendScripted(server, client, { text: 'Ship it' });

    expect(credits).toBe(499);
    expect(await listMessages(client, conversation.id)).toMatchObject([
      { role: 'user', text },
      { role: 'assistant', text: 'Ship it', status: 'done', creditsCharged: 1 },
    ]);
  });

  it('arrives intact when the provider sends one byte per chunk', async () => {
    const client = await server.createSignedInClient();

    const { message } = await sendScripted(server, client, { text: '目标🎯', chunking: 'byte' });

    expect(message.text).toBe('目标🎯');
  });

  it('keeps its persona when the conversation switches to another', async () => {
    const client = await server.createSignedInClient();
    const conversationId = (await client.sendMessage()).conversation.id;

    const { conversation } = await client.sendMessage({
      conversationId,
      persona: 'brutally_honest',
    });

    const replies = (await listMessages(client, conversationId)).filter(
      ({ role }) => role === 'assistant',
    );
    expect(replies.map(({ persona }) => persona)).toEqual(['companion', 'brutally_honest']);
    expect(conversation.persona).toBe('brutally_honest');
  });

  it('keeps the text and the charge when the output limit cuts it', async () => {
    const client = await server.createSignedInClient();

    const { message } = await sendScripted(server, client, { text: 'Half', ending: 'length' });

    expect(message).toMatchObject({ text: 'Half', truncation: 'length', creditsCharged: 1 });
  });

  it('stores the reasoning of intense thinking and costs 6 credits', async () => {
    const client = await server.createSignedInClient();

    const { message, credits } = await sendScripted(
      server,
      client,
      { text: 'No.', reasoning: 'Weigh it.' },
      { toolRequest: { tool: 'thinking' } },
    );

    expect(message.reasoning).toEqual({ text: 'Weigh it.', durationSec: 1 });
    expect(credits).toBe(494);
  });

  it('is truncated to fit a document when the provider ignores the output limit', async () => {
    const client = await server.createSignedInClient();
    const behavior = { text: '目'.repeat(400_000), chunking: 'whole' } as const;

    const { message } = await sendScripted(server, client, behavior);

    expect(message.status).toBe('done');
    expect(message.text).toHaveLength(100_000);
  });

  it('answers a message of 100,000 three-byte characters', async () => {
    const client = await server.createSignedInClient();

    const { message } = await client.sendMessage({ text: '目'.repeat(100_000) });

    expect(message.status).toBe('done');
  });

  it('exposes no server-only field in its events', async () => {
    const client = await server.createSignedInClient();

    const response = await client.send(chatEndpoints.createReply, buildReplyRequest());

    expect(await response.text()).not.toMatch(/reservation|leaseExpiresAt|raisedDrift/);
  });
});

describe('a failed reply', () => {
  it.each([
    ['a dropped stream', { text: 'Half', ending: 'drop' }, 'interrupted'],
    ['a stream without a finish reason', { text: 'Half', ending: 'none' }, 'interrupted'],
    ['an empty answer', { text: ' ' }, 'interrupted'],
    ['status 429', { status: 429 }, 'overloaded'],
    ['a content filter', { text: 'Half', ending: 'content_filter' }, 'refused'],
  ] as const)('is refunded after %s', async (_name, behavior, failure) => {
    const client = await server.createSignedInClient();

    const { message, credits } = await sendScripted(server, client, behavior);

    expect(message).toMatchObject({ status: 'failed', failure, creditsCharged: 0, price: 1 });
    expect(credits).toBe(500);
  });

  it('shows the text of a refusal', async () => {
    const client = await server.createSignedInClient();

    const { message } = await sendScripted(server, client, { refusal: 'I can’t help with that.' });

    expect(message).toMatchObject({ failure: 'refused', text: 'I can’t help with that.' });
  });
});

describe('a repeated request id', () => {
  it('returns the stored reply with one provider call and one charge', async () => {
    const client = await server.createSignedInClient();
    const text = await scriptReply(server, { text: 'Once' });
    const request = buildReplyRequest({ text });
    await client.sendMessage(request);

    const { message, credits } = await client.sendMessage(request);

    expect(message.text).toBe('Once');
    expect(credits).toBe(499);
    expect(await server.model.getRequests('text', text)).toHaveLength(1);
  });

  it('charges once when the requests are parallel and the first empties the balance', async () => {
    const client = await server.createSignedInClient({ credits: 1 });
    const text = await scriptReply(server);
    const request = buildReplyRequest({ text });

    const results = await Promise.all([1, 2, 3, 4].map(() => client.sendMessage(request)));

    expect(results.map(({ credits }) => credits)).toEqual([0, 0, 0, 0]);
    expect(await server.model.getRequests('text', text)).toHaveLength(1);
  });

  it('is not charged again after its reply was replaced', async () => {
    const client = await server.createSignedInClient();
    const request = buildReplyRequest();
    await client.sendMessage(request);
    await client.sendMessage({
      conversationId: request.conversationId,
      action: { type: 'regenerate', messageId: request.requestId },
    });

    await expect(client.sendMessage(request)).rejects.toMatchObject({ code: 'not_found' });
    expect(await client.getBalance()).toBe(498);
  });
});

describe('a blocked request', () => {
  it('creates nothing when the balance is too low', async () => {
    const client = await server.createSignedInClient({ credits: 8 });

    await expect(client.sendMessage({ toolRequest: { tool: 'image' } })).rejects.toMatchObject({
      code: 'insufficient_credits',
    });

    expect(await client.getBalance()).toBe(8);
    expect((await client.call(chatEndpoints.listConversations, {})).items).toEqual([]);
  });

  it.each([
    ['an unconfigured tool', { toolRequest: { tool: 'video' } }, 'tool_unavailable'],
    ['100,001 characters', { text: 'a'.repeat(100_001) }, 'invalid_request'],
    ['five attachments', { attachmentIds: Array(5).fill(randomUUID()) }, 'invalid_request'],
    ['blank text', { text: ' \n' }, 'invalid_request'],
    ['an unknown conversation', { newConversation: undefined }, 'not_found'],
    ['an unknown goal', { newConversation: { private: false, goalId: randomUUID() } }, 'not_found'],
  ] as const)('is not charged for %s', async (_name, options, code) => {
    const client = await server.createSignedInClient();

    await expect(client.sendMessage(options)).rejects.toMatchObject({ code });

    expect(await client.getBalance()).toBe(500);
  });

  it('is refused while another reply streams in the conversation', async () => {
    const client = await server.createSignedInClient();
    const { conversationId, release, waitUntilFinished } = await startHeldReply(server, client);

    await expect(client.sendMessage({ conversationId })).rejects.toMatchObject({
      code: 'reply_in_progress',
    });

    await release();
    expect((await waitUntilFinished()).credits).toBe(499);
  });
});
