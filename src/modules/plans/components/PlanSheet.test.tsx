import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Dimensions, Platform } from 'react-native';

import { buildProfile } from '@test/factories';
import { buildMatch } from '@test/factories/chat';
import { buildPlace, buildPlan } from '@test/factories/plans';
import { pressControl } from '@test/pressControl';
import { advanceTime } from '@test/renderApp';
import { renderPlanChat } from '@test/renderPlanApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function renderSheet(...options: Parameters<typeof renderPlanChat>) {
  const app = await renderPlanChat(...options);
  await pressControl('Make plan');
  return {
    ...app,
    selectOption: (name: string | RegExp) => app.user.press(screen.getByRole('radio', { name })),
    async typePlace(text: string) {
      await app.user.press(screen.getByRole('radio', { name: /Somewhere else/ }));
      await app.user.paste(screen.getByLabelText('Somewhere else'), text);
    },
    async sendPlan() {
      await pressControl('Send plan');
      return app.server.getRequests('proposePlan').at(-1)?.body;
    },
  };
}

describe('sending', () => {
  test('sends the chosen place, Japan time and drink', async () => {
    const { selectOption, sendPlan } = await renderSheet();

    for (const name of [/Hoshino Coffee/, 'Sat 16', '19:00', 'Coffee']) await selectOption(name);

    expect(await sendPlan()).toEqual({
      placeId: 'place-hoshino',
      stationId: 'tokyo-shibuya',
      startsAt: '2027-01-16T10:00:00.000Z',
      drink: 'coffee',
    });
  });

  test('closes the sheet', async () => {
    const { selectOption, sendPlan } = await renderSheet();
    await selectOption(/Hoshino Coffee/);

    await sendPlan();

    expect(screen.queryByText('Make a plan with Amara')).toBeNull();
  });

  test('is disabled offline', async () => {
    const { setOnline } = await renderSheet();

    await setOnline(false);

    expect(screen.getByText('Sending a plan needs a connection.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send plan' })).toBeDisabled();
  });

  test('is disabled while a proposal is open', async () => {
    await renderSheet([buildPlan()]);

    expect(screen.getByText(/still waiting for an answer/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send plan' })).toBeDisabled();
  });

  test('keeps the draft after a failure', async () => {
    const { server, typePlace, sendPlan } = await renderSheet();
    server.setError('proposePlan', 503, 'service_unavailable');
    await typePlace('Yoyogi Park');

    await sendPlan();

    expect(screen.getByText(/^Ippuku is having trouble/)).toBeVisible();
    expect(screen.getByDisplayValue('Yoyogi Park')).toBeVisible();
  });

  test('a declined plan prefills the next proposal', async () => {
    const { user, server } = await renderPlanChat([
      buildPlan({ state: 'declined', drink: 'coffee' }),
    ]);

    await pressControl('Suggest another time');
    await user.press(screen.getByRole('radio', { name: '17:00' }));
    await pressControl('Send plan');

    expect(server.getRequests('proposePlan')[0].body).toMatchObject({
      placeId: 'place-hoshino',
      startsAt: '2027-01-16T08:00:00.000Z',
      drink: 'coffee',
    });
  });
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet and stays in the chat', async () => {
    const { pressAndroidBack } = await renderSheet();

    await pressAndroidBack();

    expect(screen.queryByText('Make a plan with Amara')).toBeNull();
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeVisible();
  });
}

