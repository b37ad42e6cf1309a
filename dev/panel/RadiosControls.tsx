import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type {
  ConnectionType,
  PrivateDnsSetting,
  RadiosState,
  SimSetup,
} from '../phones/radios/radiosState';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { changeAndroidSetting } from '../phones/system/changeAndroidSetting';
import {
  CheckboxControl,
  PanelSection,
  PercentControl,
  SelectControl,
  TextControl,
} from './controls';

const CONNECTION_LABELS: Record<ConnectionType, string> = {
  wifi: 'Wi-Fi',
  mobile: 'Mobile data only',
  none: 'None',
};

const PRIVATE_DNS_LABELS: Record<PrivateDnsSetting, string> = {
  unset: 'Never set',
  off: 'Off',
  opportunistic: 'Automatic',
  hostname: 'Hostname',
};

const SIM_LABELS: Record<SimSetup, string> = {
  single: 'One SIM',
  dualRoaming: 'SIM and roaming eSIM',
  noSim: 'No SIM',
  noModem: 'No modem',
};

export function RadiosControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const state = useStore(phone.radios);

  function bindSetting<Key extends keyof RadiosState>(key: Key) {
    return {
      value: state[key],
      onChange: (value: RadiosState[Key]) =>
        changeAndroidSetting(phone, () =>
          phone.radios.setState({ [key]: value }),
        ),
    };
  }

  return (
    <>
      <PanelSection title="Radios">
        <SelectControl
          label="Connection"
          options={CONNECTION_LABELS}
          value={state.connectionType}
          onChange={connectionType => phone.radios.setState({ connectionType })}
        />
        <TextControl label="Wi-Fi name" {...bindSetting('ssid')} />
        <CheckboxControl label="VPN" {...bindSetting('isVpnActive')} />
        <SelectControl
          label="Private DNS mode"
          options={PRIVATE_DNS_LABELS}
          {...bindSetting('privateDnsSetting')}
        />
        <TextControl
          label="Private DNS host"
          {...bindSetting('privateDnsHostname')}
        />
        <CheckboxControl
          label="Location switch"
          {...bindSetting('isLocationEnabled')}
        />
        <SelectControl
          label="SIM cards"
          options={SIM_LABELS}
          {...bindSetting('simSetup')}
        />
      </PanelSection>
      <PanelSection title="Bluetooth">
        <CheckboxControl
          label="Bluetooth switch"
          {...bindSetting('isBluetoothEnabled')}
        />
        <CheckboxControl
          label="Earbuds in use"
          value={state.areEarbudsConnected}
          onChange={areEarbudsConnected =>
            phone.radios.setState({ areEarbudsConnected })
          }
        />
        <CheckboxControl
          label="Hidden AirTag"
          value={state.hasSeparatedTag}
          onChange={hasSeparatedTag =>
            phone.radios.setState({ hasSeparatedTag })
          }
        />
        <PercentControl
          label="Closeness to the AirTag"
          value={state.separatedTagProximity}
          onChange={separatedTagProximity =>
            phone.radios.setState({ separatedTagProximity })
          }
        />
      </PanelSection>
    </>
  );
}
