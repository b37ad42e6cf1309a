import type { LocationAccess } from '../../../src/probe/schemas/radios/locationAccess';
import { createFact } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { isPermissionGranted } from '../system/systemState';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

export function createLocationAccess(phone: SimulatedPhone): LocationAccess {
  return {
    hasFinePermission: isPermissionGranted(phone, FINE_LOCATION),
    hasCoarsePermission: isPermissionGranted(phone, COARSE_LOCATION),
    isEnabled: createFact(phone.radios.getState().isLocationEnabled),
  };
}

/** Whether Android reveals the SSID and delivers Bluetooth scan results. */
export function canAccessLocation(phone: SimulatedPhone): boolean {
  return (
    isPermissionGranted(phone, FINE_LOCATION) &&
    phone.radios.getState().isLocationEnabled
  );
}
