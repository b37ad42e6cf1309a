import { toBase64 } from '@exodus/bytes/base64.js';
import type { PhoneProfile } from '../../dev/phones/profiles';
import type { RadiosState } from '../../dev/phones/radios/radiosState';
import { createSimulatedPhone } from '../../dev/phones/simulatedPhone';
import { setPermissionState } from '../../dev/phones/system/systemState';
import type { BleScanResult } from '../../src/probe/schemas/radios/bleScan';
import { BLE_SCAN_PERMISSIONS } from '../../src/services/permissionSets';

const RADIO_PERMISSIONS = [
  ...BLE_SCAN_PERMISSIONS,
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.READ_PHONE_STATE',
] as const;

export function createGrantedPhone(
  state: Partial<RadiosState> = {},
  profile: PhoneProfile = 'stock',
) {
  const phone = createSimulatedPhone(profile);
  phone.radios.setState(state);
  for (const permission of RADIO_PERMISSIONS) {
    setPermissionState(phone, permission, 'granted');
  }
  return phone;
}

export function createScanResult(
  record: Uint8Array,
  overrides: Partial<BleScanResult> = {},
): BleScanResult {
  return {
    address: 'C0:00:00:00:00:01',
    rssiDbm: -70,
    recordBase64: toBase64(record),
    ...overrides,
  };
}
