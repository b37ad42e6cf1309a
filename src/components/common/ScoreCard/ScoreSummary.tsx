import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AuditSummary,
  countReadChecks,
  MAX_SCORE,
} from '../../../domain/audit/auditSummary';
import { useAuditAge } from '../../../hooks/useAuditAge';
import {
  formatCoverage,
  formatHeadline,
  formatRemainder,
} from '../../../i18n/auditText';
import { HeroSummary } from '../HeroSummary';
import { RingGauge } from '../RingGauge';

export function ScoreSummary({
  summary,
}: {
  summary: AuditSummary;
}): ReactElement {
  const { t } = useTranslation('audit');
  const { createdAt, score } = summary;
  const age = useAuditAge(createdAt);
  const remainder = formatRemainder(t, summary);
  // With no check read the score is 100, and a full ring would look like a pass.
  const ringFraction = countReadChecks(summary) === 0 ? 0 : score / MAX_SCORE;
  return (
    <HeroSummary
      label={t('scoreLabel')}
      headline={formatHeadline(t, summary)}
      caption={`${formatCoverage(t, summary)} · ${age}`}
      badges={remainder === null ? [] : [remainder]}
      leading={
        <RingGauge
          variant="hero"
          fraction={ringFraction}
          text={String(score)}
          spokenValue={t('spokenScore', { score })}
        />
      }
    />
  );
}
