import type { i18n as I18n } from 'i18next';
import type { AuditReport } from '../domain/audit/auditReport';
import type { ReportedApp, SecurityCheck } from '../domain/audit/securityCheck';
import { sanitizeText } from '../domain/text/sanitizeText';
import {
  formatCheckDetail,
  formatCoverage,
  formatEvidence,
  formatHeadline,
} from './auditText';
import type { Formatter } from './formatter';
import { formatFindingLines, formatFlaggedAppLines } from './watchReportText';

function formatAppLine(
  i18n: I18n,
  { packageName, label, note, isSideloaded }: ReportedApp,
): string {
  const parts = [
    sanitizeText(packageName),
    label && sanitizeText(label),
    isSideloaded && i18n.t('audit:sideloaded'),
    note && i18n.t(`audit:appNotes.${note}`),
  ];
  return `  - ${parts.filter(Boolean).join(' · ')}`;
}

function formatCheckLines(i18n: I18n, check: SecurityCheck): string[] {
  const t = i18n.getFixedT(null, 'audit');
  return [
    '',
    `[${i18n.t(`status.${check.status}`)}] ${t(`checks.${check.id}.title`)}: ${formatCheckDetail(t, check)}`,
    ...check.apps.map(app => formatAppLine(i18n, app)),
    ...check.evidence.map(evidence => `    ${formatEvidence(t, evidence)}`),
  ];
}

/** Formats a report as plain text in the current language of `i18n`. */
export function formatReportText(
  { summary, details }: AuditReport,
  i18n: I18n,
  formatter: Formatter,
): string {
  const t = i18n.getFixedT(null, 'audit');
  const notAvailable = i18n.t('notAvailable');
  return [
    i18n.t('history:shareTitle', { name: sanitizeText(summary.name) }),
    `${i18n.t('history:fields.date')}: ${formatter.formatDateTime(summary.createdAt)}`,
    `${i18n.t('history:fields.model')}: ${sanitizeText(summary.deviceModel ?? notAvailable)}`,
    `${i18n.t('history:fields.sdk')}: ${summary.osSdk ?? notAvailable}`,
    `${t('spokenScore', { score: summary.score })} · ${formatCoverage(t, summary)}`,
    formatHeadline(t, summary),
    ...(summary.statusCounts.unknown > 0 ? [t('unknownNotice')] : []),
    ...formatFlaggedAppLines(i18n, details.flaggedApps),
    ...details.checks.flatMap(check => formatCheckLines(i18n, check)),
    ...formatFindingLines(i18n, formatter, details.findings),
    '',
    t('limitsNote'),
  ].join('\n');
}
