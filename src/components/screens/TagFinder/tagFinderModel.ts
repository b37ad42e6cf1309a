import type { TagScan } from '../../../domain/bluetooth/tagScan';
import type { ChartPoint } from '../../common/LineChart/lineChartModel';

// Tags advertise about every 2 s, and the phone misses some advertisements.
const SIGNAL_TIMEOUT_MS = 8000;
const TREND_POINT_COUNT = 10;
const TREND_THRESHOLD_DB = 5;

export const CHART_WINDOW_MS = 30_000;

type SignalTrend = 'rising' | 'falling' | 'steady' | 'unknown';

/** Returns `null` unless the scan is running and received the device recently. */
export function getLiveSignalDbm({
  status,
  elapsedMs,
  detections: [detection],
}: TagScan): number | null {
  if (status !== 'scanning' || detection === undefined) return null;
  const isRecent = elapsedMs - detection.lastReceivedMs < SIGNAL_TIMEOUT_MS;
  return isRecent ? detection.signalDbm : null;
}

/** Appends the live signal. A restarted scan drops the previous scan's points. */
export function appendSignalPoint(
  points: readonly ChartPoint[],
  scan: TagScan,
): readonly ChartPoint[] {
  if (scan.status !== 'scanning') return points;
  const startMs = scan.elapsedMs - CHART_WINDOW_MS;
  return [
    ...points.filter(point => point.x >= startMs && point.x < scan.elapsedMs),
    { x: scan.elapsedMs, y: getLiveSignalDbm(scan) },
  ];
}

export function getSignalTrend(points: readonly ChartPoint[]): SignalTrend {
  const recentDbm = points
    .slice(-TREND_POINT_COUNT)
    .flatMap(point => point.y ?? []);
  const firstDbm = recentDbm[0];
  const lastDbm = recentDbm[recentDbm.length - 1];
  if (firstDbm === undefined || lastDbm === undefined) return 'unknown';
  if (Math.abs(lastDbm - firstDbm) < TREND_THRESHOLD_DB) return 'steady';
  return lastDbm > firstDbm ? 'rising' : 'falling';
}
