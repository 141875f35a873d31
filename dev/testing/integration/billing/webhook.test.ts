import { accountEndpoints } from '@keel/core';
import { addHours, subMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { PERIOD_HOURS, sendBillingEvent } from '../../../fakes/billing/sendBillingEvent';
import { startTestServer } from '../../testServer';

const server = await startTestServer();

function buildEvent(client, overrides = {}) {
  const now = server.clock.now();
  return {
    userId: client.userId,
    timestamp: now,
    periodEnd: addHours(now, PERIOD_HOURS),
    ...overrides,
  };
}

function getUser(client) {
  return client.call(accountEndpoints.getUser, {});
}

async function createProClient(options = {}) {
  const client = await server.createSignedInClient(options);
  const event = buildEvent(client);
  await sendBillingEvent(server.url, event);
  server.clock.advance({ minutes: 1 });
  return { client, event };
}

function sendStatus(event, status) {
  return sendBillingEvent(server.url, { ...event, status, timestamp: server.clock.now() });
}

describe('billing webhook', () => {
  it('grants Pro and 5,000 credits for a new subscription', async () => {
    const { client, event } = await createProClient();

    expect(await getUser(client)).toMatchObject({
      plan: 'pro',
      credits: 5_500,
      planRenewsAt: event.periodEnd.toISOString(),
    });
  });

  it('grants once for an event delivered three times', async () => {
    const client = await server.createSignedInClient();
    const event = buildEvent(client);

    const responses = await Promise.all([1, 2, 3].map(() => sendBillingEvent(server.url, event)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await client.getBalance()).toBe(5_500);
  });

  it.each([
    ['a wrong signature', () => ({ secret: btoa('another-secret-of-24-bytes') })],
    ['an old delivery timestamp', () => ({ deliveredAt: subMinutes(new Date(), 10) })],
  ])('changes nothing for %s', async (_fault, getDelivery) => {
    const client = await server.createSignedInClient();

    const response = await sendBillingEvent(server.url, buildEvent(client), getDelivery());

    expect(response.status).toBe(401);
    expect(await getUser(client)).toMatchObject({ plan: 'free', credits: 500 });
  });

  it('renews 400 signup and 1,200 Pro credits to 5,400, the sum of the ledger', async () => {
    const { client, event } = await createProClient({ credits: 400 });
    const userReference = server.firestore.doc(`users/${client.userId}`);
    await userReference.collection('creditLedger').add({ delta: -3_800, reason: 'usage' });
    await userReference.update({ credits: 1_600, proCredits: 1_200 });
    server.clock.set(event.periodEnd);

    await sendBillingEvent(server.url, buildEvent(client));

    expect(await client.getBalance()).toBe(5_400);
    expect(sumBy(await server.readLedger(client.userId), ({ delta }) => delta)).toBe(5_400);
  });

  it('keeps Pro and its credits after a cancellation', async () => {
    const { client, event } = await createProClient();

    await sendStatus(event, 'cancelled');
    await server.runMaintenance();

    expect(await getUser(client)).toMatchObject({
      plan: 'pro',
      planCancelled: true,
      credits: 5_500,
    });
  });

  it('ignores an event that is older than the stored state', async () => {
    const { client, event } = await createProClient();
    await sendStatus(event, 'ended');

    await sendBillingEvent(server.url, event);

    expect(await getUser(client)).toMatchObject({ plan: 'free', credits: 500 });
  });

  it('grants the period when its cancellation arrives before its start', async () => {
    const client = await server.createSignedInClient();
    const event = buildEvent(client);
    server.clock.advance({ minutes: 1 });

    await sendStatus(event, 'cancelled');
    await sendBillingEvent(server.url, event);

    expect(await getUser(client)).toMatchObject({ planCancelled: true, credits: 5_500 });
  });

  it('ends Pro and expires only the Pro credits when a renewal is missed', async () => {
    const { client, event } = await createProClient();
    await client.sendMessage();
    server.clock.set(event.periodEnd);

    await server.runMaintenance();

    expect(await getUser(client)).toMatchObject({ plan: 'free', planRenewsAt: null, credits: 500 });
  });

  it('restores Pro when the renewal arrives after the period has ended', async () => {
    const { client, event } = await createProClient();
    server.clock.set(event.periodEnd);
    const renewal = buildEvent(client);
    server.clock.advance({ days: 2 });
    await server.runMaintenance();

    await sendBillingEvent(server.url, renewal);

    expect(await getUser(client)).toMatchObject({ plan: 'pro', credits: 5_500 });
  });

  it('grants nothing for a period that ended before its event arrived', async () => {
    const client = await server.createSignedInClient();
    const event = buildEvent(client);
    server.clock.set(event.periodEnd);

    await sendBillingEvent(server.url, event);

    expect(await getUser(client)).toMatchObject({ plan: 'free', credits: 500 });
  });

  it('keeps a new subscription when an earlier one ends', async () => {
    const { client, event } = await createProClient();
    await sendBillingEvent(server.url, buildEvent(client, { subscriptionId: 'second' }));

    await sendStatus(event, 'ended');

    expect(await getUser(client)).toMatchObject({ plan: 'pro', credits: 5_500 });
  });

  it('acknowledges an event for an unknown user and stores nothing', async () => {
    const response = await sendBillingEvent(server.url, buildEvent({ userId: 'unknown' }));

    expect(response.status).toBe(200);
    expect(await server.firestore.doc('users/unknown').listCollections()).toEqual([]);
  });

  it('names the invalid field of a signed event', async () => {
    const response = await sendBillingEvent(server.url, buildEvent({ userId: 'a/b' }));

    expect((await response.json()).error.message).toContain('data.userId');
  });
});
