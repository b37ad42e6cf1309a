import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TagScan } from '../../../../domain/bluetooth/tagScan';
import { spacing, useTheme } from '../../../../theme';
import { Card } from '../../../common/Card';
import { LineChart } from '../../../common/LineChart';
import type { ChartPoint } from '../../../common/LineChart/lineChartModel';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import {
  appendSignalPoint,
  CHART_WINDOW_MS,
  getSignalTrend,
} from '../tagFinderModel';

const CHART_HEIGHT = 112;
const SIGNAL_RANGE_DBM = [-105, -30] as const;

export function SignalChartSection({ scan }: { scan: TagScan }): ReactElement {
  const { t } = useTranslation('radios');
  const { tones } = useTheme();
  const [points, setPoints] = useState<readonly ChartPoint[]>([]);
  useEffect(
    () => setPoints(current => appendSignalPoint(current, scan)),
    [scan],
  );
  const endMs = Math.max(scan.elapsedMs, CHART_WINDOW_MS);

  return (
    <Section label={t('finder.chartTitle')} isLive={scan.status === 'scanning'}>
      <Card style={styles.card}>
        <LineChart
          series={[{ color: tones.accent.fill, points }]}
          xRange={[endMs - CHART_WINDOW_MS, endMs]}
          yRange={SIGNAL_RANGE_DBM}
          height={CHART_HEIGHT}
          spokenValue={t(`finder.trends.${getSignalTrend(points)}`)}
        />
        <Typography variant="caption" color="secondaryText">
          {t('finder.instructions')}
        </Typography>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
