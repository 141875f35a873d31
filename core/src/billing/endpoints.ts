import { z } from 'zod';
import { platformSchema } from '../account/appConfig';
import { ledgerEntrySchema } from '../account/user';
import { defineEndpoint } from '../endpoint';
import { createPageSchema, emptySchema, pageCursorSchema } from '../primitives';

/** Address to which the hosted checkout and portal send the browser back. */
export const BILLING_RETURN_URL = 'keel://billing';

export const BILLING_WEBHOOK_PATH = '/billing/webhook';

const hostedPageSchema = z.object({ url: z.string() });

export const billingEndpoints = {
  getCheckoutLink: defineEndpoint({
    method: 'GET',
    path: '/billing/checkout-link',
    request: z.strictObject({ platform: platformSchema }),
    response: hostedPageSchema,
  }),
  getPortalLink: defineEndpoint({
    method: 'GET',
    path: '/billing/portal-link',
    request: emptySchema,
    response: hostedPageSchema,
  }),
  /** Lists the ledger, newest first. */
  listLedgerEntries: defineEndpoint({
    method: 'GET',
    path: '/ledger',
    request: z.strictObject({ cursor: pageCursorSchema }),
    response: createPageSchema(ledgerEntrySchema),
  }),
};
