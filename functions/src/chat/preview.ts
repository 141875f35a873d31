import type { Message } from '@keel/core';
import removeMarkdown from 'remove-markdown';
import { truncateText } from '../truncateText';

const PREVIEW_LENGTH = 140;
/** Bounds the input of the regular expressions that remove markup. */
const MARKDOWN_PREFIX_LENGTH = 1_000;

/** Returns the start of `text` as one line of at most `maxLength` UTF-16 units. */
export function truncateToLine(text: string, maxLength: number): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
}

/** Returns the start of a message as one line of plain text, or else the name of its first file. */
export function createMessagePreview(
  { role, text, attachments }: Pick<Message, 'role' | 'text' | 'attachments'>,
  maxLength = PREVIEW_LENGTH,
): string {
  const plainText =
    role === 'user' ? text : removeMarkdown(truncateText(text, MARKDOWN_PREFIX_LENGTH));
  return truncateToLine(plainText || (attachments[0]?.fileName ?? ''), maxLength);
}
