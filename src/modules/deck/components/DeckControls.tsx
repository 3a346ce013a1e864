import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { selectUndoableCard } from '@/store/deck/slice';
import { undoLastPass } from '@/store/deck/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SIZE, SPACING } from '@/theme';

import { SwipeButtons } from './SwipeButtons';
import { useSwipe } from '../hooks/useSwipe';

const UNDO_ERROR_TEXTS = {
  not_found: 'That profile is no longer available.',
  swipe_final: 'You’ve already sent them a matcha.',
};

export function DeckControls(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const swipe = useSwipe();
  const isOnline = useIsOnline();
  const topCard = useAppSelector((state) => state.deck.stored.cards.at(0));
  const hasPassToUndo = useAppSelector((state) => selectUndoableCard(state) !== null);
  const [isUndoing, setIsUndoing] = useState(false);
  const isUndoShown = topCard !== undefined || hasPassToUndo;

  function handleUndo(): void {
    setIsUndoing(true);
    dispatch(undoLastPass())
      .catch((error) =>
        showToast({ icon: 'alert-circle', text: getErrorText(error, UNDO_ERROR_TEXTS) }),
      )
      .finally(() => setIsUndoing(false));
  }

  return (
    <View style={styles.row}>
      <View aria-hidden={!isUndoShown} style={[styles.side, !isUndoShown && styles.hidden]}>
        <IconButton
          icon="arrow-undo"
          label="Undo last pass"
          variant="raised"
          color="primary"
          isDisabled={!hasPassToUndo || !isOnline || isUndoing}
          onPress={handleUndo}
        />
      </View>
      <View aria-hidden={!topCard} style={!topCard && styles.hidden}>
        <SwipeButtons
          isDisabled={!topCard || !isOnline}
          onSwipe={(kind) => topCard && void swipe(topCard.profile, kind)}
        />
      </View>
      <View style={[styles.side, styles.hidden]} />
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
  // Hidden buttons keep their space, so that the last card keeps its size while it flies off.
  hidden: { opacity: 0, pointerEvents: 'none' },
  // The margin is the height of the other buttons' captions, which aligns the circles.
  side: { width: SIZE.touchTarget, marginBottom: 20 },
});
