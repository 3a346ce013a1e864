import { useCallback, useMemo } from 'react';

import type { PlanDetails } from '@/store/api/generatedApi';
import { useListPlanPagesInfiniteQuery } from '@/store/plans/api';

interface MatchPlans {
  /** Newest first. */
  plans: PlanDetails[];
  hasOlderPlans: boolean;
  loadOlderPlans: () => void;
}

export function usePlans(matchId: string): MatchPlans {
  const { currentData, hasNextPage, fetchNextPage } = useListPlanPagesInfiniteQuery(matchId);
  const plans = useMemo(
    () => currentData?.pages.flatMap((page) => page.plans) ?? [],
    [currentData],
  );
  const loadOlderPlans = useCallback(() => void fetchNextPage(), [fetchNextPage]);
  return { plans, hasOlderPlans: hasNextPage, loadOlderPlans };
}
