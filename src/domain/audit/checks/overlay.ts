import type { AppList } from '../../apps/appList';
import type { InstalledApp } from '../../apps/installedApp';
import {
  createAppListEvidence,
  createReportedApp,
  createShortListVerdict,
  listKnownApps,
} from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import { createCheck, createEvidence } from '../checkBuilders';
import type { Evidence, SecurityCheck, Verdict } from '../securityCheck';

// When one read is refused, usually all are, for the same reason.
const MAX_UNREAD_EVIDENCE_COUNT = 10;

function decideVerdict(
  appList: AppList,
  allowedApps: InstalledApp[],
  unreadApps: InstalledApp[],
): Verdict {
  if (allowedApps.some(app => !app.isSystem)) {
    return { status: 'warn', detail: 'userOverlays' };
  }
  if (!appList.isFull) return createShortListVerdict(appList);
  if (unreadApps.length > 0) return { status: 'unknown', detail: 'unreadApps' };
  return { status: 'pass', detail: 'noUserOverlays' };
}

function createAppOpEvidence(app: InstalledApp): Evidence {
  return createEvidence(
    `${app.packageName} SYSTEM_ALERT_WINDOW`,
    app.specialAccess.overlay,
    ({ mode, isAllowed }) => `${isAllowed} (mode=${mode})`,
  );
}

export function checkOverlays({ appList }: AuditFacts): SecurityCheck {
  const apps = listKnownApps(appList);
  const allowedApps = apps.filter(app => app.hasOverlay);
  const unreadApps = apps.filter(app => app.hasOverlay === null);
  return createCheck(
    'overlay',
    decideVerdict(appList, allowedApps, unreadApps),
    [
      createAppListEvidence(appList),
      ...unreadApps
        .slice(0, MAX_UNREAD_EVIDENCE_COUNT)
        .map(createAppOpEvidence),
      ...allowedApps.map(createAppOpEvidence),
    ],
    allowedApps.map(app =>
      createReportedApp(app, app.isSystem ? 'system' : null),
    ),
  );
}
