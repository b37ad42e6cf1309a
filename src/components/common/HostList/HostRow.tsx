import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HostEntry } from '../../../domain/network/hostEntries';
import type { DeviceKind } from '../../../domain/network/networkHost';
import { listServiceNames } from '../../../domain/network/serviceNames';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import {
  formatHostTitle,
  type HostBadge,
  listHostBadges,
} from '../../../i18n/networkText';
import { spacing, type Tone } from '../../../theme';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ItemCard } from '../SearchableList/ItemCard';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { getEntryKey } from './hostListModel';

const KIND_ICONS: Record<DeviceKind, IconName> = {
  router: 'wifi',
  printer: 'print',
  tv: 'tv',
  speaker: 'volume-high',
  computer: 'laptop',
  phone: 'mobile-screen',
  camera: 'video',
  unknown: 'question',
};

const BADGE_STYLES: Record<HostBadge, { tone: Tone; icon?: IconName }> = {
  thisPhone: { tone: 'unknown' },
  gateway: { tone: 'unknown' },
  new: { tone: 'warn', icon: 'circle-plus' },
  gone: { tone: 'unknown', icon: 'circle-minus' },
  trusted: { tone: 'pass', icon: 'circle-check' },
};

// The entry is spread into the props so that `memo` skips an unchanged host.
interface HostRowProps extends HostEntry {
  onSelect(entryKey: string): void;
}

export const HostRow = memo(function HostRow({
  onSelect,
  ...entry
}: HostRowProps): ReactElement {
  const { t } = useTranslation('network');
  const { host, suggestedLabel, trust, change } = entry;
  const title = formatHostTitle(entry, t);
  const joinDetails = (details: (string | null)[]) =>
    details.filter(detail => detail !== null && detail !== title).join(' · ');
  const hasKind = host.kind !== 'unknown';
  const summary = joinDetails([
    hasKind ? t(`kinds.${host.kind}`) : null,
    host.name,
    host.model,
    ...listServiceNames(host.services),
  ]);
  const iconTone = hasKind && change !== 'gone' ? 'accent' : undefined;
  const badges = listHostBadges(entry);

  return (
    <View style={styles.row}>
      <ItemCard
        title={title}
        description={trust === 'unverified' ? t('label.unverifiedTrust') : ''}
        icon={<IconTile name={KIND_ICONS[host.kind]} tone={iconTone} />}
        testID={change === 'gone' ? 'gone-host-row' : 'host-row'}
        onPress={() => onSelect(getEntryKey(entry))}
      >
        {summary !== '' && (
          <Typography variant="caption" color="secondaryText">
            {summary}
          </Typography>
        )}
        <Typography variant="code" color="secondaryText">
          {joinDetails([host.ip, host.hostname])}
        </Typography>
        {host.mac !== null && (
          <Typography variant="code" color="secondaryText">
            {host.mac}
          </Typography>
        )}
        {badges.length > 0 && (
          <WrapRow style={styles.badges}>
            {badges.map(badge => (
              <Badge
                key={badge}
                label={t(`badges.${badge}`)}
                {...BADGE_STYLES[badge]}
              />
            ))}
          </WrapRow>
        )}
        {suggestedLabel !== null && (
          <Typography variant="captionStrong" color="accent">
            {t('label.suggestion', { label: sanitizeText(suggestedLabel) })}
          </Typography>
        )}
      </ItemCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  badges: { gap: spacing.xs, marginTop: spacing.xs },
});
