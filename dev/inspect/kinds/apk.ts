import { listPermissionNames } from '../../../src/domain/apk/manifest/packageInfo';
import { readApkFromDisk } from '../apkFromDisk';

export async function inspectFile(filePath: string): Promise<object> {
  const { apk, bundle } = await readApkFromDisk(filePath);
  const { schemes, signers, lineageSha256 } = apk.signing;
  return {
    packageName: apk.packageName,
    label: apk.label,
    versionName: apk.versionName,
    versionCode: apk.versionCode,
    versionCodeMajor: apk.versionCodeMajor,
    minSdk: apk.minSdk,
    targetSdk: apk.targetSdk,
    permissions: listPermissionNames(apk, null),
    certSha256: signers.map(({ sha256 }) => sha256).sort(),
    // Scheme v3.1 is an extension of v3 and never appears without it.
    schemes: schemes.filter(scheme => scheme !== 'v3.1'),
    hasSchemeV31: schemes.includes('v3.1'),
    signers,
    lineageSha256,
    abis: apk.abis,
    ...apk.flags,
    components: apk.components,
    splitName: apk.splitName,
    bundle,
  };
}
