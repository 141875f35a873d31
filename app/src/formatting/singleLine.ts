/** Replaces the line breaks of pasted text with spaces. */
export function toSingleLine(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .join(' ');
}
