export * from './createStyles';
export * from './TextScaleContext';
export * from './TextScaleProvider';
export * from './ThemeContext';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
