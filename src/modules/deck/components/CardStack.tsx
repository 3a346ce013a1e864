import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { DeckCard } from '@/store/api/generatedApi';
import { isExit, selectTopCard } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';

import { SwipeCard } from './SwipeCard';
import type { CardPosition } from '../hooks/useCardDepth';

/** Renders the next card, the top card and the cards in their exit animation, in that order. */
export function CardStack(): ReactNode {
  const dragProgress = useSharedValue(0);
  const topCard = useAppSelector(selectTopCard);
  const nextCard = useAppSelector((state) => state.deck.stored.cards.at(1));
  const motions = useAppSelector((state) => state.deck.motions);
  const exitingCards = motions.filter(isExit).map(({ card }) => card);

  function renderCard(card: DeckCard | undefined, position: CardPosition): ReactNode {
    if (!card) return null;
    return (
      <SwipeCard
        key={card.profile.id}
        card={card}
        position={position}
        motion={motions.find((motion) => motion.card.profile.id === card.profile.id)}
        dragProgress={dragProgress}
      />
    );
  }

  // One keyed list keeps a card mounted, with its photo and offset, as its position changes.
  return [
    renderCard(nextCard, 'next'),
    renderCard(topCard, 'top'),
    ...exitingCards.reverse().map((card) => renderCard(card, 'exiting')),
  ];
}
