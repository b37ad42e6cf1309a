import type { Fact } from '../facts';
import type { InstallSource } from './installSource';
import type { AppPermission } from './permissions';
import type { SpecialAccessFacts } from './specialAccess';

/** `disabled`: the app has a launcher activity, but it or the app is switched off. */
export type LauncherEntry = 'enabled' | 'disabled' | 'none';

/** Digests of one signing certificate, in lowercase hexadecimal. */
export interface CertificateDigests {
  sha256: string;
  sha1: string;
}

export interface AppSigning {
  signers: CertificateDigests[];
  /** The certificates that key rotation replaced, oldest first. */
  pastSigners: CertificateDigests[];
}

/** The fields that come with the package list. `null` means not read. */
export interface ListedApp {
  packageName: string;
  versionName: string | null;
  versionCode: number | null;
  /** ISO 8601. */
  installedAt: string | null;
  updatedAt: string | null;
  targetSdk: number | null;
  minSdk: number | null;
  uid: number | null;
  /** `ApplicationInfo.flags`. */
  flags: number | null;
  sourceDir: string | null;
  isEnabled: boolean | null;
  isSystem: boolean | null;
  isUpdatedSystem: boolean | null;
  isAdmin: boolean | null;
  isHidden: boolean | null;
  launcherEntry: LauncherEntry | null;
  isKeyboard: boolean | null;
  isWallpaper: boolean | null;
  hasWidget: boolean | null;
}

/** The fields that need a call for each package. */
export interface AppDetails {
  permissions: Fact<AppPermission[]>;
  specialAccess: SpecialAccessFacts;
  installSource: Fact<InstallSource>;
  signing: Fact<AppSigning>;
  /** Requested and allowed. When `null`, `specialAccess.overlay` has the reason. */
  hasOverlay: boolean | null;
  /** `installSource` distinguishes "no installer" from "not read". */
  installer: string | null;
  certSha256: string | null;
}

export interface AppSize {
  sizeB: number | null;
  /** `null` without usage access; `sizeB` then counts only the APK files. */
  storage: { appBytes: number; dataBytes: number; cacheBytes: number } | null;
}

export interface InstalledApp extends ListedApp, AppDetails, AppSize {
  /** Already sanitized. It is the package name when no label was read. */
  label: string;
}
