import { ApiError, LIMITS } from '@keel/core';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { consumeRateLimits } from '../auth/rateLimits';
import { grantSignupCredits } from '../credits/ledger';
import { getUserReference, type StoredUser } from '../database/collections';
import type { Services } from '../services/services';
import { truncateText } from '../truncateText';

interface Signup {
  token: DecodedIdToken;
  timeZone: string;
  clientNetwork: string;
}

/** Creates the User of `token` with the signup grant, or returns the existing one. */
export async function createUser(
  services: Services,
  { token, timeZone, clientNetwork }: Signup,
): Promise<{ user: StoredUser; isNew: boolean }> {
  const { uid, email } = token;
  if (!email || !token.email_verified) {
    throw new ApiError('email_unverified', `Auth user ${uid} has no verified email address`);
  }
  return services.firestore.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(getUserReference(services.firestore, uid))).data();
    if (existingUser?.deletedAt) {
      throw new ApiError('account_deleted', `User ${uid} is being deleted`);
    }
    if (existingUser) return { user: existingUser, isNew: false };

    await consumeRateLimits(services, transaction, [
      { limitName: 'newAccountsPerIp', subject: clientNetwork },
    ]);
    const user = grantSignupCredits(services, transaction, {
      id: randomUUID(),
      authId: uid,
      email,
      displayName: truncateText(String(token.name ?? '').trim(), LIMITS.displayNameLength),
      defaultPersona: 'companion',
      plan: 'free',
      planRenewsAt: null,
      planCancelled: false,
      memoryPaused: false,
      timeZone,
      createdAt: services.clock.now().toISOString(),
      deletedAt: null,
    });
    return { user, isNew: true };
  });
}
