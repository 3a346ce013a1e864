import type { Page } from '@playwright/test';

import { openChat, openChats, waitForText } from '../pages/chat';
import {
  createPlanChat,
  getPlanCard,
  getPlanSheet,
  getSuggestion,
  openPlanSheet,
  SATURDAY_15_00,
  sendPlan,
  typePlace,
} from '../pages/plans';
import { defineScenes, failRequests, type Fixtures, goOffline, stallRequests } from '../support';
import type { MemberSpec, PlanSpec } from '../support/specs';

const SUGGESTIONS_PATTERN = '**/place-suggestions';
const PLANS_PATTERN = '**/api/matches/*/plans';
const LONG_NAME = 'Maria de los Ángeles Fernández-Villanuev';

interface SheetOptions {
  amaraSpec?: MemberSpec;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

async function showSheet(
  { server, openApp }: Fixtures,
  { amaraSpec, beforeLoad }: SheetOptions = {},
) {
  const { tom, amara } = await createPlanChat(server, amaraSpec);
  const page = await openChat(await openApp(tom, { beforeLoad }), amara.firstName);
  await openPlanSheet(page);
  return page;
}

async function submitSheet(fixtures: Fixtures, interceptRequests: typeof stallRequests) {
  const page = await showSheet(fixtures);
  await getSuggestion(getPlanSheet(page), 'Shibuya').click();
  await interceptRequests(page, PLANS_PATTERN);
  await sendPlan(getPlanSheet(page));
  return page;
}

async function showCard(
  { server, openApp }: Fixtures,
  proposer: 'tom' | 'amara',
  spec: PlanSpec = {},
) {
  const chat = await createPlanChat(server);
  await server.createPlan(chat.match, chat[proposer], { startsAt: SATURDAY_15_00, ...spec });
  const page = await openChat(await openApp(chat.tom), 'Amara');
  await getPlanCard(page).waitFor();
  return page;
}

defineScenes('plans', {
  async sheet(fixtures) {
    const page = await showSheet(fixtures);
    await getSuggestion(getPlanSheet(page), 'Shibuya').click();
    return page;
  },
  'sheet loading': (fixtures) =>
    showSheet(fixtures, { beforeLoad: (page) => stallRequests(page, SUGGESTIONS_PATTERN) }),
  'sheet error': (fixtures) =>
    showSheet(fixtures, { beforeLoad: (page) => failRequests(page, SUGGESTIONS_PATTERN) }),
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
    return waitForText(page, 'Hoshino Coffee');
  },
  async 'sheet calendar after the last day'(fixtures) {
    const page = await showSheet(fixtures, { amaraSpec: { daysLeft: 3 } });
    await page.getByRole('button', { name: 'More times' }).click();
    await page.getByRole('button', { name: 'Saturday 23 January 2027' }).click();
    return waitForText(page, /last day/);
  },
  async 'sheet invalid'(fixtures) {
    const page = await showSheet(fixtures);
    await sendPlan(getPlanSheet(page));
    return waitForText(page, 'Choose a place, or type one.');
  },
  'sheet submitting': (fixtures) => submitSheet(fixtures, stallRequests),
  'sheet not sent': async (fixtures) =>
    waitForText(await submitSheet(fixtures, failRequests), 'Ippuku is having trouble'),
  async 'sheet offline'(fixtures) {
    const page = await showSheet(fixtures);
    await getSuggestion(getPlanSheet(page), 'Shibuya').waitFor();
    await goOffline(page);
    return waitForText(page, 'Sending a plan needs a connection.');
  },

  'card waiting for you': (fixtures) => showCard(fixtures, 'amara'),
  async 'card answering'(fixtures) {
    const page = await showCard(fixtures, 'amara');
    await stallRequests(page, '**/accept');
    await page.getByRole('button', { name: 'I’m in' }).click();
    return page;
  },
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
    const { tom, amara, match } = await createPlanChat(server);
    await server.createPlan(match, amara, { startsAt: SATURDAY_15_00, state: 'accepted' });
    const noah = await server.createMember({ firstName: 'Noah' });
    const closedMatch = await server.createMatch(tom, noah);
    await server.createPlan(closedMatch, noah, { state: 'accepted' });
    await server.callApi(noah, 'POST', `/api/matches/${closedMatch.id}/close`);
    return waitForText(await openChats(await openApp(tom)), 'Saturday works for me');
  },
});
