import { firstValueFrom } from 'rxjs';
import type { NetworkHost } from '../../src/domain/network/networkHost';
import type { ScanEvent } from '../../src/domain/network/scanEvent';
import {
  applyScanEvent,
  type ScanResult,
} from '../../src/domain/network/scanResult';
import type { ScanTarget } from '../../src/domain/network/scanTarget';
import type { DeviceProbe } from '../../src/probe/DeviceProbe';

export const HOME_TARGET: ScanTarget = {
  ssid: 'Maple Street',
  localAddress: '192.168.1.42',
  gateway: '192.168.1.1',
  range: {
    firstAddress: '192.168.1.1',
    lastAddress: '192.168.1.254',
    prefixLength: 24,
  },
};

export function createHost(
  lastOctet: number,
  overrides: Partial<NetworkHost> = {},
): NetworkHost {
  return {
    ip: `192.168.1.${lastOctet}`,
    hostname: null,
    name: null,
    model: null,
    mac: null,
    services: [],
    kind: 'unknown',
    isThisPhone: false,
    isGateway: false,
    ...overrides,
  };
}

export function createScan(overrides: Partial<ScanResult> = {}): ScanResult {
  return {
    id: 'scan',
    ssidHash: 'home',
    startedAt: '2026-03-01T10:00:00.000Z',
    range: HOME_TARGET.range,
    gateway: HOME_TARGET.gateway,
    hosts: [],
    endReason: 'completed',
    comparison: null,
    ...overrides,
  };
}

/** Returns the storage entries of daily scans. `day-1` is the oldest. */
export function createSavedScanEntries(
  count: number,
  hosts: NetworkHost[] = [createHost(1), createHost(12)],
): Record<string, string> {
  const entries = Array.from({ length: count }, (_, index) => {
    const data = createScan({
      id: `day-${index + 1}`,
      startedAt: new Date(Date.UTC(2026, 2, index + 1, 12)).toISOString(),
      hosts,
    });
    return [`scan/${data.id}`, JSON.stringify({ version: 1, data })];
  });
  return Object.fromEntries(entries);
}

export async function readScanTarget(probe: DeviceProbe): Promise<ScanTarget> {
  const availability = await firstValueFrom(probe.observeScanAvailability());
  if (availability.status !== 'ready') {
    throw new Error(`availability.status is ${availability.status}`);
  }
  return availability.target;
}

/** Scans the network that `probe` is on, and resolves when the scan ends. */
export async function runScan(
  probe: DeviceProbe,
  onEvent?: (event: ScanEvent) => void,
): Promise<ScanResult> {
  const target = await readScanTarget(probe);
  let scan = createScan({ range: target.range, endReason: null });
  await probe.scanNetwork(target).forEach(event => {
    onEvent?.(event);
    if (event.type !== 'scanProgress') scan = applyScanEvent(scan, event);
  });
  return scan;
}
