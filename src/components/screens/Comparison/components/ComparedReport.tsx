import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportSummary } from '../../../../domain/audit/auditReport';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { ReportOverview } from '../../../common/ReportOverview';
import { SectionLabel } from '../../../common/SectionLabel';
import { Touchable } from '../../../common/Touchable';

interface ComparedReportProps {
  label: string;
  summary: ReportSummary;
}

export function ComparedReport({
  label,
  summary,
}: ComparedReportProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Report', { reportId: summary.id })}
    >
      <SectionLabel label={label} />
      <ReportOverview summary={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
