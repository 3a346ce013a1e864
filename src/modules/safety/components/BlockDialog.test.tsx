import { screen } from '@testing-library/react-native';

import { renderChat } from '@test/chatScenario';
import { buildMessages } from '@test/factories/chat';
import { pressControl } from '@test/pressControl';

async function openBlockDialog() {
  const app = await renderChat({ messages: buildMessages(1) });
  await pressControl('Chat menu');
  await pressControl(/Block/);
  return app;
}

test('a block leaves the chat without waiting for a socket event', async () => {
  await openBlockDialog();

  await pressControl('Block');

  expect(screen.getByText('Amara is blocked.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat menu' })).toBeNull();
});

test('a block refreshes the plans and their reminders without a socket event', async () => {
  const { server } = await openBlockDialog();
  const initialRequestCount = server.getRequests('getPlanAgenda').length;

  await pressControl('Block');

  expect(server.getRequests('getPlanAgenda')).toHaveLength(initialRequestCount + 1);
});

test('cancelling blocks nobody', async () => {
  const { server } = await openBlockDialog();

  await pressControl('Cancel');

  expect(server.getRequests('blockUser')).toEqual([]);
});

test('offline, the dialog stays open and says that it needs a connection', async () => {
  const { setOnline } = await openBlockDialog();
  await setOnline(false);

  await pressControl('Block');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
