import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';

/** A skeleton: one block for each card of the awaited content. */
export function LoadingBlocks({
  heights,
}: {
  heights: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.unknown.tint;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.stack}
      testID="loading"
    >
      {heights.map((height, blockIndex) => (
        <View
          key={blockIndex}
          style={[styles.block, { height, backgroundColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: { borderRadius: radii.card },
});
