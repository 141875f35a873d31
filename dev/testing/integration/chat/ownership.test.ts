import { chatEndpoints } from '@keel/core';
import { expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import { buildReplyRequest } from '../../../functions/apiClient';
import { testOwnership } from '../../ownership';
import { startTestServer } from '../../testServer';
import { sendScripted } from './chatFixtures';

const server = await startTestServer();

async function createConversation(owner: SignedInClient) {
  return { conversationId: (await owner.sendMessage()).conversation.id };
}

async function createReply(owner: SignedInClient) {
  const functionCalls = [{ name: 'propose_changes', arguments: { newGoal: { title: 'Run' } } }];
  return { messageId: (await sendScripted(server, owner, { functionCalls })).message.id };
}

testOwnership(server, chatEndpoints.listMessages, createConversation);
testOwnership(server, chatEndpoints.deleteConversation, createConversation);
testOwnership(server, chatEndpoints.renameConversation, async (owner) => ({
  ...(await createConversation(owner)),
  title: 'Renamed',
}));
testOwnership(server, chatEndpoints.createReply, async (owner) =>
  buildReplyRequest({ ...(await createConversation(owner)), newConversation: undefined }),
);
testOwnership(server, chatEndpoints.getReply, createReply);
testOwnership(server, chatEndpoints.stopReply, createReply);
testOwnership(server, chatEndpoints.setProposalStatus, async (owner) => ({
  ...(await createReply(owner)),
  status: 'accepted' as const,
}));
testOwnership(server, chatEndpoints.reportReply, async (owner) => ({
  ...(await createReply(owner)),
  reason: 'other' as const,
}));

const LIST_ENDPOINTS = [chatEndpoints.listConversations, chatEndpoints.listTitleChanges];

it.each(LIST_ENDPOINTS)('GET $path omits the conversations of other users', async (endpoint) => {
  await createConversation(await server.createSignedInClient());
  const otherUser = await server.createSignedInClient();

  expect(await (await otherUser.send(endpoint, {})).json()).toMatchObject({ items: [] });
});

it.each(LIST_ENDPOINTS)('GET $path responds 401 to a guest', async (endpoint) => {
  expect((await server.createGuestClient().send(endpoint, {})).status).toBe(401);
});
