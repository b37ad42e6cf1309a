import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { filter, firstValueFrom, type Observable, Subject } from 'rxjs';
import { respondWithValue } from '../../../dev/phones/responses';
import type { SimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { createSourceEvent } from '../../../dev/phones/sourceEvent';
import {
  createDeviceProbe,
  type DeviceProbe,
} from '../../../src/probe/DeviceProbe';
import type { EncodedDatagram } from '../../../src/probe/schemas/network/scanEvents';

interface ProcessEvent {
  event: 'progress' | 'host' | 'datagram' | 'end';
  scanId: number;
  value?: string | number;
  datagrams?: EncodedDatagram[];
}

function getClasspath(): string {
  const classpath = process.env.SONDA_SCAN_CLASSPATH;
  if (classpath === undefined) {
    throw new Error('Run this through scripts/run-in-test-network.sh.');
  }
  return classpath;
}

/** The JVM that runs `test/network/jvm/ScanProcess.kt`, one scan at a time. */
export class ScanProcess {
  private readonly event$ = new Subject<ProcessEvent>();
  private readonly child = spawn(
    'java',
    ['-cp', getClasspath(), 'com.sonda.networktest.ScanProcessKt'],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );

  constructor() {
    createInterface(this.child.stdout)
      .on('line', line => this.event$.next(JSON.parse(line)))
      .on('close', () => this.event$.complete());
  }

  observeEvents(name: ProcessEvent['event']): Observable<ProcessEvent> {
    return this.event$.pipe(filter(({ event }) => event === name));
  }

  /** Builds a probe that reads Wi-Fi facts from `phone` and scans in the JVM. */
  createProbe(phone: SimulatedPhone): DeviceProbe {
    return createDeviceProbe({
      ...createSimulatedSource(phone),
      runNetworkScan: async (scanId, localAddress, prefixLength, addresses) => {
        this.sendCommand(
          'run',
          scanId,
          localAddress,
          prefixLength,
          ...addresses,
        );
        return JSON.stringify(await this.waitForEnd());
      },
      sendScanDatagrams: (scanId, datagramsJson) => {
        for (const { address, port, payload } of JSON.parse(datagramsJson)) {
          this.sendCommand('send', scanId, address, port, payload);
        }
        return respondWithValue(true);
      },
      cancelNetworkScan: scanId => {
        this.sendCommand('cancel', scanId);
        return respondWithValue(true);
      },
      onScanProgress: createSourceEvent(this.observeEvents('progress')),
      onScanHost: createSourceEvent(this.observeEvents('host')),
      onScanDatagram: createSourceEvent(this.observeEvents('datagram')),
    });
  }

  runBaseline(addresses: readonly string[]): Promise<ProcessEvent> {
    this.sendCommand('baseline', 0, ...addresses);
    return this.waitForEnd();
  }

  waitForEnd(): Promise<ProcessEvent> {
    return firstValueFrom(this.observeEvents('end'));
  }

  close(): void {
    this.child.stdin.end();
  }

  private sendCommand(...words: (string | number)[]): void {
    this.child.stdin.write(`${words.join(' ')}\n`);
  }
}
