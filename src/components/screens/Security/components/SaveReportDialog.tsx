import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listReportsToDrop,
  MAX_REPORT_COUNT,
} from '../../../../domain/audit/auditReport';
import type { AuditRun } from '../../../../domain/audit/judgeAudit';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSnackbar } from '../../../../hooks/useSnackbar';
import { useReportsStore } from '../../../../store/reportsStore';
import { ReportNameDialog } from '../../../common/ReportNameDialog';

interface SaveReportDialogProps {
  audit: AuditRun;
  onClose(): void;
}

export function SaveReportDialog({
  audit,
  onClose,
}: SaveReportDialogProps): ReactElement {
  const { t } = useTranslation(['history', 'audit']);
  const { formatDate, formatDateTime } = useFormatter();
  const showSnackbar = useSnackbar();
  const reports = useReportsStore(state => state.reports);
  const saveReport = useReportsStore(state => state.saveReport);
  const droppedReports = listReportsToDrop(reports)
    .map(
      ({ name, createdAt }) =>
        `“${sanitizeText(name)}” (${formatDateTime(createdAt)})`,
    )
    .join(', ');

  function saveNamedReport(name: string): boolean {
    const isSaved = saveReport(audit, name);
    if (isSaved) showSnackbar({ text: t('saved') });
    return isSaved;
  }

  return (
    <ReportNameDialog
      title={t('audit:saveReport')}
      initialName={t('defaultName', {
        date: formatDate(audit.summary.createdAt),
      })}
      warning={
        droppedReports === ''
          ? undefined
          : t('limitWarning', { maxCount: MAX_REPORT_COUNT, droppedReports })
      }
      onSave={saveNamedReport}
      onClose={onClose}
    />
  );
}
