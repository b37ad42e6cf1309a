import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../../../domain/audit/auditReport';
import { MAX_SCORE } from '../../../../domain/audit/auditSummary';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing, useTheme } from '../../../../theme';
import { Card } from '../../../common/Card';
import { LineChart } from '../../../common/LineChart';
import { SectionLabel } from '../../../common/SectionLabel';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { createScorePoint, listChartedReports } from '../historyModel';

const CHART_HEIGHT = 112;
const AXIS_SCORES = [MAX_SCORE, MAX_SCORE / 2, 0];

/** Renders nothing until two reports can be charted. */
export function ScoreChart({
  reports,
}: {
  reports: readonly ReportSummary[];
}): ReactElement | null {
  const { t } = useTranslation('history');
  const { tones } = useTheme();
  const { formatDate } = useFormatter();
  const chartedReports = listChartedReports(reports);
  const oldest = chartedReports[0];
  const newest = chartedReports[chartedReports.length - 1];
  if (oldest === undefined || newest === undefined || oldest === newest)
    return null;

  const firstDate = formatDate(oldest.createdAt);
  const lastDate = formatDate(newest.createdAt);
  return (
    <Card testID="score-chart">
      <SectionLabel label={t('chart.title')} />
      <View style={styles.plot}>
        <View style={styles.line}>
          <LineChart
            series={[
              {
                color: tones.accent.text,
                points: chartedReports.map(createScorePoint),
              },
            ]}
            xRange={[
              Date.parse(oldest.createdAt),
              Date.parse(newest.createdAt),
            ]}
            yRange={[0, MAX_SCORE]}
            height={CHART_HEIGHT}
            showsMarkers
            spokenValue={t('chart.spokenValue', {
              firstScore: oldest.score,
              firstDate,
              lastScore: newest.score,
              lastDate,
            })}
          />
        </View>
        <View aria-hidden style={styles.scoreAxis}>
          {AXIS_SCORES.map(score => (
            <Typography key={score} variant="tab" color="secondaryText">
              {score}
            </Typography>
          ))}
        </View>
      </View>
      <WrapRow style={styles.dateAxis}>
        <Typography variant="caption" color="secondaryText">
          {firstDate}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {lastDate}
        </Typography>
      </WrapRow>
      {reports.some(report => report.statusCounts.unknown > 0) && (
        <Typography variant="caption" color="secondaryText">
          {t('chart.coverageNote')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: spacing.sm },
  line: { flex: 1, paddingVertical: spacing.xs },
  scoreAxis: { justifyContent: 'space-between' },
  dateAxis: { justifyContent: 'space-between' },
});
