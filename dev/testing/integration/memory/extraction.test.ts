import { randomUUID } from 'node:crypto';
import { accountEndpoints, chatEndpoints, memoryEndpoints } from '@keel/core';
import { getUserReference } from '@keel/functions/database/collections';
import type { Extraction } from '@keel/functions/memory/extractionRequest';
import { extractMemoryJob } from '@keel/functions/memory/extractMemoryJob';
import { getMemoryItemCollection } from '@keel/functions/memory/records';
import { describe, expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import type { MessageOptions } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';
import { ToolUser } from '../tools/toolUser';
import { listItems, listTexts, seedItems } from './memoryFixtures';

const server = await startTestServer();

type ExtractedItem = Partial<Extraction['items'][number]>;

/** Sends a message whose extraction returns `items`, and leaves its job pending. */
async function sendStatement(
  client: SignedInClient,
  items: ExtractedItem[],
  options: MessageOptions = {},
) {
  const marker = randomUUID();
  const defaults = { kind: 'fact', attribute: null, relation: 'new', knownItemIndex: null };
  await server.model.script('json', marker, {
    schemaName: 'memory_extraction',
    json: { items: items.map((item) => ({ ...defaults, ...item })) },
    times: 3,
  });
  server.clock.advance({ minutes: 1 });
  const { conversation } = await client.sendMessage({ text: marker, ...options });
  const conversationId = conversation.id;
  const messages = await client.call(chatEndpoints.listMessages, { conversationId });
  const recordId = messages.items.find(({ role }) => role === 'user')!.id;
  const now = server.clock.now().toISOString();
  const job = { userId: client.userId, recordId, attemptCount: 1, runAt: now, createdAt: now };
  return {
    marker,
    conversationId,
    runJob: (services = server.services) =>
      extractMemoryJob.run(services, { type: 'extract_memory', ...job }),
  };
}

async function extractItems(client: SignedInClient, items: ExtractedItem[]) {
  const statement = await sendStatement(client, items);
  await server.runJobs();
  return statement;
}

async function getExtractionRequests(marker: string) {
  const requests = await server.model.getRequests('json', marker);
  return requests.filter(({ schemaName }) => schemaName === 'memory_extraction');
}

describe('new items', () => {
  it('stores an item with its source conversation', async () => {
    const client = await server.createSignedInClient();
    const { conversationId } = await extractItems(client, [{ text: 'Has a dog.' }]);

    await client.call(chatEndpoints.renameConversation, { conversationId, title: 'Pets' });

    expect(await listItems(client)).toMatchObject([
      { text: 'Has a dog.', sourceConversationId: conversationId, sourceConversationTitle: 'Pets' },
    ]);
  });

  it('hides the title of a deleted source conversation', async () => {
    const client = await server.createSignedInClient();
    const { conversationId } = await extractItems(client, [{ text: 'Has a dog.' }]);

    await client.call(chatEndpoints.deleteConversation, { conversationId });

    expect(await listItems(client)).toMatchObject([{ sourceConversationTitle: null }]);
  });

  it('stores the first 3 distinct, non-blank items', async () => {
    const client = await server.createSignedInClient();

    await extractItems(
      client,
      [' ', 'A', 'a.', 'B', 'C', 'D'].map((text) => ({ text })),
    );

    expect((await listTexts(client)).sort()).toEqual(['A', 'B', 'C']);
  });

  it('truncates an item to 500 characters', async () => {
    const client = await server.createSignedInClient();

    await extractItems(client, [{ text: 'a'.repeat(600) }]);

    expect(await listTexts(client)).toEqual([`${'a'.repeat(499)}…`]);
  });

  it('sends the model nothing from the reply', async () => {
    const client = await server.createSignedInClient();
    const marker = randomUUID();
    await server.model.script('text', marker, { text: 'You own a yacht.' });
    await client.sendMessage({ text: marker });

    await server.runJobs();

    const requests = await getExtractionRequests(marker);
    expect(requests).toHaveLength(1);
    expect(requests[0]?.text).not.toContain('yacht');
  });

  it('sends the model nothing from an attachment', async () => {
    const client = await server.createSignedInClient();
    const { id } = await new ToolUser(server, client).upload('I own a yacht.', 'yacht.txt');
    const { marker, runJob } = await sendStatement(client, [], { attachmentIds: [id] });

    await runJob();

    expect(await getExtractionRequests(marker)).toMatchObject([
      { text: expect.not.stringContaining('yacht') },
    ]);
  });

  it('keeps the reply and its charge when extraction fails', async () => {
    const client = await server.createSignedInClient();
    const marker = randomUUID();
    await server.model.script('json', marker, { schemaName: 'memory_extraction', status: 500 });
    const { message } = await client.sendMessage({ text: marker });

    await server.runJobs();

    expect(await client.call(chatEndpoints.getReply, { messageId: message.id })).toMatchObject({
      message: { status: 'done' },
      credits: 499,
    });
  });

  it('calls the model once when the job runs twice', async () => {
    const client = await server.createSignedInClient();
    const { marker, runJob } = await extractItems(client, [{ text: 'Has a dog.' }]);

    await runJob();

    expect(await getExtractionRequests(marker)).toHaveLength(1);
  });
});

describe('repeats and contradictions', () => {
  const oslo = { text: 'Lives in Oslo.', attribute: 'residence' } as const;
  const lima = { text: 'Lives in Lima.', attribute: 'residence' } as const;

  it('leaves one item after "I prefer mornings" twice', async () => {
    const client = await server.createSignedInClient();

    for (const text of ['I prefer mornings', 'I prefer mornings']) {
      server.clock.advance({ minutes: 1 });
      await client.sendMessage({ text });
      await server.runJobs();
    }

    expect(await listItems(client)).toMatchObject([
      { text: 'Prefers mornings.', updatedAt: server.clock.now().toISOString() },
    ]);
  });

  it('refreshes an equal item that is older than the 30 latest', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [{ text: 'Has a dog.' }]);
    await seedItems(server, client, 31);

    await extractItems(client, [{ text: 'has a  dog' }]);

    const { items } = await client.call(memoryEndpoints.searchMemoryItems, { query: 'dog' });
    expect(items).toMatchObject([
      { text: 'Has a dog.', updatedAt: server.clock.now().toISOString() },
    ]);
  });

  it('keeps the text of an item that is repeated in other words', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [{ text: 'Prefers mornings.' }]);

    await extractItems(client, [
      { text: 'Is an early bird.', relation: 'repeats', knownItemIndex: 0 },
    ]);

    expect(await listTexts(client)).toEqual(['Prefers mornings.']);
  });

  it('replaces a contradicted item and keeps its pin', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 1, { origin: 'extracted', pinned: true });

    await extractItems(client, [{ text: 'Eats fish.', relation: 'replaces', knownItemIndex: 0 }]);

    expect(await listItems(client)).toMatchObject([{ text: 'Eats fish.', pinned: true }]);
  });

  it('replaces Oslo with Lima when Oslo is older than the 30 latest items', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [oslo]);
    await seedItems(server, client, 31);

    await extractItems(client, [lima]);

    const { items } = await client.call(memoryEndpoints.searchMemoryItems, { query: 'lives' });
    expect(items).toMatchObject([{ text: 'Lives in Lima.' }]);
  });

  it('keeps the later statement when jobs run out of order', async () => {
    const client = await server.createSignedInClient();
    const earlier = await sendStatement(client, [oslo]);
    const later = await sendStatement(client, [lima]);

    await later.runJob();
    await earlier.runJob();

    expect(await listTexts(client)).toEqual(['Lives in Lima.']);
  });

  it('keeps both items when two of them replace one', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [{ text: 'Has no pets.' }]);
    const replacement = { relation: 'replaces', knownItemIndex: 0 } as const;

    await extractItems(client, [
      { text: 'Has a cat.', ...replacement },
      { text: 'Has a dog.', ...replacement },
    ]);

    expect((await listTexts(client)).sort()).toEqual(['Has a cat.', 'Has a dog.']);
  });

  it('never overwrites text that the user edited', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [oslo]);
    const itemId = (await listItems(client))[0]!.id;
    await client.call(memoryEndpoints.updateMemoryItem, {
      itemId,
      kind: 'fact',
      text: 'Home is Oslo',
    });

    await extractItems(client, [{ ...lima, relation: 'replaces', knownItemIndex: 0 }]);

    expect(await listTexts(client)).toEqual(['Lives in Lima.', 'Home is Oslo']);
  });

  it('adds an item whose knownItemIndex is out of range', async () => {
    const client = await server.createSignedInClient();

    await extractItems(client, [{ text: 'Has a dog.', relation: 'replaces', knownItemIndex: 7 }]);

    expect(await listTexts(client)).toEqual(['Has a dog.']);
  });
});

