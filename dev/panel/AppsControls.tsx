import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import {
  APP_OP_MODES,
  isAppOpAllowed,
  SPECIAL_ACCESS_PERMISSIONS,
} from '../../src/domain/apps/specialAccess';
import {
  hasUsageAccess,
  installApp,
  removeApp,
  setAdmin,
  setSpecialAccess,
  updateApp,
} from '../phones/apps/appsState';
import { PACKAGE_NAMES } from '../phones/apps/packageNames';
import type { SimulatedApp } from '../phones/apps/simulatedApp';
import { SIDELOADED_APP } from '../phones/apps/userApps';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import { CheckboxControl, PanelSection, SelectControl } from './controls';

function isOverlayAllowed(app: SimulatedApp): boolean {
  const permission = SPECIAL_ACCESS_PERMISSIONS.overlay;
  const mode = app.appOpModes[permission] ?? APP_OP_MODES.default;
  return (
    isAppOpAllowed(mode, app.grantedPermissions.includes(permission)) === true
  );
}

function SelectedAppControls({
  phone,
  app,
}: {
  phone: SimulatedPhone;
  app: SimulatedApp;
}): ReactElement {
  const adminPackages = useStore(phone.apps, state => state.adminPackages);
  const { packageName } = app;
  return (
    <>
      <CheckboxControl
        label="Device admin"
        value={adminPackages.includes(packageName)}
        onChange={isAdmin =>
          changeAndroidSetting(phone, () =>
            setAdmin(phone, packageName, isAdmin),
          )
        }
      />
      <CheckboxControl
        label="Draw over other apps"
        value={isOverlayAllowed(app)}
        onChange={isAllowed =>
          changeAndroidSetting(phone, () =>
            setSpecialAccess(phone, packageName, 'overlay', isAllowed),
          )
        }
      />
      <CheckboxControl
        label="Launcher icon"
        value={app.launcherActivity === 'enabled'}
        onChange={isShown =>
          changeAndroidSetting(phone, () =>
            updateApp(phone, packageName, {
              launcherActivity: isShown ? 'enabled' : 'disabled',
            }),
          )
        }
      />
      <button
        disabled={packageName === PACKAGE_NAMES.sonda}
        onClick={() => removeApp(phone, packageName)}
      >
        Remove app
      </button>
    </>
  );
}

export function AppsControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const { apps, hasVendorFilter } = useStore(phone.apps);
  const [selectedPackage, setSelectedPackage] = useState<string>(
    PACKAGE_NAMES.screenLock,
  );
  const selectedApp =
    apps.find(app => app.packageName === selectedPackage) ?? apps[0];
  const appOptions = apps
    .map(app => [app.packageName, app.label ?? app.packageName] as const)
    .sort(([, leftLabel], [, rightLabel]) =>
      leftLabel.localeCompare(rightLabel),
    );

  function installSideloadedApp(): void {
    const installTime = Date.now();
    installApp(phone, {
      ...SIDELOADED_APP,
      firstInstallTime: installTime,
      lastUpdateTime: installTime,
    });
    setSelectedPackage(SIDELOADED_APP.packageName);
  }

  return (
    <PanelSection title="Apps">
      {selectedApp !== undefined && (
        <>
          <SelectControl
            label="App"
            value={selectedApp.packageName}
            options={Object.fromEntries(appOptions)}
            onChange={setSelectedPackage}
          />
          <SelectedAppControls phone={phone} app={selectedApp} />
        </>
      )}
      <button onClick={installSideloadedApp}>Install an app from a file</button>
      <CheckboxControl
        label="Usage access for Sonda"
        value={hasUsageAccess(phone)}
        onChange={isAllowed =>
          changeAndroidSetting(phone, () =>
            setSpecialAccess(
              phone,
              PACKAGE_NAMES.sonda,
              'usageAccess',
              isAllowed,
            ),
          )
        }
      />
      <CheckboxControl
        label="Maker filters the app list"
        value={hasVendorFilter}
        onChange={value =>
          changeAndroidSetting(phone, () =>
            phone.apps.setState({ hasVendorFilter: value }),
          )
        }
      />
    </PanelSection>
  );
}
