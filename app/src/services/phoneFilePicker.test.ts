import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { phoneFilePicker } from './phoneFilePicker';

const mockByteCountsByUri = new Map<string, number>();
const mockResize = jest.fn();
let mockPhotoSize = { width: 0, height: 0 };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return {
      exists: mockByteCountsByUri.has(uri),
      size: mockByteCountsByUri.get(uri),
      base64: async () => 'QUJD',
      delete: () => mockByteCountsByUri.delete(uri),
    };
  },
}));
jest.mock('expo-image-manipulator', () => {
  async function saveAsync() {
    mockByteCountsByUri.set('file:///scaled', 3);
    return { uri: 'file:///scaled' };
  }
  const renderAsync = async () => ({ ...mockPhotoSize, saveAsync, release() {} });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync, release() {} }) },
  };
});

beforeEach(() => mockByteCountsByUri.clear());

async function pickPhoto(size = { width: 4_032, height: 3_024 }) {
  mockPhotoSize = size;
  mockByteCountsByUri.set('file:///photo', 12_000_000);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ ...size, uri: 'file:///photo', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' }],
  });
  const [photo] = await phoneFilePicker.pickPhotos(4);
  return photo!;
}

it.each([
  [{ width: 4_032, height: 3_024 }, { width: 1_600 }],
  [{ width: 3_024, height: 4_032 }, { height: 1_600 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('scales a photo of %j to %j', async (size, expected) => {
  const photo = await pickPhoto(size);

  await photo.read();

  expect(mockResize).toHaveBeenCalledWith(expected);
});

it('converts HEIC to JPEG', async () => {
  const photo = await pickPhoto();

  expect(await photo.read()).toEqual({
    fileName: 'IMG_1.jpeg',
    base64Content: 'QUJD',
    previewUri: 'data:image/jpeg;base64,QUJD',
  });
});

it('leaves no copy of a photo in the cache directory', async () => {
  const photo = await pickPhoto();

  await photo.read();
  photo.dispose();

  expect([...mockByteCountsByUri.keys()]).toEqual([]);
});

it('rejects a document over 10 MB', async () => {
  mockByteCountsByUri.set('file:///report', 10 * 1024 * 1024 + 1);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///report', name: 'report.pdf', lastModified: 0 }],
  });
  const [document] = await phoneFilePicker.pickDocuments();

  await expect(document!.read()).rejects.toMatchObject({ code: 'attachment_too_large' });
});

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickPhotos(4)).toEqual([]);
});
