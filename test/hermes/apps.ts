import { DEFAULT_SORT_ORDER } from '../../src/components/screens/Apps/appSorting';
import {
  createSearchIndex,
  EMPTY_QUERY,
  searchApps,
} from '../../src/components/screens/Apps/appsModel';
import { formatSdkLevel } from '../../src/domain/apps/androidVersions';
import {
  createAppDetails,
  createAppLabel,
  createPartialApp,
} from '../../src/domain/apps/appDetails';
import { findListGaps } from '../../src/domain/apps/appList';
import { listAppTraits } from '../../src/domain/apps/appTraits';
import {
  createListedApp,
  createRoleIndex,
} from '../../src/domain/apps/listedApp';
import { groupPermissions } from '../../src/domain/apps/permissionGroups';
import { getValueOrNull } from '../../src/domain/facts';
import { detailsPageSchema } from '../../src/probe/schemas/apps/packageDetails';
import { packageListSchema } from '../../src/probe/schemas/apps/packageList';
import { assertEqual } from './support/assertEqual';

const OVERLAY = 'android.permission.SYSTEM_ALERT_WINDOW';
const NO_PACKAGES = { value: [] };

export async function runChecks() {
  const rawPackage = packageListSchema.parse([
    {
      packageName: 'org.example.film',
      flags: 0,
      firstInstallTime: Date.UTC(2025, 0, 2),
    },
  ])[0]!;
  const roleIndex = createRoleIndex(
    {
      launcherPackages: NO_PACKAGES,
      declaredLauncherPackages: NO_PACKAGES,
      keyboardPackages: NO_PACKAGES,
      wallpaperPackages: NO_PACKAGES,
      widgetPackages: NO_PACKAGES,
    },
    NO_PACKAGES,
  );
  const rawDetails = {
    permissions: {
      value: {
        grantedNames: ['android.permission.CAMERA'],
        deniedNames: [OVERLAY],
        appOpModes: { [OVERLAY]: { value: 0 } },
      },
    },
    installSource: {
      value: {
        installer: 'org.fdroid.fdroid',
        initiator: null,
        packageSource: null,
      },
    },
    signing: { missing: 'error' },
  };
  const detailsPage = detailsPageSchema.parse({
    packages: { [rawPackage.packageName]: { value: rawDetails } },
    protectionLevels: {},
  });
  const details = createAppDetails(
    getValueOrNull(detailsPage.packages[rawPackage.packageName]!)!,
    {},
    false,
  );
  const app = {
    ...createPartialApp(createListedApp(rawPackage, roleIndex)),
    ...details,
    label: createAppLabel(rawPackage.packageName, { value: 'Cámara' }),
  };
  const groups = groupPermissions(getValueOrNull(app.permissions) ?? []);
  const gaps = findListGaps({ value: [rawPackage] }, NO_PACKAGES, {
    ownPackageName: { value: rawPackage.packageName },
    isVendorPermissionGranted: { missing: 'absent' },
  });
  const result = searchApps(createSearchIndex([app], [], DEFAULT_SORT_ORDER), {
    ...EMPTY_QUERY,
    text: ' CAM ',
  });

  assertEqual(app.installedAt, '2025-01-02T00:00:00.000Z', 'installedAt');
  assertEqual(listAppTraits(app), ['overlay', 'hidden'], 'traits');
  assertEqual(
    getValueOrNull(app.installSource)?.sourceName,
    'F-Droid',
    'sourceName',
  );
  assertEqual(
    groups.map(group => group.risk),
    ['dangerous', 'special'],
    'risks',
  );
  assertEqual(gaps, ['androidPackageMissing'], 'gaps');
  assertEqual(result.apps.length, 1, 'search result count');
  assertEqual(formatSdkLevel(32), 'Android 12L (API 32)', 'SDK level');
}
