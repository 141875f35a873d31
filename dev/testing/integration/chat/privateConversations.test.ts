import { chatEndpoints } from '@keel/core';
import { getUserReference } from '@keel/functions/database/collections';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { PRIVATE, sendScripted } from './chatFixtures';

const server = await startTestServer();

async function arrangePrivateConversation() {
  const client = await server.createSignedInClient();
  const { conversation, message } = await client.sendMessage({ text: 'zebra42', ...PRIVATE });
  return { client, conversation, conversationId: conversation.id, messageId: message.id };
}

it('is listed with a fixed title and no preview', async () => {
  const { client } = await arrangePrivateConversation();

  const { items } = await client.call(chatEndpoints.listConversations, {});

  expect(items).toMatchObject([{ private: true, title: 'Private chat', preview: '' }]);
});

it('is absent from the title feed', async () => {
  const { client } = await arrangePrivateConversation();

  expect((await client.call(chatEndpoints.listTitleChanges, {})).items).toEqual([]);
});

it('cannot be renamed', async () => {
  const { client, conversationId } = await arrangePrivateConversation();

  await expect(
    client.call(chatEndpoints.renameConversation, { conversationId, title: 'Secret' }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

it('stays private when a later request says otherwise', async () => {
  const { client, conversationId } = await arrangePrivateConversation();

  const { conversation } = await client.sendMessage({
    conversationId,
    newConversation: { private: false, goalId: null },
  });

  expect(conversation.private).toBe(true);
});

it('counts the 24 hours from its last message', async () => {
  const { client, conversationId } = await arrangePrivateConversation();
  server.clock.advance({ hours: 23 });
  await client.sendMessage({ conversationId });
  server.clock.advance({ hours: 23 });

  await server.runMaintenance();

  expect((await client.call(chatEndpoints.listMessages, { conversationId })).items).toHaveLength(4);
});

it('is unreadable after 24 hours, before maintenance has run', async () => {
  const { client, conversationId, messageId } = await arrangePrivateConversation();

  server.clock.advance({ hours: 24 });

  expect((await client.call(chatEndpoints.listConversations, {})).items).toEqual([]);
  expect((await client.send(chatEndpoints.listMessages, { conversationId })).status).toBe(404);
  expect((await client.send(chatEndpoints.getReply, { messageId })).status).toBe(404);
  await expect(client.sendMessage({ conversationId })).rejects.toMatchObject({ code: 'not_found' });
});

it('leaves only the ledger after maintenance, even if a reply was reported', async () => {
  const { client, messageId } = await arrangePrivateConversation();
  await client.call(chatEndpoints.reportReply, { messageId, reason: 'harmful' });
  server.clock.advance({ hours: 24 });

  await server.runMaintenance();

  const collections = await getUserReference(server.firestore, client.userId).listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['creditLedger']);
  expect(await server.readLedger(client.userId)).toHaveLength(2);
});

it('puts no content in the logs when a reply fails', async () => {
  const client = await server.createSignedInClient();

  const { text } = await sendScripted(server, client, { text: 'zebra42', ending: 'drop' }, PRIVATE);

  const logs = JSON.stringify(server.logEntries);
  expect(logs).toContain('Reply generation failed');
  expect(logs).not.toMatch(new RegExp(`zebra42|${text}`));
});
