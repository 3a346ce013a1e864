import { screen } from '@testing-library/react-native';

import { MATCH_ID } from '@test/factories/chat';
import { buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { runExternalEvent } from '@test/renderApp';
import { renderPlanApp } from '@test/renderPlanApp';

const ACCEPTED_PLAN = buildPlan({ state: 'accepted' });

test('the proposer gets a reminder when the other member accepts', async () => {
  const { server, adapters, setPlans } = await renderPlanApp();
  setPlans([ACCEPTED_PLAN]);

  await runExternalEvent(() => server.socket.emitEvent('plan:update', { plan: ACCEPTED_PLAN }));

  expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([
    expect.objectContaining({ id: ACCEPTED_PLAN.id, matchId: MATCH_ID }),
  ]);
});

test('the invitee gets a reminder on accepting', async () => {
  const { adapters, setPlans, openChat } = await renderPlanApp([buildPlan()]);
  await openChat();
  setPlans([ACCEPTED_PLAN]);

  await pressControl('I’m in');

  expect(adapters.reminders.replaceReminders.mock.lastCall[0]).toHaveLength(1);
});

test.each([
  ['plan:update', { plan: buildPlan({ state: 'cancelled' }) }],
  ['match:closed', { matchId: MATCH_ID }],
])('%s withdraws the reminder before any refetch', async (eventName, payload) => {
  const { server, adapters } = await renderPlanApp([ACCEPTED_PLAN]);
  server.setUnresponsive('getPlanAgenda');

  await runExternalEvent(() => server.socket.emitEvent(eventName, payload));

  expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
});

test('blocking the other member withdraws the reminder', async () => {
  const { server, adapters, setPlans } = await renderPlanApp([ACCEPTED_PLAN]);
  setPlans([]);

  await runExternalEvent(() => server.socket.emitEvent('block', { userId: 'user-amara' }));

  expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
});

test('a reminder that launched the app opens its chat', async () => {
  const { adapters, restartApp } = await renderPlanApp([ACCEPTED_PLAN]);
  adapters.reminders.subscribeToPresses.mockImplementationOnce((onPress) => onPress(MATCH_ID));

  await restartApp();

  expect(await screen.findByText('You’re both in')).toBeVisible();
});

test('signing out withdraws the reminder', async () => {
  const { server, adapters, setAppState } = await renderPlanApp([ACCEPTED_PLAN]);
  server.setError('getMe', 401, 'unauthenticated');

  await setAppState('active');

  expect(adapters.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
});
