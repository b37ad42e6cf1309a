import {
  createLabelMatcher,
  type HostLabel,
  type LabelMatch,
} from './hostLabels';
import type { NetworkHost } from './networkHost';
import type { ScanResult } from './scanResult';

/** A host with its label, and how it differs from the baseline scan. */
export interface HostEntry extends LabelMatch {
  host: NetworkHost;
  change: 'new' | 'gone' | null;
}

/** Lists the hosts that answered, then those that are gone. */
export function listHostEntries(
  scan: ScanResult,
  labels: readonly HostLabel[],
): HostEntry[] {
  const matchLabel = createLabelMatcher(labels, scan.hosts, scan.ssidHash);
  const newAddresses = new Set(scan.comparison?.newAddresses);
  const goneHosts = scan.comparison?.goneHosts ?? [];
  const createEntry = (host: NetworkHost, change: HostEntry['change']) => ({
    ...matchLabel(host),
    host,
    change,
  });
  return [
    ...scan.hosts.map(host =>
      createEntry(host, newAddresses.has(host.ip) ? 'new' : null),
    ),
    ...goneHosts.map(host => createEntry(host, 'gone')),
  ];
}
