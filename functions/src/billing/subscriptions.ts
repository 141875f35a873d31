import { deriveId } from '@keel/core';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { expireProCredits, getProGrantReference, grantProCredits } from '../credits/ledger';
import { getUserCollection, getUserReference, type StoredUser } from '../database/collections';
import type { Services } from '../services/services';
import type { SubscriptionEvent } from './subscriptionEvent';

type Subscription = Omit<SubscriptionEvent['data'], 'userId'> & {
  /** `timestamp` of the event that this state comes from. */
  updatedAt: string;
};

/** Stores the event's state unless a newer one is stored, and grants its period's credits once. */
export async function applySubscriptionEvent(
  services: Services,
  { timestamp, data: { userId, ...state } }: SubscriptionEvent,
): Promise<void> {
  const { firestore } = services;
  const subscription: Subscription = { ...state, updatedAt: timestamp };
  const periodKey = `${state.subscriptionId}/${state.periodStart}`;

  await firestore.runTransaction(async (transaction) => {
    const account = await readAccount(services, transaction, userId);
    if (!account) return;
    const isSameSubscription = ({ subscriptionId }: Subscription): boolean =>
      subscriptionId === state.subscriptionId;
    const storedSubscription = account.subscriptions.find(isSameSubscription);
    if (storedSubscription && storedSubscription.updatedAt > timestamp) return;

    const grant = await transaction.get(getProGrantReference(firestore, userId, periodKey));
    const isGrantDue = isCurrent(services, subscription) && !grant.exists;
    const user = isGrantDue
      ? grantProCredits(services, transaction, account.user, periodKey)
      : account.user;

    const collection = getSubscriptionCollection(services, userId);
    transaction.set(collection.doc(deriveId(state.subscriptionId)), subscription);
    const otherSubscriptions = account.subscriptions.filter((other) => !isSameSubscription(other));
    writePlan(services, transaction, user, [...otherSubscriptions, subscription]);
  });
}

/** Ends Pro for `userId` if no subscription covers the current time. */
export async function refreshPlan(services: Services, userId: string): Promise<void> {
  await services.firestore.runTransaction(async (transaction) => {
    const account = await readAccount(services, transaction, userId);
    if (account) writePlan(services, transaction, account.user, account.subscriptions);
  });
}

function getSubscriptionCollection(
  { firestore }: Services,
  userId: string,
): CollectionReference<Subscription> {
  return getUserCollection(firestore, userId, 'subscriptions');
}

async function readAccount(
  services: Services,
  transaction: Transaction,
  userId: string,
): Promise<{ user: StoredUser; subscriptions: Subscription[] } | null> {
  const user = (await transaction.get(getUserReference(services.firestore, userId))).data();
  if (!user || user.deletedAt) return null;
  const { docs } = await transaction.get(getSubscriptionCollection(services, userId));
  return { user, subscriptions: docs.map((document) => document.data()) };
}

function isCurrent({ clock }: Services, { status, periodEnd }: Subscription): boolean {
  return status !== 'ended' && periodEnd > clock.now().toISOString();
}

/** Derives the plan from all subscriptions, so that the end of an old one leaves a new one alone. */
function writePlan(
  services: Services,
  transaction: Transaction,
  user: StoredUser,
  subscriptions: Subscription[],
): void {
  const currentSubscriptions = subscriptions.filter((candidate) => isCurrent(services, candidate));
  const periodEnds = currentSubscriptions.map(({ periodEnd }) => periodEnd);
  const isPro = currentSubscriptions.length > 0;
  if (!isPro) expireProCredits(services, transaction, user);
  transaction.update(getUserReference(services.firestore, user.authId), {
    plan: isPro ? 'pro' : 'free',
    planRenewsAt: periodEnds.sort().at(-1) ?? null,
    planCancelled: isPro && currentSubscriptions.every(({ status }) => status === 'cancelled'),
  });
}
