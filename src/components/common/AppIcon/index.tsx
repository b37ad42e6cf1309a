import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAppIconUri } from '../../../hooks/useAppIconUri';
import { radii, sizes, useTheme } from '../../../theme';
import { Icon } from '../Icon';

interface AppIconProps {
  packageName: string;
  size?: number;
}

/** An installed app's icon, read when first shown. A glyph stands in for it. */
export function AppIcon({
  packageName,
  size = sizes.iconTile,
}: AppIconProps): ReactElement {
  const { colors } = useTheme();
  const iconUri = useAppIconUri(packageName);
  const sizeStyle = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        sizeStyle,
        !iconUri && { backgroundColor: colors.muted },
      ]}
    >
      {iconUri ? (
        <Image source={{ uri: iconUri }} style={sizeStyle} fadeDuration={0} />
      ) : (
        <Icon name="cube" size={sizes.iconLarge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
});
