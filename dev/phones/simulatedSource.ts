import type { FactSource, SourceMethod } from '../../src/probe/FactSource';
import type { FactJson } from '../../src/probe/sourceTypes';
import { createApkSource } from './apk/apkSource';
import { createAppsSource } from './apps/appsSource';
import { createAttestationSource } from './attestation/attestationSource';
import { createAuditSource } from './audit/auditSource';
import { replayCall } from './capture/replayCall';
import { createHardwareSource } from './hardware/hardwareSource';
import { createNetworkSource } from './network/networkSource';
import { createRadiosSource } from './radios/radiosSource';
import { createSystemSource } from './system/systemSource';
import { createWatchSource } from './watch/watchSource';
import { respondWithFault } from './faults';
import { respondWithMissing } from './responses';
import type { SimulatedPhone } from './simulatedPhone';

const EVENT_NAME = /^on[A-Z]/;

const METHODS_ANSWERED_BY_DUMP: readonly SourceMethod[] = [
  'readDeviceBasics',
  'readSystemProperties',
];

// A picked APK or indicator list can be checked against a replayed phone.
const PICKED_FILE_METHODS: readonly SourceMethod[] = [
  'openFile',
  'readFileRange',
  'copyFileToCache',
  'inflateRangeToCache',
  'openDirectory',
  'readDirectoryEntries',
  'closeHandle',
];

/** Returns the response that replaces the normal one of `method`, if any. */
function findOverride(
  phone: SimulatedPhone,
  method: SourceMethod,
  methodIndex: number,
  args: unknown[],
): FactJson | null {
  const { faults, capture, getpropDump } = phone.system.getState();
  const fault = faults[method];
  if (fault !== undefined) return respondWithFault(fault, method);
  if (method === 'startSettingsActivity') return null;
  if (capture !== null) {
    return PICKED_FILE_METHODS.includes(method)
      ? null
      : replayCall(capture.facts, method, args);
  }
  if (getpropDump !== null) {
    return METHODS_ANSWERED_BY_DUMP.includes(method)
      ? null
      : respondWithMissing('absent');
  }
  if (phone.profile === 'silent') {
    return respondWithFault(methodIndex % 2 === 0 ? 'denied' : 'throw', method);
  }
  return null;
}

/** Builds the raw-fact source of `phone`. `onCall` observes each method call. */
export function createSimulatedSource(
  phone: SimulatedPhone,
  onCall?: (method: SourceMethod) => void,
): FactSource {
  const source: FactSource = {
    ...createApkSource(phone),
    ...createAppsSource(phone),
    ...createAttestationSource(phone),
    ...createAuditSource(phone),
    ...createHardwareSource(phone),
    ...createNetworkSource(phone),
    ...createRadiosSource(phone),
    ...createSystemSource(phone),
    ...createWatchSource(phone),
  };
  const methods = Object.keys(source).filter(
    name => !EVENT_NAME.test(name),
  ) as SourceMethod[];
  const interceptors = methods.map((method, methodIndex) => [
    method,
    (...args: unknown[]) => {
      onCall?.(method);
      return (
        findOverride(phone, method, methodIndex, args) ??
        Reflect.apply(source[method], source, args)
      );
    },
  ]);
  return { ...source, ...Object.fromEntries(interceptors) };
}
