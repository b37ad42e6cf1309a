import { EACCES, NO_ERROR } from '../../../src/domain/audit/errno';
import type { SelinuxEnforceFile } from '../../../src/probe/schemas/audit/securityFacts';
import { PACKAGE_NAMES } from '../apps/packageNames';
import type { PhoneProfile } from '../profiles';
import type { SimulatedPhone } from '../simulatedPhone';
import { createMountTable } from './mountTables';

const ENCRYPTION_STATUS_ACTIVE_PER_USER = 5;

export const MANAGED_USER_TYPE = 'android.os.usertype.profile.MANAGED';

export interface DebuggingSwitches {
  areDeveloperOptionsEnabled: boolean;
  isUsbEnabled: boolean;
  isWirelessEnabled: boolean;
}

export interface AuditState {
  encryptionStatus: number;
  selinuxEnforceFile: SelinuxEnforceFile;
  debugging: DebuggingSwitches;
  /** Makes the USB and developer settings read 0, as newer Android builds do. */
  areDebugSettingsMasked: boolean;
  deviceOwnerPackage: string | null;
  hasWorkProfile: boolean;
  /** Clone profiles and the like; the work profile is not among them. */
  personalProfiles: { userId: number; userType: string }[];
  mountTable: string;
  /** The result of `stat`, by path. Any other path gives ENOENT. */
  errnoByPath: Record<string, number>;
}

const STOCK_STATE: AuditState = {
  encryptionStatus: ENCRYPTION_STATUS_ACTIVE_PER_USER,
  selinuxEnforceFile: { errno: EACCES, text: null },
  debugging: {
    areDeveloperOptionsEnabled: false,
    isUsbEnabled: false,
    isWirelessEnabled: false,
  },
  areDebugSettingsMasked: false,
  deviceOwnerPackage: null,
  hasWorkProfile: false,
  personalProfiles: [
    { userId: 11, userType: 'android.os.usertype.profile.CLONE' },
  ],
  mountTable: createMountTable('ro'),
  errnoByPath: {
    '/system/xbin/busybox': NO_ERROR,
    '/data/local/su': EACCES,
    '/data/local/bin/su': EACCES,
    '/data/local/xbin/su': EACCES,
    '/vendor/bin/su': EACCES,
  },
};

const OVERRIDES_BY_PROFILE: Partial<Record<PhoneProfile, Partial<AuditState>>> =
  {
    managed: {
      deviceOwnerPackage: PACKAGE_NAMES.deviceManager,
      personalProfiles: [
        // Samsung's Secure Folder also reports itself as managed.
        { userId: 150, userType: MANAGED_USER_TYPE },
      ],
    },
    rooted: {
      selinuxEnforceFile: { errno: NO_ERROR, text: '0' },
      debugging: {
        areDeveloperOptionsEnabled: true,
        isUsbEnabled: true,
        isWirelessEnabled: false,
      },
      personalProfiles: [],
      mountTable: createMountTable('rw'),
      errnoByPath: {
        '/system/bin/su': NO_ERROR,
        '/debug_ramdisk/su': NO_ERROR,
      },
    },
  };

export function createAuditState(profile: PhoneProfile): AuditState {
  return { ...STOCK_STATE, ...OVERRIDES_BY_PROFILE[profile] };
}

/** Applies `changes` and starts or stops adbd to match. */
export function setDebuggingSwitches(
  phone: SimulatedPhone,
  changes: Partial<DebuggingSwitches>,
): void {
  const debugging = { ...phone.audit.getState().debugging, ...changes };
  const isAdbdRunning = debugging.isUsbEnabled || debugging.isWirelessEnabled;
  phone.audit.setState({ debugging });
  phone.system.setState(({ properties }) => ({
    properties: {
      ...properties,
      'init.svc.adbd': isAdbdRunning ? 'running' : 'stopped',
    },
  }));
}
