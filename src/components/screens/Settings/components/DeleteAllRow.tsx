import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAllData } from '../../../../hooks/useDeleteAllData';
import { useSnackbar } from '../../../../hooks/useSnackbar';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { ListRow } from '../../../common/ListRow';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation('settings');
  const deleteAllData = useDeleteAllData();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAllData().catch(() => showSnackbar({ text: t('deleteAll.failed') }));
  }

  return (
    <>
      <ListRow
        icon="trash"
        iconTone="fail"
        title={t('deleteAll.title')}
        description={t('deleteAll.description')}
        testID="delete-all"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('deleteAll.question')}
          message={t('deleteAll.warning')}
          confirmLabel={t('deleteAll.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
