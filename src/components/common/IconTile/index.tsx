import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type Tone, useTheme } from '../../../theme';
import { Icon, type IconName } from '../Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone }: IconTileProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === undefined ? colors.muted : tones[tone].tint;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
