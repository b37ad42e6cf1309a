import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../../hooks/useLocalization';
import { spacing, useTheme } from '../../../../theme';
import { LineChart } from '../../../common/LineChart';
import type { AxisRange } from '../../../common/LineChart/lineChartModel';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { formatAxisName, formatReading } from '../axisText';
import type { SensorChartModel } from '../sensorDetailModel';

const CHART_HEIGHT = 180;

interface SensorChartProps {
  model: SensorChartModel;
  unit: string | null;
}

/** The values of `LineChart`'s three grid lines, from the top. */
function listGridValues(valueRange: AxisRange | null): number[] {
  if (valueRange === null) return [];
  const [minimum, maximum] = valueRange;
  return [maximum, (minimum + maximum) / 2, minimum];
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="caption" color="secondaryText">
      {text}
    </Typography>
  );
}

export function SensorChart({ model, unit }: SensorChartProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, seriesColors } = useTheme();
  const { series, timeRange, valueRange } = model;
  const [startTimeMs, endTimeMs] = timeRange;
  const windowSec = Math.round((endTimeMs - startTimeMs) / 1000);
  const spokenValues = series.map((axisSeries, axisIndex) => {
    const axisName = formatAxisName(axisSeries, axisIndex, localization);
    return `${axisName}: ${formatReading(axisSeries.latestValue, unit, localization)}`;
  });

  return (
    <View style={styles.chart}>
      {unit !== null && <AxisLabel text={unit} />}
      <View style={styles.columns}>
        <View style={styles.valueAxis} aria-hidden>
          {listGridValues(valueRange).map((gridValue, gridIndex) => (
            <AxisLabel
              key={gridIndex}
              text={formatReading(gridValue, null, localization)}
            />
          ))}
        </View>
        <View style={styles.plot}>
          <LineChart
            testID="sensor-chart"
            height={CHART_HEIGHT}
            series={series.map(({ points }, axisIndex) => ({
              points,
              color: seriesColors[axisIndex] ?? colors.outline,
            }))}
            xRange={timeRange}
            yRange={valueRange ?? [0, 1]}
            spokenValue={spokenValues.join('; ')}
          />
          <WrapRow style={styles.timeAxis}>
            <AxisLabel
              text={t('hardware:sensors.secondsAgo', { seconds: windowSec })}
            />
            <AxisLabel text={t('hardware:sensors.now')} />
          </WrapRow>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    height: CHART_HEIGHT + 2 * spacing.xs,
    minWidth: spacing.xxl,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  // The padding aligns the outer grid lines with the middle of their labels.
  plot: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  timeAxis: { justifyContent: 'space-between' },
});
