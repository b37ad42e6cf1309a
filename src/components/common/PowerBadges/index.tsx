import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Power } from '../../../domain/watch/powers';
import { spacing } from '../../../theme';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { WrapRow } from '../WrapRow';

export const ICON_BY_POWER: Record<Power, IconName> = {
  screen: 'eye',
  notifications: 'bell',
  typing: 'keyboard',
  messages: 'comment-dots',
  location: 'location-dot',
  microphone: 'microphone',
  camera: 'camera',
  files: 'folder-open',
  install: 'download',
  usage: 'chart-simple',
};

export function PowerBadges({
  powers,
}: {
  powers: readonly Power[];
}): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <WrapRow style={styles.badges}>
      {powers.map(power => (
        <Badge
          key={power}
          icon={ICON_BY_POWER[power]}
          label={t(`powers.${power}.title`)}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ badges: { gap: spacing.xs } });
