import { z } from 'zod';
import { defineFact } from '../defineFact';

const deviceSchema = z.object({
  address: z.string().min(1),
  name: defineFact(z.string()),
  /** `BluetoothDevice.DEVICE_TYPE_*`. */
  type: defineFact(z.int()),
  /** `BluetoothClass.Device.Major.*`. */
  majorClass: defineFact(z.int()),
  serviceUuids: defineFact(z.array(z.string())),
});

/** Denied without `BLUETOOTH_CONNECT`, from API 31. */
const devicesFact = defineFact(z.array(deviceSchema));

export const bluetoothFactsSchema = z.object({
  hasAdapter: defineFact(z.boolean()),
  hasLowEnergy: defineFact(z.boolean()),
  isEnabled: defineFact(z.boolean()),
  /** Empty while Bluetooth is disabled. */
  bondedDevices: devicesFact,
  // The devices connected on each profile. An unsupported profile is absent.
  gattDevices: devicesFact,
  a2dpDevices: devicesFact,
  headsetDevices: devicesFact,
  hearingAidDevices: devicesFact,
  leAudioDevices: devicesFact,
});

export type BluetoothDeviceFacts = z.infer<typeof deviceSchema>;
export type BluetoothFacts = z.infer<typeof bluetoothFactsSchema>;
