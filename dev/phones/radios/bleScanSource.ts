import { toBase64 } from '@exodus/bytes/base64.js';
import type { RadiosSource } from '../../../src/probe/radios/RadiosSource';
import type {
  BleScanAccess,
  BleScanResult,
} from '../../../src/probe/schemas/radios/bleScan';
import { createFact, respondWithMissing, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { getSdkLevel, isPermissionGranted } from '../system/systemState';
import { listAdvertisers } from './advertisers';
import { canAccessLocation, createLocationAccess } from './locationAccess';

type BleScanSource = Pick<
  RadiosSource,
  'readBleScanAccess' | 'startBleScan' | 'drainBleScanResults' | 'stopBleScan'
>;

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';
const THROTTLE_WINDOW_MS = 30_000;
const THROTTLE_START_COUNT = 5;
const RSSI_NOISE_DB = 2;

function createScanAccess(phone: SimulatedPhone): BleScanAccess {
  return {
    sdk: createFact(getSdkLevel(phone)),
    hasLowEnergy: createFact(true),
    isEnabled: createFact(phone.radios.getState().isBluetoothEnabled),
    hasScanPermission: createFact(isPermissionGranted(phone, SCAN_PERMISSION)),
    locationAccess: createFact(createLocationAccess(phone)),
  };
}

function createScanResults(phone: SimulatedPhone): BleScanResult[] {
  return listAdvertisers(phone).map(({ address, rssiDbm, record }, index) => ({
    address,
    rssiDbm: rssiDbm + Math.round(RSSI_NOISE_DB * Math.sin(Date.now() + index)),
    recordBase64: toBase64(record),
  }));
}

export function createBleScanSource(phone: SimulatedPhone): BleScanSource {
  let startTimes: number[] = [];
  let isThrottled = false;

  return {
    readBleScanAccess: () => respondWithValue(createScanAccess(phone)),
    startBleScan() {
      if (!phone.radios.getState().isBluetoothEnabled) {
        return respondWithMissing('error', 'Bluetooth is disabled');
      }
      if (!isPermissionGranted(phone, SCAN_PERMISSION)) {
        return respondWithMissing('denied', 'SecurityException');
      }
      const now = Date.now();
      startTimes = startTimes.filter(time => now - time < THROTTLE_WINDOW_MS);
      isThrottled = startTimes.length >= THROTTLE_START_COUNT;
      if (!isThrottled) startTimes.push(now);
      phone.radios.setState({ isBleScanRunning: true });
      return respondWithValue(true);
    },
    drainBleScanResults() {
      const { isBleScanRunning, isBluetoothEnabled } = phone.radios.getState();
      if (!isBleScanRunning) {
        return respondWithMissing('error', 'No BLE scan is running');
      }
      // In each of these cases Android delivers neither results nor an error.
      const isSuppressed =
        isThrottled || !isBluetoothEnabled || !canAccessLocation(phone);
      return respondWithValue(isSuppressed ? [] : createScanResults(phone));
    },
    stopBleScan() {
      phone.radios.setState({ isBleScanRunning: false });
      return respondWithValue(true);
    },
  };
}
