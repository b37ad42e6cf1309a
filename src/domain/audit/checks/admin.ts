import type { AppList } from '../../apps/appList';
import { type Fact, getValueOrNull, isKnown } from '../../facts';
import { createReportedApp, createUnlistedApp, findApp } from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import {
  createCheck,
  createListEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import type { ReportedApp, SecurityCheck, Verdict } from '../securityCheck';

function describeAdmin(appList: AppList, packageName: string): ReportedApp {
  const app = findApp(appList, packageName);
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
  const admins = [...packageNames].map(name => describeAdmin(appList, name));
  const evidence = createListEvidence(
    'getActiveAdmins()',
    adminPackages,
    name => `${name} FLAG_SYSTEM=${findApp(appList, name)?.isSystem ?? '?'}`,
  );
  return createCheck(
    'admin',
    decideVerdict(adminPackages, admins),
    evidence,
    admins,
  );
}
