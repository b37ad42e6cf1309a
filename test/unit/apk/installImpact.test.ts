import { assessInstall } from '../../../src/domain/apk/install/installImpact';
import {
  buildApk,
  buildBundle,
  DEFAULT_CERTIFICATE,
} from '../../support/apk/apkBuilder';
import {
  buildCertificate,
  buildPkcs7,
} from '../../support/apk/certificateBuilder';
import { readFromBytes } from '../../support/apk/readTestApk';
import { createElement } from '../../support/apk/xmlBuilder';

const OTHER_CERTIFICATE = buildCertificate('Other');
const UNREAD = { missing: 'timeout' };
const CAMERA = 'android.permission.CAMERA';
const INTERNET = 'android.permission.INTERNET';
const READ_SMS = 'android.permission.READ_SMS';
const X86_LIBRARY = { name: 'lib/x86/libmaps.so', content: 1 };
const V1_ONLY_SPEC = {
  schemes: [],
  entries: [
    { name: 'META-INF/CERT.SF', content: 10 },
    { name: 'META-INF/CERT.RSA', content: buildPkcs7(DEFAULT_CERTIFICATE) },
  ],
};
const COMPRESSED_TABLE_SPEC = {
  entries: [{ name: 'resources.arsc', content: 10, isDeflated: true }],
};

function createInstalledTarget(overrides = {}) {
  const app = {
    versionCode: 42,
    permissions: { value: [] },
    signing: { value: { signers: [DEFAULT_CERTIFICATE], pastSigners: [] } },
    ...overrides,
  };
  return { installedApp: { value: app } };
}

async function assessFile(bytes, targetOverrides = {}) {
  const target = {
    sdk: 36,
    supportedAbis: ['arm64-v8a'],
    installedApp: { value: null },
    ...targetOverrides,
  };
  return assessInstall(await readFromBytes(bytes), target);
}

function assessSpec(spec, targetOverrides = {}) {
  return assessFile(buildApk(spec), targetOverrides);
}

async function getPermissionChanges(spec, installedNames) {
  const permissions = { value: installedNames.map(name => ({ name })) };
  return (await assessSpec(spec, createInstalledTarget({ permissions })))
    .permissionChanges;
}

describe('the version change', () => {
  test.each([
    ['newApp', {}],
    ['update', createInstalledTarget({ versionCode: 41 })],
    ['sameVersion', createInstalledTarget()],
    ['downgrade', createInstalledTarget({ versionCode: 43 })],
    ['unknown', { installedApp: UNREAD }],
  ])('can be %s', async (expected, target) => {
    expect((await assessSpec({}, target)).versionChange).toBe(expected);
  });

  test('counts versionCodeMajor', async () => {
    const target = createInstalledTarget({ versionCode: 2 ** 32 + 42 });
    expect(
      (await assessSpec({ manifest: { versionCodeMajor: 1 } }, target))
        .versionChange,
    ).toBe('sameVersion');
  });
});

describe('the signer match', () => {
  const createSigningFact = (signers, pastSigners = []) => ({
    signing: { value: { signers, pastSigners } },
  });
  const rotatedScheme = {
    scheme: 'v3',
    signers: [OTHER_CERTIFICATE],
    lineage: [DEFAULT_CERTIFICATE, OTHER_CERTIFICATE],
  };

  test.each([
    ['the same key', 'same', {}, {}],
    [
      'a key rotated from the installed one',
      'rotated',
      { schemes: [rotatedScheme] },
      {},
    ],
    [
      'a key that the installed app has replaced',
      'earlierKey',
      {},
      createSigningFact([OTHER_CERTIFICATE], [DEFAULT_CERTIFICATE]),
    ],
    ['another key', 'different', {}, createSigningFact([OTHER_CERTIFICATE])],
    [
      'only one of two signers',
      'different',
      {},
      createSigningFact([DEFAULT_CERTIFICATE, OTHER_CERTIFICATE]),
    ],
    ['an unsigned file', 'unknown', { schemes: [] }, {}],
    ['an unread installed signer', 'unknown', {}, { signing: UNREAD }],
  ])('of %s is %s', async (_description, expected, spec, appOverrides) => {
    expect(
      (await assessSpec(spec, createInstalledTarget(appOverrides))).signerMatch,
    ).toBe(expected);
  });
});

