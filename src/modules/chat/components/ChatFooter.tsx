import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type NativeEvent, useKeyboardHandler } from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useBottomInset } from '@/components';
import { createThemedStyles, SPACING } from '@/theme';

/** The bar below the thread. It grows with the keyboard, which shortens the thread above it. */
export function ChatFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, keyboardHeight.get()),
  }));

  return (
    <View style={styles.footer}>
      {children}
      <Animated.View testID="keyboard-spacer" style={spacerStyle} />
    </View>
  );
}

/** Follows each frame. On iOS, `useReanimatedKeyboardAnimation` jumps to the final height. */
function useKeyboardHeight(): SharedValue<number> {
  const height = useSharedValue(0);
  function updateHeight(event: NativeEvent): void {
    'worklet';
    height.set(event.height);
  }
  useKeyboardHandler({ onMove: updateHeight, onEnd: updateHeight }, []);
  return height;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
