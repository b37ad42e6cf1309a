import { isKnown } from '../../domain/facts';
import { type Battery, createBattery } from '../../domain/hardware/battery';
import {
  type CurrentUnit,
  detectCurrentUnit,
} from '../../domain/hardware/batteryCurrent';
import {
  type BatteryDetails,
  createBatteryDetails,
} from '../../domain/hardware/batteryDetails';
import type { FactReader } from '../factReader';
import {
  batteryBroadcastSchema,
  batteryPropertiesSchema,
} from '../schemas/hardware/battery';
import { readDeviceBasics } from '../system/systemFacts';

export interface BatteryProbe {
  /** Android's last battery broadcast. Cheap enough for each tick. */
  getBattery(): Promise<Battery>;
  /** Also queries the fuel gauge for current and charge. */
  getBatteryDetails(): Promise<BatteryDetails>;
}

export function createBatteryProbe(reader: FactReader): BatteryProbe {
  let currentUnit: CurrentUnit | null = null;

  async function getBattery(): Promise<Battery> {
    const broadcast = await reader.readFields({
      method: 'readBatteryBroadcast',
      schema: batteryBroadcastSchema,
    });
    const battery = createBattery(broadcast);
    if (battery.levelPct !== null || battery.isPresent === false) {
      return battery;
    }
    const { batteryLevel } = await readDeviceBasics(reader);
    if (!isKnown(batteryLevel)) return battery;
    return { ...battery, levelPct: Math.round(100 * batteryLevel.value) };
  }

  async function getBatteryDetails(): Promise<BatteryDetails> {
    const [battery, properties] = await Promise.all([
      getBattery(),
      reader.readFields({
        method: 'readBatteryProperties',
        schema: batteryPropertiesSchema,
      }),
    ]);
    currentUnit = detectCurrentUnit(
      properties.currentNow,
      battery.status,
      currentUnit,
    );
    return createBatteryDetails(battery, properties, currentUnit);
  }

  return { getBattery, getBatteryDetails };
}
