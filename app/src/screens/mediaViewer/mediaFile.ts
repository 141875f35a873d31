import type { MediaAsset } from '@keel/core';
import { buildFileName } from '../../formatting/fileName';

/** MIME types whose subtype is not their usual extension. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
};

export function getMediaFile(asset: MediaAsset): { fileName: string; mimeType: string } {
  const [mimeType = 'application/octet-stream'] = asset.mimeType?.split(';') ?? [];
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? mimeType.replace(/^\w+\/(x-)?/, '');
  return { fileName: buildFileName(asset.prompt, extension), mimeType };
}
