import { AstRenderer } from '@ronradtke/react-native-markdown-display';
import { memoize } from 'es-toolkit/function/memoize';
import { memo, type ReactNode } from 'react';
import { parseNodes } from './markdownParser';
import { useMarkdownStyles, type MarkdownStyles } from './markdownStyles';
import { createRenderRules } from './renderRules';

// Styles are applied by the rules, because the renderer's style inheritance is costly per node.
const getRenderer = memoize(
  (styles: MarkdownStyles) => new AstRenderer(createRenderRules(styles), {}),
);

interface MarkdownNodesProps {
  source: string;
  /** Position in its list, when `source` is one item of a longer list. */
  ordinal?: number;
}

export const MarkdownNodes = memo(function MarkdownNodes({
  source,
  ordinal,
}: MarkdownNodesProps): ReactNode {
  const renderer = getRenderer(useMarkdownStyles());
  return parseNodes(source).map((node) => {
    const attributes = ordinal === undefined ? node.attributes : { start: String(ordinal) };
    return renderer.renderNode({ ...node, attributes }, []);
  });
});
