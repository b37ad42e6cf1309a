import type { LinkAddress } from '../../../src/probe/schemas/radios/wifi';
import type { PhoneProfile } from '../profiles';

export type ConnectionType = 'wifi' | 'mobile' | 'none';

/** `unset` is a phone whose user has never changed the setting. */
export type PrivateDnsSetting = 'unset' | 'off' | 'opportunistic' | 'hostname';

export type SimSetup = 'single' | 'dualRoaming' | 'noSim' | 'noModem';

export interface RadiosState {
  connectionType: ConnectionType;
  ssid: string;
  linkAddresses: LinkAddress[];
  gateway: string;
  dnsServers: string[];
  isVpnActive: boolean;
  privateDnsSetting: PrivateDnsSetting;
  privateDnsHostname: string;
  isLocationEnabled: boolean;
  simSetup: SimSetup;
  isBluetoothEnabled: boolean;
  areEarbudsConnected: boolean;
  isBleScanRunning: boolean;
  /** Whether an AirTag that is separated from its owner is in range. */
  hasSeparatedTag: boolean;
  /** From 0, at the edge of the range, to 100, beside the phone. */
  separatedTagProximity: number;
}

const HOME_NETWORK = {
  ssid: 'Maple Street',
  linkAddresses: [
    { address: 'fe80::5c1e:7aff:fe42:9b10', prefixLength: 64 },
    { address: '192.168.1.42', prefixLength: 24 },
    { address: '2001:db8:4f2a:1:5c1e:7aff:fe42:9b10', prefixLength: 64 },
  ],
  gateway: '192.168.1.1',
  dnsServers: ['192.168.1.1', '2001:db8:4f2a:1::1'],
};

const OFFICE_NETWORK = {
  ssid: 'Example Corp Staff',
  linkAddresses: [
    { address: 'fe80::a4d3:11ff:fe08:c27e', prefixLength: 64 },
    { address: '10.20.5.117', prefixLength: 22 },
  ],
  gateway: '10.20.4.1',
  dnsServers: ['10.20.4.10', '10.20.4.11'],
};

export function createRadiosState(profile: PhoneProfile): RadiosState {
  return {
    ...(profile === 'managed' ? OFFICE_NETWORK : HOME_NETWORK),
    connectionType: 'wifi',
    isVpnActive: false,
    privateDnsSetting: profile === 'rooted' ? 'hostname' : 'opportunistic',
    privateDnsHostname: 'dns.example.com',
    isLocationEnabled: true,
    simSetup: profile === 'managed' ? 'dualRoaming' : 'single',
    isBluetoothEnabled: true,
    areEarbudsConnected: true,
    isBleScanRunning: false,
    hasSeparatedTag: profile === 'watched',
    separatedTagProximity: 55,
  };
}
