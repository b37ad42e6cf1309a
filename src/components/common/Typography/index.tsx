import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  textStyles,
  type TextVariant,
  type Theme,
  type Tone,
  useTheme,
} from '../../../theme';

export type TextColor = Tone | 'text' | 'secondaryText' | 'onAccent' | 'onHero';

export function resolveTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'text':
    case 'secondaryText':
    case 'onAccent':
    case 'onHero':
      return theme.colors[color];
    default:
      return theme.tones[color].text;
  }
}

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Typography({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      style={[
        styles.text,
        textStyles[variant],
        { color: resolveTextColor(theme, color) },
        style,
      ]}
      {...textProps}
    />
  );
}

// A word wider than its row must break instead of widening the row.
const styles = StyleSheet.create({ text: { minWidth: 0, maxWidth: '100%' } });
