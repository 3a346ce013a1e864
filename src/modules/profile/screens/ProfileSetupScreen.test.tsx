import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildStation } from '@test/factories/profile';
import { pressControl } from '@test/pressControl';
import { advanceSetup, getSubmittedSetup, renderSetupStep } from '@test/profileSetup';

test('finishing sends every answer and leaves setup', async () => {
  const { server } = await renderSetupStep('code');

  await pressControl('Start swiping');

  expect(getSubmittedSetup(server)).toEqual({
    firstName: 'Lena',
    gender: 'woman',
    photoIds: ['upload-1'],
    reason: 'studying',
    departureDate: null,
    stationId: 'tokyo-shibuya',
    bio: 'Hello',
    code: null,
  });
  expect(screen.queryByText('Have a code?')).toBeNull();
});

test('an unanswered step shows its errors and stays', async () => {
  await renderSetupStep('name');

  await pressControl('Continue');

  expect(screen.getByText('Tell us what to call you.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
});

test('a restart resumes at the same step with the earlier answers', async () => {
  const { restartApp } = await renderSetupStep('stay');

  await restartApp();
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
});

test('a field that the server refuses reopens its step', async () => {
  const { server } = await renderSetupStep('code');
  server.setError('completeProfile', 422, 'invalid_input', {
    fields: { stationId: 'unknown_station' },
  });

  await pressControl('Start swiping');

  expect(screen.getByText(/We no longer list that station/)).toBeOnTheScreen();
});

test('finishing offline says that it needs a connection', async () => {
  const { setOnline } = await renderSetupStep('code');
  await setOnline(false);

  await pressControl('Start swiping');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a departure date from the calendar is sent', async () => {
  const { server } = await renderSetupStep('stay');

  await pressControl('Departure date: Add a date');
  await pressControl('Next month');
  await pressControl('Wednesday 3 February 2027');
  await advanceSetup('code', 'stay');
  await pressControl('Start swiping');

  expect(getSubmittedSetup(server).departureDate).toBe('2027-02-03');
});

test('typing a neighbourhood filters the stations without a request', async () => {
  const sanchome = buildStation({
    id: 'tokyo-sanchome',
    name: 'Sanchome',
    aliases: ['Golden Gai'],
  });
  const { user, server } = await renderSetupStep('station', {
    listStations: () => ({ stations: [buildStation(), sanchome] }),
  });

  await user.type(screen.getByLabelText('Search stations'), 'golden');

  expect(screen.getByText('The station for Golden Gai')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Shibuya/ })).toBeNull();
  expect(server.getRequests('listStations')).toHaveLength(1);
});

test('a station list that failed to load can be retried', async () => {
  const { server } = await renderSetupStep('stay');
  server.setError('listStations', 503, 'service_unavailable');
  await advanceSetup('station', 'stay');
  server.setHandler('listStations', () => ({ stations: [buildStation()] }));

  await pressControl('Try again');

  expect(screen.getByRole('radio', { name: /Shibuya/ })).toBeOnTheScreen();
});

test('a station search without results is announced', async () => {
  const { user } = await renderSetupStep('station');

  await user.paste(screen.getByLabelText('Search stations'), 'zzz');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Nothing by that name in Tokyo/),
  );
});

test('Sign out asks before it discards the answers', async () => {
  await renderSetupStep('photos');
  await pressControl('Back');

  await pressControl('Sign out');
  await pressControl('Cancel');

  expect(screen.getByDisplayValue('Lena')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous step', async () => {
    const { pressAndroidBack } = await renderSetupStep('photos');

    await pressAndroidBack();

    expect(screen.getByDisplayValue('Lena')).toBeOnTheScreen();
  });
}
