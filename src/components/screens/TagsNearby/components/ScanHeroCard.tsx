import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagScan } from '../../../../domain/bluetooth/tagScan';
import { spacing } from '../../../../theme';
import { BarGauge } from '../../../common/BarGauge';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import { summarizeScan } from '../tagsNearbyModel';

interface ScanHeroCardProps {
  scan: TagScan;
  durationMs: number;
}

export function ScanHeroCard({
  scan,
  durationMs,
}: ScanHeroCardProps): ReactElement {
  const { t } = useTranslation('radios');
  const { headline, count, tone } = summarizeScan(scan);
  return (
    <HeroCard tone={tone} style={styles.card} testID="tag-scan-hero">
      <View aria-live="polite">
        <HeroSummary
          label={t(`tags.statuses.${scan.status}`)}
          headline={t(`tags.headlines.${headline}`, { count })}
          caption={t('tags.coverage')}
        />
      </View>
      {scan.status === 'scanning' && (
        <BarGauge
          isOnHero
          fraction={scan.elapsedMs / durationMs}
          spokenLabel={t('tags.progress')}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
