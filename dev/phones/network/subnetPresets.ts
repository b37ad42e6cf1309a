import { isIpv4Address } from '../../../src/domain/network/ipv4';
import { createRadiosState } from '../radios/radiosState';
import type { SimulatedPhone } from '../simulatedPhone';

export type SubnetPreset = 'default' | 'slash16' | 'slash28' | 'noIpv4';

export function applySubnetPreset(
  phone: SimulatedPhone,
  subnetPreset: SubnetPreset,
): void {
  const { linkAddresses, gateway } = createRadiosState(phone.profile);
  const links = {
    default: { linkAddresses, gateway },
    slash16: {
      linkAddresses: [{ address: '172.20.7.42', prefixLength: 16 }],
      gateway: '172.20.0.1',
    },
    slash28: {
      linkAddresses: [{ address: '192.168.1.42', prefixLength: 28 }],
      gateway: '192.168.1.33',
    },
    noIpv4: {
      linkAddresses: linkAddresses.filter(
        ({ address }) => !isIpv4Address(address),
      ),
      gateway: 'fe80::1',
    },
  };
  phone.network.setState({ subnetPreset });
  phone.radios.setState(links[subnetPreset]);
}
