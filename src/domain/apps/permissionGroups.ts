import {
  type AppPermission,
  HEALTH_PREFIX,
  type PermissionRisk,
  PLATFORM_PREFIX,
  VOICEMAIL_PERMISSION,
} from './permissions';
import {
  DANGEROUS_PERMISSIONS,
  SPECIAL_PERMISSIONS,
} from './platformPermissions';

const RISK_ORDER: readonly PermissionRisk[] = [
  'dangerous',
  'special',
  'signature',
  'normal',
  'unknown',
];
const GRANT_ORDER = [true, null, false];
const DESCRIBED_PERMISSIONS = [
  ...DANGEROUS_PERMISSIONS,
  ...SPECIAL_PERMISSIONS,
];

export interface PermissionGroup {
  risk: PermissionRisk;
  permissions: AppPermission[];
  grantedCount: number;
}

type PermissionDescriptionKey =
  | (typeof DESCRIBED_PERMISSIONS)[number]
  | 'ADD_VOICEMAIL'
  | 'healthData'
  | 'otherDangerous'
  | 'otherSpecial';

function comparePermissions(left: AppPermission, right: AppPermission): number {
  const grantDifference =
    GRANT_ORDER.indexOf(left.granted) - GRANT_ORDER.indexOf(right.granted);
  return grantDifference || (left.name < right.name ? -1 : 1);
}

/** Groups by risk, highest first. In a group, granted permissions come first. */
export function groupPermissions(
  permissions: readonly AppPermission[],
): PermissionGroup[] {
  return RISK_ORDER.map(risk => {
    const members = permissions.filter(permission => permission.risk === risk);
    return {
      risk,
      permissions: members.sort(comparePermissions),
      grantedCount: members.filter(permission => permission.granted).length,
    };
  }).filter(group => group.permissions.length > 0);
}

/** Returns `null` unless the permission is dangerous or special. */
export function findDescriptionKey({
  name,
  risk,
}: AppPermission): PermissionDescriptionKey | null {
  if (risk !== 'dangerous' && risk !== 'special') return null;
  if (name === VOICEMAIL_PERMISSION) return 'ADD_VOICEMAIL';
  if (name.startsWith(HEALTH_PREFIX)) return 'healthData';
  const fallbackKey = risk === 'dangerous' ? 'otherDangerous' : 'otherSpecial';
  return (
    DESCRIBED_PERMISSIONS.find(key => PLATFORM_PREFIX + key === name) ??
    fallbackKey
  );
}
