import type {
  Link,
  WifiFacts,
  WifiInfo,
} from '../../../src/probe/schemas/radios/wifi';
import { createFact } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { getSdkLevel } from '../system/systemState';
import { canAccessLocation, createLocationAccess } from './locationAccess';
import type { RadiosState } from './radiosState';

const REDACTED_IDENTITY = {
  ssid: '<unknown ssid>',
  bssid: '02:00:00:00:00:00',
};

const DISCONNECTED_WIFI_INFO: WifiInfo = {
  ssid: '<unknown ssid>',
  bssid: null,
  frequencyMHz: -1,
  rssiDbm: -127,
  linkSpeedMbps: -1,
  standard: createFact(0),
};

const MOBILE_LINK = {
  addresses: [{ address: '100.72.18.203', prefixLength: 30 }],
  gateways: ['100.72.18.204'],
  dnsServers: ['198.51.100.53'],
};

const VPN_LINK = {
  addresses: [{ address: '10.8.0.2', prefixLength: 32 }],
  gateways: ['0.0.0.0'],
  dnsServers: ['10.8.0.1'],
};

function createWifiInfo(phone: SimulatedPhone): WifiInfo {
  const { connectionType, ssid } = phone.radios.getState();
  if (connectionType !== 'wifi') return DISCONNECTED_WIFI_INFO;
  const identity = canAccessLocation(phone)
    ? { ssid: `"${ssid}"`, bssid: '00:00:5e:00:53:01' }
    : REDACTED_IDENTITY;
  return {
    ...identity,
    frequencyMHz: 5220,
    rssiDbm: -54,
    linkSpeedMbps: 1200,
    standard: createFact(6),
  };
}

function createLinkPrivateDns(state: RadiosState): Link['privateDns'] {
  const isHostname = state.privateDnsSetting === 'hostname';
  // The simulated networks' own resolvers do not offer DNS over TLS.
  return createFact({
    isActive: isHostname,
    serverName: isHostname ? state.privateDnsHostname : null,
  });
}

function createWifiLink(state: RadiosState): Link | null {
  if (state.connectionType !== 'wifi') return null;
  return {
    addresses: state.linkAddresses,
    gateways: ['fe80::1', state.gateway],
    dnsServers: state.dnsServers,
    privateDns: createLinkPrivateDns(state),
  };
}

function createDefaultLink(state: RadiosState): Link | null {
  if (state.connectionType === 'none') return null;
  const privateDns = createLinkPrivateDns(state);
  if (state.isVpnActive) return { ...VPN_LINK, privateDns };
  return createWifiLink(state) ?? { ...MOBILE_LINK, privateDns };
}

export function createWifiFacts(phone: SimulatedPhone): WifiFacts {
  const state = phone.radios.getState();
  const isDnsSet = state.privateDnsSetting !== 'unset';
  return {
    sdk: createFact(getSdkLevel(phone)),
    isEnabled: createFact(state.connectionType !== 'none'),
    isConnected: createFact(state.connectionType === 'wifi'),
    isVpnActive: createFact(state.isVpnActive),
    wifiInfo: createFact(createWifiInfo(phone)),
    wifiLink: createFact(createWifiLink(state)),
    defaultLink: createFact(createDefaultLink(state)),
    locationAccess: createFact(createLocationAccess(phone)),
    privateDnsMode: createFact(isDnsSet ? state.privateDnsSetting : null),
    privateDnsSpecifier: createFact(isDnsSet ? state.privateDnsHostname : null),
  };
}
