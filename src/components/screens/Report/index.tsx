import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSavedReport } from '../../../hooks/useSavedReport';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../routes/navigationHooks';
import { AuditResults } from '../../common/AuditResults';
import { DamagedReportCard } from '../../common/DamagedReportCard';
import { ListCard } from '../../common/ListCard';
import { Notice } from '../../common/Notice';
import { ReportMenu } from '../../common/ReportMenu';
import { ScoreCard } from '../../common/ScoreCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { ValueRow } from '../../common/ValueRow';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { formatDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const { reportId } = useRouteParams<'Report'>();
  const { summary, details } = useSavedReport(reportId);
  if (summary === null) {
    return (
      <ScreenLayout title={t('savedReport')}>
        <Notice message={t('reportDeleted')} />
      </ScreenLayout>
    );
  }

  const { name, createdAt, deviceModel, osSdk } = summary;
  return (
    <ScreenLayout
      title={sanitizeText(name)}
      caption={t('savedReport')}
      actions={<ReportMenu summary={summary} onDeleted={navigation.goBack} />}
    >
      <ScoreCard summary={summary} testID="report-score" />
      <ListCard>
        <ValueRow label={t('fields.date')} value={formatDateTime(createdAt)} />
        <ValueRow
          label={t('fields.model')}
          value={deviceModel && sanitizeText(deviceModel)}
        />
        <ValueRow label={t('fields.sdk')} value={osSdk?.toString() ?? null} />
      </ListCard>
      {details === null ? (
        <DamagedReportCard />
      ) : (
        <AuditResults details={details} />
      )}
    </ScreenLayout>
  );
}
