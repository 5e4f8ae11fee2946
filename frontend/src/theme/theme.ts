import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Colors } from './colors.ts';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: Record<'card' | 'floating', { boxShadow?: string }>;
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT,
  shadows: {
    card: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' },
    floating: { boxShadow: '0 6px 12px rgba(0, 0, 0, 0.15)' },
  },
};
const DARK_THEME: Theme = { isDark: true, colors: DARK, shadows: { card: {}, floating: {} } };

/** Only the app's root listens to the system: hundreds of texts and icons read the theme. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** A hook for a file's styles, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT_THEME));
  const dark = StyleSheet.create(build(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
