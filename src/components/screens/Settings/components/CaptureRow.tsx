import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useShareCapture } from '../../../../hooks/useShareCapture';
import { useTheme } from '../../../../theme';
import { ListRow } from '../../../common/ListRow';
import { CaptureDialog } from './CaptureDialog';

export function CaptureRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { isPreparing, shareCapture } = useShareCapture();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (isPreparing) {
    return (
      <ListRow
        icon="stethoscope"
        title={t('capture.preparing')}
        description={t('capture.preparingHint')}
        trailing={
          <ActivityIndicator
            aria-label={t('capture.preparing')}
            color={colors.secondaryText}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        icon="stethoscope"
        title={t('capture.title')}
        description={t('capture.description')}
        testID="share-capture"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CaptureDialog
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={includesApps => {
            setIsDialogOpen(false);
            shareCapture(includesApps);
          }}
        />
      )}
    </>
  );
}
