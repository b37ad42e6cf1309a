import DeviceInfo from 'react-native-device-info';
import type { Fact } from '../domain/facts';
import type { DeviceBasics } from '../probe/schemas/deviceBasics';
import type { FactJson } from '../probe/sourceTypes';

// android.os.Build and the library both use this text for a missing value.
const UNKNOWN_VALUE = 'unknown';

async function readFact<Value>(
  readValue: () => Value | Promise<Value>,
): Promise<Fact<Value>> {
  try {
    const value = await readValue();
    return value === UNKNOWN_VALUE ? { missing: 'absent' } : { value };
  } catch (error) {
    return { missing: 'error', detail: String(error) };
  }
}

export async function readDeviceBasics(): FactJson {
  const basics: DeviceBasics = {
    manufacturer: await readFact(DeviceInfo.getManufacturer),
    brand: await readFact(DeviceInfo.getBrand),
    model: await readFact(DeviceInfo.getModel),
    release: await readFact(DeviceInfo.getSystemVersion),
    sdk: await readFact(DeviceInfo.getApiLevel),
    securityPatch: await readFact(DeviceInfo.getSecurityPatch),
    buildId: await readFact(DeviceInfo.getBuildId),
    buildTags: await readFact(DeviceInfo.getTags),
    fingerprint: await readFact(DeviceInfo.getFingerprint),
    batteryLevel: await readFact(DeviceInfo.getBatteryLevel),
  };
  return JSON.stringify({ value: basics });
}
