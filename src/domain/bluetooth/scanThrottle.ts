import { clampNumber } from '../clampNumber';

// Android silently ignores an app's sixth BLE scan within 30 s. The extra second
// covers the delay between Sonda's timestamp and Android's.
const THROTTLE_WINDOW_MS = 31_000;
const MAX_STARTS_PER_WINDOW = 5;

export function appendScanStart(
  startTimes: readonly number[],
  now: number,
): number[] {
  return [...startTimes, now].slice(-MAX_STARTS_PER_WINDOW);
}

/** Returns how long the next scan must wait to stay within Android's limit. */
export function getScanDelayMs(
  startTimes: readonly number[],
  now: number,
): number {
  const oldestStartTime = startTimes[startTimes.length - MAX_STARTS_PER_WINDOW];
  if (oldestStartTime === undefined) return 0;
  const delayMs = oldestStartTime + THROTTLE_WINDOW_MS - now;
  // The upper bound applies if the system clock was set back.
  return clampNumber(delayMs, 0, THROTTLE_WINDOW_MS);
}
