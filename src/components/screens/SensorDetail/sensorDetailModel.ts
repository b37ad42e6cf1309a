import {
  isDetector,
  type Sensor,
} from '../../../domain/hardware/sensors/sensor';
import {
  getLatestValues,
  getTraceTiming,
  type SensorTrace,
} from '../../../domain/hardware/sensors/sensorTrace';
import type { SensorAxis } from '../../../domain/hardware/sensors/sensorTypes';
import type {
  ChartPoint,
  AxisRange,
} from '../../common/LineChart/lineChartModel';

export interface AxisSeries {
  /** Null for a vendor sensor, whose values are only numbered. */
  axis: SensorAxis | null;
  latestValue: number | null;
  points: ChartPoint[];
}

export interface SensorChartModel {
  series: AxisSeries[];
  timeRange: AxisRange;
  /** Null until there is a reading. */
  valueRange: AxisRange | null;
}

type SensorNote = 'detector' | 'onChange' | 'vendor' | 'stepCounter';

const MIN_AXIS_STEP = 0.02;
/** An even step keeps the middle label of a count a whole number. */
const MIN_COUNT_STEP = 2;

/** Omits the trailing zeros with which Android pads a vendor sensor's values. */
function countVendorAxes({ points }: SensorTrace): number {
  let axisCount = 1;
  for (const { values } of points) {
    values.forEach((value, axisIndex) => {
      if (value) axisCount = Math.max(axisCount, axisIndex + 1);
    });
  }
  return axisCount;
}

function listAxes(
  sensor: Sensor,
  trace: SensorTrace,
): readonly (SensorAxis | null)[] {
  if (isDetector(sensor)) return ['events'];
  return sensor.axes ?? new Array<null>(countVendorAxes(trace)).fill(null);
}

/** Rounds the extremes outwards, so that the axis does not move on each frame. */
function calculateValueRange(series: readonly AxisSeries[]): AxisRange | null {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const { points } of series) {
    for (const { y } of points) {
      if (y === null) continue;
      minimum = Math.min(minimum, y);
      maximum = Math.max(maximum, y);
    }
  }
  if (minimum > maximum) return null;

  const isCount = series.some(
    ({ axis }) => axis === 'events' || axis === 'steps',
  );
  const step = Math.max(
    10 ** Math.floor(Math.log10((maximum - minimum) / 2)),
    isCount ? MIN_COUNT_STEP : MIN_AXIS_STEP,
  );
  return [
    Math.floor(minimum / step) * step,
    (Math.floor(maximum / step) + 1) * step,
  ];
}

export function createChartModel(
  sensor: Sensor,
  trace: SensorTrace,
): SensorChartModel {
  const latestValues = getLatestValues(trace);
  const series = listAxes(sensor, trace).map((axis, axisIndex) => ({
    axis,
    latestValue: latestValues?.[axisIndex] ?? null,
    points: trace.points.map(({ timeMs, values }) => ({
      x: timeMs,
      y: values[axisIndex] ?? null,
    })),
  }));
  const { windowMs } = getTraceTiming(sensor);
  return {
    series,
    timeRange: [trace.endTimeMs - windowMs, trace.endTimeMs],
    valueRange: calculateValueRange(series),
  };
}

/** Lists what the user must know to interpret the readings of `sensor`. */
export function listSensorNotes(sensor: Sensor): SensorNote[] {
  if (isDetector(sensor)) return ['detector'];
  const notes: SensorNote[] = [];
  if (sensor.kind === 'stepCounter') notes.push('stepCounter');
  if (sensor.reportingMode === 'onChange') notes.push('onChange');
  if (sensor.reportingMode === 'specialTrigger') notes.push('detector');
  if (sensor.kind === null) notes.push('vendor');
  return notes;
}
