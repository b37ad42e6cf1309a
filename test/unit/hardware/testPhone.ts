import type { PhoneProfile } from '../../../dev/phones/profiles';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import type { SourceMethod } from '../../../src/probe/FactSource';

/** A simulated phone, the real probe over it, and a log of its native calls. */
export function createTestPhone(profile: PhoneProfile = 'stock') {
  const phone = createSimulatedPhone(profile);
  const calledMethods: SourceMethod[] = [];
  const source = createSimulatedSource(phone, method =>
    calledMethods.push(method),
  );
  return { phone, source, calledMethods, probe: createDeviceProbe(source) };
}
