import { ApiError, mediaEndpoints } from '@keel/core';
import { readReply, requireConversation } from '../chat/records';
import { readVersioned, runOptimisticWrite } from '../database/optimisticWrite';
import { readPage } from '../database/readPage';
import { defineRoute, type Route } from '../http/route';
import type { Services } from '../services/services';
import { createFileLink, enqueueFileDeletion } from './files';
import { getMediaAssetCollection } from './records';

const PAGE_SIZE = 30;

export const mediaRoutes: Route[] = [
  defineRoute(mediaEndpoints.listMediaAssets, ({ services, userId, input }) => {
    const query = getMediaAssetCollection(services.firestore, userId)
      .where('kind', '==', input.kind)
      .where('private', '==', false)
      .where('status', '==', 'ready');
    return readPage(query, { orderBy: 'createdAt', cursor: input.cursor, pageSize: PAGE_SIZE });
  }),

  defineRoute(mediaEndpoints.getMediaLink, async ({ services, userId, input: { assetId } }) => {
    const snapshot = await getMediaAssetCollection(services.firestore, userId).doc(assetId).get();
    const asset = snapshot.data();
    if (!asset?.storageKey) throw new ApiError('not_found', `assetId: no ready asset ${assetId}`);
    await requireConversation(services, userId, asset.conversationId);
    return createFileLink(services, asset.storageKey);
  }),

  defineRoute(mediaEndpoints.deleteMediaAsset, async ({ services, userId, input }) => {
    await deleteMediaAsset(services, userId, input.assetId);
    return {};
  }),
];

/** Deletes the asset and its file, and marks the copy of the asset in its reply as deleted. */
function deleteMediaAsset(services: Services, userId: string, assetId: string): Promise<void> {
  const { firestore, clock } = services;
  return runOptimisticWrite(firestore, async (batch) => {
    const [asset, reply] = await Promise.all([
      readVersioned(getMediaAssetCollection(firestore, userId).doc(assetId)),
      readReply(services, userId, assetId),
    ]);
    // A repeated request succeeds, because the response to the first one may have been lost.
    if (reply?.record.media?.deletedAt) return;
    if (!asset?.record.storageKey) {
      throw new ApiError('not_found', `assetId: no ready asset ${assetId}`);
    }
    batch.delete(asset.reference, asset.precondition);
    enqueueFileDeletion(services, batch, userId, asset.record.storageKey);
    if (!reply) return;
    batch.update(reply.reference, 'media.deletedAt', clock.now().toISOString(), reply.precondition);
  });
}
