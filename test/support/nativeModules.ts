import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { respondWithValue } from '../../dev/phones/responses';

/** Uses a separate module registry, so that `require.cache` lists only what the app loads. */
export function loadStockPhone() {
  let phone, source;
  jest.isolateModules(() => {
    phone = require('../../dev/phones/simulatedPhone').createSimulatedPhone(
      'stock',
    );
    source = require('../../dev/phones/simulatedSource').createSimulatedSource(
      phone,
    );
  });
  return { phone, source };
}

/** Replaces each native module, leaving the libraries' JavaScript in place. */
export function installNativeModules(source = loadStockPhone().source) {
  const { readDeviceBasics, ...kotlinMethods } = source;
  const readBasicValue = async (key: string) =>
    JSON.parse(await readDeviceBasics()).value[key].value;

  const nativeModules = {
    // As in a Turbo Module, the methods are inherited and not own properties.
    DeviceProbe: Object.create({
      ...kotlinMethods,
      shareFile: jest.fn(() => respondWithValue(true)),
      clearCachedFiles: jest.fn(() => respondWithValue(true)),
    }),
    RNDeviceInfo: {
      appVersion: '1.2.3',
      bundleId: 'com.sonda',
      brand: 'unknown',
      model: 'Pixel 8',
      systemVersion: '16',
      getSystemManufacturer: () => readBasicValue('manufacturer'),
      getApiLevel: () => readBasicValue('sdk'),
      getSecurityPatch: () => readBasicValue('securityPatch'),
      getBuildId: () => readBasicValue('buildId'),
      getTags: () => readBasicValue('buildTags'),
      getFingerprint: () => readBasicValue('fingerprint'),
      getBatteryLevel: jest.fn(async () => 0.82),
      addListener() {},
      removeListeners() {},
    },
    RNPermissions: { requestMultiple: jest.fn() },
    RNDocumentPicker: { pick: jest.fn(), pickDirectory: jest.fn() },
    RNBootSplash: { hide: jest.fn(async () => {}) },
    RNCClipboard: {
      setString: jest.fn(),
      addListener() {},
      removeListeners() {},
    },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString('base64'),
    },
    ShareModule: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
  };
  Object.assign(NativeModules, nativeModules);
  return nativeModules;
}
