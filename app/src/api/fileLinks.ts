import { attachmentEndpoints, mediaEndpoints, type FileLink } from '@keel/core';
import type { QueryKey } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';

/** Covers the time that a download takes, and a phone clock that runs behind. */
const EXPIRY_MARGIN_MS = 5 * 60_000;

export interface StoredFile {
  type: 'media' | 'attachment';
  id: string;
}

function getLinkQueryKey({ id }: StoredFile): QueryKey {
  return ['fileLink', id];
}

function requestLink({ type, id }: StoredFile): Promise<FileLink> {
  return type === 'media'
    ? callApi(mediaEndpoints.getMediaLink, { assetId: id })
    : callApi(attachmentEndpoints.getAttachmentLink, { attachmentId: id });
}

/** Returns the cached URL of `file`, or requests a new one if it is about to expire. */
export async function fetchFileUrl(file: StoredFile): Promise<string> {
  const link = await queryClient.fetchQuery({
    queryKey: getLinkQueryKey(file),
    queryFn: () => requestLink(file),
    staleTime: ({ state: { data, dataUpdatedAt } }) =>
      data ? Date.parse(data.expiresAt) - EXPIRY_MARGIN_MS - dataUpdatedAt : 0,
    networkMode: 'always',
    retry: false,
  });
  return link.url;
}

/** Makes the next `fetchFileUrl` request a new link. */
export function invalidateFileLink(file: StoredFile): void {
  void queryClient.invalidateQueries({ queryKey: getLinkQueryKey(file) });
}
