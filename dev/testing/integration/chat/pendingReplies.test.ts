import { chatEndpoints } from '@keel/core';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { listMessages, storeGoal } from './chatFixtures';

const server = await startTestServer();

async function arrangePendingImage() {
  const client = await server.createSignedInClient();
  const goal = await storeGoal(server, client, { idleDayCount: 8 });
  const { message, conversation } = await client.sendMessage({ toolRequest: { tool: 'image' } });
  return { client, goal, messageId: message.id, conversationId: conversation.id };
}

it('raises drift when its job completes', async () => {
  const { client, goal, messageId } = await arrangePendingImage();

  await server.runJobs();

  expect((await client.call(chatEndpoints.getReply, { messageId })).message).toMatchObject({
    status: 'done',
    driftingGoals: [{ goalId: goal.id }],
  });
});

it('does not repeat drift that a later reply raised first', async () => {
  const { client, conversationId } = await arrangePendingImage();
  await client.sendMessage({ conversationId });

  await server.runJobs();

  expect(await listMessages(client, conversationId)).toMatchObject([
    { role: 'user' },
    { status: 'done', driftingGoals: [] },
    { role: 'user' },
    { status: 'done', driftingGoals: [{ reason: 'no_recent_progress' }] },
  ]);
});

it('cannot be stopped', async () => {
  const { client, messageId } = await arrangePendingImage();

  await expect(client.call(chatEndpoints.stopReply, { messageId })).rejects.toMatchObject({
    code: 'conflict',
  });
});

it('cannot be regenerated', async () => {
  const { client, conversationId, messageId } = await arrangePendingImage();

  await expect(
    client.sendMessage({ conversationId, action: { type: 'regenerate', messageId } }),
  ).rejects.toMatchObject({ code: 'reply_in_progress' });
});

it('is refunded and leaves no file when its conversation is deleted', async () => {
  const { client, conversationId } = await arrangePendingImage();

  await client.call(chatEndpoints.deleteConversation, { conversationId });
  await server.runJobs();

  expect(await client.getBalance()).toBe(500);
  expect(await server.media.listKeys(getStoragePrefix(client.userId))).toEqual([]);
});
