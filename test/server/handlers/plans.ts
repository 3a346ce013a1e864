import { MY_USER_ID } from '../../factories';
import { buildAgenda, buildPlace, buildPlan } from '../../factories/plans';
import type { Handlers } from '../types';

export function createPlansHandlers(): Handlers {
  return {
    listPlans: () => ({ plans: [], hasMore: false }),
    proposePlan: () => buildPlan({ proposerId: MY_USER_ID }),
    acceptPlan: () => buildPlan({ state: 'accepted' }),
    declinePlan: () => buildPlan({ state: 'declined' }),
    cancelPlan: () => buildPlan({ state: 'cancelled' }),
    getPlanAgenda: () => buildAgenda(),
    dismissPlanNotice: () => undefined,
    getPlaceSuggestions: () => ({
      nearMe: [buildPlace()],
      halfway: [buildPlace({ name: 'Tajimaya', stationId: 'tokyo-shinjuku', stationName: 'Shinjuku' })],
      nearOther: [buildPlace({ name: 'Hakushaku', stationId: 'tokyo-ikebukuro', stationName: 'Ikebukuro' })],
    }),
    searchPlaces: () => [],
  };
}
