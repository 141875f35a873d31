import { ApiError, hasErrorCode } from '@keel/core';
import { FirebaseError } from 'firebase/app';
import { getErrorMessage } from '../../api/errorMessages';

const FAILURE_MESSAGE = 'We couldn’t sign you in. Try again.';

const FIREBASE_ERROR_MESSAGES: Record<string, string> = {
  'auth/account-exists-with-different-credential':
    'That address already has a Keel account. Continue with email to open it.',
  'auth/network-request-failed': getErrorMessage(new ApiError('network_unreachable', '')),
  'auth/too-many-requests': getErrorMessage(new ApiError('rate_limited', '')),
  'auth/user-disabled':
    'This account is closed. If you just deleted it, try again in a few minutes.',
};

export function getSignInErrorMessage(error: unknown): string {
  if (error instanceof FirebaseError) return FIREBASE_ERROR_MESSAGES[error.code] ?? FAILURE_MESSAGE;
  // The shared messages of these codes tell the user to sign out.
  if (hasErrorCode(error, 'unauthenticated', 'user_not_created')) return FAILURE_MESSAGE;
  return error instanceof ApiError ? getErrorMessage(error) : FAILURE_MESSAGE;
}
