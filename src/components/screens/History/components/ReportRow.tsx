import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../../../domain/audit/auditReport';
import { useReportActions } from '../../../../hooks/useReportActions';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { ReportMenu } from '../../../common/ReportMenu';
import { ReportOverview } from '../../../common/ReportOverview';
import { SwipeToDelete } from '../../../common/SwipeToDelete';
import { Touchable } from '../../../common/Touchable';

export function ReportRow({
  summary,
}: {
  summary: ReportSummary;
}): ReactElement {
  const navigation = useStackNavigation();
  const { deleteReportWithUndo } = useReportActions(summary);
  return (
    <View style={styles.row}>
      <SwipeToDelete itemId={summary.id} onDelete={deleteReportWithUndo}>
        <Card style={styles.card} testID="report-row">
          <Touchable
            style={styles.overview}
            onPress={() =>
              navigation.navigate('Report', { reportId: summary.id })
            }
          >
            <ReportOverview summary={summary} />
          </Touchable>
          <ReportMenu summary={summary} />
        </Card>
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  overview: { flex: 1, padding: spacing.lg, paddingRight: 0 },
});
