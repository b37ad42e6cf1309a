import type {
  ProtectionLevels,
  RawPermissions,
} from '../../probe/schemas/apps/packageDetails';
import { getValueOrNull } from '../facts';
import { getOwnValue } from '../getOwnValue';
import {
  DANGEROUS_PERMISSIONS,
  NORMAL_PERMISSIONS,
  SIGNATURE_PERMISSIONS,
  SPECIAL_PERMISSIONS,
} from './platformPermissions';
import { resolveAppOp } from './specialAccess';

export type PermissionRisk =
  'dangerous' | 'special' | 'signature' | 'normal' | 'unknown';

export interface AppPermission {
  /** Written by the app's author: sanitize it before display. */
  name: string;
  /** `null` in an APK file, and for a special access whose app op was not read. */
  granted: boolean | null;
  dangerous: boolean;
  risk: PermissionRisk;
}

export const PLATFORM_PREFIX = 'android.permission.';
export const HEALTH_PREFIX = 'android.permission.health.';
export const VOICEMAIL_PERMISSION =
  'com.android.voicemail.permission.ADD_VOICEMAIL';
const FOREGROUND_SERVICE_PREFIX = 'android.permission.FOREGROUND_SERVICE_';

// PermissionInfo.protectionLevel holds a base level and flags.
const BASE_LEVEL_MASK = 0xf;
const NORMAL_LEVEL = 0;
const DANGEROUS_LEVEL = 1;
const APP_OP_FLAG = 0x40;

function createRiskEntries(
  shortNames: readonly string[],
  risk: PermissionRisk,
): [string, PermissionRisk][] {
  return shortNames.map(shortName => [PLATFORM_PREFIX + shortName, risk]);
}

const RISK_BY_NAME = new Map<string, PermissionRisk>([
  [VOICEMAIL_PERMISSION, 'dangerous'],
  ...createRiskEntries(DANGEROUS_PERMISSIONS, 'dangerous'),
  ...createRiskEntries(SPECIAL_PERMISSIONS, 'special'),
  ...createRiskEntries(SIGNATURE_PERMISSIONS, 'signature'),
  ...createRiskEntries(NORMAL_PERMISSIONS, 'normal'),
]);

export function classifyPermissionName(name: string): PermissionRisk {
  const listedRisk = RISK_BY_NAME.get(name);
  if (listedRisk !== undefined) return listedRisk;
  if (name.startsWith(HEALTH_PREFIX)) return 'dangerous';
  return name.startsWith(FOREGROUND_SERVICE_PREFIX) ? 'normal' : 'unknown';
}

function classifyPermission(
  name: string,
  level: number | null,
): PermissionRisk {
  const nameRisk = classifyPermissionName(name);
  if (level === null || nameRisk === 'special') return nameRisk;
  const baseLevel = level & BASE_LEVEL_MASK;
  if (baseLevel === DANGEROUS_LEVEL) return 'dangerous';
  if (baseLevel === NORMAL_LEVEL) return 'normal';
  return (level & APP_OP_FLAG) === 0 ? 'signature' : 'special';
}

/** Classifies the permissions that an APK file declares, from their names. */
export function createDeclaredPermissions(
  names: readonly string[],
): AppPermission[] {
  return [...new Set(names)].map(name => {
    const risk = classifyPermissionName(name);
    return { name, granted: null, dangerous: risk === 'dangerous', risk };
  });
}

export function createInstalledPermissions(
  permissions: RawPermissions,
  protectionLevels: ProtectionLevels,
): AppPermission[] {
  function createPermission(
    name: string,
    hasGrantFlag: boolean,
  ): AppPermission {
    const levelFact = getOwnValue(protectionLevels, name);
    const level = levelFact === undefined ? null : getValueOrNull(levelFact);
    const risk = classifyPermission(name, level);
    // The switch in Android's settings changes the app op, not the grant flag.
    const hasAppOp = risk === 'special' && level !== NORMAL_LEVEL;
    const granted = hasAppOp
      ? (getValueOrNull(resolveAppOp(name, permissions, protectionLevels))
          ?.isAllowed ?? null)
      : hasGrantFlag;
    return { name, granted, dangerous: risk === 'dangerous', risk };
  }

  return [
    ...permissions.grantedNames.map(name => createPermission(name, true)),
    ...permissions.deniedNames.map(name => createPermission(name, false)),
  ];
}
