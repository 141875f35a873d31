const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Returns `text` in at most `maxLength` UTF-16 units, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // One extra code point decides whether the grapheme at the cut continues past it.
  const cutGrapheme = graphemeSegmenter
    .segment(text.slice(0, maxLength + 1))
    .containing(maxLength - 1);
  return `${text.slice(0, cutGrapheme?.index ?? 0).trimEnd()}…`;
}
