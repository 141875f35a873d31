/** At 4 bytes a character, the name stays under the 255-byte limit of a file system. */
const MAX_BASE_NAME_LENGTH = 50;

/** Builds a name that every file system accepts from arbitrary `title` text. */
export function buildFileName(title: string, extension: string): string {
  const words = title.replace(/[\s\\/:*?"<>|#%.[\]{}^`\p{Cc}]+/gu, ' ').trim();
  const baseName = Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${baseName || 'Keel'}.${extension}`;
}
