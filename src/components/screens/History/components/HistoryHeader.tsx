import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_REPORT_COUNT } from '../../../../domain/audit/auditReport';
import { useReportsStore } from '../../../../store/reportsStore';
import { spacing } from '../../../../theme';
import { Section } from '../../../common/Section';
import { ScoreChart } from './ScoreChart';
import { UnreadableReportsNotice } from './UnreadableReportsNotice';

export function HistoryHeader(): ReactElement {
  const { t } = useTranslation('history');
  const reports = useReportsStore(state => state.reports);
  return (
    <View style={styles.header}>
      <UnreadableReportsNotice />
      <ScoreChart reports={reports} />
      {reports.length > 0 && (
        <Section
          label={t('listLabel', {
            reportCount: reports.length,
            maxCount: MAX_REPORT_COUNT,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
