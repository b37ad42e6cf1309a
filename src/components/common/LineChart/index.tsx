import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import {
  type ChartPoint,
  createAreaPath,
  createLinePath,
  projectSegments,
  type AxisRange,
} from './lineChartModel';

const MARKER_RADIUS = 4;
const AREA_OPACITY = 0.16;

interface ChartSeries {
  color: string;
  points: readonly ChartPoint[];
}

interface LineChartProps {
  series: readonly ChartSeries[];
  xRange: AxisRange;
  yRange: AxisRange;
  height: number;
  spokenValue: string;
  showsMarkers?: boolean;
  testID?: string;
}

/** Lines over a dashed grid. A single series also gets a filled area. */
export function LineChart({
  series,
  xRange,
  yRange,
  height,
  spokenValue,
  showsMarkers = false,
  testID,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const frame = { width, height, inset: MARKER_RADIUS, xRange, yRange };
  const baselineY = height - MARKER_RADIUS;

  return (
    <View
      accessible
      role="img"
      aria-label={spokenValue}
      testID={testID}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {[MARKER_RADIUS, height / 2, baselineY].map(gridY => (
          <Line
            key={gridY}
            x1={0}
            x2={width}
            y1={gridY}
            y2={gridY}
            stroke={colors.border}
            strokeDasharray="4 4"
          />
        ))}
        {width > 0 &&
          series.map(({ color, points }, seriesIndex) => {
            const segments = projectSegments(points, frame);
            return (
              <G key={seriesIndex}>
                {series.length === 1 && (
                  <Path
                    d={createAreaPath(segments, baselineY)}
                    fill={color}
                    fillOpacity={AREA_OPACITY}
                  />
                )}
                <Path
                  d={createLinePath(segments)}
                  fill="none"
                  stroke={color}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {showsMarkers &&
                  segments
                    .flat()
                    .map(({ x, y }, pointIndex) => (
                      <Circle
                        key={pointIndex}
                        cx={x}
                        cy={y}
                        r={MARKER_RADIUS}
                        fill={color}
                      />
                    ))}
              </G>
            );
          })}
      </Svg>
    </View>
  );
}
