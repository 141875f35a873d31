import { calculateAudioCost, mediaAssetSchema, type ReplyFailure } from '@keel/core';
import { getReplyFailure } from '../chat/replyGenerator';
import { settleReply } from '../chat/settleReply';
import { CREDIT_COSTS } from '../config/creditCosts';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { storeFile } from './files';
import type { GeneratedMedia } from './generateAudio';
import { inspectMediaFile, type MediaFile } from './inspectMediaFile';
import { getMediaAssetCollection, isPastDeadline, type StoredMediaAsset } from './records';

/** An asset that is `queued` or `running`, with its owner. */
export interface PendingMedia {
  services: Services;
  userId: string;
  asset: StoredMediaAsset;
}

/** Stores the provider's result and completes the reply. A result past the deadline is discarded. */
export async function completeMedia(
  pendingMedia: PendingMedia,
  { bytes, text = '' }: GeneratedMedia,
): Promise<void> {
  const { services, userId, asset } = pendingMedia;
  const file = await inspectMediaFile(asset.kind, bytes);
  const isCompleted = await storeFile(services, userId, file, async ({ storageKey, retain }) => {
    if (isPastDeadline(asset, services.clock.now())) return false;
    const readyAsset: StoredMediaAsset = {
      ...asset,
      status: 'ready',
      mimeType: file.mimeType,
      durationSec: roundDuration(asset, file),
      storageKey,
      deadlineAt: null,
    };
    return settleReply(
      services,
      { userId, messageId: asset.messageId },
      {
        status: 'done',
        cost: asset.audio ? calculateAudioCost(CREDIT_COSTS, file.durationSec ?? 0) : undefined,
        content: { text, media: mediaAssetSchema.parse(readyAsset) },
        writeRecords(batch) {
          batch.set(getMediaAssetCollection(services.firestore, userId).doc(asset.id), readyAsset);
          retain(batch);
        },
      },
    );
  });
  if (!isCompleted) await failMedia(pendingMedia, 'timeout');
}

/** Fails the asset and refunds its reply. It changes neither if they are already settled. */
export async function failMedia(
  { services, userId, asset }: PendingMedia,
  failure: ReplyFailure,
  text = '',
): Promise<void> {
  const { firestore } = services;
  const reference = getMediaAssetCollection(firestore, userId).doc(asset.id);
  const changes = { status: 'failed', deadlineAt: null } as const;
  const isSettled = await settleReply(
    services,
    { userId, messageId: asset.messageId },
    {
      status: 'failed',
      failure,
      content: { text, media: mediaAssetSchema.parse({ ...asset, ...changes }) },
      writeRecords: (batch) => void batch.update(reference, changes),
    },
  );
  if (isSettled) return;
  // Deleting a conversation settles the reply and leaves the asset pending.
  await runOptimisticWrite(firestore, async (batch) => {
    const current = await readVersioned(reference);
    if (current?.record.deadlineAt) batch.update(reference, changes, current.precondition);
  });
}

/** Fails the asset with the cause that `error` stands for. */
export function failMediaWithError(pendingMedia: PendingMedia, error: unknown): Promise<void> {
  const { services, userId, asset } = pendingMedia;
  const fields = { userId, assetId: asset.id, kind: asset.kind, ...describeError(error) };
  services.logger.warn('Media generation failed', fields);
  const failure = getReplyFailure(error);
  return failMedia(pendingMedia, failure, failure === 'refused' ? (error as Error).message : '');
}

/** Audio rounds up like its price, so that 30.1 s, which costs two units, is not shown as 0:30. */
function roundDuration({ kind }: StoredMediaAsset, { durationSec }: MediaFile): number | null {
  if (durationSec === null) return null;
  return kind === 'audio' ? Math.ceil(durationSec) : Math.round(durationSec);
}
