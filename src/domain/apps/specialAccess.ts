import type {
  ProtectionLevels,
  RawPermissions,
} from '../../probe/schemas/apps/packageDetails';
import { type Fact, isKnown } from '../facts';
import { getOwnValue } from '../getOwnValue';

export const SPECIAL_ACCESS_PERMISSIONS = {
  overlay: 'android.permission.SYSTEM_ALERT_WINDOW',
  usageAccess: 'android.permission.PACKAGE_USAGE_STATS',
  installApps: 'android.permission.REQUEST_INSTALL_PACKAGES',
  allFiles: 'android.permission.MANAGE_EXTERNAL_STORAGE',
} as const;

// The MODE_ constants of android.app.AppOpsManager.
export const APP_OP_MODES = {
  allowed: 0,
  ignored: 1,
  errored: 2,
  default: 3,
} as const;

export type SpecialAccessName = keyof typeof SPECIAL_ACCESS_PERMISSIONS;

interface SpecialAccess {
  isRequested: boolean;
  /** Requested, and allowed by the app op or, in its default mode, by the grant. */
  isAllowed: boolean;
  /** The raw app op mode; `null` when no app op applies. */
  mode: number | null;
}

export type SpecialAccessFacts = Record<SpecialAccessName, Fact<SpecialAccess>>;

const NOT_REQUESTED = {
  value: { isRequested: false, isAllowed: false, mode: null },
};

/** Returns `null` for a `mode` that is not one of `APP_OP_MODES`. */
export function isAppOpAllowed(
  mode: number,
  isPermissionGranted: boolean,
): boolean | null {
  switch (mode) {
    case APP_OP_MODES.allowed:
      return true;
    case APP_OP_MODES.default:
      return isPermissionGranted;
    case APP_OP_MODES.ignored:
    case APP_OP_MODES.errored:
      return false;
    default:
      return null;
  }
}

export function resolveAppOp(
  permissionName: string,
  { grantedNames, deniedNames, appOpModes }: RawPermissions,
  protectionLevels: ProtectionLevels,
): Fact<SpecialAccess> {
  const isGranted = grantedNames.includes(permissionName);
  if (!isGranted && !deniedNames.includes(permissionName)) return NOT_REQUESTED;

  const mode = getOwnValue(appOpModes, permissionName) ?? { missing: 'absent' };
  if (!isKnown(mode)) {
    // An Android version that predates the permission has no app op for it.
    const level = getOwnValue(protectionLevels, permissionName);
    const isUndefined = level && !isKnown(level) && level.missing === 'absent';
    return isUndefined
      ? { value: { isRequested: true, isAllowed: false, mode: null } }
      : mode;
  }
  const isAllowed = isAppOpAllowed(mode.value, isGranted);
  return isAllowed === null
    ? { missing: 'error', detail: `Unrecognized app op mode ${mode.value}` }
    : { value: { isRequested: true, isAllowed, mode: mode.value } };
}

export function resolveSpecialAccess(
  permissions: Fact<RawPermissions>,
  protectionLevels: ProtectionLevels,
): SpecialAccessFacts {
  const resolveAccess = (name: SpecialAccessName) =>
    isKnown(permissions)
      ? resolveAppOp(
          SPECIAL_ACCESS_PERMISSIONS[name],
          permissions.value,
          protectionLevels,
        )
      : permissions;
  return {
    overlay: resolveAccess('overlay'),
    usageAccess: resolveAccess('usageAccess'),
    installApps: resolveAccess('installApps'),
    allFiles: resolveAccess('allFiles'),
  };
}
