import type { PlanDetails } from '@/store/api/generatedApi';

import { MATCH_ID } from './factories/chat';
import { buildAgenda } from './factories/plans';
import { renderApp, runExternalEvent } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import type { Handlers } from './server/types';

/** Starts the app with `plans` in the match with Amara. The server returns what `setPlans` sets. */
export async function renderPlanApp(plans: PlanDetails[] = [], handlers: Handlers = {}) {
  let currentPlans = plans;
  const server = new InMemoryServer({
    listPlans: () => ({ plans: currentPlans, hasMore: false }),
    getPlanAgenda: () => buildAgenda(currentPlans.filter(({ state }) => state === 'accepted')),
    ...handlers,
  });
  const app = await renderApp({ server });

  return {
    ...app,
    setPlans(nextPlans: PlanDetails[]) {
      currentPlans = nextPlans;
    },
    /** Opens the chat as a pressed reminder does. */
    openChat: () =>
      runExternalEvent(() => app.adapters.reminders.subscribeToPresses.mock.lastCall[0](MATCH_ID)),
  };
}

export async function renderPlanChat(...options: Parameters<typeof renderPlanApp>) {
  const app = await renderPlanApp(...options);
  await app.openChat();
  return app;
}
