import { ApiError } from '@keel/core';
import type { Request } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { userIdSchema } from '../database/collections';
import { parseRequestFields } from '../http/route';

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

/** Each event holds the whole state of one subscription at `timestamp`. */
const subscriptionEventSchema = z.object({
  type: z.literal('subscription.updated'),
  timestamp: timestampSchema,
  data: z.object({
    userId: userIdSchema,
    subscriptionId: z.string().min(1).max(200),
    /** `cancelled` runs to `periodEnd` without renewing; `ended` stops at once. */
    status: z.enum(['active', 'cancelled', 'ended']),
    periodStart: timestampSchema,
    periodEnd: timestampSchema,
  }),
});
export type SubscriptionEvent = z.infer<typeof subscriptionEventSchema>;

/** Verifies the signature and delivery time of a webhook request, and parses its event. */
export function parseSubscriptionEvent(secret: string, request: Request): SubscriptionEvent {
  const { rawBody = '' } = request as Request & { rawBody?: Buffer };
  try {
    new Webhook(secret).verify(rawBody, request.headers as Record<string, string>);
  } catch (error) {
    if (!(error instanceof WebhookVerificationError)) throw error;
    throw new ApiError('unauthenticated', `Webhook rejected: ${error.message}`);
  }
  return parseRequestFields(subscriptionEventSchema, request.body);
}
