import { type ReactNode, useState } from 'react';

import { Icon, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { selectUndoableCard } from '@/store/deck/slice';
import { undoLastPass } from '@/store/deck/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SIZE, useColors } from '@/theme';

import { DeckButton } from './DeckButton';

const ERROR_TEXTS = {
  not_found: 'That profile is no longer available.',
  swipe_final: 'You’ve already sent them a matcha.',
};

/** Returns the last passed card to the deck. It renders nothing until there is one. */
export function UndoButton(): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const hasPassedCard = useAppSelector((state) => state.deck.lastPassedCard !== null);
  const isUndoable = useAppSelector((state) => selectUndoableCard(state) !== null);
  const [isUndoing, setIsUndoing] = useState(false);
  if (!hasPassedCard) return null;

  function handlePress(): void {
    setIsUndoing(true);
    dispatch(undoLastPass())
      .catch((error) => showToast({ icon: 'alert-circle', text: getErrorText(error, ERROR_TEXTS) }))
      .finally(() => setIsUndoing(false));
  }

  return (
    <DeckButton
      caption="Undo"
      accessibilityLabel="Undo last pass"
      backgroundColor={colors.surface}
      size={SIZE.touchTarget}
      isDisabled={!isUndoable || !isOnline || isUndoing}
      onPress={handlePress}
    >
      <Icon name="arrow-undo" />
    </DeckButton>
  );
}
