import type { RawInstallSource } from '../../probe/schemas/apps/packageDetails';

/**
 * `transfer`: copied from another phone or a backup. `unrecorded`: a user app with
 * no installer, so a removable preinstall, adb or a since removed app.
 */
type InstallKind =
  'store' | 'transfer' | 'file' | 'adb' | 'system' | 'otherApp' | 'unrecorded';

export interface InstallSource {
  kind: InstallKind;
  /** The installer of record, which the installing app can change. */
  installer: string | null;
  /** The package that performed the install. Android 11 and later. */
  initiator: string | null;
  /** Set when `kind` is `store` or `transfer`. */
  sourceName: string | null;
}

const STORE_NAMES = new Map([
  ['com.android.vending', 'Google Play'],
  ['org.fdroid.fdroid', 'F-Droid'],
  ['org.fdroid.fdroid.privileged', 'F-Droid'],
  ['org.fdroid.basic', 'F-Droid Basic'],
  ['com.looker.droidify', 'Droid-ify'],
  ['com.machiav3lli.fdroid', 'Neo Store'],
  ['com.aurora.store', 'Aurora Store'],
  ['app.accrescent.client', 'Accrescent'],
  ['app.grapheneos.apps', 'GrapheneOS App Store'],
  ['com.amazon.venezia', 'Amazon Appstore'],
  ['com.sec.android.app.samsungapps', 'Galaxy Store'],
  ['com.huawei.appmarket', 'AppGallery'],
  ['com.hihonor.appmarket', 'HONOR App Market'],
  ['com.xiaomi.market', 'GetApps'],
  ['com.xiaomi.mipicks', 'GetApps'],
  ['com.heytap.market', 'OPPO App Market'],
  ['com.oppo.market', 'OPPO App Market'],
  ['com.bbk.appstore', 'V-Appstore'],
  ['com.vivo.appstore', 'V-Appstore'],
  // Agents that install only from their vendor's catalogue.
  ['com.facebook.system', 'Meta App Installer'],
  ['com.samsung.android.app.omcagent', 'Samsung Recommended Apps'],
  ['com.samsung.android.app.watchmanager', 'Galaxy Wearable'],
  ['com.xiaomi.discover', 'Xiaomi System Apps Updater'],
]);

const TRANSFER_TOOL_NAMES = new Map([
  ['com.sec.android.easyMover', 'Smart Switch'],
  ['com.samsung.android.scloud', 'Samsung Cloud'],
  ['com.miui.huanji', 'Mi Mover'],
  ['com.miui.backup', 'Xiaomi Backup'],
  ['com.coloros.backuprestore', 'Clone Phone'],
  ['com.oneplus.backuprestore', 'Clone Phone'],
  ['com.hicloud.android.clone', 'Phone Clone'],
  ['com.hihonor.android.clone', 'Device Clone'],
  ['com.vivo.easyshare', 'EasyShare'],
  ['com.stevesoltys.seedvault', 'Seedvault'],
]);

const FILE_INSTALLERS = new Set([
  'com.android.packageinstaller',
  'com.google.android.packageinstaller',
  'com.samsung.android.packageinstaller',
  'com.miui.packageinstaller',
  'com.miui.global.packageinstaller',
]);

// PackageInstaller.PACKAGE_SOURCE_LOCAL_FILE and PACKAGE_SOURCE_DOWNLOADED_FILE.
const FILE_PACKAGE_SOURCES: readonly (number | null)[] = [3, 4];

function findInstallKind(
  sourcePackage: string | null,
  packageSource: number | null,
  isSystem: boolean | null,
): InstallKind {
  if (sourcePackage === 'com.android.shell') return 'adb';
  if (FILE_PACKAGE_SOURCES.includes(packageSource)) return 'file';
  if (sourcePackage === null) return isSystem ? 'system' : 'unrecorded';
  if (FILE_INSTALLERS.has(sourcePackage)) return 'file';
  if (TRANSFER_TOOL_NAMES.has(sourcePackage)) return 'transfer';
  return STORE_NAMES.has(sourcePackage) ? 'store' : 'otherApp';
}

function findSourceName(
  kind: InstallKind,
  sourcePackage: string,
): string | null {
  if (kind === 'store') return STORE_NAMES.get(sourcePackage) ?? null;
  if (kind === 'transfer')
    return TRANSFER_TOOL_NAMES.get(sourcePackage) ?? null;
  return null;
}

export function classifyInstallSource(
  { installer, initiator, packageSource }: RawInstallSource,
  isSystem: boolean | null,
): InstallSource {
  // A sideloaded app can name a store as `installer`; `initiator` is fixed.
  const sourcePackage = initiator ?? installer;
  const kind = findInstallKind(sourcePackage, packageSource, isSystem);
  const sourceName = findSourceName(kind, sourcePackage ?? '');
  return { kind, installer, initiator, sourceName };
}

export function isSideloaded({ kind }: InstallSource): boolean {
  return kind === 'file' || kind === 'adb';
}

/** Returns the store that the record names although no store installed the app. */
export function findClaimedStore({
  kind,
  installer,
  initiator,
}: InstallSource): string | null {
  // Transfer tools copy the record from the previous phone.
  if (kind === 'store' || kind === 'transfer') return null;
  if (installer === null || installer === initiator) return null;
  return STORE_NAMES.get(installer) ?? null;
}
