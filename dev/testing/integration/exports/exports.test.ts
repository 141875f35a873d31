import { randomUUID } from 'node:crypto';
import {
  attachmentEndpoints,
  chatEndpoints,
  deletionEndpoints,
  exportEndpoints,
  promptEndpoints,
} from '@keel/core';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildGoal, buildTask, seedGoals } from '../../goalFixtures';
import { startTestServer } from '../../testServer';
import { addItem } from '../memory/memoryFixtures';

const server = await startTestServer();
const PRIVATE_CONVERSATION = { private: true, goalId: null };

async function runExport(client) {
  const exportJob = await client.call(exportEndpoints.createExport, {});
  await server.runJobs();
  return exportJob;
}

async function getEmailedLink(client) {
  return (await server.inbox.listMails(client.email)).at(-1).text.match(/http\S+/)[0];
}

async function downloadExport(client) {
  await runExport(client);
  return (await fetch(await getEmailedLink(client))).json();
}

async function getLatestExport(client) {
  return (await client.call(exportEndpoints.getLatestExport, {})).exportJob;
}

/** Stores copies of one real conversation, which is much faster than sending each message. */
async function seedConversations(client, { conversationCount, messageCount }) {
  const { conversation, message } = await client.sendMessage();
  await client.call(chatEndpoints.deleteConversation, { conversationId: conversation.id });
  const userReference = server.firestore.doc(`users/${client.userId}`);
  const batch = server.firestore.batch();
  for (const conversationId of range(conversationCount).map(() => randomUUID())) {
    batch.set(userReference.collection('conversations').doc(conversationId), {
      ...conversation,
      id: conversationId,
    });
    for (const id of range(messageCount).map(() => randomUUID())) {
      batch.set(userReference.collection('messages').doc(id), { ...message, id, conversationId });
    }
  }
  await batch.commit();
}

describe('export file', () => {
  it('holds exactly 120 of 120 conversations and 1 private one, with all messages', async () => {
    const client = await server.createSignedInClient();
    await seedConversations(client, { conversationCount: 120, messageCount: 10 });
    await client.sendMessage({ newConversation: PRIVATE_CONVERSATION });

    const { conversations } = await downloadExport(client);

    expect(conversations).toHaveLength(120);
    expect(sumBy(conversations, ({ messages }) => messages.length)).toBe(1_200);
  });

  it('holds goals and tasks under format version 1', async () => {
    const client = await server.createSignedInClient();
    const goal = buildGoal({ title: 'Run a marathon' });
    const task = buildTask({ title: 'Buy shoes', goalId: goal.id });
    await seedGoals(server.firestore, client.userId, { goals: [goal], tasks: [task] });

    expect(await downloadExport(client)).toMatchObject({
      format: 'keel-export',
      version: 1,
      goals: [{ title: 'Run a marathon' }],
      tasks: [{ title: 'Buy shoes' }],
    });
  });

  it('holds artifacts, reports, memory, prompts and the ledger', async () => {
    const client = await server.createSignedInClient();
    const toolRequest = { tool: 'artifact', kind: 'code' };
    const { message } = await client.sendMessage({ toolRequest });
    await client.call(chatEndpoints.reportReply, { messageId: message.id, reason: 'other' });
    await addItem(client, 'Has a dog');
    await client.call(promptEndpoints.savePrompt, { promptId: randomUUID(), body: 'Summarise' });

    expect(await downloadExport(client)).toMatchObject({
      artifacts: [{ id: message.id, content: expect.any(String) }],
      reports: [{ reason: 'other' }],
      memoryItems: [{ text: 'Has a dog' }],
      savedPrompts: [{ body: 'Summarise' }],
      creditLedger: expect.arrayContaining([expect.objectContaining({ delta: -3 })]),
    });
  });

  it.each([{ tool: 'image' }, { tool: 'artifact', kind: 'document' }])(
    'holds nothing of a private $tool request',
    async (toolRequest) => {
      const client = await server.createSignedInClient();
      await client.sendMessage({
        text: 'zebra42',
        toolRequest,
        newConversation: PRIVATE_CONVERSATION,
      });
      await server.runJobs();

      expect(JSON.stringify(await downloadExport(client))).not.toMatch(/zebra42/i);
    },
  );

  it('holds a report that outlasts its conversation', async () => {
    const client = await server.createSignedInClient();
    const { conversation, message } = await client.sendMessage();
    await client.call(chatEndpoints.reportReply, { messageId: message.id, reason: 'inaccurate' });
    await client.call(chatEndpoints.deleteConversation, { conversationId: conversation.id });

    expect((await downloadExport(client)).reports).toMatchObject([{ reason: 'inaccurate' }]);
  });

  it('links media that opens without signing in', async () => {
    const client = await server.createSignedInClient();
    await client.sendMessage({ toolRequest: { tool: 'image' } });
    await server.runJobs();
    const { mediaAssets } = await downloadExport(client);

    const response = await fetch(mediaAssets[0].url);

    expect(response.headers.get('content-type')).toBe('image/png');
  });

  it('links attachments that open without signing in', async () => {
    const client = await server.createSignedInClient();
    const attachmentId = randomUUID();
    const file = { attachmentId, fileName: 'notes.txt', base64Content: btoa('Call the bank') };
    await client.call(attachmentEndpoints.uploadAttachment, file);
    await client.sendMessage({ attachmentIds: [attachmentId] });
    const { attachments } = await downloadExport(client);

    const response = await fetch(attachments[0].url);

    expect(await response.text()).toBe('Call the bank');
  });
});

