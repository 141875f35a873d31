import { sumBy } from 'es-toolkit/math/sumBy';
import { parseBlockTokens, type Token } from './markdownParser';
import { splitParagraph } from './splitParagraph';

/** A top-level block, list item or part of a long paragraph. It renders without its neighbours. */
export type Block =
  | { kind: 'code'; code: string; language: string }
  | { kind: 'listItem'; source: string; markup: string; ordinal: number }
  | { kind: 'text'; source: string };

/** A table is recognised by its second line, so two complete lines make a block's start final. */
const LOOKAHEAD_LINE_COUNT = 2;

interface SplitState {
  text: string;
  blocks: Block[];
  /** Number of leading `blocks` that no appended text can change, and where they end in `text`. */
  finalBlockCount: number;
  finalOffset: number;
  /** Set while the last block is an unclosed fence whose code is `text` from `codeOffset` on. */
  openFence?: { markup: string; language: string; codeOffset: number };
}

const INITIAL_STATE: SplitState = { text: '', blocks: [], finalBlockCount: 0, finalOffset: 0 };

/**
 * Returns a function that splits markdown into blocks. When its `text` extends the previous one,
 * it parses only the last blocks, and returns the same objects for the earlier ones.
 */
export function createBlockSplitter(): (text: string) => Block[] {
  let state = INITIAL_STATE;
  return function splitBlocks(rawText) {
    const text = rawText.includes('\r') ? rawText.replace(/\r\n?/g, '\n') : rawText;
    if (text.slice(0, state.text.length) !== state.text) state = INITIAL_STATE;
    state = extendOpenFence(state, text) ?? parseRemainder(state, text);
    return state.blocks;
  };
}

/** Appends to an unclosed fence without parsing; returns null if the new text may close it. */
function extendOpenFence(state: SplitState, text: string): SplitState | null {
  if (!state.openFence) return null;
  const { markup, language, codeOffset } = state.openFence;
  if (text.includes(markup, state.text.length - markup.length)) return null;
  const block: Block = { kind: 'code', code: text.slice(codeOffset), language };
  return { ...state, text, blocks: [...state.blocks.slice(0, -1), block] };
}

function parseRemainder(state: SplitState, text: string): SplitState {
  const lineOffsets = findLineOffsets(text, state.finalOffset);
  const getLineOffset = (lineIndex: number): number => lineOffsets[lineIndex] ?? text.length;
  const tokens = parseBlockTokens(text.slice(state.finalOffset)).filter(isBlockStart);
  const blocks = state.blocks.slice(0, state.finalBlockCount);
  let { finalBlockCount, finalOffset } = state;
  let openFence: SplitState['openFence'];

  for (const token of tokens) {
    const [startLine, endLine] = token.map ?? [0, 0];
    const isStartFinal = startLine + LOOKAHEAD_LINE_COUNT < lineOffsets.length;
    if (isStartFinal) {
      finalBlockCount = blocks.length;
      finalOffset = getLineOffset(startLine);
    }
    const source = text.slice(getLineOffset(startLine), getLineOffset(endLine));
    const parts = token.type === 'paragraph_open' ? splitParagraph(source) : [source];
    for (const part of parts) blocks.push(createBlock(token, part, blocks.at(-1)));
    if (parts.length > 1) {
      finalBlockCount = blocks.length - 1;
      finalOffset = getLineOffset(startLine) + sumBy(parts.slice(0, -1), ({ length }) => length);
    }

    const codeOffset = getLineOffset(startLine + 1);
    if (isStartFinal && source.startsWith(token.markup) && isOpenFence(token, text, codeOffset)) {
      openFence = { markup: token.markup, language: token.info, codeOffset };
    }
  }
  return { text, blocks, finalBlockCount, finalOffset, openFence };
}

function isOpenFence(token: Token, text: string, codeOffset: number): boolean {
  return token.type === 'fence' && token.content === text.slice(codeOffset);
}

function isBlockStart({ type, level, nesting }: Token): boolean {
  if (type === 'list_item_open') return level === 1;
  return level === 0 && nesting !== -1 && !type.endsWith('_list_open');
}

function createBlock(token: Token, source: string, previousBlock: Block | undefined): Block {
  const { type, markup, info, content } = token;
  if (type === 'fence') return { kind: 'code', code: content, language: info };
  if (type !== 'list_item_open') return { kind: 'text', source };
  const continuesList = previousBlock?.kind === 'listItem' && previousBlock.markup === markup;
  const ordinal = continuesList ? previousBlock.ordinal + 1 : Number(info);
  return { kind: 'listItem', source, markup, ordinal };
}

function findLineOffsets(text: string, startOffset: number): number[] {
  const offsets = [startOffset];
  for (const match of text.slice(startOffset).matchAll(/\n/g)) {
    offsets.push(startOffset + match.index + 1);
  }
  return offsets;
}
