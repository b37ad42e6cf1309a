import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon } from '../Icon';
import { IsSwipingContext } from '../Touchable';

const ACTION_WIDTH = 112;
const DELETE_THRESHOLD = 88;

interface SwipeToDeleteProps {
  /** Keeps FlashList from recycling an open row into another item. */
  itemId: string;
  onDelete(): void;
  children: ReactNode;
}

/** Calls `onDelete` after a left swipe. The row must also offer it without one. */
export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { tones } = useTheme();
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);
  return (
    <Swipeable
      key={itemId}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => onDelete()}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: tones.fail.tint }]}>
          <Icon name="trash" size={sizes.iconLarge} color="fail" />
        </View>
      )}
    >
      <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});
