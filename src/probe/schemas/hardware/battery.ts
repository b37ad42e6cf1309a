import { z } from 'zod';
import { booleanFact, integerFact, textFact } from './fields';

/** The extras of `ACTION_BATTERY_CHANGED`, in the vendor's units. */
export const batteryBroadcastSchema = z.object({
  isPresent: booleanFact,
  level: integerFact,
  scale: integerFact,
  status: integerFact,
  plugged: integerFact,
  health: integerFact,
  technology: textFact,
  voltage: integerFact,
  temperature: integerFact,
  cycleCount: integerFact,
});

/** `BatteryManager` properties, in the vendor's units and with its sentinels. */
export const batteryPropertiesSchema = z.object({
  currentNow: integerFact,
  chargeCounter: integerFact,
  chargeTimeRemainingMs: integerFact,
  isPowerSaveMode: booleanFact,
});

export type RawBatteryBroadcast = z.infer<typeof batteryBroadcastSchema>;
export type RawBatteryProperties = z.infer<typeof batteryPropertiesSchema>;
