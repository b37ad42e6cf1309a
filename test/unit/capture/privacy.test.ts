import { PHONE_PROFILES } from '../../../dev/phones/profiles';
import { serializeCapture } from '../../../src/domain/capture/capture';
import {
  createEntry,
  createTestIndex,
} from '../../support/watch/indicatorFixtures';
import {
  createPermittedPhone,
  createReplayProbe,
  editResponse,
  getVerdicts,
  takeCapture,
} from './captureSupport';

const PRIVATE_TEXT = 'privatevalue';
const PRIVATE_FACT = { value: PRIVATE_TEXT };

function setField(key, fact) {
  return value => ({ ...value, [key]: fact });
}

function replaceEveryString(value) {
  return JSON.parse(JSON.stringify(value), (_key, entry) =>
    typeof entry === 'string' ? PRIVATE_TEXT : entry,
  );
}

function replaceEveryNumber(value) {
  return JSON.parse(JSON.stringify(value), (_key, entry) =>
    typeof entry === 'number' ? PRIVATE_TEXT : entry,
  );
}

function addFieldToEveryObject(value) {
  return JSON.parse(JSON.stringify(value), (_key, entry) => {
    const isObject =
      typeof entry === 'object' && entry !== null && !Array.isArray(entry);
    return isObject ? { ...entry, addedLater: PRIVATE_TEXT } : entry;
  });
}

async function editEveryResponse(source, editValue) {
  const methods = Object.keys((await takeCapture(source)).facts);
  return methods.reduce(
    (editedSource, method) => editResponse(editedSource, method, editValue),
    source,
  );
}

async function captureText(source, options) {
  return serializeCapture(await takeCapture(source, options));
}

test.each([
  [
    'an unlisted property',
    'readSystemProperties',
    text => `${text}[ro.serialno]: [${PRIVATE_TEXT}]\n`,
  ],
  [
    'a property key',
    'readSystemProperties',
    text => `${text}[ro.hardware.${PRIVATE_TEXT}]: [1]\n`,
  ],
  [
    'a multi-line property',
    'readSystemProperties',
    text => `${text}[persist.owner]: [first\n${PRIVATE_TEXT}]\n`,
  ],
  [
    'a build property',
    'readSystemProperties',
    text =>
      `${text}[ro.build.display.id]: [aosp 13 eng.${PRIVATE_TEXT}.20230101 test-keys]\n`,
  ],
  [
    'the fingerprint',
    'readDeviceBasics',
    setField('fingerprint', {
      value: `a/b/c:13/TQ3A/eng.j.${PRIVATE_TEXT}:user/test-keys`,
    }),
  ],
  [
    'the kernel release',
    'readOsBuild',
    setField('kernelRelease', {
      value: `4.14.190-${PRIVATE_TEXT}@laptop-perf+`,
    }),
  ],
  ['the time zone', 'readOsBuild', setField('timeZone', PRIVATE_FACT)],
  [
    'cpuinfo',
    'readCpuIdentity',
    setField('cpuinfo', {
      value: `processor\t: 0\rSerial\t\t: ${PRIVATE_TEXT}\n`,
    }),
  ],
  [
    'meminfo',
    'readMemoryDetails',
    setField('meminfo', {
      value: `MemFree: 1 kB\nVendorId: ${PRIVATE_TEXT}\n`,
    }),
  ],
  [
    'a mount point',
    'readMountTable',
    text => `${text}/dev/fuse /storage/${PRIVATE_TEXT} fuse rw 0 0\n`,
  ],
  [
    'a mount device or option',
    'readMountTable',
    () =>
      `/dev/${PRIVATE_TEXT} /system overlay ro,upperdir=/${PRIVATE_TEXT} 0 0\n`,
  ],
  [
    'a volume label',
    'readStorageDetails',
    setField('volumes', { value: [{ description: PRIVATE_FACT }] }),
  ],
  [
    'an APK path',
    'listPackages',
    () => [
      {
        packageName: 'com.example.app',
        sourceDir: `/mnt/expand/${PRIVATE_TEXT}/app/base.apk`,
      },
    ],
  ],
  [
    'a system app version',
    'listPackages',
    () => [
      { packageName: 'android', versionName: `13-eng.${PRIVATE_TEXT}.2023` },
    ],
  ],
  [
    'an exception message',
    'readOsBuild',
    setField('board', {
      missing: 'denied',
      detail: `java.lang.SecurityException: ${PRIVATE_TEXT}`,
    }),
  ],
  [
    'an exception class',
    'readOsBuild',
    setField('board', {
      missing: 'error',
      detail: `com.${PRIVATE_TEXT}.HookException`,
    }),
  ],
  ['any Wi-Fi text', 'readWifi', replaceEveryString],
  ['any SIM text', 'readTelephony', replaceEveryString],
  ['any Bluetooth text', 'readBluetooth', replaceEveryString],
  [
    'any certificate or proxy text',
    'readProtectionSettings',
    replaceEveryString,
  ],
])(
  'a private value in %s is not captured',
  async (_location, method, injectValue) => {
    const source = editResponse(
      createPermittedPhone('managed').source,
      method,
      injectValue,
    );
    expect(await source[method]()).toContain(PRIVATE_TEXT);
    expect(await captureText(source)).not.toContain(PRIVATE_TEXT);
  },
);

test('a rejected call keeps its exception class and loses its message', async () => {
  const readWifi = () => Promise.reject(new TypeError(PRIVATE_TEXT));
  const { facts } = await takeCapture({
    ...createPermittedPhone().source,
    readWifi,
  });
  expect(facts.readWifi).toEqual({ missing: 'error', detail: 'TypeError' });
});

test.each([
  ['a field that is not on the allow-list', addFieldToEveryObject],
  ['text in a numeric field', replaceEveryNumber],
])(
  '%s is not captured from any response',
  async (_description, injectValue) => {
    const source = await editEveryResponse(
      createPermittedPhone('managed').source,
      injectValue,
    );
    expect(await source.readDisplay()).toContain(PRIVATE_TEXT);
    expect(await captureText(source)).not.toContain(PRIVATE_TEXT);
  },
);

test('a capture starts no scan, listener or key generation', async () => {
  const { source, calledMethods } = createPermittedPhone();
  await takeCapture(source);
  expect(
    calledMethods.filter(method => !/^(read|list|stat)[A-Z]/.test(method)),
  ).toEqual([]);
});

describe.each(PHONE_PROFILES)('%s without the app list', profile => {
  test('names no package', async () => {
    const { phone, source } = createPermittedPhone(profile);
    const fileText = await captureText(source, { includesApps: false });
    const packageNames = phone.apps.getState().apps.map(app => app.packageName);
    // The platform's own package, `android`, is a substring of its constants.
    expect(
      packageNames.filter(
        name => name !== 'android' && fileText.includes(name),
      ),
    ).toEqual([]);
  });

  test('passes no check that needs the list', async () => {
    const probe = await createReplayProbe(
      createPermittedPhone(profile).source,
      { includesApps: false },
    );
    const audit = await probe.runAudit(createTestIndex(createEntry()));
    const verdicts = getVerdicts(audit);
    const dependentIds = [
      'admin',
      'overlay',
      'hidden',
      'mdm',
      'root',
      'watchers',
      'stalkerware',
    ];
    expect(dependentIds.filter(id => verdicts[id].status === 'pass')).toEqual(
      [],
    );
  });
});
