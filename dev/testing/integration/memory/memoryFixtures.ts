import { randomUUID } from 'node:crypto';
import { memoryEndpoints } from '@keel/core';
import {
  buildTextFields,
  getMemoryItemCollection,
  type StoredMemoryItem,
} from '@keel/functions/memory/records';
import { range } from 'es-toolkit';
import type { SignedInClient } from '../../../functions/accounts';
import type { TestServer } from '../../testServer';

export function addItem(client: SignedInClient, text: string) {
  return client.call(memoryEndpoints.createMemoryItem, {
    itemId: randomUUID(),
    kind: 'fact',
    text,
  });
}

export async function listItems(client: SignedInClient) {
  return (await client.call(memoryEndpoints.listMemoryItems, {})).items;
}

export async function listTexts(client: SignedInClient) {
  return (await listItems(client)).map(({ text }) => text);
}

/** Stores "Note 1" to "Note `count`", oldest first, and advances the clock past them. */
export async function seedItems(
  { firestore, clock }: TestServer,
  { userId }: SignedInClient,
  count: number,
  overrides: Partial<StoredMemoryItem> = {},
): Promise<void> {
  const batch = firestore.batch();
  for (const number of range(1, count + 1)) {
    clock.advance({ seconds: 1 });
    const id = randomUUID();
    batch.set(getMemoryItemCollection(firestore, userId).doc(id), {
      id,
      kind: 'fact',
      ...buildTextFields(`Note ${number}`),
      attribute: null,
      pinned: false,
      origin: 'added',
      sourceMessageId: null,
      sourceConversationId: null,
      updatedAt: clock.now().toISOString(),
      ...overrides,
    });
  }
  clock.advance({ seconds: 1 });
  await batch.commit();
}
