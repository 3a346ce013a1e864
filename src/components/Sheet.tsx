import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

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
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented would stop it from presenting again.
  const isPresentedRef = useRef(false);
  const [actionsHeight, setActionsHeight] = useState(0);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const topInset = insets.top + SPACING.sm;
  const bottomPadding = insets.bottom + SPACING.lg;
  const footerHeight = actionsHeight + bottomPadding;
  return (
    <BottomSheetModal
      ref={modalRef}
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
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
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

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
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
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
}));
