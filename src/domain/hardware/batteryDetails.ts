import type { RawBatteryProperties } from '../../probe/schemas/hardware/battery';
import { type Fact, getValueOrNull } from '../facts';
import type { Battery } from './battery';
import {
  type BatteryCurrent,
  type CurrentUnit,
  normalizeCurrent,
} from './batteryCurrent';
import { getValueInRange } from './factValues';

export interface BatteryDetails extends Battery {
  current: BatteryCurrent | null;
  /** Positive into the battery. */
  powerW: number | null;
  remainingChargeMah: number | null;
  /** The remaining charge, extrapolated to a level of 100%. */
  estimatedCapacityMah: number | null;
  chargeTimeRemainingMs: number | null;
  isPowerSaveMode: boolean | null;
}

const MIN_CAPACITY_MAH = 500;
const MAX_CAPACITY_MAH = 40_000;
/** Android specifies µAh, but some vendors report mAh. */
const CHARGE_DIVISORS = [1000, 1];
/** Below this level, its rounding to 1% distorts the estimate by over 2.5%. */
const MIN_ESTIMATE_LEVEL_PCT = 20;
const CAPACITY_STEP_MAH = 50;
const MAX_CHARGE_TIME_MS = 48 * 60 * 60 * 1000;

/** Selects the unit in which the counter implies a plausible capacity. */
function normalizeCharge(
  chargeCounter: Fact<number>,
  levelPct: number | null,
): number | null {
  const rawCharge = getValueOrNull(chargeCounter);
  if (rawCharge === null || levelPct === null) return null;
  const chargeMah = CHARGE_DIVISORS.map(divisor => rawCharge / divisor).find(
    candidateMah => {
      const capacityMah = (100 * candidateMah) / levelPct;
      return capacityMah >= MIN_CAPACITY_MAH && capacityMah <= MAX_CAPACITY_MAH;
    },
  );
  return chargeMah ?? null;
}

function estimateCapacity(
  chargeMah: number | null,
  levelPct: number | null,
): number | null {
  if (chargeMah === null || levelPct === null) return null;
  if (levelPct < MIN_ESTIMATE_LEVEL_PCT) return null;
  const capacityMah = (100 * chargeMah) / levelPct;
  return Math.round(capacityMah / CAPACITY_STEP_MAH) * CAPACITY_STEP_MAH;
}

export function createBatteryDetails(
  battery: Battery,
  properties: RawBatteryProperties,
  currentUnit: CurrentUnit | null,
): BatteryDetails {
  const { status, levelPct, voltageV } = battery;
  const current = normalizeCurrent(properties.currentNow, status, currentUnit);
  const chargeMah = normalizeCharge(properties.chargeCounter, levelPct);
  return {
    ...battery,
    current,
    powerW:
      current === null || voltageV === null
        ? null
        : (current.currentMa / 1000) * voltageV,
    remainingChargeMah: chargeMah,
    estimatedCapacityMah: estimateCapacity(chargeMah, levelPct),
    chargeTimeRemainingMs: getValueInRange(
      properties.chargeTimeRemainingMs,
      1,
      MAX_CHARGE_TIME_MS,
    ),
    isPowerSaveMode: getValueOrNull(properties.isPowerSaveMode),
  };
}
