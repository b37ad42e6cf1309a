import type { TFunction } from 'i18next';
import {
  type AuditSummary,
  countAllStatuses,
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
  const { stalkerwareCount, seriousAppCount } = summary.findingSummary;
  if (stalkerwareCount > 0) {
    return t('headline.stalkerware', { count: stalkerwareCount });
  }
  if (seriousAppCount > 0) {
    return t('headline.watching', { count: seriousAppCount });
  }
  if (
    summary.findingSummary.hasUntrustedBoot &&
    summary.statusCounts.fail === 0
  ) {
    return t('headline.untrustedBoot');
  }
  const status = getWorstStatus(summary);
  if (status !== 'unknown') {
    return t(`headline.${status}`, {
      count: countAllStatuses(summary)[status],
    });
  }
  if (countReadChecks(summary) === 0) return t('headline.nothingRead');
  const count = summary.statusCounts.unknown;
  return count > 0
    ? t('headline.unknown', { count })
    : t('headline.partlyRead');
}

/** Formats how many results the headline of a serious finding omits, if any. */
export function formatRemainder(
  t: Translate,
  summary: AuditSummary,
): string | null {
  const { fail, warn } = countAllStatuses(summary);
  const { stalkerwareCount, seriousAppCount } = summary.findingSummary;
  const headlineCount = stalkerwareCount || seriousAppCount || fail;
  const warnCount = fail + warn - headlineCount;
  return fail > 0 && warnCount > 0 ? t('moreToReview', { warnCount }) : null;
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
