import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledPress } from '../../../../hooks/useThrottledPress';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { Typography } from '../../../common/Typography';

export const ROW_SKELETON_HEIGHTS = [66, 66, 66, 66];

interface ChoiceRowProps {
  icon: ReactNode;
  title: string;
  description: string;
  onPress(): void;
}

export function ChoiceRow({
  icon,
  title,
  description,
  onPress,
}: ChoiceRowProps): ReactElement {
  const handlePress = useThrottledPress(onPress);
  return (
    <Card style={styles.card} testID="run-choice" onPress={handlePress}>
      {icon}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" color="secondaryText">
          {description}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
