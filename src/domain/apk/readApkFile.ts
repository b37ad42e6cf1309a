import {
  type Bundle,
  describeBundle,
  listAlternativeBases,
  listApkEntries,
  listBaseCandidates,
  listSplitAbis,
} from './bundle';
import { assertRange, type ByteSource, sliceSource } from './byteSource';
import { APP_BUNDLE_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './entryNames';
import { InvalidApkError, rejectMalformedApk } from './InvalidApkError';
import { ManifestDocument } from './manifest/ManifestDocument';
import {
  type Apk,
  type ApkSummary,
  openArchive,
  readApk,
  readApkSummary,
} from './readApk';
import type { ZipEntry } from './zip/directoryRecords';
import type { ZipArchive } from './zip/ZipArchive';

export interface DeflatedRange {
  offset: number;
  compressedSize: number;
  size: number;
}

interface ReadOptions {
  /** Selects the signers that this API level uses. `null` selects the newest. */
  deviceSdk: number | null;
  /** Inflates a compressed base APK, which is too large for JavaScript. */
  inflateRange(range: DeflatedRange): Promise<ByteSource>;
}

export interface ApkFile {
  /** The file itself, or the base APK of a bundle. */
  apk: Apk;
  bundle: Bundle | null;
  sizeBytes: number;
}

export type ApkFileSummary = { apk: ApkSummary } | { bundleApkCount: number };

/** Returns `null` for a plain APK. The content decides, never the file's name. */
async function findBundleEntries(
  archive: ZipArchive,
): Promise<ZipEntry[] | null> {
  if ((await archive.findEntry(MANIFEST_ENTRY_NAME)) !== null) return null;
  const apkEntries = listApkEntries(await archive.listEntries());
  if (apkEntries.length > 0) return apkEntries;
  const isAppBundle = (await archive.findEntry(APP_BUNDLE_ENTRY_NAME)) !== null;
  throw new InvalidApkError(isAppBundle ? 'appBundle' : 'noManifest');
}

async function openBundleEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  options: ReadOptions,
): Promise<ByteSource> {
  const { isDeflated, compressedSize, size } = entry;
  const offset = await archive.readDataOffset(entry);
  if (!isDeflated) return sliceSource(archive.source, offset, size);
  assertRange(archive.source.size, offset, compressedSize);
  return options.inflateRange({ offset, compressedSize, size });
}

async function openInnerApk(
  archive: ZipArchive,
  entry: ZipEntry,
  options: ReadOptions,
): Promise<ZipArchive> {
  const source = await rejectMalformedApk(
    openBundleEntry(archive, entry, options),
    'damagedZip',
  );
  const innerArchive = await openArchive(source);
  if ((await findBundleEntries(innerArchive)) !== null)
    throw new InvalidApkError('nestingLimit');
  return innerArchive;
}

// Otherwise a zip of unrelated APKs would be shown as its first app, with splits.
async function assertSamePackage(
  archive: ZipArchive,
  entries: ZipEntry[],
  expectedPackageName: string,
  options: ReadOptions,
): Promise<void> {
  for (const entry of entries) {
    const innerArchive = await openInnerApk(archive, entry, options);
    const { packageName } = await ManifestDocument.open(innerArchive);
    if (packageName !== expectedPackageName)
      throw new InvalidApkError('severalApps');
  }
}

async function readBundle(
  archive: ZipArchive,
  apkEntries: ZipEntry[],
  options: ReadOptions,
): Promise<ApkFile> {
  const candidates = listBaseCandidates(apkEntries);
  for (const entry of candidates) {
    const innerArchive = await openInnerApk(archive, entry, options);
    const apk = await readApk(innerArchive, options.deviceSdk);
    if (apk.splitName !== null) continue;
    const alternativeBases = listAlternativeBases(candidates, entry);
    await assertSamePackage(
      archive,
      alternativeBases,
      apk.packageName,
      options,
    );
    const bundle = describeBundle(apkEntries, entry);
    const abis = [...new Set([...apk.abis, ...listSplitAbis(bundle)])].sort();
    return { apk: { ...apk, abis }, bundle, sizeBytes: archive.source.size };
  }
  throw new InvalidApkError('noBaseApk');
}

/** Reads an APK or a bundle. Rejects with an `InvalidApkError` or the source's error. */
export async function readApkFile(
  source: ByteSource,
  options: ReadOptions,
): Promise<ApkFile> {
  const archive = await openArchive(source);
  const apkEntries = await findBundleEntries(archive);
  if (apkEntries !== null) return readBundle(archive, apkEntries, options);
  const apk = await readApk(archive, options.deviceSdk);
  return { apk, bundle: null, sizeBytes: source.size };
}

/** Like `readApkFile`, but reads no signature and unpacks nothing. */
export async function readApkFileSummary(
  source: ByteSource,
): Promise<ApkFileSummary> {
  const archive = await openArchive(source);
  const apkEntries = await findBundleEntries(archive);
  return apkEntries === null
    ? { apk: await readApkSummary(archive) }
    : { bundleApkCount: apkEntries.length };
}