describe('the place', () => {
  test('another area needs no request', async () => {
    const { user, server } = await renderSheet();
    server.setUnresponsive('getPlaceSuggestions');

    await user.press(screen.getByRole('tab', { name: 'Halfway' }));

    expect(screen.getByText('Café · 2 min from Shinjuku')).toBeVisible();
  });

  test('Halfway is not offered for distant stations', async () => {
    await renderSheet([], {
      getPlaceSuggestions: () => ({ nearMe: [], halfway: null, nearOther: [] }),
    });

    expect(screen.getAllByRole('tab', { name: /^(Near|Halfway)/ })).toHaveLength(2);
  });

  test('the chosen place stays visible in another area', async () => {
    const { user, selectOption } = await renderSheet();
    await selectOption(/Hoshino Coffee/);

    await user.press(screen.getByRole('tab', { name: 'Near Amara' }));

    expect(screen.getByRole('radio', { name: /Hoshino Coffee/ })).toBeChecked();
  });

  test('a search result can be chosen', async () => {
    const { typePlace, selectOption, sendPlan } = await renderSheet([], {
      searchPlaces: () => [buildPlace({ id: 'place-fuglen', name: 'Fuglen' })],
    });
    await typePlace('fug');
    await advanceTime();
    await advanceTime();

    await selectOption(/Fuglen/);

    expect(await sendPlan()).toMatchObject({ placeId: 'place-fuglen' });
  });

  test('typed text replaces a chosen place', async () => {
    const { typePlace, selectOption, sendPlan } = await renderSheet();
    await selectOption(/Hoshino Coffee/);

    await typePlace(' Yoyogi Park ');

    expect(await sendPlan()).toMatchObject({ placeText: 'Yoyogi Park' });
  });

  test('typed text can be looked up on the map', async () => {
    const { typePlace } = await renderSheet();
    await typePlace('Yoyogi Park');

    await pressControl('Show Yoyogi Park on the map');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/(q|query)=Yoyogi%20Park$/));
  });

  test('typed text survives closing the sheet', async () => {
    const { typePlace } = await renderSheet();
    await typePlace('Yoyogi Park');

    await pressControl('Close');
    await pressControl('Make plan');

    expect(screen.getByRole('radio', { name: /Yoyogi Park/ })).toBeChecked();
  });

  test.each([
    [' ', 'Choose a place, or type one.'],
    ['a'.repeat(121), 'Keep this to 120 characters or fewer.'],
  ])('invalid text %# is refused on the phone', async (text, expectedError) => {
    const { typePlace, sendPlan } = await renderSheet();
    await typePlace(text);

    expect(await sendPlan()).toBeUndefined();
    expect(screen.getByText(expectedError)).toBeVisible();
  });

  test('a place that staff have hidden is explained', async () => {
    const { server, selectOption, sendPlan } = await renderSheet();
    server.setError('proposePlan', 422, 'invalid_input', {
      fields: { placeId: 'place_unavailable' },
    });
    await selectOption(/Hoshino Coffee/);

    await sendPlan();

    expect(screen.getByText(/^That place is no longer listed/)).toBeVisible();
  });
});

describe('the time', () => {
  test('is repeated beside the button on a short screen', async () => {
    const window = { ...Dimensions.get('window'), height: 568, fontScale: 1 };
    const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);

    await renderSheet();

    expect(screen.getByText('Tomorrow 15:00 · Matcha')).toBeVisible();
    getDimensions.mockRestore();
  });

  test('the calendar and a typed time reach any start', async () => {
    const { user, selectOption, sendPlan } = await renderSheet();
    await selectOption(/Hoshino Coffee/);

    await pressControl('More times');
    await pressControl('Saturday 30 January 2027');
    await user.paste(screen.getByLabelText('Time'), '10.45pm');

    expect(await sendPlan()).toMatchObject({ startsAt: '2027-01-30T13:45:00.000Z' });
  });

  test('a time that has passed is refused on the phone', async () => {
    const { selectOption, sendPlan } = await renderSheet();

    for (const name of [/Hoshino Coffee/, '09:00', 'Today']) await selectOption(name);

    expect(await sendPlan()).toBeUndefined();
    expect(screen.getByText('Choose a time at least 30 minutes from now.')).toBeVisible();
  });

  test('a date after the other member’s last day has a warning', async () => {
    const { selectOption } = await renderSheet([], {
      getMatch: () => buildMatch({ otherProfile: buildProfile({ daysLeft: 2 }) }),
    });

    await selectOption('Thu 14');

    expect(screen.getByText('That’s after Amara’s last day, Wed 13 Jan.')).toBeVisible();
  });
});
