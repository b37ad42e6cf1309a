import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';

interface UnreadableRecordsNoticeProps {
  /** Selects the wording: `history` for reports, `network` for scans. */
  namespace: 'history' | 'network';
  recordIds: readonly string[];
  onDelete(recordId: string): void;
}

/** Counts the saved records that a list leaves out, and offers to delete them. */
export function UnreadableRecordsNotice({
  namespace,
  recordIds,
  onDelete,
}: UnreadableRecordsNoticeProps): ReactElement | null {
  const { t } = useTranslation(['common', 'history', 'network']);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = recordIds.length;
  if (count === 0) return null;

  function deleteRecords(): void {
    setIsConfirming(false);
    for (const recordId of recordIds) onDelete(recordId);
  }

  return (
    <>
      <Notice
        icon="triangle-exclamation"
        tone="warn"
        message={t(`${namespace}:unreadable.notice`, { count })}
        action={{ label: t('delete'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`${namespace}:unreadable.confirm`, { count })}
          message={t(`${namespace}:unreadable.irreversible`)}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={deleteRecords}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
