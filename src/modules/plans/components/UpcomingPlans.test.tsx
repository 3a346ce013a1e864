import { screen } from '@testing-library/react-native';

import { MY_USER_ID } from '@test/factories';
import { buildMatch, buildMessage, MATCH_ID } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';
import { advanceTime, runExternalEvent } from '@test/renderApp';
import { renderPlanApp } from '@test/renderPlanApp';

const ACCEPTED_PLAN = buildPlan({ state: 'accepted' });
const NOTICE_AGENDA = {
  upcomingPlans: [],
  notices: [{ planId: 'plan-1', startsAt: ACCEPTED_PLAN.startsAt }],
};
const NOTICE_TEXT = 'Your plan on Sat 16 Jan at 15:00 is off.';

async function openChats(user) {
  await user.press(screen.getByLabelText(/^Chats/));
  await advanceTime();
}

describe('Chats', () => {
  test('the next plan opens its chat', async () => {
    const { user } = await renderPlanApp([ACCEPTED_PLAN]);
    await openChats(user);

    await user.press(screen.getByRole('button', { name: /Matcha with Amara/ }));

    expect(await screen.findByText('You’re both in')).toBeVisible();
  });

  test('the next plan is readable after an offline cold start', async () => {
    const { user, server, restartApp } = await renderPlanApp([ACCEPTED_PLAN]);
    server.setReachable(false);

    await restartApp();
    await openChats(user);

    expect(screen.getByText('Hoshino Coffee · Shibuya')).toBeVisible();
  });

  test('a notice disappears before the server confirms its dismissal', async () => {
    const { user, server } = await renderPlanApp([], { getPlanAgenda: () => NOTICE_AGENDA });
    server.setUnresponsive('dismissPlanNotice');
    await openChats(user);

    await user.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  test('a notice returns if its dismissal fails', async () => {
    const { user, server } = await renderPlanApp([], { getPlanAgenda: () => NOTICE_AGENDA });
    server.setError('dismissPlanNotice', 503, 'service_unavailable');
    await openChats(user);

    await user.press(screen.getByRole('button', { name: 'Dismiss' }));
    await advanceTime();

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

    await openChats(user);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('reminders', () => {
  test('the proposer gets one when the other member accepts', async () => {
    const { server, adapters, setPlans } = await renderPlanApp();
    setPlans([ACCEPTED_PLAN]);

    await runExternalEvent(() => server.socket.emitEvent('plan:update', { plan: ACCEPTED_PLAN }));

    expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([
      {
        matchId: MATCH_ID,
        title: 'Matcha with Amara in an hour',
        body: '15:00 at Hoshino Coffee, near Shibuya Station',
        date: new Date('2027-01-16T14:00:00+09:00'),
      },
    ]);
  });

  test('the invitee gets one on accepting', async () => {
    const { user, adapters, setPlans, openChat } = await renderPlanApp([buildPlan()]);
    await openChat();
    setPlans([ACCEPTED_PLAN]);

    await user.press(screen.getByRole('button', { name: 'I’m in' }));
    await advanceTime();

    expect(adapters.reminders.replaceReminders.mock.lastCall[0]).toHaveLength(1);
  });

  test('a plan within the hour has none', async () => {
    const { adapters } = await renderPlanApp([
      { ...ACCEPTED_PLAN, startsAt: '2027-01-11T03:45:00Z' },
    ]);

    expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test.each([
    ['plan:update', { plan: buildPlan({ state: 'cancelled' }) }],
    ['match:closed', { matchId: MATCH_ID }],
  ])('%s withdraws it before any refetch', async (eventName, payload) => {
    const { server, adapters } = await renderPlanApp([ACCEPTED_PLAN]);
    server.setUnresponsive('getPlanAgenda');

    await runExternalEvent(() => server.socket.emitEvent(eventName, payload));

    expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test('blocking the other member withdraws it', async () => {
    const { server, adapters, setPlans } = await renderPlanApp([ACCEPTED_PLAN]);
    setPlans([]);

    await runExternalEvent(() => server.socket.emitEvent('block', { userId: 'user-amara' }));

    expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test('one that launched the app opens its chat', async () => {
    const { adapters, restartApp } = await renderPlanApp([ACCEPTED_PLAN]);
    adapters.reminders.subscribeToPresses.mockImplementationOnce((onPress) => onPress(MATCH_ID));

    await restartApp();

    expect(await screen.findByText('You’re both in')).toBeVisible();
  });

  test('signing out withdraws it', async () => {
    const { server, adapters, setAppState } = await renderPlanApp([ACCEPTED_PLAN]);
    server.setError('getMe', 401, 'unauthenticated');

    await setAppState('active');

    expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
  });
});
