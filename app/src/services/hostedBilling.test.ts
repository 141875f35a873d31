import { accountEndpoints, billingEndpoints } from '@keel/core';
import { stubEndpoint } from '../../testing/api';
import { buildUser } from '../../testing/records';
import { createHostedBilling } from './hostedBilling';

const CHECKOUT_URL = 'https://example.com/checkout';

beforeEach(() => {
  jest.useFakeTimers();
  stubEndpoint(billingEndpoints.getCheckoutLink, () => ({ url: CHECKOUT_URL }));
});
afterEach(() => jest.useRealTimers());

async function purchase(returnUrl) {
  const outcome = createHostedBilling(async () => returnUrl).purchase('pro');
  await jest.advanceTimersByTimeAsync(60_000);
  return outcome;
}

describe('purchase', () => {
  it('waits for the server to confirm Pro', async () => {
    stubEndpoint(accountEndpoints.getUser, () => buildUser({ plan: 'pro' }))
      .mockReturnValueOnce(buildUser())
      .mockReturnValueOnce(buildUser());

    expect(await purchase('keel://billing')).toBe('purchased');
  });

  it('times out when the browser returns and the server never confirms', async () => {
    expect(await purchase('keel://billing?result=paid')).toBe('timeout');
  });

  it('reports a refusal', async () => {
    expect(await purchase('keel://billing?result=refused')).toBe('refused');
  });

  it('is cancelled when the user closes the browser', async () => {
    expect(await purchase(null)).toBe('cancelled');
  });

  it('succeeds when the user closes the browser after paying', async () => {
    stubEndpoint(accountEndpoints.getUser, () => buildUser({ plan: 'pro' }));

    expect(await purchase(null)).toBe('purchased');
  });
});
