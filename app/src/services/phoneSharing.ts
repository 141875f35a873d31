import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './sharing';

/**
 * Removes the copies made for the share sheet. They cannot be deleted when the sheet closes: on
 * Android the receiving app reads the file afterwards.
 */
function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, source }) {
    deleteSharedFiles();
    const directory = getShareDirectory();
    directory.create();
    const file = new File(directory, fileName);
    if ('url' in source) await File.downloadFileAsync(source.url, file);
    else file.write(source.text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles,
};
