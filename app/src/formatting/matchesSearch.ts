import { deburr } from 'es-toolkit';

/** Removes the differences that a search ignores: case, accents and the style of apostrophe. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Whether `text` contains every word of `searchText`. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  const words = normalizeSearchText(searchText).split(/\s+/);
  return words.every((word) => normalizedText.includes(word));
}
