import type { TFunction } from 'i18next';
import {
  type AuditSummary,
  countReadChecks,
  getWorstStatus,
} from '../domain/audit/auditSummary';
import type { Evidence, SecurityCheck } from '../domain/audit/securityCheck';
import { isKnown } from '../domain/facts';
import { sanitizeText } from '../domain/text/sanitizeText';

const MAX_EVIDENCE_LENGTH = 400;

type Translate = TFunction<'audit'>;

/** The headline follows the worst status, never the score. */
export function formatHeadline(t: Translate, summary: AuditSummary): string {
  if (countReadChecks(summary) === 0) return t('headline.nothingRead');
  const status = getWorstStatus(summary);
  return t(`headline.${status}`, { count: summary.statusCounts[status] });
}

export function formatCoverage(t: Translate, summary: AuditSummary): string {
  return t('coverage', { readCount: countReadChecks(summary) });
}

export function formatCheckDetail(t: Translate, check: SecurityCheck): string {
  return t(`reasons.${check.detail}`, { count: check.items.length });
}

export function formatEvidence(
  t: Translate,
  { source, fact }: Evidence,
): string {
  const parts = isKnown(fact)
    ? [`${source} = ${fact.value}`]
    : [source, t(`missing.${fact.missing}`), fact.detail];
  return sanitizeText(parts.filter(Boolean).join(': '), MAX_EVIDENCE_LENGTH);
}
