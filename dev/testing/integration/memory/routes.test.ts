import { randomUUID } from 'node:crypto';
import { memoryEndpoints } from '@keel/core';
import { readMemoryContext } from '@keel/functions/memory/memoryContext';
import { describe, expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import { startTestServer } from '../../testServer';
import { addItem, listItems, listTexts, seedItems } from './memoryFixtures';

const server = await startTestServer();
const {
  createMemoryItem,
  deleteAllMemoryItems,
  deleteMemoryItem,
  listMemoryItems,
  searchMemoryItems,
  setMemoryItemPinned,
  updateMemoryItem,
} = memoryEndpoints;

async function searchTexts(client: SignedInClient, query: string) {
  return (await client.call(searchMemoryItems, { query })).items.map(({ text }) => text);
}

describe('listing', () => {
  it('puts pinned items before newer ones', async () => {
    const client = await server.createSignedInClient();
    const { id: itemId } = await addItem(client, 'Has a dog');
    await seedItems(server, client, 2);

    await client.call(setMemoryItemPinned, { itemId, pinned: true });

    expect(await listTexts(client)).toEqual(['Has a dog', 'Note 2', 'Note 1']);
  });

  it('continues after 30 items without repeating the pinned ones', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 1, { pinned: true });
    await seedItems(server, client, 32);
    const { nextCursor } = await client.call(listMemoryItems, {});

    const secondPage = await client.call(listMemoryItems, { cursor: nextCursor ?? undefined });

    expect(secondPage).toMatchObject({
      items: [{ text: 'Note 2' }, { text: 'Note 1' }],
      nextCursor: null,
    });
  });
});

describe('search', () => {
  it('finds an item beyond the first page of the list', async () => {
    const client = await server.createSignedInClient();
    await addItem(client, 'Has a dog named Pico');
    await seedItems(server, client, 40);

    expect(await searchTexts(client, 'pico')).toEqual(['Has a dog named Pico']);
  });

  it('requires every word of the query', async () => {
    const client = await server.createSignedInClient();
    await addItem(client, 'Runs in the morning');
    await addItem(client, 'Writes in the morning');

    expect(await searchTexts(client, 'morn  RUN')).toEqual(['Runs in the morning']);
  });

  it.each([
    ['Lives in Tromsø, near a café', 'tromso cafe'],
    ['Doesn’t eat meat', "doesn't"],
    ['東京に住んでいる', '住んで'],
    ['Живёт в Москве', 'москв'],
    ['Loves 🐕 walks', '🐕'],
    ['Studies internationalisation', 'internationalisation'],
    ['Works as a constructor on __proto__.js', 'constructor __proto__.js'],
  ])('finds %j by %j', async (text, query) => {
    const client = await server.createSignedInClient();
    await addItem(client, text);

    expect(await searchTexts(client, query)).toEqual([text]);
  });

  it('finds nothing for a query without a word', async () => {
    const client = await server.createSignedInClient();
    await addItem(client, 'Has a dog');

    expect(await searchTexts(client, '?!')).toEqual([]);
  });

  it('pages through every match once', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 35);
    const firstPage = await client.call(searchMemoryItems, { query: 'note' });

    const cursor = firstPage.nextCursor ?? undefined;
    const secondPage = await client.call(searchMemoryItems, { query: 'note', cursor });

    expect(secondPage.items).toHaveLength(5);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(35);
  });

  it('stops matching the previous text of an edited item', async () => {
    const client = await server.createSignedInClient();
    const { id: itemId } = await addItem(client, 'Has a dog');

    await client.call(updateMemoryItem, { itemId, kind: 'fact', text: 'Has a cat' });

    expect(await searchTexts(client, 'dog')).toEqual([]);
    expect(await searchTexts(client, 'cat')).toEqual(['Has a cat']);
  });
});

describe('changes', () => {
  it('creates one item for a repeated request', async () => {
    const client = await server.createSignedInClient();
    const input = { itemId: randomUUID(), kind: 'fact', text: 'Has a dog' } as const;
    await client.call(createMemoryItem, input);

    await client.call(createMemoryItem, input);

    expect(await listTexts(client)).toEqual(['Has a dog']);
  });

  it.each([' ', 'a'.repeat(501)])('rejects blank or oversized text (%#)', async (text) => {
    const client = await server.createSignedInClient();

    await expect(addItem(client, text)).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('text:'),
    });
  });

  it('pins at most 10 items when requests race', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 9, { pinned: true });
    const items = [await addItem(client, 'Has a dog'), await addItem(client, 'Has a cat')];

    const responses = await Promise.all(
      items.map(({ id }) => client.send(setMemoryItemPinned, { itemId: id, pinned: true })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await listItems(client)).filter(({ pinned }) => pinned)).toHaveLength(10);
  });

  it('deletes only the given item', async () => {
    const client = await server.createSignedInClient();
    const { id: itemId } = await addItem(client, 'Has a dog');
    await addItem(client, 'Has a cat');

    await client.call(deleteMemoryItem, { itemId });

    expect(await listTexts(client)).toEqual(['Has a cat']);
  });

  it('deletes all items, pinned ones and later pages included', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 1, { pinned: true });
    await seedItems(server, client, 40);

    await client.call(deleteAllMemoryItems, {});

    expect(await listTexts(client)).toEqual([]);
  });
});

describe('readMemoryContext', () => {
  it('returns an old pinned item and the 30 latest others', async () => {
    const client = await server.createSignedInClient();
    await seedItems(server, client, 1, { pinned: true, text: 'Has a dog' });
    await seedItems(server, client, 35);

    const texts = (await readMemoryContext(server.services, client.userId)).map(({ text }) => text);

    expect(texts).toHaveLength(31);
    expect([texts[0], texts[1], texts[30]]).toEqual(['Has a dog', 'Note 35', 'Note 6']);
  });
});

describe('ownership', () => {
  const arrangeItem = async (owner: SignedInClient) => ({
    itemId: (await addItem(owner, 'Has a dog')).id,
  });
  const content = { kind: 'fact', text: 'Has a cat' } as const;

  it('neither lists nor finds the items of another user', async () => {
    await arrangeItem(await server.createSignedInClient());
    const otherUser = await server.createSignedInClient();

    expect(await listTexts(otherUser)).toEqual([]);
    expect(await searchTexts(otherUser, 'dog')).toEqual([]);
  });

  it('keeps an item when another user creates one with its id', async () => {
    const owner = await server.createSignedInClient();
    const { itemId } = await arrangeItem(owner);
    const otherUser = await server.createSignedInClient();

    await otherUser.call(createMemoryItem, { itemId, ...content });

    expect(await listTexts(owner)).toEqual(['Has a dog']);
  });

  it('keeps an item when another user deletes all', async () => {
    const owner = await server.createSignedInClient();
    await arrangeItem(owner);
    const otherUser = await server.createSignedInClient();

    await otherUser.call(deleteAllMemoryItems, {});

    expect(await listTexts(owner)).toEqual(['Has a dog']);
  });
});
