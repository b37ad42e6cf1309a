import { createSimulatedPhone } from '../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../dev/phones/simulatedSource';
import {
  createDeviceProbe,
  type DeviceProbe,
} from '../../src/probe/DeviceProbe';

/**
 * A `DeviceProbe` that answers with the snapshots of `phone`. `overrides`
 * replaces methods, for example `scanNetwork` with scripted events.
 */
export function createFakeDeviceProbe(
  overrides: Partial<DeviceProbe> = {},
  phone = createSimulatedPhone('stock'),
): DeviceProbe {
  return { ...createDeviceProbe(createSimulatedSource(phone)), ...overrides };
}
