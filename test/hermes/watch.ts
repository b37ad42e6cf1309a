import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  createRawDetails,
  createRawRoles,
} from '../../dev/phones/apps/packageFacts';
import { MONITORING_APP } from '../../dev/phones/apps/userApps';
import {
  createAppDetails,
  createPartialApp,
} from '../../src/domain/apps/appDetails';
import {
  createListedApp,
  createRoleIndex,
} from '../../src/domain/apps/listedApp';
import { createAppSurvey } from '../../src/domain/watch/appSurvey';
import { evaluateFindings } from '../../src/domain/watch/findings/evaluateFindings';
import { imitatesSystem } from '../../src/domain/watch/imitatesSystem';
import { parseIndicatorFile } from '../../src/domain/watch/indicators/parseIndicatorFile';
import { compareInventories } from '../../src/domain/watch/inventory/compareInventories';
import { createInventory } from '../../src/domain/watch/inventory/inventory';
import { findPowerHolders } from '../../src/domain/watch/powerHolders';
import {
  createTestIndex,
  SAMPLE_YAML,
} from '../support/watch/indicatorFixtures';
import { assertEqual } from './support/assertEqual';

const AUDIT_TIME = '2026-10-20T12:00:00.000Z';

function createAppList() {
  const adminPackages = { value: [] };
  const roles = createRawRoles([MONITORING_APP]);
  const app = {
    ...createPartialApp(
      createListedApp(MONITORING_APP, createRoleIndex(roles, adminPackages)),
    ),
    ...createAppDetails(createRawDetails(MONITORING_APP), {}, false),
    label: 'System Update Service',
  };
  return {
    apps: { value: [app] },
    adminPackages,
    launcherPackages: roles.launcherPackages,
    isFull: true,
    gaps: [],
  };
}

export async function runChecks() {
  const indicators = parseIndicatorFile(utf8fromString(`\ufeff${SAMPLE_YAML}`));
  if ('error' in indicators)
    throw new Error(`SAMPLE_YAML was rejected: ${indicators.error.cause}`);
  const index = createTestIndex(...indicators.entries);
  const survey = createAppSurvey(
    {
      appList: createAppList(),
      services: { missing: 'denied' },
      sdk: { value: 36 },
    },
    index,
  );
  assertEqual(
    survey.flaggedApps[0].reasons.join(),
    'fromFile,imitatesSystem,severalPowers',
    'flag reasons',
  );
  assertEqual(
    findPowerHolders(survey, 'location').userApps.length,
    1,
    'location holders',
  );
  assertEqual(
    imitatesSystem('com.example.app', 'Serviços do s\u0456stema'),
    true,
    'label with a homoglyph',
  );

  const findings = evaluateFindings(
    survey,
    index.stalkerwareList,
    {
      isDeviceSecure: { value: true },
      securityPatch: { value: '2025-01-05' },
      userCertificates: {
        value: [{ alias: 'user:1.0', subject: { value: 'CN=Example' } }],
      },
      defaultProxies: { value: [] },
      vpnTransportFlags: { value: [false, true] },
    },
    AUDIT_TIME,
  );
  assertEqual(
    findings.map(finding => finding.status).join(' '),
    'fail warn pass warn warn pass warn',
    'finding statuses',
  );

  const inventory = createInventory(survey, AUDIT_TIME)!;
  const { changes } = compareInventories({ ...inventory, apps: [] }, inventory);
  assertEqual(
    changes[0].powers.join(),
    'messages,location,microphone,camera',
    'powers of the added app',
  );
}
