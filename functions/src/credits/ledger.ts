import {
  ApiError,
  deriveId,
  PRO_CREDITS_PER_PERIOD,
  SIGNUP_CREDITS,
  type LedgerEntry,
  type Tool,
} from '@keel/core';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { getUserCollection, getUserReference, type StoredUser } from '../database/collections';
import type { Services } from '../services/services';
import type { Versioned } from '../database/optimisticWrite';
import { admitPaidRequest, recordProvokedRefund } from './usageLimits';

type Balance = Pick<StoredUser, 'credits' | 'proCredits'>;

export type NewUser = Omit<StoredUser, keyof Balance | 'recentRequestTimes' | 'recentRefundTimes'>;

/** Credits taken for one request, with what a refund needs to return them to their source. */
export interface Reservation {
  amount: number;
  /** The part of `amount` taken from the Pro credits. */
  proAmount: number;
  /** End of the Pro period that `proAmount` belongs to. */
  proPeriodEnd: string | null;
}

interface Charge {
  messageId: string;
  tool: Tool;
  amount: number;
}

interface Refund extends Charge {
  reservation: Reservation;
  /** Whether the refund counts toward `LIMITS.provokedRefundsPerDay`. */
  isProvoked: boolean;
}

export function getLedgerCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<LedgerEntry> {
  return getUserCollection<LedgerEntry>(firestore, userId, 'creditLedger');
}

/** The entry exists if and only if the request `messageId` was ever accepted. */
export function getUsageEntryReference(
  firestore: Firestore,
  userId: string,
  messageId: string,
): DocumentReference<LedgerEntry> {
  return getLedgerCollection(firestore, userId).doc(deriveId('usage', messageId));
}

/** Creates the User document together with its signup credits. */
export function grantSignupCredits(
  services: Services,
  transaction: Transaction,
  newUser: NewUser,
): StoredUser {
  const user: StoredUser = {
    ...newUser,
    credits: SIGNUP_CREDITS,
    proCredits: 0,
    recentRequestTimes: [],
    recentRefundTimes: [],
  };
  transaction.create(getUserReference(services.firestore, user.authId), user);
  addEntry(services, transaction, user, {
    id: deriveId('signup', user.authId),
    delta: SIGNUP_CREDITS,
    reason: 'signup',
  });
  return user;
}

/** The entry exists if and only if the period `periodKey` was granted. */
export function getProGrantReference(
  firestore: Firestore,
  userId: string,
  periodKey: string,
): DocumentReference<LedgerEntry> {
  return getLedgerCollection(firestore, userId).doc(deriveId('pro_grant', periodKey));
}

/**
 * Expires the unspent Pro credits and grants those of the period `periodKey`. `user` must have been
 * read in `transaction`, which fails if the period was already granted.
 */
export function grantProCredits(
  services: Services,
  transaction: Transaction,
  user: StoredUser,
  periodKey: string,
): StoredUser {
  const { firestore } = services;
  const { credits } = expireProCredits(services, transaction, user);
  const balance = { credits: credits + PRO_CREDITS_PER_PERIOD, proCredits: PRO_CREDITS_PER_PERIOD };
  transaction.update(getUserReference(firestore, user.authId), balance);
  addEntry(services, transaction, user, {
    id: getProGrantReference(firestore, user.authId, periodKey).id,
    delta: PRO_CREDITS_PER_PERIOD,
    reason: 'subscription',
  });
  return { ...user, ...balance };
}

/** Removes the unspent Pro credits, if any. `user` must have been read in `transaction`. */
export function expireProCredits(
  services: Services,
  transaction: Transaction,
  user: StoredUser,
): StoredUser {
  if (user.proCredits === 0) return user;
  const balance = { credits: user.credits - user.proCredits, proCredits: 0 };
  transaction.update(getUserReference(services.firestore, user.authId), balance);
  addEntry(services, transaction, user, {
    id: crypto.randomUUID(),
    delta: -user.proCredits,
    reason: 'subscription',
  });
  return { ...user, ...balance };
}

/** Takes `amount` from the balance, Pro credits first. `batch` fails if the User has changed. */
export function reserveCredits(
  services: Services,
  batch: WriteBatch,
  { record: user, reference, precondition }: Versioned<StoredUser>,
  { messageId, tool, amount }: Charge,
): { reservation: Reservation; credits: number } {
  const recentRequestTimes = admitPaidRequest(user, services.clock.now());
  if (amount > user.credits) {
    throw new ApiError('insufficient_credits', `cost ${amount} exceeds balance ${user.credits}`);
  }
  const proAmount = Math.min(amount, user.proCredits);
  const balance = { credits: user.credits - amount, proCredits: user.proCredits - proAmount };
  batch.update(reference, { ...balance, recentRequestTimes }, precondition);
  addEntry(services, batch, user, {
    id: getUsageEntryReference(services.firestore, user.authId, messageId).id,
    delta: -amount,
    reason: 'usage',
    messageId,
    tool,
  });
  return {
    reservation: { amount, proAmount, proPeriodEnd: user.planRenewsAt },
    credits: balance.credits,
  };
}

/**
 * Returns `amount` of a reservation to the balance. Pro credits whose period has ended return as
 * credits that never expire. `batch` fails if the User has changed or the request was refunded.
 */
export function refundCredits(
  services: Services,
  batch: WriteBatch,
  { record: user, reference, precondition }: Versioned<StoredUser>,
  { messageId, tool, amount, reservation, isProvoked }: Refund,
): void {
  const keptAmount = reservation.amount - amount;
  const isSamePeriod = user.plan === 'pro' && user.planRenewsAt === reservation.proPeriodEnd;
  const proAmount = isSamePeriod ? Math.max(0, reservation.proAmount - keptAmount) : 0;
  const recentRefundTimes = isProvoked
    ? recordProvokedRefund(user, services.clock.now())
    : user.recentRefundTimes;
  batch.update(
    reference,
    { credits: user.credits + amount, proCredits: user.proCredits + proAmount, recentRefundTimes },
    precondition,
  );
  addEntry(services, batch, user, {
    id: deriveId('refund', messageId),
    delta: amount,
    reason: 'refund',
    messageId,
    tool,
  });
}

function addEntry(
  { firestore, clock }: Services,
  writer: Transaction | WriteBatch,
  user: StoredUser,
  fields: Pick<LedgerEntry, 'id' | 'delta' | 'reason'> & Partial<LedgerEntry>,
): void {
  const entry = { messageId: null, tool: null, createdAt: clock.now().toISOString(), ...fields };
  (writer as WriteBatch).create(getLedgerCollection(firestore, user.authId).doc(entry.id), entry);
}
