import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useThrottledPress } from '../../../hooks/useThrottledPress';
import { radii, sizes, spacing, type Theme, useTheme } from '../../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { resolveTextColor, type TextColor, Typography } from '../Typography';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'destructive';

export interface CapsuleButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const TEXT_COLOR_BY_VARIANT: Record<ButtonVariant, TextColor> = {
  filled: 'onAccent',
  outlined: 'text',
  text: 'accent',
  destructive: 'fail',
};

function getVariantStyle(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): ViewStyle {
  switch (variant) {
    case 'filled':
      return { backgroundColor: tones.accent.fill };
    case 'outlined':
      return {
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderWidth: 1,
      };
    default:
      return { paddingHorizontal: spacing.sm };
  }
}

export function CapsuleButton({
  label,
  icon,
  variant = 'filled',
  disabled = false,
  isBusy = false,
  onPress,
  style,
}: CapsuleButtonProps): ReactElement {
  const theme = useTheme();
  const handlePress = useThrottledPress(onPress);
  const textColor = TEXT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      style={[styles.button, getVariantStyle(theme, variant), style]}
      disabled={disabled || isBusy}
      onPress={handlePress}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          size={sizes.iconMedium}
          color={resolveTextColor(theme, textColor)}
        />
      )}
      {!isBusy && icon !== undefined && <Icon name={icon} color={textColor} />}
      <Typography variant="button" color={textColor} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
