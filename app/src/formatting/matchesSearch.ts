import { deburr } from 'es-toolkit/string/deburr';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Removes the differences that a search ignores: case, accents and the style of apostrophe. */
function normalizeSearchText(text: string): string {
  // A search normalises every chat title, and `deburr` visits each character in JavaScript.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Whether `text` contains every word of `searchText`. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  const words = normalizeSearchText(searchText).split(/\s+/);
  return words.every((word) => normalizedText.includes(word));
}
