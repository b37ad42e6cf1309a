import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Switch } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DashboardCardId } from '../../../../store/settingsStore';
import { durationsMs, sizes, spacing, useTheme } from '../../../../theme';
import { GlyphButton } from '../../../common/GlyphButton';
import { Icon } from '../../../common/Icon';
import { Typography } from '../../../common/Typography';

interface CardOrderRowProps {
  cardId: DashboardCardId;
  isVisible: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(indexOffset: number): void;
  onVisibilityChange(isVisible: boolean): void;
}

export function CardOrderRow({
  cardId,
  isVisible,
  canMoveUp,
  canMoveDown,
  onMove,
  onVisibilityChange,
}: CardOrderRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const card = t(`cards.${cardId}`);
  const [rowHeight, setRowHeight] = useState<number>(sizes.touchTarget);
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    enabled: isVisible,
    // The delay leaves an ordinary vertical drag to the scroll view.
    activateAfterLongPress: durationsMs.medium,
    onUpdate: event => {
      'worklet';
      dragOffset.set(event.translationY);
    },
    onDeactivate: event => {
      'worklet';
      dragOffset.set(0);
      scheduleOnRN(onMove, Math.round(event.translationY / rowHeight));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <Animated.View
      testID={`card-order-${cardId}`}
      style={[styles.row, { backgroundColor: colors.card }, dragStyle]}
      onLayout={event => setRowHeight(event.nativeEvent.layout.height)}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.handle}>
          <Icon
            name={isVisible ? 'grip-vertical' : 'eye-slash'}
            size={sizes.iconSmall}
          />
          <Typography
            variant="bodyStrong"
            color={isVisible ? 'text' : 'secondaryText'}
            style={styles.label}
          >
            {card}
          </Typography>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <GlyphButton
          icon="arrow-up"
          label={t('moveUp', { card })}
          disabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <GlyphButton
          icon="arrow-down"
          label={t('moveDown', { card })}
          disabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
        <Switch
          accessibilityLabel={t('showCard', { card })}
          hitSlop={spacing.md}
          value={isVisible}
          onValueChange={onVisibilityChange}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  handle: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
