import type { Artifact } from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';

export function getArtifactCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<Artifact> {
  return getUserCollection(firestore, userId, 'artifacts');
}
