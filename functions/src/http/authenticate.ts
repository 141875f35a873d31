import { ApiError } from '@keel/core';
import type { Request } from 'express';
import { FirebaseAuthError, type DecodedIdToken } from 'firebase-admin/auth';
import { getUserReference, type StoredUser } from '../database/collections';
import type { Services } from '../services/services';

export interface Caller {
  userId: string;
  user: StoredUser;
}

export async function verifyIdToken(
  { auth }: Services,
  request: Request,
  { checkRevoked = false } = {},
): Promise<DecodedIdToken> {
  const idToken = request.get('authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) throw new ApiError('unauthenticated', 'Authorization header has no bearer token');
  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.hasCode('internal-error')) throw error;
    const code = error.hasCode('user-not-found') ? 'account_deleted' : 'unauthenticated';
    throw new ApiError(code, `ID token rejected: ${error.code}`);
  }
}

/** Verifies the request's ID token and loads its User, which must not be under deletion. */
export async function authenticateUser(services: Services, request: Request): Promise<Caller> {
  const { uid: userId } = await verifyIdToken(services, request);
  const user = (await getUserReference(services.firestore, userId).get()).data();
  if (!user) {
    // Throws `account_deleted` if the token has outlived its account.
    await verifyIdToken(services, request, { checkRevoked: true });
    throw new ApiError('user_not_created', `User ${userId} does not exist`);
  }
  if (user.deletedAt) throw new ApiError('account_deleted', `User ${userId} is being deleted`);
  return { userId, user };
}
