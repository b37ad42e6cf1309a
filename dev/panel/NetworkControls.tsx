import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  GUEST_PHONE,
  type SimulatedDevice,
  SPEAKER,
} from '../phones/network/homeDevices';
import {
  applySubnetPreset,
  type SubnetPreset,
} from '../phones/network/subnetPresets';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { CheckboxControl, PanelSection, SelectControl } from './controls';

const SUBNET_LABELS: Record<SubnetPreset, string> = {
  default: 'As in the profile',
  slash16: 'A /16',
  slash28: 'A /28',
  noIpv4: 'No IPv4',
};

const OPTIONAL_DEVICES: [label: string, device: SimulatedDevice][] = [
  ['A guest’s phone has joined', GUEST_PHONE],
  ['The kitchen speaker is on', SPEAKER],
];

export function NetworkControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const { devices, subnetPreset, allowsVpnBypass, isScanStalled } = useStore(
    phone.network,
  );
  const isVpnActive = useStore(phone.radios, state => state.isVpnActive);

  function setDevicePresence(device: SimulatedDevice, isPresent: boolean) {
    const otherDevices = devices.filter(other => other !== device);
    phone.network.setState({
      devices: isPresent ? [...otherDevices, device] : otherDevices,
    });
  }

  function setBlockingVpn(isBlocking: boolean): void {
    phone.network.setState({ allowsVpnBypass: !isBlocking });
    phone.radios.setState({ isVpnActive: isBlocking });
  }

  return (
    <PanelSection title="Home network">
      {OPTIONAL_DEVICES.map(([label, device]) => (
        <CheckboxControl
          key={label}
          label={label}
          value={devices.includes(device)}
          onChange={isPresent => setDevicePresence(device, isPresent)}
        />
      ))}
      <SelectControl
        label="Subnet"
        value={subnetPreset}
        options={SUBNET_LABELS}
        onChange={preset => applySubnetPreset(phone, preset)}
      />
      <CheckboxControl
        label="A VPN blocks local traffic"
        value={isVpnActive && !allowsVpnBypass}
        onChange={setBlockingVpn}
      />
      <CheckboxControl
        label="The sweep stalls halfway"
        value={isScanStalled}
        onChange={isStalled =>
          phone.network.setState({ isScanStalled: isStalled })
        }
      />
    </PanelSection>
  );
}
