import type { FactJson, SourceEvent } from '../sourceTypes';

export interface NetworkSource {
  /**
   * Sweeps `addresses` over Wi-Fi and reports the outcome when the scan ends.
   * The fact is `absent` without Wi-Fi, and `denied` if a socket is refused.
   */
  runNetworkScan(
    scanId: number,
    localAddress: string,
    prefixLength: number,
    addresses: string[],
  ): FactJson;
  /** Queues a JSON array of `EncodedDatagram` on a running scan. */
  sendScanDatagrams(scanId: number, datagramsJson: string): FactJson;
  cancelNetworkScan(scanId: number): FactJson;
  startConnectivityMonitor(): FactJson;
  stopConnectivityMonitor(): FactJson;
  onScanProgress: SourceEvent;
  onScanHost: SourceEvent;
  onScanDatagram: SourceEvent;
  onConnectivityChange: SourceEvent;
}
