import {
  getHostKey,
  getShortHostname,
  type HostIdentity,
} from './hostIdentity';
import { isKnownToDiffer } from './scanTarget';

export const MAX_LABEL_LENGTH = 40;

export interface HostLabel extends HostIdentity {
  /** `null` if the SSID was unreadable when the label was saved. */
  ssidHash: string | null;
  label: string;
  trusted: boolean;
  updatedAt: string;
}

export interface LabelMatch {
  /** The record whose IP and hostname both match. */
  record: HostLabel | null;
  /** The label of a record that matches by IP or by hostname only. */
  suggestedLabel: string | null;
  /** `unverified`: marked as trusted, but only its IP identifies the host. */
  trust: 'trusted' | 'unverified' | 'none';
}

export function isValidLabel(label: string): boolean {
  return Array.from(label).length <= MAX_LABEL_LENGTH;
}

function resolveTrust(
  record: HostLabel,
  ssidHash: string | null,
): LabelMatch['trust'] {
  if (!record.trusted) return 'none';
  const isSameSsid = ssidHash !== null && ssidHash === record.ssidHash;
  const hasHostname = getShortHostname(record) !== null;
  return hasHostname || isSameSsid ? 'trusted' : 'unverified';
}

/** Of the records that share a key, the last one is kept. */
function indexLabels(
  labels: readonly HostLabel[],
  getKey: (label: HostLabel) => string | null,
): Map<string | null, HostLabel> {
  return new Map(labels.map(label => [getKey(label), label]));
}

/** Returns a function that finds the label of each of one scan's `hosts`. */
export function createLabelMatcher(
  labels: readonly HostLabel[],
  hosts: readonly HostIdentity[],
  ssidHash: string | null,
): (host: HostIdentity) => LabelMatch {
  const networkLabels = labels
    .filter(label => !isKnownToDiffer(label.ssidHash, ssidHash))
    .sort(
      (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
    );
  const labelsByKey = indexLabels(networkLabels, getHostKey);
  // A label whose own host is present is never offered to another host.
  const hostKeys = new Set(hosts.map(getHostKey));
  const unmatchedLabels = networkLabels.filter(
    label => !hostKeys.has(getHostKey(label)),
  );
  const unmatchedByIp = indexLabels(unmatchedLabels, label => label.ip);
  const unmatchedByHostname = indexLabels(unmatchedLabels, getShortHostname);

  function findPartialMatch(host: HostIdentity): HostLabel | undefined {
    const shortHostname = getShortHostname(host);
    if (shortHostname === null) return unmatchedByIp.get(host.ip);
    return (
      unmatchedByHostname.get(shortHostname) ??
      labelsByKey.get(getHostKey({ ip: host.ip, hostname: null }))
    );
  }

  return host => {
    const record = labelsByKey.get(getHostKey(host));
    if (record !== undefined) {
      const trust = resolveTrust(record, ssidHash);
      return { record, suggestedLabel: null, trust };
    }
    const suggestedLabel = findPartialMatch(host)?.label || null;
    return { record: null, suggestedLabel, trust: 'none' };
  };
}
