import type { ScanProgress } from '../../../src/domain/network/scanEvent';
import {
  decodeDatagram,
  encodeDatagram,
} from '../../../src/probe/network/nativeScan';
import type {
  EncodedDatagram,
  ScanOutcome,
} from '../../../src/probe/schemas/network/scanEvents';
import { simulateLatency } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { answerQuery, type DevicesByAddress } from './answerQuery';
import { assignAddresses } from './assignAddresses';

const BATCH_INTERVAL_MS = 100;
const BATCHES_PER_PHASE = 10;
const STALLED_BATCH_INDEX = 5;

export interface SimulatedScan {
  addresses: string[];
  pendingQueries: EncodedDatagram[];
  isCancelled: boolean;
  emitProgress(progress: ScanProgress): void;
  emitHosts(addresses: string[]): void;
  emitDatagrams(datagrams: EncodedDatagram[]): void;
}

/** Simulates the phases of the Kotlin scan against the simulated devices. */
export async function simulateScan(
  phone: SimulatedPhone,
  scan: SimulatedScan,
): Promise<ScanOutcome> {
  const allDevices = assignAddresses(
    phone.network.getState().devices,
    scan.addresses,
    phone.radios.getState().gateway,
  );
  const awakeDevices = new Map(
    [...allDevices].filter(([, device]) => !device.isAsleep),
  );
  const silentAddresses = new Set(scan.addresses);

  async function waitForBatch(batchIndex: number): Promise<void> {
    const isStalled = () =>
      batchIndex === STALLED_BATCH_INDEX &&
      phone.network.getState().isScanStalled;
    do {
      await simulateLatency(BATCH_INTERVAL_MS);
    } while (isStalled() && !scan.isCancelled);
  }

  function answerPendingQueries(devices: DevicesByAddress): void {
    const replies = scan.pendingQueries
      .splice(0)
      .flatMap(query => answerQuery(decodeDatagram(query), devices));
    if (replies.length > 0) scan.emitDatagrams(replies.map(encodeDatagram));
  }

  function probeAddresses(addresses: string[], devices: DevicesByAddress) {
    const foundAddresses = addresses.filter(
      address => devices.has(address) && !devices.get(address)?.hasFirewall,
    );
    for (const address of foundAddresses) silentAddresses.delete(address);
    if (foundAddresses.length > 0) scan.emitHosts(foundAddresses);
  }

  async function runPhase(
    phase: ScanProgress['phase'],
    devices: DevicesByAddress,
  ): Promise<void> {
    const isListening = phase === 'listening';
    const addresses = isListening ? [] : [...silentAddresses];
    const totalCount = isListening
      ? BATCH_INTERVAL_MS * BATCHES_PER_PHASE
      : addresses.length;
    const batchSize = Math.ceil(totalCount / BATCHES_PER_PHASE);
    for (let offset = 0; offset < totalCount; offset += batchSize) {
      await waitForBatch(offset / batchSize);
      if (scan.isCancelled) return;
      const completedCount = Math.min(offset + batchSize, totalCount);
      answerPendingQueries(devices);
      probeAddresses(addresses.slice(offset, completedCount), devices);
      scan.emitProgress({ phase, completedCount, totalCount });
    }
  }

  await runPhase('firstPass', awakeDevices);
  await runPhase('secondPass', allDevices);
  await runPhase('listening', allDevices);
  return scan.isCancelled ? 'cancelled' : 'completed';
}
