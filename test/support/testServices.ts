import { NEVER } from 'rxjs';
import { createSimulatedPhone } from '../../dev/phones/simulatedPhone';
import { createSimulatedServices } from '../../dev/services/simulatedServices';
import type { Services } from '../../src/services/types';
import { ArrayCrashReporter } from './arrayCrashReporter';
import { createFakeDeviceProbe } from './FakeDeviceProbe';
import { createMemoryStore } from './memoryStore';

export function createTestServices(
  overrides: Partial<Services> = {},
  phone = createSimulatedPhone('stock'),
): Services {
  return {
    ...createSimulatedServices(phone),
    probe: createFakeDeviceProbe({}, phone),
    storage: createMemoryStore(),
    picker: { pickFiles: async () => [], pickDirectory: async () => null },
    crashReporter: new ArrayCrashReporter(),
    uncaughtError$: NEVER,
    getSystemLocale: () => 'en-US',
    ...overrides,
  };
}
