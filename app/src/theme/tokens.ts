import { Platform, type TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  wordmark: { fontFamily: fontFamilies.bold, fontSize: 72, lineHeight: 76, letterSpacing: -3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 20,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const layout = {
  gutter: 18,
  headerHeight: 56,
  drawerWidth: 280,
  maxContentWidth: 700,
  touchTarget: 44,
  /** Bottom padding that lets the end of a list scroll clear of a `FloatingButton`. */
  floatingButtonClearance: 96,
};

export const radii = { tile: 12, card: 16, bubble: 20, bubbleTail: 6, control: 24, pill: 999 };

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const durations = { fast: 150, normal: 250 };

/** Removes the default focus outline of a `TextInput` whose container draws the focus state. */
export const noOutline = { outlineStyle: 'solid', outlineWidth: 0 } satisfies TextStyle;
