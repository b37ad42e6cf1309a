import type { TFunction } from 'i18next';
import type { HostEntry } from '../domain/network/hostEntries';
import type { NetworkHost } from '../domain/network/networkHost';
import {
  isPartial,
  type ScanComparison,
  type ScanResult,
} from '../domain/network/scanResult';
import type { ScanRange } from '../domain/network/scanTarget';
import { sanitizeText } from '../domain/text/sanitizeText';
import type { Formatter } from './formatter';

export type TranslateNetwork = TFunction<'network'>;

export type HostBadge = 'thisPhone' | 'gateway' | 'new' | 'gone' | 'trusted';

export function formatRange(range: ScanRange): string {
  return `${range.firstAddress} – ${range.lastAddress}`;
}

/** Returns the best name for `host` when it has no label. */
export function formatHostName(host: NetworkHost, t: TranslateNetwork): string {
  const unqualifiedHostname = host.hostname?.split('.', 1)[0] || null;
  return (
    host.name ?? unqualifiedHostname ?? host.model ?? t(`kinds.${host.kind}`)
  );
}

export function formatHostTitle(
  { host, record }: HostEntry,
  t: TranslateNetwork,
): string {
  return record?.label ? sanitizeText(record.label) : formatHostName(host, t);
}

export function listHostBadges({
  host,
  change,
  trust,
}: HostEntry): HostBadge[] {
  const badges: HostBadge[] = [];
  if (host.isThisPhone) badges.push('thisPhone');
  if (host.isGateway) badges.push('gateway');
  if (change !== null) badges.push(change);
  if (trust === 'trusted') badges.push('trusted');
  return badges;
}

export function formatScanBadges(
  scan: ScanResult,
  t: TranslateNetwork,
): string[] {
  const newCount = scan.comparison?.newAddresses.length ?? 0;
  const goneCount = scan.comparison?.goneHosts.length ?? 0;
  const badges: string[] = [];
  if (isPartial(scan)) badges.push(t('partial'));
  if (newCount > 0) badges.push(t('newCount', { count: newCount }));
  if (goneCount > 0) badges.push(t('goneCount', { count: goneCount }));
  return badges;
}

export function formatComparison(
  comparison: ScanComparison | null,
  t: TranslateNetwork,
  formatter: Formatter,
): string {
  if (comparison === null) return t('comparison.none');
  const date = formatter.formatDateTime(comparison.baselineStartedAt);
  return comparison.isSsidConfirmed
    ? t('comparison.confirmed', { date })
    : t('comparison.assumed', { date });
}
