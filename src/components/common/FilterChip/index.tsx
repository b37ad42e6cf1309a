import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface FilterChipProps {
  label: string;
  count?: number;
  /** `radio` for one choice among several, `checkbox` for an independent one. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function FilterChip({
  label,
  count,
  role = 'radio',
  isSelected,
  onPress,
}: FilterChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatter();
  const colorStyle = isSelected
    ? { backgroundColor: tones.accent.fill, borderColor: tones.accent.fill }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, colorStyle]}>
        <Typography
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : 'text'}
        >
          {count === undefined ? label : `${label} ${formatNumber(count)}`}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: sizes.chipHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
