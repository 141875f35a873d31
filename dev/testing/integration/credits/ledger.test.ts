import { settleReply } from '@keel/functions/chat/settleReply';
import type { ReplyOutcome } from '@keel/functions/chat/replyGenerator';
import { expireProCredits, grantProCredits } from '@keel/functions/credits/ledger';
import { getUserReference, type StoredUser } from '@keel/functions/database/collections';
import { countBy, range, sumBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import type { SignedInClient } from '../../../functions/accounts';
import { startTestServer } from '../../testServer';
import { scriptReply, storeAbandonedReply } from '../chat/chatFixtures';

const server = await startTestServer();
const FAILURE: ReplyOutcome = { status: 'failed', failure: 'interrupted', content: {} };

function changePlan(
  { userId }: SignedInClient,
  planRenewsAt: string | null,
  changeBalance: (transaction: Transaction, user: StoredUser) => void,
) {
  const reference = getUserReference(server.firestore, userId);
  return server.firestore.runTransaction(async (transaction) => {
    changeBalance(transaction, (await transaction.get(reference)).data() as StoredUser);
    transaction.update(reference, { plan: planRenewsAt ? 'pro' : 'free', planRenewsAt });
  });
}

function startPeriod(client: SignedInClient, periodEnd = '2099-01-01T00:00:00.000Z') {
  return changePlan(client, periodEnd, (transaction, user) =>
    grantProCredits(server.services, transaction, user, periodEnd),
  );
}

function endProPeriod(client: SignedInClient) {
  return changePlan(client, null, (transaction, user) =>
    expireProCredits(server.services, transaction, user),
  );
}

/** Reserves 6 credits, and returns the function that settles the reservation. */
async function reserveSixCredits(client: SignedInClient) {
  const request = await storeAbandonedReply(server, client, { toolRequest: { tool: 'thinking' } });
  const target = { userId: client.userId, messageId: request.requestId };
  return (outcome: ReplyOutcome) => settleReply(server.services, target, outcome);
}

async function readTotals(client: SignedInClient) {
  const user = (await getUserReference(server.firestore, client.userId).get()).data();
  const ledgerSum = sumBy(await server.readLedger(client.userId), ({ delta }) => delta);
  return { credits: user?.credits, proCredits: user?.proCredits, ledgerSum };
}

describe('parallel requests', () => {
  it('charge exactly 8 when twenty arrive at a balance of 8', async () => {
    const client = await server.createSignedInClient({ credits: 8 });

    const results = await Promise.all(
      range(20).map(() =>
        client.sendMessage().then(
          ({ message }) => message.status,
          (error) => error.code,
        ),
      ),
    );

    expect(countBy(results, (result) => result)).toEqual({ done: 8, insufficient_credits: 12 });
    expect(await readTotals(client)).toMatchObject({ credits: 0, ledgerSum: 0 });
  });

  it('are all refunded when twenty fail', async () => {
    const client = await server.createSignedInClient();
    const text = await scriptReply(server, { status: 500, times: 20 });

    await Promise.all(range(20).map(() => client.sendMessage({ text })));

    expect(await readTotals(client)).toMatchObject({ credits: 500, ledgerSum: 500 });
  });
});

describe('refunds', () => {
  it('apply once when a reply is settled twice', async () => {
    const client = await server.createSignedInClient();
    const settleCharge = await reserveSixCredits(client);

    const results = await Promise.all([settleCharge(FAILURE), settleCharge(FAILURE)]);

    expect(results.toSorted()).toEqual([false, true]);
    expect(await readTotals(client)).toMatchObject({ credits: 500, ledgerSum: 500 });
  });

  it.each([
    { cost: 2, credits: 498 },
    { cost: 9, credits: 494 },
  ])('leave $credits credits when a reservation of 6 costs $cost', async ({ cost, credits }) => {
    const client = await server.createSignedInClient();
    const settleCharge = await reserveSixCredits(client);

    await settleCharge({ status: 'done', cost, content: { text: 'Done' } });

    expect(await readTotals(client)).toMatchObject({ credits, ledgerSum: credits });
  });
});

describe('Pro credits', () => {
  async function createProClient() {
    const client = await server.createSignedInClient();
    await startPeriod(client);
    return client;
  }

  it('are spent first, so the signup credits outlast the period', async () => {
    const client = await createProClient();
    await client.sendMessage();

    await endProPeriod(client);

    expect(await readTotals(client)).toEqual({ credits: 500, proCredits: 0, ledgerSum: 500 });
    expect(await server.readLedger(client.userId)).toContainEqual(
      expect.objectContaining({ reason: 'subscription', delta: -4_999 }),
    );
  });

  it('do not roll over into the next period', async () => {
    const client = await createProClient();

    await startPeriod(client, '2099-02-01T00:00:00.000Z');

    expect(await readTotals(client)).toEqual({ credits: 5500, proCredits: 5000, ledgerSum: 5500 });
  });

  it('are not granted twice for one period', async () => {
    const client = await createProClient();
    await client.sendMessage();

    await expect(startPeriod(client)).rejects.toThrow('ALREADY_EXISTS');

    expect(await client.getBalance()).toBe(5_499);
  });

  it('are refunded as Pro credits within the period', async () => {
    const client = await createProClient();
    const settleCharge = await reserveSixCredits(client);

    await settleCharge(FAILURE);

    expect(await readTotals(client)).toEqual({ credits: 5500, proCredits: 5000, ledgerSum: 5500 });
  });

  it('are refunded in full after the period has ended', async () => {
    const client = await createProClient();
    const settleCharge = await reserveSixCredits(client);
    await endProPeriod(client);

    await settleCharge(FAILURE);

    expect(await readTotals(client)).toEqual({ credits: 506, proCredits: 0, ledgerSum: 506 });
  });

  it('pay for the kept part of a partly refunded reservation', async () => {
    const client = await createProClient();
    await getUserReference(server.firestore, client.userId).update({ proCredits: 4 });
    const settleCharge = await reserveSixCredits(client);

    await settleCharge({ status: 'done', cost: 3, content: { text: 'Done' } });

    expect(await readTotals(client)).toMatchObject({ credits: 5_497, proCredits: 1 });
  });
});
