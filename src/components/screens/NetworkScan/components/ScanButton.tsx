import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanAvailability } from '../../../../domain/network/scanTarget';
import {
  isScanRunning,
  useNetworkScanStore,
} from '../../../../store/networkScanStore';
import { CapsuleButton } from '../../../common/CapsuleButton';

/** One button for both actions, so that a double tap does not cancel the scan. */
export function ScanButton({
  availability,
}: {
  availability: ScanAvailability | null;
}): ReactElement {
  const { t } = useTranslation('network');
  const isRunning = useNetworkScanStore(isScanRunning);
  const startScan = useNetworkScanStore(state => state.startScan);
  const cancelScan = useNetworkScanStore(state => state.cancelScan);
  const target = availability?.status === 'ready' ? availability.target : null;

  function toggleScan(): void {
    if (isRunning) cancelScan();
    else if (target !== null) startScan(target);
  }

  return (
    <CapsuleButton
      variant={isRunning ? 'outlined' : 'filled'}
      icon={isRunning ? 'xmark' : 'magnifying-glass'}
      label={isRunning ? t('cancelScan') : t('scan')}
      disabled={!isRunning && target === null}
      onPress={toggleScan}
    />
  );
}
