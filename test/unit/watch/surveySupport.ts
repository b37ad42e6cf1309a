import { installApp } from '../../../dev/phones/apps/appsState';
import {
  createSimulatedApp,
  expandPermissions,
  type SimulatedApp,
} from '../../../dev/phones/apps/simulatedApp';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import {
  type ServiceKind,
  setServiceEnabled,
} from '../../../dev/phones/watch/watchState';
import { createAppSurvey } from '../../../src/domain/watch/appSurvey';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createTestIndex } from '../../support/watch/indicatorFixtures';

export const TEST_PACKAGE = 'com.example.subject';

export interface TestApp extends Partial<SimulatedApp> {
  /** Space-separated short names of granted permissions. */
  permissions?: string;
  services?: ServiceKind[];
}

export function createSigningWithSha1(sha1: string) {
  const signers = [{ sha1, sha256: sha1.padEnd(64, '0') }];
  return { signers, history: signers };
}

export function createPhoneWithApp({
  permissions = '',
  services = [],
  ...overrides
}: TestApp) {
  const phone = createSimulatedPhone('stock');
  const app = createSimulatedApp({
    packageName: TEST_PACKAGE,
    label: 'Pocket Tools',
    grantedPermissions: expandPermissions(permissions),
    ...overrides,
  });
  installApp(phone, app);
  for (const kind of services)
    setServiceEnabled(phone, app.packageName, kind, true);
  return phone;
}

export async function surveyPhone(
  phone: SimulatedPhone,
  index = createTestIndex(),
) {
  return createAppSurvey(
    await createFakeDeviceProbe({}, phone).getSurveyFacts(),
    index,
  );
}

export async function surveyTestApp(
  phone: SimulatedPhone,
  index = createTestIndex(),
) {
  const { surveyedApps } = await surveyPhone(phone, index);
  return surveyedApps.find(({ app }) => app.packageName === TEST_PACKAGE)!;
}
