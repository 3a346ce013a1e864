import { useFocusEffect } from '@react-navigation/native';
import { Image } from 'expo-image';
import { use, useCallback, useEffect } from 'react';

import { PhotoOriginContext } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { deckActions } from '@/store/deck/slice';
import { loadDeckPageIfDue } from '@/store/deck/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const PREFETCHED_CARD_COUNT = 3;

/** Loads pages and photos ahead of the top card, so that no swipe waits for the network. */
export function useDeckLoading(): void {
  const dispatch = useAppDispatch();
  const photoOrigin = use(PhotoOriginContext);
  const isOnline = useIsOnline();
  const deck = useAppSelector((state) => state.deck);
  const { cards } = deck.stored;

  useFocusEffect(useCallback(() => void dispatch(deckActions.markDeckStale()), [dispatch]));

  useEffect(() => {
    if (isOnline) dispatch(loadDeckPageIfDue());
  }, [deck, dispatch, isOnline]);

  useEffect(() => {
    const photos = cards
      .slice(0, 1 + PREFETCHED_CARD_COUNT)
      .flatMap(({ profile }, index) => (index === 0 ? profile.photos : profile.photos.slice(0, 1)));
    for (const photo of photos) void Image.prefetch(photoOrigin + photo.cardUrl);
  }, [cards, photoOrigin]);
}
