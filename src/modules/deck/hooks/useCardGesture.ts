import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SwipeKind } from '@/store/api/generatedApi';
import type { CardMotion } from '@/store/deck/slice';
import { DURATION_MS } from '@/theme';

import {
  getExitOffset,
  getKindAtOffset,
  getKindAtRelease,
  projectOffset,
  type Vector,
} from '../swipeGeometry';

export const DRAG_START_DISTANCE = 8;

const ZERO_OFFSET: Vector = { x: 0, y: 0 };
const RETURN_SPRING = { mass: 1, stiffness: 240, damping: 24 };
// A released card is already moving. A button starts it slowly, so that the stamp can be read.
const RELEASE_TIMING = { duration: DURATION_MS.normal, easing: Easing.out(Easing.quad) };
const BUTTON_TIMING = { duration: 420, easing: Easing.in(Easing.quad) };

interface CardGestureOptions {
  userId: string;
  isEnabled: boolean;
  motion: CardMotion | undefined;
  onSwipe: (kind: SwipeKind) => void;
  onExited: () => void;
}

function playHapticTick(): void {
  // On Android, `selectionAsync` drives the vibrator instead of the system's touch feedback.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

/** Moves a card with the finger, and out of or back into the deck when `motion` changes. */
export function useCardGesture({
  userId,
  isEnabled,
  motion,
  onSwipe,
  onExited,
}: CardGestureOptions): { gesture: PanGesture; offset: DerivedValue<Vector> } {
  const { width, height } = useWindowDimensions();
  const initialOffset =
    motion?.direction === 'in'
      ? getExitOffset(motion.kind, { width, height }, ZERO_OFFSET)
      : ZERO_OFFSET;
  const x = useSharedValue(initialOffset.x);
  const y = useSharedValue(initialOffset.y);
  const crossedKind = useSharedValue<SwipeKind | null>(null);
  const isExiting = useSharedValue(false);
  const offset = useDerivedValue(() => ({ x: x.get(), y: y.get() }));

  function animateExit(kind: SwipeKind, origin: Vector, timing: WithTimingConfig): void {
    'worklet';
    const target = getExitOffset(kind, { width, height }, origin);
    isExiting.set(true);
    const handleEnd = (isFinished?: boolean): void => {
      'worklet';
      if (isFinished) scheduleOnRN(onExited);
    };
    // An axis that is already at its target ends at once, so only the moving one reports the end.
    x.set(withTiming(target.x, timing, kind === 'treat' ? undefined : handleEnd));
    y.set(withTiming(target.y, timing, kind === 'treat' ? handleEnd : undefined));
  }

  function animateReturn(): void {
    'worklet';
    isExiting.set(false);
    x.set(withSpring(0, RETURN_SPRING));
    y.set(withSpring(0, RETURN_SPRING));
  }

  const playMotion = useEffectEvent(({ direction, kind }: CardMotion) => {
    if (direction === 'in') animateReturn();
    else if (!isExiting.get()) animateExit(kind, ZERO_OFFSET, BUTTON_TIMING);
  });
  useEffect(() => {
    if (motion) playMotion(motion);
  }, [motion]);

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${userId}`)
    .enabled(isEnabled)
    .minDistance(DRAG_START_DISTANCE)
    .maxPointers(1)
    .onUpdate(({ translationX, translationY }) => {
      if (isExiting.get()) return;
      x.set(translationX);
      y.set(translationY);
      const kind = getKindAtOffset({ x: translationX, y: translationY });
      if (kind !== null && kind !== crossedKind.get()) scheduleOnRN(playHapticTick);
      crossedKind.set(kind);
    })
    .onEnd((event, isReleased) => {
      crossedKind.set(null);
      if (isExiting.get()) return;
      const translation = { x: event.translationX, y: event.translationY };
      const velocity = { x: event.velocityX, y: event.velocityY };
      const kind = isReleased ? getKindAtRelease(translation, velocity) : null;
      if (kind === null) {
        animateReturn();
        return;
      }
      scheduleOnRN(onSwipe, kind);
      animateExit(kind, projectOffset(translation, velocity), RELEASE_TIMING);
    });

  return { gesture, offset };
}
