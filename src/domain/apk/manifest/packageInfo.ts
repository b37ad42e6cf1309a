import { listChildren, type XmlElement } from './BinaryXml';
import type { AttributeName, ManifestDocument } from './ManifestDocument';

const PERMISSION_ELEMENT_NAMES: readonly (string | null)[] = [
  'uses-permission',
  'uses-permission-sdk-23',
  'uses-permission-sdk-m',
];

/** Android's `CUR_DEVELOPMENT`: the level of every preview codename. */
const PREVIEW_API_LEVEL = 10_000;

/** An API level, or the codename of a preview release. */
export type SdkVersion = number | string;

interface PermissionRequest {
  name: string;
  maxSdk: number | null;
}

/** A field that the manifest does not declare is `null`. */
export interface PackageInfo {
  packageName: string;
  versionName: string | null;
  versionCode: number | null;
  versionCodeMajor: number | null;
  minSdk: SdkVersion | null;
  targetSdk: SdkVersion | null;
  permissionRequests: PermissionRequest[];
}

async function readSdkVersion(
  manifest: ManifestDocument,
  usesSdk: XmlElement | undefined,
  name: AttributeName,
): Promise<SdkVersion | null> {
  return (
    (await manifest.readInteger(usesSdk, name)) ??
    manifest.readText(usesSdk, name)
  );
}

async function readPermissionRequests(
  manifest: ManifestDocument,
): Promise<PermissionRequest[]> {
  const requests: PermissionRequest[] = [];
  for (const element of manifest.root.children) {
    if (!PERMISSION_ELEMENT_NAMES.includes(element.name)) continue;
    const name = manifest.getLiteralText(element, 'name');
    if (!name) continue;
    // Android reads a `maxSdkVersion` of 0 as no maximum.
    const maxSdk =
      (await manifest.readInteger(element, 'maxSdkVersion')) || null;
    requests.push({ name, maxSdk });
  }
  return requests;
}

export async function readPackageInfo(
  manifest: ManifestDocument,
): Promise<PackageInfo> {
  const { root, packageName } = manifest;
  // Each `<uses-sdk>` replaces the previous one.
  const usesSdk = listChildren(root, 'uses-sdk').pop();
  return {
    packageName,
    versionName: await manifest.readText(root, 'versionName'),
    versionCode: await manifest.readInteger(root, 'versionCode'),
    versionCodeMajor: await manifest.readInteger(root, 'versionCodeMajor'),
    minSdk: await readSdkVersion(manifest, usesSdk, 'minSdkVersion'),
    targetSdk: await readSdkVersion(manifest, usesSdk, 'targetSdkVersion'),
    permissionRequests: await readPermissionRequests(manifest),
  };
}

function getApiLevel(version: SdkVersion | null): number {
  return typeof version === 'string' ? PREVIEW_API_LEVEL : (version ?? 1);
}

export function getMinApiLevel({ minSdk }: PackageInfo): number {
  return getApiLevel(minSdk);
}

export function getTargetApiLevel({ minSdk, targetSdk }: PackageInfo): number {
  return getApiLevel(targetSdk ?? minSdk);
}

/** The 64-bit number by which Android orders versions. */
export function getLongVersionCode({
  versionCode,
  versionCodeMajor,
}: PackageInfo): number {
  return (versionCodeMajor ?? 0) * 2 ** 32 + (versionCode ?? 0);
}

/** Lists the permissions requested on `deviceSdk`, or on any version if `null`. */
export function listPermissionNames(
  { permissionRequests }: PackageInfo,
  deviceSdk: number | null,
): string[] {
  const names = permissionRequests
    .filter(
      ({ maxSdk }) =>
        deviceSdk === null || maxSdk === null || deviceSdk <= maxSdk,
    )
    .map(({ name }) => name);
  return [...new Set(names)].sort();
}
