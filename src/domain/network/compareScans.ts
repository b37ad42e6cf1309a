import { getHostKey, getShortHostname } from './hostIdentity';
import type { NetworkHost } from './networkHost';
import type { ScanComparison, ScanResult } from './scanResult';
import { isKnownToDiffer } from './scanTarget';

type GetMatchKey = (host: NetworkHost) => string | null;

/** From the strongest evidence that two hosts are one device to the weakest. */
const MATCH_KEYS: GetMatchKey[] = [
  host => host.mac,
  host => (getShortHostname(host) === null ? null : getHostKey(host)),
  getShortHostname,
  host => host.ip,
];

function canBeSameDevice(left: NetworkHost, right: NetworkHost): boolean {
  if (left.mac !== null && right.mac !== null) return left.mac === right.mac;
  return !isKnownToDiffer(getShortHostname(left), getShortHostname(right));
}

/** Removes from both sets each pair of hosts that `getKey` matches. */
function removeMatchingPairs(
  currentHosts: Set<NetworkHost>,
  baselineHosts: Set<NetworkHost>,
  getKey: GetMatchKey,
): void {
  const candidatesByKey = new Map<string | null, NetworkHost[]>();
  baselineHosts.forEach(host => {
    const key = getKey(host);
    if (key === null) return;
    candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), host]);
  });
  currentHosts.forEach(host => {
    const match = candidatesByKey
      .get(getKey(host))
      ?.find(
        candidate =>
          baselineHosts.has(candidate) && canBeSameDevice(host, candidate),
      );
    if (match === undefined) return;
    currentHosts.delete(host);
    baselineHosts.delete(match);
  });
}

function collectOtherHosts(scan: ScanResult): Set<NetworkHost> {
  return new Set(scan.hosts.filter(host => !host.isThisPhone));
}

function hasSameSsid(left: ScanResult, right: ScanResult): boolean {
  return left.ssidHash !== null && left.ssidHash === right.ssidHash;
}

/**
 * Finds the last complete scan of `scan`'s network in `earlierScans`, which is
 * ordered newest first. One whose SSID is confirmed takes precedence.
 */
export function findBaseline(
  scan: ScanResult,
  earlierScans: readonly ScanResult[],
): ScanResult | null {
  const candidates = earlierScans.filter(
    candidate =>
      candidate.endReason === 'completed' &&
      candidate.range.firstAddress === scan.range.firstAddress &&
      candidate.range.lastAddress === scan.range.lastAddress &&
      candidate.gateway === scan.gateway &&
      !isKnownToDiffer(candidate.ssidHash, scan.ssidHash),
  );
  const confirmed = candidates.find(candidate => hasSameSsid(candidate, scan));
  return confirmed ?? candidates[0] ?? null;
}

export function compareScans(
  scan: ScanResult,
  baseline: ScanResult,
): ScanComparison {
  const newHosts = collectOtherHosts(scan);
  const goneHosts = collectOtherHosts(baseline);
  for (const getKey of MATCH_KEYS) {
    removeMatchingPairs(newHosts, goneHosts, getKey);
  }
  return {
    baselineStartedAt: baseline.startedAt,
    isSsidConfirmed: hasSameSsid(scan, baseline),
    newAddresses: Array.from(newHosts, host => host.ip),
    goneHosts: scan.endReason === 'completed' ? Array.from(goneHosts) : [],
  };
}
