import type { AppList } from '../apps/appList';
import type { InstalledApp } from '../apps/installedApp';
import { isSideloaded } from '../apps/installSource';
import { getValueOrNull, isKnown, mapFact } from '../facts';
import { createEvidence, createUnknownVerdict } from './checkBuilders';
import type { AppNote, Evidence, ReportedApp, Verdict } from './securityCheck';

export function createReportedApp(
  app: InstalledApp,
  note: AppNote | null,
): ReportedApp {
  return {
    packageName: app.packageName,
    label: app.label === app.packageName ? null : app.label,
    note,
    isSideloaded: getValueOrNull(mapFact(app.installSource, isSideloaded)),
  };
}

/** For a package that Android names, but leaves out of the app list. */
export function createUnlistedApp(
  packageName: string,
  note: AppNote,
): ReportedApp {
  return { packageName, label: null, note, isSideloaded: null };
}

export function listKnownApps({ apps }: AppList): InstalledApp[] {
  return getValueOrNull(apps) ?? [];
}

export function findApp(
  appList: AppList,
  packageName: string,
): InstalledApp | undefined {
  return listKnownApps(appList).find(app => app.packageName === packageName);
}

/** The Unknown verdict of a check that needs the full list and lacks it. */
export function createShortListVerdict({ apps, gaps }: AppList): Verdict {
  if (!isKnown(apps)) return createUnknownVerdict(apps);
  const detail = gaps.includes('unverified')
    ? 'unverifiedAppList'
    : 'incompleteAppList';
  return { status: 'unknown', detail };
}

export function createAppListEvidence({ apps, gaps }: AppList): Evidence {
  return createEvidence('getInstalledPackages().size', apps, ({ length }) =>
    gaps.length === 0 ? String(length) : `${length} (${gaps.join(', ')})`,
  );
}
