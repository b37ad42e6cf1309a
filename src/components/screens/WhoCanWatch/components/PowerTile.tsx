import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { compareFlaggedApps } from '../../../../domain/watch/flaggedApp';
import type { PowerHolders } from '../../../../domain/watch/powerHolders';
import type { Power } from '../../../../domain/watch/powers';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { IconTile } from '../../../common/IconTile';
import { ICON_BY_POWER } from '../../../common/PowerBadges';
import { StatusBadge } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const MIN_TILE_WIDTH = 132;

interface PowerTileProps {
  power: Power;
  holders: PowerHolders;
}

export function PowerTile({ power, holders }: PowerTileProps): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const navigation = useStackNavigation();
  const { userApps, systemApps, unlistedPackages, isComplete } = holders;
  const appCount =
    userApps.length + systemApps.length + unlistedPackages.length;
  const flaggedApps = [...userApps, ...systemApps]
    .flatMap(({ flag }) => flag ?? [])
    .sort(compareFlaggedApps);
  const severity = flaggedApps[0]?.severity;
  const isCountUnknown = appCount === 0 && !isComplete;
  return (
    <Card
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
      testID={`power-${power}`}
      onPress={() => navigation.navigate('PowerApps', { power })}
    >
      <WrapRow style={styles.header}>
        <IconTile name={ICON_BY_POWER[power]} tone={severity} />
        {!isCountUnknown && (
          <Typography variant="title">{formatNumber(appCount)}</Typography>
        )}
      </WrapRow>
      <View>
        <Typography variant="bodyStrong">
          {t(`powers.${power}.title`)}
        </Typography>
        {systemApps.length > 0 && (
          <Typography variant="caption" color="secondaryText">
            {t('tile.systemApps', { count: systemApps.length })}
          </Typography>
        )}
        {power === 'typing' && (
          <Typography variant="caption" color="secondaryText">
            {t('tile.typingNote')}
          </Typography>
        )}
        {!isComplete && (
          <Typography variant="caption" color="secondaryText">
            {t(isCountUnknown ? 'common:notAvailable' : 'tile.incomplete')}
          </Typography>
        )}
      </View>
      {severity !== undefined && (
        <WrapRow>
          <StatusBadge
            status={severity}
            label={t('tile.flagged', {
              flaggedCount: formatNumber(flaggedApps.length),
            })}
          />
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  header: { gap: spacing.md },
});
