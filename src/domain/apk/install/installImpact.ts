import type { InstalledApp } from '../../apps/installedApp';
import { type Fact, getValueOrNull, isKnown } from '../../facts';
import {
  getLongVersionCode,
  getMinApiLevel,
  getTargetApiLevel,
  listPermissionNames,
} from '../manifest/packageInfo';
import type { Apk } from '../readApk';
import type { ApkFile } from '../readApkFile';
import {
  comparePermissions,
  type PermissionChanges,
} from './permissionChanges';
import { compareSigners, type SignerMatch } from './signerMatch';

const ANDROID_11_API_LEVEL = 30;

/** The phone that a file would be installed on. `null` means not read. */
export interface InstallTarget {
  sdk: number | null;
  supportedAbis: string[] | null;
  canRequestInstalls: boolean | null;
  /** Its value is `null` if the package is known not to be installed. */
  installedApp: Fact<InstalledApp | null>;
}

type VersionChange =
  'newApp' | 'update' | 'sameVersion' | 'downgrade' | 'unknown';

export type InstallBlocker =
  | 'needsNewerAndroid'
  | 'needsOtherProcessor'
  | 'targetTooOld'
  | 'unsigned'
  | 'v1SignatureOnly'
  | 'compressedResources'
  | 'testOnly'
  | 'loneSplit'
  | 'missingSplits';

export interface InstallImpact {
  versionChange: VersionChange;
  /** `null` unless the app is installed. */
  signerMatch: SignerMatch | null;
  /** `null` unless the installed app's permissions were read. */
  permissionChanges: PermissionChanges | null;
  blockers: InstallBlocker[];
  /** Whether the phone's Android version and processor could both be compared. */
  isCompatibilityKnown: boolean;
}

function getVersionChange(
  apk: Apk,
  installedApp: InstallTarget['installedApp'],
): VersionChange {
  if (!isKnown(installedApp)) return 'unknown';
  if (installedApp.value === null) return 'newApp';
  if (installedApp.value.versionCode === null) return 'unknown';
  const difference = getLongVersionCode(apk) - installedApp.value.versionCode;
  if (difference === 0) return 'sameVersion';
  return difference > 0 ? 'update' : 'downgrade';
}

function getMinInstallableTarget(sdk: number): number {
  if (sdk >= 35) return 24;
  return sdk === 34 ? 23 : 0;
}

function listBlockers(
  { apk, bundle }: ApkFile,
  { sdk, supportedAbis }: InstallTarget,
): InstallBlocker[] {
  const { schemes } = apk.signing;
  const hasAndroid11Rules =
    sdk !== null &&
    Math.min(sdk, getTargetApiLevel(apk)) >= ANDROID_11_API_LEVEL;
  const conditions: [InstallBlocker, boolean][] = [
    ['needsNewerAndroid', sdk !== null && getMinApiLevel(apk) > sdk],
    [
      'needsOtherProcessor',
      supportedAbis !== null &&
        apk.abis.length > 0 &&
        !apk.abis.some(abi => supportedAbis.includes(abi)),
    ],
    [
      'targetTooOld',
      sdk !== null && getTargetApiLevel(apk) < getMinInstallableTarget(sdk),
    ],
    ['unsigned', schemes.length === 0],
    [
      'v1SignatureOnly',
      hasAndroid11Rules && schemes.length === 1 && schemes[0] === 'v1',
    ],
    ['compressedResources', hasAndroid11Rules && apk.isResourceTableCompressed],
    ['testOnly', apk.flags.isTestOnly === true],
    ['loneSplit', apk.splitName !== null],
    [
      'missingSplits',
      bundle === null &&
        apk.splitName === null &&
        apk.flags.requiresSplits === true,
    ],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([blocker]) => blocker);
}

export function assessInstall(
  file: ApkFile,
  target: InstallTarget,
): InstallImpact {
  const { apk } = file;
  const installedApp = getValueOrNull(target.installedApp);
  const installedPermissions =
    installedApp && getValueOrNull(installedApp.permissions);
  return {
    versionChange: getVersionChange(apk, target.installedApp),
    signerMatch:
      installedApp &&
      compareSigners(apk.signing, getValueOrNull(installedApp.signing)),
    permissionChanges:
      installedPermissions &&
      comparePermissions(
        listPermissionNames(apk, target.sdk),
        getTargetApiLevel(apk),
        installedPermissions.map(({ name }) => name),
      ),
    blockers: listBlockers(file, target),
    isCompatibilityKnown:
      target.sdk !== null &&
      (apk.abis.length === 0 || target.supportedAbis !== null),
  };
}
