import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { CapsuleButton, type CapsuleButtonProps } from '../CapsuleButton';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Typography } from '../Typography';

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: CapsuleButtonProps;
  children?: ReactNode;
}

/** An empty or failed state: what happened and what to do next. */
export function MessageCard({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} />
      <Typography variant="subheading" style={styles.text}>
        {title}
      </Typography>
      <Typography color="secondaryText" style={styles.text}>
        {message}
      </Typography>
      {action !== undefined && (
        <CapsuleButton style={styles.action} {...action} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xxl },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
