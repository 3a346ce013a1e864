import type { DeckCard, DeckPage } from '../api/generatedApi';

export interface PageRequest {
  id: string;
  /** `append` asks for the cards after the cached ones, and `refresh` asks again from the start. */
  mode: 'append' | 'refresh';
  /** Members who were swiped, returned or blocked meanwhile, about whom the page is outdated. */
  changedIds: string[];
}

export function findCard(cards: DeckCard[], userId: string): DeckCard | undefined {
  return cards.find((card) => card.profile.id === userId);
}

/** Returns the deck after `page` arrives. The top card stays on top, and treats follow it. */
export function mergePage(
  cachedCards: DeckCard[],
  page: DeckPage,
  request: PageRequest,
): DeckCard[] {
  const isChanged = (card: DeckCard): boolean => request.changedIds.includes(card.profile.id);
  // A last page that lacks the top card proves that its member is now hidden.
  const isTopCardValid = (card: DeckCard): boolean =>
    page.hasMore || findCard(page.cards, card.profile.id) !== undefined;

  const keptCards = cachedCards
    .filter(
      (card, index) =>
        request.mode === 'append' || isChanged(card) || (index === 0 && isTopCardValid(card)),
    )
    .map((card) => findCard(page.cards, card.profile.id) ?? card);
  const newCards = page.cards.filter(
    (card) => !isChanged(card) && !findCard(keptCards, card.profile.id),
  );

  const cards = [...keptCards, ...newCards];
  const laterCards = cards.slice(1);
  return [
    ...cards.slice(0, 1),
    ...laterCards.filter((card) => card.isTreat),
    ...laterCards.filter((card) => !card.isTreat),
  ];
}
