import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Section } from '../../../common/Section';

const LIMITS = [
  { key: 'following', icon: 'route' },
  { key: 'owner', icon: 'user' },
  { key: 'otherTrackers', icon: 'satellite-dish' },
] as const;

export function LimitsSection(): ReactElement {
  const { t } = useTranslation('radios');
  return (
    <Section label={t('tags.limitsTitle')}>
      <ListCard>
        {LIMITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`tags.limits.${key}.title`)}
            description={t(`tags.limits.${key}.description`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
