import type { InfiniteData } from '@reduxjs/toolkit/query';

import { plansApi } from './api';
import type { PlanDetails, PlanPage, PlanState } from '../api/generatedApi';
import type { AppThunk } from '../types';

/** A plan only moves to a higher stage, so a copy at a lower stage has arrived late. */
const STAGES: Record<PlanState, number> = {
  proposed: 0,
  accepted: 1,
  declined: 2,
  cancelled: 2,
  expired: 2,
};

function buildSinglePage(plans: PlanDetails[]): InfiniteData<PlanPage, null> {
  return { pages: [{ plans, hasMore: false }], pageParams: [null] };
}

/** Adds `plan` to the cached plans of its match, or updates it there. */
export function storePlan(plan: PlanDetails): AppThunk {
  return (dispatch, getState) => {
    const { data, isLoading } = plansApi.endpoints.listPlanPages.select(plan.matchId)(getState());
    // An upsert would discard the response of the first request while that is in flight.
    if (!data && !isLoading) {
      const value = buildSinglePage([plan]);
      dispatch(
        plansApi.util.upsertQueryEntries([
          { endpointName: 'listPlanPages', arg: plan.matchId, value },
        ]),
      );
      return;
    }
    dispatch(
      plansApi.util.updateQueryData('listPlanPages', plan.matchId, ({ pages }) => {
        const cachedPlan = pages.flatMap((page) => page.plans).find(({ id }) => id === plan.id);
        if (!cachedPlan) pages[0]?.plans.unshift(plan);
        else if (STAGES[plan.state] > STAGES[cachedPlan.state]) cachedPlan.state = plan.state;
      }),
    );
  };
}

export function removeMatchPlans(matchId: string): AppThunk {
  return (dispatch) => {
    dispatch(plansApi.util.updateQueryData('listPlanPages', matchId, () => buildSinglePage([])));
  };
}

/** Takes effect before the agenda is refetched, so a reminder is withdrawn even if that fails. */
export function removeUpcomingPlans(isRemoved: (plan: PlanDetails) => boolean): AppThunk {
  return (dispatch) => {
    dispatch(
      plansApi.util.updateQueryData('getPlanAgenda', undefined, (agenda) => {
        if (!agenda.upcomingPlans.some(({ plan }) => isRemoved(plan))) return;
        agenda.upcomingPlans = agenda.upcomingPlans.filter(({ plan }) => !isRemoved(plan));
      }),
    );
  };
}
