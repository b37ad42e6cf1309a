import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSetting } from '../store/settingsStore';
import { observeTicks } from './observeTicks';
import { useIsScreenActive } from './useIsScreenActive';

/** Calls `refetch` at the refresh interval while `isLive` and the screen is active. */
export function useLiveRefresh(
  refetch: UseQueryResult['refetch'],
  isLive: boolean,
): void {
  const isScreenActive = useIsScreenActive();
  const refreshSec = useSetting('refreshSec');

  useEffect(() => {
    if (!isLive || !isScreenActive) return;
    const subscription = observeTicks(
      () => refetch({ cancelRefetch: false }),
      refreshSec * 1000,
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [refetch, isLive, isScreenActive, refreshSec]);
}
