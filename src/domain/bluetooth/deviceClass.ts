import type { BluetoothDeviceFacts } from '../../probe/schemas/radios/bluetooth';
import { isKnown } from '../facts';

export type DeviceClass =
  'computer' | 'phone' | 'audio' | 'peripheral' | 'wearable' | 'other';

/** By `BluetoothClass.Device.Major.*`. */
const DEVICE_CLASSES: Partial<Record<number, DeviceClass>> = {
  0x0100: 'computer',
  0x0200: 'phone',
  0x0400: 'audio',
  0x0500: 'peripheral',
  0x0700: 'wearable',
};

export function getDeviceClass({
  majorClass,
}: BluetoothDeviceFacts): DeviceClass {
  if (!isKnown(majorClass)) return 'other';
  return DEVICE_CLASSES[majorClass.value] ?? 'other';
}
