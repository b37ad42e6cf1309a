import { useEffect, useEffectEvent } from 'react';
import { useSetting } from '../store/settingsStore';
import { observeTicks } from './observeTicks';
import { useIsScreenActive } from './useIsScreenActive';

/** Calls `refreshData` at the refresh interval while `isLive` and the screen is active. */
export function useLiveRefresh(
  refreshData: () => Promise<unknown>,
  isLive: boolean,
): void {
  const isScreenActive = useIsScreenActive();
  const refreshSec = useSetting('refreshSec');
  const handleTick = useEffectEvent(refreshData);

  useEffect(() => {
    if (!isLive || !isScreenActive) return;
    const subscription = observeTicks(
      () => handleTick(),
      refreshSec * 1000,
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [isLive, isScreenActive, refreshSec]);
}
