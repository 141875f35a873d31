import type { ASTNode } from '@ronradtke/react-native-markdown-display';
import { clamp } from 'es-toolkit/math/clamp';
import { sum } from 'es-toolkit/math/sum';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { layout } from '../../theme';
import { useMarkdownStyles } from './markdownStyles';

const CHARACTER_WIDTH = 9;
const CELL_PADDING = 24;
const MIN_COLUMN_CHARACTER_COUNT = 5;
const MAX_COLUMN_CHARACTER_COUNT = 22;

const ColumnWidthsContext = createContext<number[]>([]);

interface TableNodeProps {
  node: ASTNode;
  children: ReactNode;
}

/** Scrolls sideways. Rows are separate views, so each column's width is estimated from its text. */
export function MarkdownTable({ node, children }: TableNodeProps): ReactElement {
  const styles = useMarkdownStyles();
  const { fontScale, width } = useWindowDimensions();
  const columnWidths = countColumnCharacters(node).map(
    (count) =>
      clamp(count, MIN_COLUMN_CHARACTER_COUNT, MAX_COLUMN_CHARACTER_COUNT) *
        CHARACTER_WIDTH *
        fontScale +
      CELL_PADDING,
  );
  // A column can end exactly at the edge, where nothing else shows that more follow.
  const hasHiddenColumn = sum(columnWidths.slice(0, -1)) + CELL_PADDING > width - 2 * layout.gutter;
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.tableFrame}
        contentContainerStyle={styles.tableContent}
      >
        <ColumnWidthsContext value={columnWidths}>{children}</ColumnWidthsContext>
      </ScrollView>
      {hasHiddenColumn && <Text style={styles.tableHint}>Swipe for more columns</Text>}
    </View>
  );
}

export function MarkdownTableCell({ node, children }: TableNodeProps): ReactElement {
  const styles = useMarkdownStyles();
  const width = use(ColumnWidthsContext)[node.index];
  const textAlign = (['center', 'right'] as const).find((alignment) =>
    node.attributes.style?.endsWith(alignment),
  );
  return (
    <Text style={[styles.tableCell, node.type === 'th' && styles.strong, { width, textAlign }]}>
      {children}
    </Text>
  );
}

/** Returns the length of the longest cell of each column. */
function countColumnCharacters(table: ASTNode): number[] {
  const counts: number[] = [];
  const cells = table.children
    .flatMap((section) => section.children)
    .flatMap((row) => row.children);
  for (const { index, children } of cells) {
    counts[index] = Math.max(counts[index] ?? 0, children[0]?.content.length ?? 0);
  }
  return counts;
}
