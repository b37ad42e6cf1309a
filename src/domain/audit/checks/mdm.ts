import type {
  AdminRole,
  ManagementState,
} from '../../../probe/schemas/audit/managementState';
import type { AppList } from '../../apps/appList';
import { getValueOrNull, isKnown } from '../../facts';
import { createReportedApp, createUnlistedApp, findApp } from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import {
  createCheck,
  createEvidence,
  createListEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import { classifyOtherProfiles } from '../profileKind';
import type {
  Evidence,
  ReportedApp,
  SecurityCheck,
  Verdict,
} from '../securityCheck';

function describeOwner(appList: AppList, owner: AdminRole): ReportedApp {
  const note = owner.isDeviceOwner ? 'deviceOwner' : 'profileOwner';
  const app = findApp(appList, owner.packageName);
  return app === undefined
    ? createUnlistedApp(owner.packageName, note)
    : createReportedApp(app, note);
}

function decideVerdict(
  { management, sdk }: AuditFacts,
  owners: AdminRole[],
): Verdict {
  const { adminRoles, isOrganizationOwned, profiles } = management;
  const profileKinds = classifyOtherProfiles(management, sdk);
  if (owners.some(owner => owner.isDeviceOwner)) {
    return { status: 'warn', detail: 'deviceOwner' };
  }
  if (owners.length > 0) return { status: 'warn', detail: 'profileOwner' };
  if (getValueOrNull(isOrganizationOwned)) {
    return { status: 'warn', detail: 'organizationOwned' };
  }
  if (profileKinds.includes('work')) {
    return { status: 'warn', detail: 'workProfile' };
  }
  if (!isKnown(adminRoles) || !isKnown(profiles)) {
    return createUnknownVerdict(adminRoles, profiles);
  }
  if (profileKinds.includes('unidentified')) {
    return { status: 'unknown', detail: 'unidentifiedProfile' };
  }
  return {
    status: 'pass',
    detail: profileKinds.length === 0 ? 'notManaged' : 'personalProfilesOnly',
  };
}

function listEvidence(management: ManagementState): Evidence[] {
  return [
    ...createListEvidence(
      'getActiveAdmins()',
      management.adminRoles,
      role =>
        `${role.packageName} deviceOwner=${role.isDeviceOwner} profileOwner=${role.isProfileOwner}`,
    ),
    createEvidence('isOrganizationOwned', management.isOrganizationOwned),
    ...createListEvidence(
      'getProfiles()',
      management.profiles,
      ({ userId, userType }) =>
        `id=${userId} type=${getValueOrNull(userType) ?? '?'}`,
    ),
    ...createListEvidence(
      'queryIntentActivities(SEND)',
      management.platformSendActivities,
    ),
  ];
}

export function checkManagement(facts: AuditFacts): SecurityCheck {
  const { management, appList } = facts;
  const adminRoles = getValueOrNull(management.adminRoles) ?? [];
  const owners = adminRoles.filter(
    role => role.isDeviceOwner || role.isProfileOwner,
  );
  return createCheck(
    'mdm',
    decideVerdict(facts, owners),
    listEvidence(management),
    owners.map(owner => describeOwner(appList, owner)),
  );
}
