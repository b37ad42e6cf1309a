import { readFileSync } from 'node:fs';
import { KOTLIN_ROOT, listMatches, readAllText } from '../../support/sourceFiles';

/** Android APIs that need a permission which the calling code does not name. */
const API_PATTERN_BY_PERMISSION = {
  ACCESS_NETWORK_STATE: /\bConnectivityManager\b/,
  ACCESS_WIFI_STATE: /\bWifiManager\b/,
  BLUETOOTH: /\bBluetoothAdapter\b/,
  BLUETOOTH_ADMIN: /\bBluetoothLeScanner\b/,
  BLUETOOTH_CONNECT: /\.bondedDevices\b/,
  BLUETOOTH_SCAN: /\bBluetoothLeScanner\b/,
  CHANGE_NETWORK_STATE: /\.requestNetwork\(/,
  CHANGE_WIFI_MULTICAST_STATE: /\.createMulticastLock\(/,
  HIGH_SAMPLING_RATE_SENSORS: /\bSENSOR_DELAY_FASTEST\b/,
  INTERNET: /\bjava\.net\.(Datagram)?Socket\b/,
  PACKAGE_USAGE_STATS: /\.queryStatsForPackage\(/,
  QUERY_ALL_PACKAGES: /\.getInstalledPackages\(/,
  READ_PHONE_STATE: /\.activeSubscriptionInfoList\b/,
  REQUEST_DELETE_PACKAGES: /\bACTION_(DELETE|UNINSTALL_PACKAGE)\b/,
  REQUEST_INSTALL_PACKAGES: /\.canRequestPackageInstalls\(/,
  USE_BIOMETRIC: /\bBiometricManager\b/,
  VIBRATE: /\.vibrate\(/,
  WAKE_LOCK: /\.(newWakeLock|createWifiLock)\(/,
};

const kotlinText = readAllText(KOTLIN_ROOT, /\.kt$/);

const declaredPermissions = listMatches(
  readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
  /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
);

const usedPermissions = [
  ...listMatches(kotlinText, /(?:has|require)Permission\(\s*Manifest\.permission\.(\w+)/g),
  ...listMatches(readFileSync('src/services/types.ts', 'utf8'), /android\.permission\.(\w+)/g),
  ...Object.keys(API_PATTERN_BY_PERMISSION).filter(name => API_PATTERN_BY_PERMISSION[name].test(kotlinText)),
];

test('each permission that the code checks, requests or implies is declared', () => {
  expect(usedPermissions.filter(name => !declaredPermissions.includes(name))).toEqual([]);
});

test('each declared permission is used', () => {
  expect(declaredPermissions.filter(name => !usedPermissions.includes(name))).toEqual([]);
});
