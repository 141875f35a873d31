import { ApiError, hasErrorCode, LIMITS, type Attachment } from '@keel/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { uploadAttachment } from '../../../api/attachments';
import type { FileContent, PickedFile } from '../../../services/filePicker';
import { getServices } from '../../../services/services';
import { showErrorToast, showToast } from '../../toastStore';

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; attachment: Attachment }
  | { status: 'failed'; error: unknown; retry: (() => void) | null };

export interface Upload {
  /** Also the attachment id, so that a retry cannot store the file twice. */
  id: string;
  fileName: string;
  previewUri: string | null;
  controller: AbortController;
  state: UploadState;
}

export interface AttachmentDraft {
  uploads: Upload[];
  /** The files that the server has accepted. */
  attachments: Attachment[];
  /** False while any file is uploading or has failed. */
  isReady: boolean;
  addPhotos(): void;
  addDocuments(): void;
  remove(ids: string[]): void;
}

const COUNT_LIMIT_MESSAGE = `You can attach ${LIMITS.attachmentsPerMessage} files to a message.`;

/** The files of the message being composed. Each is uploaded as soon as it is picked. */
export function useAttachments(): AttachmentDraft {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const remainingCount = LIMITS.attachmentsPerMessage - uploads.length;

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) =>
      current.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  function sendContent(upload: Upload, content: FileContent): void {
    const setState = (state: UploadState): void => updateUpload(upload.id, { state });
    const onProgress = (progress: number): void => setState({ status: 'uploading', progress });
    const retry = (): void => sendContent(upload, content);
    const { fileName, base64Content } = content;
    onProgress(0);
    uploadAttachment(
      { attachmentId: upload.id, fileName, base64Content },
      { signal: upload.controller.signal, onProgress },
    ).then(
      (attachment) => setState({ status: 'uploaded', attachment }),
      (error: unknown) =>
        setState({ status: 'failed', error, retry: isFileRefused(error) ? null : retry }),
    );
  }

  function startUpload(file: PickedFile): void {
    const upload = createUpload(file.fileName);
    setUploads((current) => [...current, upload]);
    readPickedFile(file).then(
      (content) => {
        updateUpload(upload.id, { fileName: content.fileName, previewUri: content.previewUri });
        sendContent(upload, content);
      },
      (error: unknown) =>
        updateUpload(upload.id, { state: { status: 'failed', error, retry: null } }),
    );
  }

  function addFiles(pickFiles: () => Promise<PickedFile[]>): void {
    if (remainingCount === 0) return showToast(COUNT_LIMIT_MESSAGE);
    pickFiles().then((files) => {
      if (files.length > remainingCount) showToast(COUNT_LIMIT_MESSAGE);
      for (const file of files.slice(0, remainingCount)) startUpload(file);
      for (const file of files.slice(remainingCount)) file.dispose();
    }, showErrorToast);
  }

  const attachments = uploads.flatMap(({ state }) =>
    state.status === 'uploaded' ? [state.attachment] : [],
  );
  return {
    uploads,
    attachments,
    isReady: attachments.length === uploads.length,
    addPhotos: () => addFiles(() => getServices().filePicker.pickPhotos(remainingCount)),
    addDocuments: () => addFiles(() => getServices().filePicker.pickDocuments()),
    remove(ids) {
      for (const { id, controller } of uploads) if (ids.includes(id)) controller.abort();
      setUploads((current) => current.filter(({ id }) => !ids.includes(id)));
    },
  };
}

function createUpload(fileName: string): Upload {
  return {
    id: randomUUID(),
    fileName,
    previewUri: null,
    controller: new AbortController(),
    state: { status: 'uploading', progress: 0 },
  };
}

async function readPickedFile(file: PickedFile): Promise<FileContent> {
  try {
    return await file.read();
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('attachment_unreadable', String(error));
  } finally {
    file.dispose();
  }
}

function isFileRefused(error: unknown): boolean {
  return hasErrorCode(
    error,
    'attachment_encrypted',
    'attachment_too_large',
    'attachment_unreadable',
    'attachment_unsupported',
  );
}
