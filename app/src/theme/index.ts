export * from './colors';
export * from './themeStore';
export * from './tokens';
export * from './useIsShortWindow';
export * from './useTheme';
