import type { RawBatteryBroadcast } from '../../probe/schemas/hardware/battery';
import { getValueOrNull } from '../facts';
import { decodeConstant, getValueInRange, getVendorText } from './factValues';

export type BatteryStatus = 'charging' | 'discharging' | 'notCharging' | 'full';
type PowerSource = 'battery' | 'ac' | 'usb' | 'wireless' | 'dock';
type BatteryHealth =
  'good' | 'overheat' | 'dead' | 'overVoltage' | 'failure' | 'cold';

export interface Battery {
  isPresent: boolean | null;
  levelPct: number | null;
  status: BatteryStatus | null;
  powerSource: PowerSource | null;
  health: BatteryHealth | null;
  technology: string | null;
  tempC: number | null;
  voltageV: number | null;
  cycleCount: number | null;
}

const STATUSES: Record<number, BatteryStatus> = {
  2: 'charging',
  3: 'discharging',
  4: 'notCharging',
  5: 'full',
};
const POWER_SOURCES: Record<number, PowerSource> = {
  0: 'battery',
  1: 'ac',
  2: 'usb',
  4: 'wireless',
  8: 'dock',
};
const HEALTH_STATES: Record<number, BatteryHealth> = {
  2: 'good',
  3: 'overheat',
  4: 'dead',
  5: 'overVoltage',
  6: 'failure',
  7: 'cold',
};

const MAX_CYCLE_COUNT = 20_000;
const MIN_TEMPERATURE_DECI_C = -400;
const MAX_TEMPERATURE_DECI_C = 1000;
const MIN_VOLTAGE_V = 2;
const MAX_VOLTAGE_V = 20;
/** Android specifies mV, but some vendors report V or µV. */
const VOLTAGE_DIVISORS = [1e3, 1, 1e6];

function calculateLevelPct(broadcast: RawBatteryBroadcast): number | null {
  const scale = getValueInRange(broadcast.scale, 1, Infinity);
  if (scale === null) return null;
  const level = getValueInRange(broadcast.level, 0, scale);
  return level === null ? null : Math.round((100 * level) / scale);
}

function normalizeVoltage(rawVoltage: number | null): number | null {
  if (rawVoltage === null) return null;
  const voltageV = VOLTAGE_DIVISORS.map(divisor => rawVoltage / divisor).find(
    candidateV => candidateV >= MIN_VOLTAGE_V && candidateV <= MAX_VOLTAGE_V,
  );
  return voltageV ?? null;
}

export function createBattery(broadcast: RawBatteryBroadcast): Battery {
  const isPresent = getValueOrNull(broadcast.isPresent);
  const powerSource = decodeConstant(broadcast.plugged, POWER_SOURCES);
  // Without a battery, the other extras hold placeholders.
  if (isPresent === false) {
    return {
      isPresent,
      powerSource,
      levelPct: null,
      status: null,
      health: null,
      technology: null,
      tempC: null,
      voltageV: null,
      cycleCount: null,
    };
  }
  const temperatureDeciC = getValueInRange(
    broadcast.temperature,
    MIN_TEMPERATURE_DECI_C,
    MAX_TEMPERATURE_DECI_C,
  );
  return {
    isPresent,
    powerSource,
    levelPct: calculateLevelPct(broadcast),
    status: decodeConstant(broadcast.status, STATUSES),
    health: decodeConstant(broadcast.health, HEALTH_STATES),
    technology: getVendorText(broadcast.technology),
    tempC: temperatureDeciC === null ? null : temperatureDeciC / 10,
    voltageV: normalizeVoltage(getValueOrNull(broadcast.voltage)),
    // Phones that do not count cycles report 0.
    cycleCount: getValueInRange(broadcast.cycleCount, 1, MAX_CYCLE_COUNT),
  };
}
