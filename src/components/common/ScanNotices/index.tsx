import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isImplausiblyFull,
  type ScanResult,
} from '../../../domain/network/scanResult';
import {
  MIN_SWEEP_PREFIX_LENGTH,
  type ScanRange,
} from '../../../domain/network/scanTarget';
import { Notice } from '../Notice';
import { EarlyEndNotice } from './EarlyEndNotice';

interface ScanNoticesProps {
  range: ScanRange;
  /** `null` before the first scan. */
  scan: ScanResult | null;
}

/** The reasons why a scan's list may be incomplete or misleading. */
export function ScanNotices({
  range: { prefixLength },
  scan,
}: ScanNoticesProps): ReactElement {
  const { t } = useTranslation('network');
  return (
    <>
      <EarlyEndNotice reason={scan?.endReason ?? null} />
      {prefixLength < MIN_SWEEP_PREFIX_LENGTH && (
        <Notice message={t('widerNetwork', { prefixLength })} />
      )}
      {scan !== null && isImplausiblyFull(scan) && (
        <Notice tone="warn" message={t('allAnswered')} />
      )}
    </>
  );
}
