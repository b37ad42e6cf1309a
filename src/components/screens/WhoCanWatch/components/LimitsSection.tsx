import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Section } from '../../../common/Section';

const LIMITS = [
  { id: 'accounts', icon: 'user-group' },
  { id: 'locationSharing', icon: 'map-location-dot' },
  { id: 'linkedDevices', icon: 'laptop' },
  { id: 'profiles', icon: 'id-badge' },
] as const;

export function LimitsSection(): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <Section label={t('limits.label')}>
      <ListCard>
        {LIMITS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`limits.${id}.title`)}
            description={t(`limits.${id}.advice`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
