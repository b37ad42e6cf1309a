import type {
  RawPackage,
  RawPackageRoles,
} from '../../probe/schemas/apps/packageList';
import { type Fact, isKnown } from '../facts';
import { sanitizeText } from '../text/sanitizeText';
import { hasFlag } from './applicationFlags';
import type { LauncherEntry, ListedApp } from './installedApp';

// Preinstalled apps report 0 or the system image's fixed date, 2009-01-01.
const EARLIEST_INSTALL_TIME_MS = Date.UTC(2009, 0, 3);
const USER_PARTITION_PREFIX = '/data/app/';

/** The packages that hold each role. `null` means not read. */
type RoleIndex = Record<
  keyof RawPackageRoles | 'adminPackages',
  ReadonlySet<string> | null
>;

function createPackageSet(packages: Fact<string[]>): Set<string> | null {
  return isKnown(packages) ? new Set(packages.value) : null;
}

export function createRoleIndex(
  roles: RawPackageRoles,
  adminPackages: Fact<string[]>,
): RoleIndex {
  return {
    adminPackages: createPackageSet(adminPackages),
    launcherPackages: createPackageSet(roles.launcherPackages),
    declaredLauncherPackages: createPackageSet(roles.declaredLauncherPackages),
    keyboardPackages: createPackageSet(roles.keyboardPackages),
    wallpaperPackages: createPackageSet(roles.wallpaperPackages),
    widgetPackages: createPackageSet(roles.widgetPackages),
  };
}

function formatInstallTime(timeMs: number | null): string | null {
  if (timeMs === null || timeMs < EARLIEST_INSTALL_TIME_MS) return null;
  return new Date(timeMs).toISOString();
}

function findLauncherEntry(
  packageName: string,
  roles: RoleIndex,
): LauncherEntry | null {
  if (roles.launcherPackages === null) return null;
  if (roles.launcherPackages.has(packageName)) return 'enabled';
  return roles.declaredLauncherPackages?.has(packageName) ? 'disabled' : 'none';
}

function isAppHidden(
  { flags, sourceDir }: RawPackage,
  launcherEntry: LauncherEntry | null,
): boolean | null {
  if (flags === null) return null;
  if (!hasFlag(flags, 'system')) {
    return launcherEntry === null ? null : launcherEntry !== 'enabled';
  }
  // Updated system apps live in the user partition on every phone.
  if (hasFlag(flags, 'updatedSystem')) return false;
  return sourceDir?.startsWith(USER_PARTITION_PREFIX) ?? null;
}

export function createListedApp(
  rawPackage: RawPackage,
  roles: RoleIndex,
): ListedApp {
  const { packageName, versionName, flags } = rawPackage;
  const launcherEntry = findLauncherEntry(packageName, roles);
  return {
    packageName,
    versionName: versionName ? sanitizeText(versionName) : null,
    versionCode: rawPackage.versionCode,
    installedAt: formatInstallTime(rawPackage.firstInstallTime),
    updatedAt: formatInstallTime(rawPackage.lastUpdateTime),
    targetSdk: rawPackage.targetSdk,
    minSdk: rawPackage.minSdk,
    uid: rawPackage.uid,
    flags,
    sourceDir: rawPackage.sourceDir,
    isEnabled: rawPackage.enabled,
    isSystem: hasFlag(flags, 'system'),
    isUpdatedSystem: hasFlag(flags, 'updatedSystem'),
    isAdmin: roles.adminPackages?.has(packageName) ?? null,
    isHidden: isAppHidden(rawPackage, launcherEntry),
    launcherEntry,
    isKeyboard: roles.keyboardPackages?.has(packageName) ?? null,
    isWallpaper: roles.wallpaperPackages?.has(packageName) ?? null,
    hasWidget: roles.widgetPackages?.has(packageName) ?? null,
  };
}
