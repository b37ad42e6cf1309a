import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Observable } from 'rxjs';
import { type Fact, getValueOrNull, isKnown } from '../../domain/facts';
import type { Datagram } from '../../domain/network/packets/datagram';
import type { ScanEndReason } from '../../domain/network/scanEvent';
import {
  hasLeftNetwork,
  listAddresses,
  resolveScanAvailability,
  type ScanTarget,
} from '../../domain/network/scanTarget';
import type { FactReader } from '../factReader';
import { readWifiFacts } from '../radios/wifiFacts';
import {
  type EncodedDatagram,
  type ScanOutcome,
  scanOutcomeSchema,
} from '../schemas/network/scanEvents';
import { commandResultSchema } from './scanAvailability';

const SCAN_TIMEOUT_MS = 20_000;

export function encodeDatagram(datagram: Datagram): EncodedDatagram {
  return { ...datagram, payload: toBase64(datagram.payload) };
}

export function decodeDatagram(datagram: EncodedDatagram): Datagram {
  return { ...datagram, payload: fromBase64(datagram.payload) };
}

/** Resolves to whether the native scan accepted `queries`. */
export async function sendQueries(
  reader: FactReader,
  scanId: number,
  queries: readonly Datagram[],
): Promise<boolean> {
  if (queries.length === 0) return true;
  const result = await reader.runCommand({
    method: 'sendScanDatagrams',
    args: [scanId, JSON.stringify(queries.map(encodeDatagram))],
    schema: commandResultSchema,
  });
  return isKnown(result);
}

async function resolveEndReason(
  reader: FactReader,
  target: ScanTarget,
  outcome: Fact<ScanOutcome>,
): Promise<ScanEndReason> {
  if (isKnown(outcome)) return outcome.value;
  if (outcome.missing === 'timeout') return 'timedOut';
  const facts = await readWifiFacts(reader);
  if (hasLeftNetwork(target, resolveScanAvailability(facts))) return 'wifiLost';
  if (outcome.missing !== 'denied') return 'failed';
  return getValueOrNull(facts.isVpnActive) ? 'vpnBlocked' : 'accessDenied';
}

/** Starts the native scan and emits once it ends. Unsubscribing cancels it. */
export function runNativeScan(
  reader: FactReader,
  scanId: number,
  target: ScanTarget,
): Observable<ScanEndReason> {
  const { localAddress, range } = target;
  const addresses = listAddresses(range).filter(ip => ip !== localAddress);
  return new Observable(subscriber => {
    reader
      .runCommand({
        method: 'runNetworkScan',
        args: [scanId, localAddress, range.prefixLength, addresses],
        schema: scanOutcomeSchema,
        timeoutMs: SCAN_TIMEOUT_MS,
      })
      .then(outcome => resolveEndReason(reader, target, outcome))
      .then(reason => subscriber.next(reason));
    return () => {
      reader.runCommand({
        method: 'cancelNetworkScan',
        args: [scanId],
        schema: commandResultSchema,
      });
    };
  });
}
