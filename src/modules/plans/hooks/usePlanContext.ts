import { useNow } from '@/modules/shared/hooks/useNow';
import { useAppSelector } from '@/store/hooks';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns what `getPlanStatus` needs, and renders again so that a plan expires on screen. */
export function usePlanContext(): { userId: string | null; now: number } {
  const userId = useAppSelector((state) => state.session.userId);
  return { userId, now: useNow(CLOCK_INTERVAL_MS) };
}
