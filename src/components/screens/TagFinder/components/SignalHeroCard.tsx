import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeparatedAccessory } from '../../../../domain/bluetooth/detections';
import {
  classifySignal,
  getSignalFraction,
} from '../../../../domain/bluetooth/signalStrength';
import type { TagScan } from '../../../../domain/bluetooth/tagScan';
import { useFormatter } from '../../../../hooks/useFormatter';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import { RingGauge } from '../../../common/RingGauge';
import { getLiveSignalDbm } from '../tagFinderModel';

export function SignalHeroCard({ scan }: { scan: TagScan }): ReactElement {
  const { t } = useTranslation('radios');
  const { formatNumber, formatPercent } = useFormatter();
  const signalDbm = getLiveSignalDbm(scan);

  if (signalDbm === null) {
    return (
      <HeroCard tone="unknown" testID="tag-signal-hero">
        <HeroSummary
          label={t(`tags.statuses.${scan.status}`)}
          headline={t(
            scan.status === 'scanning'
              ? 'finder.waitingForSignal'
              : 'finder.notMeasuring',
          )}
        />
      </HeroCard>
    );
  }
  const fraction = getSignalFraction(signalDbm);
  const percentText = formatPercent(fraction * 100);
  return (
    <HeroCard
      tone={scan.detections.some(isSeparatedAccessory) ? 'warn' : 'accent'}
      testID="tag-signal-hero"
    >
      <HeroSummary
        label={t('signalStrength')}
        headline={t(`tags.signals.${classifySignal(signalDbm)}`)}
        caption={`${formatNumber(signalDbm)} dBm`}
        leading={
          <RingGauge
            variant="hero"
            fraction={fraction}
            text={percentText}
            spokenValue={`${t('signalStrength')}: ${percentText}`}
          />
        }
      />
    </HeroCard>
  );
}
