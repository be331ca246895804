import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, fonts, lightColors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** A soft shadow in light mode and a 1 px border in dark mode. */
  cardOutline: ViewStyle;
  /** The glow under hero cards and floating buttons. */
  accentShadow: ViewStyle;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.segmentTrack,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.segmentTrack,
      outline: colors.rinkBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(base: NavigationTheme, colors: Colors): NavigationTheme {
  const { primary, background, surface, text, border, error } = colors;
  return { ...base, colors: { primary, background, card: surface, text, border, notification: error } };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  cardOutline: { boxShadow: '0 2px 6px #16213A14' },
  accentShadow: { boxShadow: '0 6px 14px #2F5FD040' },
  paper: createPaperTheme(MD3LightTheme, lightColors),
  navigation: createNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  cardOutline: { borderWidth: 1, borderColor: darkColors.border },
  accentShadow: { boxShadow: '0 6px 14px #00000066' },
  paper: createPaperTheme(MD3DarkTheme, darkColors),
  navigation: createNavigationTheme(DarkTheme, darkColors),
};
