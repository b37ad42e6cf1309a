import { useEffect, useState } from 'react';
import type { ScanAvailability } from '../domain/network/scanTarget';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

interface LiveScanAvailability {
  /** `null` while loading. */
  availability: ScanAvailability | null;
  retryRead(): void;
}

/** Follows the Wi-Fi connection while the screen is active. */
export function useScanAvailability(): LiveScanAvailability {
  const { probe } = useServices();
  const isScreenActive = useIsScreenActive();
  const [availability, setAvailability] = useState<ScanAvailability | null>(
    null,
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    const subscription = probe
      .observeScanAvailability()
      .subscribe(setAvailability);
    return () => subscription.unsubscribe();
  }, [probe, isScreenActive, retryCount]);

  return {
    availability,
    retryRead() {
      setAvailability(null);
      setRetryCount(retryCount + 1);
    },
  };
}
