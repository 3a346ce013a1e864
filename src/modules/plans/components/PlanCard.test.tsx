import { screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { MY_USER_ID } from '@test/factories';
import { buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { advanceTime, runExternalEvent } from '@test/renderApp';
import { renderPlanChat } from '@test/renderPlanApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const ACCEPTED_PLAN = buildPlan({ state: 'accepted' });

function getCard() {
  return within(screen.getByLabelText(/^Plan at/));
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('a proposal', () => {
  test.each([
    ['I’m in', 'You’re both in'],
    ['Not this time', 'Declined'],
  ])('"%s" changes its status to "%s"', async (buttonName, expectedStatus) => {
    const { server } = await renderPlanChat([buildPlan()]);
    server.setUnresponsive('listPlans');

    await pressControl(buttonName);

    expect(await getCard().findByText(expectedStatus)).toBeVisible();
  });

  test('cannot be answered by its proposer', async () => {
    await renderPlanChat([buildPlan({ proposerId: MY_USER_ID })]);

    expect(getCard().getByText('Waiting for a reply')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'I’m in' })).toBeNull();
  });

  test('expires on screen without a refetch', async () => {
    const { server } = await renderPlanChat([buildPlan({ startsAt: '2027-01-11T03:01:00Z' })]);
    server.setUnresponsive('listPlans');

    await advanceTime(70_000);

    expect(getCard().getByText('Expired')).toBeVisible();
  });

  test('with a typed place advises meeting in public', async () => {
    await renderPlanChat([buildPlan({ place: null, placeName: 'My hostel' })]);

    expect(getCard().getByText(/^Meet in public/)).toBeVisible();
  });

  test('links to the map before anyone accepts', async () => {
    await renderPlanChat([buildPlan()]);

    await pressControl('Show Hoshino Coffee on the map');

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?ll=35.6596,139.6989&q=Hoshino%20Coffee',
        android: 'https://www.google.com/maps/search/?api=1&query=35.6596,139.6989',
      }),
    );
  });

  test('cannot be answered offline', async () => {
    const { setOnline } = await renderPlanChat([buildPlan()]);

    await setOnline(false);

    expect(getCard().getByText('Answering needs a connection.')).toBeVisible();
    expect(getButton('I’m in')).toBeDisabled();
  });

  test('shows its current state after a refused answer', async () => {
    const { server, setPlans } = await renderPlanChat([buildPlan()]);
    server.setError('acceptPlan', 409, 'plan_state_changed');
    setPlans([buildPlan({ state: 'cancelled' })]);

    await pressControl('I’m in');

    expect(await getCard().findByText('Cancelled')).toBeVisible();
  });
});

describe('socket events', () => {
  test('a new plan appears before any refetch', async () => {
    const { server } = await renderPlanChat();
    server.setUnresponsive('listPlans');

    await runExternalEvent(() => server.socket.emitEvent('plan:new', { plan: buildPlan() }));

    expect(getCard().getByText('Waiting for you')).toBeVisible();
  });

  test('a late event does not undo an acceptance', async () => {
    const { server } = await renderPlanChat([ACCEPTED_PLAN]);
    server.setUnresponsive('listPlans');
    server.setUnresponsive('getPlanAgenda');

    await runExternalEvent(() => server.socket.emitEvent('plan:new', { plan: buildPlan() }));

    expect(getCard().getByText('You’re both in')).toBeVisible();
  });
});

describe('an accepted plan', () => {
  test('gives directions by coordinates', async () => {
    await renderPlanChat([ACCEPTED_PLAN]);

    await pressControl('Directions');

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=35.6596,139.6989',
        android: 'https://www.google.com/maps/dir/?api=1&destination=35.6596,139.6989',
      }),
    );
  });

  test('gives directions to a typed place by its encoded name', async () => {
    const plan = { ...ACCEPTED_PLAN, place: null, placeName: 'Tea & Co #2' };
    await renderPlanChat([plan]);

    await pressControl('Directions');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/=Tea%20%26%20Co%20%232$/));
  });

  test('opens the calendar’s event form', async () => {
    const { adapters } = await renderPlanChat([ACCEPTED_PLAN]);

    await pressControl('Add to calendar');

    expect(adapters.calendar.openEventForm).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Matcha with Amara',
        location: 'Hoshino Coffee, near Shibuya Station',
        startDate: new Date('2027-01-16T15:00:00+09:00'),
      }),
    );
  });

  test('says so if the calendar is not accessible', async () => {
    const { adapters } = await renderPlanChat([ACCEPTED_PLAN]);
    adapters.calendar.openEventForm.mockRejectedValueOnce(new Error('Permission denied'));

    await pressControl('Add to calendar');

    expect(await screen.findByText(/^Your calendar didn’t open/)).toBeOnTheScreen();
  });

  test('tells a friend who, when and where', async () => {
    const { adapters } = await renderPlanChat([ACCEPTED_PLAN]);

    await pressControl('Tell a friend');

    expect(adapters.shareText.mock.lastCall[0].split('\n')).toEqual([
      'I’m meeting Amara from Ippuku.',
      'When: Sat 16 Jan at 15:00 Japan time',
      'Where: Hoshino Coffee, near Shibuya Station',
      'Coordinates: 35.6596,139.6989',
      'https://www.google.com/maps/search/?api=1&query=35.6596,139.6989',
    ]);
  });

  test.each([
    ['Yes, cancel it', 1],
    ['Keep the plan', 0],
  ])('after "%s" has %i cancellation requests', async (buttonName, expectedCount) => {
    const { server } = await renderPlanChat([ACCEPTED_PLAN]);

    await pressControl('Cancel plan');
    await pressControl(buttonName);

    expect(server.getRequests('cancelPlan')).toHaveLength(expectedCount);
  });

  test('keeps its directions, but cannot be cancelled, once it has started', async () => {
    await renderPlanChat([{ ...ACCEPTED_PLAN, startsAt: '2027-01-11T02:50:00Z' }]);

    expect(getButton('Directions')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Cancel plan' })).toBeNull();
  });
});
