import { APP_OP_MODES } from '../../../src/domain/apps/specialAccess';
import type { Fact } from '../../../src/domain/facts';
import type { AppsSource } from '../../../src/probe/apps/AppsSource';
import type {
  RawUsageAccess,
  RawVisibility,
} from '../../../src/probe/schemas/apps/packageList';
import { createFact, respondWithValue, simulateLatency } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { isPermissionGranted } from '../system/systemState';
import { hasUsageAccess } from './appsState';
import { drawIconUri } from './iconGlyphs';
import {
  createComponentCounts,
  createProtectionLevels,
  createRawDetails,
  createRawPackage,
  createRawRoles,
  createRawSize,
} from './packageFacts';
import { PACKAGE_NAMES } from './packageNames';
import { deriveInteger, type SimulatedApp } from './simulatedApp';

const UNFILTERED_PACKAGES = [
  PACKAGE_NAMES.sonda,
  'com.android.settings',
  'com.android.vending',
];

/** Returns `null` where the build does not define the permission. */
function isVendorPermissionGranted(phone: SimulatedPhone): boolean | null {
  if (!phone.apps.getState().hasVendorFilter) return null;
  return isPermissionGranted(
    phone,
    'com.android.permission.GET_INSTALLED_APPS',
  );
}

function listVisibleApps(phone: SimulatedPhone): SimulatedApp[] {
  const { apps } = phone.apps.getState();
  return isVendorPermissionGranted(phone) === false
    ? apps.filter(app => UNFILTERED_PACKAGES.includes(app.packageName))
    : apps;
}

/** Changes exactly when Android would broadcast; a grant sends no broadcast. */
function createInstallKey(apps: SimulatedApp[]): string {
  return apps
    .map(app => [app.packageName, app.lastUpdateTime, app.enabled])
    .join();
}

export function createAppsSource(phone: SimulatedPhone): AppsSource {
  const appIndexes = new WeakMap<SimulatedApp[], Map<string, SimulatedApp>>();

  function findApp(packageName: string): SimulatedApp | null {
    const apps = listVisibleApps(phone);
    if (!appIndexes.has(apps)) {
      appIndexes.set(apps, new Map(apps.map(app => [app.packageName, app])));
    }
    return appIndexes.get(apps)?.get(packageName) ?? null;
  }

  async function readEachPackage<Value>(
    packageNames: string[],
    readValue: (app: SimulatedApp) => Value | null,
  ): Promise<Record<string, Fact<Value>>> {
    const { readLatencyMs } = phone.apps.getState();
    if (readLatencyMs > 0)
      await simulateLatency(readLatencyMs * packageNames.length);
    const entries = packageNames.map(packageName => {
      const app = findApp(packageName);
      return [packageName, createFact(app && readValue(app))];
    });
    return Object.fromEntries(entries);
  }

  return {
    listPackages: () =>
      respondWithValue(listVisibleApps(phone).map(createRawPackage)),
    listAdminPackages: () =>
      respondWithValue(phone.apps.getState().adminPackages),
    readPackageRoles: () =>
      respondWithValue(createRawRoles(listVisibleApps(phone))),
    readPackageVisibility: () =>
      respondWithValue<RawVisibility>({
        ownPackageName: createFact(PACKAGE_NAMES.sonda),
        isVendorPermissionGranted: createFact(isVendorPermissionGranted(phone)),
      }),
    readPackageLabels: async packageNames =>
      respondWithValue({
        packages: await readEachPackage(packageNames, app => app.label),
      }),
    readPackageDetails: async packageNames =>
      respondWithValue({
        packages: await readEachPackage(packageNames, createRawDetails),
        protectionLevels: createProtectionLevels(
          packageNames.flatMap(name => findApp(name) ?? []),
        ),
      }),
    async readPackageSizes(packageNames) {
      const isAllowed = hasUsageAccess(phone);
      const packages = await readEachPackage(packageNames, app =>
        createRawSize(app, isAllowed),
      );
      return respondWithValue({ packages });
    },
    findPackage(packageName) {
      const app = findApp(packageName);
      return respondWithValue({
        packageInfo: createFact(app && createRawPackage(app)),
      });
    },
    countPackageComponents(packageName) {
      const app = findApp(packageName);
      return respondWithValue(app && createComponentCounts(app));
    },
    readPackageIcon(packageName) {
      const glyph = findApp(packageName)?.glyph ?? null;
      return respondWithValue(
        glyph && drawIconUri(glyph, deriveInteger(packageName, 360)),
      );
    },
    readUsageAccess: () =>
      respondWithValue<RawUsageAccess>({
        mode: hasUsageAccess(phone)
          ? APP_OP_MODES.allowed
          : APP_OP_MODES.default,
        isPermissionGranted: false,
      }),
    onPackagesChanged: listener => ({
      remove: phone.apps.subscribe((state, previousState) => {
        if (
          createInstallKey(state.apps) !== createInstallKey(previousState.apps)
        )
          listener('{}');
      }),
    }),
  };
}
