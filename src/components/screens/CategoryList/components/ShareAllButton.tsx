import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareAllCategories } from '../../../../hooks/useShareAllCategories';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { SwitchRow } from '../../../common/SwitchRow';

export function ShareAllButton(): ReactElement {
  const { t } = useTranslation(['device', 'common']);
  const { isPreparing, shareAllCategories } = useShareAllCategories();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [includesSensitiveRows, setIncludesSensitiveRows] = useState(false);

  return (
    <>
      <CapsuleButton
        variant="outlined"
        icon="share-nodes"
        label={t('shareAll.action')}
        isBusy={isPreparing}
        onPress={() => {
          setIncludesSensitiveRows(false);
          setIsDialogOpen(true);
        }}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('shareAll.title')}
          message={t('shareAll.message')}
          confirmLabel={t('common:share')}
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={() => {
            setIsDialogOpen(false);
            shareAllCategories(includesSensitiveRows);
          }}
        >
          <SwitchRow
            title={t('shareAll.includeSensitive')}
            description={t('shareAll.sensitiveExamples')}
            value={includesSensitiveRows}
            onValueChange={setIncludesSensitiveRows}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
