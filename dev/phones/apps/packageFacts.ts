import { classifyPermissionName } from '../../../src/domain/apps/permissions';
import {
  APP_OP_MODES,
  SPECIAL_ACCESS_PERMISSIONS,
} from '../../../src/domain/apps/specialAccess';
import type {
  ComponentCounts,
  ProtectionLevels,
  RawPackageDetails,
  RawPackageSize,
} from '../../../src/probe/schemas/apps/packageDetails';
import type {
  RawPackage,
  RawPackageRoles,
} from '../../../src/probe/schemas/apps/packageList';
import { createFact } from '../responses';
import { deriveInteger, type SimulatedApp } from './simulatedApp';

// PermissionInfo.protectionLevel; `null` where nothing defines the permission.
const PROTECTION_LEVELS = {
  normal: 0,
  dangerous: 1,
  signature: 0x12,
  special: 0x42,
  unknown: null,
};

function listRequestedPermissions(app: SimulatedApp): string[] {
  return [...app.grantedPermissions, ...app.deniedPermissions];
}

export function createRawPackage(app: SimulatedApp): RawPackage {
  return {
    packageName: app.packageName,
    versionName: app.versionName,
    versionCode: app.versionCode,
    firstInstallTime: app.firstInstallTime,
    lastUpdateTime: app.lastUpdateTime,
    flags: app.flags,
    sourceDir: app.sourceDir,
    enabled: app.enabled,
    targetSdk: app.targetSdk,
    minSdk: app.minSdk,
    uid: app.uid,
  };
}

export function createRawRoles(apps: SimulatedApp[]): RawPackageRoles {
  const listPackages = (predicate: (app: SimulatedApp) => boolean) =>
    createFact(apps.filter(predicate).map(app => app.packageName));
  return {
    launcherPackages: listPackages(
      app => app.enabled !== false && app.launcherActivity === 'enabled',
    ),
    declaredLauncherPackages: listPackages(
      app => app.launcherActivity !== null,
    ),
    keyboardPackages: listPackages(app => app.roles.includes('keyboard')),
    wallpaperPackages: listPackages(app => app.roles.includes('wallpaper')),
    widgetPackages: listPackages(app => app.roles.includes('widget')),
  };
}

export function createRawDetails(app: SimulatedApp): RawPackageDetails {
  const requestedNames = listRequestedPermissions(app);
  const appOpModes = Object.values(SPECIAL_ACCESS_PERMISSIONS)
    .filter(name => requestedNames.includes(name))
    .map(name => [
      name,
      createFact(app.appOpModes[name] ?? APP_OP_MODES.default),
    ]);
  return {
    permissions: createFact({
      grantedNames: app.grantedPermissions,
      deniedNames: app.deniedPermissions,
      appOpModes: Object.fromEntries(appOpModes),
    }),
    installSource: createFact(app.installSource),
    signing: createFact(app.signing),
  };
}

export function createProtectionLevels(apps: SimulatedApp[]): ProtectionLevels {
  const levels: ProtectionLevels = {};
  for (const app of apps) {
    for (const name of listRequestedPermissions(app)) {
      const isOwnPermission = name.startsWith(`${app.packageName}.`);
      const risk = isOwnPermission ? 'signature' : classifyPermissionName(name);
      levels[name] ??= createFact(PROTECTION_LEVELS[risk]);
    }
  }
  return levels;
}

export function createRawSize(
  { packageName, apkBytes }: SimulatedApp,
  hasUsageAccess: boolean,
): RawPackageSize {
  const appBytes = Math.round((apkBytes ?? 0) * 1.2);
  const dataBytes = Math.round(
    (appBytes * deriveInteger(packageName, 400)) / 100,
  );
  return {
    apkBytes: createFact(apkBytes),
    storage: hasUsageAccess
      ? createFact({
          appBytes,
          dataBytes,
          cacheBytes: Math.round(dataBytes / 4),
        })
      : { missing: 'denied', detail: 'java.lang.SecurityException' },
  };
}

export function createComponentCounts({
  packageName,
}: SimulatedApp): ComponentCounts {
  return {
    activities: createFact(3 + deriveInteger(packageName, 61)),
    services: createFact(1 + deriveInteger(packageName, 19)),
    receivers: createFact(deriveInteger(packageName, 23)),
    providers: createFact(deriveInteger(packageName, 7)),
  };
}