describe('export link', () => {
  it.each([
    [{ hours: 7 * 24 - 1 }, 200],
    [{ hours: 7 * 24 }, 404],
  ])('after %o responds %i', async (age, expectedStatus) => {
    const client = await server.createSignedInClient();
    await runExport(client);

    server.clock.advance(age);

    expect((await fetch(await getEmailedLink(client))).status).toBe(expectedStatus);
  });

  it('responds 404 to a wrong token', async () => {
    const client = await server.createSignedInClient();
    await runExport(client);

    expect((await fetch(`${await getEmailedLink(client)}x`)).status).toBe(404);
  });

  it('has a new 256-bit token for each export', async () => {
    const client = await server.createSignedInClient();
    await runExport(client);
    const firstToken = (await getEmailedLink(client)).split('/').at(-1);

    await runExport(client);

    expect(Buffer.from(firstToken, 'base64url')).toHaveLength(32);
    expect(await getEmailedLink(client)).not.toContain(firstToken);
  });

  it('responds 404 once account deletion has started', async () => {
    const client = await server.createSignedInClient();
    await runExport(client);

    await client.call(deletionEndpoints.deleteAccount, {});

    expect((await fetch(await getEmailedLink(client))).status).toBe(404);
  });

  it('does not open private media', async () => {
    const client = await server.createSignedInClient();
    const { message } = await client.sendMessage({
      toolRequest: { tool: 'image' },
      newConversation: PRIVATE_CONVERSATION,
    });
    await runExport(client);

    const response = await fetch(`${await getEmailedLink(client)}/mediaAssets/${message.media.id}`);

    expect(response.status).toBe(404);
  });
});

describe('export job', () => {
  it('refuses a second export while one is queued', async () => {
    const client = await server.createSignedInClient();
    await client.call(exportEndpoints.createExport, {});

    const request = client.call(exportEndpoints.createExport, {});

    await expect(request).rejects.toMatchObject({ code: 'export_in_progress' });
  });

  it('refuses the sixth export of a day', async () => {
    const client = await server.createSignedInClient();
    for (let exportCount = 0; exportCount < 5; exportCount += 1) await runExport(client);

    await expect(runExport(client)).rejects.toMatchObject({ code: 'export_limit' });
  });

  it('is ready for sharing when the email fails', async () => {
    const client = await server.createSignedInClient();
    await server.inbox.setRejecting(client.email, true);

    const { id } = await runExport(client);

    const { url } = await client.call(exportEndpoints.getExportLink, { exportId: id });
    expect(await getLatestExport(client)).toMatchObject({ status: 'ready', emailStatus: 'failed' });
    expect((await fetch(url)).status).toBe(200);
  });

  it('fails after three attempts when storage is down', async () => {
    const client = await server.createSignedInClient();
    await server.media.addFault({
      prefix: getStoragePrefix(client.userId),
      operations: ['put'],
      fail: true,
    });

    await runExport(client);
    for (const minutes of [1, 2]) {
      server.clock.advance({ minutes });
      await server.runJobs();
    }

    expect(await getLatestExport(client)).toMatchObject({ status: 'failed' });
  });

  it('counts as failed when it is still queued after 15 minutes', async () => {
    const client = await server.createSignedInClient();
    await client.call(exportEndpoints.createExport, {});

    server.clock.advance({ minutes: 15 });

    expect(await getLatestExport(client)).toMatchObject({ status: 'failed' });
  });

  it('has its file deleted by maintenance after 7 days', async () => {
    const client = await server.createSignedInClient();
    await runExport(client);
    server.clock.advance({ hours: 7 * 24 });

    await server.runMaintenance();

    expect(await server.media.listKeys(getStoragePrefix(client.userId))).toEqual([]);
  });
});
