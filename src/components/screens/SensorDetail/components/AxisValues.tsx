import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../../../hooks/useLocalization';
import { radii, spacing, useTheme } from '../../../../theme';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { formatAxisName, formatReading } from '../axisText';
import type { AxisSeries } from '../sensorDetailModel';

const MIN_TILE_WIDTH = 76;

interface AxisValuesProps {
  series: readonly AxisSeries[];
  unit: string | null;
}

/** The chart's legend, with the latest value of each axis. */
export function AxisValues({ series, unit }: AxisValuesProps): ReactElement {
  const localization = useLocalization();
  const { colors, seriesColors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // A basis that ignores the text keeps the tiles still while the digits change.
  const tileStyle = {
    flexBasis: MIN_TILE_WIDTH * fontScale,
    backgroundColor: colors.muted,
  };

  return (
    <WrapRow style={styles.tiles} testID="sensor-values">
      {series.map((axisSeries, axisIndex) => (
        <View key={axisIndex} accessible style={[styles.tile, tileStyle]}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: seriesColors[axisIndex] ?? colors.outline },
            ]}
          />
          <Typography variant="caption" color="secondaryText">
            {formatAxisName(axisSeries, axisIndex, localization)}
          </Typography>
          <Typography variant={series.length === 1 ? 'title' : 'subheading'}>
            {formatReading(axisSeries.latestValue, null, localization)}
          </Typography>
          {unit !== null && (
            <Typography variant="caption" color="secondaryText">
              {unit}
            </Typography>
          )}
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', marginTop: spacing.xs },
  tile: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.medium },
  swatch: {
    width: spacing.xl,
    height: spacing.xs,
    marginVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
