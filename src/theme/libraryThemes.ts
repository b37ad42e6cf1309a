import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './createTheme';
import { fontFamilies } from './tokens';

const PAPER_FONTS = configureFonts({
  config: {
    fontFamily: fontFamilies.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

/** `inverseTheme` is the opposite mode, which Paper uses for snackbars. */
export function createPaperTheme(
  { mode, colors, tones }: Theme,
  inverseTheme: Theme,
): MD3Theme {
  const baseTheme = mode === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: tones.accent.text,
      onPrimary: colors.card,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.text,
      secondaryContainer: tones.accent.tint,
      onSecondaryContainer: tones.accent.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.fail.text,
      backdrop: colors.scrim,
      inverseSurface: inverseTheme.colors.raised,
      inverseOnSurface: inverseTheme.colors.text,
      inversePrimary: inverseTheme.tones.accent.text,
      elevation: {
        level0: 'transparent',
        level1: colors.raised,
        level2: colors.raised,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

export function createNavigationTheme({
  mode,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    dark: mode === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.accent.text,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.fail.fill,
    },
  };
}
