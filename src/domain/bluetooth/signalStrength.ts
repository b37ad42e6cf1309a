import { clampNumber } from '../clampNumber';

type SignalStrength = 'strong' | 'medium' | 'weak';

const MIN_VALID_RSSI_DBM = -126;
const MAX_VALID_RSSI_DBM = 20;
const GAUGE_MIN_DBM = -100;
const GAUGE_MAX_DBM = -40;
const STRONG_MIN_DBM = -60;
const MEDIUM_MIN_DBM = -78;
const SMOOTHING_FACTOR = 0.5;

/** Adds `rssiDbm` to an exponential moving average, unless it is a sentinel. */
export function smoothSignal(
  averageDbm: number | null,
  rssiDbm: number,
): number | null {
  if (rssiDbm < MIN_VALID_RSSI_DBM || rssiDbm > MAX_VALID_RSSI_DBM) {
    return averageDbm;
  }
  if (averageDbm === null) return rssiDbm;
  return averageDbm + SMOOTHING_FACTOR * (rssiDbm - averageDbm);
}

/** Maps `signalDbm` to a gauge value from 0 to 1. */
export function getSignalFraction(signalDbm: number): number {
  const fraction =
    (signalDbm - GAUGE_MIN_DBM) / (GAUGE_MAX_DBM - GAUGE_MIN_DBM);
  return clampNumber(fraction, 0, 1);
}

export function classifySignal(signalDbm: number): SignalStrength {
  if (signalDbm >= STRONG_MIN_DBM) return 'strong';
  return signalDbm >= MEDIUM_MIN_DBM ? 'medium' : 'weak';
}
