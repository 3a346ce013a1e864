import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { selectTopCard } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { SIZE, SPACING } from '@/theme';

import { SwipeButtons } from './SwipeButtons';
import { UndoButton } from './UndoButton';
import { useSwipe } from '../hooks/useSwipe';

export function DeckControls(): ReactNode {
  const swipe = useSwipe();
  const isOnline = useIsOnline();
  const topCard = useAppSelector(selectTopCard);

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <UndoButton />
      </View>
      <View aria-hidden={!topCard} style={!topCard && styles.hidden}>
        <SwipeButtons
          isDisabled={!topCard || !isOnline}
          onSwipe={(kind) => topCard && void swipe(topCard.profile, kind)}
        />
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // Hidden buttons keep their space, so that the last card keeps its size during its exit.
  hidden: { opacity: 0, pointerEvents: 'none' },
  // The margin is the height of the other buttons' captions, which aligns the circles.
  side: { width: SIZE.touchTarget, marginBottom: 20 },
});
