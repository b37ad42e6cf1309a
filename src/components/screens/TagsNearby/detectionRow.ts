import type { Localization } from '../../../categories/CategoryDefinition';
import type { CategoryItemRow, RowBadge } from '../../../categories/rows';
import {
  type Detection,
  isSeparatedAccessory,
} from '../../../domain/bluetooth/detections';
import { classifySignal } from '../../../domain/bluetooth/signalStrength';
import {
  GROUP_BY_KIND,
  type TrackerGroup,
} from '../../../domain/bluetooth/trackerKinds';
import type { IconName } from '../../common/Icon';

const ICON_BY_GROUP: Record<TrackerGroup, IconName> = {
  tag: 'tag',
  accessory: 'tower-broadcast',
  otherDevice: 'mobile-screen',
};

function formatSignal(
  signalDbm: number | null,
  { t, formatter }: Localization,
): string {
  if (signalDbm === null) return t('radios:tags.signalUnavailable');
  const strengthText = t(`radios:tags.signals.${classifySignal(signalDbm)}`);
  return `${strengthText} · ${formatter.formatNumber(signalDbm)} dBm`;
}

function listBadges(detection: Detection, { t }: Localization): RowBadge[] {
  if (detection.isSeparated === null) return [];
  if (!detection.isSeparated) {
    return [{ label: t('radios:tags.nearOwner'), icon: 'user' }];
  }
  const tone = isSeparatedAccessory(detection) ? 'warn' : 'unknown';
  return [{ label: t('radios:tags.separated'), icon: 'user-slash', tone }];
}

export function createDetectionRow(
  detection: Detection,
  localization: Localization,
): CategoryItemRow {
  const { address, kind, signalDbm } = detection;
  return {
    kind: 'item',
    label: localization.t(`radios:tags.kinds.${kind}`),
    description: formatSignal(signalDbm, localization),
    code: address,
    icon:
      kind === 'airPods' ? 'headphones' : ICON_BY_GROUP[GROUP_BY_KIND[kind]],
    badges: listBadges(detection, localization),
    link: { route: 'TagFinder', params: { address, kind } },
  };
}
