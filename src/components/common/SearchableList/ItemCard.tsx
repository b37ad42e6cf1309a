import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledPress } from '../../../hooks/useThrottledPress';
import { spacing } from '../../../theme';
import { Card } from '../Card';
import { Typography } from '../Typography';

export const ITEM_SKELETON_HEIGHTS = [66, 66, 66, 66];

interface ItemCardProps {
  icon: ReactNode;
  title: string;
  /** Shown between the title and the description. */
  children?: ReactNode;
  description: string;
  onPress(): void;
  testID?: string;
}

/** A row of a `SearchableList`. */
export function ItemCard({
  icon,
  title,
  children,
  description,
  onPress,
  testID,
}: ItemCardProps): ReactElement {
  const handlePress = useThrottledPress(onPress);
  return (
    <Card style={styles.card} testID={testID} onPress={handlePress}>
      {icon}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        {children}
        {description !== '' && (
          <Typography variant="caption" color="secondaryText">
            {description}
          </Typography>
        )}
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
