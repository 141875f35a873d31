import {
  assertAttachmentSize,
  type FileContent,
  type FilePicker,
  type PickedFile,
} from '@keel/app/src/services/filePicker';

/** The preview uploads files as they are; only a phone scales photos down. */
export const browserFilePicker: FilePicker = {
  pickPhotos: () => pickFiles('image/png,image/jpeg,image/webp'),
  pickDocuments: () => pickFiles(''),
};

async function pickFiles(accept: string): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? [], (file) => ({
    fileName: file.name,
    read: () => readFile(file),
    dispose() {},
  }));
}

async function readFile(file: File): Promise<FileContent> {
  assertAttachmentSize(file.size);
  const dataUri = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
  return {
    fileName: file.name,
    base64Content: dataUri.split(',')[1] ?? '',
    previewUri: file.type.startsWith('image/') ? dataUri : null,
  };
}
