import { sortHostsByAddress } from './ipv4';
import type { NetworkHost } from './networkHost';
import type { ScanEndReason, ScanEvent } from './scanEvent';
import { countAddresses, type ScanRange } from './scanTarget';

/** A /27. A subnet this small can be full of real devices. */
const MAX_PLAUSIBLY_FULL_SIZE = 30;

export interface ScanComparison {
  baselineStartedAt: string;
  /** `false` if only the range and the gateway identify the network. */
  isSsidConfirmed: boolean;
  newAddresses: string[];
  /** Empty unless the scan is complete. */
  goneHosts: NetworkHost[];
}

export interface ScanResult {
  id: string;
  /** `null` if the SSID was unreadable. */
  ssidHash: string | null;
  startedAt: string;
  range: ScanRange;
  gateway: string | null;
  /** In address order. */
  hosts: NetworkHost[];
  /** `null` while the scan runs. */
  endReason: ScanEndReason | null;
  /** `null` without an earlier complete scan of the network. */
  comparison: ScanComparison | null;
}

export function isPartial({ endReason }: ScanResult): boolean {
  return endReason !== null && endReason !== 'completed';
}

/** Whether `scan` ended early, before any other device had answered. */
export function hasEndedEmpty(scan: ScanResult): boolean {
  return isPartial(scan) && scan.hosts.every(host => host.isThisPhone);
}

export function isImplausiblyFull({ hosts, range }: ScanResult): boolean {
  const addressCount = countAddresses(range);
  return addressCount > MAX_PLAUSIBLY_FULL_SIZE && hosts.length >= addressCount;
}

export function applyScanEvent(
  scan: ScanResult,
  event: Exclude<ScanEvent, { type: 'scanProgress' }>,
): ScanResult {
  if (event.type === 'scanEnd') {
    // Android's firewall refuses each connection itself, which imitates a host.
    const hosts = event.reason === 'accessDenied' ? [] : scan.hosts;
    return { ...scan, hosts, endReason: event.reason };
  }
  const changedAddresses = new Set(event.hosts.map(host => host.ip));
  const unchangedHosts = scan.hosts.filter(
    host => !changedAddresses.has(host.ip),
  );
  return {
    ...scan,
    hosts: sortHostsByAddress([...unchangedHosts, ...event.hosts]),
  };
}
