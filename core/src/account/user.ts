import { z } from 'zod';
import { personaKeySchema } from '../chat/persona';
import { idSchema, instantSchema } from '../primitives';
import { toolSchema } from '../tools/toolRequest';

export const SIGNUP_CREDITS = 500;
export const PRO_CREDITS_PER_PERIOD = 5_000;

const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  email: z.string(),
  displayName: z.string(),
  defaultPersona: personaKeySchema,
  credits: z.int(),
  plan: planSchema,
  /** End of the current Pro period. */
  planRenewsAt: instantSchema.nullable(),
  /** True when Pro ends at `planRenewsAt` instead of renewing. */
  planCancelled: z.boolean(),
  memoryPaused: z.boolean(),
  timeZone: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const ledgerEntrySchema = z.object({
  id: idSchema,
  delta: z.int(),
  reason: z.enum(['signup', 'subscription', 'usage', 'refund']),
  messageId: idSchema.nullable(),
  /** Tool of the charged request, for `usage` and `refund` entries. */
  tool: toolSchema.nullable(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
