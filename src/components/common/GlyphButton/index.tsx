import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useThrottledPress } from '../../../hooks/useThrottledPress';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface GlyphButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function GlyphButton({
  icon,
  label,
  disabled,
  onPress,
}: GlyphButtonProps): ReactElement {
  const handlePress = useThrottledPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={styles.button}
      onPress={handlePress}
    >
      <Icon name={icon} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
