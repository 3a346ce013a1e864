import { AGENDA_TAG, plansApi } from './api';
import { removeMatchPlans, removeUpcomingPlans, storePlan } from './cache';
import type { PlanDetails } from '../api/generatedApi';
import { removeChat } from '../chat/slice';
import { socketEvents } from '../connection/socketEvents';
import { clearCredentials } from '../session/slice';
import type { AppThunk, StartListening } from '../types';

const { proposePlan, acceptPlan, declinePlan, cancelPlan, getPlanAgenda } = plansApi.endpoints;
const PLAN_MUTATIONS = [proposePlan, acceptPlan, declinePlan, cancelPlan];

function applyPlanChange(plan: PlanDetails): AppThunk {
  return (dispatch) => {
    dispatch(storePlan(plan));
    if (plan.state === 'cancelled') dispatch(removeUpcomingPlans(({ id }) => id === plan.id));
    // A response that was already in flight would overwrite the change.
    dispatch(plansApi.util.invalidateTags([AGENDA_TAG, { type: 'Plans', id: plan.matchId }]));
  };
}

export function registerPlansListeners(startListening: StartListening): void {
  for (const actionCreator of [socketEvents['plan:new'], socketEvents['plan:update']]) {
    startListening({
      predicate: actionCreator.match,
      effect: ({ payload }, { dispatch }) => dispatch(applyPlanChange(payload.plan)),
    });
  }

  for (const mutation of PLAN_MUTATIONS) {
    startListening({
      matcher: mutation.matchFulfilled,
      effect: ({ payload }, { dispatch }) => {
        dispatch(applyPlanChange(payload));
        // Chats shows each match's latest plan, and the socket may be down.
        dispatch(plansApi.util.invalidateTags(['Matches']));
      },
    });
    startListening({
      matcher: mutation.matchRejected,
      effect: ({ payload }, { dispatch }) => {
        if (payload?.status === 409) dispatch(plansApi.util.invalidateTags(['Plans']));
      },
    });
  }

  // The chat then shows an accepted plan offline, even if it was not opened since.
  startListening({
    matcher: getPlanAgenda.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      for (const { plan } of payload.upcomingPlans) dispatch(storePlan(plan));
    },
  });

  startListening({
    actionCreator: socketEvents['match:closed'],
    effect: ({ payload }, { dispatch }) => {
      dispatch(removeUpcomingPlans(({ matchId }) => matchId === payload.matchId));
      dispatch(plansApi.util.invalidateTags([AGENDA_TAG]));
    },
  });

  startListening({
    actionCreator: removeChat,
    effect: ({ payload: matchId }, { dispatch }) => dispatch(removeMatchPlans(matchId)),
  });

  // The blocker receives `block` instead of `match:closed`.
  startListening({
    actionCreator: socketEvents.block,
    effect: (_, { dispatch }) => {
      dispatch(plansApi.util.invalidateTags([AGENDA_TAG]));
    },
  });

  startListening({
    actionCreator: clearCredentials,
    effect: (_, { extra }) => extra.reminders.replaceReminders([]),
  });
}
