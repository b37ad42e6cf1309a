import {
  DASHBOARD_CARD_IDS,
  type DashboardCardId,
} from '../../../store/settingsStore';

type CardIds = readonly DashboardCardId[];

/** Lists `visibleCards` in order, followed by the hidden cards. */
export function listAllCards(visibleCards: CardIds): DashboardCardId[] {
  const hiddenCards = DASHBOARD_CARD_IDS.filter(
    cardId => !visibleCards.includes(cardId),
  );
  return [...visibleCards, ...hiddenCards];
}

/** Moves `cardId` by `indexOffset`, stopping at either end of the list. */
export function moveCard(
  visibleCards: CardIds,
  cardId: DashboardCardId,
  indexOffset: number,
): DashboardCardId[] {
  const targetIndex = Math.max(visibleCards.indexOf(cardId) + indexOffset, 0);
  const reorderedCards = visibleCards.filter(otherId => otherId !== cardId);
  reorderedCards.splice(targetIndex, 0, cardId);
  return reorderedCards;
}

export function setCardVisibility(
  visibleCards: CardIds,
  cardId: DashboardCardId,
  isVisible: boolean,
): DashboardCardId[] {
  const otherCards = visibleCards.filter(otherId => otherId !== cardId);
  return isVisible ? [...otherCards, cardId] : otherCards;
}
