import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { AuditReport, ReportSummary } from '../domain/audit/auditReport';
import { serializeReport } from '../domain/audit/serializeReport';
import { sanitizeText } from '../domain/text/sanitizeText';
import { formatReportText } from '../i18n/formatReportText';
import { useServices } from '../services/ServicesContext';
import { readReportDetails } from '../store/reportRecords';
import { useReportsStore } from '../store/reportsStore';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSystemActions } from './useSystemActions';
import { useUndoSnackbar } from './useUndoSnackbar';

interface ReportActions {
  shareReportAsText(): void;
  shareReportAsJson(): void;
  /** Deletes at once, and offers Undo in a snackbar. */
  deleteReportWithUndo(): void;
}

export function useReportActions(summary: ReportSummary): ReportActions {
  const { t, i18n } = useTranslation('history');
  const formatter = useFormatter();
  const { storage } = useServices();
  const { shareText, shareFile } = useSystemActions();
  const showSnackbar = useSnackbar();
  const showUndoSnackbar = useUndoSnackbar();
  const deleteReport = useReportsStore(state => state.deleteReport);
  const undoDeletion = useReportsStore(state => state.undoDeletion);
  const name = sanitizeText(summary.name);

  function shareReport(share: (report: AuditReport) => void): void {
    const details = readReportDetails(storage, summary.id);
    if (details === null) showSnackbar({ text: t('damaged.title') });
    else share({ summary, details });
  }

  return {
    shareReportAsText: () =>
      shareReport(report =>
        shareText({
          title: name,
          text: formatReportText(report, i18n, formatter),
        }),
      ),
    shareReportAsJson: () =>
      shareReport(report =>
        shareFile({
          fileName: `sonda-audit-${dayjs(summary.createdAt).format('YYYY-MM-DD-HHmmss')}.json`,
          mimeType: 'application/json',
          text: serializeReport(report),
        }),
      ),
    deleteReportWithUndo() {
      const entries = deleteReport(summary.id);
      // A repeated gesture removes nothing, and must not replace the first Undo.
      if (entries.length === 0) return;
      showUndoSnackbar(t('deleted', { name }), () => undoDeletion(entries));
    },
  };
}
