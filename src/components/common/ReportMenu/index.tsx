import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportSummary } from '../../../domain/audit/auditReport';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useReportActions } from '../../../hooks/useReportActions';
import { useReportsStore } from '../../../store/reportsStore';
import { ActionMenu } from '../ActionMenu';
import { ReportNameDialog } from '../ReportNameDialog';

interface ReportMenuProps {
  summary: ReportSummary;
  onDeleted?(): void;
}

/** Renames, shares or deletes a saved report. */
export function ReportMenu({
  summary,
  onDeleted,
}: ReportMenuProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { shareReportAsText, shareReportAsJson, deleteReportWithUndo } =
    useReportActions(summary);
  const renameReport = useReportsStore(state => state.renameReport);
  const [isRenaming, setIsRenaming] = useState(false);

  function deleteReport(): void {
    deleteReportWithUndo();
    onDeleted?.();
  }

  return (
    <>
      <ActionMenu
        icon="ellipsis-vertical"
        label={t('reportActions', { name: sanitizeText(summary.name) })}
        actions={[
          {
            label: t('rename'),
            icon: 'pen',
            onPress: () => setIsRenaming(true),
          },
          {
            label: t('common:shareAsText'),
            icon: 'share-nodes',
            onPress: shareReportAsText,
          },
          {
            label: t('shareAsJson'),
            icon: 'file-code',
            onPress: shareReportAsJson,
          },
          { label: t('common:delete'), icon: 'trash', onPress: deleteReport },
        ]}
      />
      {isRenaming && (
        <ReportNameDialog
          title={t('renameTitle')}
          initialName={summary.name}
          onSave={name => renameReport(summary, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
