import type { BleScanAccess } from '../../probe/schemas/radios/bleScan';
import { getValueOrNull } from '../facts';
import {
  findLocationRestriction,
  type LocationRestriction,
} from '../radios/locationAccess';

/** Why a BLE scan would fail, or would silently return no results. */
export type ScanRestriction =
  'noLowEnergy' | 'scanDenied' | 'bluetoothOff' | LocationRestriction;

export function findScanRestriction(
  access: BleScanAccess,
): ScanRestriction | null {
  if (getValueOrNull(access.hasLowEnergy) === false) return 'noLowEnergy';
  if (getValueOrNull(access.hasScanPermission) === false) return 'scanDenied';
  if (getValueOrNull(access.isEnabled) === false) return 'bluetoothOff';
  return findLocationRestriction(access.locationAccess, access.sdk);
}
