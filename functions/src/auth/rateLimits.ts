import { ApiError } from '@keel/core';
import { addHours } from 'date-fns';
import type { Transaction } from 'firebase-admin/firestore';
import { getServerCollection } from '../database/collections';
import type { Services } from '../services/services';
import { createKeyedHash } from './keyedHash';

const RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 10, windowHours: 1 },
  codeRequestsPerIp: { maxCount: 30, windowHours: 1 },
  codeAttemptsPerIp: { maxCount: 100, windowHours: 1 },
  oauthExchangesPerIp: { maxCount: 60, windowHours: 1 },
  newAccountsPerIp: { maxCount: 20, windowHours: 24 },
};

export interface RateLimitKey {
  limitName: keyof typeof RATE_LIMITS;
  /** Email address or client network. It is stored only as a keyed hash. */
  subject: string;
}

/** Counts requests in a fixed window that starts with the first one. */
interface RateCounter {
  count: number;
  expiresAt: string;
}

/**
 * Counts one request against each of `keys`, or throws `rate_limited` and counts none.
 * It reads and then writes, so call it after the other reads of `transaction`.
 */
export async function consumeRateLimits(
  services: Services,
  transaction: Transaction,
  keys: RateLimitKey[],
): Promise<void> {
  const counters = getServerCollection<RateCounter>(services.firestore, 'rateCounters');
  const updates = await Promise.all(
    keys.map(async ({ limitName, subject }) => {
      const reference = counters.doc(createKeyedHash(services, limitName, subject));
      const counter = (await transaction.get(reference)).data();
      return { reference, counter: incrementCounter(counter, limitName, services.clock.now()) };
    }),
  );
  for (const { reference, counter } of updates) transaction.set(reference, counter);
}

/** Counts one request against `key` in a transaction of its own, or throws `rate_limited`. */
export function enforceRateLimit(services: Services, key: RateLimitKey): Promise<void> {
  return services.firestore.runTransaction((transaction) =>
    consumeRateLimits(services, transaction, [key]),
  );
}

function incrementCounter(
  counter: RateCounter | undefined,
  limitName: RateLimitKey['limitName'],
  now: Date,
): RateCounter {
  const { maxCount, windowHours } = RATE_LIMITS[limitName];
  if (!counter || counter.expiresAt <= now.toISOString()) {
    return { count: 1, expiresAt: addHours(now, windowHours).toISOString() };
  }
  if (counter.count >= maxCount) {
    throw new ApiError('rate_limited', `${limitName} exceeds ${maxCount} in ${windowHours} h`);
  }
  return { ...counter, count: counter.count + 1 };
}
