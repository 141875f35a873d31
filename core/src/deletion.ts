import type { User } from './account/user';
import { defineEndpoint } from './endpoint';
import { emptySchema } from './primitives';

export const deletionEndpoints = {
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/user',
    request: emptySchema,
    response: emptySchema,
  }),
};

/** While this is true the account cannot be deleted, because it would be billed again. */
export function hasRenewingSubscription({ plan, planCancelled }: User): boolean {
  return plan === 'pro' && !planCancelled;
}
