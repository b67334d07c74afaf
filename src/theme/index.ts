export * from './createStyles';
export * from './ThemeContext';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export * from './useTextScale';
