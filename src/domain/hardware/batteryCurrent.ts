import type { Fact } from '../facts';
import type { BatteryStatus } from './battery';
import { getValueInRange } from './factValues';

/** Android specifies µA, but Samsung, OnePlus and others report mA. */
export type CurrentUnit = 'microampere' | 'milliampere';

export interface BatteryCurrent {
  /** Positive into the battery. */
  currentMa: number;
  /** True until a reading has shown which unit this phone uses. */
  isUnitAssumed: boolean;
}

/** 30 A in µA. The bound also excludes the `Integer.MIN_VALUE` sentinel. */
const MAX_RAW_CURRENT = 30_000_000;
/** No phone charges at 30 A. */
const MAX_MILLIAMPERE_READING = 30_000;
/** No phone with its screen on draws under 10 mA. */
const MIN_MICROAMPERE_READING = 10_000;

function getRawCurrent(currentNow: Fact<number>): number | null {
  return getValueInRange(currentNow, -MAX_RAW_CURRENT, MAX_RAW_CURRENT);
}

/** Returns the unit that this reading or an earlier one (`knownUnit`) shows. */
export function detectCurrentUnit(
  currentNow: Fact<number>,
  status: BatteryStatus | null,
  knownUnit: CurrentUnit | null,
): CurrentUnit | null {
  const magnitude = Math.abs(getRawCurrent(currentNow) ?? 0);
  if (magnitude > MAX_MILLIAMPERE_READING) return 'microampere';
  const isMilliampereDischarge =
    status === 'discharging' &&
    magnitude > 0 &&
    magnitude < MIN_MICROAMPERE_READING;
  return knownUnit ?? (isMilliampereDischarge ? 'milliampere' : null);
}

function assumeCurrentUnit(
  rawCurrent: number,
  status: BatteryStatus | null,
): CurrentUnit | null {
  if (Math.abs(rawCurrent) >= MIN_MICROAMPERE_READING) return 'microampere';
  // A resting battery passes a few thousand µA, which would read as amperes,
  // and a gauge that is not implemented reports 0.
  return status === 'charging' && rawCurrent !== 0 ? 'milliampere' : null;
}

// Some vendors invert the sign, so the status decides where it can.
function applyDirection(current: number, status: BatteryStatus | null): number {
  if (status === 'charging') return Math.abs(current);
  if (status === 'discharging') return -Math.abs(current);
  return current;
}

export function normalizeCurrent(
  currentNow: Fact<number>,
  status: BatteryStatus | null,
  knownUnit: CurrentUnit | null,
): BatteryCurrent | null {
  const rawCurrent = getRawCurrent(currentNow);
  if (rawCurrent === null) return null;
  const unit = knownUnit ?? assumeCurrentUnit(rawCurrent, status);
  if (unit === null) return null;
  const currentMa = unit === 'microampere' ? rawCurrent / 1000 : rawCurrent;
  return {
    currentMa: applyDirection(currentMa, status),
    isUnitAssumed: knownUnit === null,
  };
}
