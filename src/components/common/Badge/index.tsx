import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, useTheme } from '../../../theme';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

interface BadgeProps {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'unknown',
  icon,
}: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor =
    tone === 'onHero' ? colors.heroInset : tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon !== undefined && (
        <Icon name={icon} size={sizes.iconSmall} color={tone} />
      )}
      <Typography variant="badge" color={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
  },
  label: { flexShrink: 1 },
});
