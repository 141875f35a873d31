import type { User } from '@keel/core';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

/** Subcollections of `users/{userId}`. `userId` is the Firebase Auth uid throughout the server. */
export const USER_COLLECTION_NAMES = [
  'artifacts',
  'attachments',
  'conversations',
  'creditLedger',
  'exportJobs',
  'goalCounters',
  'goals',
  'mediaAssets',
  'memoryItems',
  'messages',
  'reports',
  'savedPrompts',
  'subscriptions',
  'tasks',
] as const;
export type UserCollectionName = (typeof USER_COLLECTION_NAMES)[number];

/** Top-level collections that belong to the server. */
export const SERVER_COLLECTION_NAMES = [
  'appleTokens',
  'jobs',
  'rateCounters',
  'signInCodes',
] as const;
export type ServerCollectionName = (typeof SERVER_COLLECTION_NAMES)[number];

/** A Firebase Auth uid that arrives outside an ID token. It is safe as a document id. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export interface StoredUser extends User {
  /** The part of `credits` that expires at the end of the Pro period. */
  proCredits: number;
  /** Times of the paid requests of the last minute. */
  recentRequestTimes: string[];
  /** Times of the user-provoked refunds of the last day. */
  recentRefundTimes: string[];
  /** Time of the latest MemoryItem deletion. Earlier messages are never extracted from. */
  memoryDeletedAt?: string;
  /** Set when account deletion starts. */
  deletedAt: string | null;
}

export function getUserReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<StoredUser> {
  return firestore.collection('users').doc(userId) as DocumentReference<StoredUser>;
}

export function getUserCollection<StoredRecord>(
  firestore: Firestore,
  userId: string,
  name: UserCollectionName,
): CollectionReference<StoredRecord> {
  return getUserReference(firestore, userId).collection(name) as CollectionReference<StoredRecord>;
}

export function getServerCollection<StoredRecord>(
  firestore: Firestore,
  name: ServerCollectionName,
): CollectionReference<StoredRecord> {
  return firestore.collection(name) as CollectionReference<StoredRecord>;
}

/** Returns the id of the user who owns a document found by a collection group query. */
export function getOwnerId(reference: DocumentReference): string {
  const userReference = reference.parent.parent;
  if (!userReference) throw new Error(`Document ${reference.path} is not under a user`);
  return userReference.id;
}
