import type { AppList } from '../../apps/appList';
import { type AppOrigin, classifyOrigin } from '../../apps/appOrigin';
import type { InstalledApp } from '../../apps/installedApp';
import { listPlatformSha1s } from '../../apps/signers';
import { getValueOrNull, isKnown } from '../../facts';
import {
  createAppListEvidence,
  createReportedApp,
  createShortListVerdict,
  listKnownApps,
} from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import {
  createCheck,
  createEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import type {
  AppNote,
  Evidence,
  ReportedApp,
  SecurityCheck,
  Verdict,
} from '../securityCheck';

const PLAY_STORE_PACKAGE = 'com.android.vending';
const PLAY_SERVICE_PACKAGES = [
  'com.google.android.safetycore',
  'com.google.android.contactkeys',
  'com.google.android.instantapps.supervisor',
  'com.google.ar.core',
];
const ORDINARY_NOTES: readonly (AppNote | null)[] = [
  'playService',
  'keyboard',
  'wallpaper',
  'widget',
  'makerApp',
  'disabledApp',
];
const ORDINARY_ORIGINS: readonly AppOrigin[] = ['maker', 'store', 'transfer'];

interface HiddenApp {
  reportedApp: ReportedApp;
  isExplained: boolean;
}

// Any app can take one of these names, so the installer must match as well.
function isPlayService({ packageName, installSource }: InstalledApp): boolean {
  const source = getValueOrNull(installSource);
  return (
    PLAY_SERVICE_PACKAGES.includes(packageName) &&
    source?.kind === 'store' &&
    (source.initiator ?? source.installer) === PLAY_STORE_PACKAGE
  );
}

function findNote(app: InstalledApp, origin: AppOrigin): AppNote | null {
  if (app.isSystem) return 'misplacedSystemApp';
  if (app.isEnabled === false) return 'disabledApp';
  if (origin === 'maker') return 'makerApp';
  if (isPlayService(app)) return 'playService';
  if (app.launcherEntry === 'disabled') return 'disabledIcon';
  if (app.isKeyboard) return 'keyboard';
  if (app.isWallpaper) return 'wallpaper';
  return app.hasWidget ? 'widget' : null;
}

function describeHiddenApp(app: InstalledApp, origin: AppOrigin): HiddenApp {
  const note = findNote(app, origin);
  return {
    reportedApp: createReportedApp(app, note),
    isExplained:
      ORDINARY_NOTES.includes(note) && ORDINARY_ORIGINS.includes(origin),
  };
}

function decideVerdict(appList: AppList, hiddenApps: HiddenApp[]): Verdict {
  if (hiddenApps.length > 0) {
    const detail = hiddenApps.every(app => app.isExplained)
      ? 'explainedHiddenApps'
      : 'hiddenApps';
    return { status: 'warn', detail };
  }
  const { launcherPackages } = appList;
  if (!isKnown(launcherPackages)) return createUnknownVerdict(launcherPackages);
  if (!appList.isFull) return createShortListVerdict(appList);
  return listKnownApps(appList).some(app => app.isHidden === null)
    ? { status: 'unknown', detail: 'unreadApps' }
    : { status: 'pass', detail: 'noHiddenApps' };
}

function createHiddenAppEvidence(app: InstalledApp): Evidence {
  const value = app.isSystem
    ? `FLAG_SYSTEM=true sourceDir=${app.sourceDir}`
    : `FLAG_SYSTEM=false LAUNCHER=${app.launcherEntry}`;
  return { source: app.packageName, fact: { value } };
}

export function checkHiddenApps({ appList }: AuditFacts): SecurityCheck {
  const hiddenApps = listKnownApps(appList).filter(app => app.isHidden);
  const platformSha1s = listPlatformSha1s(listKnownApps(appList));
  const describedApps = hiddenApps.map(app =>
    describeHiddenApp(app, classifyOrigin(app, platformSha1s)),
  );
  return createCheck(
    'hidden',
    decideVerdict(appList, describedApps),
    [
      createAppListEvidence(appList),
      createEvidence(
        'queryIntentActivities(LAUNCHER).size',
        appList.launcherPackages,
        ({ length }) => String(length),
      ),
      ...hiddenApps.map(createHiddenAppEvidence),
    ],
    [
      ...describedApps.filter(app => !app.isExplained),
      ...describedApps.filter(app => app.isExplained),
    ].map(app => app.reportedApp),
  );
}
