import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { SwitchRow } from '../../../common/SwitchRow';
import { Typography } from '../../../common/Typography';

interface CaptureDialogProps {
  onConfirm(includesApps: boolean): void;
  onCancel(): void;
}

/** The app list starts switched off each time the dialog opens. */
export function CaptureDialog({
  onConfirm,
  onCancel,
}: CaptureDialogProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [includesApps, setIncludesApps] = useState(false);
  return (
    <ConfirmDialog
      title={t('capture.title')}
      message={t('capture.contents')}
      confirmLabel={t('common:share')}
      onConfirm={() => onConfirm(includesApps)}
      onCancel={onCancel}
    >
      <Typography color="secondaryText">{t('capture.omissions')}</Typography>
      <SwitchRow
        title={t('capture.includeApps')}
        description={t('capture.includeAppsDescription')}
        value={includesApps}
        onValueChange={setIncludesApps}
      />
    </ConfirmDialog>
  );
}
