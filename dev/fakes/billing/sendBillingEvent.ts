import { BILLING_WEBHOOK_PATH } from '@keel/core';
import { subHours } from 'date-fns/subHours';
import { Webhook } from 'standardwebhooks';

export const DEV_WEBHOOK_SECRET = `whsec_${btoa('development-webhook-secret')}`;

export const PERIOD_HOURS = 30 * 24;

export interface BillingEvent {
  userId: string;
  periodEnd: Date;
  status?: 'active' | 'cancelled' | 'ended';
  subscriptionId?: string;
  /** Time of the change. */
  timestamp?: Date;
}

/** Delivers a signed `subscription.updated` webhook, as the checkout service does. */
export function sendBillingEvent(
  apiUrl: string,
  event: BillingEvent,
  { secret = DEV_WEBHOOK_SECRET, deliveredAt = new Date() } = {},
): Promise<Response> {
  const { timestamp = new Date(), ...data } = { status: 'active', subscriptionId: 'pro', ...event };
  const body = JSON.stringify({
    type: 'subscription.updated',
    timestamp,
    data: { ...data, periodStart: subHours(data.periodEnd, PERIOD_HOURS) },
  });
  const messageId = `${data.userId}-${timestamp.getTime()}`;
  return fetch(apiUrl + BILLING_WEBHOOK_PATH, {
    method: 'POST',
    body,
    headers: {
      'Content-Type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(deliveredAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, deliveredAt, body),
    },
  });
}
