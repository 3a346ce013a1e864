import { screen } from '@testing-library/react-native';

import { renderChat } from '@test/chatScenario';
import { buildMessages } from '@test/factories/chat';
import { advanceTime } from '@test/renderApp';

async function openBlockDialog() {
  const app = await renderChat({ messages: buildMessages(1) });
  await app.user.press(screen.getByRole('button', { name: 'Chat menu' }));
  await app.user.press(screen.getByRole('button', { name: /Block/ }));
  return app;
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime();
}

test('a block leaves the chat without waiting for a socket event', async () => {
  const { user } = await openBlockDialog();

  await pressButton(user, 'Block');

  expect(screen.getByText('Amara is blocked.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat menu' })).toBeNull();
});

test('a block refreshes the plans and their reminders without a socket event', async () => {
  const { user, server } = await openBlockDialog();
  const initialRequestCount = server.getRequests('getPlanAgenda').length;

  await pressButton(user, 'Block');

  expect(server.getRequests('getPlanAgenda')).toHaveLength(initialRequestCount + 1);
});

test('cancelling blocks nobody', async () => {
  const { user, server } = await openBlockDialog();

  await pressButton(user, 'Cancel');

  expect(server.getRequests('blockUser')).toEqual([]);
});

test('offline, the dialog stays open and says that it needs a connection', async () => {
  const { user, setOnline } = await openBlockDialog();
  await setOnline(false);

  await pressButton(user, 'Block');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
