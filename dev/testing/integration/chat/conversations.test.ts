import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@keel/core';
import {
  getConversationCollection,
  getMessageCollection,
  getReportCollection,
} from '@keel/functions/chat/records';
import { addMinutes, subSeconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { Behavior } from '../../../fakes/model/behavior';
import type { SignedInClient } from '../../../functions/accounts';
import { startTestServer } from '../../testServer';
import { sendScripted, startHeldReply } from './chatFixtures';

const server = await startTestServer();

function getConversationReference({ userId }: SignedInClient, conversationId: string) {
  return getConversationCollection(server.firestore, userId).doc(conversationId);
}

async function listConversations(client: SignedInClient) {
  return (await client.call(chatEndpoints.listConversations, {})).items;
}

describe('listing', () => {
  it('sorts conversations by their last message', async () => {
    const client = await server.createSignedInClient();
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    for (const conversationId of [firstId, secondId, firstId]) {
      server.clock.advance({ minutes: 1 });
      await client.sendMessage({ conversationId });
    }

    expect((await listConversations(client)).map(({ id }) => id)).toEqual([firstId, secondId]);
  });

  it('previews the last reply without its markup', async () => {
    const client = await server.createSignedInClient();

    await sendScripted(server, client, { text: '## Plan\n\n- **Charge** $9 or $19' });

    expect(await listConversations(client)).toMatchObject([{ preview: 'Plan Charge $9 or $19' }]);
  });

  it('pages to the oldest message', async () => {
    const client = await server.createSignedInClient();
    const conversationId = randomUUID();
    for (const index of range(16)) await client.sendMessage({ conversationId, text: `${index}` });
    const firstPage = await client.call(chatEndpoints.listMessages, { conversationId });

    const lastPage = await client.call(chatEndpoints.listMessages, {
      conversationId,
      cursor: firstPage.nextCursor ?? undefined,
    });

    expect(lastPage).toMatchObject({
      items: [{ role: 'assistant' }, { role: 'user', text: '0' }],
      nextCursor: null,
    });
  });
});

describe('titles', () => {
  async function arrangeTitleJob(behavior: Behavior) {
    const client = await server.createSignedInClient();
    const { text, conversation } = await sendScripted(server, client, {});
    await server.model.script('json', text, { schemaName: 'conversation_title', ...behavior });
    return { client, text, conversationId: conversation.id };
  }

  it('start as one line of the first message', async () => {
    const client = await server.createSignedInClient();

    const { conversation } = await client.sendMessage({ text: `Plan\nmy ${'🎯'.repeat(40)}` });

    expect(conversation.title).toBe(`Plan my ${'🎯'.repeat(25)}…`);
  });

  it('are generated for free', async () => {
    const { client } = await arrangeTitleJob({ json: { title: 'Beta pricing' } });

    await server.runJobs();

    expect(await listConversations(client)).toMatchObject([{ title: 'Beta pricing' }]);
    expect(await client.getBalance()).toBe(499);
  });

  it('stay provisional when the model fails', async () => {
    const { client, text } = await arrangeTitleJob({ status: 500 });

    await server.runJobs();

    expect(await listConversations(client)).toMatchObject([{ title: text }]);
  });

  it('keep a rename that happens before the generation', async () => {
    const { client, conversationId } = await arrangeTitleJob({ json: { title: 'Generated' } });
    await client.call(chatEndpoints.renameConversation, { conversationId, title: ' Mine ' });

    await server.runJobs();

    expect(await listConversations(client)).toMatchObject([{ title: 'Mine' }]);
  });

  it('reach the change feed when renamed or deleted after the cursor', async () => {
    const client = await server.createSignedInClient();
    const [renamedId, deletedId] = [randomUUID(), randomUUID()];
    for (const conversationId of [renamedId, deletedId, randomUUID()]) {
      await client.sendMessage({ conversationId });
      await getConversationReference(client, conversationId).update({ committedAt: new Date(0) });
    }
    const { cursor } = await client.call(chatEndpoints.listTitleChanges, {});
    await client.call(chatEndpoints.renameConversation, { conversationId: renamedId, title: 'A' });
    await client.call(chatEndpoints.deleteConversation, { conversationId: deletedId });

    const { items } = await client.call(chatEndpoints.listTitleChanges, { cursor });

    expect(items).toMatchObject([
      { id: renamedId, title: 'A', deletedAt: null },
      { id: deletedId, title: '', deletedAt: expect.any(String) },
    ]);
  });

  it('reach the change feed when their commit started before the last delivered one', async () => {
    const client = await server.createSignedInClient();
    const [lateId, deliveredId] = [randomUUID(), randomUUID()];
    for (const conversationId of [lateId, deliveredId])
      await client.sendMessage({ conversationId });
    // A future time is inside the overlap however slowly this test runs.
    const deliveredAt = addMinutes(new Date(), 5);
    await getConversationReference(client, deliveredId).update({ committedAt: deliveredAt });
    const { cursor } = await client.call(chatEndpoints.listTitleChanges, {});
    const committedAt = subSeconds(deliveredAt, 1);
    await getConversationReference(client, lateId).update({ title: 'Late', committedAt });

    const { items } = await client.call(chatEndpoints.listTitleChanges, { cursor });

    expect(items).toMatchObject([{ id: lateId, title: 'Late' }, { id: deliveredId }]);
  });
});

describe('deletion', () => {
  async function arrangeDeletion() {
    const client = await server.createSignedInClient();
    const conversationId = (await client.sendMessage()).conversation.id;
    await client.call(chatEndpoints.deleteConversation, { conversationId });
    return { client, conversationId };
  }

  it('hides the conversation at once', async () => {
    const { client, conversationId } = await arrangeDeletion();

    expect(await listConversations(client)).toEqual([]);
    expect((await client.send(chatEndpoints.listMessages, { conversationId })).status).toBe(404);
  });

  it('refuses further messages', async () => {
    const { client, conversationId } = await arrangeDeletion();

    await expect(client.sendMessage({ conversationId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('succeeds when repeated', async () => {
    const { client, conversationId } = await arrangeDeletion();

    expect(await client.call(chatEndpoints.deleteConversation, { conversationId })).toEqual({});
  });

  it('removes the messages of that conversation only', async () => {
    const { client } = await arrangeDeletion();
    const { conversation } = await client.sendMessage();

    await server.runJobs();

    const { docs } = await getMessageCollection(server.firestore, client.userId).get();
    const conversationIds = docs.map((message) => message.data().conversationId);
    expect(conversationIds).toEqual([conversation.id, conversation.id]);
  });

  it('ends and refunds a streaming reply', async () => {
    const client = await server.createSignedInClient();
    const { conversationId, waitUntilFinished } = await startHeldReply(server, client);

    await client.call(chatEndpoints.deleteConversation, { conversationId });

    expect(await waitUntilFinished()).toMatchObject({
      message: { status: 'failed' },
      credits: 500,
    });
  });
});

it('stores one report with the text of the reply and the latest reason', async () => {
  const client = await server.createSignedInClient();
  const messageId = (await sendScripted(server, client, { text: 'Wrong' })).message.id;
  await client.call(chatEndpoints.reportReply, { messageId, reason: 'other' });

  await client.call(chatEndpoints.reportReply, { messageId, reason: 'inaccurate' });

  const { docs } = await getReportCollection(server.firestore, client.userId).get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { id: messageId, text: 'Wrong', reason: 'inaccurate' },
  ]);
});
