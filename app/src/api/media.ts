import { mediaEndpoints, type MediaAsset, type MediaKind, type Page } from '@keel/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteCachedImage } from '../storage/imageCache';
import { callApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { updateCachedMessage } from './messages';
import { updateItems, usePagedList, type PagedList, type PagedQuery } from './pagedList';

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

/** Deletes the asset, removes it from the Library, and marks it as deleted in its chat. */
export function useDeleteMediaAsset(): UseMutationResult<unknown, Error, MediaAsset> {
  return useMutation({
    mutationFn: ({ id }: MediaAsset) =>
      callApi(mediaEndpoints.deleteMediaAsset, { assetId: id }).catch(ignoreNotFound),
    onSuccess(_response, asset) {
      updateItems(defineMediaList(asset.kind), (assets) =>
        assets.filter(({ id }) => id !== asset.id),
      );
      updateCachedMessage({
        id: asset.messageId,
        conversationId: asset.conversationId,
        media: { ...asset, deletedAt: new Date().toISOString() },
      });
      void deleteCachedImage(asset.id);
    },
  });
}
