import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durationsMs, useTheme } from '../../../theme';
import { Typography } from '../Typography';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const GEOMETRY_BY_VARIANT = {
  tile: { diameter: 56, strokeWidth: 6 },
  hero: { diameter: 84, strokeWidth: 8 },
};

interface RingGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  text: string;
  spokenValue: string;
  variant?: 'tile' | 'hero';
}

export function RingGauge({
  fraction,
  text,
  spokenValue,
  variant = 'tile',
}: RingGaugeProps): ReactElement {
  const { colors, tones } = useTheme();
  const isHero = variant === 'hero';
  const { diameter, strokeWidth } = GEOMETRY_BY_VARIANT[variant];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: durationsMs.long }));
  }, [animatedFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={spokenValue}
      style={[styles.gauge, { width: diameter, height: diameter }]}
    >
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle
            {...circleProps}
            stroke={isHero ? colors.heroTrack : colors.border}
          />
          <AnimatedCircle
            {...circleProps}
            stroke={isHero ? colors.onHero : tones.accent.fill}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Typography
        variant={isHero ? 'title' : 'captionStrong'}
        color={isHero ? 'onHero' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
