import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import type { IconName } from '../../../common/Icon';
import { IconTile } from '../../../common/IconTile';
import { Typography } from '../../../common/Typography';

interface ChangeCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
  testID: string;
}

export function ChangeCard({
  icon,
  title,
  children,
  testID,
}: ChangeCardProps): ReactElement {
  return (
    <Card testID={testID}>
      <View style={styles.header}>
        <IconTile name={icon} />
        <Typography role="heading" variant="subheading" style={styles.title}>
          {title}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
