import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../../../hooks/useLocalization';
import { Card } from '../../../common/Card';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { RingGauge } from '../../../common/RingGauge';
import { SectionLabel } from '../../../common/SectionLabel';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import type { TileDefinition } from '../tiles/TileDefinition';
import { useTileContent } from '../tiles/useTileContent';
import { Figure } from './Figure';

// Two tiles share a row only where the longest label fits on one line.
const MIN_TWO_COLUMN_WIDTH = 340;
// Below this width, only some figures would fit beside their gauge.
const MIN_INLINE_GAUGE_WIDTH = 384;
const SKELETON_HEIGHTS = [48];

interface TileCardProps {
  tile: TileDefinition;
  onPress(): void;
}

export function TileCard({ tile, onPress }: TileCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const content = useTileContent(tile);
  const isHalfWidth = !tile.isWide && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const isStacked = isHalfWidth && width / fontScale < MIN_INLINE_GAUGE_WIDTH;
  const percentText = formatter.formatPercent(content?.usedPercent ?? 0);

  return (
    <Card
      onPress={onPress}
      style={isHalfWidth ? styles.halfWidth : styles.fullWidth}
      testID={`dashboard-${tile.id}`}
    >
      <SectionLabel label={t(`settings:cards.${tile.id}`)} />
      {content === undefined ? (
        <LoadingBlocks heights={SKELETON_HEIGHTS} />
      ) : (
        <WrapRow style={isStacked && styles.stack}>
          {content.usedPercent !== undefined && (
            <RingGauge
              fraction={content.usedPercent / 100}
              text={percentText}
              spokenValue={t('dashboard:percentUsed', { percent: percentText })}
            />
          )}
          <View style={[styles.text, tile.isWide && styles.wideText]}>
            <Figure text={content.figure} />
            {content.caption !== undefined && (
              <Typography
                variant="caption"
                color="secondaryText"
                style={styles.text}
              >
                {content.caption}
              </Typography>
            )}
          </View>
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  stack: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
  },
  text: { maxWidth: '100%' },
  wideText: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
