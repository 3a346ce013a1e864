import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '@/components';
import { createThemedStyles, SPACING } from '@/theme';

/** The bar below the thread. It grows with the keyboard, which shortens the thread above it. */
export function ChatFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.get()),
  }));

  return (
    <View style={styles.footer}>
      {children}
      <Animated.View style={spacerStyle} />
    </View>
  );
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
