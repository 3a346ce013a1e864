import type { Page } from '@playwright/test';

import {
  createPair,
  getPlanCard,
  getPlanSheet,
  openChat,
  openChats,
  openPlanSheet,
  SATURDAY_15_00,
  typePlace,
} from '../pages/plans';
import {
  defineScenes,
  failRequests,
  type Fixtures,
  goOffline,
  stallRequests,
  type TestServer,
} from '../support';

const SUGGESTIONS_URL = '**/place-suggestions';
const LONG_NAME = 'Maria de los Ángeles Fernández-Villanuev';

type PlanSpec = Parameters<TestServer['createPlan']>[2];

interface SheetOptions {
  amaraSpec?: Parameters<typeof createPair>[1];
  beforeLoad?: (page: Page) => Promise<unknown>;
}

async function showSheet(
  { server, openApp }: Fixtures,
  { amaraSpec, beforeLoad }: SheetOptions = {},
) {
  const { tom } = await createPair(server, amaraSpec);
  const page = await openApp(tom, { beforeLoad });
  await openChat(page);
  await openPlanSheet(page);
  return page;
}

async function showCard(
  { server, openApp }: Fixtures,
  proposer: 'tom' | 'amara',
  spec: PlanSpec = {},
) {
  const pair = await createPair(server, { daysLeft: 12 });
  await server.createPlan(pair.match, pair[proposer], { startsAt: SATURDAY_15_00, ...spec });
  const page = await openApp(pair.tom);
  await openChat(page);
  await getPlanCard(page).waitFor();
  return page;
}

defineScenes('plans', {
  async sheet(fixtures) {
    const page = await showSheet(fixtures);
    await page
      .getByRole('radio', { name: /from Shibuya/ })
      .nth(1)
      .click();
    return page;
  },
  'sheet loading': (fixtures) =>
    showSheet(fixtures, { beforeLoad: (page) => stallRequests(page, SUGGESTIONS_URL) }),
  'sheet error': (fixtures) =>
    showSheet(fixtures, { beforeLoad: (page) => failRequests(page, SUGGESTIONS_URL) }),
  async 'sheet empty with a long name'(fixtures) {
    const page = await showSheet(fixtures, {
      amaraSpec: { firstName: LONG_NAME, stationId: 'kyoto-hozukyo' },
    });
    await page.getByRole('tab', { name: /^Near Maria/ }).click();
    return page;
  },
  async 'sheet search'(fixtures) {
    const page = await showSheet(fixtures);
    await typePlace(getPlanSheet(page), 'hoshino');
    await page
      .getByRole('radio', { name: /Hoshino Coffee/ })
      .first()
      .waitFor();
    return page;
  },
  async 'sheet calendar after the last day'(fixtures) {
    const page = await showSheet(fixtures, { amaraSpec: { daysLeft: 3 } });
    await page.getByRole('button', { name: 'More times' }).click();
    await page.getByRole('button', { name: 'Saturday 23 January 2027' }).click();
    await page.getByText(/last day/).waitFor();
    return page;
  },
  async 'sheet invalid'(fixtures) {
    const page = await showSheet(fixtures);
    await getPlanSheet(page).getByRole('button', { name: 'Send plan' }).click();
    await page.getByText('Choose a place, or type one.').waitFor();
    return page;
  },
  async 'sheet offline'(fixtures) {
    const page = await showSheet(fixtures);
    await page
      .getByRole('radio', { name: /from Shibuya/ })
      .first()
      .waitFor();
    await goOffline(page);
    await page.getByText('Sending a plan needs a connection.').waitFor();
    return page;
  },

  'card waiting for you': (fixtures) => showCard(fixtures, 'amara'),
  'card sent with a typed place': (fixtures) =>
    showCard(fixtures, 'tom', { placeText: 'The bench by the pond in Inokashira Park' }),
  'card accepted': (fixtures) => showCard(fixtures, 'tom', { state: 'accepted' }),
  'card declined': (fixtures) => showCard(fixtures, 'tom', { state: 'declined' }),
  'card cancelled': (fixtures) => showCard(fixtures, 'amara', { state: 'cancelled' }),
  'card expired': (fixtures) =>
    showCard(fixtures, 'amara', { startsAt: new Date('2027-01-11T11:55:00+09:00') }),
  async 'cancel dialog'(fixtures) {
    const page = await showCard(fixtures, 'tom', { state: 'accepted' });
    await page.getByRole('button', { name: 'Cancel plan' }).click();
    return page;
  },

  async 'next plan and notice'({ server, openApp }) {
    const { tom, amara, match } = await createPair(server);
    await server.createPlan(match, amara, { startsAt: SATURDAY_15_00, state: 'accepted' });
    const noah = await server.createMember({ firstName: 'Noah' });
    const closedMatch = await server.createMatch(tom, noah);
    await server.createPlan(closedMatch, noah, { state: 'accepted' });
    await server.callApi(noah, 'POST', `/api/matches/${closedMatch.id}/close`);
    const page = await openApp(tom);
    await openChats(page);
    await page.getByText('Saturday works for me').waitFor();
    return page;
  },
});

defineScenes('console places', {
  list: async ({ server, openWebPage }) =>
    openWebPage('/console/places?query=tea+shibuya', await server.createStaff()),
  empty: async ({ server, openWebPage }) =>
    openWebPage('/console/places?visibility=hidden', await server.createStaff()),
  edit: async ({ server, openWebPage }) =>
    openWebPage('/console/places/osm-n10029775420', await server.createStaff()),
  async 'add invalid'({ server, openWebPage }) {
    const page = await openWebPage('/console/places/new', await server.createStaff());
    await page.getByLabel('Name', { exact: true }).fill('Kissa Étoile');
    await page.getByLabel('Coordinates').fill('43.0687, 141.3508');
    await page.getByRole('button', { name: 'Add place' }).click();
    await page.getByRole('alert').waitFor();
    return page;
  },
});
