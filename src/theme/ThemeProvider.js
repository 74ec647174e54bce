import { createContext, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette } from './colors';

const ThemeContext = createContext(null);

export default function ThemeProvider({ isDark, isRtl, children }) {
  const theme = useMemo(
    () => ({ ...(isDark ? darkPalette : lightPalette), isDark, isRtl }),
    [isDark, isRtl],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{colors, tones, isDark, isRtl}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once per theme, for all instances of a component. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
