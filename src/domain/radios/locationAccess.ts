import type { LocationAccess } from '../../probe/schemas/radios/locationAccess';
import { type Fact, getValueOrNull, isKnown } from '../facts';

/** Why Android withholds location-derived data: the SSID and scan results. */
export type LocationRestriction =
  'locationDenied' | 'approximateOnly' | 'locationOff';

const FINE_LOCATION_REQUIRED_SDK = 29;

export function findLocationRestriction(
  access: Fact<LocationAccess>,
  sdk: Fact<number>,
): LocationRestriction | null {
  if (!isKnown(access)) return null;
  const { hasFinePermission, hasCoarsePermission, isEnabled } = access.value;
  if (!hasFinePermission && !hasCoarsePermission) return 'locationDenied';
  const acceptsCoarse = isKnown(sdk) && sdk.value < FINE_LOCATION_REQUIRED_SDK;
  if (!hasFinePermission && !acceptsCoarse) return 'approximateOnly';
  return getValueOrNull(isEnabled) === false ? 'locationOff' : null;
}
