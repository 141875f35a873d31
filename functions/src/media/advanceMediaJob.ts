import { describeError } from '../services/describeError';
import type { ModelError } from '../services/model/modelProvider';
import type { Services } from '../services/services';
import { getMediaAssetCollection, isPastDeadline } from './records';
import { completeMedia, failMedia, failMediaWithError, type PendingMedia } from './settleMedia';

/**
 * Fails an asset that is past its deadline, and collects the result of a video job that has ended.
 * The app's poll and the maintenance job both call it, possibly at the same time.
 */
export async function advanceMediaJob(
  services: Services,
  userId: string,
  assetId: string,
): Promise<void> {
  const snapshot = await getMediaAssetCollection(services.firestore, userId).doc(assetId).get();
  const asset = snapshot.data();
  if (!asset?.deadlineAt) return;
  const pendingMedia = { services, userId, asset };
  if (isPastDeadline(asset, services.clock.now())) return failMedia(pendingMedia, 'timeout');
  if (!asset.providerVideoId) return;

  const result = await pollVideo(pendingMedia, asset.providerVideoId);
  if (!result) return;
  if ('error' in result) return failMediaWithError(pendingMedia, result.error);
  try {
    await completeMedia(pendingMedia, result);
  } catch (error) {
    await failMediaWithError(pendingMedia, error);
  }
}

/** Returns null while the video job runs. */
async function pollVideo(
  { services: { modelProvider, logger }, userId, asset }: PendingMedia,
  videoId: string,
): Promise<{ bytes: Buffer } | { error: ModelError } | null> {
  try {
    const state = await modelProvider.getVideoState(videoId);
    if (state.status === 'failed') return { error: state.error };
    if (state.status === 'pending') return null;
    return { bytes: await modelProvider.downloadVideo(videoId) };
  } catch (error) {
    // A failed request says nothing about the video job, so the next poll tries again.
    logger.warn('Video poll failed', { userId, assetId: asset.id, ...describeError(error) });
    return null;
  }
}
