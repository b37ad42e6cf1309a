import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import { Typography } from '../Typography';

interface SectionLabelProps {
  label: string;
  /** Adds the dot that marks live values. */
  isLive?: boolean;
}

export function SectionLabel({
  label,
  isLive = false,
}: SectionLabelProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme().tones;
  return (
    <View style={styles.row}>
      {isLive && (
        <View
          role="img"
          aria-label={t('live')}
          style={[styles.dotOutline, { backgroundColor: accent.tint }]}
        >
          <View style={[styles.dot, { backgroundColor: accent.fill }]} />
        </View>
      )}
      <Typography variant="label" color="secondaryText" style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  dotOutline: { padding: spacing.xs, borderRadius: radii.full },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
