import { lastValueFrom } from 'rxjs';
import { decodeCapture } from '../../../dev/phones/capture/captureFile';
import { createCaptureSource } from '../../../dev/phones/capture/captureSource';
import type { PhoneProfile } from '../../../dev/phones/profiles';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { setPermissionState } from '../../../dev/phones/system/systemState';
import { serializeCapture } from '../../../src/domain/capture/capture';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import type { FactSource, SourceMethod } from '../../../src/probe/FactSource';

/** A phone with every permission granted, so that it reports all that it can. */
export function createPermittedPhone(profile: PhoneProfile = 'stock') {
  const phone = createSimulatedPhone(profile);
  phone.apps.setState({ readLatencyMs: 0 });
  for (const permission of Object.keys(phone.system.getState().permissions)) {
    setPermissionState(phone, permission, 'granted');
  }
  const calledMethods: SourceMethod[] = [];
  const source = createSimulatedSource(phone, method =>
    calledMethods.push(method),
  );
  return { phone, source, calledMethods };
}

/** Returns `source` with `editValue` applied to each value that `method` reports. */
export function editResponse(
  source: FactSource,
  method: SourceMethod,
  editValue,
): FactSource {
  return {
    ...source,
    async [method](...args) {
      const { value } = JSON.parse(await source[method](...args));
      return JSON.stringify({ value: editValue(value) });
    },
  };
}

export function takeCapture(source: FactSource, { includesApps = true } = {}) {
  return lastValueFrom(
    createDeviceProbe(source).capturePhone({
      appVersion: '1.0.0',
      includesApps,
    }),
  );
}

/** Captures `source`, writes and reads the file, and returns a probe over it. */
export async function createReplayProbe(source: FactSource, options = {}) {
  const fileText = serializeCapture(await takeCapture(source, options));
  return createDeviceProbe(
    createCaptureSource(decodeCapture(Buffer.from(fileText))),
  );
}

export function getVerdicts({ details }) {
  return Object.fromEntries(
    [...details.checks, ...details.findings].map(({ id, status, detail }) => [
      id,
      { status, detail },
    ]),
  );
}
