import type { ScanResult } from '../../../domain/network/scanResult';
import {
  hasLeftNetwork,
  type ScanAvailability,
  type ScanTarget,
} from '../../../domain/network/scanTarget';

interface ScanView {
  scan: ScanResult | null;
  target: ScanTarget | null;
}

/**
 * Chooses what the screen shows. The last result stays while the phone is off
 * Wi-Fi, but is hidden once the phone is on another network.
 */
export function selectScanView(
  lastView: ScanView,
  availability: ScanAvailability | null,
): ScanView {
  if (availability?.status !== 'ready') return lastView;
  const isSameNetwork =
    lastView.target !== null && !hasLeftNetwork(lastView.target, availability);
  return isSameNetwork ? lastView : { scan: null, target: availability.target };
}
