import { createBluetoothFacts } from '../../dev/phones/radios/bluetoothFacts';
import { SCAN_RECORDS } from '../../dev/phones/radios/scanRecords';
import { createTelephonyFacts } from '../../dev/phones/radios/telephonyFacts';
import { createWifiFacts } from '../../dev/phones/radios/wifiFacts';
import { deriveBluetooth } from '../../src/domain/bluetooth/bluetooth';
import { mergeDetections } from '../../src/domain/bluetooth/detections';
import { updateLastSeenTimes } from '../../src/domain/bluetooth/lastSeen';
import { getScanDelayMs } from '../../src/domain/bluetooth/scanThrottle';
import { deriveCellular } from '../../src/domain/radios/cellular';
import { deriveWifi } from '../../src/domain/radios/wifi';
import { createGrantedPhone, createScanResult } from '../support/radios';
import { assertEqual } from './support/assertEqual';

export async function runChecks() {
  const phone = createGrantedPhone();

  const wifi = deriveWifi(createWifiFacts(phone));
  assertEqual(wifi.ssid, 'Maple Street', 'SSID');
  assertEqual(wifi.radio?.channel?.number, 44, 'Wi-Fi channel');
  assertEqual(wifi.addresses?.subnetMask, '255.255.255.0', 'subnet mask');

  const cellular = deriveCellular(createTelephonyFacts(phone));
  assertEqual(cellular.status, 'hasSim', 'telephony status');

  const { devices } = deriveBluetooth(createBluetoothFacts(phone));
  const tag = Array.isArray(devices)
    ? devices.find(device => device.isTag)
    : null;
  assertEqual(tag?.name, 'Keys', 'bonded tag');
  assertEqual(
    updateLastSeenTimes({}, ['AA'], 61_000).AA,
    60_000,
    'last-seen time',
  );

  const [detection] = mergeDetections(
    [],
    [createScanResult(SCAN_RECORDS.separatedAirTag)],
    0,
  );
  assertEqual(detection?.kind, 'airTag', 'tracker kind');
  assertEqual(getScanDelayMs([0, 1, 2, 3, 4], 1000), 30_000, 'scan delay');
}
