import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../../theme';
import { ListCell } from './ListCell';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenLayoutProps extends Omit<TitleBarProps, 'onBack'> {
  /** Stays above the scrolling content: a search field and filters. */
  pinned?: ReactNode;
  /** Stays below the scrolling content: the screen's main action. */
  footer?: ReactNode;
  /** Pass `false` when `children` is a FlashList that uses `LIST_PROPS`. */
  isScrollable?: boolean;
  children: ReactNode;
}

const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xxl,
};

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} as const;

/** The props of a FlashList whose rows are filtered, sorted or inserted. */
export const LIST_PROPS = {
  ...KEYBOARD_PROPS,
  CellRendererComponent: ListCell,
  contentContainerStyle: listContentStyle,
  // By default FlashList follows the first visible row, which scrolls the header
  // and any row inserted above it out of view.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** The frame of every screen: insets, title bar, width limit and scrolling. */
export function ScreenLayout({
  pinned,
  footer,
  isScrollable = true,
  children,
  ...titleBarProps
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const isTab = navigation.getState()?.type === 'tab';
  const hasBackButton = !isTab && navigation.canGoBack();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // On a tab, the tab bar covers the bottom inset.
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View
      style={[
        styles.screen,
        insetStyle,
        { backgroundColor: colors.background },
      ]}
    >
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <TitleBar
          {...titleBarProps}
          onBack={hasBackButton ? navigation.goBack : undefined}
        />
        {pinned !== undefined && <View style={styles.pinned}>{pinned}</View>}
        {isScrollable ? (
          <ScrollView
            {...KEYBOARD_PROPS}
            ref={scrollViewRef}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth },
  pinned: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { ...listContentStyle, gap: spacing.md },
});
