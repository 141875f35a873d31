import { File } from 'expo-file-system';
import { Image } from 'expo-image';

/** Returns the file URI of the image that is cached on disk under `cacheKey`, or null. */
export async function getCachedImageUri(cacheKey: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(cacheKey);
  return path ? `file://${path}` : null;
}

export async function deleteCachedImage(cacheKey: string): Promise<void> {
  const uri = await getCachedImageUri(cacheKey);
  if (uri) new File(uri).delete();
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
