import type { WifiFacts, WifiInfo } from '../../probe/schemas/radios/wifi';
import {
  DENIED,
  type Denied,
  getValueOrNull,
  isKnown,
  mapFact,
} from '../facts';
import { deriveLinkAddresses, type LinkAddresses } from './linkAddresses';
import {
  findLocationRestriction,
  type LocationRestriction,
} from './locationAccess';
import { derivePrivateDns, type PrivateDns } from './privateDns';
import { parseSsid } from './ssid';
import { findWifiChannel, type WifiChannel } from './wifiChannel';

interface WifiIdentity {
  ssid: string | Denied | null;
  bssid: string | Denied | null;
  /** Set only while it hides the SSID of a connected network. */
  locationRestriction: LocationRestriction | null;
}

interface WifiRadio {
  frequencyMHz: number | null;
  channel: WifiChannel | null;
  standard: string | null;
  signalDbm: number | null;
  linkSpeedMbps: number | null;
}

export interface Wifi extends WifiIdentity {
  status: 'connected' | 'disconnected' | 'off' | null;
  radio: WifiRadio | null;
  addresses: LinkAddresses | null;
  isVpnActive: boolean | null;
  privateDns: PrivateDns;
}

const BSSID_SENTINELS = ['02:00:00:00:00:00', '00:00:00:00:00:00'];
const INVALID_RSSI_DBM = -127;

/** By `ScanResult.WIFI_STANDARD_*`. */
const STANDARD_NAMES: Partial<Record<number, string>> = {
  1: '802.11a/b/g',
  4: 'Wi-Fi 4 (802.11n)',
  5: 'Wi-Fi 5 (802.11ac)',
  6: 'Wi-Fi 6 (802.11ax)',
  7: 'WiGig (802.11ad)',
  8: 'Wi-Fi 7 (802.11be)',
};

function deriveStatus({ isConnected, isEnabled }: WifiFacts): Wifi['status'] {
  if (getValueOrNull(isConnected)) return 'connected';
  if (getValueOrNull(isEnabled) === false) return 'off';
  return isKnown(isConnected) ? 'disconnected' : null;
}

function parseBssid({ wifiInfo }: WifiFacts): string | null {
  const bssid = getValueOrNull(wifiInfo)?.bssid;
  return !bssid || BSSID_SENTINELS.includes(bssid) ? null : bssid.toUpperCase();
}

function deriveIdentity(facts: WifiFacts): WifiIdentity {
  // WifiInfo can keep the previous network's identity after a disconnection.
  if (getValueOrNull(facts.isConnected) === false) {
    return { ssid: null, bssid: null, locationRestriction: null };
  }
  const ssid = parseSsid(facts);
  if (ssid !== null) {
    return { ssid, bssid: parseBssid(facts), locationRestriction: null };
  }
  const locationRestriction = findLocationRestriction(
    facts.locationAccess,
    facts.sdk,
  );
  const isPermissionMissing =
    locationRestriction === 'locationDenied' ||
    locationRestriction === 'approximateOnly';
  const hiddenValue = isPermissionMissing ? DENIED : null;
  return { ssid: hiddenValue, bssid: hiddenValue, locationRestriction };
}

function deriveRadio(wifiInfo: WifiInfo): WifiRadio {
  const { frequencyMHz, rssiDbm, linkSpeedMbps, standard } = wifiInfo;
  return {
    frequencyMHz: frequencyMHz > 0 ? frequencyMHz : null,
    channel: findWifiChannel(frequencyMHz),
    standard: isKnown(standard)
      ? (STANDARD_NAMES[standard.value] ?? null)
      : null,
    signalDbm: rssiDbm > INVALID_RSSI_DBM && rssiDbm < 0 ? rssiDbm : null,
    linkSpeedMbps: linkSpeedMbps > 0 ? linkSpeedMbps : null,
  };
}

export function deriveWifi(facts: WifiFacts): Wifi {
  return {
    ...deriveIdentity(facts),
    status: deriveStatus(facts),
    radio: getValueOrNull(mapFact(facts.wifiInfo, deriveRadio)),
    addresses: getValueOrNull(mapFact(facts.wifiLink, deriveLinkAddresses)),
    isVpnActive: getValueOrNull(facts.isVpnActive),
    privateDns: derivePrivateDns(facts),
  };
}
