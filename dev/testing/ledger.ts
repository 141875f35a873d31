import { randomUUID } from 'node:crypto';
import type { LedgerEntry } from '@keel/core';
import { getUserCollection, getUserReference } from '@keel/functions/database/collections';
import type { Firestore } from 'firebase-admin/firestore';

export async function readLedger(firestore: Firestore, userId: string): Promise<LedgerEntry[]> {
  const { docs } = await getUserCollection<LedgerEntry>(firestore, userId, 'creditLedger').get();
  return docs.map((document) => document.data());
}

/** Sets the balance through a ledger entry, so that the two stay equal. */
export async function setBalance(
  firestore: Firestore,
  userId: string,
  credits: number,
): Promise<void> {
  const userReference = getUserReference(firestore, userId);
  const user = (await userReference.get()).data();
  if (!user) throw new Error(`User ${userId} does not exist`);
  const entry: LedgerEntry = {
    id: randomUUID(),
    delta: credits - user.credits,
    reason: 'usage',
    messageId: null,
    tool: 'none',
    createdAt: user.createdAt,
  };
  await firestore
    .batch()
    .create(getUserCollection(firestore, userId, 'creditLedger').doc(entry.id), entry)
    .update(userReference, { credits })
    .commit();
}
