import type { IconName } from '../../components/common/Icon';
import type { BtDevice } from '../../domain/bluetooth/bluetooth';
import type { DeviceClass } from '../../domain/bluetooth/deviceClass';
import { sanitizeText } from '../../domain/text/sanitizeText';
import type { Localization } from '../CategoryDefinition';
import type { CategoryItemRow, RowBadge } from '../rows';

const ICON_BY_CLASS: Record<DeviceClass, IconName> = {
  audio: 'headphones',
  computer: 'laptop',
  peripheral: 'keyboard',
  phone: 'mobile-screen',
  wearable: 'clock',
  other: 'bluetooth-b',
};

function formatLastSeen(
  device: BtDevice,
  lastSeenAt: number | undefined,
  { t, formatter }: Localization,
): string {
  if (device.connected) return t('radios:bluetooth.seenNow');
  return lastSeenAt === undefined
    ? t('radios:bluetooth.neverSeen')
    : t('radios:bluetooth.lastSeen', {
        time: formatter.formatDateTime(lastSeenAt),
      });
}

function listBadges(device: BtDevice, { t }: Localization): RowBadge[] {
  const badges: RowBadge[] = [];
  if (device.isTag) {
    badges.push({
      label: t('radios:bluetooth.tag'),
      tone: 'accent',
      icon: 'tag',
    });
  }
  if (device.connected === null) {
    badges.push({
      label: t('radios:bluetooth.connectionUnknown'),
      icon: 'question',
    });
  }
  return badges;
}

export function createDeviceRow(
  device: BtDevice,
  lastSeenAt: number | undefined,
  localization: Localization,
): CategoryItemRow {
  const { t } = localization;
  const typeText = t(`radios:bluetooth.types.${device.type ?? 'unknown'}`);
  return {
    kind: 'item',
    label:
      device.name === null
        ? t('radios:bluetooth.unnamed')
        : sanitizeText(device.name),
    description: `${typeText} · ${formatLastSeen(device, lastSeenAt, localization)}`,
    code: device.address,
    icon: device.isTag ? 'tag' : ICON_BY_CLASS[device.deviceClass],
    badges: listBadges(device, localization),
    isSensitive: true,
  };
}
