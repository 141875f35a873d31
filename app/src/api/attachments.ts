import { attachmentEndpoints, type Attachment } from '@keel/core';
import type { z } from 'zod';
import { callApi } from './client';

/** 10 MB as base64 takes about four minutes at 500 kbit/s. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

interface UploadOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export function uploadAttachment(
  input: z.input<typeof attachmentEndpoints.uploadAttachment.request>,
  { signal, onProgress }: UploadOptions,
): Promise<Attachment> {
  return callApi(attachmentEndpoints.uploadAttachment, input, {
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