describe('the permission changes', () => {
  test('list what is added and removed', async () => {
    const changes = await getPermissionChanges(
      { permissions: [INTERNET, READ_SMS] },
      [INTERNET, CAMERA],
    );
    expect(changes).toEqual({ added: [READ_SMS], removed: [CAMERA] });
  });

  test('omit a permission whose maxSdkVersion is below the phone', async () => {
    const manifestChildren = [
      createElement('uses-permission', { name: CAMERA, maxSdkVersion: 28 }),
    ];
    expect(
      (await getPermissionChanges({ manifestChildren }, [])).added,
    ).toEqual([]);
  });

  test('omit permissions that Android adds by itself', async () => {
    const installedNames = [
      'WRITE_EXTERNAL_STORAGE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VIDEO',
      'POST_NOTIFICATIONS',
    ].map(name => `android.permission.${name}`);
    const spec = {
      permissions: [installedNames[0]],
      usesSdk: { targetSdkVersion: 30 },
    };
    expect((await getPermissionChanges(spec, installedNames)).removed).toEqual(
      [],
    );
  });

  test('are unknown if the installed permissions were not read', async () => {
    expect(
      (await assessSpec({}, createInstalledTarget({ permissions: UNREAD })))
        .permissionChanges,
    ).toBeNull();
  });
});

describe('the blockers', () => {
  const createTargetSpec = targetSdkVersion => ({
    usesSdk: { minSdkVersion: 21, targetSdkVersion },
  });

  test.each([
    ['a compatible file', [], { usesSdk: { minSdkVersion: 36 } }, {}],
    [
      'a higher minimum SDK',
      ['needsNewerAndroid'],
      { usesSdk: { minSdkVersion: 37 } },
      {},
    ],
    [
      'a preview SDK',
      ['needsNewerAndroid'],
      { usesSdk: { minSdkVersion: 'Baklava' } },
      {},
    ],
    ['a foreign ABI', ['needsOtherProcessor'], { entries: [X86_LIBRARY] }, {}],
    [
      'a secondary ABI',
      [],
      { entries: [X86_LIBRARY] },
      { supportedAbis: ['x86_64', 'x86'] },
    ],
    [
      'target 23 on API 35',
      ['targetTooOld'],
      createTargetSpec(23),
      { sdk: 35 },
    ],
    ['target 23 on API 34', [], createTargetSpec(23), { sdk: 34 }],
    [
      'target 22 on API 34',
      ['targetTooOld'],
      createTargetSpec(22),
      { sdk: 34 },
    ],
    ['target 22 on API 33', [], createTargetSpec(22), { sdk: 33 }],
    ['an undeclared target', ['targetTooOld'], createTargetSpec(undefined), {}],
    ['an unsigned file', ['unsigned'], { schemes: [] }, {}],
    ['a v1 signature with target 35', ['v1SignatureOnly'], V1_ONLY_SPEC, {}],
    [
      'a v1 signature with target 29',
      [],
      { ...V1_ONLY_SPEC, ...createTargetSpec(29) },
      {},
    ],
    ['a v1 signature on API 29', [], V1_ONLY_SPEC, { sdk: 29 }],
    [
      'a compressed table on API 30',
      ['compressedResources'],
      COMPRESSED_TABLE_SPEC,
      { sdk: 30 },
    ],
    ['a compressed table on API 29', [], COMPRESSED_TABLE_SPEC, { sdk: 29 }],
    ['a test build', ['testOnly'], { application: { testOnly: true } }, {}],
    ['a split', ['loneSplit'], { manifest: { split: 'config.en' } }, {}],
    [
      'a base without its splits',
      ['missingSplits'],
      { manifest: { isSplitRequired: true } },
      {},
    ],
  ])('of %s are %j', async (_description, expected, spec, target) => {
    expect((await assessSpec(spec, target)).blockers).toEqual(expected);
  });

  test('of a bundle do not include missing splits', async () => {
    const bundle = buildBundle({
      content: buildApk({ manifest: { isSplitRequired: true } }),
    });
    expect((await assessFile(bundle)).blockers).toEqual([]);
  });
});

test.each([{ sdk: null }, { supportedAbis: null }])(
  'compatibility is unknown with %j',
  async target => {
    expect(
      (await assessSpec({ entries: [X86_LIBRARY] }, target))
        .isCompatibilityKnown,
    ).toBe(false);
  },
);
