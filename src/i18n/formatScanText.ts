import { type HostEntry, listHostEntries } from '../domain/network/hostEntries';
import type { HostLabel } from '../domain/network/hostLabels';
import type { ScanResult } from '../domain/network/scanResult';
import { MIN_SWEEP_PREFIX_LENGTH } from '../domain/network/scanTarget';
import { sanitizeText } from '../domain/text/sanitizeText';
import type { Formatter } from './formatter';
import {
  formatComparison,
  formatRange,
  formatScanBadges,
  listHostBadges,
  type TranslateNetwork,
} from './networkText';

function formatHostText(entry: HostEntry, t: TranslateNetwork): string {
  const { host, record } = entry;
  const badges = listHostBadges(entry).map(badge => t(`badges.${badge}`));
  const fields = [
    [t('label.field'), record && sanitizeText(record.label)],
    [t('fields.name'), host.name],
    [
      t('fields.kind'),
      host.kind === 'unknown' ? null : t(`kinds.${host.kind}`),
    ],
    [t('fields.hostname'), host.hostname],
    [t('fields.model'), host.model],
    [t('fields.mac'), host.mac],
    [t('fields.services'), host.services.join(', ')],
  ];
  // The first line holds no announced text, so a name cannot imitate a badge.
  return [
    [host.ip, ...badges].join(' · '),
    ...fields
      .filter(([, value]) => value)
      .map(([label, value]) => `  ${label}: ${value}`),
  ].join('\n');
}

/** Formats `scan` for sharing. The text holds neither the SSID nor its hash. */
export function formatScanText(
  scan: ScanResult,
  labels: readonly HostLabel[],
  t: TranslateNetwork,
  formatter: Formatter,
): string {
  const { prefixLength } = scan.range;
  const deviceCount = t('deviceCount', { count: scan.hosts.length });
  const headerLines = [
    `${t('title')} · ${formatter.formatDateTime(scan.startedAt)}`,
    formatRange(scan.range),
    [deviceCount, ...formatScanBadges(scan, t)].join(' · '),
    formatComparison(scan.comparison, t, formatter),
  ];
  if (prefixLength < MIN_SWEEP_PREFIX_LENGTH) {
    headerLines.push(t('widerNetwork', { prefixLength }));
  }
  return [
    headerLines.join('\n'),
    ...listHostEntries(scan, labels).map(entry => formatHostText(entry, t)),
    t('limits'),
  ].join('\n\n');
}
