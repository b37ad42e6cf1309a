import fc from 'fast-check';
import {
  removeApp,
  setAdmin,
  setSpecialAccess,
} from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import type { PhoneProfile } from '../../../dev/phones/profiles';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import {
  CHECK_IDS,
  type CheckId,
} from '../../../src/domain/audit/securityCheck';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';

// A fact path is a source method, or `method.field` for a fact in its response.
const FULL_LIST_PATHS = [
  'listPackages',
  'readPackageRoles.launcherPackages',
  'readPackageVisibility.ownPackageName',
];

const REQUIRED_PATHS: Record<CheckId, string[]> = {
  admin: ['listAdminPackages', 'listPackages'],
  overlay: [...FULL_LIST_PATHS, 'readPackageDetails.permissions'],
  hidden: FULL_LIST_PATHS,
  bootloader: ['readSystemProperties'],
  mdm: ['readManagementState.adminRoles', 'readManagementState.profiles'],
  encryption: ['readEncryptionStatus'],
  selinux: ['readSelinuxEnforceFile'],
  usbDebug: ['readDebugSettings.adbEnabled', 'readSystemProperties'],
  root: [
    ...FULL_LIST_PATHS,
    'readMountTable',
    'statSuPaths',
    'readDeviceBasics.buildTags',
  ],
};

const FACT_PATHS = Object.values(REQUIRED_PATHS).flat();
const SOURCE_METHODS = new Set(FACT_PATHS.map(getMethod));

const withheldPathsArbitrary = fc.uniqueArray(
  fc.constantFrom(...new Set([...FACT_PATHS, ...SOURCE_METHODS])),
  { maxLength: 8 },
);
const replacementArbitrary = fc.constantFrom(
  { missing: 'absent' },
  { missing: 'denied' },
  { missing: 'error' },
  { value: [[-1, '?']] },
  null,
);

function getMethod(factPath: string) {
  return factPath.split('.')[0];
}

/** Keeps only the named apps, so that 200 audits run quickly. */
function createSmallPhone(profile: PhoneProfile) {
  const phone = createSimulatedPhone(profile);
  const keptNames = ['android', ...Object.values(PACKAGE_NAMES)];
  phone.apps.setState(({ apps }) => ({
    apps: apps.filter(app => keptNames.includes(app.packageName)),
  }));
  return phone;
}

async function listPassingIds(
  phone: SimulatedPhone,
  withheldPaths: string[],
  replacement: unknown,
) {
  const source = createSimulatedSource(phone);
  const filteredSource = { ...source };
  for (const method of SOURCE_METHODS) {
    filteredSource[method] = async (...args: unknown[]) =>
      JSON.stringify(
        JSON.parse(await source[method](...args)),
        (field, value) => {
          const factPath = field === '' ? method : `${method}.${field}`;
          return withheldPaths.includes(factPath) ? replacement : value;
        },
      );
  }
  const checks = await createDeviceProbe(filteredSource).runChecks();
  return checks.filter(check => check.status === 'pass').map(check => check.id);
}

test('with no finding, a check passes exactly when its evidence was read', async () => {
  const phone = createSmallPhone('stock');
  removeApp(phone, PACKAGE_NAMES.safetyCore);
  await fc.assert(
    fc.asyncProperty(
      withheldPathsArbitrary,
      replacementArbitrary,
      async (withheldPaths, replacement) => {
        const isWithheld = (path: string) =>
          withheldPaths.includes(path) ||
          withheldPaths.includes(getMethod(path));
        const expectedIds = CHECK_IDS.filter(
          id => !REQUIRED_PATHS[id].some(isWithheld),
        );
        expect(await listPassingIds(phone, withheldPaths, replacement)).toEqual(
          expectedIds,
        );
      },
    ),
  );
});

test('with nine findings, withholding facts never turns one into a pass', async () => {
  const phone = createSmallPhone('rooted');
  setAdmin(phone, PACKAGE_NAMES.screenLock, true);
  setSpecialAccess(phone, PACKAGE_NAMES.chat, 'overlay', true);
  phone.audit.setState({ encryptionStatus: 1, hasWorkProfile: true });
  await fc.assert(
    fc.asyncProperty(
      withheldPathsArbitrary,
      replacementArbitrary,
      async (withheldPaths, replacement) => {
        expect(await listPassingIds(phone, withheldPaths, replacement)).toEqual(
          [],
        );
      },
    ),
  );
});
