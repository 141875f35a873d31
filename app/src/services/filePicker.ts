import { ApiError, LIMITS } from '@keel/core';

export interface FileContent {
  /** Differs from the picked name when the file was converted. */
  fileName: string;
  base64Content: string;
  /** A `data:` URI for a photo, otherwise null. */
  previewUri: string | null;
}

export interface PickedFile {
  fileName: string;
  /** Reads the file, scaling a photo down. Rejects if it is too large or unreadable. */
  read(): Promise<FileContent>;
  /** Deletes the picker's copy of the file. */
  dispose(): void;
}

/** Opens the system's pickers. Cancelling resolves with no files. */
export interface FilePicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
}

export function assertAttachmentSize(byteCount: number): void {
  if (byteCount <= LIMITS.attachmentBytes) return;
  throw new ApiError(
    'attachment_too_large',
    `byteCount ${byteCount} exceeds ${LIMITS.attachmentBytes}`,
  );
}
