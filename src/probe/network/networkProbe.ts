import { catchError, defer, type Observable, of, switchMap } from 'rxjs';
import type { ScanEvent } from '../../domain/network/scanEvent';
import type {
  ScanAvailability,
  ScanTarget,
} from '../../domain/network/scanTarget';
import type { ProbeContext } from '../ProbeContext';
import { createAvailabilityStream } from './scanAvailability';

export interface NetworkProbe {
  /** Emits what can be scanned now, and again after each Wi-Fi change. */
  observeScanAvailability(): Observable<ScanAvailability>;
  /** Scans on subscription. The last event is `scanEnd`; unsubscribing cancels. */
  scanNetwork(target: ScanTarget): Observable<ScanEvent>;
}

export function createNetworkProbe({ reader }: ProbeContext): NetworkProbe {
  const availability$ = createAvailabilityStream(reader);
  let scanId = 0;

  return {
    observeScanAvailability: () => availability$,
    scanNetwork: target =>
      // The dynamic import keeps the DNS code out of start-up.
      defer(() => import('./observeScan')).pipe(
        switchMap(({ observeScan }) => {
          scanId += 1;
          return observeScan({ reader, scanId, target, availability$ });
        }),
        catchError(() => of<ScanEvent>({ type: 'scanEnd', reason: 'failed' })),
      ),
  };
}
