import { fireEvent, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeAppleSignIn } from '@/services/appleSignIn';
import { STORAGE_KEYS } from '@/services/storage';
import { advanceTime, renderApp } from '@test/renderApp';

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

async function submitEmail(user, email = 'tom@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await advanceTime();
}

async function renderCodeStep() {
  const app = await renderSignIn();
  await submitEmail(app.user);
  return app;
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
  await advanceTime();
}

describe('email step', () => {
  test('an empty address is refused without a request', async () => {
    const { user, server } = await renderSignIn();

    await submitEmail(user, ' ');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(server.getRequests('sendSignInCode')).toHaveLength(0);
  });

  test('an invalid address is kept, with its error', async () => {
    const { user, server } = await renderSignIn();
    server.setError('sendSignInCode', 422, 'invalid_input', { fields: { email: 'value_error' } });

    await submitEmail(user, 'tom@example');

    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example');
  });

  test('a rate limit says how long to wait', async () => {
    const { user, server } = await renderSignIn();
    server.setError('sendSignInCode', 429, 'rate_limited', { retryAfterSeconds: 600 });

    await submitEmail(user);

    expect(screen.getByText(/Try again in 10 minutes/)).toBeOnTheScreen();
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

describe('code step', () => {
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
});

describe('restricted accounts', () => {
  async function signInWithRejection(code) {
    const app = await renderCodeStep();
    app.server.setError('signInWithEmail', 403, code);
    await enterCode('123456');
    return app;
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
    const { user } = await signInWithRejection('account_banned');

    await user.press(screen.getByRole('button', { name: 'Delete account' }));

    expect(openURL).toHaveBeenCalledWith('https://ippuku.test/delete-account');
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
