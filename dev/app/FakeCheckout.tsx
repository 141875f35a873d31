import { callApi } from '@keel/app/src/api/client';
import { accountEndpoints, BILLING_RETURN_URL } from '@keel/core';
import { addHours } from 'date-fns/addHours';
import type { ReactNode } from 'react';
import { Button } from 'react-native';
import {
  PERIOD_HOURS,
  sendBillingEvent,
  type BillingEvent,
} from '../fakes/billing/sendBillingEvent';
import { usePageStore } from './fakeBilling';
import { FakePage } from './FakePage';
import { STACK_ADDRESSES } from './stackAddresses';

/** Changes the plan through the signed webhook. `renewed` starts a new period now. */
async function changeSubscription(change: BillingEvent['status'] | 'renewed'): Promise<void> {
  const { authId, planRenewsAt } = await callApi(accountEndpoints.getUser, {});
  const isRenewal = change === 'renewed' || !planRenewsAt;
  await sendBillingEvent(STACK_ADDRESSES.apiUrl, {
    userId: authId,
    status: change === 'renewed' ? 'active' : change,
    periodEnd: isRenewal ? addHours(new Date(), PERIOD_HOURS) : new Date(planRenewsAt),
  });
}

/** The checkout and portal pages of `fakeBilling`. */
export function FakeCheckout(): ReactNode {
  const request = usePageStore((state) => state.request);
  if (!request) return null;

  const { isCheckout, resolve } = request;
  const createHandler = (change: Parameters<typeof changeSubscription>[0]) => (): void =>
    void changeSubscription(change).then(() => resolve(BILLING_RETURN_URL));

  if (isCheckout) {
    return (
      <FakePage title="Fake checkout" onCancel={() => resolve(null)}>
        <Button title="Pay" onPress={createHandler('renewed')} />
        <Button
          title="Refuse the payment"
          onPress={() => resolve(`${BILLING_RETURN_URL}?result=refused`)}
        />
        <Button title="Return without a webhook" onPress={() => resolve(BILLING_RETURN_URL)} />
      </FakePage>
    );
  }
  return (
    <FakePage title="Fake billing portal" onCancel={() => resolve(null)}>
      <Button title="Renew now" onPress={createHandler('renewed')} />
      <Button title="Stop renewing" onPress={createHandler('cancelled')} />
      <Button title="Resume renewing" onPress={createHandler('active')} />
      <Button title="End now" onPress={createHandler('ended')} />
    </FakePage>
  );
}
