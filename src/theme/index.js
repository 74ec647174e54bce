export * from './metrics';
export * from './typography';
export {
  default as ThemeProvider,
  createThemedStyles,
  useTheme,
} from './ThemeProvider';
