import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildInvite } from '@test/factories/profile';
import { pressControl } from '@test/pressControl';
import { renderApp, runExternalEvent } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderInvite() {
  const app = await renderApp();
  await app.user.press(screen.getByText('You'));
  await pressControl(/Invite/);
  return app;
}

test('Copy puts the code on the clipboard', async () => {
  await renderInvite();

  await pressControl('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7MQ2XRD');
});

test('Share sends the invite link', async () => {
  const { adapters } = await renderInvite();

  await pressControl('Share');

  expect(adapters.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://ippuku.test/invite/K7MQ2XRD'),
  );
});

test('the count rises when a friend joins', async () => {
  const { server } = await renderInvite();
  server.setHandler('getInvite', () => buildInvite({ completedInviteeCount: 1 }));

  await runExternalEvent(() => server.socket.emitEvent('account:update'));

  expect(screen.getByText('1 friend joined')).toBeOnTheScreen();
});
