import { readReply } from '../chat/records';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import type { JobHandler } from '../jobs/job';
import type { Services } from '../services/services';
import { generateAudio } from './generateAudio';
import { getMediaAssetCollection, isPastDeadline, type StoredMediaAsset } from './records';
import { completeMedia, failMediaWithError, type PendingMedia } from './settleMedia';

/** Calls the provider, once, for the asset `recordId`. `advanceMediaJob` does everything later. */
export const generateMediaJob: JobHandler = {
  maxAttempts: 3,
  async run(services, { userId, recordId }) {
    const asset = await claimAsset(services, userId, recordId);
    if (!asset) return;
    const pendingMedia = { services, userId, asset };
    try {
      await generateMedia(pendingMedia);
    } catch (error) {
      await failMediaWithError(pendingMedia, error);
    }
  },
};

/** Moves the asset from `queued` to `running`, or returns null if nobody waits for it any more. */
function claimAsset(
  services: Services,
  userId: string,
  assetId: string,
): Promise<StoredMediaAsset | null> {
  const { firestore, clock } = services;
  return runOptimisticWrite(firestore, async (batch) => {
    const [asset, reply] = await Promise.all([
      readVersioned(getMediaAssetCollection(firestore, userId).doc(assetId)),
      readReply(services, userId, assetId),
    ]);
    if (asset?.record.status !== 'queued' || reply?.record.status !== 'pending') return null;
    if (isPastDeadline(asset.record, clock.now())) return null;
    batch.update(asset.reference, { status: 'running' }, asset.precondition);
    batch.update(reply.reference, 'media.status', 'running', reply.precondition);
    return { ...asset.record, status: 'running' };
  });
}

async function generateMedia(pendingMedia: PendingMedia): Promise<void> {
  const { services, userId, asset } = pendingMedia;
  const { modelProvider, firestore } = services;
  if (asset.kind === 'video') {
    const providerVideoId = await modelProvider.startVideo(asset.prompt);
    await getMediaAssetCollection(firestore, userId).doc(asset.id).update({ providerVideoId });
  } else if (asset.audio) {
    await completeMedia(
      pendingMedia,
      await generateAudio(modelProvider, asset.prompt, asset.audio),
    );
  } else {
    await completeMedia(pendingMedia, { bytes: await modelProvider.generateImage(asset.prompt) });
  }
}
