import type { Capture } from '../../../src/domain/capture/capture';
import type { SourceMethod } from '../../../src/probe/FactSource';
import type { RuntimePermission } from '../../../src/services/types';
import type { FaultKind } from '../faults';
import type { PhoneProfile } from '../profiles';
import type { SimulatedPhone } from '../simulatedPhone';
import { createProperties, type PropertyValues } from './properties';

/** A request turns `prompt` into `granted` and leaves the other states as is. */
export type PermissionState = 'granted' | 'prompt' | 'denied' | 'blocked';

/** System UI that the app requested, such as a share sheet. */
interface ActivityLogEntry {
  title: string;
  text: string;
  /** Set when `text` was shared as a file. */
  fileName?: string;
}

export interface SystemState {
  properties: PropertyValues;
  /** While set, every fact that the dump does not hold is absent. */
  getpropDump: string | null;
  /** While set, it replaces the profile and `getpropDump`. */
  capture: Capture | null;
  permissions: Record<RuntimePermission, PermissionState>;
  isForeground: boolean;
  isStorageFull: boolean;
  faults: Partial<Record<SourceMethod, FaultKind>>;
  /** Picked files, by content URI. */
  documents: Map<string, File>;
  /** The files under each picked directory, by tree URI. */
  directories: Map<string, File[]>;
  /** Newest first. */
  activityLog: ActivityLogEntry[];
}

export function createSystemState(profile: PhoneProfile): SystemState {
  const initialState = profile === 'silent' ? 'denied' : 'prompt';
  return {
    properties: createProperties(profile),
    getpropDump: null,
    capture: null,
    permissions: {
      'android.permission.ACCESS_COARSE_LOCATION': initialState,
      'android.permission.ACCESS_FINE_LOCATION': initialState,
      'android.permission.ACTIVITY_RECOGNITION': initialState,
      'android.permission.BLUETOOTH_CONNECT': initialState,
      'android.permission.BLUETOOTH_SCAN': initialState,
      'android.permission.READ_PHONE_STATE': initialState,
      'com.android.permission.GET_INSTALLED_APPS': initialState,
    },
    isForeground: true,
    isStorageFull: false,
    faults: {},
    documents: new Map(),
    directories: new Map(),
    activityLog: [],
  };
}

export function isPermissionGranted(
  phone: SimulatedPhone,
  permission: RuntimePermission,
): boolean {
  return phone.system.getState().permissions[permission] === 'granted';
}

export function setPermissionState(
  phone: SimulatedPhone,
  permission: RuntimePermission,
  state: PermissionState,
): void {
  phone.system.setState(({ permissions }) => ({
    permissions: { ...permissions, [permission]: state },
  }));
}

export function getSdkLevel(phone: SimulatedPhone): number {
  return Number(phone.system.getState().properties['ro.build.version.sdk']);
}

export function logActivity(
  phone: SimulatedPhone,
  entry: ActivityLogEntry,
): void {
  phone.system.setState(({ activityLog }) => ({
    activityLog: [entry, ...activityLog],
  }));
}
