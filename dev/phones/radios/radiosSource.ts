import type { RadiosSource } from '../../../src/probe/radios/RadiosSource';
import { respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { createBleScanSource } from './bleScanSource';
import { createBluetoothFacts } from './bluetoothFacts';
import { createTelephonyFacts } from './telephonyFacts';
import { createWifiFacts } from './wifiFacts';

export function createRadiosSource(phone: SimulatedPhone): RadiosSource {
  return {
    readWifi: () => respondWithValue(createWifiFacts(phone)),
    readTelephony: () => respondWithValue(createTelephonyFacts(phone)),
    readBluetooth: () => respondWithValue(createBluetoothFacts(phone)),
    ...createBleScanSource(phone),
  };
}
