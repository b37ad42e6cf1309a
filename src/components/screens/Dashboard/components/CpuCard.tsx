import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCpuHistory } from '../../../../hooks/useCpuHistory';
import { useLocalization } from '../../../../hooks/useLocalization';
import { useTheme } from '../../../../theme';
import { Card } from '../../../common/Card';
import { LineChart } from '../../../common/LineChart';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { SectionLabel } from '../../../common/SectionLabel';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { describeCpuHistory } from '../dashboardModel';
import { Figure } from './Figure';

const CHART_HEIGHT = 88;
const SKELETON_HEIGHTS = [116];
const PERCENT_RANGE = [0, 100] as const;

export function CpuCard({ onPress }: { onPress(): void }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tones } = useTheme();
  const history = useCpuHistory();
  const { label, figure, chart } = describeCpuHistory(history, localization);
  const isLoading = history.samples.length === 0;

  return (
    <Card onPress={onPress} style={styles.card} testID="dashboard-cpu">
      <WrapRow style={styles.row}>
        <SectionLabel label={label} isLive={figure !== null} />
        {!isLoading && <Figure text={figure} />}
      </WrapRow>
      {isLoading && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {!isLoading && chart === null && (
        <Typography variant="caption" color="secondaryText">
          {t('dashboard:cpu.unavailable')}
        </Typography>
      )}
      {chart !== null && (
        <View>
          <LineChart
            series={[{ color: tones.accent.fill, points: chart.points }]}
            xRange={chart.xRange}
            yRange={PERCENT_RANGE}
            height={CHART_HEIGHT}
            spokenValue={chart.spokenValue}
            testID="cpu-chart"
          />
          <WrapRow style={styles.row} aria-hidden>
            <Typography variant="caption" color="secondaryText">
              {t('dashboard:cpu.chartStart')}
            </Typography>
            <Typography variant="caption" color="secondaryText">
              {t('dashboard:cpu.chartEnd')}
            </Typography>
          </WrapRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  row: { justifyContent: 'space-between' },
});
