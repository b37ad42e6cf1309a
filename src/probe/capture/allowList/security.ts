import { SU_PATHS } from '../../../domain/audit/rootSigns';
import { keepMounts } from '../../../domain/capture/textFilters';
import {
  keepFact,
  keepFields,
  keepList,
  keepOneOf,
  keepScalar,
  keepScalarFact,
  keepText,
  keepTextFact,
  keepTextListFact,
  omitFact,
  redactFact,
  redactValue,
} from '../../../domain/capture/valueFilters';
import type { AllowList } from './AllowList';

const ALLOWED_MOUNT_POINTS = [
  '/',
  '/system',
  '/system_ext',
  '/vendor',
  '/product',
  '/odm',
  '/data',
];

const keepAdminRole = keepFields({
  packageName: keepText,
  isDeviceOwner: keepScalar,
  isProfileOwner: keepScalar,
});

const keepProfile = keepFields({
  userId: keepScalar,
  isCurrentUser: keepScalar,
  userType: keepTextFact,
});

// The alias is a hash of the subject.
const redactCertificate = keepFields({
  alias: redactValue,
  subject: redactFact,
});

const redactProxy = keepFields({
  host: redactValue,
  port: keepScalar,
  pacUrl: redactValue,
});

export function createSecurityAllowList(includesApps: boolean): AllowList {
  return {
    readEncryptionStatus: keepScalar,
    readSelinuxEnforceFile: keepFields({ errno: keepScalar, text: keepText }),
    readDebugSettings: keepFields({
      adbEnabled: keepTextFact,
      adbWifiEnabled: keepTextFact,
      developmentSettingsEnabled: keepTextFact,
    }),
    readManagementState: keepFields({
      adminRoles: includesApps ? keepFact(keepList(keepAdminRole)) : omitFact,
      isOrganizationOwned: keepScalarFact,
      profiles: keepFact(keepList(keepProfile)),
      platformSendActivities: keepTextListFact,
    }),
    readMountTable: keepMounts(ALLOWED_MOUNT_POINTS),
    statSuPaths: keepList(
      keepFields({ path: keepOneOf(SU_PATHS), errno: keepScalar }),
    ),
    readProtectionSettings: keepFields({
      isDeviceSecure: keepScalarFact,
      userCertificates: keepFact(keepList(redactCertificate)),
      defaultProxies: keepFact(keepList(redactProxy)),
      vpnTransportFlags: keepFact(keepList(keepScalar)),
    }),
  };
}
