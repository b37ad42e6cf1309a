import type { ScanProgressEvent } from '../../probe/schemas/network/scanEvents';
import type { NetworkHost } from './networkHost';

/** Every reason but `completed` leaves a partial result. */
export const SCAN_END_REASONS = [
  'completed',
  'cancelled',
  'backgrounded',
  'wifiLost',
  'timedOut',
  'vpnBlocked',
  'accessDenied',
  'failed',
] as const;

export type ScanEndReason = (typeof SCAN_END_REASONS)[number];

export type ScanProgress = Omit<ScanProgressEvent, 'scanId'>;

export type ScanEvent =
  | { type: 'scanProgress'; progress: ScanProgress }
  /** The hosts that were found or changed since the previous event. */
  | { type: 'scanHost'; hosts: NetworkHost[] }
  | { type: 'scanEnd'; reason: ScanEndReason };

// On a /24, each phase lasts a little over a second.
const SCAN_PHASES = ['firstPass', 'secondPass', 'listening'];

/** Returns the completed share of the whole scan, from 0 to 1. */
export function calculateProgressFraction(progress: ScanProgress): number {
  const phaseFraction = progress.completedCount / progress.totalCount;
  const phaseIndex = SCAN_PHASES.indexOf(progress.phase);
  return (phaseIndex + Math.min(phaseFraction, 1)) / SCAN_PHASES.length;
}
