import { tokensToAST, type ASTNode } from '@ronradtke/react-native-markdown-display';
import MarkdownIt from 'markdown-it';
import cjkFriendlyPlugin from 'markdown-it-cjk-friendly';
import { isHttpUrl } from '../openLink';

/** Deeper markup is shown as text: it has no room on a phone, and would overflow the call stack. */
const MAX_NESTING_LEVEL = 12;

const markdownIt = new MarkdownIt({ linkify: true })
  .use(cjkFriendlyPlugin)
  // A link definition applies to the whole text, so it would change blocks that are already final.
  .disable('reference');

markdownIt.validateLink = isHttpUrl;
markdownIt.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

markdownIt.block.ruler.before('table', 'limit_block_nesting', (state, lineIndex) => {
  if (state.level < MAX_NESTING_LEVEL) return false;
  state.push('paragraph_open', 'p', 1);
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = state.getLines(lineIndex, lineIndex + 1, state.blkIndent, false);
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  state.line = lineIndex + 1;
  return true;
});

markdownIt.core.ruler.push('limit_inline_nesting', ({ tokens }) => {
  for (const token of tokens) {
    token.children &&= token.children.filter(
      ({ nesting, level }) => nesting === 0 || level < MAX_NESTING_LEVEL,
    );
  }
});

export type Token = ReturnType<typeof markdownIt.parse>[number];

/** Parses the block structure of `source` only. Its line breaks must be `\n`. */
export function parseBlockTokens(source: string): Token[] {
  const tokens: Token[] = [];
  markdownIt.block.parse(source, markdownIt, {}, tokens);
  return tokens;
}

export function parseNodes(source: string): ASTNode[] {
  return tokensToAST(markdownIt.parse(source, {}));
}
