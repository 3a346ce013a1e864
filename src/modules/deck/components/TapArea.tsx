import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_START_DISTANCE } from '../hooks/useCardGesture';

interface TapAreaProps extends ViewProps {
  gestureTestId: string;
  onTap: () => void;
}

/** A pressable part of a card. Unlike `Touchable`, it does not render when a drag starts on it. */
export function TapArea({ gestureTestId, onTap, style, ...props }: TapAreaProps): ReactNode {
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.7 : 1 }));
  const gesture = Gesture.Tap()
    .withTestId(gestureTestId)
    .maxDistance(DRAG_START_DISTANCE)
    .onBegin(() => isPressed.set(true))
    .onStart(() => scheduleOnRN(onTap))
    .onFinalize(() => isPressed.set(false));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, pressedStyle]} {...props} />
    </GestureDetector>
  );
}
