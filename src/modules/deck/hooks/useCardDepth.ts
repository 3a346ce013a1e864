import { useEffect } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { getDragProgress, type Vector } from '../swipeGeometry';

const RISE_SPRING = { mass: 1, stiffness: 260, damping: 26 };

export type CardPosition = 'top' | 'next' | 'exiting';

interface CardDepthOptions {
  position: CardPosition;
  offset: DerivedValue<Vector>;
  /** Shared by the whole stack: the top card writes it, and the next card follows it. */
  dragProgress: SharedValue<number>;
}

/** Returns 1 for a card behind the top one, which falls to 0 as the top card is dragged away. */
export function useCardDepth({
  position,
  offset,
  dragProgress,
}: CardDepthOptions): SharedValue<number> {
  const depth = useSharedValue(position === 'next' ? 1 : 0);

  useAnimatedReaction(
    () => getDragProgress(offset.get()),
    (progress) => {
      if (position === 'top') dragProgress.set(progress);
    },
  );
  useAnimatedReaction(
    () => dragProgress.get(),
    (progress) => {
      if (position === 'next') depth.set(1 - progress);
    },
  );
  useEffect(() => {
    if (position !== 'next') depth.set(withSpring(0, RISE_SPRING));
  }, [depth, position]);

  return depth;
}
