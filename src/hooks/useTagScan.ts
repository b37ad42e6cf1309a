import { useEffect, useState } from 'react';
import type { ScanRestriction } from '../domain/bluetooth/scanRestriction';
import {
  isScanActive,
  PENDING_TAG_SCAN,
  type TagScan,
} from '../domain/bluetooth/tagScan';
import type { TagScanOptions } from '../probe/radios/tagScanner';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';
import { useProbeQuery } from './useProbeQuery';

export interface TagScanController {
  scan: TagScan;
  /** `undefined` until the first read finishes. */
  restriction: ScanRestriction | null | undefined;
  restartScan(): void;
  stopScan(): void;
}

function markScanStopped(scan: TagScan): TagScan {
  return isScanActive(scan) ? { ...scan, status: 'stopped' } : scan;
}

/**
 * Starts one scan as soon as no restriction applies. It stops when the screen
 * becomes inactive, keeps its results, and runs again only on `restartScan`.
 */
export function useTagScan({
  durationMs,
  address,
}: TagScanOptions): TagScanController {
  const { probe } = useServices();
  const isScreenActive = useIsScreenActive();
  const [scan, setScan] = useState(PENDING_TAG_SCAN);
  const { data: restriction, refetch: refetchRestriction } = useProbeQuery({
    queryKey: ['tagScanRestriction'],
    readData: () => probe.getTagScanRestriction(),
    gcTime: 0,
  });
  const shouldScan =
    isScanActive(scan) && restriction === null && isScreenActive;

  useEffect(() => {
    if (!shouldScan) return;
    const subscription = probe
      .scanTags({ durationMs, address })
      .subscribe(nextScan => {
        setScan(nextScan);
        if (!isScanActive(nextScan)) refetchRestriction();
      });
    return () => {
      subscription.unsubscribe();
      setScan(current =>
        current.status === 'pending' ? current : markScanStopped(current),
      );
    };
  }, [shouldScan, probe, durationMs, address, refetchRestriction]);

  return {
    scan,
    restriction,
    restartScan() {
      setScan(PENDING_TAG_SCAN);
      refetchRestriction();
    },
    stopScan: () => setScan(markScanStopped),
  };
}
