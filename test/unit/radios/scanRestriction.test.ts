import { findScanRestriction } from '../../../src/domain/bluetooth/scanRestriction';
import type { BleScanAccess } from '../../../src/probe/schemas/radios/bleScan';

const API_30_WITHOUT_LOCATION: BleScanAccess = {
  sdk: { value: 30 },
  hasLowEnergy: { value: true },
  isEnabled: { value: true },
  hasScanPermission: { missing: 'absent' },
  locationAccess: {
    value: {
      hasFinePermission: false,
      hasCoarsePermission: false,
      isEnabled: { value: true },
    },
  },
};

test('API 30 needs location but no scan permission', () => {
  expect(findScanRestriction(API_30_WITHOUT_LOCATION)).toBe('locationDenied');
});

test('missing hardware takes precedence over a missing permission', () => {
  expect(
    findScanRestriction({
      ...API_30_WITHOUT_LOCATION,
      hasLowEnergy: { value: false },
    }),
  ).toBe('noLowEnergy');
});
