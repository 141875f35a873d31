import { Prism } from 'prism-react-renderer';
import type { ColorName } from '../../theme';

/** Longer code is minified or data, and some grammars take quadratic time on it. */
const MAX_HIGHLIGHTED_LENGTH = 5_000;

/** Languages without a grammar of their own, and the closest one that Prism bundles. */
const GRAMMAR_ALIASES = new Map([
  ['c#', 'clike'],
  ['c++', 'cpp'],
  ['csharp', 'clike'],
  ['dart', 'clike'],
  ['java', 'clike'],
  ['php', 'clike'],
]);

const TOKEN_TYPES_BY_COLOR: [ColorName, string[]][] = [
  ['textMuted', ['comment', 'prolog', 'doctype']],
  ['accentText', ['keyword', 'tag', 'selector', 'atrule', 'property', 'key']],
  ['success', ['string', 'char', 'regex', 'attr-value', 'template-string', 'triple-quoted-string']],
  ['danger', ['number', 'boolean', 'constant', 'builtin', 'attr-name']],
];

const TOKEN_COLORS = new Map(
  TOKEN_TYPES_BY_COLOR.flatMap(([color, types]) => types.map((type) => [type, color] as const)),
);

export interface CodeSpan {
  text: string;
  color: ColorName;
}

type TokenStream = string | { type: string; content: TokenStream } | TokenStream[];

/** Splits `code` into runs of one colour. An unknown `language` gives a single run. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const grammar = Prism.languages[GRAMMAR_ALIASES.get(language) ?? language];
  // `Prism.languages` also holds helper functions, such as `extend`.
  if (typeof grammar !== 'object' || code.length > MAX_HIGHLIGHTED_LENGTH) {
    return [{ text: code, color: 'text' }];
  }
  const spans: CodeSpan[] = [];
  appendSpans(spans, Prism.tokenize(code, grammar), 'text');
  return spans;
}

function appendSpans(spans: CodeSpan[], stream: TokenStream, color: ColorName): void {
  if (Array.isArray(stream)) {
    for (const token of stream) appendSpans(spans, token, color);
  } else if (typeof stream !== 'string') {
    appendSpans(spans, stream.content, TOKEN_COLORS.get(stream.type) ?? color);
  } else {
    const lastSpan = spans.at(-1);
    if (lastSpan?.color === color) lastSpan.text += stream;
    else spans.push({ text: stream, color });
  }
}
