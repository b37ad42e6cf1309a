import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../../domain/clampNumber';
import { radii, spacing, useTheme } from '../../../theme';

interface BarGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  spokenLabel: string;
  isOnHero?: boolean;
}

export function BarGauge({
  fraction,
  spokenLabel,
  isOnHero = false,
}: BarGaugeProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  const trackColor = isOnHero ? colors.heroTrack : colors.border;
  const fillColor = isOnHero ? colors.onHero : tones.accent.fill;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={spokenLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.full },
});
