import { deburr, uniq } from 'es-toolkit';

/**
 * The set of a text's word prefixes. It is a map because a Firestore query can combine several
 * equality filters, but allows only one `array-contains`.
 */
export type SearchTerms = Record<string, true>;

const MAX_TERM_LENGTH = 12;
const MAX_QUERY_TERM_COUNT = 10;

/** Emoji, and the characters of scripts that are written without spaces, are one word each. */
const SINGLE_CHARACTER_WORD =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Extended_Pictographic}]/gu;
const WORD = /[\p{L}\p{N}\p{Extended_Pictographic}][\p{L}\p{N}\p{M}]*/gu;

export function buildSearchTerms(text: string): SearchTerms {
  const prefixes = splitIntoWords(text).flatMap(listPrefixes);
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the terms that the `SearchTerms` of a text must all hold to match `query`. */
export function parseSearchQuery(query: string): string[] {
  return uniq(splitIntoWords(query)).slice(0, MAX_QUERY_TERM_COUNT);
}

/** Returns the words of `text` in lower case, without accents, cut to `MAX_TERM_LENGTH`. */
function splitIntoWords(text: string): string[] {
  const normalizedText = deburr(text.normalize('NFKC').toLowerCase());
  const words = normalizedText.replace(SINGLE_CHARACTER_WORD, ' $& ').match(WORD) ?? [];
  return words.map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

function listPrefixes(word: string): string[] {
  const characters = [...word];
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}
