import type { Plan, User } from '@keel/core';

export type BillingStatus = Pick<User, 'plan' | 'planRenewsAt' | 'planCancelled'>;

/** `timeout` means that checkout ended and the server has not confirmed a payment. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused' | 'timeout';

/** Only the server changes the plan. These methods open its pages and report its state. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(plan: Exclude<Plan, 'free'>): Promise<PurchaseOutcome>;
  restore(): Promise<BillingStatus>;
  manage(): Promise<void>;
}
