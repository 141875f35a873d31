import { Platform } from 'react-native';
import { createThemedStyles, fontFamilies, radii, typography } from '../../theme';

export const useMarkdownStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: 10 },
  paragraph: { ...typography.body, color: colors.text },
  largeHeading: { ...typography.heading, color: colors.text, marginTop: 6 },
  smallHeading: {
    ...typography.body,
    fontFamily: fontFamilies.semibold,
    color: colors.text,
    marginTop: 6,
  },
  strong: { fontFamily: fontFamilies.semibold },
  // Lexend has no italic face and iOS synthesises none, so emphasis uses the system's italic.
  emphasis: {
    fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
    fontStyle: 'italic',
  },
  strongEmphasis: { fontWeight: 'bold' },
  strikethrough: { textDecorationLine: 'line-through' },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  inlineCode: {
    fontFamily: typography.code.fontFamily,
    fontSize: typography.small.fontSize,
    backgroundColor: colors.surfaceRaised,
  },
  blockquote: { gap: 10, paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.accent },
  divider: { height: 1, marginVertical: 6, backgroundColor: colors.border },
  list: { gap: 6 },
  listItem: { flexDirection: 'row', gap: 6 },
  listMarker: { ...typography.body, minWidth: 18, color: colors.textMuted },
  listItemContent: { flex: 1, gap: 6 },
  tableFrame: { flexGrow: 0, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.border },
  tableHint: { ...typography.caption, color: colors.textMuted, marginTop: 4, textAlign: 'right' },
  tableContent: { flexGrow: 1, flexDirection: 'column' },
  tableHeaderRow: { flexDirection: 'row', backgroundColor: colors.surface },
  tableRow: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  tableCell: {
    ...typography.small,
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: colors.text,
  },
}));

export type MarkdownStyles = ReturnType<typeof useMarkdownStyles>;
