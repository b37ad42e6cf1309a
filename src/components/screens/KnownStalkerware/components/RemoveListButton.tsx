import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndicatorType } from '../../../../domain/watch/indicators/indicatorList';
import { INDICATORS_QUERY_KEY } from '../../../../hooks/useIndicators';
import { useServices } from '../../../../services/ServicesContext';
import { removeImportedList } from '../../../../store/indicatorRecords';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { ConfirmDialog } from '../../../common/ConfirmDialog';

export function RemoveListButton({
  listType,
}: {
  listType: IndicatorType;
}): ReactElement {
  const { t } = useTranslation('watch');
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeList(): void {
    setIsConfirming(false);
    removeImportedList(storage, listType);
    queryClient.invalidateQueries({ queryKey: INDICATORS_QUERY_KEY });
  }

  return (
    <>
      <CapsuleButton
        variant="destructive"
        label={t('list.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('list.removeQuestion')}
          message={t('list.removeWarning')}
          confirmLabel={t('list.remove')}
          onConfirm={removeList}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
