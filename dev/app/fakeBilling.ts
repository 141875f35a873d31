import { createHostedBilling } from '@keel/app/src/services/hostedBilling';
import { create } from 'zustand';

interface PageRequest {
  isCheckout: boolean;
  resolve(returnUrl: string | null): void;
}

/** Holds the request that `FakeCheckout` shows. */
export const usePageStore = create<{ request: PageRequest | null }>(() => ({ request: null }));

/** The production `Billing`, with `FakeCheckout` in place of the hosted pages. */
export const fakeBilling = createHostedBilling(async (url) => {
  const returnUrl = await new Promise<string | null>((resolve) =>
    usePageStore.setState({ request: { isCheckout: url.includes('/checkout'), resolve } }),
  );
  usePageStore.setState({ request: null });
  return returnUrl;
});
