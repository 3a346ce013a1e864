import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { STORAGE_KEYS } from '@/services/storage';
import { buildMe } from '@test/factories';
import { buildAccess, buildAllowance } from '@test/factories/billing';
import { pressControl } from '@test/pressControl';
import { advanceTime } from '@test/renderApp';
import { renderYouTab } from '@test/renderYouTab';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

describe('summary', () => {
  test('a free member sees the matchas left today', async () => {
    await renderYouTab({ handlers: { getAllowance: () => buildAllowance({ remainingToday: 7 }) } });

    expect(screen.getByRole('button', { name: /Subscription/ })).toHaveTextContent(/Free/);
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('a paid member sees unlimited access', async () => {
    await renderYouTab({
      handlers: { getAllowance: () => buildAllowance({ access: buildAccess() }) },
    });

    expect(screen.getByRole('button', { name: /Subscription/ })).toHaveTextContent(/Unlimited/);
  });

  test('a paused profile is marked', async () => {
    await renderYouTab({ handlers: { getMe: () => buildMe({ isPaused: true }) } });

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('switches', () => {
  test.each([
    ['Pause my profile', { isPaused: true }, true],
    ['Plan emails', { planEmailsEnabled: false }, false],
  ])('%s is saved', async (name, expectedBody, checked) => {
    const { user, server } = await renderYouTab();

    await user.press(screen.getByRole('switch', { name }));
    await advanceTime();

    expect(server.getRequests('updatePreferences')[0].body).toEqual(expectedBody);
    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  });

  test('a switch moves before the server answers', async () => {
    const { user, server } = await renderYouTab();
    server.setUnresponsive('updatePreferences');

    await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));

    expect(screen.getByRole('switch', { name: 'Pause my profile' })).toBeChecked();
  });

  test('a failed save moves the switch back and says why', async () => {
    const { user, setOnline } = await renderYouTab();
    await setOnline(false);

    await user.press(screen.getByRole('switch', { name: 'Pause my profile' }));
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Pause my profile' })).not.toBeChecked();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

test('Download my data opens the signed link', async () => {
  await renderYouTab();

  await pressControl('Download my data');
  await pressControl('Download');

  expect(openURL).toHaveBeenCalledWith('https://ippuku.test/data-export?token=signed');
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    const { server } = await renderYouTab();

    await pressControl(/Sign out/);
    await pressControl('Yes, sign out');

    expect(server.getRequests('signOut')[0].token).toBe('token-tom');
  });

  test('leads to Sign-in before the server answers', async () => {
    const { server } = await renderYouTab();
    server.setUnresponsive('signOut');

    await pressControl(/Sign out/);
    await pressControl('Yes, sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('clears the phone even without a connection', async () => {
    const { adapters, setOnline } = await renderYouTab();
    await setOnline(false);

    await pressControl(/Sign out/);
    await pressControl('Yes, sign out');

    expect(await adapters.secureStorage.getItem(STORAGE_KEYS.sessionToken)).toBeNull();
    expect([...adapters.storage.values.keys()]).toEqual([STORAGE_KEYS.tutorialSeen]);
  });
});
