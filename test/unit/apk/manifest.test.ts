import { listPermissionNames } from '../../../src/domain/apk/manifest/packageInfo';
import { buildManifest } from '../../support/apk/apkBuilder';
import { concatBytes, encodeUint32 } from '../../support/apk/bytes';
import { readFromSpec } from '../../support/apk/readTestApk';
import { createElement } from '../../support/apk/xmlBuilder';

const CAMERA = 'android.permission.CAMERA';
const EXPECTED_FIELDS = {
  packageName: 'com.example.trailmaps',
  label: 'Trail Maps',
  versionName: '4.2.0',
  versionCode: 42,
  minSdk: 26,
  targetSdk: 35,
};

function patchManifest(offset, bytes) {
  const content = buildManifest();
  content.set(bytes, offset);
  return { manifestEntry: { content } };
}

async function readComponent(element, spec = {}) {
  const { components } = await readFromSpec({ components: [element], ...spec });
  return components[0];
}

test.each([
  ['a UTF-16 string pool', {}],
  ['a UTF-8 string pool', { xmlOptions: { isUtf8: true } }],
  ['empty attribute names', { xmlOptions: { obfuscatedName: '' } }],
  ['misleading attribute names', { xmlOptions: { obfuscatedName: 'package' } }],
  ['a wrong root chunk type', patchManifest(0, [0, 0])],
  ['an overstated string count', patchManifest(16, encodeUint32(0x7fffffff))],
  [
    'trailing bytes',
    { manifestEntry: { content: concatBytes([buildManifest(), 99]) } },
  ],
])('reads a manifest with %s', async (_description, spec) => {
  expect(await readFromSpec(spec)).toMatchObject(EXPECTED_FIELDS);
});

test('reports undeclared fields as null', async () => {
  const apk = await readFromSpec({
    manifest: { versionCode: undefined, versionName: undefined },
    usesSdk: { minSdkVersion: undefined, targetSdkVersion: undefined },
    application: { label: undefined },
  });
  expect(apk).toMatchObject({
    label: null,
    versionName: null,
    versionCode: null,
    minSdk: null,
    targetSdk: null,
  });
});

test.each([true, false])(
  'decodes a long non-ASCII label (isUtf8: %s)',
  async isUtf8 => {
    const label = '地图 🗺️ '.repeat(30);
    expect(
      (await readFromSpec({ application: { label }, xmlOptions: { isUtf8 } }))
        .label,
    ).toBe(label);
  },
);

test('keeps the codename of a preview SDK', async () => {
  expect(
    (await readFromSpec({ usesSdk: { minSdkVersion: 'Baklava' } })).minSdk,
  ).toBe('Baklava');
});

test('reads a manifest that inflates in several chunks', async () => {
  const components = Array.from({ length: 3000 }, (_, index) =>
    createElement('activity', { name: `.Screen${index}` }),
  );
  expect((await readFromSpec({ components })).components).toHaveLength(3000);
});

describe('permissions', () => {
  test('are sorted and unique across both element names', async () => {
    const apk = await readFromSpec({
      permissions: [CAMERA, CAMERA],
      manifestChildren: [
        createElement('uses-permission-sdk-23', { name: 'a.b' }),
      ],
    });
    expect(listPermissionNames(apk, null)).toEqual(['a.b', CAMERA]);
  });

  test.each([
    [28, [CAMERA]],
    [29, []],
    [null, [CAMERA]],
  ])(
    'with maxSdkVersion 28 on API level %s are %j',
    async (deviceSdk, expected) => {
      const apk = await readFromSpec({
        manifestChildren: [
          createElement('uses-permission', { name: CAMERA, maxSdkVersion: 28 }),
        ],
      });
      expect(listPermissionNames(apk, deviceSdk)).toEqual(expected);
    },
  );

  test('inside <application> are ignored', async () => {
    const apk = await readFromSpec({
      components: [createElement('uses-permission', { name: CAMERA })],
    });
    expect(apk.permissionRequests).toEqual([]);
  });
});

describe('a component', () => {
  const intentFilter = [createElement('intent-filter')];

  test.each([
    ['.Main', 'com.example.trailmaps.Main'],
    ['Main', 'com.example.trailmaps.Main'],
    ['org.example.Main', 'org.example.Main'],
  ])('named %s has the class %s', async (name, expected) => {
    expect(
      (await readComponent(createElement('activity', { name }))).className,
    ).toBe(expected);
  });

  test.each([
    ['no intent filter', createElement('service'), false],
    ['an intent filter', createElement('service', {}, intentFilter), true],
    [
      'an explicit value',
      createElement('service', { exported: false }, intentFilter),
      false,
    ],
    [
      'an unresolvable value',
      createElement('service', { exported: { reference: 0x7f050000 } }),
      null,
    ],
  ])(
    'derives its export state from %s',
    async (_description, element, expected) => {
      expect((await readComponent(element)).isExported).toBe(expected);
    },
  );

  test('that is a provider is exported by default below target 17', async () => {
    const provider = await readComponent(createElement('provider'), {
      usesSdk: { targetSdkVersion: 16 },
    });
    expect(provider.isExported).toBe(true);
  });

  test.each([
    ['receiver', 'BIND_DEVICE_ADMIN', 'deviceAdmin'],
    ['service', 'BIND_ACCESSIBILITY_SERVICE', 'accessibilityService'],
    ['service', 'BIND_NOTIFICATION_LISTENER_SERVICE', 'notificationListener'],
    ['activity', 'BIND_ACCESSIBILITY_SERVICE', null],
  ])(
    'that is a %s guarded by %s has the role %s',
    async (elementName, permission, expected) => {
      const element = createElement(elementName, {
        permission: `android.permission.${permission}`,
      });
      expect((await readComponent(element)).role).toBe(expected);
    },
  );

  test("inherits a role from the application's permission", async () => {
    const service = await readComponent(createElement('service'), {
      application: {
        permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE',
      },
    });
    expect(service.role).toBe('accessibilityService');
  });

  test('has an unread role if its permission cannot be resolved', async () => {
    const service = createElement('service', {
      permission: { reference: 0x7f050000 },
    });
    expect((await readComponent(service)).role).toBe('unread');
  });

  test('is a device admin by its metadata alone', async () => {
    const metadata = createElement('meta-data', {
      name: 'android.app.device_admin',
    });
    expect(
      (await readComponent(createElement('receiver', {}, [metadata]))).role,
    ).toBe('deviceAdmin');
  });
});

test.each([
  [
    {},
    { isDebuggable: false, usesCleartextTraffic: false, requiresSplits: false },
  ],
  [{ application: { debuggable: true } }, { isDebuggable: true }],
  [
    { application: { usesCleartextTraffic: true } },
    { usesCleartextTraffic: true },
  ],
  [{ usesSdk: { targetSdkVersion: 27 } }, { usesCleartextTraffic: true }],
  [
    { application: { networkSecurityConfig: { reference: 0x7f100000 } } },
    { hasNetworkSecurityConfig: true },
  ],
  [{ manifest: { requiredSplitTypes: 'base__abi' } }, { requiresSplits: true }],
  [{ manifest: { requiredSplitTypes: '' } }, { requiresSplits: false }],
])('reads the flags of %j as %j', async (spec, expected) => {
  expect((await readFromSpec(spec)).flags).toMatchObject(expected);
});
