import { filter, map, Observable, race } from 'rxjs';
import type { z } from 'zod';
import { isKnown } from '../../domain/facts';
import { HostDiscovery } from '../../domain/network/HostDiscovery';
import type { ScanEndReason, ScanEvent } from '../../domain/network/scanEvent';
import {
  hasLeftNetwork,
  type ScanAvailability,
  type ScanTarget,
} from '../../domain/network/scanTarget';
import type { FactReader } from '../factReader';
import type { SourceEventName } from '../FactSource';
import {
  type ScanDatagramEvent,
  scanDatagramEventSchema,
  type ScanHostEvent,
  scanHostEventSchema,
  type ScanProgressEvent,
  scanProgressEventSchema,
} from '../schemas/network/scanEvents';
import { readDeviceBasics } from '../system/systemFacts';
import { decodeDatagram, runNativeScan, sendQueries } from './nativeScan';

interface ScanContext {
  reader: FactReader;
  /** Distinguishes this scan's events from the late events of a cancelled one. */
  scanId: number;
  target: ScanTarget;
  availability$: Observable<ScanAvailability>;
}

/** Joins the native sweep and datagram exchange to `HostDiscovery`. */
export function observeScan({
  reader,
  scanId,
  target,
  availability$,
}: ScanContext): Observable<ScanEvent> {
  function observeScanEvent<Payload extends { scanId: number }>(
    eventName: SourceEventName,
    schema: z.ZodType<Payload>,
  ): Observable<Payload> {
    return reader
      .observeEvent(eventName, schema)
      .pipe(filter(payload => payload.scanId === scanId));
  }

  const progress$ = observeScanEvent('onScanProgress', scanProgressEventSchema);
  const host$ = observeScanEvent('onScanHost', scanHostEventSchema);
  const datagram$ = observeScanEvent('onScanDatagram', scanDatagramEventSchema);
  const wifiLoss$ = availability$.pipe(
    filter(availability => hasLeftNetwork(target, availability)),
    map((): ScanEndReason => 'wifiLost'),
  );
  const endReason$ = race(wifiLoss$, runNativeScan(reader, scanId, target));

  return new Observable(subscriber => {
    const discovery = new HostDiscovery(target);
    let hasRepeatedQueries = false;
    let hasUnsentQueries = false;

    function flushDiscovery(): void {
      sendQueries(reader, scanId, discovery.takeQueries()).then(isSent => {
        if (!isSent) hasUnsentQueries = true;
      });
      const hosts = discovery.takeChangedHosts();
      if (hosts.length > 0) subscriber.next({ type: 'scanHost', hosts });
    }

    function handleProgress(progress: ScanProgressEvent): void {
      if (progress.phase !== 'firstPass' && !hasRepeatedQueries) {
        hasRepeatedQueries = true;
        discovery.repeatQueries();
      }
      subscriber.next({ type: 'scanProgress', progress });
      flushDiscovery();
    }

    function handleHosts({ addresses }: ScanHostEvent): void {
      for (const address of addresses) discovery.addHost(address);
      flushDiscovery();
    }

    function handleDatagrams({ datagrams }: ScanDatagramEvent): void {
      for (const reply of datagrams) discovery.addReply(decodeDatagram(reply));
      flushDiscovery();
    }

    function handleEnd(reason: ScanEndReason): void {
      // A host that answers only queries would otherwise be reported as gone.
      const isIncomplete = reason === 'completed' && hasUnsentQueries;
      subscriber.next({
        type: 'scanEnd',
        reason: isIncomplete ? 'failed' : reason,
      });
      subscriber.complete();
    }

    readDeviceBasics(reader).then(({ model }) => {
      if (isKnown(model)) discovery.addLocalModel(model.value);
    });
    subscriber.add(progress$.subscribe(handleProgress));
    subscriber.add(host$.subscribe(handleHosts));
    subscriber.add(datagram$.subscribe(handleDatagrams));
    subscriber.add(endReason$.subscribe(handleEnd));
  });
}
