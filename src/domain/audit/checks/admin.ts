import type { InstalledApp } from '../../apps/installedApp';
import { type Fact, getValueOrNull, isKnown } from '../../facts';
import {
  createReportedApp,
  createUnlistedApp,
  listKnownApps,
} from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import {
  createCheck,
  createListEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import type { ReportedApp, SecurityCheck, Verdict } from '../securityCheck';

function describeAdmin(
  packageName: string,
  app: InstalledApp | undefined,
): ReportedApp {
  if (app === undefined) return createUnlistedApp(packageName, 'unlisted');
  return createReportedApp(app, app.isSystem ? 'system' : null);
}

function decideVerdict(
  adminPackages: Fact<string[]>,
  admins: ReportedApp[],
): Verdict {
  if (!isKnown(adminPackages)) return createUnknownVerdict(adminPackages);
  if (admins.some(admin => admin.note !== 'system')) {
    return { status: 'warn', detail: 'userAdmins' };
  }
  return {
    status: 'pass',
    detail: admins.length === 0 ? 'noAdmins' : 'systemAdminsOnly',
  };
}

export function checkAdmins({ appList }: AuditFacts): SecurityCheck {
  const { adminPackages } = appList;
  // One package can register several admin components.
  const packageNames = new Set(getValueOrNull(adminPackages));
  const listedAdmins = new Map(
    listKnownApps(appList)
      .filter(app => packageNames.has(app.packageName))
      .map(app => [app.packageName, app]),
  );
  const admins = [...packageNames].map(name =>
    describeAdmin(name, listedAdmins.get(name)),
  );
  const evidence = createListEvidence(
    'getActiveAdmins()',
    adminPackages,
    name => `${name} FLAG_SYSTEM=${listedAdmins.get(name)?.isSystem ?? '?'}`,
  );
  return createCheck(
    'admin',
    decideVerdict(adminPackages, admins),
    evidence,
    admins,
  );
}
