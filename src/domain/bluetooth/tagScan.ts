import type { Detection } from './detections';

type TagScanStatus =
  'pending' | 'throttled' | 'scanning' | 'completed' | 'stopped' | 'failed';

export interface TagScan {
  status: TagScanStatus;
  elapsedMs: number;
  /** Counts every device's readable advertisements, as evidence that the scan works. */
  advertisementCount: number;
  detections: Detection[];
}

export const PENDING_TAG_SCAN: TagScan = {
  status: 'pending',
  elapsedMs: 0,
  advertisementCount: 0,
  detections: [],
};

export function isScanActive({ status }: TagScan): boolean {
  return (
    status === 'pending' || status === 'throttled' || status === 'scanning'
  );
}
