import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { RuntimePermission } from '../../src/services/types';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import {
  type PermissionState,
  setPermissionState,
} from '../phones/system/systemState';
import { PanelSection, SelectControl } from './controls';

const PERMISSION_LABELS: [RuntimePermission, string][] = [
  ['android.permission.ACCESS_FINE_LOCATION', 'Precise location'],
  ['android.permission.ACCESS_COARSE_LOCATION', 'Approximate location'],
  ['android.permission.READ_PHONE_STATE', 'Phone state'],
  ['android.permission.BLUETOOTH_CONNECT', 'Bluetooth connect'],
  ['android.permission.BLUETOOTH_SCAN', 'Bluetooth scan'],
  ['android.permission.ACTIVITY_RECOGNITION', 'Physical activity'],
  ['com.android.permission.GET_INSTALLED_APPS', 'App list (some makers)'],
];

const STATE_LABELS: Record<PermissionState, string> = {
  prompt: 'Granted when asked',
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Denied for good',
};

export function PermissionControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const permissions = useStore(phone.system, state => state.permissions);
  return (
    <PanelSection title="Sonda’s permissions">
      {PERMISSION_LABELS.map(([permission, label]) => (
        <SelectControl
          key={permission}
          label={label}
          value={permissions[permission]}
          options={STATE_LABELS}
          onChange={state =>
            changeAndroidSetting(phone, () =>
              setPermissionState(phone, permission, state),
            )
          }
        />
      ))}
    </PanelSection>
  );
}
