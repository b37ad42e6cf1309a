import type {
  RawPackage,
  RawVisibility,
} from '../../probe/schemas/apps/packageList';
import { type Fact, getValueOrNull, isKnown } from '../facts';
import type { InstalledApp } from './installedApp';

/** A reason why the list is not known to hold every installed app. */
export type ListGap =
  | 'listUnread'
  | 'invalidEntry'
  | 'androidPackageMissing'
  | 'ownPackageMissing'
  | 'launcherPackageMissing'
  | 'vendorPermissionDenied'
  /** Nothing suggests a short list, but a fact that would prove it full is missing. */
  | 'unverified';

export interface AppList {
  apps: Fact<InstalledApp[]>;
  /** Read apart from `apps`, so it can name a package that `apps` lacks. */
  adminPackages: Fact<string[]>;
  /** The packages with an enabled launcher activity. */
  launcherPackages: Fact<string[]>;
  /** Whether `gaps` is empty. */
  isFull: boolean;
  gaps: ListGap[];
}

export interface AppCounts {
  totalCount: number;
  userCount: number;
  systemCount: number;
  isFull: boolean;
}

export function findListGaps(
  packages: Fact<(RawPackage | null)[]>,
  launcherPackages: Fact<string[]>,
  { ownPackageName, isVendorPermissionGranted }: RawVisibility,
): ListGap[] {
  const gaps: ListGap[] = [];
  if (getValueOrNull(isVendorPermissionGranted) === false) {
    gaps.push('vendorPermissionDenied');
  }
  if (!isKnown(packages)) return ['listUnread', ...gaps];

  const packageNames = new Set(packages.value.map(entry => entry?.packageName));
  const isUnlisted = (packageName: string) => !packageNames.has(packageName);
  if (packages.value.includes(null)) gaps.push('invalidEntry');
  if (isUnlisted('android')) gaps.push('androidPackageMissing');
  if (isKnown(ownPackageName) && isUnlisted(ownPackageName.value)) {
    gaps.push('ownPackageMissing');
  }
  if (isKnown(launcherPackages) && launcherPackages.value.some(isUnlisted)) {
    gaps.push('launcherPackageMissing');
  }

  // `absent` means that this build does not define the vendor permission.
  const isVendorPermissionRead =
    isKnown(isVendorPermissionGranted) ||
    isVendorPermissionGranted.missing === 'absent';
  const isVerified =
    isKnown(ownPackageName) &&
    isKnown(launcherPackages) &&
    isVendorPermissionRead;
  if (gaps.length === 0 && !isVerified) gaps.push('unverified');
  return gaps;
}

export function countApps({ apps, isFull }: AppList): AppCounts | null {
  if (!isKnown(apps)) return null;
  return {
    totalCount: apps.value.length,
    userCount: apps.value.filter(app => app.isSystem === false).length,
    systemCount: apps.value.filter(app => app.isSystem === true).length,
    isFull,
  };
}
