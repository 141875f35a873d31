import { accountEndpoints, BILLING_RETURN_URL, billingEndpoints } from '@keel/core';
import { delay } from 'es-toolkit/promise/delay';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { callApi } from '../api/client';
import type { Billing, BillingStatus } from './billing';

const CONFIRMATION_POLL_COUNT = 10;
const CONFIRMATION_POLL_INTERVAL_MS = 2_000;

export const CHECKOUT_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

/** Opens `url`, and returns the address that it redirects back to, or null if the user closes it. */
export type PageOpener = (url: string) => Promise<string | null>;

export async function openInBrowser(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, BILLING_RETURN_URL);
  return result.type === 'success' ? result.url : null;
}

export function createHostedBilling(openPage: PageOpener): Billing {
  return {
    getStatus,
    // A subscription belongs to the account and not to the device, so the server already has it.
    restore: getStatus,

    async purchase() {
      const { url } = await callApi(billingEndpoints.getCheckoutLink, {
        platform: CHECKOUT_PLATFORM,
      });
      const returnUrl = await openPage(url);
      const result = returnUrl ? new URL(returnUrl).searchParams.get('result') : 'cancelled';
      if (result === 'refused') return 'refused';
      // The user may also close the browser after paying.
      if (await isProConfirmed()) return 'purchased';
      if (result === 'cancelled') return 'cancelled';
      for (let pollCount = 0; pollCount < CONFIRMATION_POLL_COUNT; pollCount += 1) {
        await delay(CONFIRMATION_POLL_INTERVAL_MS);
        if (await isProConfirmed()) return 'purchased';
      }
      return 'timeout';
    },

    async manage() {
      const { url } = await callApi(billingEndpoints.getPortalLink, {});
      await openPage(url);
    },
  };
}

function getStatus(): Promise<BillingStatus> {
  return callApi(accountEndpoints.getUser, {});
}

/** A failed request is no confirmation, and must not be reported as a failed payment either. */
async function isProConfirmed(): Promise<boolean> {
  const status = await getStatus().catch(() => null);
  return status?.plan === 'pro';
}
