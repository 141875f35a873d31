import { ApiError, LIMITS } from '@keel/core';
import { truncateText } from '../truncateText';
import { decodeText } from './decodeText';
import { extractPdfText } from './extractPdfText';
import type { StoredAttachment } from './records';

/** At 3 UTF-8 bytes a character, this stays below the 1 MiB of a Firestore document. */
const MAX_TEXT_LENGTH = 200_000;

/** The image formats that every vision model accepts. */
const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

type AttachmentContent = Pick<StoredAttachment, 'kind' | 'mimeType' | 'text' | 'isTextTruncated'>;

/**
 * Identifies a file by its bytes alone, or throws the `attachment_*` error that names the cause.
 * Each format's library is imported on first use, to keep it out of the function's cold start.
 */
export async function inspectAttachment(bytes: Buffer): Promise<AttachmentContent> {
  if (bytes.length > LIMITS.attachmentBytes) {
    const message = `base64Content: ${bytes.length} bytes exceed ${LIMITS.attachmentBytes}`;
    throw new ApiError('attachment_too_large', message);
  }
  const { fileTypeFromBuffer } = await import('file-type');
  // Detection throws on some damaged containers, none of which is a supported type.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mimeType = fileType?.mime ?? 'application/octet-stream';
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    await assertImageDecodes(bytes);
    return { kind: 'image', mimeType, ...limitText(null) };
  }
  if (mimeType === 'application/pdf') {
    return { kind: 'pdf', mimeType, ...limitText(await extractPdfText(bytes, MAX_TEXT_LENGTH)) };
  }
  // Any other signature may be a coincidence: a note that starts with "BM" looks like a bitmap.
  const text = await decodeText(bytes);
  if (text === null) {
    throw new ApiError('attachment_unsupported', `base64Content: unsupported type ${mimeType}`);
  }
  if (text.trim() === '') throw new ApiError('attachment_unreadable', 'base64Content: empty file');
  return { kind: 'text', mimeType: 'text/plain', ...limitText(text) };
}

/** A damaged image would make the provider reject every later turn of its conversation. */
async function assertImageDecodes(bytes: Buffer): Promise<void> {
  const { default: sharp } = await import('sharp');
  try {
    await sharp(bytes, { failOn: 'error' }).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  } catch {
    throw new ApiError('attachment_unreadable', 'base64Content: the image cannot be decoded');
  }
}

function limitText(text: string | null): Pick<AttachmentContent, 'text' | 'isTextTruncated'> {
  return {
    text: text && truncateText(text, MAX_TEXT_LENGTH),
    isTextTruncated: text !== null && text.length > MAX_TEXT_LENGTH,
  };
}
