import type { ReportedApp, SecurityCheck } from './securityCheck';

export interface CheckChange {
  before: SecurityCheck;
  after: SecurityCheck;
  addedApps: ReportedApp[];
  removedApps: ReportedApp[];
}

function subtractApps(
  apps: ReportedApp[],
  excludedApps: ReportedApp[],
): ReportedApp[] {
  const excludedNames = new Set(excludedApps.map(app => app.packageName));
  return apps.filter(app => !excludedNames.has(app.packageName));
}

/** Lists each check whose status, reason or set of listed apps differs. */
export function compareChecks(
  olderChecks: readonly SecurityCheck[],
  newerChecks: readonly SecurityCheck[],
): CheckChange[] {
  return newerChecks.flatMap(after => {
    const before = olderChecks.find(check => check.id === after.id);
    if (before === undefined) return [];
    const addedApps = subtractApps(after.apps, before.apps);
    const removedApps = subtractApps(before.apps, after.apps);
    const isUnchanged =
      before.status === after.status &&
      before.detail === after.detail &&
      addedApps.length + removedApps.length === 0;
    return isUnchanged ? [] : [{ before, after, addedApps, removedApps }];
  });
}
