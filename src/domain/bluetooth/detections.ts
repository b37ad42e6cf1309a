import { fromBase64 } from '@exodus/bytes/base64.js';
import type { BleScanResult } from '../../probe/schemas/radios/bleScan';
import { parseAdvertisement } from './advertisement';
import { identifyTracker } from './identifyTracker';
import { smoothSignal } from './signalStrength';
import { GROUP_BY_KIND, type Tracker, TRACKER_GROUPS } from './trackerKinds';

export interface Detection extends Tracker {
  address: string;
  signalDbm: number | null;
  /** Milliseconds from the start of the scan to the latest advertisement. */
  lastReceivedMs: number;
}

export const MAX_DETECTIONS = 60;

/** Whether `tracker` may be a tag and reports that it is away from its owner. */
export function isSeparatedAccessory({ kind, isSeparated }: Tracker): boolean {
  return isSeparated === true && GROUP_BY_KIND[kind] !== 'otherDevice';
}

function getSortRank(detection: Detection): number {
  if (isSeparatedAccessory(detection)) return -1;
  return TRACKER_GROUPS.indexOf(GROUP_BY_KIND[detection.kind]);
}

function identifyScanResult({ recordBase64 }: BleScanResult): Tracker | null {
  if (recordBase64 === null) return null;
  return identifyTracker(parseAdvertisement(fromBase64(recordBase64)));
}

/**
 * Adds the trackers among `results`, one per address. The order is separated
 * accessories, then group, then discovery; the last entries are evicted.
 */
export function mergeDetections(
  detections: readonly Detection[],
  results: readonly BleScanResult[],
  elapsedMs: number,
): Detection[] {
  const detectionsByAddress = new Map(
    detections.map(detection => [detection.address, detection]),
  );
  for (const result of results) {
    const tracker = identifyScanResult(result);
    if (tracker === null) continue;
    const previous = detectionsByAddress.get(result.address);
    // A tag can alternate between its network's frame and the generic DULT one.
    const isGenericFrame = tracker.kind === 'dultAccessory';
    detectionsByAddress.set(result.address, {
      address: result.address,
      kind: isGenericFrame && previous ? previous.kind : tracker.kind,
      isSeparated: tracker.isSeparated ?? previous?.isSeparated ?? null,
      signalDbm: smoothSignal(previous?.signalDbm ?? null, result.rssiDbm),
      lastReceivedMs: elapsedMs,
    });
  }
  return [...detectionsByAddress.values()]
    .sort((left, right) => getSortRank(left) - getSortRank(right))
    .slice(0, MAX_DETECTIONS);
}
