import type { AppsSource } from '../../../src/probe/apps/AppsSource';
import type { SimulatedPhone } from '../simulatedPhone';

export function createAppsSource(phone: SimulatedPhone): AppsSource {
  return {
    onPackagesChanged: listener => ({
      remove: phone.apps.subscribe(() => listener('{}')),
    }),
  };
}
