import type { MediaKind } from '@keel/core';
import { ModelError } from '../services/model/modelProvider';
import type { FileContent } from './files';

export interface MediaFile extends FileContent {
  /** Unrounded. Null for an image, and for a video whose container does not state it. */
  durationSec: number | null;
}

/** Reads the type and duration from `bytes`, and throws unless they are a file of `kind`. */
export async function inspectMediaFile(kind: MediaKind, bytes: Buffer): Promise<MediaFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!mimeType?.startsWith(`${kind}/`)) {
    throw new ModelError('interrupted', `Expected ${kind} content, received ${mimeType}`);
  }
  if (kind === 'image') return { bytes, mimeType, durationSec: null };

  const { parseBuffer } = await import('music-metadata');
  const { format } = await parseBuffer(bytes, undefined, { duration: true });
  if (kind === 'audio' && !format.duration) {
    throw new ModelError('interrupted', `The ${mimeType} file has no duration`);
  }
  return { bytes, mimeType, durationSec: format.duration || null };
}
