import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { Typography } from '../components/common/Typography';
import { radii, sizes, spacing, useTheme } from '../theme';
import type { TabName } from './screenLoaders';

const ICON_BY_TAB: Record<TabName, IconName> = {
  Dashboard: 'gauge-high',
  Device: 'microchip',
  Apps: 'table-cells-large',
  Security: 'shield-halved',
  Settings: 'gear',
};

/** Unlike the default bar, each tab is as wide as its translated label needs. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, routeIndex) => {
          const name = route.name as TabName;
          const isSelected = routeIndex === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              testID={`tab-${name}`}
              style={styles.tab}
              onPress={() => {
                // `useScrollToTop` listens for this event.
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
            >
              <View
                style={[
                  styles.capsule,
                  isSelected && { backgroundColor: tones.accent.tint },
                ]}
              >
                <Icon name={ICON_BY_TAB[name]} color={color} />
              </View>
              <Typography
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBarHeight,
    paddingHorizontal: spacing.sm,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // The negative margin lets five 64 dp capsules fit a 320 dp screen.
  capsule: {
    width: 64,
    height: 32,
    marginHorizontal: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
    overflow: 'hidden',
  },
});
