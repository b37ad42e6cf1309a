import type { ByteSource } from './byteSource';
import { isEntryNameRelevant, RESOURCE_TABLE_ENTRY_NAME } from './entryNames';
import { rejectMalformedApk } from './InvalidApkError';
import {
  type ApplicationFlags,
  readApplicationFlags,
} from './manifest/applicationFlags';
import { type ApkComponent, readComponents } from './manifest/components';
import { ManifestDocument } from './manifest/ManifestDocument';
import {
  getTargetApiLevel,
  type PackageInfo,
  readPackageInfo,
} from './manifest/packageInfo';
import { type ApkSigning, readSigning } from './signing/apkSigning';
import type { ZipEntry } from './zip/directoryRecords';
import { ZipArchive } from './zip/ZipArchive';

const NATIVE_LIBRARY_PATH = /^lib\/([^/]+)\/[^/]+\.so$/;

export interface ApkSummary extends PackageInfo {
  label: string | null;
}

interface ApkManifest extends ApkSummary {
  /** Set if the file is one split of an app instead of its base. */
  splitName: string | null;
  flags: ApplicationFlags;
  components: ApkComponent[];
}

export interface Apk extends ApkManifest {
  abis: string[];
  isResourceTableCompressed: boolean;
  signing: ApkSigning;
}

export function openArchive(source: ByteSource): Promise<ZipArchive> {
  return ZipArchive.open(source, isEntryNameRelevant);
}

async function readSummaryFields(
  manifest: ManifestDocument,
): Promise<ApkSummary> {
  const packageInfo = await readPackageInfo(manifest);
  const label = await manifest.readText(manifest.application, 'label');
  return { label, ...packageInfo };
}

async function readManifestFields(
  manifest: ManifestDocument,
): Promise<ApkManifest> {
  const summary = await readSummaryFields(manifest);
  const targetApiLevel = getTargetApiLevel(summary);
  return {
    splitName: manifest.splitName,
    flags: await readApplicationFlags(manifest, targetApiLevel),
    components: await readComponents(manifest, targetApiLevel),
    ...summary,
  };
}

function listAbis(entries: ZipEntry[]): string[] {
  const abis = entries.flatMap(
    ({ name }) => NATIVE_LIBRARY_PATH.exec(name)?.[1] ?? [],
  );
  return [...new Set(abis)].sort();
}

/** Reads what a row of the explorer shows, without components or signatures. */
export async function readApkSummary(archive: ZipArchive): Promise<ApkSummary> {
  const manifest = await ManifestDocument.open(archive);
  return rejectMalformedApk(readSummaryFields(manifest), 'damagedManifest');
}

export async function readApk(
  archive: ZipArchive,
  deviceSdk: number | null,
): Promise<Apk> {
  const entries = await archive.listEntries();
  const manifest = await ManifestDocument.open(archive);
  const manifestFields = await rejectMalformedApk(
    readManifestFields(manifest),
    'damagedManifest',
  );
  const resourceTable = await archive.findEntry(RESOURCE_TABLE_ENTRY_NAME);
  return {
    abis: listAbis(entries),
    isResourceTableCompressed: resourceTable?.isDeflated ?? false,
    signing: await readSigning(archive, deviceSdk),
    ...manifestFields,
  };
}
