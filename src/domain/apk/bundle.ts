import { enforceLimit, LIMITS } from './limits';
import type { ZipEntry } from './zip/directoryRecords';

const APK_ENTRY_NAME = /^(?!__MACOSX\/).*\.apk$/i;
// APKMirror and SAI write base.apk; bundletool writes the other two.
const BASE_ENTRY_NAME = /(^|\/)(base|base-master|universal)\.apk$/i;
const SPLIT_ENTRY_NAME =
  /(^|[/._])config\.|(^|\/)split_|^(splits|asset-slices)\//i;
const ABI_SPLIT_NAME =
  /[.-](arm64_v8a|armeabi_v7a|armeabi|x86_64|x86|riscv64)(_\d)?\.apk$/i;
const MAX_BASE_CANDIDATE_COUNT = 8;

interface BundleSplit {
  name: string;
  sizeBytes: number;
}

export interface Bundle {
  baseName: string;
  splits: BundleSplit[];
}

export function listApkEntries(entries: ZipEntry[]): ZipEntry[] {
  const apkEntries = entries.filter(({ name }) => APK_ENTRY_NAME.test(name));
  enforceLimit(LIMITS.bundleApkCount, apkEntries.length);
  return apkEntries;
}

function getBaseRank({ name }: ZipEntry): number {
  if (BASE_ENTRY_NAME.test(name)) return 0;
  return SPLIT_ENTRY_NAME.test(name) ? 2 : 1;
}

/** Lists base APK candidates by priority. An XAPK names its base after the package. */
export function listBaseCandidates(apkEntries: ZipEntry[]): ZipEntry[] {
  return [...apkEntries]
    .sort((left, right) => getBaseRank(left) - getBaseRank(right))
    .slice(0, MAX_BASE_CANDIDATE_COUNT);
}

/** Lists the other candidates whose names could equally be that of a base. */
export function listAlternativeBases(
  candidates: ZipEntry[],
  baseEntry: ZipEntry,
): ZipEntry[] {
  return candidates
    .slice(candidates.indexOf(baseEntry) + 1)
    .filter(entry => getBaseRank(entry) === getBaseRank(baseEntry));
}

export function describeBundle(
  apkEntries: ZipEntry[],
  baseEntry: ZipEntry,
): Bundle {
  return {
    baseName: baseEntry.name,
    splits: apkEntries
      .filter(entry => entry !== baseEntry)
      .map(({ name, size }) => ({ name, sizeBytes: size })),
  };
}

/** Reads ABIs from the names of the splits, where `-` is written as `_`. */
export function listSplitAbis({ splits }: Bundle): string[] {
  return splits
    .flatMap(({ name }) => ABI_SPLIT_NAME.exec(name)?.[1] ?? [])
    .map(abi => abi.toLowerCase().replace('_v', '-v'));
}
