import { firstValueFrom, lastValueFrom, toArray } from 'rxjs';
import {
  installApp,
  removeApp,
  setAdmin,
  setSpecialAccess,
  updateApp,
} from '../../../dev/phones/apps/appsState';
import { generateApps } from '../../../dev/phones/apps/generateApps';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { createSimulatedApp } from '../../../dev/phones/apps/simulatedApp';
import { FAULT_KINDS } from '../../../dev/phones/faults';
import { respondWithValue } from '../../../dev/phones/responses';
import { isKnown } from '../../../src/domain/facts';
import {
  createStockProbe,
  findApp,
  getApps,
  TEST_PACKAGE,
} from './appFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runTimersUntil<Value>(pendingValue: Promise<Value>) {
  await jest.runAllTimersAsync();
  return pendingValue;
}

describe.each(FAULT_KINDS)('with a %s fault', fault => {
  test('in labels, apps keep their permissions', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { readPackageLabels: fault } });
    const list = await runTimersUntil(probe.listApps());
    expect(findApp(list, PACKAGE_NAMES.chat)).toMatchObject({
      label: PACKAGE_NAMES.chat,
      permissions: { value: expect.any(Array) },
    });
  });

  test('in details, apps keep their label and the overlay is unread', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { readPackageDetails: fault } });
    const list = await runTimersUntil(probe.listApps());
    expect(findApp(list, PACKAGE_NAMES.chat)).toMatchObject({
      label: 'Bubble Chat',
      hasOverlay: null,
    });
  });

  test('in the list, the admins are still reported', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { listPackages: fault } });
    expect(await runTimersUntil(probe.listApps())).toMatchObject({
      adminPackages: { value: [PACKAGE_NAMES.playServices] },
      gaps: ['listUnread'],
    });
  });

  test('in admins, isAdmin is unread instead of false', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { listAdminPackages: fault } });
    const list = await runTimersUntil(probe.listApps());
    expect(findApp(list, PACKAGE_NAMES.chat)?.isAdmin).toBeNull();
  });

  test('in roles, the list is not known to be full', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { readPackageRoles: fault } });
    expect(await runTimersUntil(probe.listApps())).toMatchObject({
      isFull: false,
      gaps: ['unverified'],
    });
  });

  test('in the lookup, the app is unreadable instead of removed', async () => {
    const { phone, probe } = createStockProbe();
    phone.system.setState({ faults: { findPackage: fault } });
    const lookup = await runTimersUntil(probe.getApp(PACKAGE_NAMES.chat));
    expect(lookup.status).toBe('unreadable');
  });
});

test('one hanging page affects only its own 40 apps', async () => {
  const { source, probe } = createStockProbe();
  jest
    .spyOn(source, 'readPackageDetails')
    .mockReturnValueOnce(new Promise(() => {}));
  const apps = getApps(await runTimersUntil(probe.listApps()));
  expect(apps.filter(app => !isKnown(app.permissions))).toHaveLength(40);
});

test('no further pages are requested after consecutive timeouts', async () => {
  const readPackageDetails = jest.fn(() => new Promise<string>(() => {}));
  const { phone, probe } = createStockProbe({ readPackageDetails });
  phone.apps.setState({ apps: generateApps(1000) });
  await runTimersUntil(probe.listApps());
  expect(readPackageDetails).toHaveBeenCalledTimes(3);
});

test('an app with no permissions, label, install time or APK still lists', async () => {
  const { phone, probe } = createStockProbe();
  installApp(
    phone,
    createSimulatedApp({
      packageName: TEST_PACKAGE,
      label: null,
      firstInstallTime: 0,
      sourceDir: null,
      apkBytes: null,
    }),
  );
  const { list } = await lastValueFrom(probe.observeApps());
  expect(findApp(list, TEST_PACKAGE)).toMatchObject({
    label: TEST_PACKAGE,
    permissions: { value: [] },
    installedAt: null,
    sizeB: null,
  });
});

test('an invalid field affects only that field', async () => {
  const entry = {
    packageName: 'android',
    flags: 1,
    firstInstallTime: 1e300,
    versionName: 7,
  };
  const { probe } = createStockProbe({
    listPackages: () => respondWithValue([entry]),
  });
  expect(getApps(await probe.listApps())).toMatchObject([
    { isSystem: true, installedAt: null, versionName: null },
  ]);
});

