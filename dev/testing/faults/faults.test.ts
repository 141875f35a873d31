import type { Message } from '@keel/core';
import { isRunning } from '@keel/functions/chat/records';
import { getServerCollection } from '@keel/functions/database/collections';
import { getExportFileKey } from '@keel/functions/exports/records';
import { createModelProvider } from '@keel/functions/services/model/openAiModelProvider';
import { countBy, difference, sum, sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { getFakeModelVariables } from '../../fakes/model/fakeModelClient';
import { startTestServer } from '../testServer';
import { interceptCommits } from './interceptCommits';
import { generateOperations } from './operations';
import { readAccount, type Account } from './readAccount';
import { Simulation } from './simulation';

const SEED = Number(process.env.KEEL_FAULT_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.KEEL_FAULT_OPERATIONS ?? 100);
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 2_000;
const STALL_TIMEOUT_MS = 2_000;
const MAINTENANCE_ERROR_MESSAGES = ['Maintenance task failed', 'Processing a document failed'];

const server = await startTestServer({
  getServiceOverrides: (_services, fakesUrl) => ({
    modelProvider: createModelProvider(getFakeModelVariables(fakesUrl), {
      stallTimeoutMs: STALL_TIMEOUT_MS,
    }),
  }),
});

describe(`after ${OPERATION_COUNT} random operations with seed ${SEED}`, () => {
  const simulation = new Simulation(server);
  const deliveredReplyIds = interceptCommits(server.firestore);
  const accounts: Account[] = [];
  const deletedAccounts: Account[] = [];

  beforeAll(async () => {
    await simulation.runOperations(generateOperations(SEED, OPERATION_COUNT));
    await simulation.recover();
    for (const { client, isDeleted } of simulation.users) {
      (isDeleted ? deletedAccounts : accounts).push(await readAccount(server, client.userId));
    }
  }, TIMEOUT_MS);

  it('the ledgers hold both charges and refunds', () => {
    const entries = accounts.flatMap(({ ledger }) => ledger);

    const { usage = 0, refund = 0 } = countBy(entries, ({ reason }) => reason);

    expect(usage).toBeGreaterThan(refund);
    expect(refund).toBeGreaterThan(0);
  });

  it('no request, job trigger or maintenance task has failed unexpectedly', () => {
    const taskErrors = server.logEntries
      .filter(({ message }) => MAINTENANCE_ERROR_MESSAGES.includes(message))
      // Deleting an expired export calls the media store, which may have a fault.
      .filter(({ fields }) => !String(fields?.path).includes('/exportJobs/'));

    expect([...simulation.unexpectedErrors, ...taskErrors]).toEqual([]);
  });

  it('every balance equals its ledger', () => {
    for (const { user, ledger } of accounts) {
      expect(user?.credits).toBe(sumBy(ledger, ({ delta }) => delta));
    }
  });

  it('no balance is negative or smaller than its Pro credits', () => {
    for (const { user } of accounts) {
      expect(user?.proCredits).toBeGreaterThanOrEqual(0);
      expect(user?.credits).toBeGreaterThanOrEqual(user?.proCredits ?? 0);
    }
  });

  it('every charge has a delivered reply or exactly one full refund', () => {
    for (const { ledger } of accounts) {
      for (const { messageId, delta } of ledger.filter(({ reason }) => reason === 'usage')) {
        if (messageId === null) continue; // The entry that sets the initial balance
        const refunds = ledger
          .filter((entry) => entry.messageId === messageId && entry.reason === 'refund')
          .map((entry) => entry.delta);
        if (deliveredReplyIds.has(messageId)) expect(sum(refunds)).toBeLessThan(-delta);
        else expect(refunds).toEqual([-delta]);
      }
    }
  });

  it('every reply shows the credits that its ledger entries took', () => {
    for (const { ledger, messages } of accounts) {
      for (const { id, creditsCharged } of messages) {
        const entries = ledger.filter(({ messageId }) => messageId === id);
        expect(creditsCharged + sumBy(entries, ({ delta }) => delta)).toBe(0);
      }
    }
  });

  it('every finished reply has its result', () => {
    for (const account of accounts) {
      const replies = account.messages.filter(({ status }) => status === 'done');
      expect(replies.filter((reply) => !hasResult(account, reply))).toEqual([]);
    }
  });

  it('nothing is pending', async () => {
    const { docs: jobs } = await getServerCollection(server.firestore, 'jobs').get();

    const pendingRecords = accounts.flatMap(({ messages, conversations, assets, exportJobs }) => [
      ...messages.filter(isRunning),
      ...conversations.filter(({ activeReplyId }) => activeReplyId),
      ...assets.filter(({ deadlineAt }) => deadlineAt),
      ...exportJobs.filter(({ fileKey, emailStatus }) => fileKey && emailStatus === 'pending'),
    ]);

    expect([...pendingRecords, ...jobs.map((job) => job.data())]).toEqual([]);
  });

  it('the stored files are exactly those that records refer to', () => {
    for (const { userId, assets, attachments, exportJobs, fileKeys } of accounts) {
      const exportKeys = exportJobs.map(({ id }) => getExportFileKey(userId, id));
      const expectedKeys = [...assets, ...attachments].flatMap(
        ({ storageKey }) => storageKey ?? [],
      );
      expect(difference(fileKeys, exportKeys).sort()).toEqual(expectedKeys.sort());
    }
  });

  it('no content of a deleted or private conversation remains', () => {
    for (const { conversations, messages, assets, artifacts, attachments } of accounts) {
      const contents = [...messages, ...assets, ...artifacts, ...attachments];
      const keptIds = conversations
        .filter((conversation) => !conversation.deletedAt && !conversation.private)
        .map(({ id }) => id);
      expect(contents.filter((item) => !keptIds.includes(item.conversationId ?? ''))).toEqual([]);
    }
  });

  it('nothing of a deleted account remains', () => {
    for (const account of deletedAccounts) {
      expect(account).toMatchObject({ user: undefined, collectionNames: [], fileKeys: [] });
    }
  });
});

function hasResult(
  { assets, artifacts }: Account,
  { id, text, media, artifact }: Message,
): boolean {
  if (artifact) return artifacts.some((stored) => stored.id === id && stored.content !== '');
  if (media?.deletedAt) return true;
  if (media) return assets.some((stored) => stored.id === id && stored.status === 'ready');
  return text !== '';
}
