import type { Conversation } from '@keel/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatCount } from '../../formatting/counts';

export function hasExpired({ expiresAt }: Conversation, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now.toISOString();
}

/** "Deletes in 21 hours", or "Deletes in 5 minutes" in the last hour. */
export function formatTimeLeft(expiresAt: string, now: Date): string {
  const minuteCount = Math.max(1, differenceInMinutes(expiresAt, now));
  const duration =
    minuteCount < 60
      ? formatCount(minuteCount, 'minute')
      : formatCount(Math.round(minuteCount / 60), 'hour');
  return `Deletes in ${duration}`;
}
