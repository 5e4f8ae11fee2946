import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FONT, RADIUS } from './scales.ts';
import type { Theme } from './theme.ts';

export function paperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: RADIUS.control,
    fonts: configureFonts({ config: { fontFamily: FONT.medium, letterSpacing: -0.2 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      error: colors.danger,
    },
  };
}

export function navigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const font = { fontFamily: FONT.semiBold, fontWeight: 'normal' } as const;
  return {
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.tabBar,
      text: colors.text,
      border: colors.divider,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}
