import { randomUUID } from 'node:crypto';
import {
  accountEndpoints,
  authEndpoints,
  billingEndpoints,
  deletionEndpoints,
  exportEndpoints,
  goalEndpoints,
  memoryEndpoints,
  promptEndpoints,
  templateEndpoints,
} from '@keel/core';
import { FAKE_CODE_VERIFIER } from '../../../fakes/oauth/fakeOAuthClient';
import type { SignedInClient } from '../../../functions/accounts';
import { createEmail, requestCode } from '../auth/codeFixtures';
import { addItem } from '../memory/memoryFixtures';
import { defineCase } from './routeCase';

export const PAGE_CURSOR = `2027-01-10T12:00:00.000Z_${randomUUID()}`;
export const CHANGE_CURSOR = `1799582400.0_${randomUUID()}`;
export const PAGED = { arrange: () => ({ cursor: PAGE_CURSOR }), optionalFields: ['cursor'] };

const MEMORY_CONTENT = { kind: 'fact', text: 'Has a cat' } as const;

async function arrangeMemoryItem(owner: SignedInClient) {
  return { itemId: (await addItem(owner, 'Has a dog')).id };
}

export const ACCOUNT_CASES = [
  defineCase(accountEndpoints.getAppConfig, { isPublic: true }),
  defineCase(accountEndpoints.createUser, { arrange: () => ({ timeZone: 'UTC' }) }),
  defineCase(accountEndpoints.getUser),
  defineCase(accountEndpoints.updateUser, {
    arrange: () =>
      ({
        displayName: 'Ana',
        defaultPersona: 'coding',
        memoryPaused: true,
        timeZone: 'UTC',
      }) as const,
    optionalFields: ['displayName', 'defaultPersona', 'memoryPaused', 'timeZone'],
    textFields: ['displayName'],
  }),
  defineCase(deletionEndpoints.deleteAccount),

  defineCase(authEndpoints.requestSignInCode, {
    arrange: () => ({ email: createEmail() }),
    isPublic: true,
  }),
  defineCase(authEndpoints.verifySignInCode, {
    async arrange(_owner, server) {
      const { email, code } = await requestCode(server);
      return { email, code };
    },
    isPublic: true,
    textFields: ['code'],
  }),
  defineCase(authEndpoints.exchangeGoogleCode, {
    arrange: () => ({ code: 'code', codeVerifier: FAKE_CODE_VERIFIER }),
    isPublic: true,
  }),

  defineCase(billingEndpoints.getCheckoutLink, { arrange: () => ({ platform: 'ios' }) as const }),
  defineCase(billingEndpoints.getPortalLink),
  defineCase(billingEndpoints.listLedgerEntries, PAGED),

  defineCase(exportEndpoints.createExport),
  defineCase(exportEndpoints.getLatestExport),
  defineCase(exportEndpoints.getExportLink, {
    async arrange(owner, server) {
      const { id } = await owner.call(exportEndpoints.createExport, {});
      await server.runJobs();
      return { exportId: id };
    },
    ownedField: 'exportId',
  }),

  // An invalid mutation is a rejection in a successful response; the sync tests cover those.
  defineCase(goalEndpoints.syncGoals, {
    arrange: () => ({
      mutations: [{ id: randomUUID(), recordId: randomUUID() }],
      cursors: { goals: CHANGE_CURSOR, tasks: CHANGE_CURSOR },
    }),
    optionalFields: ['cursors.goals', 'cursors.tasks'],
  }),

  defineCase(memoryEndpoints.listMemoryItems, PAGED),
  defineCase(memoryEndpoints.searchMemoryItems, {
    arrange: () => ({ query: 'dog', cursor: randomUUID() }),
    optionalFields: ['cursor'],
    textFields: ['query'],
  }),
  defineCase(memoryEndpoints.createMemoryItem, {
    arrange: () => ({ itemId: randomUUID(), ...MEMORY_CONTENT }),
    textFields: ['text'],
  }),
  defineCase(memoryEndpoints.updateMemoryItem, {
    arrange: async (owner) => ({ ...(await arrangeMemoryItem(owner)), ...MEMORY_CONTENT }),
    textFields: ['text'],
    ownedField: 'itemId',
  }),
  defineCase(memoryEndpoints.setMemoryItemPinned, {
    arrange: async (owner) => ({ ...(await arrangeMemoryItem(owner)), pinned: true }),
    ownedField: 'itemId',
  }),
  defineCase(memoryEndpoints.deleteMemoryItem, {
    arrange: arrangeMemoryItem,
    ownedField: 'itemId',
  }),
  defineCase(memoryEndpoints.deleteAllMemoryItems),

  defineCase(promptEndpoints.listSavedPrompts, PAGED),
  defineCase(promptEndpoints.savePrompt, {
    arrange: () => ({ promptId: randomUUID(), title: 'Recap', body: 'Summarise this' }),
    optionalFields: ['title'],
    textFields: ['title', 'body'],
  }),
  defineCase(promptEndpoints.deleteSavedPrompt, {
    async arrange(owner) {
      const promptId = randomUUID();
      await owner.call(promptEndpoints.savePrompt, { promptId, body: 'Summarise this' });
      return { promptId };
    },
    ownedField: 'promptId',
  }),
  defineCase(templateEndpoints.listTemplates),
];
