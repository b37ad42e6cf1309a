import { installApp } from '../../../dev/phones/apps/appsState';
import {
  createSimulatedApp,
  type SimulatedApp,
} from '../../../dev/phones/apps/simulatedApp';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import type { AppList } from '../../../src/domain/apps/appList';
import { getValueOrNull } from '../../../src/domain/facts';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import type { FactSource } from '../../../src/probe/FactSource';

export const TEST_PACKAGE = 'com.example.subject';

export function createStockProbe(overrides: Partial<FactSource> = {}) {
  const phone = createSimulatedPhone('stock');
  const source = { ...createSimulatedSource(phone), ...overrides };
  return { phone, source, probe: createDeviceProbe(source) };
}

export function getApps(list: AppList) {
  return getValueOrNull(list.apps) ?? [];
}

export function findApp(list: AppList, packageName: string) {
  return getApps(list).find(app => app.packageName === packageName);
}

/** Installs an app with `overrides` and reads it back through the probe. */
export async function readTestApp(overrides: Partial<SimulatedApp> = {}) {
  const { phone, probe } = createStockProbe();
  installApp(
    phone,
    createSimulatedApp({ packageName: TEST_PACKAGE, ...overrides }),
  );
  const lookup = await probe.getApp(TEST_PACKAGE);
  if (lookup.status !== 'found') throw new Error(`status is ${lookup.status}`);
  return lookup;
}
