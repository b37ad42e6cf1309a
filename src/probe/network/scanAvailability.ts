import {
  concatMap,
  defer,
  finalize,
  merge,
  type Observable,
  shareReplay,
  startWith,
} from 'rxjs';
import { z } from 'zod';
import {
  resolveScanAvailability,
  type ScanAvailability,
} from '../../domain/network/scanTarget';
import type { FactReader } from '../factReader';
import { readWifiFacts } from '../radios/wifiFacts';
import { connectivityEventSchema } from '../schemas/network/scanEvents';

export const commandResultSchema = z.literal(true);

/** Android's network callback is registered only while there is a subscriber. */
export function createAvailabilityStream(
  reader: FactReader,
): Observable<ScanAvailability> {
  const startMonitor = () =>
    reader.runCommand({
      method: 'startConnectivityMonitor',
      schema: commandResultSchema,
    });
  const stopMonitor = () =>
    reader.runCommand({
      method: 'stopConnectivityMonitor',
      schema: commandResultSchema,
    });

  return merge(
    reader.observeEvent('onConnectivityChange', connectivityEventSchema),
    // Its result causes a read, which covers a change before the registration.
    defer(startMonitor),
  ).pipe(
    startWith(null),
    concatMap(async () => resolveScanAvailability(await readWifiFacts(reader))),
    finalize(stopMonitor),
    shareReplay({ bufferSize: 1, refCount: true }),
  );
}
