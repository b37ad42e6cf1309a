import { useEffect, useReducer } from 'react';
import { useFormatter } from './useFormatter';
import { useIsScreenActive } from './useIsScreenActive';

const REFRESH_INTERVAL_MS = 30_000;

/** Formats `createdAt` as "2 minutes ago", and keeps it current on an active screen. */
export function useAuditAge(createdAt: string): string {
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

  return formatRelativeTime(createdAt);
}
