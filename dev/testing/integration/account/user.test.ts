import { accountEndpoints } from '@keel/core';
import { getUserReference } from '@keel/functions/database/collections';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { exchangeCustomToken } from '../../../functions/accounts';
import { ApiClient } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';

const server = await startTestServer();
const { auth } = server.services;

function createUser(client: ApiClient) {
  return client.call(accountEndpoints.createUser, { timeZone: 'Europe/Lisbon' });
}

describe('creating the User', () => {
  it('starts on the free plan with 500 credits and one signup entry', async () => {
    const client = await server.createAuthUser();

    const result = await createUser(client);

    expect(result).toMatchObject({
      isNew: true,
      user: { authId: client.userId, credits: 500, plan: 'free', timeZone: 'Europe/Lisbon' },
    });
    expect(await server.readLedger(client.userId)).toMatchObject([
      { delta: 500, reason: 'signup' },
    ]);
  });

  it('grants once when first calls race', async () => {
    const client = await server.createAuthUser();

    const results = await Promise.all(range(4).map(() => createUser(client)));

    expect(results.filter(({ isNew }) => isNew)).toHaveLength(1);
    expect(await server.readLedger(client.userId)).toHaveLength(1);
    expect(await client.getBalance()).toBe(500);
  });

  it('refuses an unverified address', async () => {
    const { userId } = await server.createAuthUser();
    await auth.updateUser(userId, { emailVerified: false });
    const idToken = await exchangeCustomToken(await auth.createCustomToken(userId));

    await expect(createUser(new ApiClient(server.url, idToken))).rejects.toMatchObject({
      code: 'email_unverified',
    });
  });

  it('refuses the unexpired token of a deleted Auth user', async () => {
    const client = await server.createAuthUser();
    await auth.deleteUser(client.userId);

    await expect(createUser(client)).rejects.toMatchObject({ code: 'account_deleted' });
  });

  it('refuses a User under deletion', async () => {
    const client = await server.createSignedInClient();
    const deletedAt = server.clock.now().toISOString();
    await getUserReference(server.firestore, client.userId).update({ deletedAt });

    await expect(createUser(client)).rejects.toMatchObject({ code: 'account_deleted' });
  });
});

describe('reading and updating the User', () => {
  it('omits the fields that only the server reads', async () => {
    const client = await server.createSignedInClient();

    const response = await client.send(accountEndpoints.getUser, {});

    expect(await response.json()).not.toHaveProperty('proCredits');
  });

  it("stores the owner's changes", async () => {
    const client = await server.createSignedInClient();

    await client.call(accountEndpoints.updateUser, {
      displayName: ' Ana ',
      defaultPersona: 'coding',
      timeZone: 'Asia/Tokyo',
    });

    expect(await client.call(accountEndpoints.getUser, {})).toMatchObject({
      displayName: 'Ana',
      defaultPersona: 'coding',
      timeZone: 'Asia/Tokyo',
    });
  });

  it('accepts an empty update', async () => {
    const client = await server.createSignedInClient();

    expect((await client.send(accountEndpoints.updateUser, {})).status).toBe(200);
  });

  it.each([
    ['authId', 'another-user'],
    ['timeZone', 'Mars/Olympus'],
    ['displayName', 'a'.repeat(61)],
  ])('rejects an update with a forbidden or invalid %s', async (field, value) => {
    const client = await server.createSignedInClient();

    await expect(
      client.call(accountEndpoints.updateUser, { [field]: value }),
    ).rejects.toMatchObject({ code: 'invalid_request', message: expect.stringContaining(field) });
  });
});

describe('app configuration', () => {
  it('lists the seven personas to a guest without their system prompts', async () => {
    const response = await server.createGuestClient().send(accountEndpoints.getAppConfig, {});

    const { personas } = (await response.json()) as { personas: object[] };
    expect(personas).toHaveLength(7);
    expect(personas[0]).not.toHaveProperty('systemPrompt');
  });
});
