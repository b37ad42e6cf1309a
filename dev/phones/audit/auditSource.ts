import { ENOENT } from '../../../src/domain/audit/errno';
import type { AuditSource } from '../../../src/probe/audit/AuditSource';
import type { ManagementState } from '../../../src/probe/schemas/audit/managementState';
import type { DebugSettings } from '../../../src/probe/schemas/audit/securityFacts';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { getSdkLevel } from '../system/systemState';
import { type AuditState, MANAGED_USER_TYPE } from './auditState';

const CURRENT_USER = { userId: 0, userType: 'android.os.usertype.full.SYSTEM' };
const WORK_PROFILE = { userId: 10, userType: MANAGED_USER_TYPE };
const FIRST_SDK_WITH_USER_TYPES = 35;

function createDebugSettings({
  debugging,
  areDebugSettingsMasked,
}: AuditState): DebugSettings {
  const createSetting = (isEnabled: boolean) => ({
    value: isEnabled ? '1' : '0',
  });
  return {
    adbEnabled: createSetting(
      debugging.isUsbEnabled && !areDebugSettingsMasked,
    ),
    adbWifiEnabled: createSetting(debugging.isWirelessEnabled),
    developmentSettingsEnabled: createSetting(
      debugging.areDeveloperOptionsEnabled && !areDebugSettingsMasked,
    ),
  };
}

function createManagementState(phone: SimulatedPhone): ManagementState {
  const { deviceOwnerPackage, hasWorkProfile, personalProfiles } =
    phone.audit.getState();
  const hasUserTypes = getSdkLevel(phone) >= FIRST_SDK_WITH_USER_TYPES;
  const workProfiles = hasWorkProfile ? [WORK_PROFILE] : [];
  const adminRoles = phone.apps.getState().adminPackages.map(packageName => ({
    packageName,
    isDeviceOwner: packageName === deviceOwnerPackage,
    isProfileOwner: false,
  }));
  const profiles = [CURRENT_USER, ...workProfiles, ...personalProfiles].map(
    ({ userId, userType }) => ({
      userId,
      isCurrentUser: userId === CURRENT_USER.userId,
      userType: createFact(hasUserTypes ? userType : null),
    }),
  );
  return {
    adminRoles: { value: adminRoles },
    isOrganizationOwned: { value: false },
    profiles: { value: profiles },
    platformSendActivities: {
      value: hasWorkProfile
        ? ['com.android.internal.app.ForwardIntentToManagedProfile']
        : [],
    },
  };
}

export function createAuditSource(phone: SimulatedPhone): AuditSource {
  const { getState } = phone.audit;
  return {
    readEncryptionStatus: () => respondWithValue(getState().encryptionStatus),
    readSelinuxEnforceFile: () =>
      respondWithValue(getState().selinuxEnforceFile),
    readDebugSettings: () => respondWithValue(createDebugSettings(getState())),
    readManagementState: () => respondWithValue(createManagementState(phone)),
    readMountTable: () => respondWithValue(getState().mountTable),
    statSuPaths: paths =>
      respondWithValue(
        paths.map(path => ({
          path,
          errno: getState().errnoByPath[path] ?? ENOENT,
        })),
      ),
  };
}
