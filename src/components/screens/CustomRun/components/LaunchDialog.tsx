import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useSnackbar } from '../../../../hooks/useSnackbar';
import { useServices } from '../../../../services/ServicesContext';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { Typography } from '../../../common/Typography';

interface LaunchDialogProps {
  packageName: string;
  className: string;
  onClose(): void;
}

export function LaunchDialog({
  packageName,
  className,
  onClose,
}: LaunchDialogProps): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const { probe } = useServices();
  const showSnackbar = useSnackbar();

  async function confirmLaunch(): Promise<void> {
    onClose();
    const isStarted = await probe.launch(packageName, className);
    if (!isStarted) showSnackbar({ text: t('common:openFailed') });
  }

  return (
    <ConfirmDialog
      title={t('run.question')}
      message={t('run.message')}
      confirmLabel={t('run.confirm')}
      onConfirm={confirmLaunch}
      onCancel={onClose}
    >
      <Typography variant="code">{sanitizeText(className)}</Typography>
    </ConfirmDialog>
  );
}
