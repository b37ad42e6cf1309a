import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const MARK_SIZE = 64;

/** The launcher icon's sonar symbol, drawn for a `HeroCard`. */
export function SondaMark(): ReactElement {
  const { onHero } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="28 28 52 52">
        <Path
          d="M77 54A23 23 0 1 1 54 31M67 54A13 13 0 1 1 54 41M54 54L69 39"
          fill="none"
          stroke={onHero}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={54} cy={54} r={4.5} fill={onHero} />
        <Circle cx={70} cy={38} r={4.5} fill={onHero} />
      </Svg>
    </View>
  );
}
