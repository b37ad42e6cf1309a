import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = {
  small: 6,
  medium: 12,
  large: 16,
  card: 20,
  hero: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  chipHeight: 36,
  tabBarHeight: 72,
  iconSmall: 12,
  iconMedium: 16,
  iconLarge: 20,
  iconTile: 40,
  contentMaxWidth: 720,
  dialogMaxWidth: 480,
} as const;

export const durationsMs = { medium: 240, long: 320 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

// Android selects a bundled font by file name, so each weight is its own family.
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  monospace: 'monospace',
} as const;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    includeFontPadding: false,
  };
}

export const textStyles = {
  title: createTextStyle('bold', 24, 32),
  heading: createTextStyle('semiBold', 20, 28),
  figure: createTextStyle('semiBold', 18, 26),
  subheading: createTextStyle('medium', 16, 24),
  body: createTextStyle('regular', 14, 20),
  bodyStrong: createTextStyle('medium', 14, 20),
  button: createTextStyle('semiBold', 14, 20),
  caption: createTextStyle('regular', 12, 18),
  captionStrong: createTextStyle('semiBold', 12, 18),
  badge: createTextStyle('semiBold', 11, 16),
  tab: createTextStyle('medium', 11, 16),
  label: {
    ...createTextStyle('semiBold', 11, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: createTextStyle('monospace', 12, 18),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
