import { ApiError, LIMITS } from '@keel/core';
import { subHours, subMinutes } from 'date-fns';
import type { StoredUser } from '../database/collections';

/** Returns the user's `recentRequestTimes` with `now` added, or throws if a limit is reached. */
export function admitPaidRequest(user: StoredUser, now: Date): string[] {
  const refundCount = getRefundTimesOfLastDay(user, now).length;
  if (refundCount >= LIMITS.provokedRefundsPerDay) {
    throw new ApiError('refund_limit', `${refundCount} provoked refunds in the last 24 hours`);
  }
  const requestTimes = filterTimesAfter(user.recentRequestTimes, subMinutes(now, 1));
  if (requestTimes.length >= LIMITS.paidRequestsPerMinute) {
    throw new ApiError('paid_request_limit', `${requestTimes.length} requests in the last minute`);
  }
  return [...requestTimes, now.toISOString()];
}

/** Returns the user's `recentRefundTimes` with `now` added. */
export function recordProvokedRefund(user: StoredUser, now: Date): string[] {
  return [...getRefundTimesOfLastDay(user, now), now.toISOString()];
}

function getRefundTimesOfLastDay(user: StoredUser, now: Date): string[] {
  return filterTimesAfter(user.recentRefundTimes, subHours(now, 24));
}

function filterTimesAfter(times: string[], windowStart: Date): string[] {
  return times.filter((time) => time > windowStart.toISOString());
}
