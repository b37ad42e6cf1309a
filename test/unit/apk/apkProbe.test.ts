import { sendIncomingFile } from '../../../dev/phones/apk/documentSource';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import {
  registerDirectory,
  registerDocument,
} from '../../../dev/phones/system/documents';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import { buildApk, buildBundle } from '../../support/apk/apkBuilder';

let phone;
let probe;
let calledMethods;

beforeEach(() => {
  phone = createSimulatedPhone('stock');
  calledMethods = [];
  probe = createDeviceProbe(
    createSimulatedSource(phone, method => calledMethods.push(method)),
  );
});

function registerFile(bytes = buildApk()) {
  return registerDocument(phone, new File([bytes], 'app.apk')).uri;
}

function replaceFile(uri) {
  const bytes = buildApk({ permissions: ['android.permission.READ_SMS'] });
  phone.system.getState().documents.set(uri, new File([bytes], 'app.apk'));
}

function countCalls(method) {
  return calledMethods.filter(name => name === method).length;
}

async function inspectFile(bytes = buildApk()) {
  const uri = registerFile(bytes);
  return { uri, file: (await probe.parseApk(uri)).content };
}

describe('parseApk', () => {
  const compressedBundle = buildBundle({ isDeflated: true });

  test('reads a pipe through a copy', async () => {
    phone.apk.setState({ areDocumentsPipes: true });
    expect((await inspectFile()).file.apk.label).toBe('Trail Maps');
  });

  test('closes the bundle and its unpacked base', async () => {
    expect((await probe.parseApk(registerFile(compressedBundle))).status).toBe(
      'read',
    );
    expect(countCalls('closeHandle')).toBe(2);
  });

  test('closes a file that it refuses', async () => {
    await probe.parseApk(registerFile(new Uint8Array(0)));
    expect(countCalls('closeHandle')).toBe(1);
  });

  test('reports that there is no space to unpack', async () => {
    phone.system.setState({ isStorageFull: true });
    expect(await probe.parseApk(registerFile(compressedBundle))).toEqual({
      status: 'unreadable',
      reason: 'noSpace',
    });
  });

  test('refuses a base that does not inflate to its declared size', async () => {
    const uri = registerFile(
      buildBundle({ isDeflated: true, declaredSize: 10 }),
    );
    expect(await probe.parseApk(uri)).toEqual({
      status: 'invalid',
      reason: 'damagedZip',
    });
  });

  test('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onUnpackStart: () => controller.abort(),
    };
    expect(
      await probe.parseApk(registerFile(compressedBundle), options),
    ).toEqual({ status: 'unreadable', reason: 'cancelled' });
  });

  test.each([
    ['openFile', 'denied', 'denied'],
    ['readFileRange', 'throw', 'error'],
    ['readFileRange', 'invalid', 'error'],
  ])(
    'does not report a file as invalid if %s has the fault %s',
    async (method, fault, reason) => {
      phone.system.setState({ faults: { [method]: fault } });
      expect(await probe.parseApk(registerFile())).toEqual({
        status: 'unreadable',
        reason,
      });
    },
  );
});

describe('verifyApk', () => {
  beforeEach(() => phone.apk.setState({ archiveParserResult: 'always' }));

  test("reports Android's result", async () => {
    const { uri, file } = await inspectFile();
    expect(await probe.verifyApk(uri, file)).toBe('verified');
  });

  test('does not check a file that has changed', async () => {
    const { uri, file } = await inspectFile();
    replaceFile(uri);
    expect(await probe.verifyApk(uri, file)).toBe('notChecked');
  });

  test('does not report a failed call as a bad signature', async () => {
    const { uri, file } = await inspectFile();
    phone.system.setState({ faults: { parseArchive: 'throw' } });
    expect(await probe.verifyApk(uri, file)).toBe('notChecked');
  });
});

describe('installApk', () => {
  test('does not install a file that has changed', async () => {
    const { uri, file } = await inspectFile();
    replaceFile(uri);
    expect(await probe.installApk(uri, file)).toBe('fileChanged');
    expect(countCalls('startInstaller')).toBe(0);
  });

  test('reports that there is no space for the copy', async () => {
    const { uri, file } = await inspectFile();
    phone.system.setState({ isStorageFull: true });
    expect(await probe.installApk(uri, file)).toBe('noSpace');
  });
});

test('an app that the manufacturer hides is not reported as uninstalled', async () => {
  phone.apps.setState({ hasVendorFilter: true });
  expect(
    (await probe.getInstallTarget(PACKAGE_NAMES.chat)).installedApp,
  ).toEqual({ missing: 'denied' });
});

test('an incoming file is reported once', async () => {
  sendIncomingFile(phone, new File([], 'app.apk'));
  const files = [
    await probe.takeIncomingFile(),
    await probe.takeIncomingFile(),
  ];
  expect(files).toMatchObject([{ name: 'app.apk' }, null]);
});

test('only exported activities that Sonda may start are listed', async () => {
  const activities = await probe.listExportedActivities(PACKAGE_NAMES.chat);
  expect(activities.map(({ label }) => label)).toEqual([
    'Bubble Chat',
    'Settings',
    'Share',
  ]);
});

describe('a listing', () => {
  function createListing(paths) {
    const files = paths.map(path =>
      Object.assign(new File([], path.split('/').pop()), {
        webkitRelativePath: `root/${path}`,
      }),
    );
    return probe.createApkListing(registerDirectory(phone, files));
  }

  async function readRemainingPages(listing) {
    const pages = [await listing.readNextPage()];
    while (pages.at(-1).hasNextPage) pages.push(await listing.readNextPage());
    return pages;
  }

  test('selects APK and bundle files by name', async () => {
    const expectedNames = [
      'APP.APK',
      'app (1).apk',
      'app.apk.1',
      'a.apks',
      'a.xapk',
      'a.apkm',
    ];
    const [page] = await readRemainingPages(
      await createListing([...expectedNames, 'apk.txt', 'photos.zip']),
    );
    expect(page.documents.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('descends into subdirectories', async () => {
    const [page] = await readRemainingPages(
      await createListing(['backup/2026/app.apk']),
    );
    expect(page.documents).toMatchObject([
      { name: 'app.apk', parentNames: ['backup', '2026'] },
    ]);
  });

  test('returns a long directory in pages', async () => {
    const listing = await createListing(
      Array.from({ length: 2500 }, (_, index) => `${index}.apk`),
    );
    expect(
      (await readRemainingPages(listing)).map(page => page.documents.length),
    ).toEqual([1000, 1000, 500]);
  });

  test('counts the subdirectories that it cannot read', async () => {
    const listing = await createListing(
      ['a', 'b', 'c', 'd', 'e'].map(name => `${name}/app.apk`),
    );
    await listing.readNextPage();
    phone.system.setState({ faults: { openDirectory: 'denied' } });
    expect(await listing.readNextPage()).toMatchObject({
      skippedDirectoryCount: 2,
      hasNextPage: false,
    });
  });

  test('rejects if the root cannot be read', async () => {
    const listing = await probe.createApkListing('content://unknown');
    await expect(listing.readNextPage()).rejects.toMatchObject({
      reason: 'denied',
    });
  });
});
