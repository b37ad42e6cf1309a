import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateProgressFraction } from '../../../../domain/network/scanEvent';
import { useNetworkScanStore } from '../../../../store/networkScanStore';
import { BarGauge } from '../../../common/BarGauge';
import { Typography } from '../../../common/Typography';

/** Subscribes to the progress itself, so that an update renders no host row. */
export function ScanProgressBar(): ReactElement {
  const { t } = useTranslation('network');
  const progress = useNetworkScanStore(state => state.progress);
  return (
    <>
      <BarGauge
        isOnHero
        fraction={progress === null ? 0 : calculateProgressFraction(progress)}
        spokenLabel={t('progress.label')}
      />
      <Typography variant="caption" color="onHero">
        {progress === null
          ? t('progress.starting')
          : t(`progress.${progress.phase}`, progress)}
      </Typography>
    </>
  );
}
