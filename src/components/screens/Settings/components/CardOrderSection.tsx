import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../../../hooks/useUpdateSettings';
import { useSetting } from '../../../../store/settingsStore';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import { listAllCards, moveCard, setCardVisibility } from '../settingsModel';
import { CardOrderRow } from './CardOrderRow';

export function CardOrderSection(): ReactElement {
  const { t } = useTranslation('settings');
  const visibleCards = useSetting('dashboardCards');
  const updateSettings = useUpdateSettings();
  return (
    <Section label={t('sections.dashboard')}>
      <ListCard>
        {listAllCards(visibleCards).map((cardId, cardIndex) => {
          const isVisible = cardIndex < visibleCards.length;
          return (
            <CardOrderRow
              key={cardId}
              cardId={cardId}
              isVisible={isVisible}
              canMoveUp={isVisible && cardIndex > 0}
              canMoveDown={cardIndex < visibleCards.length - 1}
              onMove={indexOffset =>
                updateSettings({
                  dashboardCards: moveCard(visibleCards, cardId, indexOffset),
                })
              }
              onVisibilityChange={value =>
                updateSettings({
                  dashboardCards: setCardVisibility(
                    visibleCards,
                    cardId,
                    value,
                  ),
                })
              }
            />
          );
        })}
      </ListCard>
      <Typography variant="caption" color="secondaryText">
        {t('cardsHint')}
      </Typography>
    </Section>
  );
}
