import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportsStore } from '../../../../store/reportsStore';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { Notice } from '../../../common/Notice';

export function UnreadableReportsNotice(): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  const unreadableIds = useReportsStore(state => state.unreadableIds);
  const deleteReport = useReportsStore(state => state.deleteReport);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = unreadableIds.length;
  if (count === 0) return null;

  function deleteUnreadableReports(): void {
    setIsConfirming(false);
    for (const id of unreadableIds) deleteReport(id);
  }

  return (
    <>
      <Notice
        icon="triangle-exclamation"
        tone="warn"
        message={t('unreadable.notice', { count })}
        action={{
          label: t('common:delete'),
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('unreadable.confirm', { count })}
          message={t('unreadable.irreversible')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={deleteUnreadableReports}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
