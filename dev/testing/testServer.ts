import { randomUUID } from 'node:crypto';
import type { LedgerEntry } from '@keel/core';
import { runDueJobs } from '@keel/functions/jobs/runJob';
import { runMaintenance } from '@keel/functions/jobs/runMaintenance';
import { afterAll, beforeEach, expect } from 'vitest';
import { createInboxClient } from '../fakes/inbox';
import { createFakeMediaStoreClient } from '../fakes/mediaStore/fakeMediaStoreClient';
import { createFakeModelClient } from '../fakes/model/fakeModelClient';
import { createAccount, createAuthUser, type AccountOptions } from '../functions/accounts';
import { ApiClient } from '../functions/apiClient';
import { startLocalApi, type LocalApiOptions } from '../functions/startLocalApi';
import { findUndeclaredIndexes } from './indexUsage';
import { readLedger, setBalance } from './ledger';

/**
 * Starts the API and the fakes for one test file, on a Firestore project of its own. Triggers do
 * not fire: a test runs background work with `runJobs` or `runMaintenance`.
 */
export async function startTestServer(options: Omit<LocalApiOptions, 'firestoreProjectId'> = {}) {
  const firestoreProjectId = `demo-${randomUUID().slice(0, 18)}`;
  const api = await startLocalApi({ ...options, firestoreProjectId });
  const { services, url, fakesUrl } = api;

  beforeEach(() => api.clock.set(new Date()));
  afterAll(async () => {
    const undeclaredIndexes = await findUndeclaredIndexes(firestoreProjectId);
    await api.close();
    expect(undeclaredIndexes, undeclaredIndexes.join('\n')).toEqual([]);
  });

  return {
    ...api,
    firestoreProjectId,
    firestore: services.firestore,
    model: createFakeModelClient(fakesUrl),
    media: createFakeMediaStoreClient(fakesUrl),
    inbox: createInboxClient(fakesUrl),
    createGuestClient: () => new ApiClient(url),
    createAuthUser: (email?: string) => createAuthUser(services.auth, url, email),
    async createSignedInClient({
      credits,
      ...account
    }: AccountOptions & { credits?: number } = {}) {
      const client = await createAccount(services.auth, url, account);
      if (credits !== undefined) await setBalance(services.firestore, client.userId, credits);
      return client;
    },
    readLedger: (userId: string): Promise<LedgerEntry[]> => readLedger(services.firestore, userId),
    runJobs: () => runDueJobs(services),
    runMaintenance: () => runMaintenance(services),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
