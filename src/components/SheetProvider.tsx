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

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, which are the screens. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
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
          {children}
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
