import {
  buildApk,
  buildApkParts,
  buildManifest,
} from '../../support/apk/apkBuilder';
import {
  concatBytes,
  createCountingSource,
  createMemorySource,
  encodeUint32,
} from '../../support/apk/bytes';
import {
  readFromBytes,
  readFromSource,
  readFromSpec,
} from '../../support/apk/readTestApk';
import { buildZip } from '../../support/apk/zipBuilder';

test.each([
  ['a stored manifest', { manifestEntry: { isDeflated: false } }],
  ['an entry wrongly flagged as encrypted', { manifestEntry: { flags: 1 } }],
  [
    'an unknown compression method as stored',
    { manifestEntry: { isDeflated: false, method: 0x4d2 } },
  ],
  ['ZIP64 records', { zipOptions: { isZip64: true } }],
  [
    'offsets past 2 GB',
    { entries: [{ name: 'assets/maps.bin', content: 3e9 }] },
  ],
  [
    'offsets past 4 GB',
    {
      entries: [{ name: 'assets/maps.bin', content: 5e9 }],
      zipOptions: { isZip64: true },
    },
  ],
  [
    'a comment of the maximum size',
    { zipOptions: { comment: new Uint8Array(0xffff) } },
  ],
  [
    'a comment that contains an end signature',
    { zipOptions: { comment: concatBytes([encodeUint32(0x06054b50), 40]) } },
  ],
])('reads %s', async (_description, spec) => {
  expect(await readFromSpec(spec)).toMatchObject({
    packageName: 'com.example.trailmaps',
    signing: { schemes: ['v2'] },
  });
});

test('reads a directory that spans several pages', async () => {
  const entries = Array.from({ length: 8000 }, (_, index) => ({
    name: `res/drawable/icon_${index}.png`,
    content: 1,
  }));
  entries.push({ name: 'lib/x86/libmaps.so', content: 1 });
  expect((await readFromSpec({ entries })).abis).toEqual(['x86']);
});

test('lists each ABI that has a native library', async () => {
  const names = [
    'lib/x86_64/liba.so',
    'lib/arm64-v8a/liba.so',
    'lib/arm64-v8a/libb.so',
    'assets/lib/mips/liba.so',
    'lib/x86/notes.txt',
  ];
  const apk = await readFromSpec({
    entries: names.map(name => ({ name, content: 1 })),
  });
  expect(apk.abis).toEqual(['arm64-v8a', 'x86_64']);
});

test('does not read entries that it does not need', async () => {
  const parts = buildApkParts({
    entries: [
      { name: 'classes.dex', content: 50e6 },
      { name: 'resources.arsc', content: 20e6 },
    ],
  });
  const source = createCountingSource(createMemorySource(parts));
  await readFromSource(source);
  expect(source.readByteCount).toBeLessThan(3000);
});

const embeddingApk = buildApk({
  entries: [{ name: 'assets/inner.apk', content: buildApk() }],
});

test.each([
  ['an empty file', new Uint8Array(0), 'empty'],
  ['a text file', new TextEncoder().encode('<html>Not found</html>'), 'notZip'],
  ['a truncated file', buildApk().slice(0, -30), 'truncated'],
  [
    'a truncated file that embeds an APK',
    embeddingApk.slice(0, -30),
    'truncated',
  ],
  [
    'a zip without a manifest',
    buildZip([{ name: 'photo.jpg', content: 9 }]),
    'noManifest',
  ],
  ['a zip without entries', buildZip([]), 'noManifest'],
  [
    'a directory with missing records',
    buildApk({ zipOptions: { declaredEntryCount: 2 } }),
    'damagedZip',
  ],
  [
    'two manifests',
    buildApk({
      entries: [{ name: 'AndroidManifest.xml', content: buildManifest() }],
    }),
    'duplicateEntry',
  ],
  [
    'a plain-text manifest',
    buildApk({
      manifestEntry: {
        content: new TextEncoder().encode('<manifest package="a.b"/>'),
      },
    }),
    'damagedManifest',
  ],
  [
    'a manifest without a package',
    buildApk({ manifest: { package: undefined } }),
    'damagedManifest',
  ],
])('refuses %s', async (_description, bytes, reason) => {
  await expect(readFromBytes(bytes)).rejects.toMatchObject({ reason });
});

test('propagates the error of a failing source, whichever read fails', async () => {
  const parts = buildApkParts({
    application: { label: { reference: 0x7f010000 } },
    resources: [{ values: ['Maps'] }],
  });
  const completeRun = createCountingSource(createMemorySource(parts));
  await readFromSource(completeRun);
  const readError = new Error('EIO');
  for (
    let failingIndex = 0;
    failingIndex < completeRun.readCount;
    failingIndex += 1
  ) {
    const source = createCountingSource(createMemorySource(parts));
    const readRange = (offset, length) =>
      source.readCount === failingIndex
        ? Promise.reject(readError)
        : source.readRange(offset, length);
    await expect(readFromSource({ size: source.size, readRange })).rejects.toBe(
      readError,
    );
  }
});
