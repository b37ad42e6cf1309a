import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '../../../hooks/useBackPress';
import { radii, textStyles } from '../../../theme';
import { CapsuleButton } from '../CapsuleButton';
import { GlyphButton } from '../GlyphButton';
import { Icon, type IconName } from '../Icon';
import { useOverlay } from '../OverlayHost';

export interface MenuAction {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  icon: IconName;
  label: string;
  /** Draws `label` beside the icon; otherwise it is only spoken. */
  showsLabel?: boolean;
  actions: readonly MenuAction[];
}

/** A button that opens a Paper menu. */
export function ActionMenu({
  icon,
  label,
  showsLabel = false,
  actions,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  useOverlay(isOpen);
  // Paper's listener does not consume Back, which would also close the screen.
  useBackPress(() => setIsOpen(false), isOpen);
  const anchorProps = { icon, label, onPress: () => setIsOpen(true) };
  const anchor = showsLabel ? (
    <CapsuleButton variant="outlined" {...anchorProps} />
  ) : (
    <GlyphButton {...anchorProps} />
  );
  // A hidden Paper menu runs its closing animation on mount, which dismisses it
  // if it is opened meanwhile.
  if (!isOpen) return anchor;
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      // Paper reserves `statusBarHeight` at the bottom of the window, and also
      // moves the menu down by it, which is wrong in an edge-to-edge window.
      statusBarHeight={insets.bottom}
      style={{ marginTop: -insets.bottom }}
      overlayAccessibilityLabel={t('closeMenu')}
      contentStyle={styles.menu}
      anchor={anchor}
    >
      {actions.map(action => (
        <Menu.Item
          key={action.label}
          title={action.label}
          titleStyle={textStyles.bodyStrong}
          containerStyle={styles.item}
          leadingIcon={() => <Icon name={action.icon} />}
          trailingIcon={
            action.isSelected
              ? () => <Icon name="check" color="accent" />
              : undefined
          }
          onPress={() => {
            setIsOpen(false);
            action.onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radii.large },
  item: { alignItems: 'center' },
});
