import type { Extraction, ExtractionInput } from '@keel/functions/memory/extractionRequest';
import { splitSentences } from './phrases';

type Item = Extraction['items'][number];

interface Rule extends Pick<Item, 'kind'> {
  pattern: RegExp;
  /** Replacement pattern for the match. */
  text: string;
  attribute?: Item['attribute'];
}

const RULES: Rule[] = [
  { pattern: /\bI prefer (.+)/i, kind: 'preference', text: 'Prefers $1.' },
  { pattern: /\bI (like|love|hate) (.+)/i, kind: 'preference', text: 'Says they $1 $2.' },
  { pattern: /\bI work best (.+)/i, kind: 'preference', text: 'Works best $1.' },
  {
    pattern: /\bI (?:live in|(?:just )?moved to) (.+)/i,
    kind: 'fact',
    text: 'Lives in $1.',
    attribute: 'residence',
  },
  { pattern: /\bmy name is (.+)/i, kind: 'fact', text: 'Is called $1.', attribute: 'name' },
  {
    pattern: /\bmy (dog|cat|partner|cofounder|daughter|son) is (?:called |named )?(.+)/i,
    kind: 'fact',
    text: 'Has a $1 called $2.',
  },
  { pattern: /\bI work (at|as|for) (.+)/i, kind: 'fact', text: 'Works $1 $2.' },
  {
    pattern: /\bI(?: am|['’]?m) (building|writing|studying|working on) (.+)/i,
    kind: 'project',
    text: 'Is $1 $2.',
  },
  { pattern: /\b(?:my goal is|I want) to (.+)/i, kind: 'goal', text: 'Wants to $1.' },
];

export function extractMemory({ message, knownItems }: ExtractionInput): Extraction {
  const clauses = splitSentences(message).flatMap((sentence) =>
    sentence.split(/,? (?:and|but) (?=I\b|my\b)|, (?=I\b|my\b)/i),
  );
  const items = clauses.flatMap((clause): Item[] => {
    const rule = RULES.find(({ pattern }) => pattern.test(clause));
    if (!rule) return [];
    const { pattern, kind, attribute = null } = rule;
    const text = clause.slice(clause.search(pattern)).replace(pattern, rule.text);
    // An attribute has one value, so any known item with the same wording is about the same thing.
    const [wording = ''] = attribute ? rule.text.split('$') : [text];
    const knownItem = knownItems.find((item) => item.text.startsWith(wording));
    if (!knownItem) return [{ kind, text, attribute, relation: 'new', knownItemIndex: null }];
    const relation = knownItem.text === text ? 'repeats' : 'replaces';
    return [{ kind, text, attribute, relation, knownItemIndex: knownItem.index }];
  });
  return { items };
}
