import { type ReactElement, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, spacing, type Tone, useTheme } from '../../../theme';
import { Touchable } from '../Touchable';

interface HeroCardProps {
  tone?: Tone;
  /** Text inside uses the `onHero` color. */
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The one gradient card of a screen, holding its most important figure. */
export function HeroCard({
  tone = 'accent',
  children,
  onPress,
  style,
  testID,
}: HeroCardProps): ReactElement {
  const [startColor, endColor] = useTheme().tones[tone].gradient;
  const gradientId = useId();
  const Container = onPress === undefined ? View : Touchable;
  return (
    <Container
      style={[styles.card, { backgroundColor: endColor }, style]}
      onPress={onPress}
      testID={testID}
    >
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.hero,
    padding: spacing.xl,
    gap: spacing.sm,
    overflow: 'hidden',
  },
});
