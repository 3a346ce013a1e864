import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, DURATION_MS, RADIUS, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TAB_BAR_CLEARANCE = 76;

interface Toast {
  text: string;
  icon: IconName;
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns a function that shows a short confirmation or failure above the tab bar or keyboard. */
export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), DURATION_MS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.overlay, { bottom: bottom + TAB_BAR_CLEARANCE }]}
        >
          <Animated.View entering={FadeInDown.duration(DURATION_MS.fast)} style={styles.toast}>
            <Icon name={toast.icon} size={20} color="background" />
            <Text
              variant="smallStrong"
              color="background"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.text}
            >
              {toast.text}
            </Text>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
}));
