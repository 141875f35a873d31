import { truncateText } from '../truncateText';

const MAX_DERIVED_TITLE_LENGTH = 60;
const MARKDOWN_LINE_PREFIX = /^(?:#{1,6}|[-*>])\s+/;

/** Returns the start of the first line of `body` that holds a word. `body` must be trimmed. */
export function derivePromptTitle(body: string): string {
  const lines = body.split('\n').map((line) => line.trim());
  const firstLine = lines.find((line) => /[\p{L}\p{N}]/u.test(line) && !line.startsWith('```'));
  const title = (firstLine ?? body).replace(MARKDOWN_LINE_PREFIX, '').replace(/\s+/g, ' ');
  return truncateText(title, MAX_DERIVED_TITLE_LENGTH);
}
