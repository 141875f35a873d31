import type { Sharing } from '@keel/app/src/services/sharing';

/** The preview downloads what a phone would share. */
export const browserSharing: Sharing = {
  shareText: (text) =>
    browserSharing.shareFile({ fileName: 'keel.txt', mimeType: 'text/plain', source: { text } }),

  async shareFile({ fileName, mimeType, source }) {
    const blob =
      'url' in source
        ? await (await fetch(source.url)).blob()
        : new Blob([source.text], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
  },

  deleteSharedFiles() {},
};
