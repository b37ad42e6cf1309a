import type { RawSensorReading } from '../../../probe/schemas/hardware/sensors';
import { isDetector, type Sensor } from './sensor';

/** Indexed by `SensorManager.SENSOR_STATUS_*`. */
const ACCURACIES = ['unreliable', 'low', 'medium', 'high'] as const;

/** Android pads a vendor sensor's event to 16 values. */
const MAX_VENDOR_AXIS_COUNT = 16;

interface TracePoint {
  timeMs: number;
  /** One value per axis. */
  values: readonly (number | null)[];
}

/** The recent readings of one sensor, at most one point per frame. */
export interface SensorTrace {
  endTimeMs: number;
  points: readonly TracePoint[];
  readingCount: number;
  accuracy: (typeof ACCURACIES)[number] | null;
}

interface TraceTiming {
  frameIntervalMs: number;
  windowMs: number;
}

const CONTINUOUS_TIMING = { frameIntervalMs: 66, windowMs: 10_000 };
const SPORADIC_TIMING = { frameIntervalMs: 200, windowMs: 30_000 };

export const EMPTY_TRACE: SensorTrace = {
  endTimeMs: 0,
  points: [],
  readingCount: 0,
  accuracy: null,
};

export function getTraceTiming({ reportingMode }: Sensor): TraceTiming {
  return reportingMode === 'continuous' ? CONTINUOUS_TIMING : SPORADIC_TIMING;
}

export function getLatestValues({
  points,
}: SensorTrace): TracePoint['values'] | null {
  return points[points.length - 1]?.values ?? null;
}

function findFrameValues(
  sensor: Sensor,
  trace: SensorTrace,
  readings: readonly RawSensorReading[],
): TracePoint['values'] | null {
  if (isDetector(sensor)) return [trace.readingCount + readings.length];
  const lastReading = readings[readings.length - 1];
  if (lastReading !== undefined) {
    const axisCount = sensor.axes?.length ?? MAX_VENDOR_AXIS_COUNT;
    return lastReading.values.slice(0, axisCount);
  }
  // Only for an on-change sensor does silence mean that the value still holds.
  return sensor.reportingMode === 'onChange' ? getLatestValues(trace) : null;
}

/** Adds the frame that ends at `timeMs` and drops points outside the window. */
export function appendFrame(
  sensor: Sensor,
  trace: SensorTrace,
  readings: readonly RawSensorReading[],
  timeMs: number,
): SensorTrace {
  const startTimeMs = timeMs - getTraceTiming(sensor).windowMs;
  // The upper bound discards points that predate a backward clock change.
  const points = trace.points.filter(
    point => point.timeMs >= startTimeMs && point.timeMs < timeMs,
  );
  const values = findFrameValues(sensor, trace, readings);
  if (values !== null) points.push({ timeMs, values });
  const accuracy = readings[readings.length - 1]?.accuracy ?? null;
  return {
    endTimeMs: timeMs,
    points,
    readingCount: trace.readingCount + readings.length,
    accuracy:
      accuracy === null ? trace.accuracy : (ACCURACIES[accuracy] ?? null),
  };
}
