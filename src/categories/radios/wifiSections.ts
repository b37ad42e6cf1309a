import type { Wifi } from '../../domain/radios/wifi';
import type { CategorySection, Localization } from '../CategoryDefinition';
import { createRow } from '../rows';
import {
  createBooleanValue,
  createCodeValue,
  createListValue,
  createNumberValue,
  createTextValue,
} from '../values';

export function isDisconnected({ status }: Wifi): boolean {
  return status === 'off' || status === 'disconnected';
}

function createNetworkSection(
  wifi: Wifi,
  { t }: Localization,
): CategorySection {
  const statusText = wifi.status && t(`radios:wifi.statuses.${wifi.status}`);
  const identityRows = [
    createRow(t('radios:wifi.ssid'), createTextValue(wifi.ssid), {
      isSensitive: true,
    }),
    createRow(t('radios:wifi.bssid'), createCodeValue(wifi.bssid), {
      keywords: 'mac',
      isSensitive: true,
    }),
  ];
  return {
    title: t('radios:wifi.network'),
    rows: [
      createRow(t('radios:status'), createTextValue(statusText), {
        keywords: 'wifi wlan',
      }),
      ...(isDisconnected(wifi) ? [] : identityRows),
    ],
  };
}

function createRadioSection(
  { radio }: Wifi,
  { t }: Localization,
): CategorySection {
  return {
    title: t('radios:wifi.radio'),
    isLive: radio !== null,
    rows: [
      createRow(
        t('radios:signalStrength'),
        createNumberValue(radio?.signalDbm, 'dBm'),
        { keywords: 'rssi' },
      ),
      createRow(
        t('radios:wifi.linkSpeed'),
        createNumberValue(radio?.linkSpeedMbps, 'Mbps'),
      ),
      createRow(t('radios:wifi.standard'), createTextValue(radio?.standard)),
      createRow(
        t('radios:wifi.band'),
        createNumberValue(radio?.channel?.bandGHz, 'GHz', 1),
      ),
      createRow(
        t('radios:wifi.channel'),
        createNumberValue(radio?.channel?.number),
      ),
      createRow(
        t('radios:wifi.frequency'),
        createNumberValue(radio?.frequencyMHz, 'MHz'),
      ),
    ],
  };
}

function createAddressSection(
  { addresses }: Wifi,
  { t }: Localization,
): CategorySection {
  const rows = [
    createRow(
      t('radios:wifi.ipv4Address'),
      createCodeValue(addresses?.ipv4Address),
      { keywords: 'ipv4' },
    ),
    createRow(
      t('radios:wifi.subnetMask'),
      createCodeValue(addresses?.subnetMask),
    ),
    createRow(t('radios:wifi.gateway'), createCodeValue(addresses?.gateway), {
      keywords: 'gateway router',
    }),
    createRow(
      t('radios:wifi.ipv6Addresses'),
      createListValue(addresses?.ipv6Addresses, 'codeList'),
    ),
    createRow(
      t('radios:wifi.dnsServers'),
      createListValue(addresses?.dnsServers, 'codeList'),
    ),
  ];
  return {
    title: t('radios:wifi.addresses'),
    rows: rows.map(row => ({ ...row, isSensitive: true })),
  };
}

function createPrivacySection(
  { privateDns, isVpnActive }: Wifi,
  { t }: Localization,
): CategorySection {
  const { mode, hostname, isActive } = privateDns;
  // A provider's hostname can contain an account identifier.
  const hostnameRow = createRow(
    t('radios:wifi.privateDnsHost'),
    createCodeValue(hostname),
    { isSensitive: true },
  );
  return {
    title: t('radios:wifi.privacy'),
    rows: [
      createRow(
        t('radios:wifi.privateDnsMode'),
        createTextValue(mode && t(`radios:wifi.privateDnsModes.${mode}`)),
        {
          note:
            mode === 'offOrAutomatic'
              ? t('radios:wifi.privateDnsAmbiguous')
              : undefined,
        },
      ),
      ...(mode === 'hostname' ? [hostnameRow] : []),
      createRow(
        t('radios:wifi.privateDnsActive'),
        createBooleanValue(isActive),
      ),
      createRow(t('radios:wifi.vpnActive'), createBooleanValue(isVpnActive)),
    ],
  };
}

export function createWifiSections(
  wifi: Wifi,
  localization: Localization,
): CategorySection[] {
  const linkSections = isDisconnected(wifi)
    ? []
    : [
        createRadioSection(wifi, localization),
        createAddressSection(wifi, localization),
      ];
  return [
    createNetworkSection(wifi, localization),
    ...linkSections,
    createPrivacySection(wifi, localization),
  ];
}