test('an entry with no package name makes the list incomplete', async () => {
  const { probe } = createStockProbe({
    listPackages: () => respondWithValue([{ packageName: 'android' }, 42]),
  });
  expect((await probe.listApps()).gaps).toContain('invalidEntry');
});

test.each([
  ['android', 'androidPackageMissing'],
  [PACKAGE_NAMES.sonda, 'ownPackageMissing'],
])('a list without %s is not full', async (packageName, gap) => {
  const { phone, probe } = createStockProbe();
  removeApp(phone, packageName);
  expect(await probe.listApps()).toMatchObject({ isFull: false, gaps: [gap] });
});

test('a list without a launcher package is not full', async () => {
  const entries = [
    { packageName: 'android' },
    { packageName: PACKAGE_NAMES.sonda },
  ];
  const { probe } = createStockProbe({
    listPackages: () => respondWithValue(entries),
  });
  expect((await probe.listApps()).gaps).toEqual(['launcherPackageMissing']);
});

test('an admin that the vendor filter hides is still reported', async () => {
  const { phone, probe } = createStockProbe();
  setAdmin(phone, PACKAGE_NAMES.chat, true);
  phone.apps.setState({ hasVendorFilter: true });
  const list = await probe.listApps();
  expect(findApp(list, PACKAGE_NAMES.chat)).toBeUndefined();
  expect(list.adminPackages).toEqual({
    value: expect.arrayContaining([PACKAGE_NAMES.chat]),
  });
});

test('an app that the vendor filter hides is not reported as removed', async () => {
  const { phone, probe } = createStockProbe();
  phone.apps.setState({ hasVendorFilter: true });
  expect(await probe.getApp(PACKAGE_NAMES.chat)).toEqual({
    status: 'unreadable',
    reason: 'denied',
  });
});

test('listApps never reuses the details of an earlier read', async () => {
  const { phone, probe } = createStockProbe();
  await probe.listApps();
  setSpecialAccess(phone, PACKAGE_NAMES.chat, 'overlay', true);
  expect(findApp(await probe.listApps(), PACKAGE_NAMES.chat)?.hasOverlay).toBe(
    true,
  );
});

test('getAppCounts reads no pages', async () => {
  const readPage = jest.fn();
  const { probe } = createStockProbe({
    readPackageLabels: readPage,
    readPackageDetails: readPage,
  });
  expect(await probe.getAppCounts()).toMatchObject({
    systemCount: 100,
    isFull: true,
  });
  expect(readPage).not.toHaveBeenCalled();
});

describe('observeApps', () => {
  test('reports growing progress from 0 to 1', async () => {
    const { phone, probe } = createStockProbe();
    phone.apps.setState({ readLatencyMs: 5 });
    const snapshots = await runTimersUntil(
      lastValueFrom(probe.observeApps().pipe(toArray())),
    );
    const fractions = snapshots.map(snapshot => snapshot.progress);
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
  });

  test('starts with the labels of the previous read', async () => {
    const { probe } = createStockProbe();
    await probe.listApps();
    const { list } = await firstValueFrom(probe.observeApps());
    expect(findApp(list, PACKAGE_NAMES.chat)?.label).toBe('Bubble Chat');
  });

  test('drops the previous fields of an app that was updated since', async () => {
    const { phone, probe } = createStockProbe();
    await probe.listApps();
    updateApp(phone, PACKAGE_NAMES.chat, { lastUpdateTime: Date.UTC(2030, 0) });
    const { list } = await firstValueFrom(probe.observeApps());
    expect(findApp(list, PACKAGE_NAMES.chat)?.certSha256).toBeNull();
  });

  test('requests no further pages after unsubscribing', async () => {
    const readPackageSizes = jest.fn();
    const { phone, probe } = createStockProbe({ readPackageSizes });
    phone.apps.setState({ readLatencyMs: 5 });
    const subscription = probe.observeApps().subscribe();
    await jest.advanceTimersByTimeAsync(300);
    subscription.unsubscribe();
    await jest.runAllTimersAsync();
    expect(readPackageSizes).not.toHaveBeenCalled();
  });
});
