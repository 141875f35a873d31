import { Image } from 'expo-image';
import { getServices } from '../services/services';
import { fileCacheResource } from './fileCacheResource';

it('clears the image disk cache on sign-out', async () => {
  await fileCacheResource.stop();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('deletes the shared files on sign-out', async () => {
  await fileCacheResource.stop();

  expect(getServices().sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
