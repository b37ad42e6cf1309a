import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../../domain/watch/findings/finding';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatFindingDetail } from '../../../i18n/watchText';
import { HeroCard } from '../HeroCard';
import { HeroSummary } from '../HeroSummary';

interface SurveyHeroProps {
  finding: Finding;
  /** Defaults to the status of `finding`. */
  tone?: Finding['status'];
  appCount: number;
  isRefreshing: boolean;
}

/** The hero card of a finding that is read live from the installed apps. */
export function SurveyHero({
  finding,
  tone = finding.status,
  appCount,
  isRefreshing,
}: SurveyHeroProps): ReactElement {
  const { t } = useTranslation('watch');
  const { formatNumber } = useFormatter();
  return (
    <HeroCard tone={tone} testID={`hero-${finding.id}`}>
      <HeroSummary
        label={t('hero.label')}
        headline={formatFindingDetail(t, finding)}
        caption={
          isRefreshing
            ? t('reading')
            : t('hero.caption', {
                count: appCount,
                appCount: formatNumber(appCount),
              })
        }
      />
    </HeroCard>
  );
}
