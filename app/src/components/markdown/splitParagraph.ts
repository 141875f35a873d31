/** About 50 lines on a phone. A text view is parsed and laid out whole on every update. */
const MIN_PART_LENGTH = 2_000;
const MAX_PART_LENGTH = 2 * MIN_PART_LENGTH;

// A part starts with a letter, so that it cannot be read as a list, heading or other block.
const SENTENCE_END_PATTERN = /(?:[.!?] |[。！？\n])(?=[a-z\u00c0-\u1fff\u3040-\ud7ff])/gi;
const WORD_END_PATTERN = / (?=[a-z\u00c0-\u1fff\u3040-\ud7ff])/i;

/** Splits a long paragraph into consecutive parts. Appending to `source` changes only the last. */
export function splitParagraph(source: string): string[] {
  const parts: string[] = [];
  let remainder = source;
  for (let length = findPartLength(remainder); length; length = findPartLength(remainder)) {
    parts.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return [...parts, remainder];
}

/** Prefers the end of a sentence outside inline markup, and otherwise takes the end of a word. */
function findPartLength(source: string): number | undefined {
  const candidates = source.slice(MIN_PART_LENGTH, MAX_PART_LENGTH).matchAll(SENTENCE_END_PATTERN);
  for (const match of candidates) {
    const length = MIN_PART_LENGTH + match.index + match[0].length;
    if (!hasOpenMarkup(source.slice(0, length))) return length;
  }
  const spaceIndex = source.slice(MAX_PART_LENGTH).search(WORD_END_PATTERN);
  return spaceIndex === -1 ? undefined : MAX_PART_LENGTH + spaceIndex + 1;
}

function hasOpenMarkup(source: string): boolean {
  const isInLink = source.lastIndexOf('[') > source.lastIndexOf(']');
  return isInLink || ['**', '*', '`', '~~'].some((marker) => source.split(marker).length % 2 === 0);
}
