import { fireEvent, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeAppleSignIn } from '@/services/appleSignIn';
import { advanceTime, renderApp } from '@test/renderApp';
import { submitEmail } from '@test/signIn';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));

function renderSignIn() {
  return renderApp({ session: 'signedOut', adapters: { appleSignIn: nativeAppleSignIn } });
}

describe('email step', () => {
  test('an empty address is refused without a request', async () => {
    const { server } = await renderSignIn();

    await submitEmail(' ');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(server.getRequests('sendSignInCode')).toHaveLength(0);
  });

  test('an invalid address is kept, with its error', async () => {
    const { server } = await renderSignIn();
    server.setError('sendSignInCode', 422, 'invalid_input', { fields: { email: 'value_error' } });

    await submitEmail('tom@example');

    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example');
  });

  test('a rate limit says how long to wait', async () => {
    const { server } = await renderSignIn();
    server.setError('sendSignInCode', 429, 'rate_limited', { retryAfterSeconds: 600 });

    await submitEmail();

    expect(screen.getByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  });

  test('a lost connection is not shown as an error of the address', async () => {
    const { setOnline } = await renderSignIn();
    await setOnline(false);

    await submitEmail();

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByHintText(/needs a connection/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Terms of use', 'https://ippuku.test/terms'],
    ['Privacy policy', 'https://ippuku.test/privacy'],
  ])('%s opens its page', async (name, expectedUrl) => {
    const { user } = await renderSignIn();

    await user.press(screen.getByRole('link', { name }));

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('an expired session is explained', async () => {
    const { server, setAppState } = await renderApp();
    server.setError('getMe', 401, 'unauthenticated');

    await setAppState('active');

    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});

test('the Apple button is offered only on iOS', async () => {
  await renderSignIn();

  expect(screen.queryAllByTestId('apple-sign-in')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  describe('Sign in with Apple', () => {
    const CREDENTIAL = { identityToken: 'identity', authorizationCode: 'authorization' };

    async function pressAppleButton() {
      fireEvent.press(screen.getByTestId('apple-sign-in'));
      await advanceTime();
    }

    test('Apple receives the server’s nonce, and the server Apple’s credential', async () => {
      const { server } = await renderSignIn();
      signInAsync.mockResolvedValue(CREDENTIAL);

      await pressAppleButton();

      expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'server-nonce' }));
      expect(server.getRequests('signInWithApple')[0].body).toMatchObject(CREDENTIAL);
    });

    test.each([
      ['ERR_REQUEST_CANCELED', 0],
      ['ERR_REQUEST_FAILED', 1],
    ])('%s shows %i errors', async (code, expectedCount) => {
      await renderSignIn();
      signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

      await pressAppleButton();

      expect(screen.queryAllByText(/Apple didn’t work/)).toHaveLength(expectedCount);
    });
  });
}
