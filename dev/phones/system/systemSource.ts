import { mapFact } from '../../../src/domain/facts';
import { parseGetprop } from '../../../src/domain/system/getprop';
import type { SettingsIntent } from '../../../src/domain/system/settingsPages';
import type { DeviceBasics } from '../../../src/probe/schemas/deviceBasics';
import type { SystemSource } from '../../../src/probe/system/SystemSource';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { logActivity } from './systemState';

function formatGetprop(phone: SimulatedPhone): string {
  const { getpropDump, properties } = phone.system.getState();
  if (getpropDump !== null) return getpropDump;
  return Object.entries(properties)
    .map(([key, value]) => `[${key}]: [${value}]\n`)
    .join('');
}

function createDeviceBasics(phone: SimulatedPhone): DeviceBasics {
  const properties = parseGetprop(formatGetprop(phone));
  const readProperty = (key: string) => createFact(properties.get(key) || null);
  return {
    manufacturer: readProperty('ro.product.manufacturer'),
    brand: readProperty('ro.product.brand'),
    model: readProperty('ro.product.model'),
    release: readProperty('ro.build.version.release'),
    sdk: mapFact(readProperty('ro.build.version.sdk'), Number),
    securityPatch: readProperty('ro.build.version.security_patch'),
    buildId: readProperty('ro.build.id'),
    buildTags: readProperty('ro.build.tags'),
    fingerprint: readProperty('ro.build.fingerprint'),
    batteryLevel: { missing: 'absent' },
  };
}

export function createSystemSource(phone: SimulatedPhone): SystemSource {
  return {
    readDeviceBasics: () => respondWithValue(createDeviceBasics(phone)),
    readSystemProperties: () => respondWithValue(formatGetprop(phone)),
    startSettingsActivity(intentsJson) {
      const [intent]: [SettingsIntent] = JSON.parse(intentsJson);
      logActivity(phone, {
        title: 'Opened settings',
        text: Object.values(intent).join(' '),
      });
      return respondWithValue(0);
    },
  };
}
