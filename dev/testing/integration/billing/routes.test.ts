import { accountEndpoints, billingEndpoints } from '@keel/core';
import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { sendBillingEvent } from '../../../fakes/billing/sendBillingEvent';
import { startTestServer } from '../../testServer';

const server = await startTestServer({ getVariables: () => ({ CHECKOUT_URL_IOS: '' }) });

describe('checkout link', () => {
  it('holds the user id, the encoded email and the return address', async () => {
    const client = await server.createSignedInClient({ email: `${Date.now()}+pro@example.com` });

    const { url } = await client.call(billingEndpoints.getCheckoutLink, { platform: 'android' });

    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      user_id: client.userId,
      email: client.email,
      return_url: 'keel://billing',
    });
  });

  it('grants nothing', async () => {
    const client = await server.createSignedInClient();

    await client.call(billingEndpoints.getCheckoutLink, { platform: 'android' });

    expect(await client.call(accountEndpoints.getUser, {})).toMatchObject({
      plan: 'free',
      credits: 500,
    });
  });

  it('is refused on a platform without a checkout address', async () => {
    const client = await server.createSignedInClient();

    const request = client.call(billingEndpoints.getCheckoutLink, { platform: 'ios' });

    await expect(request).rejects.toMatchObject({ code: 'checkout_unavailable' });
  });

  it('is refused to a user who already has Pro', async () => {
    const client = await server.createSignedInClient();
    await sendBillingEvent(server.url, {
      userId: client.userId,
      periodEnd: addDays(new Date(), 30),
    });

    const request = client.call(billingEndpoints.getCheckoutLink, { platform: 'android' });

    await expect(request).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('ledger', () => {
  it('lists only the caller’s entries, newest first', async () => {
    await server.createSignedInClient();
    const client = await server.createSignedInClient();
    server.clock.advance({ minutes: 1 });
    await client.sendMessage();

    const { items } = await client.call(billingEndpoints.listLedgerEntries, {});

    expect(items.map(({ reason, delta }) => [reason, delta])).toEqual([
      ['usage', -1],
      ['signup', 500],
    ]);
  });
});
