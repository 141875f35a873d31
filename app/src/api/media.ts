import {
  mediaEndpoints,
  mediaKindSchema,
  type MediaAsset,
  type MediaKind,
  type Page,
} from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteCachedImage } from '../storage/imageCache';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { updateCachedMessage } from './messages';
import {
  getCachedItems,
  removeItems,
  usePagedList,
  type PagedList,
  type PagedQuery,
} from './pagedList';

function defineMediaList(kind: MediaKind): PagedList<Page<MediaAsset>> {
  return {
    queryKey: ['mediaAssets', kind],
    fetchPage: (cursor, signal) =>
      callApi(mediaEndpoints.listMediaAssets, { kind, cursor }, { signal }),
    getSortKey: (asset) => asset.createdAt,
  };
}

export function useMediaAssets(kind: MediaKind): PagedQuery<Page<MediaAsset>> {
  return usePagedList(defineMediaList(kind));
}

function removeCachedAsset(asset: MediaAsset): void {
  removeItems(defineMediaList(asset.kind), ({ id }) => id === asset.id);
  if (asset.kind === 'image') void deleteCachedImage(asset.id);
}

/** Removes the assets of a deleted conversation from the Library and the image cache. */
export function removeCachedMediaAssets(conversationId: string): void {
  const assets = mediaKindSchema.options.flatMap((kind) => getCachedItems(defineMediaList(kind)));
  for (const asset of assets) {
    if (asset.conversationId === conversationId) removeCachedAsset(asset);
  }
}

/** Deletes the asset, removes it from the Library, and marks it as deleted in its chat. */
export function useDeleteMediaAsset(): UseMutationResult<unknown, Error, MediaAsset> {
  return useMutation({
    mutationFn: ({ id }: MediaAsset) =>
      callApi(mediaEndpoints.deleteMediaAsset, { assetId: id }).catch(ignoreNotFound),
    onSuccess(_response, asset) {
      removeCachedAsset(asset);
      updateCachedMessage({
        id: asset.messageId,
        conversationId: asset.conversationId,
        media: { ...asset, deletedAt: new Date().toISOString() },
      });
    },
  });
}
