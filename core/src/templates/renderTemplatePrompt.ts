import { findPlaceholderKeys, PLACEHOLDER_PATTERN } from './placeholders';

interface RenderableTemplate {
  fields: readonly { key: string; label: string; type: string; required: boolean }[];
  promptPattern: string;
}

/** Whether a part of the pattern has placeholders, and all of their fields are empty. */
type UnfilledPredicate = (part: string) => boolean;

/** The space after a sentence. "e.g. x" is no boundary, because a lower-case letter follows. */
const SENTENCE_BOUNDARY = /(?<=[.?!]) (?![a-z])/;
const CLAUSE_BOUNDARY = /(?=[,;] | \| | \(|[.?!]$)|(?<=\))(?!:)/;
const LEADING_CLAUSE_SEPARATOR = /^(?:[,;]| \|) /;

/**
 * Replaces each `{key}` in `template.promptPattern` with `values[key]`, exactly as typed. An empty
 * value removes the sentence that holds its placeholder, or only the clause if the sentence also
 * holds a filled one.
 */
export function renderTemplatePrompt(
  template: RenderableTemplate,
  values: Readonly<Record<string, string | undefined>>,
): string {
  const valuesByKey = new Map(template.fields.map(({ key }) => [key, values[key] ?? '']));
  const isUnfilled: UnfilledPredicate = (part) => {
    const keys = findPlaceholderKeys(part);
    return keys.length > 0 && keys.every((key) => valuesByKey.get(key)?.trim() === '');
  };
  // Values go in last and in one pass, so that their text is never read as pattern syntax.
  return removeUnfilledParts(template.promptPattern, isUnfilled).replace(
    PLACEHOLDER_PATTERN,
    (placeholder, key: string) => valuesByKey.get(key) ?? placeholder,
  );
}

function removeUnfilledParts(pattern: string, isUnfilled: UnfilledPredicate): string {
  // A line that ends in a colon is the label of a placeholder that starts the next line.
  const lines = pattern.split(/(?<!:)\n|\n(?!\{)/);
  return lines
    .flatMap((line) => {
      const sentences = line.split(SENTENCE_BOUNDARY).filter((sentence) => !isUnfilled(sentence));
      if (sentences.length === 0) return [];
      return sentences.map((sentence) => removeUnfilledClauses(sentence, isUnfilled)).join(' ');
    })
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function removeUnfilledClauses(sentence: string, isUnfilled: UnfilledPredicate): string {
  const clauses = sentence.split(CLAUSE_BOUNDARY).filter((clause) => !isUnfilled(clause));
  return clauses.join('').replace(LEADING_CLAUSE_SEPARATOR, '');
}
