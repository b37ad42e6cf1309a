import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TagScanController } from '../../../hooks/useTagScan';
import { Notice } from '../Notice';
import { RestrictionNotice } from './RestrictionNotice';

/** Explains why the scan is not running or why its result is unreliable. */
export function TagScanNotice({
  scan,
  restriction,
  restartScan,
}: TagScanController): ReactElement | null {
  const { t } = useTranslation(['radios', 'common']);
  if (restriction) {
    // The key resets the "blocked" state when another permission is required.
    return <RestrictionNotice key={restriction} restriction={restriction} />;
  }
  if (scan.status === 'throttled') {
    return <Notice icon="hourglass-half" message={t('tags.throttled')} />;
  }
  if (scan.status === 'failed') {
    return (
      <Notice
        icon="triangle-exclamation"
        tone="warn"
        message={t('tags.failed')}
        action={{ label: t('common:retry'), onPress: restartScan }}
      />
    );
  }
  if (scan.status === 'completed' && scan.advertisementCount === 0) {
    return <Notice message={t('tags.noAdvertisements')} />;
  }
  return null;
}
