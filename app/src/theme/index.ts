export * from './colors';
export * from './themeStore';
export * from './tokens';
export * from './useTheme';
