import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { STORAGE_KEYS } from '@/services/storage';
import { advanceTime } from '@test/renderApp';
import { enterCode, renderCodeStep } from '@test/signIn';

test('a pasted code is submitted without a tap', async () => {
  const { server } = await renderCodeStep();

  await enterCode('123 456');

  expect(server.getRequests('signInWithEmail').map(({ body }) => body)).toEqual([
    { email: 'tom@example.com', code: '123456', tutorialSeen: true },
  ]);
});

test('the right code stores the token in secure storage', async () => {
  const { adapters } = await renderCodeStep();

  await enterCode('123456');

  expect(await adapters.secureStorage.getItem(STORAGE_KEYS.sessionToken)).toBe('token-tom');
});

test('a wrong code is kept, with its error', async () => {
  const { server } = await renderCodeStep();
  server.setError('signInWithEmail', 400, 'invalid_email_code');

  await enterCode('123456');

  expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('a wrong code cannot be sent again', async () => {
  const { server } = await renderCodeStep();
  server.setError('signInWithEmail', 400, 'invalid_email_code');

  await enterCode('123456');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Continue retries the code after a lost connection', async () => {
  const { user, setOnline } = await renderCodeStep();
  await setOnline(false);
  await enterCode('123456');
  await setOnline(true);

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('You')).toBeOnTheScreen();
});

test('a new code cannot be requested at once', async () => {
  await renderCodeStep();

  expect(screen.getByText(/You can ask for a new code in/)).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { user, server } = await renderCodeStep();
  await advanceTime(30_000);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));
  await advanceTime();

  expect(server.getRequests('sendSignInCode')).toHaveLength(2);
});

test('the countdown includes the time for which timers were suspended', async () => {
  await renderCodeStep();

  jest.setSystemTime(Date.now() + 30_000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns to the typed address', async () => {
    const { pressAndroidBack } = await renderCodeStep();

    await pressAndroidBack();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example.com');
  });
}
