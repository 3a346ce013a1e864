import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** The window's own top inset. A screen's is 0 while the connection banner is above it. */
export const WindowTopInsetContext = createContext(0);

/** Renders sheets above `children`, which are the screens. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  const { top } = useSafeAreaInsets();
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise this view would be flattened until a sheet opens, which remounts the screens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          <WindowTopInsetContext value={top}>{children}</WindowTopInsetContext>
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Hides the screens from screen readers while `isSheetOpen`. TalkBack ignores `aria-modal`. */
export function useHiddenScreens(isSheetOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isSheetOpen) return undefined;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isSheetOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
