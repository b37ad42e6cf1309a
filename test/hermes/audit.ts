import { createMountTable } from '../../dev/phones/audit/mountTables';
import { createSimulatedApp } from '../../dev/phones/apps/simulatedApp';
import { createPartialApp } from '../../src/domain/apps/appDetails';
import { createListedApp } from '../../src/domain/apps/listedApp';
import type { AuditFacts } from '../../src/domain/audit/auditFacts';
import { findReportNameError } from '../../src/domain/audit/auditReport';
import { createAudit } from '../../src/domain/audit/auditSummary';
import { compareChecks } from '../../src/domain/audit/compareChecks';
import { evaluateChecks } from '../../src/domain/audit/evaluateChecks';
import { serializeReport } from '../../src/domain/audit/serializeReport';
import { parseGetprop } from '../../src/domain/system/getprop';
import { assertEqual } from './support/assertEqual';

const ABSENT_FACT = { missing: 'absent' } as const;
const PACKAGE_NAME = 'com.example.iconless';

function createFacts(adminPackages: string[]): AuditFacts {
  const listedApp = createListedApp(
    createSimulatedApp({ packageName: PACKAGE_NAME }),
    {
      adminPackages: new Set(adminPackages),
      launcherPackages: new Set(),
      declaredLauncherPackages: null,
      keyboardPackages: null,
      wallpaperPackages: null,
      widgetPackages: null,
    },
  );
  return {
    model: ABSENT_FACT,
    sdk: { value: 35 },
    buildTags: { value: 'release-keys' },
    properties: {
      value: parseGetprop(
        '[a]: [1\r\n2]\r\n[ro.boot.verifiedbootstate]: [GREEN]\r\n',
      ),
    },
    appList: {
      apps: { value: [createPartialApp(listedApp)] },
      adminPackages: { value: adminPackages },
      launcherPackages: { value: [] },
      isFull: true,
      gaps: [],
    },
    management: {
      adminRoles: { value: [] },
      isOrganizationOwned: ABSENT_FACT,
      profiles: {
        value: [{ userId: 150, isCurrentUser: false, userType: ABSENT_FACT }],
      },
      platformSendActivities: ABSENT_FACT,
    },
    debugSettings: {
      adbEnabled: { value: '1' },
      adbWifiEnabled: ABSENT_FACT,
      developmentSettingsEnabled: ABSENT_FACT,
    },
    encryptionStatus: { value: 5 },
    selinuxEnforceFile: { value: { errno: 13, text: null } },
    mountTable: { value: createMountTable('rw') },
    suPaths: ABSENT_FACT,
    services: ABSENT_FACT,
    protection: {
      isDeviceSecure: ABSENT_FACT,
      securityPatch: ABSENT_FACT,
      userCertificates: ABSENT_FACT,
      defaultProxies: ABSENT_FACT,
      vpnTransportFlags: ABSENT_FACT,
    },
  };
}

export async function runChecks() {
  const checks = evaluateChecks(createFacts([PACKAGE_NAME]));
  assertEqual(
    checks.map(check => check.status).join(' '),
    'warn unknown warn pass pass pass pass warn fail',
    'check statuses',
  );

  const [change] = compareChecks(evaluateChecks(createFacts([])), checks);
  assertEqual(change.addedApps[0].packageName, PACKAGE_NAME, 'added admin');

  const { summary, details } = createAudit(
    { checks, findings: [], flaggedApps: [] },
    { deviceModel: null, osSdk: 35 },
    '2026-01-01T00:00:00.000Z',
  );
  const exportedJson = serializeReport({
    summary: { ...summary, id: '1', name: 'Before' },
    details,
  });
  assertEqual(JSON.parse(exportedJson).report.score, 65, 'exported score');
  assertEqual(findReportNameError('🔒'.repeat(60)), null, 'name of 60 emoji');
}
