import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../theme';

/**
 * A horizontal group that wraps when its children do not fit. Limit a growing
 * child with `maxWidth`, not `flexShrink`: Yoga gives a row's only flexible
 * child a basis of 0 if it can both grow and shrink, so the row never wraps.
 */
export function WrapRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
