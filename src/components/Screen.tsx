import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useMemo, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

import { ScrollViewportContext } from './ScrollAnchor';

interface ScreenProps {
  /** A `TabHeader` or `DetailHeader`. Without one, the screen clears the status bar itself. */
  header?: ReactNode;
  children: ReactNode;
}

/** A screen whose content lays itself out, such as a list or the deck. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !header && { paddingTop: top }]}>
      {header}
      {children}
    </View>
  );
}

/** Returns the space to leave above the home indicator, which is 0 above the tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScrollScreenProps extends ScreenProps {
  /** The main action, which stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** The height below the focused field that must also stay above the keyboard. */
  keyboardClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A padded, scrolling screen that keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  keyboardClearance = 0,
  contentStyle,
  children,
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = viewportHeight > 0 && Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewport = useMemo(
    () => ({ scrollRef, contentRef, height: viewportHeight }),
    [viewportHeight],
  );

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + keyboardClearance + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.contentContainer}
      >
        <View
          ref={contentRef}
          style={[
            styles.content,
            !footer && { paddingBottom: bottomInset + SPACING.xl },
            contentStyle,
          ]}
        >
          <ScrollViewportContext value={viewport}>{children}</ScrollViewportContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              isScrollable && styles.dividedFooter,
              { paddingBottom: bottomInset + SPACING.lg },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  contentContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
