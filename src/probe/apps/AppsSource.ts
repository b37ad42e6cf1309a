import type { FactJson, SourceEvent } from '../sourceTypes';

export interface AppsSource {
  listPackages(): FactJson;
  listAdminPackages(): FactJson;
  readPackageRoles(): FactJson;
  readPackageVisibility(): FactJson;
  readPackageLabels(packageNames: string[]): FactJson;
  readPackageDetails(packageNames: string[]): FactJson;
  readPackageSizes(packageNames: string[]): FactJson;
  findPackage(packageName: string): FactJson;
  countPackageComponents(packageName: string): FactJson;
  /** The icon as a `data:` URI. */
  readPackageIcon(packageName: string): FactJson;
  readUsageAccess(): FactJson;
  /** Sent when a package is added, removed or changed. */
  onPackagesChanged: SourceEvent;
}
