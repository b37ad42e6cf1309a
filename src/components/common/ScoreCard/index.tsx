import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  type AuditSummary,
  getWorstStatus,
} from '../../../domain/audit/auditSummary';
import { HeroCard } from '../HeroCard';
import { HeroSummary } from '../HeroSummary';
import { RingGauge } from '../RingGauge';
import { ScoreSummary } from './ScoreSummary';

interface ScoreCardProps {
  /** `null` before the first audit. */
  summary: AuditSummary | null;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The hero card of an audit: score, headline, coverage and age. */
export function ScoreCard({
  summary,
  ...cardProps
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation('audit');
  if (summary !== null) {
    return (
      <HeroCard tone={getWorstStatus(summary)} {...cardProps}>
        <ScoreSummary summary={summary} />
      </HeroCard>
    );
  }
  return (
    <HeroCard tone="unknown" {...cardProps}>
      <HeroSummary
        label={t('scoreLabel')}
        headline={t('notRun.headline')}
        caption={t('notRun.caption')}
        leading={
          <RingGauge
            variant="hero"
            fraction={0}
            text="?"
            spokenValue={t('notRun.spokenScore')}
          />
        }
      />
    </HeroCard>
  );
}
