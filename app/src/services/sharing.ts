export interface SharedFile {
  /** Must not contain a path separator. */
  fileName: string;
  mimeType: string;
  source: { url: string } | { text: string };
}

/** Opens the system's share sheet. Closing the sheet without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` has left on the device. */
  deleteSharedFiles(): void;
}
