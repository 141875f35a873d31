import {
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_DELAY_SEC,
} from '@keel/core';
import { addMinutes, differenceInSeconds } from 'date-fns';
import type { DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { getServerCollection } from '../database/collections';
import { describeError } from '../services/describeError';
import type { Mail } from '../services/mailer';
import type { Services } from '../services/services';
import { createKeyedHash } from './keyedHash';
import { consumeRateLimits } from './rateLimits';

const MAX_WRONG_ATTEMPT_COUNT = 5;

interface SignInCode {
  codeHash: string;
  wrongAttemptCount: number;
  createdAt: string;
  expiresAt: string;
}

/** Emails a code that replaces the previous one. It never looks up whether an account exists. */
export async function sendSignInCode(
  services: Services,
  email: string,
  clientNetwork: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const reference = getCodeReference(services, email);
  await services.firestore.runTransaction(async (transaction) => {
    const now = services.clock.now();
    const previousCode = (await transaction.get(reference)).data();
    const ageSec = previousCode ? differenceInSeconds(now, previousCode.createdAt) : Infinity;
    if (ageSec < SIGN_IN_CODE_RESEND_DELAY_SEC) {
      throw new ApiError('code_resend_too_soon', `The previous code is ${ageSec} s old`);
    }
    await consumeRateLimits(services, transaction, [
      { limitName: 'codeRequestsPerEmail', subject: email },
      { limitName: 'codeRequestsPerIp', subject: clientNetwork },
    ]);
    transaction.set(reference, {
      codeHash: createKeyedHash(services, email, code),
      wrongAttemptCount: 0,
      createdAt: now.toISOString(),
      expiresAt: addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES).toISOString(),
    });
  });

  try {
    await services.mailer.send(createCodeMail(email, code));
  } catch (error) {
    services.logger.error('Sending a sign-in code failed', describeError(error));
    // The undelivered code must not delay the next request.
    await reference.delete();
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
  }
}

/** Deletes the code of `email` if it equals `code`. Otherwise it throws the reason. */
export async function consumeSignInCode(
  services: Services,
  email: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(services, email);
  // A wrong attempt returns instead of throwing, because a throw would roll back its count.
  const wrongAttemptCount = await services.firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || storedCode.expiresAt <= services.clock.now().toISOString()) {
      throw new ApiError('code_expired', 'No unexpired code exists for email');
    }
    if (storedCode.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT) {
      return storedCode.wrongAttemptCount;
    }
    const codeHash = createKeyedHash(services, email, code);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { wrongAttemptCount: storedCode.wrongAttemptCount + 1 });
    return storedCode.wrongAttemptCount + 1;
  });
  if (wrongAttemptCount === null) return;
  throw new ApiError(
    wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT ? 'code_incorrect' : 'code_attempt_limit',
    `${wrongAttemptCount} of ${MAX_WRONG_ATTEMPT_COUNT} wrong attempts used`,
  );
}

function getCodeReference(services: Services, email: string): DocumentReference<SignInCode> {
  const codes = getServerCollection<SignInCode>(services.firestore, 'signInCodes');
  return codes.doc(createKeyedHash(services, email));
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Keel code`,
    text: [
      `Your Keel sign-in code is ${code}`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
