import { readApkFile } from '../../../src/domain/apk/readApkFile';
import {
  buildApk,
  buildBundle,
  createSplitEntry,
} from '../../support/apk/apkBuilder';
import { createMemorySource } from '../../support/apk/bytes';
import { readFromBytes, readFromSource } from '../../support/apk/readTestApk';
import { buildZip, buildZipParts } from '../../support/apk/zipBuilder';

test.each([
  ['APKM', 'base.apk', 'split_config.en.apk'],
  ['XAPK', 'com.example.trailmaps.apk', 'config.en.apk'],
  ['XAPK with a feature split', 'com.example.trailmaps.apk', 'offline.apk'],
  ['bundletool APKS', 'splits/base-master.apk', 'splits/base-en.apk'],
])('finds the base of an %s', async (_format, baseName, splitName) => {
  const bytes = buildZip([
    createSplitEntry('config.en', splitName),
    { name: baseName, content: buildApk() },
  ]);
  expect((await readFromBytes(bytes)).bundle).toMatchObject({
    baseName,
    splits: [{ name: splitName }],
  });
});

test('reads a stored base in place', async () => {
  const inflateRange = jest.fn();
  await readApkFile(createMemorySource([buildBundle()]), {
    deviceSdk: null,
    inflateRange,
  });
  expect(inflateRange).not.toHaveBeenCalled();
});

test('reads a compressed base through inflateRange', async () => {
  expect(
    (await readFromBytes(buildBundle({ isDeflated: true }))).apk.label,
  ).toBe('Trail Maps');
});

test('reads a base that starts past 2 GB', async () => {
  const parts = buildZipParts([
    { name: 'Android/obb/main.obb', content: 3e9 },
    { name: 'base.apk', content: buildApk() },
  ]);
  expect((await readFromSource(createMemorySource(parts))).apk.label).toBe(
    'Trail Maps',
  );
});

test('adds the ABIs of the splits', async () => {
  expect((await readFromBytes(buildBundle())).apk.abis).toEqual(['arm64-v8a']);
});

test('does not treat an APK that embeds another as a bundle', async () => {
  const bytes = buildApk({
    entries: [{ name: 'base.apk', content: buildApk() }],
  });
  expect((await readFromBytes(bytes)).bundle).toBeNull();
});

test('refuses a bundle that holds only splits', async () => {
  await expect(
    readFromBytes(buildZip([createSplitEntry('config.en')])),
  ).rejects.toMatchObject({ reason: 'noBaseApk' });
});

test('refuses a zip of unrelated APKs', async () => {
  const bytes = buildZip([
    { name: 'maps.apk', content: buildApk() },
    {
      name: 'notes.apk',
      content: buildApk({ manifest: { package: 'com.example.notes' } }),
    },
  ]);
  await expect(readFromBytes(bytes)).rejects.toMatchObject({
    reason: 'severalApps',
  });
});

test('does not unpack the splits beside base.apk', async () => {
  const inflateRange = jest.fn();
  const bytes = buildZip([
    { name: 'base.apk', content: buildApk() },
    { ...createSplitEntry('offline', 'offline.apk'), isDeflated: true },
  ]);
  await readApkFile(createMemorySource([bytes]), {
    deviceSdk: null,
    inflateRange,
  });
  expect(inflateRange).not.toHaveBeenCalled();
});

test('names an Android App Bundle as the reason for refusing it', async () => {
  const bytes = buildZip([
    { name: 'BundleConfig.pb', content: 10 },
    { name: 'base/manifest/AndroidManifest.xml', content: 10 },
  ]);
  await expect(readFromBytes(bytes)).rejects.toMatchObject({
    reason: 'appBundle',
  });
});
