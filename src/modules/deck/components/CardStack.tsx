import type { ReactNode } from 'react';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { DeckCard } from '@/store/api/generatedApi';
import { useAppSelector } from '@/store/hooks';

import { type CardPosition, SwipeCard } from './SwipeCard';

/** Draws the next card, the top card and the cards that are still flying off, in that order. */
export function CardStack(): ReactNode {
  const isOnline = useIsOnline();
  const topCard = useAppSelector((state) => state.deck.stored.cards.at(0));
  const nextCard = useAppSelector((state) => state.deck.stored.cards.at(1));
  const motions = useAppSelector((state) => state.deck.motions);
  const leavingCards = motions
    .filter(({ direction }) => direction === 'out')
    .map(({ card }) => card);

  function renderCard(card: DeckCard | undefined, position: CardPosition): ReactNode {
    if (!card) return null;
    return (
      <SwipeCard
        key={card.profile.id}
        card={card}
        position={position}
        motion={motions.find((motion) => motion.card.profile.id === card.profile.id)}
        isOnline={isOnline}
      />
    );
  }

  // One keyed list keeps a card mounted, with its photo and offset, as its position changes.
  return [
    renderCard(nextCard, 'next'),
    renderCard(topCard, 'top'),
    ...leavingCards.reverse().map((card) => renderCard(card, 'leaving')),
  ];
}
