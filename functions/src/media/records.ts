import type { AudioOptions, MediaAsset } from '@keel/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../database/collections';

/** Its id is that of its reply. */
export interface StoredMediaAsset extends MediaAsset {
  /** Set while the asset is `ready`. */
  storageKey: string | null;
  audio: AudioOptions | null;
  /** Set while the asset is `queued` or `running`. */
  deadlineAt: string | null;
  /** The provider's id of the video job, once it has started. */
  providerVideoId: string | null;
}

export function getMediaAssetCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredMediaAsset> {
  return getUserCollection(firestore, userId, 'mediaAssets');
}

export function isPastDeadline({ deadlineAt }: StoredMediaAsset, now: Date): boolean {
  return deadlineAt !== null && deadlineAt <= now.toISOString();
}
