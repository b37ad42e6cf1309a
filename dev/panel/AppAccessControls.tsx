import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { hasFlag } from '../../src/domain/apps/applicationFlags';
import { updateApp } from '../phones/apps/appsState';
import { PACKAGE_NAMES } from '../phones/apps/packageNames';
import { createSigning, type SimulatedApp } from '../phones/apps/simulatedApp';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import {
  type ServiceKind,
  setServiceEnabled,
} from '../phones/watch/watchState';
import { CheckboxControl, SelectControl, TextControl } from './controls';

const SERVICE_LABELS: [ServiceKind, string][] = [
  ['accessibility', 'Accessibility service'],
  ['notificationListener', 'Notification access'],
  ['keyboard', 'Keyboard enabled'],
];

const PERMISSION_LABELS: [name: string, label: string][] = [
  ['android.permission.READ_CALL_LOG', 'Reads the call log'],
  ['android.permission.ACCESS_BACKGROUND_LOCATION', 'Tracks in the background'],
  ['android.permission.RECORD_AUDIO', 'Uses the microphone'],
];

function setPermissionGranted(
  phone: SimulatedPhone,
  app: SimulatedApp,
  permission: string,
  isGranted: boolean,
): void {
  const grantedPermissions = app.grantedPermissions.filter(
    name => name !== permission,
  );
  const deniedPermissions = app.deniedPermissions.filter(
    name => name !== permission,
  );
  (isGranted ? grantedPermissions : deniedPermissions).push(permission);
  updateApp(phone, app.packageName, { grantedPermissions, deniedPermissions });
}

function setSignerSha1(
  phone: SimulatedPhone,
  packageName: string,
  sha1: string,
): void {
  const signers = createSigning(sha1).signers.map(signer => ({
    ...signer,
    sha1,
  }));
  updateApp(phone, packageName, { signing: { signers, history: signers } });
}

/** Changes the access and the signer of one user app. */
export function AppAccessControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement | null {
  const apps = useStore(phone.apps, state => state.apps);
  const enabledServices = useStore(phone.watch, state => state.enabledServices);
  const [selectedPackage, setSelectedPackage] = useState<string>(
    PACKAGE_NAMES.monitoringApp,
  );
  const userApps = apps.filter(({ flags }) => !hasFlag(flags, 'system'));
  const app =
    userApps.find(({ packageName }) => packageName === selectedPackage) ??
    userApps[0];
  if (app === undefined) return null;

  return (
    <>
      <SelectControl
        label="Access of"
        value={app.packageName}
        options={Object.fromEntries(
          userApps.map(({ packageName, label }) => [
            packageName,
            label ?? packageName,
          ]),
        )}
        onChange={setSelectedPackage}
      />
      {SERVICE_LABELS.map(([kind, label]) => (
        <CheckboxControl
          key={kind}
          label={label}
          value={enabledServices[kind].includes(app.packageName)}
          onChange={isEnabled =>
            changeAndroidSetting(phone, () =>
              setServiceEnabled(phone, app.packageName, kind, isEnabled),
            )
          }
        />
      ))}
      {PERMISSION_LABELS.map(([permission, label]) => (
        <CheckboxControl
          key={permission}
          label={label}
          value={app.grantedPermissions.includes(permission)}
          onChange={isGranted =>
            changeAndroidSetting(phone, () =>
              setPermissionGranted(phone, app, permission, isGranted),
            )
          }
        />
      ))}
      <TextControl
        label="Signer SHA-1"
        value={app.signing.signers[0]?.sha1 ?? ''}
        onChange={sha1 =>
          changeAndroidSetting(phone, () =>
            setSignerSha1(phone, app.packageName, sha1.trim().toLowerCase()),
          )
        }
      />
    </>
  );
}
