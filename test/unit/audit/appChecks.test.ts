import {
  installApp,
  removeApp,
  setAdmin,
  setSpecialAccess,
  updateApp,
} from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import {
  createInstallSource,
  createSigning,
  createSimulatedApp,
  FILE_INSTALL,
} from '../../../dev/phones/apps/simulatedApp';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import type { CheckId } from '../../../src/domain/audit/securityCheck';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { formatVerdict } from './support/auditFixtures';

const { chat, playServices, safetyCore, screenLock } = PACKAGE_NAMES;

let phone: SimulatedPhone;

beforeEach(() => {
  phone = createSimulatedPhone('stock');
});

async function runCheck(id: CheckId) {
  const checks = await createFakeDeviceProbe({}, phone).runChecks();
  return checks.find(check => check.id === id)!;
}

test('a system admin is listed as information and passes', async () => {
  expect(await runCheck('admin')).toMatchObject({
    status: 'pass',
    items: [],
    apps: [{ packageName: playServices, note: 'system' }],
  });
});

test('a user app with two admin components is listed once', async () => {
  phone.apps.setState({ adminPackages: [screenLock, screenLock] });
  expect(await runCheck('admin')).toMatchObject({
    status: 'warn',
    items: [screenLock],
  });
});

test('an admin that is missing from the app list still warns', async () => {
  setAdmin(phone, 'com.example.unlisted', true);
  expect(await runCheck('admin')).toMatchObject({
    status: 'warn',
    items: ['com.example.unlisted'],
  });
});

test.each([
  [chat, true, 'warn'],
  [chat, false, 'pass'],
  [playServices, true, 'pass'],
])(
  'overlay requested by %s with isAllowed=%s gives %s',
  async (packageName, isAllowed, expected) => {
    setSpecialAccess(phone, packageName, 'overlay', isAllowed);
    expect((await runCheck('overlay')).status).toBe(expected);
  },
);

test('SafetyCore from Google Play warns with its own explanation', async () => {
  expect(await runCheck('hidden')).toMatchObject({
    status: 'warn',
    detail: 'explainedHiddenApps',
    apps: [{ packageName: safetyCore, note: 'playService' }],
  });
});

test('a sideloaded app named SafetyCore gets no explanation', async () => {
  updateApp(phone, safetyCore, {
    installSource: { ...FILE_INSTALL, installer: 'com.android.vending' },
  });
  expect(await runCheck('hidden')).toMatchObject({
    detail: 'hiddenApps',
    apps: [{ note: null, isSideloaded: true }],
  });
});

test.each([
  [
    { launcherActivity: null, roles: ['keyboard'] },
    'keyboard',
    'explainedHiddenApps',
  ],
  [
    { launcherActivity: null, roles: ['wallpaper'] },
    'wallpaper',
    'explainedHiddenApps',
  ],
  [
    { launcherActivity: null, roles: ['widget'], installSource: FILE_INSTALL },
    'widget',
    'hiddenApps',
  ],
  [
    { launcherActivity: 'disabled', roles: ['widget'] },
    'disabledIcon',
    'hiddenApps',
  ],
  [
    {
      launcherActivity: null,
      roles: ['widget'],
      installSource: createInstallSource('com.example.dropper'),
    },
    'widget',
    'hiddenApps',
  ],
  [
    {
      launcherActivity: null,
      signing: createSigning('platform'),
      installSource: createInstallSource(null),
    },
    'makerApp',
    'explainedHiddenApps',
  ],
  [{ enabled: false }, 'disabledApp', 'explainedHiddenApps'],
  [{ flags: APPLICATION_FLAGS.system }, 'misplacedSystemApp', 'hiddenApps'],
])(
  'a hidden app with %j has the note %s and the reason %s',
  async (overrides, note, detail) => {
    removeApp(phone, safetyCore);
    installApp(
      phone,
      createSimulatedApp({ packageName: 'com.example.hidden', ...overrides }),
    );
    expect(await runCheck('hidden')).toMatchObject({
      status: 'warn',
      detail,
      apps: [{ note }],
    });
  },
);

test.each(['overlay', 'hidden', 'root'] as const)(
  '%s cannot pass on a filtered app list',
  async id => {
    phone.apps.setState({ hasVendorFilter: true });
    expect(formatVerdict(await runCheck(id))).toBe('unknown incompleteAppList');
  },
);
