import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { DeckCard, SwipeKind } from '@/store/api/generatedApi';
import { type CardMotion, deckActions } from '@/store/deck/slice';
import { useAppDispatch } from '@/store/hooks';
import { CARD_SHADOW, createThemedStyles, FIXED_COLORS, RADIUS } from '@/theme';

import { type CardPosition, useCardDepth } from '../hooks/useCardDepth';
import { useCardGesture } from '../hooks/useCardGesture';
import { useSwipe } from '../hooks/useSwipe';
import { getDragProgress } from '../swipeGeometry';
import { SWIPE_KINDS } from '../swipeKinds';
import { CardDetails } from './CardDetails';
import { CardPhotos } from './CardPhotos';
import { SwipeStamp } from './SwipeStamp';

const TILT_DEGREES_PER_POINT = 0.055;
const NEXT_CARD_SCALE = 0.94;
const NEXT_CARD_DROP = 7;

interface SwipeCardProps {
  card: DeckCard;
  position: CardPosition;
  motion: CardMotion | undefined;
  dragProgress: SharedValue<number>;
}

export function SwipeCard({ card, position, motion, dragProgress }: SwipeCardProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const swipeProfile = useSwipe();
  const isOnline = useIsOnline();
  const { profile } = card;
  const isTop = position === 'top';
  const handleSwipe = (kind: SwipeKind): void => void swipeProfile(profile, kind);

  const { gesture, offset } = useCardGesture({
    userId: profile.id,
    isEnabled: isTop && isOnline,
    motion,
    onSwipe: handleSwipe,
    onExited: () => dispatch(deckActions.finishExit(profile.id)),
  });
  const depth = useCardDepth({ position, offset, dragProgress });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y + depth.get() * NEXT_CARD_DROP },
      { rotate: `${offset.get().x * TILT_DEGREES_PER_POINT}deg` },
      { scale: 1 - depth.get() * (1 - NEXT_CARD_SCALE) },
    ],
  }));
  const dragShadowStyle = useAnimatedStyle(() => ({ opacity: getDragProgress(offset.get()) }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`${position}-card`}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, styles.card, !isTop && styles.inert, animatedStyle]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.dragShadow, dragShadowStyle]} />
        <View style={styles.content}>
          <CardPhotos card={card} />
          <CardDetails
            card={card}
            canSwipe={isOnline}
            onSwipe={handleSwipe}
            onOpenProfile={() => navigation.navigate('Profile', { profile, source: 'deck' })}
          />
        </View>
        {SWIPE_KINDS.map((kind) => (
          <SwipeStamp key={kind} kind={kind} offset={offset} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    // In the dark scheme the shadow alone does not separate two cards.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    transformOrigin: 'bottom',
    ...CARD_SHADOW,
  },
  // Separates a dragged card from the next one, whose panel has the same colour.
  dragShadow: { borderRadius: RADIUS.sheet, boxShadow: `0 8px 24px ${FIXED_COLORS.backdrop}` },
  inert: { pointerEvents: 'none' },
  content: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
}));
