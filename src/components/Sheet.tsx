import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { type LayoutChangeEvent, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { useHiddenScreens, WindowTopInsetContext } from './SheetProvider';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';
import { useSheetPresentation } from './useSheetPresentation';

/** Room for the hint or error under a field. */
const INPUT_NOTE_HEIGHT = 32;

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Rendered at the root of the app, so contexts of the calling screen do not reach it. */
  children: ReactNode;
  /** The main action, which stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ isOpen, title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Sheets are above the navigator, so one would also cover a screen that opens over its own.
  const isVisible = useIsFocused() && isOpen;
  const presentationProps = useSheetPresentation(isVisible, onClose);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [actionsHeight, setActionsHeight] = useState(0);
  useBackHandler(isVisible, onClose);
  useAnnouncement(isVisible ? title : null);
  useHiddenScreens(isVisible);

  const topInset = use(WindowTopInsetContext) + SPACING.sm;
  const bottomPadding = insets.bottom + SPACING.lg;
  const footerHeight = actionsHeight + bottomPadding;

  /** The keyboard shrinks a tall sheet, which can leave the field below it or behind the footer. */
  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const visibleHeight = nativeEvent.layout.height - footerHeight - INPUT_NOTE_HEIGHT;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, inputHeight) => {
      const offset = Math.min(top, top + inputHeight - visibleHeight);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetModal
      {...presentationProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
        >
          <View ref={contentRef} style={styles.content}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
          <View style={{ height: footer ? footerHeight + SPACING.sm : bottomPadding }} />
        </BottomSheetScrollView>
        {footer ? (
          // The sheet takes its height from the scroll content alone, so the footer overlaps its spacer.
          <View style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}>
            <View
              onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}
              style={styles.actions}
            >
              {footer}
            </View>
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

/** Screen readers skip it, and use the Close button. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  dialog: { flex: 1 },
  footer: { backgroundColor: colors.surface },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
}));
