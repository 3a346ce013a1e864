import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { selectTopCard } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { SPACING } from '@/theme';

import { SwipeButtons } from './SwipeButtons';
import { UndoButton } from './UndoButton';
import { useSwipe } from '../hooks/useSwipe';

export function DeckControls(): ReactNode {
  const swipeProfile = useSwipe();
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
          onSwipe={(kind) => topCard && void swipeProfile(topCard.profile, kind)}
        />
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // Hidden buttons keep their space, so that the last card keeps its size during its exit.
  hidden: { opacity: 0, pointerEvents: 'none' },
  // Equal sides keep the swipe buttons centred, with or without Undo.
  side: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
