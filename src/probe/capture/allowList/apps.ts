import {
  keepApkPath,
  keepBuildText,
} from '../../../domain/capture/textFilters';
import {
  keepFact,
  keepFields,
  keepList,
  keepRecord,
  keepScalar,
  keepScalarFact,
  keepText,
  keepTextFact,
  keepTextListFact,
} from '../../../domain/capture/valueFilters';
import type { AllowList } from './AllowList';

const keepPackage = keepFields({
  packageName: keepText,
  versionName: keepBuildText,
  versionCode: keepScalar,
  firstInstallTime: keepScalar,
  lastUpdateTime: keepScalar,
  flags: keepScalar,
  sourceDir: keepApkPath,
  enabled: keepScalar,
  targetSdk: keepScalar,
  minSdk: keepScalar,
  uid: keepScalar,
});

/** Used only if the user includes the app list. */
export const APPS_ALLOW_LIST: AllowList = {
  listPackages: keepList(keepPackage),
  listAdminPackages: keepList(keepText),
  readPackageRoles: keepFields({
    launcherPackages: keepTextListFact,
    declaredLauncherPackages: keepTextListFact,
    keyboardPackages: keepTextListFact,
    wallpaperPackages: keepTextListFact,
    widgetPackages: keepTextListFact,
  }),
  readPackageVisibility: keepFields({
    ownPackageName: keepTextFact,
    isVendorPermissionGranted: keepScalarFact,
  }),
  readUsageAccess: keepFields({
    mode: keepScalar,
    isPermissionGranted: keepScalar,
  }),
  readEnabledServices: keepFields({
    accessibilitySetting: keepTextFact,
    accessibilityServiceIds: keepTextListFact,
    notificationListenerSetting: keepTextFact,
    assistantSetting: keepTextFact,
    keyboardPackages: keepTextListFact,
    defaultSmsPackage: keepTextFact,
    defaultDialerPackage: keepTextFact,
  }),
};

const keepDigests = keepList(keepFields({ sha256: keepText, sha1: keepText }));

const keepDetails = keepFields({
  permissions: keepFact(
    keepFields({
      grantedNames: keepList(keepText),
      deniedNames: keepList(keepText),
      appOpModes: keepRecord(keepScalarFact),
    }),
  ),
  installSource: keepFact(
    keepFields({
      installer: keepText,
      initiator: keepText,
      packageSource: keepScalar,
    }),
  ),
  signing: keepFact(keepFields({ signers: keepDigests, history: keepDigests })),
});

const keepSize = keepFields({
  apkBytes: keepScalarFact,
  storage: keepFact(
    keepFields({
      appBytes: keepScalar,
      dataBytes: keepScalar,
      cacheBytes: keepScalar,
    }),
  ),
});

/** The methods that take a page of package names. */
export const PACKAGE_PAGE_ALLOW_LIST = {
  readPackageLabels: keepFields({ packages: keepRecord(keepTextFact) }),
  readPackageDetails: keepFields({
    packages: keepRecord(keepFact(keepDetails)),
    protectionLevels: keepRecord(keepScalarFact),
  }),
  readPackageSizes: keepFields({ packages: keepRecord(keepFact(keepSize)) }),
} satisfies AllowList;