describe('exclusions', () => {
  it('does not call the model for a private conversation', async () => {
    const client = await server.createSignedInClient();
    const newConversation = { private: true, goalId: null };
    const { marker, runJob } = await sendStatement(client, [{ text: 'Has a dog.' }], {
      newConversation,
    });

    await runJob();

    expect(await getExtractionRequests(marker)).toEqual([]);
  });

  it('extracts nothing from a message sent while memory was paused', async () => {
    const client = await server.createSignedInClient();
    await client.call(accountEndpoints.updateUser, { memoryPaused: true });
    await sendStatement(client, [{ text: 'Has a dog.' }]);
    await client.call(accountEndpoints.updateUser, { memoryPaused: false });

    await server.runJobs();

    expect(await listTexts(client)).toEqual([]);
  });

  it('does not restore a deleted item from a pending job', async () => {
    const client = await server.createSignedInClient();
    await extractItems(client, [{ text: 'Has a dog.' }]);
    await sendStatement(client, [{ text: 'Has a dog.' }]);
    await client.call(memoryEndpoints.deleteMemoryItem, {
      itemId: (await listItems(client))[0]!.id,
    });

    await server.runJobs();

    expect(await listTexts(client)).toEqual([]);
  });

  it('extracts from a message sent after a deletion', async () => {
    const client = await server.createSignedInClient();
    await client.call(memoryEndpoints.deleteAllMemoryItems, {});

    await extractItems(client, [{ text: 'Has a dog.' }]);

    expect(await listTexts(client)).toEqual(['Has a dog.']);
  });

  it.each<[string, (client: SignedInClient, conversationId: string) => Promise<unknown>]>([
    [
      'memory is paused',
      (client) => client.call(accountEndpoints.updateUser, { memoryPaused: true }),
    ],
    ['all items are deleted', (client) => client.call(memoryEndpoints.deleteAllMemoryItems, {})],
    [
      'the conversation is deleted',
      (client, conversationId) => client.call(chatEndpoints.deleteConversation, { conversationId }),
    ],
    [
      'account deletion starts',
      ({ userId }) =>
        getUserReference(server.firestore, userId).update({
          deletedAt: server.clock.now().toISOString(),
        }),
    ],
  ])('stores nothing when %s during the model call', async (_title, interrupt) => {
    const client = await server.createSignedInClient();
    const { conversationId, runJob } = await sendStatement(client, [{ text: 'Has a dog.' }]);
    const { modelProvider } = server.services;

    await runJob({
      ...server.services,
      modelProvider: {
        ...modelProvider,
        async generateJson(request) {
          await interrupt(client, conversationId);
          return modelProvider.generateJson(request);
        },
      },
    });

    expect((await getMemoryItemCollection(server.firestore, client.userId).get()).size).toBe(0);
  });
});
