import type { InstalledApp } from '../apps/installedApp';
import { isKnown } from '../facts';
import type { Grant } from './powers';
import type { ServiceGrants } from './serviceGrants';

const BACKGROUND_LOCATION_SDK = 29;
const SCOPED_STORAGE_SDK = 30;

/** Returns `null` if the answer depends on an SDK level that was not read. */
type SdkCondition = (
  deviceSdk: number | null,
  targetSdk: number | null,
) => boolean | null;

const predatesBackgroundLocation: SdkCondition = deviceSdk =>
  deviceSdk === null ? null : deviceSdk < BACKGROUND_LOCATION_SDK;

const predatesScopedStorage: SdkCondition = (deviceSdk, targetSdk) =>
  deviceSdk === null || targetSdk === null
    ? null
    : Math.min(deviceSdk, targetSdk) < SCOPED_STORAGE_SDK;

const PERMISSION_RULES: [name: string, Grant, SdkCondition?][] = [
  ['READ_SMS', 'sms'],
  ['RECEIVE_SMS', 'sms'],
  ['RECEIVE_MMS', 'sms'],
  ['READ_CALL_LOG', 'callLog'],
  ['PROCESS_OUTGOING_CALLS', 'callLog'],
  ['ACCESS_BACKGROUND_LOCATION', 'backgroundLocation'],
  ['ACCESS_FINE_LOCATION', 'backgroundLocation', predatesBackgroundLocation],
  ['ACCESS_COARSE_LOCATION', 'backgroundLocation', predatesBackgroundLocation],
  ['RECORD_AUDIO', 'microphone'],
  ['CAMERA', 'camera'],
  ['READ_EXTERNAL_STORAGE', 'legacyStorage', predatesScopedStorage],
];

const RULE_BY_PERMISSION = new Map(
  PERMISSION_RULES.map(([name, grant, condition]) => [
    `android.permission.${name}`,
    { grant, condition },
  ]),
);
const PERMISSION_GRANTS = [
  ...new Set(PERMISSION_RULES.map(([, grant]) => grant)),
];
const APP_OP_GRANTS = ['allFiles', 'installApps', 'usageAccess'] as const;

export interface AppGrants {
  grants: Grant[];
  /** The grants that the app may or may not hold. */
  unreadGrants: Grant[];
}

function addPermissionGrants(
  { grants, unreadGrants }: AppGrants,
  app: InstalledApp,
  deviceSdk: number | null,
): void {
  if (!isKnown(app.permissions)) {
    unreadGrants.push(...PERMISSION_GRANTS);
    return;
  }
  for (const { name, granted } of app.permissions.value) {
    const rule = granted ? RULE_BY_PERMISSION.get(name) : undefined;
    if (rule === undefined || grants.includes(rule.grant)) continue;
    const isHeld = rule.condition
      ? rule.condition(deviceSdk, app.targetSdk)
      : true;
    if (isHeld === null) unreadGrants.push(rule.grant);
    else if (isHeld) grants.push(rule.grant);
  }
}

function addAppOpGrants(
  { grants, unreadGrants }: AppGrants,
  app: InstalledApp,
): void {
  for (const grant of APP_OP_GRANTS) {
    const access = app.specialAccess[grant];
    if (!isKnown(access)) unreadGrants.push(grant);
    else if (access.value.isAllowed) grants.push(grant);
  }
}

/** Resolves the grants that `app` can use now. A disabled app can use none. */
export function resolveAppGrants(
  app: InstalledApp,
  serviceGrants: ServiceGrants,
  deviceSdk: number | null,
): AppGrants {
  if (app.isEnabled === false) return { grants: [], unreadGrants: [] };
  const appGrants = {
    grants: serviceGrants.grantsByPackage.get(app.packageName)?.slice() ?? [],
    unreadGrants: serviceGrants.unreadGrants.slice(),
  };
  addPermissionGrants(appGrants, app, deviceSdk);
  addAppOpGrants(appGrants, app);
  return appGrants;
}
