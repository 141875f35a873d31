import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { assertAttachmentSize, type FileContent, type FilePicker } from './filePicker';

const MAX_PHOTO_EDGE_PX = 1_600;
const JPEG_QUALITY = 0.8;
const PHOTO_MIME_TYPE_PATTERN = /^image\/(jpeg|png|webp|heic|heif)$/;

export const phoneFilePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => {
      const name = fileName ?? 'Photo';
      return {
        fileName: name,
        read: () => readPhoto(uri, name, mimeType),
        dispose: () => deleteFile(uri),
      };
    });
  },

  async pickDocuments() {
    // No type filter: the systems give many text files a generic type, so the server decides.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType = '' }) => ({
      fileName: name,
      read: () =>
        PHOTO_MIME_TYPE_PATTERN.test(mimeType)
          ? readPhoto(uri, name, mimeType)
          : readDocument(uri, name),
      dispose: () => deleteFile(uri),
    }));
  },
};

async function readDocument(uri: string, fileName: string): Promise<FileContent> {
  const file = new File(uri);
  assertAttachmentSize(file.size);
  return { fileName, base64Content: await file.base64(), previewUri: null };
}

/** Encodes the photo again, which converts HEIC and drops its location. PNG keeps transparency. */
async function readPhoto(uri: string, fileName: string, mimeType?: string): Promise<FileContent> {
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longerEdge = original.width > original.height ? 'width' : 'height';
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_PHOTO_EDGE_PX) });
  const scaled = await context.renderAsync();
  const saved = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [original, scaled, context]) nativeObject.release();
  try {
    const content = await readDocument(saved.uri, `${fileName.replace(/\.\w+$/, '')}.${format}`);
    return { ...content, previewUri: `data:image/${format};base64,${content.base64Content}` };
  } finally {
    deleteFile(saved.uri);
  }
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
