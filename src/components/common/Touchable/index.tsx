import { createContext, type ReactElement, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../../theme';

/** `true` inside a row that is being swiped, whose release is not a press. */
export const IsSwipingContext = createContext(false);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the minimum touch target and pressed feedback. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isSwiping = useContext(IsSwipingContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={isSwiping ? undefined : onPress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
