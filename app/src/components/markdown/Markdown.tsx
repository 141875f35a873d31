import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createBlockSplitter, type Block } from './blockSplitter';
import { closeOpenBold } from './closeOpenBold';
import { CodeBlock } from './CodeBlock';
import { MarkdownNodes } from './MarkdownNodes';
import { useMarkdownStyles } from './markdownStyles';
import { MemoizedItems } from './MemoizedItems';

interface MarkdownProps {
  text: string;
  isStreaming?: boolean;
}

/** Renders untrusted markdown. Appending to `text` re-renders only its last blocks. */
export function Markdown({ text, isStreaming = false }: MarkdownProps): ReactElement {
  const styles = useMarkdownStyles();
  const [splitBlocks] = useState(createBlockSplitter);
  const blocks = splitBlocks(text);
  return (
    <View aria-busy={isStreaming} style={styles.blocks}>
      <MemoizedItems
        items={isStreaming ? closeLastBlock(blocks) : blocks}
        renderItem={renderBlock}
        groupStyle={styles.blocks}
      />
    </View>
  );
}

function closeLastBlock(blocks: Block[]): Block[] {
  const lastBlock = blocks.at(-1);
  if (!lastBlock || lastBlock.kind === 'code') return blocks;
  return blocks.slice(0, -1).concat({ ...lastBlock, source: closeOpenBold(lastBlock.source) });
}

function renderBlock(block: Block): ReactElement {
  if (block.kind === 'code') return <CodeBlock code={block.code} language={block.language} />;
  return (
    <MarkdownNodes
      source={block.source}
      ordinal={block.kind === 'listItem' ? block.ordinal : undefined}
    />
  );
}
