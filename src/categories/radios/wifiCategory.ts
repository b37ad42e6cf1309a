import type { LocationRestriction } from '../../domain/radios/locationAccess';
import type { Wifi } from '../../domain/radios/wifi';
import { LOCATION_PERMISSIONS } from '../../services/permissionSets';
import type {
  CategoryDefinition,
  CategoryNotice,
  Localization,
} from '../CategoryDefinition';
import { createWifiSections, isDisconnected } from './wifiSections';

function createLocationNotice(
  restriction: LocationRestriction,
  { t }: Localization,
): CategoryNotice {
  const message = t(`radios:wifi.restrictions.${restriction}`);
  return restriction === 'locationOff'
    ? {
        kind: 'settings',
        title: t('radios:locationOff'),
        message,
        page: 'location',
      }
    : { kind: 'permission', message, permissions: LOCATION_PERMISSIONS };
}

function listNotices(wifi: Wifi, localization: Localization): CategoryNotice[] {
  if (isDisconnected(wifi)) {
    const message = localization.t('radios:wifi.connectPrompt');
    return [{ kind: 'settings', message, page: 'wifi' }];
  }
  return wifi.locationRestriction === null
    ? []
    : [createLocationNotice(wifi.locationRestriction, localization)];
}

function listBadges(wifi: Wifi, { formatter }: Localization): string[] {
  if (wifi.radio === null || isDisconnected(wifi)) return [];
  const { channel, linkSpeedMbps } = wifi.radio;
  const badges: string[] = [];
  if (channel !== null) {
    badges.push(`${formatter.formatNumber(channel.bandGHz, 1)} GHz`);
  }
  if (linkSpeedMbps !== null) {
    badges.push(`${formatter.formatNumber(linkSpeedMbps)} Mbps`);
  }
  return badges;
}

export const wifiCategory: CategoryDefinition<Wifi> = {
  id: 'wifi',
  icon: 'wifi',
  titleKey: 'radios:wifi.title',
  isLive: true,
  readData: probe => probe.getWifi(),
  describeData(wifi, localization) {
    const { t } = localization;
    const statusText = wifi.status && t(`radios:wifi.statuses.${wifi.status}`);
    const headline = typeof wifi.ssid === 'string' ? wifi.ssid : statusText;
    const badges = listBadges(wifi, localization);
    return {
      summary: headline && [headline, ...badges].join(' · '),
      hero: { label: t('radios:wifi.network'), headline, badges },
      notices: listNotices(wifi, localization),
      sections: createWifiSections(wifi, localization),
    };
  },
};
