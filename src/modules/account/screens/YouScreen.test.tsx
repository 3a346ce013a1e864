import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { STORAGE_KEYS } from '@/services/storage';
import { buildAccess, buildAllowance } from '@test/factories/billing';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function renderYou(handlers = {}) {
  const app = await renderApp({ server: new InMemoryServer(handlers) });
  await app.user.press(screen.getByLabelText('You'));
  await advanceTime();
  return app;
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
}

describe('summary', () => {
  test('a free member sees the matchas left today', async () => {
    await renderYou({ getAllowance: () => buildAllowance({ remainingToday: 7 }) });

    expect(screen.getByRole('button', { name: /Subscription/ })).toHaveTextContent(/Free/);
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('a paid member sees unlimited access', async () => {
    await renderYou({ getAllowance: () => buildAllowance({ access: buildAccess() }) });

    expect(screen.getByRole('button', { name: /Subscription/ })).toHaveTextContent(/Unlimited/);
  });
});

describe('switches', () => {
  test.each([
    ['Pause my profile', { isPaused: true }, true],
    ['Plan emails', { planEmailsEnabled: false }, false],
  ])('%s is saved', async (name, expectedBody, checked) => {
    const { user, server } = await renderYou();

    await user.press(screen.getByRole('switch', { name }));
    await advanceTime();

    expect(server.getRequests('updatePreferences')[0].body).toEqual(expectedBody);
    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  });

  test('a switch moves before the server answers', async () => {
    const { user, server } = await renderYou();
    server.setUnresponsive('updatePreferences');

    await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));

    expect(screen.getByRole('switch', { name: 'Pause my profile' })).toBeChecked();
  });

  test('a failed save moves the switch back and says why', async () => {
    const { user, setOnline } = await renderYou();
    await setOnline(false);

    await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Pause my profile' })).not.toBeChecked();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

test('Download my data opens the signed link', async () => {
  const { user } = await renderYou();

  await pressButtons(user, 'Download my data', 'Download');

  expect(openURL).toHaveBeenCalledWith('https://ippuku.test/data-export?token=signed');
});

test('About credits the data and offers it for download', async () => {
  const { user } = await renderYou();

  await pressButtons(user, 'About', /Download the place data/);

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith('https://ippuku.test/places.csv');
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    const { user, server } = await renderYou();

    await pressButtons(user, /Sign out/, 'Yes, sign out');

    expect(server.getRequests('signOut')[0].token).toBe('token-tom');
  });

  test('leads to Sign-in before the server answers', async () => {
    const { user, server } = await renderYou();
    server.setUnresponsive('signOut');

    await pressButtons(user, /Sign out/, 'Yes, sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('clears the phone even without a connection', async () => {
    const { user, adapters, setOnline } = await renderYou();
    await setOnline(false);

    await pressButtons(user, /Sign out/, 'Yes, sign out');

    expect(adapters.secureStorage.values.size).toBe(0);
    expect([...adapters.storage.values.keys()]).toEqual([STORAGE_KEYS.tutorialSeen]);
  });
});

describe('deletion', () => {
  test('nothing is deleted without the confirmation', async () => {
    const { user, server } = await renderYou();

    await pressButtons(user, 'Delete account', 'Delete my account', 'Keep my account');

    expect(server.getRequests('deleteAccount')).toHaveLength(0);
  });

  test('a confirmed deletion clears the phone', async () => {
    const { user, adapters } = await renderYou();

    await pressButtons(user, 'Delete account', 'Delete my account', 'Delete for good');

    expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
    expect([...adapters.storage.values.keys()]).toEqual([STORAGE_KEYS.tutorialSeen]);
  });

  test('a failed deletion is shown and keeps the session', async () => {
    const { user, server, adapters } = await renderYou();
    server.setError('deleteAccount', 503, 'service_unavailable');

    await pressButtons(user, 'Delete account', 'Delete my account', 'Delete for good');

    expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
    expect(adapters.secureStorage.values.size).toBe(1);
  });
});
