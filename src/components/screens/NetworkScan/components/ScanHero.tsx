import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanResult } from '../../../../domain/network/scanResult';
import {
  countAddresses,
  type ScanTarget,
} from '../../../../domain/network/scanTarget';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { formatRange } from '../../../../i18n/networkText';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import { ScanSummaryCard } from '../../../common/ScanSummaryCard';
import { ScanProgressBar } from './ScanProgressBar';

interface ScanHeroProps {
  target: ScanTarget;
  scan: ScanResult | null;
}

export function ScanHero({
  target: { ssid, range },
  scan,
}: ScanHeroProps): ReactElement {
  const { t } = useTranslation('network');
  const networkName = ssid === null ? t('unnamedNetwork') : sanitizeText(ssid);
  if (scan !== null) {
    return (
      <ScanSummaryCard label={networkName} scan={scan}>
        {scan.endReason === null && <ScanProgressBar />}
      </ScanSummaryCard>
    );
  }
  return (
    <HeroCard testID="scan-hero">
      <HeroSummary
        label={networkName}
        headline={t('ready')}
        caption={formatRange(range)}
        badges={[t('addressCount', { count: countAddresses(range) })]}
      />
    </HeroCard>
  );
}
