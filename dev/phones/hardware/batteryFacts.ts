import type {
  RawBatteryBroadcast,
  RawBatteryProperties,
} from '../../../src/probe/schemas/hardware/battery';
import { createFact } from '../responses';
import type { HardwareState } from './hardwareState';

const STATUS = { charging: 2, discharging: 3 };
const PLUGGED = { none: 0, ac: 1 };
const HEALTH_GOOD = 2;
const CHARGER_CURRENT_MA = 3000;
const HOUR_MS = 3_600_000;

/** Positive into the battery. */
function calculateCurrentMa({ cpuLoadPct, isCharging }: HardwareState): number {
  const drawMa = 220 + 9 * cpuLoadPct + 25 * Math.sin(Date.now() / 900);
  return isCharging ? CHARGER_CURRENT_MA - drawMa : -drawMa;
}

export function createBatteryBroadcast({
  model: { battery },
  cpuLoadPct,
  isCharging,
}: HardwareState): RawBatteryBroadcast {
  const voltageV = 3.55 + 0.007 * battery.levelPct + (isCharging ? 0.16 : 0);
  return {
    isPresent: createFact(true),
    level: createFact(battery.levelPct),
    scale: createFact(100),
    status: createFact(isCharging ? STATUS.charging : STATUS.discharging),
    plugged: createFact(isCharging ? PLUGGED.ac : PLUGGED.none),
    health: createFact(HEALTH_GOOD),
    technology: createFact(battery.technology),
    voltage: createFact(Math.round(voltageV * battery.voltageScale)),
    temperature: createFact(254 + cpuLoadPct + (isCharging ? 30 : 0)),
    cycleCount: createFact(battery.cycleCount),
  };
}

export function createBatteryProperties(
  state: HardwareState,
): RawBatteryProperties {
  const { capacityMah, levelPct, currentScale } = state.model.battery;
  const chargeMah = (capacityMah * levelPct) / 100;
  // The current decreases to about half of the charger's.
  const chargeTimeMs =
    (2 * HOUR_MS * (capacityMah - chargeMah)) / CHARGER_CURRENT_MA;
  return {
    currentNow: createFact(
      Math.round(calculateCurrentMa(state) * currentScale),
    ),
    chargeCounter: createFact(Math.round(chargeMah * 1000)),
    chargeTimeRemainingMs: createFact(
      state.isCharging ? Math.round(chargeTimeMs) : -1,
    ),
    isPowerSaveMode: createFact(false),
  };
}
