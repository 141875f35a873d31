import {
  hasParents,
  type ASTNode,
  type RenderRules,
} from '@ronradtke/react-native-markdown-display';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { openLink } from '../openLink';
import { CodeBlock } from './CodeBlock';
import type { MarkdownStyles } from './markdownStyles';
import { MarkdownTable, MarkdownTableCell } from './MarkdownTable';

const CHECKBOX_PATTERN = /^\[([ x])\] /i;

type RenderRule = NonNullable<RenderRules[string]>;

/** Every key is `node.index`: `node.key` changes on each parse, which would remount the views. */
export function createRenderRules(styles: MarkdownStyles): RenderRules {
  return { ...createInlineRules(styles), ...createBlockRules(styles), ...createTableRules(styles) };
}

function createInlineRules(styles: MarkdownStyles): RenderRules {
  const boldItalic = { ...styles.emphasis, ...styles.strongEmphasis };
  const renderLink = (node: ASTNode, url: string | undefined, label: ReactNode): ReactElement => (
    <Text key={node.index} role="link" style={styles.link} onPress={() => openLink(url ?? '')}>
      {label}
    </Text>
  );
  return {
    inline: renderChildren,
    text: (node, _children, parents) => getVisibleText(node, parents),
    softbreak: () => '\n',
    hardbreak: () => '\n',
    strong: (node, children, parents) =>
      renderText(node, children, hasParents(parents, 'em') ? boldItalic : styles.strong),
    em: (node, children, parents) =>
      renderText(node, children, hasParents(parents, 'strong') ? boldItalic : styles.emphasis),
    s: (node, children) => renderText(node, children, styles.strikethrough),
    code_inline: (node) => renderText(node, node.content, styles.inlineCode),
    link: (node, children) => renderLink(node, node.attributes.href, children),
    // An image is never fetched, because its URL can carry the chat's content to another server.
    image: (node, _children, parents) => {
      const label = node.content || 'Image';
      return hasParents(parents, 'link') ? label : renderLink(node, node.attributes.src, label);
    },
  };
}

function createBlockRules(styles: MarkdownStyles): RenderRules {
  const createHeadingRule = (style: TextStyle): RenderRule =>
    function renderHeading(node, children) {
      return (
        <Text key={node.index} role="heading" style={style}>
          {children}
        </Text>
      );
    };
  const renderList: RenderRule = (node, children) => (
    <View key={node.index} style={styles.list}>
      {children}
    </View>
  );
  const renderCode: RenderRule = (node) => (
    <CodeBlock key={node.index} code={node.content} language={String(node.sourceInfo)} />
  );
  return {
    paragraph: (node, children) => renderText(node, children, styles.paragraph),
    heading1: createHeadingRule(styles.largeHeading),
    heading2: createHeadingRule(styles.largeHeading),
    heading3: createHeadingRule(styles.smallHeading),
    heading4: createHeadingRule(styles.smallHeading),
    heading5: createHeadingRule(styles.smallHeading),
    heading6: createHeadingRule(styles.smallHeading),
    blockquote: (node, children) => (
      <View key={node.index} style={styles.blockquote}>
        {children}
      </View>
    ),
    hr: (node) => <View key={node.index} style={styles.divider} />,
    fence: renderCode,
    code_block: renderCode,
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, [list]) => (
      <View key={node.index} style={styles.listItem}>
        <Text style={styles.listMarker}>{getListMarker(node, list)}</Text>
        <View style={styles.listItemContent}>{children}</View>
      </View>
    ),
  };
}

function createTableRules(styles: MarkdownStyles): RenderRules {
  const renderCell: RenderRule = (node, children) => (
    <MarkdownTableCell key={node.index} node={node}>
      {children}
    </MarkdownTableCell>
  );
  return {
    table: (node, children) => (
      <MarkdownTable key={node.index} node={node}>
        {children}
      </MarkdownTable>
    ),
    thead: renderChildren,
    tbody: renderChildren,
    tr: (node, children, parents) => (
      <View
        key={node.index}
        style={hasParents(parents, 'thead') ? styles.tableHeaderRow : styles.tableRow}
      >
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,
  };
}

function renderChildren(node: ASTNode, children: ReactNode[]): ReactElement {
  return <Fragment key={node.index}>{children}</Fragment>;
}

function renderText(node: ASTNode, children: ReactNode, style: TextStyle): ReactElement {
  return (
    <Text key={node.index} style={style}>
      {children}
    </Text>
  );
}

function getVisibleText(node: ASTNode, parents: ASTNode[]): string {
  // A table cell has no other syntax for a line break.
  if (hasParents(parents, 'td')) return node.content.replace(/<br ?\/?>/gi, '\n');
  const startsListItem = parents.some(
    (parent) => parent.type === 'list_item' && getFirstInlineNode(parent) === node,
  );
  return startsListItem ? node.content.replace(CHECKBOX_PATTERN, '') : node.content;
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  const firstNode = getFirstInlineNode(item);
  const checkbox = firstNode?.type === 'text' && CHECKBOX_PATTERN.exec(firstNode.content);
  if (checkbox) return checkbox[1] === ' ' ? '○' : '✓';
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function getFirstInlineNode(item: ASTNode): ASTNode | undefined {
  const [paragraph] = item.children;
  return paragraph?.children[0]?.children[0];
}
