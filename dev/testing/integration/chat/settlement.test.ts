import { randomUUID } from 'node:crypto';
import { getMessageCollection, requireReply } from '@keel/functions/chat/records';
import { failReplyIfLeaseExpired } from '@keel/functions/chat/replyLease';
import { settleReply } from '@keel/functions/chat/settleReply';
import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';
import { afterEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../testServer';
import { listMessages, startHeldReply, storeAbandonedReply } from './chatFixtures';

const server = await startTestServer();
const commitBatch = WriteBatch.prototype.commit;
const timeoutError = Object.assign(new Error('Timeout'), { code: GrpcStatus.DEADLINE_EXCEEDED });

afterEach(() => vi.restoreAllMocks());

it('stores a reply whose first commit times out', async () => {
  const client = await server.createSignedInClient();
  const { requestId, conversationId } = await storeAbandonedReply(server, client);
  vi.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(timeoutError);

  await settleReply(
    server.services,
    { userId: client.userId, messageId: requestId },
    { status: 'done', content: { text: 'Whole' } },
  );

  expect((await listMessages(client, conversationId)).at(-1)?.text).toBe('Whole');
});

it('starts one video when the response to the commit that queues it is lost', async () => {
  const client = await server.createSignedInClient();
  const text = randomUUID();
  vi.spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commitBatch)
    .mockImplementationOnce(async function (this: WriteBatch) {
      await commitBatch.call(this);
      await server.runJobs();
      throw timeoutError;
    });

  await client.sendMessage({ text, toolRequest: { tool: 'video' } });
  await server.runJobs();

  expect(await server.model.getRequests('video', text)).toHaveLength(1);
});

it('keeps a reply whose lease was renewed after it was read as expired', async () => {
  const client = await server.createSignedInClient();
  const { requestId, conversationId } = await storeAbandonedReply(server, client);
  const { reply } = await requireReply(server.services, client.userId, requestId);
  const staleReply = { ...reply.record, leaseExpiresAt: server.clock.now().toISOString() };

  await failReplyIfLeaseExpired(server.services, client.userId, staleReply);

  expect((await listMessages(client, conversationId)).at(-1)?.status).toBe('streaming');
});

it('does not report the conversation as deleted when only the reply was replaced', async () => {
  const client = await server.createSignedInClient();
  const { messageId, waitUntilFinished } = await startHeldReply(server, client);

  await getMessageCollection(server.firestore, client.userId).doc(messageId).delete();

  expect((await waitUntilFinished()).conversation.deletedAt).toBeNull();
});
