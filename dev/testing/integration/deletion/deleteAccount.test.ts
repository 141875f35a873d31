import { randomUUID } from 'node:crypto';
import { accountEndpoints, deletionEndpoints, exportEndpoints } from '@keel/core';
import { getStoragePrefix } from '@keel/functions/services/mediaStore';
import { addDays } from 'date-fns';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendBillingEvent } from '../../../fakes/billing/sendBillingEvent';
import { buildGoal, seedGoals } from '../../goalFixtures';
import { startTestServer } from '../../testServer';

const server = await startTestServer();

const NO_DATA = { hasUser: false, collections: [], jobCount: 0, storageKeys: [], authUsers: [] };

async function readRemainingData({ userId }) {
  const userReference = server.firestore.doc(`users/${userId}`);
  return {
    hasUser: (await userReference.get()).exists,
    collections: (await userReference.listCollections()).map(({ id }) => id),
    jobCount: (await server.firestore.collection('jobs').where('userId', '==', userId).get()).size,
    storageKeys: await server.media.listKeys(getStoragePrefix(userId)),
    authUsers: (await server.services.auth.getUsers([{ uid: userId }])).users,
  };
}

async function deleteAccount(client) {
  await client.call(deletionEndpoints.deleteAccount, {});
  await server.runJobs();
}

async function runFinalPass() {
  server.clock.advance({ minutes: 10 });
  await server.runMaintenance();
}

/** Against the emulator the SDK always checks revocation; in production only with `checkRevoked`. */
async function mockProductionTokenCheck({ idToken }) {
  const { auth } = server.services;
  const verifyIdToken = auth.verifyIdToken.bind(auth);
  const decodedToken = await verifyIdToken(idToken);
  const spy = vi.spyOn(auth, 'verifyIdToken');
  spy.mockImplementation(async (token, checkRevoked) =>
    checkRevoked ? verifyIdToken(token, true) : decodedToken,
  );
  onTestFinished(() => spy.mockRestore());
}

function setSubscriptionStatus({ userId }, status) {
  return sendBillingEvent(server.url, { userId, status, periodEnd: addDays(new Date(), 30) });
}

describe('account deletion', () => {
  it('leaves no record, file or Auth user, even with a running video job', async () => {
    const client = await server.createSignedInClient();
    await seedGoals(server.firestore, client.userId, { goals: [buildGoal()] });
    await client.sendMessage({ text: 'I prefer mornings' });
    await client.sendMessage({ toolRequest: { tool: 'image' } });
    await client.sendMessage({ toolRequest: { tool: 'video' } });
    await client.call(exportEndpoints.createExport, {});
    await server.runJobs();

    await deleteAccount(client);
    await runFinalPass();

    expect(await readRemainingData(client)).toEqual(NO_DATA);
  });

  it('removes a file whose upload completes after the first pass', async () => {
    const client = await server.createSignedInClient();
    const prefix = getStoragePrefix(client.userId);
    await server.media.addFault({ prefix, operations: ['put'], hold: true });
    await client.sendMessage({ toolRequest: { tool: 'image' } });
    const mediaJob = server.runJobs();
    await server.media.waitForFault(prefix);

    await deleteAccount(client);
    await server.media.clearFaults(prefix);
    await mediaJob;
    await runFinalPass();

    expect(await readRemainingData(client)).toEqual(NO_DATA);
  });

  it('is not undone by a reply that finishes afterwards', async () => {
    const client = await server.createSignedInClient();
    const text = randomUUID();
    await server.model.script('text', text, { text: 'Partial', hold: true });
    const reply = client.sendMessage({ text }).catch(() => null);
    await server.model.waitForRequest('text', text);

    await deleteAccount(client);
    await server.model.release(text);
    await reply;

    expect(await readRemainingData(client)).toEqual({ ...NO_DATA, jobCount: 1 });
  });

  it('rejects the user’s token before the job has run', async () => {
    const client = await server.createSignedInClient();

    await client.call(deletionEndpoints.deleteAccount, {});

    await expect(client.getBalance()).rejects.toMatchObject({ code: 'account_deleted' });
  });

  it('reports the deletion to a device whose token outlives the account', async () => {
    const client = await server.createSignedInClient();
    await mockProductionTokenCheck(client);

    await deleteAccount(client);

    await expect(client.getBalance()).rejects.toMatchObject({ code: 'account_deleted' });
  });

  it('does not let an old token create the User again', async () => {
    const client = await server.createSignedInClient();
    await mockProductionTokenCheck(client);
    await deleteAccount(client);

    const request = client.call(accountEndpoints.createUser, { timeZone: 'UTC' });

    await expect(request).rejects.toMatchObject({ code: 'account_deleted' });
  });

  it('retries until storage recovers', async () => {
    const client = await server.createSignedInClient();
    const prefix = getStoragePrefix(client.userId);
    await client.sendMessage({ toolRequest: { tool: 'image' } });
    await server.runJobs();
    await server.media.addFault({ prefix, fail: true });
    await deleteAccount(client);
    await runFinalPass();

    await server.media.clearFaults(prefix);
    await runFinalPass();

    expect(await readRemainingData(client)).toEqual(NO_DATA);
  });

  it('leaves another user’s account alone', async () => {
    const otherClient = await server.createSignedInClient();

    await deleteAccount(await server.createSignedInClient());

    expect(await otherClient.getBalance()).toBe(500);
  });

  it('is refused while Pro renews', async () => {
    const client = await server.createSignedInClient();
    await setSubscriptionStatus(client, 'active');

    await expect(deleteAccount(client)).rejects.toMatchObject({ code: 'subscription_active' });
  });

  it('is accepted once Pro is cancelled', async () => {
    const client = await server.createSignedInClient();
    await setSubscriptionStatus(client, 'cancelled');

    await deleteAccount(client);

    expect((await readRemainingData(client)).hasUser).toBe(false);
  });
});
