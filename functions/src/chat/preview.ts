import removeMarkdown from 'remove-markdown';
import { truncateText } from '../truncateText';

const PREVIEW_LENGTH = 140;
/** Bounds the input of the regular expressions that remove markup. */
const MARKDOWN_PREFIX_LENGTH = 1_000;

/** Returns the start of `text` as one line of at most `maxLength` UTF-16 units. */
export function createPreview(text: string, maxLength = PREVIEW_LENGTH): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
}

export function createReplyPreview(markdown: string): string {
  return createPreview(removeMarkdown(truncateText(markdown, MARKDOWN_PREFIX_LENGTH)));
}
