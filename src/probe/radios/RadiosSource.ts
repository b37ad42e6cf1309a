import type { FactJson } from '../sourceTypes';

export interface RadiosSource {
  readWifi(): FactJson;
  readTelephony(): FactJson;
  readBluetooth(): FactJson;
  readBleScanAccess(): FactJson;
  /** Replaces any running scan. Moving to the background stops it. */
  startBleScan(): FactJson;
  /** The results since the previous call. Missing if no scan is running. */
  drainBleScanResults(): FactJson;
  stopBleScan(): FactJson;
}
