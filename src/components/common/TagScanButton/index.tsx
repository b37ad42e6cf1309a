import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isScanActive } from '../../../domain/bluetooth/tagScan';
import type { TagScanController } from '../../../hooks/useTagScan';
import { CapsuleButton } from '../CapsuleButton';

export function TagScanButton({
  scan,
  restriction,
  restartScan,
  stopScan,
}: TagScanController): ReactElement | null {
  const { t } = useTranslation(['radios', 'common']);
  if (isScanActive(scan) && !restriction) {
    return (
      <CapsuleButton
        variant="outlined"
        icon="stop"
        label={t('tags.stop')}
        onPress={stopScan}
      />
    );
  }
  // TagScanNotice shows Retry beside the cause of a failure.
  if (scan.status === 'failed' && !restriction) return null;
  return (
    <CapsuleButton
      variant={restriction ? 'outlined' : 'filled'}
      icon="rotate"
      label={t(restriction ? 'common:retry' : 'tags.scanAgain')}
      disabled={restriction === 'noLowEnergy'}
      onPress={restartScan}
    />
  );
}
