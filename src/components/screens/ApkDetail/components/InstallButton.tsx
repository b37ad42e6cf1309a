import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApkFile } from '../../../../domain/apk/readApkFile';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useApkInstall } from '../../../../hooks/useApkInstall';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { Typography } from '../../../common/Typography';

interface InstallButtonProps {
  uri: string;
  file: ApkFile;
  /** Whether the user has yet to allow installs from Sonda. */
  needsConsent: boolean;
}

export function InstallButton({
  uri,
  file,
  needsConsent,
}: InstallButtonProps): ReactElement {
  const { t } = useTranslation('apk');
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPreparing, startInstall } = useApkInstall(uri, file);

  function confirmInstall(): void {
    setIsConfirming(false);
    startInstall();
  }

  return (
    <>
      <CapsuleButton
        variant="outlined"
        icon="download"
        label={t('install.action')}
        isBusy={isPreparing}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('install.question')}
          message={t('install.message')}
          confirmLabel={t('install.confirm')}
          onConfirm={confirmInstall}
          onCancel={() => setIsConfirming(false)}
        >
          {needsConsent && (
            <Typography color="secondaryText">
              {t('install.consentNeeded')}
            </Typography>
          )}
          <Typography variant="code">
            {sanitizeText(file.apk.packageName)}
          </Typography>
        </ConfirmDialog>
      )}
    </>
  );
}
