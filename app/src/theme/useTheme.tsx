import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { useThemeStore } from './themeStore';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemeStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
