import { getUserReference } from '@keel/functions/database/collections';
import { storeFile } from '@keel/functions/media/files';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testServer';
import { ToolUser } from './toolUser';

const server = await startTestServer();
let user: ToolUser;
beforeEach(async () => {
  user = new ToolUser(server, await server.createSignedInClient());
});

/** Runs `interfere` while `startUpload` waits for the media store, and then the due jobs. */
async function interfereWithUpload(
  startUpload: () => Promise<unknown>,
  interfere: () => Promise<unknown> | void,
) {
  await server.media.addFault({ prefix: user.storagePrefix, operations: ['put'], hold: true });
  const upload = Promise.allSettled([startUpload()]);
  await server.media.waitForFault(user.storagePrefix);
  await interfere();
  await server.media.clearFaults(user.storagePrefix);
  await upload;
  await server.runJobs();
}

const sendImageRequest = () => user.send({ toolRequest: { tool: 'image' } });
const deleteUserRecords = () =>
  server.firestore.recursiveDelete(getUserReference(server.firestore, user.client.userId));

describe('stored files', () => {
  it('discards a result that arrives after the deadline', async () => {
    const reply = await sendImageRequest();

    await interfereWithUpload(server.runJobs, () => server.clock.advance({ minutes: 10 }));

    expect(await user.poll(reply)).toMatchObject({ status: 'failed', failure: 'timeout' });
    expect(await user.listFiles()).toEqual([]);
  });

  it('refunds once when a poll has failed the reply before its result arrives', async () => {
    const reply = await sendImageRequest();

    await interfereWithUpload(server.runJobs, () => {
      server.clock.advance({ minutes: 10 });
      return user.poll(reply);
    });

    expect(await user.listRefunds()).toEqual([10]);
  });

  it('deletes a file whose conversation is deleted during the upload', async () => {
    const reply = await sendImageRequest();

    await interfereWithUpload(server.runJobs, async () => {
      await user.deleteConversation(reply);
      await server.runJobs();
    });

    expect(await user.listFiles()).toEqual([]);
  });

  it('deletes a generated file whose user is deleted during the upload', async () => {
    await sendImageRequest();

    await interfereWithUpload(server.runJobs, deleteUserRecords);

    expect(await user.listFiles()).toEqual([]);
  });

  it('keeps nothing of an attachment whose user is deleted during the upload', async () => {
    await interfereWithUpload(() => user.upload('Notes'), deleteUserRecords);

    expect(await user.listFiles()).toEqual([]);
    expect(await getUserReference(server.firestore, user.client.userId).listCollections()).toEqual(
      [],
    );
  });

  it('deletes a file whose upload succeeded but reported an error', async () => {
    const prefix = user.storagePrefix;
    await server.media.addFault({ prefix, operations: ['put'], fail: true, isApplied: true });
    await user.generateMedia();

    await server.runJobs();

    expect(await user.listFiles()).toEqual([]);
  });

  it('deletes a file whose function was killed before it wrote the record', async () => {
    const file = { bytes: Buffer.from('Notes'), mimeType: 'text/plain' };
    const failRecordWrite = () => Promise.reject(new Error('Process killed'));
    await expect(
      storeFile(server.services, user.client.userId, file, failRecordWrite),
    ).rejects.toThrow();

    server.clock.advance({ minutes: 15 });
    await server.runMaintenance();

    expect(await user.listFiles()).toEqual([]);
  });

  it('keeps a file whose record was committed although the response was lost', async () => {
    const file = { bytes: Buffer.from('Notes'), mimeType: 'text/plain' };
    await storeFile(server.services, user.client.userId, file, async ({ retain }) => {
      const batch = server.firestore.batch();
      retain(batch);
      await batch.commit();
      return false;
    });

    await server.runJobs();

    expect(await user.listFiles()).toHaveLength(1);
  });

  it('retries the deletion of a conversation’s files until the media store recovers', async () => {
    const reply = await user.generateMedia();
    await server.media.addFault({ prefix: user.storagePrefix, fail: true });
    await user.deleteConversation(reply);
    await server.runJobs();
    await server.runJobs();

    await server.media.clearFaults(user.storagePrefix);
    server.clock.advance({ minutes: 1 });
    await server.runMaintenance();

    expect(await user.listFiles()).toEqual([]);
  });
});
