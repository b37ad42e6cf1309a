import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter';
import { useIsScreenActive } from './useIsScreenActive';

const REFRESH_INTERVAL_MS = 30_000;
const MINUTE_MS = 60_000;

/** Formats `createdAt` as "2 minutes ago", and keeps it current on an active screen. */
export function useAuditAge(createdAt: string): string {
  const { t } = useTranslation('audit');
  const { formatRelativeTime } = useFormatter();
  const isScreenActive = useIsScreenActive();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    if (!isScreenActive) return;
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive]);

  const ageMs = Math.abs(Date.now() - Date.parse(createdAt));
  return ageMs < MINUTE_MS ? t('justNow') : formatRelativeTime(createdAt);
}
