import { screen } from '@testing-library/react-native';

import { openChatsTab } from '@test/chatScenario';
import { MY_USER_ID } from '@test/factories';
import { buildMatch, buildMessage } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { renderPlanApp } from '@test/renderPlanApp';

const ACCEPTED_PLAN = buildPlan({ state: 'accepted' });
const NOTICE_AGENDA = {
  upcomingPlans: [],
  notices: [{ planId: 'plan-1', startsAt: ACCEPTED_PLAN.startsAt }],
};
const NOTICE_TEXT = 'Your plan on Sat 16 Jan at 15:00 is off.';

test('the next plan opens its chat', async () => {
  const { user } = await renderPlanApp([ACCEPTED_PLAN]);
  await openChatsTab(user);

  await pressControl(/Matcha with Amara/);

  expect(await screen.findByText('You’re both in')).toBeVisible();
});

test('the next plan is readable after an offline cold start', async () => {
  const { user, server, restartApp } = await renderPlanApp([ACCEPTED_PLAN]);
  server.setReachable(false);

  await restartApp();
  await openChatsTab(user);

  expect(screen.getByText('Hoshino Coffee · Shibuya')).toBeVisible();
});

test('a notice disappears before the server confirms its dismissal', async () => {
  const { user, server } = await renderPlanApp([], { getPlanAgenda: () => NOTICE_AGENDA });
  server.setUnresponsive('dismissPlanNotice');
  await openChatsTab(user);

  await pressControl('Dismiss');

  expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
});

test('a notice returns if its dismissal fails', async () => {
  const { user, server } = await renderPlanApp([], { getPlanAgenda: () => NOTICE_AGENDA });
  server.setError('dismissPlanNotice', 503, 'service_unavailable');
  await openChatsTab(user);

  await pressControl('Dismiss');

  expect(screen.getByText(NOTICE_TEXT)).toBeVisible();
});

test.each([
  ['Plan · waiting for you', buildPlan()],
  ['Plan · sent', buildPlan({ proposerId: MY_USER_ID })],
  ['Tomorrow 18:30', buildPlan({ state: 'accepted', startsAt: '2027-01-12T09:30:00Z' })],
])('a row shows the status "%s"', async (expectedText, latestPlan) => {
  const match = buildMatch({ latestPlan, lastMessage: buildMessage(1) });
  const { user } = await renderPlanApp([], {
    listMatches: ({ params }) => ({
      matches: params.stage === 'new' ? [] : [match],
      nextCursor: null,
    }),
  });

  await openChatsTab(user);

  expect(screen.getByText(expectedText)).toBeVisible();
});
