import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, useTheme } from '../../../theme';
import { CapsuleButton, type CapsuleButtonProps } from '../CapsuleButton';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

interface NoticeProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: CapsuleButtonProps;
}

/** A tinted note shown beside content, with an optional action. */
export function Notice({
  icon = 'circle-info',
  tone = 'unknown',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} />
      </View>
      <View style={styles.body}>
        {title !== undefined && (
          <Typography variant="button">{title}</Typography>
        )}
        <Typography>{message}</Typography>
        {action !== undefined && (
          <CapsuleButton variant="outlined" style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  icon: { height: spacing.xl, justifyContent: 'center' },
  body: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
