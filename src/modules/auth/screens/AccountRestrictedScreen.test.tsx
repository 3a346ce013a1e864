import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressControl } from '@test/pressControl';
import { enterCode, renderCodeStep } from '@test/signIn';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function signInWithRejection(code) {
  const { server } = await renderCodeStep();
  server.setError('signInWithEmail', 403, code);
  await enterCode('123456');
}

test.each([
  ['account_suspended', 'Your account is suspended'],
  ['account_banned', 'Your account is banned'],
  ['account_underage', 'This app is for adults 18+'],
])('%s is explained, with the support address', async (code, expectedTitle) => {
  await signInWithRejection(code);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('help@ippuku.test')).toBeOnTheScreen();
});

test('a banned person can reach account deletion', async () => {
  await signInWithRejection('account_banned');

  await pressControl('Delete account');

  expect(openURL).toHaveBeenCalledWith('https://ippuku.test/delete-account');
});
