import { Subject } from 'rxjs';
import type { NetworkSource } from '../../../src/probe/network/NetworkSource';
import type {
  ConnectivityEvent,
  ScanDatagramEvent,
  ScanHostEvent,
  ScanProgressEvent,
} from '../../../src/probe/schemas/network/scanEvents';
import { respondWithMissing, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { createSourceEvent } from '../sourceEvent';
import type { SimulatedScan } from './simulateScan';

const BIND_FAILURE =
  'java.net.SocketException: Binding socket to network 100 failed: EPERM (Operation not permitted)';

export function createNetworkSource(phone: SimulatedPhone): NetworkSource {
  const progress$ = new Subject<ScanProgressEvent>();
  const host$ = new Subject<ScanHostEvent>();
  const datagram$ = new Subject<ScanDatagramEvent>();
  const connectivity$ = new Subject<ConnectivityEvent>();
  const scansById = new Map<number, SimulatedScan>();
  let stopMonitor: (() => void) | null = null;

  function createScan(scanId: number, addresses: string[]): SimulatedScan {
    return {
      addresses,
      pendingQueries: [],
      isCancelled: false,
      emitProgress: progress => progress$.next({ scanId, ...progress }),
      emitHosts: found => host$.next({ scanId, addresses: found }),
      emitDatagrams: datagrams => datagram$.next({ scanId, datagrams }),
    };
  }

  return {
    async runNetworkScan(scanId, _localAddress, _prefixLength, addresses) {
      const { connectionType, isVpnActive } = phone.radios.getState();
      if (connectionType !== 'wifi') return respondWithMissing('absent');
      if (isVpnActive && !phone.network.getState().allowsVpnBypass) {
        return respondWithMissing('denied', BIND_FAILURE);
      }
      const scan = createScan(scanId, addresses);
      scansById.set(scanId, scan);
      const { simulateScan } = await import('./simulateScan');
      const outcome = await simulateScan(phone, scan);
      scansById.delete(scanId);
      return respondWithValue(outcome);
    },
    sendScanDatagrams(scanId, datagramsJson) {
      scansById.get(scanId)?.pendingQueries.push(...JSON.parse(datagramsJson));
      return respondWithValue(true);
    },
    cancelNetworkScan(scanId) {
      const scan = scansById.get(scanId);
      if (scan !== undefined) scan.isCancelled = true;
      return respondWithValue(true);
    },
    startConnectivityMonitor() {
      stopMonitor ??= phone.radios.subscribe(({ connectionType }) =>
        connectivity$.next({ isAvailable: connectionType === 'wifi' }),
      );
      return respondWithValue(true);
    },
    stopConnectivityMonitor() {
      stopMonitor?.();
      stopMonitor = null;
      return respondWithValue(true);
    },
    onScanProgress: createSourceEvent(progress$),
    onScanHost: createSourceEvent(host$),
    onScanDatagram: createSourceEvent(datagram$),
    onConnectivityChange: createSourceEvent(connectivity$),
  };
}
