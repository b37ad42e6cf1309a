import {
  APP_OP_MODES,
  SPECIAL_ACCESS_PERMISSIONS,
  type SpecialAccessName,
} from '../../../src/domain/apps/specialAccess';
import type { PhoneProfile } from '../profiles';
import type { SimulatedPhone } from '../simulatedPhone';
import { generateApps } from './generateApps';
import { PACKAGE_NAMES } from './packageNames';
import type { SimulatedApp } from './simulatedApp';
import { SYSTEM_APPS } from './systemApps';
import {
  DEVICE_MANAGER_APP,
  MONITORING_APP,
  ROOT_MANAGER_APP,
  USER_APPS,
} from './userApps';

export interface AppsState {
  apps: SimulatedApp[];
  adminPackages: string[];
  /** Whether the manufacturer filters the list until `GET_INSTALLED_APPS` is granted. */
  hasVendorFilter: boolean;
  /** The time that one app's label, details or size each take to read. */
  readLatencyMs: number;
}

const EXTRA_APPS: Partial<Record<PhoneProfile, SimulatedApp[]>> = {
  managed: [DEVICE_MANAGER_APP],
  rooted: [ROOT_MANAGER_APP],
  watched: [MONITORING_APP],
};

export function createAppsState(profile: PhoneProfile): AppsState {
  const isCrowded = profile === 'crowded';
  return {
    apps: isCrowded
      ? generateApps(1000)
      : [...SYSTEM_APPS, ...USER_APPS, ...(EXTRA_APPS[profile] ?? [])],
    adminPackages:
      profile === 'managed'
        ? [PACKAGE_NAMES.playServices, PACKAGE_NAMES.deviceManager]
        : [PACKAGE_NAMES.playServices],
    hasVendorFilter: false,
    readLatencyMs: isCrowded ? 2 : 0,
  };
}

export function findSimulatedApp(
  phone: SimulatedPhone,
  packageName: string,
): SimulatedApp | undefined {
  return phone.apps
    .getState()
    .apps.find(app => app.packageName === packageName);
}

/** Adds `newApp`, replacing an installed app with the same package name. */
export function installApp(phone: SimulatedPhone, newApp: SimulatedApp): void {
  phone.apps.setState(({ apps }) => ({
    apps: [
      ...apps.filter(app => app.packageName !== newApp.packageName),
      newApp,
    ],
  }));
}

export function removeApp(phone: SimulatedPhone, packageName: string): void {
  setAdmin(phone, packageName, false);
  phone.apps.setState(({ apps }) => ({
    apps: apps.filter(app => app.packageName !== packageName),
  }));
}

export function updateApp(
  phone: SimulatedPhone,
  packageName: string,
  changes: Partial<SimulatedApp>,
): void {
  phone.apps.setState(({ apps }) => ({
    apps: apps.map(app =>
      app.packageName === packageName ? { ...app, ...changes } : app,
    ),
  }));
}

export function setAdmin(
  phone: SimulatedPhone,
  packageName: string,
  isAdmin: boolean,
): void {
  const otherAdmins = phone.apps
    .getState()
    .adminPackages.filter(name => name !== packageName);
  phone.apps.setState({
    adminPackages: isAdmin ? [...otherAdmins, packageName] : otherAdmins,
  });
}

/** Sets the app op of `accessName`, and makes the app request its permission. */
export function setSpecialAccess(
  phone: SimulatedPhone,
  packageName: string,
  accessName: SpecialAccessName,
  isAllowed: boolean,
): void {
  const app = findSimulatedApp(phone, packageName);
  if (app === undefined)
    throw new Error(`packageName ${packageName} is not installed.`);
  const permission = SPECIAL_ACCESS_PERMISSIONS[accessName];
  const isRequested = [
    ...app.grantedPermissions,
    ...app.deniedPermissions,
  ].includes(permission);
  const mode = isAllowed ? APP_OP_MODES.allowed : APP_OP_MODES.errored;
  updateApp(phone, packageName, {
    deniedPermissions: isRequested
      ? app.deniedPermissions
      : [...app.deniedPermissions, permission],
    appOpModes: { ...app.appOpModes, [permission]: mode },
  });
}

export function hasUsageAccess(phone: SimulatedPhone): boolean {
  const ownApp = findSimulatedApp(phone, PACKAGE_NAMES.sonda);
  return (
    ownApp?.appOpModes[SPECIAL_ACCESS_PERMISSIONS.usageAccess] ===
    APP_OP_MODES.allowed
  );
}
