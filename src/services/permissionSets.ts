import type { RuntimePermission } from './types';

// From API 31, Android ignores a request for fine location without coarse.
export const LOCATION_PERMISSIONS: readonly RuntimePermission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

export const BLE_SCAN_PERMISSIONS: readonly RuntimePermission[] = [
  'android.permission.BLUETOOTH_SCAN',
  ...LOCATION_PERMISSIONS,
];
