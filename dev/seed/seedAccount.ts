import { randomUUID } from 'node:crypto';
import { chatEndpoints, memoryEndpoints, promptEndpoints } from '@keel/core';
import { subDays, subHours } from 'date-fns';
import { PROJECT_ID } from '../addresses';
import { createFakeModelClient } from '../fakes/model/fakeModelClient';
import { createAccount, type SignedInClient } from '../functions/accounts';
import { startLocalApi, type LocalApi } from '../functions/startLocalApi';
import { seedGoals } from '../testing/goalFixtures';
import { SAMPLE_CONVERSATIONS } from './sampleConversations';
import { buildSampleGoals } from './sampleGoals';

export const SEED_EMAIL = 'demo@example.com';

/**
 * Creates the account `email` with sample data unless it exists, and returns its user id. It calls
 * an API of its own, whose clock can be set back and whose model is always the fake.
 */
export async function seedAccount(email: string, timeZone: string): Promise<string> {
  const api = await startLocalApi({ firestoreProjectId: PROJECT_ID });
  const { auth, firestore } = api.services;
  try {
    const [existingUser] = (await auth.getUsers([{ email }])).users;
    if (existingUser) return existingUser.uid;

    const now = new Date();
    api.clock.set(subDays(now, 40));
    const client = await createAccount(auth, api.url, { email, timeZone });
    await seedGoals(firestore, client.userId, buildSampleGoals(now, timeZone));
    await seedConversations(api, client, now);
    await seedMemoryAndPrompts(client);
    return client.userId;
  } finally {
    await api.close();
  }
}

async function seedConversations(api: LocalApi, client: SignedInClient, now: Date): Promise<void> {
  const model = createFakeModelClient(api.fakesUrl);
  for (const { title, persona, ageHours, prompt, reply } of SAMPLE_CONVERSATIONS) {
    api.clock.set(subHours(now, ageHours));
    await model.script('text', prompt, { text: reply, times: 2 });
    const { conversation, message } = await client.sendMessage({ text: prompt, persona });
    // The stack's maintenance runs on the real clock, by which this reply's lease has expired.
    if (message.status === 'failed') {
      const action = { type: 'regenerate', messageId: message.id } as const;
      await client.sendMessage({ conversationId: conversation.id, persona, action });
    }
    await client.call(chatEndpoints.renameConversation, { conversationId: conversation.id, title });
  }
}

async function seedMemoryAndPrompts(client: SignedInClient): Promise<void> {
  for (const item of [
    { kind: 'fact', text: 'Works full time until June.' },
    { kind: 'preference', text: 'Does focused work best in the morning.' },
  ] as const) {
    await client.call(memoryEndpoints.createMemoryItem, { itemId: randomUUID(), ...item });
  }
  await client.call(promptEndpoints.savePrompt, {
    promptId: randomUUID(),
    title: 'Monday check-in',
    body: 'Look at my goals. What am I avoiding, and what is the smallest step I can take today?',
  });
}
