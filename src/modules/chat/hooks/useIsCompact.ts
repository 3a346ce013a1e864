import { useScaledWindow } from '@/modules/shared/hooks/useScaledWindow';

const COMPACT_HEIGHT = 660;

/** True if a card and an illustrated empty state do not both fit in the window. */
export function useIsCompact(): boolean {
  return useScaledWindow().height < COMPACT_HEIGHT;
}
