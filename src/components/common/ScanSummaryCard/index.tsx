import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasEndedEmpty,
  isPartial,
  type ScanResult,
} from '../../../domain/network/scanResult';
import { formatRange, formatScanBadges } from '../../../i18n/networkText';
import type { Tone } from '../../../theme';
import { HeroCard } from '../HeroCard';
import { HeroSummary } from '../HeroSummary';

interface ScanSummaryCardProps {
  label: string;
  scan: ScanResult;
  children?: ReactNode;
}

function selectTone(scan: ScanResult): Tone {
  // While names are still arriving, a device that moved can briefly seem new.
  if (scan.endReason === null) return 'accent';
  if (scan.comparison?.newAddresses.length) return 'warn';
  return isPartial(scan) ? 'unknown' : 'accent';
}

export function ScanSummaryCard({
  label,
  scan,
  children,
}: ScanSummaryCardProps): ReactElement {
  const { t } = useTranslation('network');
  const isEmpty = hasEndedEmpty(scan);
  const deviceCount = t('deviceCount', { count: scan.hosts.length });
  return (
    <HeroCard tone={selectTone(scan)} testID="scan-hero">
      <HeroSummary
        label={label}
        headline={isEmpty ? t('noResult') : deviceCount}
        caption={formatRange(scan.range)}
        badges={isEmpty ? [] : formatScanBadges(scan, t)}
      />
      {children}
    </HeroCard>
  );
}
