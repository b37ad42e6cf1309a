import { memo, type ReactElement } from 'react';
import type { CategoryHero } from '../../../../categories/CategoryDefinition';
import { sanitizeRowText } from '../../../../categories/formatValue';
import { useLocalization } from '../../../../hooks/useLocalization';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import { RingGauge } from '../../../common/RingGauge';

export const CategoryHeroCard = memo(function CategoryHeroCard({
  hero: { label, headline, caption, badges, fraction },
}: {
  hero: CategoryHero;
}): ReactElement {
  const { t, formatter } = useLocalization();
  const percentText = formatter.formatPercent((fraction ?? 0) * 100);
  const defaultCaption =
    headline === null ? t('device:heroUnavailable') : undefined;
  return (
    <HeroCard
      tone={headline === null ? 'unknown' : 'accent'}
      testID="category-hero"
    >
      <HeroSummary
        label={label}
        headline={sanitizeRowText(headline ?? t('notAvailable'))}
        caption={
          caption === undefined ? defaultCaption : sanitizeRowText(caption)
        }
        badges={badges?.map(sanitizeRowText)}
        leading={
          fraction === undefined ? undefined : (
            <RingGauge
              variant="hero"
              fraction={fraction}
              text={percentText}
              spokenValue={`${label}: ${percentText}`}
            />
          )
        }
      />
    </HeroCard>
  );
});
