import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../../domain/audit/auditReport';
import { getWorstStatus } from '../../../domain/audit/auditSummary';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatCoverage, formatHeadline } from '../../../i18n/auditText';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { StatusBadge } from '../StatusBadge';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';

const MIN_TEXT_WIDTH = 144;

/** A saved report in brief: score, name, date, coverage and headline. */
export function ReportOverview({
  summary,
}: {
  summary: ReportSummary;
}): ReactElement {
  const { t } = useTranslation('audit');
  const { tones } = useTheme();
  const { formatDateTime } = useFormatter();
  const status = getWorstStatus(summary);
  return (
    <WrapRow style={styles.overview}>
      <View
        accessible
        role="img"
        aria-label={t('spokenScore', { score: summary.score })}
        style={[styles.score, { backgroundColor: tones[status].tint }]}
      >
        <Typography variant="figure" color={status}>
          {summary.score}
        </Typography>
      </View>
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {sanitizeText(summary.name)}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {formatDateTime(summary.createdAt)}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {formatCoverage(t, summary)}
        </Typography>
        <WrapRow style={styles.headline}>
          <StatusBadge status={status} label={formatHeadline(t, summary)} />
        </WrapRow>
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'flex-start', gap: spacing.md },
  score: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.large,
  },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, maxWidth: '100%' },
  headline: { marginTop: spacing.xs },
});
