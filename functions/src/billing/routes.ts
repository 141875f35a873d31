import { ApiError, BILLING_RETURN_URL, BILLING_WEBHOOK_PATH, billingEndpoints } from '@keel/core';
import { getLedgerCollection } from '../credits/ledger';
import { readPage } from '../database/readPage';
import { defineRoute, type Route } from '../http/route';
import { parseSubscriptionEvent } from './subscriptionEvent';
import { applySubscriptionEvent } from './subscriptions';

const LEDGER_PAGE_SIZE = 50;

const webhookRoute: Route = {
  method: 'POST',
  path: BILLING_WEBHOOK_PATH,
  async handle({ services, request, response }) {
    const event = parseSubscriptionEvent(services.environment.BILLING_WEBHOOK_SECRET, request);
    await applySubscriptionEvent(services, event);
    response.json({});
  },
};

export const billingRoutes: Route[] = [
  defineRoute(billingEndpoints.getCheckoutLink, async ({ services, userId, user, input }) => {
    if (user.plan === 'pro') throw new ApiError('conflict', `User ${userId} already has plan pro`);
    const { CHECKOUT_URL_IOS, CHECKOUT_URL_ANDROID } = services.environment;
    const checkoutUrl = input.platform === 'ios' ? CHECKOUT_URL_IOS : CHECKOUT_URL_ANDROID;
    return buildHostedPageLink(checkoutUrl, { user_id: userId, email: user.email });
  }),

  defineRoute(billingEndpoints.getPortalLink, async ({ services, user }) =>
    buildHostedPageLink(services.environment.BILLING_PORTAL_URL, { email: user.email }),
  ),

  defineRoute(billingEndpoints.listLedgerEntries, ({ services, userId, input: { cursor } }) =>
    readPage(getLedgerCollection(services.firestore, userId), {
      orderBy: 'createdAt',
      cursor,
      pageSize: LEDGER_PAGE_SIZE,
    }),
  ),

  webhookRoute,
];

function buildHostedPageLink(
  pageUrl: string | undefined,
  parameters: Record<string, string>,
): { url: string } {
  if (!pageUrl) throw new ApiError('checkout_unavailable', 'The page has no configured address');
  const url = new URL(pageUrl);
  for (const [name, value] of Object.entries({ ...parameters, return_url: BILLING_RETURN_URL })) {
    url.searchParams.set(name, value);
  }
  return { url: url.href };
}
